import {
    Controller,
    type FieldPathByValue,
    type FieldValues,
    type UseControllerProps,
} from 'react-hook-form'

import TextField, { type TextFieldProps } from './TextField'

type FormTextFieldProps<
    Values extends FieldValues,
    Name extends FieldPathByValue<Values, string>,
> = Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> &
    Omit<TextFieldProps, 'ref' | 'value' | 'error' | 'onBlur'>

/** A `TextField` bound to react-hook-form. `setFocus(name)` focuses it. */
export default function FormTextField<
    Values extends FieldValues,
    Name extends FieldPathByValue<Values, string>,
>({ control, name, rules, onChangeText, ...fieldProps }: FormTextFieldProps<Values, Name>) {
    return (
        <Controller
            control={control}
            name={name}
            rules={rules}
            render={({ field, fieldState }) => (
                <TextField
                    {...fieldProps}
                    ref={field.ref}
                    value={field.value}
                    error={fieldState.error?.message}
                    onBlur={field.onBlur}
                    onChangeText={text => {
                        field.onChange(text)
                        onChangeText?.(text)
                    }}
                />
            )}
        />
    )
}
