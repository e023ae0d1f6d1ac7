import {
    validateDisplayName,
    validateEmail,
    validateNewPassword,
} from '@ripline/domain/account/accountRules'
import { LIMITS } from '@ripline/domain/limits.generated'

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const

/** Keeps the keyboard open while the return key moves to the next field. */
export const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const

export const DISPLAY_NAME_FIELD_PROPS = {
    name: 'displayName',
    label: 'Display name',
    rules: { validate: validateDisplayName },
    characterLimit: LIMITS.DisplayName.maxLength,
    autoComplete: 'nickname',
    autoCapitalize: 'words',
    autoCorrect: false,
} as const

export const EMAIL_FIELD_PROPS = {
    ...VERBATIM_INPUT_PROPS,
    name: 'email',
    label: 'E-mail',
    rules: { validate: validateEmail },
    keyboardType: 'email-address',
    autoComplete: 'email',
    // iOS saves and fills a password together with the field of this type.
    textContentType: 'username',
} as const

export const CURRENT_PASSWORD_FIELD_PROPS = {
    ...VERBATIM_INPUT_PROPS,
    name: 'password',
    label: 'Password',
    rules: { required: 'Enter your password' },
    secureTextEntry: true,
    autoComplete: 'current-password',
    returnKeyType: 'go',
} as const

export const NEW_PASSWORD_FIELD_PROPS = {
    ...CURRENT_PASSWORD_FIELD_PROPS,
    hint: `At least ${LIMITS.NewPassword.minLength} characters`,
    rules: { validate: validateNewPassword },
    autoComplete: 'new-password',
} as const
