import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import OfflineBanner from '@ripline/components/organisms/OfflineBanner'
import AboutSection from '@ripline/components/organisms/settings/AboutSection'
import AccountSection from '@ripline/components/organisms/settings/AccountSection'
import AppNotice from '@ripline/components/organisms/settings/AppNotice'
import ExportSection from '@ripline/components/organisms/settings/ExportSection'
import ProfileRow from '@ripline/components/organisms/settings/ProfileRow'
import SensorSection from '@ripline/components/organisms/settings/SensorSection'
import SyncSection from '@ripline/components/organisms/settings/SyncSection'
import ThemeSection from '@ripline/components/organisms/settings/ThemeSection'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'
import type { HomeScreenProps } from '@ripline/types/navigation'

export default function SettingsScreen({ navigation }: HomeScreenProps<'Settings'>) {
    return (
        <ScrollScreen
            title="Settings"
            navigationButton="menu"
            banner={<OfflineBanner />}
            {...usePullToRefresh()}
        >
            <ProfileRow onPress={() => navigation.navigate('DisplayName')} />
            <SyncSection onOpenRejected={() => navigation.navigate('RejectedRecords')} />
            <ThemeSection />
            <SensorSection />
            <ExportSection />
            <AboutSection />
            <AccountSection />
            <AppNotice />
        </ScrollScreen>
    )
}
