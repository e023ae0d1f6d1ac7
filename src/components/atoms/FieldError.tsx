import { useAlertAnnouncement } from '@ripline/hooks/useAlertAnnouncement'

import Text from './Text'

interface FieldErrorProps {
    message: string | undefined
}

/** The error of a control that has no `FieldFrame`. Renders nothing without a message. */
export default function FieldError({ message }: FieldErrorProps) {
    useAlertAnnouncement(message)
    return message ? (
        <Text role="alert" accessibilityLiveRegion="polite" variant="secondary" color="error">
            {message}
        </Text>
    ) : null
}
