import Card from '@ripline/components/atoms/Card'
import IconTile from '@ripline/components/atoms/IconTile'
import ListRow from '@ripline/components/molecules/ListRow'
import Section from '@ripline/components/molecules/Section'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectLaunchTotals } from '@ripline/store/launches/launchSelectors'
import { selectRecordCount } from '@ripline/store/userData/userDataSelectors'

interface FirstStepsSectionProps {
    onAddParts: () => void
    onBuildCombo: () => void
    onLogLaunch: () => void
}

/** Renders nothing once every step is done. */
export default function FirstStepsSection({
    onAddParts,
    onBuildCombo,
    onLogLaunch,
}: FirstStepsSectionProps) {
    const steps = [
        {
            title: 'Add your parts',
            subtitle: 'Find them in the Catalogue',
            icon: 'view-grid-plus-outline',
            isDone: useAppSelector(state => selectRecordCount(state, 'ownedParts') > 0),
            onPress: onAddParts,
        },
        {
            title: 'Build a combo',
            subtitle: 'From the parts you own',
            icon: 'layers-triple-outline',
            isDone: useAppSelector(state => selectRecordCount(state, 'combos') > 0),
            onPress: onBuildCombo,
        },
        {
            title: 'Log a launch',
            subtitle: 'With a sensor or by hand',
            icon: 'speedometer',
            isDone: useAppSelector(state => selectLaunchTotals(state).count > 0),
            onPress: onLogLaunch,
        },
    ] as const
    const doneCount = steps.filter(step => step.isDone).length
    if (doneCount === steps.length) {
        return null
    }
    return (
        <Section title="First steps" detail={`${doneCount} of ${steps.length} done`}>
            <Card padded={false}>
                {steps.map(({ title, subtitle, icon, isDone, onPress }, index) => (
                    <ListRow
                        key={title}
                        isFirst={index === 0}
                        leading={
                            <IconTile
                                icon={isDone ? 'check' : icon}
                                color={isDone ? 'success' : 'accent'}
                            />
                        }
                        title={title}
                        subtitle={isDone ? 'Done' : subtitle}
                        chevron
                        onPress={onPress}
                    />
                ))}
            </Card>
        </Section>
    )
}
