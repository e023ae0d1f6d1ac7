import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import Text from '@ripline/components/atoms/Text'
import Banner from '@ripline/components/molecules/Banner'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import { spacing } from '@ripline/theme'

interface AuthFormScreenProps {
    title: string
    introduction: string
    submitLabel: string
    form: { formError?: string; isSubmitting: boolean; submit: () => void }
    children: ReactNode
}

export default function AuthFormScreen({
    title,
    introduction,
    submitLabel,
    form,
    children,
}: AuthFormScreenProps) {
    return (
        <ScrollScreen
            title={title}
            navigationButton="back"
            footer={
                <>
                    {form.formError ? <Banner tone="error" message={form.formError} /> : null}
                    <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />
                </>
            }
        >
            <Text variant="lead" color="textMuted" style={styles.introduction}>
                {introduction}
            </Text>
            {children}
        </ScrollScreen>
    )
}

const styles = StyleSheet.create({ introduction: { marginBottom: spacing.sm } })
