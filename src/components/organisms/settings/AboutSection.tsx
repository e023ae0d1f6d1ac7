import Card from '@ripline/components/atoms/Card'
import Section from '@ripline/components/molecules/Section'

import AboutRow from './AboutRow'
import { CREDIT_TOPICS, PRIVACY_TOPICS } from './aboutTexts'

export default function AboutSection() {
    return (
        <Section title="About">
            <Card padded={false}>
                <AboutRow
                    isFirst
                    title="Privacy"
                    subtitle="No adverts, no tracking"
                    icon="shield-lock-outline"
                    topics={PRIVACY_TOPICS}
                />
                <AboutRow
                    title="Credits and licences"
                    subtitle="Catalogue data, fonts and icons"
                    icon="book-open-outline"
                    topics={CREDIT_TOPICS}
                />
            </Card>
        </Section>
    )
}
