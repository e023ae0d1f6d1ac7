import { View } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import FormTextField from '@ripline/components/molecules/FormTextField'
import AuthFormScreen from '@ripline/components/organisms/auth/AuthFormScreen'
import {
    CURRENT_PASSWORD_FIELD_PROPS,
    EMAIL_FIELD_PROPS,
    NEXT_KEY_PROPS,
} from '@ripline/components/organisms/auth/fieldProps'
import { cleanEmail } from '@ripline/domain/account/accountRules'
import { useAuthForm } from '@ripline/hooks/account/useAuthForm'
import { useAppDispatch } from '@ripline/hooks/storeHooks'
import { signIn } from '@ripline/store/account/accountThunks'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
    const dispatch = useAppDispatch()
    const initialEmail = route.params?.email ?? ''
    const form = useAuthForm({ email: initialEmail, password: '' }, ({ email, password }) =>
        dispatch(signIn({ email: cleanEmail(email), password })),
    )
    const getEmailParams = () => ({ email: form.getValues('email') })
    return (
        <AuthFormScreen
            title="Sign in"
            introduction="Welcome back. Your collection and your record are waiting."
            submitLabel="Sign in"
            form={form}
        >
            <FormTextField
                {...EMAIL_FIELD_PROPS}
                {...NEXT_KEY_PROPS}
                control={form.control}
                autoFocus={initialEmail === ''}
                onSubmitEditing={() => form.setFocus('password')}
            />
            <FormTextField
                {...CURRENT_PASSWORD_FIELD_PROPS}
                control={form.control}
                autoFocus={initialEmail !== ''}
                onSubmitEditing={form.submit}
            />
            <View>
                <Button
                    variant="text"
                    label="Forgot your password?"
                    onPress={() => navigation.navigate('ResetRequest', getEmailParams())}
                />
                <Button
                    variant="text"
                    label="Create a new account"
                    onPress={() => navigation.replace('SignUp', getEmailParams())}
                />
            </View>
        </AuthFormScreen>
    )
}
