import Button from '@ripline/components/atoms/Button'
import FormTextField from '@ripline/components/molecules/FormTextField'
import AuthFormScreen from '@ripline/components/organisms/auth/AuthFormScreen'
import {
    DISPLAY_NAME_FIELD_PROPS,
    EMAIL_FIELD_PROPS,
    NEW_PASSWORD_FIELD_PROPS,
    NEXT_KEY_PROPS,
} from '@ripline/components/organisms/auth/fieldProps'
import { cleanEmail } from '@ripline/domain/account/accountRules'
import { cleanSingleLineText } from '@ripline/domain/text'
import { useAuthForm } from '@ripline/hooks/account/useAuthForm'
import { useAppDispatch } from '@ripline/hooks/storeHooks'
import { signUp } from '@ripline/store/account/accountThunks'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function SignUpScreen({ navigation, route }: RootScreenProps<'SignUp'>) {
    const dispatch = useAppDispatch()
    const form = useAuthForm(
        { displayName: '', email: route.params?.email ?? '', password: '' },
        ({ displayName, email, password }) =>
            dispatch(
                signUp({
                    displayName: cleanSingleLineText(displayName),
                    email: cleanEmail(email),
                    password,
                }),
            ),
    )
    return (
        <AuthFormScreen
            title="Create account"
            introduction="Keep your parts, launches and matches safe, and on every phone you use."
            submitLabel="Create account"
            form={form}
        >
            <FormTextField
                {...DISPLAY_NAME_FIELD_PROPS}
                {...NEXT_KEY_PROPS}
                control={form.control}
                autoFocus
                onSubmitEditing={() => form.setFocus('email')}
            />
            <FormTextField
                {...EMAIL_FIELD_PROPS}
                {...NEXT_KEY_PROPS}
                control={form.control}
                onSubmitEditing={() => form.setFocus('password')}
            />
            <FormTextField
                {...NEW_PASSWORD_FIELD_PROPS}
                control={form.control}
                onSubmitEditing={form.submit}
            />
            <Button
                variant="text"
                label="I already have an account"
                onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
            />
        </AuthFormScreen>
    )
}
