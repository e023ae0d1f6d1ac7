import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Logo from '@ripline/components/atoms/Logo'
import { spacing } from '@ripline/theme'
import type { HomeParamList } from '@ripline/types/navigation'

import DrawerFooter from './DrawerFooter'
import DrawerMenuItem, { type DrawerMenuItemProps } from './DrawerMenuItem'

type MenuEntry = Pick<DrawerMenuItemProps, 'label' | 'icon' | 'countedType'>

const MENU_ENTRIES: Record<keyof HomeParamList, MenuEntry> = {
    Profile: { label: 'Profile', icon: 'account-circle-outline' },
    Catalogue: { label: 'Catalogue', icon: 'book-open-outline' },
    Collection: { label: 'Collection', icon: 'view-grid-outline', countedType: 'ownedParts' },
    Combos: { label: 'Combos', icon: 'layers-triple-outline', countedType: 'combos' },
    LaunchLog: { label: 'Launch Log', icon: 'speedometer' },
    Matches: { label: 'Matches', icon: 'sword-cross', countedType: 'matches' },
    Opponents: { label: 'Opponents', icon: 'account-group-outline', countedType: 'opponents' },
    Settings: { label: 'Settings', icon: 'cog-outline' },
}

export default function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
    const insets = useSafeAreaInsets()
    const isOpen = useDrawerStatus() === 'open'
    const openScreen = (routeName: string) => {
        navigation.navigate(routeName)
        navigation.closeDrawer()
    }
    return (
        <ScrollView
            aria-hidden={!isOpen}
            contentContainerStyle={[
                styles.content,
                { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md },
            ]}
        >
            <View style={styles.logo}>
                <Logo />
            </View>
            <View role="tablist" aria-label="Menu" style={styles.items}>
                {Object.entries(MENU_ENTRIES).map(([routeName, entry]) => (
                    <DrawerMenuItem
                        key={routeName}
                        {...entry}
                        isActive={state.routes[state.index]?.name === routeName}
                        onPress={() => openScreen(routeName)}
                    />
                ))}
            </View>
            <DrawerFooter onPress={() => openScreen('Settings')} />
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: spacing.md },
    // It gives up its margins on a short screen, so that the footer needs no scrolling.
    logo: {
        flexGrow: 1,
        maxHeight: 80,
        alignItems: 'flex-start',
        justifyContent: 'center',
        padding: spacing.md,
    },
    items: { flexGrow: 1 },
})
