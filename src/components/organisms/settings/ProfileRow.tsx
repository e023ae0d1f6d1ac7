import Avatar from '@ripline/components/atoms/Avatar'
import Icon from '@ripline/components/atoms/Icon'
import SyncMark from '@ripline/components/atoms/SyncMark'
import ListRow from '@ripline/components/molecules/ListRow'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectDisplayName } from '@ripline/store/profile/profileSelectors'
import { selectProfile } from '@ripline/store/userData/userDataSelectors'

interface ProfileRowProps {
    onPress: () => void
}

export default function ProfileRow({ onPress }: ProfileRowProps) {
    const profile = useAppSelector(selectProfile)
    const displayName = useAppSelector(selectDisplayName)
    return (
        <ListRow
            isFirst
            isLast
            leading={<Avatar name={displayName} />}
            title={displayName}
            badge={profile && <SyncMark {...profile} />}
            subtitle={profile?.email ?? 'Your name arrives with the first sync'}
            trailing={profile && <Icon name="pencil-outline" size={20} />}
            accessibilityLabel={profile && `Edit display name: ${displayName}, ${profile.email}`}
            onPress={profile && onPress}
        />
    )
}
