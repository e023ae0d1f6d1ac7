import FormTextField from '@ripline/components/molecules/FormTextField'
import AuthFormScreen from '@ripline/components/organisms/auth/AuthFormScreen'
import { EMAIL_FIELD_PROPS } from '@ripline/components/organisms/auth/fieldProps'
import { cleanEmail } from '@ripline/domain/account/accountRules'
import { useAuthForm } from '@ripline/hooks/account/useAuthForm'
import { useAppDispatch } from '@ripline/hooks/storeHooks'
import { requestPasswordReset } from '@ripline/store/account/accountThunks'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function ResetRequestScreen({ navigation, route }: RootScreenProps<'ResetRequest'>) {
    const dispatch = useAppDispatch()
    const form = useAuthForm({ email: route.params.email }, async values => {
        const email = cleanEmail(values.email)
        await dispatch(requestPasswordReset(email))
        if (navigation.isFocused()) {
            navigation.navigate('ResetConfirmation', { email })
        }
    })
    return (
        <AuthFormScreen
            title="Reset password"
            introduction="We will e-mail you a one-time code to set a new password."
            submitLabel="Send code"
            form={form}
        >
            <FormTextField
                {...EMAIL_FIELD_PROPS}
                control={form.control}
                autoFocus
                returnKeyType="send"
                onSubmitEditing={form.submit}
            />
        </AuthFormScreen>
    )
}
