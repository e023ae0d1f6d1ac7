import Card from '@ripline/components/atoms/Card'
import type { IconName } from '@ripline/components/atoms/Icon'
import IconTile from '@ripline/components/atoms/IconTile'
import Text from '@ripline/components/atoms/Text'
import BottomSheet from '@ripline/components/molecules/BottomSheet'
import ListRow from '@ripline/components/molecules/ListRow'
import { useDisclosure } from '@ripline/hooks/useDisclosure'

import type { Topic } from './aboutTexts'

interface AboutRowProps {
    title: string
    subtitle: string
    icon: IconName
    topics: readonly Topic[]
    isFirst?: boolean
}

/** A row that opens its topics in a sheet. */
export default function AboutRow({ icon, topics, ...rowProps }: AboutRowProps) {
    const sheet = useDisclosure()
    return (
        <>
            <ListRow
                {...rowProps}
                leading={<IconTile icon={icon} />}
                chevron
                onPress={sheet.open}
            />
            <BottomSheet visible={sheet.isOpen} title={rowProps.title} onClose={sheet.close}>
                {topics.map(({ heading, paragraphs }) => (
                    <Card key={heading}>
                        <Text role="heading" variant="label">
                            {heading}
                        </Text>
                        {paragraphs.map(paragraph => (
                            <Text key={paragraph}>{paragraph}</Text>
                        ))}
                    </Card>
                ))}
            </BottomSheet>
        </>
    )
}
