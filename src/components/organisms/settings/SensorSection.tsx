import Button from '@ripline/components/atoms/Button'
import Card from '@ripline/components/atoms/Card'
import IconTile from '@ripline/components/atoms/IconTile'
import ListRow from '@ripline/components/molecules/ListRow'
import Section from '@ripline/components/molecules/Section'
import { showUndoToast } from '@ripline/components/molecules/toast'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useSave } from '@ripline/hooks/useSave'
import { selectUserValues } from '@ripline/store/userData/userDataSelectors'
import { saveUserValues } from '@ripline/store/userData/userDataThunks'

export default function SensorSection() {
    const save = useSave()
    const lastSensor = useAppSelector(state => selectUserValues(state).lastSensor)

    const forgetSensor = async () => {
        if ((await save(saveUserValues({ lastSensor: null }))).isSaved) {
            showUndoToast('Sensor forgotten', () => save(saveUserValues({ lastSensor })))
        }
    }

    return (
        <Section title="Sensor">
            <Card padded={false}>
                <ListRow
                    isFirst
                    leading={<IconTile icon="bluetooth" color={lastSensor ? 'info' : undefined} />}
                    title={lastSensor?.name ?? 'No sensor remembered'}
                    subtitle={
                        lastSensor ? 'Remembered on this phone' : 'Connect one from Launch Log'
                    }
                    control={
                        lastSensor && (
                            <Button variant="text" label="Forget" onPress={forgetSensor} />
                        )
                    }
                />
                <ListRow
                    leading={<IconTile icon="speedometer" />}
                    title="Spin speed is in RPM"
                    subtitle="Revolutions per minute at launch"
                />
            </Card>
        </Section>
    )
}
