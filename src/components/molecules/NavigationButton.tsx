import { DrawerActions, useNavigation } from '@react-navigation/native'
import { Keyboard } from 'react-native'

import IconButton from '@ripline/components/atoms/IconButton'

export interface NavigationButtonProps {
    kind: keyof typeof BUTTONS
    /** Replaces the default action, which opens the drawer or goes back. */
    onPress?: () => void
}

const BUTTONS = {
    menu: { icon: 'menu', label: 'Open menu' },
    back: { icon: 'arrow-left', label: 'Back' },
    close: { icon: 'close', label: 'Close' },
} as const

export default function NavigationButton({ kind, onPress }: NavigationButtonProps) {
    const navigation = useNavigation()
    const openMenu = () => {
        // The drawer dismisses the keyboard only when a swipe opens it.
        Keyboard.dismiss()
        navigation.dispatch(DrawerActions.openDrawer())
    }
    const navigate = kind === 'menu' ? openMenu : () => navigation.goBack()
    return <IconButton {...BUTTONS[kind]} color="text" onPress={onPress ?? navigate} />
}
