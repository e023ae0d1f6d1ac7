import { createDrawerNavigator } from '@react-navigation/drawer'

import CatalogueScreen from '@ripline/screens/catalogue/CatalogueScreen'
import CollectionScreen from '@ripline/screens/collection/CollectionScreen'
import CombosScreen from '@ripline/screens/combos/CombosScreen'
import LaunchLogScreen from '@ripline/screens/launches/LaunchLogScreen'
import MatchesScreen from '@ripline/screens/matches/MatchesScreen'
import OpponentsScreen from '@ripline/screens/opponents/OpponentsScreen'
import ProfileScreen from '@ripline/screens/profile/ProfileScreen'
import SettingsScreen from '@ripline/screens/settings/SettingsScreen'
import { useTheme } from '@ripline/theme'
import type { HomeParamList } from '@ripline/types/navigation'

import DrawerMenu from './DrawerMenu'
import { renderScreenLayout } from './ScreenBoundary'

const DRAWER_WIDTH = 288

const Drawer = createDrawerNavigator<HomeParamList>()

export default function HomeNavigator() {
    const { colors } = useTheme()
    return (
        <Drawer.Navigator
            drawerContent={props => <DrawerMenu {...props} />}
            screenLayout={renderScreenLayout}
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                overlayColor: colors.scrim,
                drawerStyle: {
                    width: DRAWER_WIDTH,
                    backgroundColor: colors.surface,
                    borderTopRightRadius: 0,
                    borderBottomRightRadius: 0,
                },
            }}
        >
            <Drawer.Screen name="Profile" component={ProfileScreen} />
            <Drawer.Screen name="Catalogue" component={CatalogueScreen} />
            <Drawer.Screen name="Collection" component={CollectionScreen} />
            <Drawer.Screen name="Combos" component={CombosScreen} />
            <Drawer.Screen name="LaunchLog" component={LaunchLogScreen} />
            <Drawer.Screen name="Matches" component={MatchesScreen} />
            <Drawer.Screen name="Opponents" component={OpponentsScreen} />
            <Drawer.Screen name="Settings" component={SettingsScreen} />
        </Drawer.Navigator>
    )
}
