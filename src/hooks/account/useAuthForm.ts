import { type DefaultValues, type Path, useForm } from 'react-hook-form'
import { Keyboard } from 'react-native'

import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'

import { type AccountField, describeAccountError } from './accountErrors'

/** A form that sends one request and shows its failure under a field, or else as `formError`. */
export function useAuthForm<Values extends Partial<Record<AccountField, string>>>(
    defaultValues: Values,
    sendRequest: (values: Values) => Promise<void>,
) {
    const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> })

    const showFailure = (error: unknown) => {
        const { field, message } = describeAccountError(error)
        if (field && field in defaultValues) {
            form.setError(field as Path<Values>, { message }, { shouldFocus: true })
        } else {
            Keyboard.dismiss()
            form.setError('root', { message })
        }
    }

    const sendOnce = useSingleSubmit(sendRequest)
    const submitForm = form.handleSubmit(values => sendOnce(values).catch(showFailure))

    return {
        ...form,
        isSubmitting: form.formState.isSubmitting,
        formError: form.formState.errors.root?.message,
        showFailure,
        submit: () => {
            if (!form.formState.isSubmitting) {
                void submitForm()
            }
        },
    }
}
