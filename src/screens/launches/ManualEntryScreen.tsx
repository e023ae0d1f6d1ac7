import { Controller, useForm, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import DateField from '@ripline/components/molecules/DateField'
import FormTextField from '@ripline/components/molecules/FormTextField'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import SelectField from '@ripline/components/molecules/SelectField'
import ComboPickerSheet from '@ripline/components/organisms/ComboPickerSheet'
import TechniqueField from '@ripline/components/organisms/launches/TechniqueField'
import { getComboLabel } from '@ripline/domain/combos/assembledCombo'
import { RPM_RANGE_TEXT, validateRpmText } from '@ripline/domain/launches/rpm'
import { validateLaunchTime, validateTechnique } from '@ripline/domain/launches/sessionSetup'
import {
    type ManualEntryValues,
    useSaveManualLaunch,
} from '@ripline/hooks/launches/useSaveManualLaunch'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDependencies } from '@ripline/hooks/useDependencies'
import { useDiscardPrompt } from '@ripline/hooks/useDiscardPrompt'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { selectAssembledCombosById } from '@ripline/store/combos/comboSelectors'
import { selectLastUsedComboId } from '@ripline/store/launches/launchSelectors'
import { spacing } from '@ripline/theme'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function ManualEntryScreen({ navigation, route }: RootScreenProps<'ManualEntry'>) {
    const { DatePicker } = useDependencies()
    const comboSheet = useDisclosure()
    const saveManualLaunch = useSaveManualLaunch()
    const combosById = useAppSelector(selectAssembledCombosById)
    const lastUsedComboId = useAppSelector(selectLastUsedComboId)
    const { control, formState, handleSubmit, reset, setFocus, setValue } =
        useForm<ManualEntryValues>({
            defaultValues: {
                rpmText: '',
                comboId: route.params?.comboId ?? lastUsedComboId,
                technique: '',
                time: null,
            },
        })
    const comboId = useWatch({ control, name: 'comboId' })
    const { discardDialogProps, allowRemoval } = useDiscardPrompt(formState.isDirty)

    const saveEntry = async (values: ManualEntryValues, shouldClose: boolean) => {
        if (!(await saveManualLaunch(values))) {
            return
        }
        if (shouldClose) {
            allowRemoval()
            navigation.goBack()
        } else {
            setFocus('rpmText')
            reset({ ...values, rpmText: '' }, { keepFieldsRef: true })
        }
    }
    // The lock covers validation: a second tap would otherwise flag the emptied speed field.
    const submit = useSingleSubmit((shouldClose: boolean) =>
        handleSubmit(values => saveEntry(values, shouldClose))(),
    )

    return (
        <ScrollScreen
            title="Manual entry"
            navigationButton="close"
            footer={
                <View style={styles.buttons}>
                    <Button
                        variant="secondary"
                        label="Save and add another"
                        onPress={() => submit(false)}
                        style={styles.button}
                    />
                    <Button
                        label="Save"
                        accessibilityLabel="Save launch"
                        onPress={() => submit(true)}
                        style={styles.primaryButton}
                    />
                </View>
            }
        >
            <FormTextField
                control={control}
                name="rpmText"
                rules={{ validate: validateRpmText }}
                label="Spin speed"
                headline
                unit="RPM"
                hint={`From ${RPM_RANGE_TEXT}`}
                autoFocus
                autoComplete="off"
                keyboardType="number-pad"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('technique')}
            />
            <SelectField
                label="Combo"
                value={getComboLabel(combosById, comboId)}
                onPress={comboSheet.open}
            />
            <Controller
                control={control}
                name="technique"
                rules={{ validate: validateTechnique }}
                render={({ field, fieldState }) => (
                    <TechniqueField
                        ref={field.ref}
                        value={field.value}
                        error={fieldState.error?.message}
                        onBlur={field.onBlur}
                        onChangeText={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="time"
                rules={{ validate: time => (time ? validateLaunchTime(time) : undefined) }}
                render={({ field, fieldState }) => (
                    <DateField
                        label="Date and time"
                        mode="datetime"
                        value={field.value ?? new Date()}
                        maximumDate={new Date()}
                        error={fieldState.error?.message}
                        onChange={field.onChange}
                        DatePicker={DatePicker}
                    />
                )}
            />
            <ComboPickerSheet
                visible={comboSheet.isOpen}
                nullLabel="No combo"
                selectedComboId={comboId}
                onPick={id => setValue('comboId', id, { shouldDirty: true })}
                onClose={comboSheet.close}
            />
            <ConfirmDialog {...discardDialogProps} />
        </ScrollScreen>
    )
}

// Unlike in a `ButtonRow`, the widths follow the labels, which keeps the longer one on one line.
const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: spacing.md },
    button: { flexGrow: 1, flexShrink: 1 },
    primaryButton: { flexGrow: 3 },
})
