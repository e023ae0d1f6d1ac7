import Card from '@ripline/components/atoms/Card'
import Section from '@ripline/components/molecules/Section'

import DeleteAccountRow from './DeleteAccountRow'
import SignOutRow from './SignOutRow'

export default function AccountSection() {
    return (
        <Section title="Account">
            <Card padded={false}>
                <SignOutRow />
                <DeleteAccountRow />
            </Card>
        </Section>
    )
}
