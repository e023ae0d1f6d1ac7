import { useNavigation } from '@react-navigation/native'

import EmptyState from './EmptyState'
import ScrollScreen from './ScrollScreen'

interface DeletedRecordScreenProps {
    title: string
    message: string
}

/** Replaces a screen whose record a sync has deleted. */
export default function DeletedRecordScreen({ title, message }: DeletedRecordScreenProps) {
    const navigation = useNavigation()
    return (
        <ScrollScreen navigationButton="back">
            <EmptyState
                icon="trash-can-outline"
                iconColor="textMuted"
                title={title}
                message={message}
                secondaryAction={{ label: 'Go back', onPress: () => navigation.goBack() }}
            />
        </ScrollScreen>
    )
}
