import type { SignUpRequest } from '@ripline/types/api'

export const DEMO_ACCOUNT: SignUpRequest = {
    email: 'demo@ripline.test',
    password: 'let-it-rip',
    displayName: 'Kai',
}
