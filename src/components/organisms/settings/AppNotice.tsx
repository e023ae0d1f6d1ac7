import { StyleSheet, View } from 'react-native'

import { APP_VERSION } from '@ripline/appVersion'
import Logo from '@ripline/components/atoms/Logo'
import Text from '@ripline/components/atoms/Text'
import Disclaimer from '@ripline/components/organisms/Disclaimer'
import { spacing } from '@ripline/theme'

export default function AppNotice() {
    return (
        <View style={styles.notice}>
            <Logo />
            <Text variant="secondary">{`Version ${APP_VERSION}`}</Text>
            <Disclaimer />
        </View>
    )
}

const styles = StyleSheet.create({
    notice: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
})
