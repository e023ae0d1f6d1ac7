import { useState } from 'react'

import Button from '@ripline/components/atoms/Button'
import FormTextField from '@ripline/components/molecules/FormTextField'
import { showSuccessToast } from '@ripline/components/molecules/toast'
import AuthFormScreen from '@ripline/components/organisms/auth/AuthFormScreen'
import {
    NEW_PASSWORD_FIELD_PROPS,
    NEXT_KEY_PROPS,
} from '@ripline/components/organisms/auth/fieldProps'
import {
    cleanResetCode,
    RESET_CODE_LENGTH,
    validateResetCode,
} from '@ripline/domain/account/accountRules'
import { useAuthForm } from '@ripline/hooks/account/useAuthForm'
import { useAppDispatch } from '@ripline/hooks/storeHooks'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import {
    confirmPasswordReset,
    requestPasswordReset,
    signIn,
} from '@ripline/store/account/accountThunks'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function ResetConfirmationScreen({
    navigation,
    route,
}: RootScreenProps<'ResetConfirmation'>) {
    const { email } = route.params
    const dispatch = useAppDispatch()
    const [isResending, setIsResending] = useState(false)

    const form = useAuthForm({ code: '', password: '' }, async ({ code, password }) => {
        await dispatch(confirmPasswordReset({ email, code: cleanResetCode(code), password }))
        try {
            await dispatch(signIn({ email, password }))
            showSuccessToast('Password changed')
        } catch {
            // The code is used up, so a retry belongs on the sign-in screen.
            showSuccessToast('Password changed. Sign in with your new password.')
            navigation.reset({
                index: 1,
                routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { email } }],
            })
        }
    })

    const resendCode = useSingleSubmit(async () => {
        form.clearErrors()
        setIsResending(true)
        try {
            await dispatch(requestPasswordReset(email))
            form.resetField('code')
            showSuccessToast('New code sent. Use the latest e-mail.')
        } catch (error) {
            form.showFailure(error)
        }
        setIsResending(false)
    })

    return (
        <AuthFormScreen
            title="Check your e-mail"
            introduction={`If ${email} has an account, a code is on its way. Look in your spam folder too.`}
            submitLabel="Set password and sign in"
            form={form}
        >
            <FormTextField
                {...NEXT_KEY_PROPS}
                control={form.control}
                name="code"
                label="Code"
                hint={`${RESET_CODE_LENGTH} digits`}
                rules={{ validate: validateResetCode }}
                keyboardType="number-pad"
                autoComplete="one-time-code"
                autoFocus
                onSubmitEditing={() => form.setFocus('password')}
            />
            <FormTextField
                {...NEW_PASSWORD_FIELD_PROPS}
                control={form.control}
                label="New password"
                onSubmitEditing={form.submit}
            />
            <Button
                variant="text"
                label="Send a new code"
                loading={isResending}
                onPress={resendCode}
            />
        </AuthFormScreen>
    )
}
