import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Button from '@ripline/components/atoms/Button'
import Logo from '@ripline/components/atoms/Logo'
import Text from '@ripline/components/atoms/Text'
import Banner from '@ripline/components/molecules/Banner'
import HeroIllustration from '@ripline/components/molecules/HeroIllustration'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import Disclaimer from '@ripline/components/organisms/Disclaimer'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectAccount } from '@ripline/store/account/accountSlice'
import { spacing } from '@ripline/theme'
import type { RootScreenProps } from '@ripline/types/navigation'

const NOTICES = {
    expired: {
        tone: 'info',
        message: 'Your sign-in has expired. Sign in again to keep syncing.',
    },
    accountDeleted: { tone: 'success', message: 'Your account and its data have been deleted.' },
} as const

// The picture takes the height that the text and the buttons leave, so that they need no scrolling.
const CONTENT_HEIGHT = 330
const NOTICE_HEIGHT = 76
const MIN_PICTURE_SIZE = 110
const MAX_PICTURE_SIZE = 380

export default function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
    const { width, height, fontScale } = useWindowDimensions()
    const insets = useSafeAreaInsets()
    const account = useAppSelector(selectAccount)
    const reason = account.phase === 'signedOut' ? account.reason : null
    const notice = reason === null || reason === 'requested' ? null : NOTICES[reason]
    const occupiedHeight = (CONTENT_HEIGHT + (notice ? NOTICE_HEIGHT : 0)) * fontScale
    const pictureSize = Math.min(
        height - insets.top - insets.bottom - occupiedHeight,
        width - 2 * spacing.lg,
        MAX_PICTURE_SIZE,
    )
    const isSignInExpired = reason === 'expired'

    return (
        <ScrollScreen>
            <View style={styles.introduction}>
                {pictureSize >= MIN_PICTURE_SIZE && (
                    <HeroIllustration layout="orbit" width={pictureSize} />
                )}
                <View style={styles.brand}>
                    <Logo large />
                    <Text variant="lead" color="textMuted">
                        {'Know your parts. Measure your launch. Bring\u00a0the combo that wins.'}
                    </Text>
                </View>
            </View>
            <View style={styles.actions}>
                {notice && <Banner {...notice} />}
                <Button
                    variant={isSignInExpired ? 'secondary' : 'primary'}
                    label="Create account"
                    onPress={() => navigation.navigate('SignUp')}
                />
                <Button
                    variant={isSignInExpired ? 'primary' : 'secondary'}
                    label="Sign in"
                    onPress={() => navigation.navigate('SignIn')}
                />
                <Disclaimer />
            </View>
        </ScrollScreen>
    )
}

const styles = StyleSheet.create({
    introduction: { flexGrow: 1, justifyContent: 'center' },
    brand: { alignItems: 'flex-start', gap: spacing.sm, paddingHorizontal: spacing.sm },
    actions: { gap: spacing.md, paddingHorizontal: spacing.sm },
})
