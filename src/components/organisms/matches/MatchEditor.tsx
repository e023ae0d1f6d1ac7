import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { FormProvider } from 'react-hook-form'

import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import { isMatchDecided } from '@ripline/domain/matches/battleScoring'
import { type MatchEditorOptions, useMatchEditor } from '@ripline/hooks/matches/useMatchEditor'
import type { MatchEditorParamList } from '@ripline/types/navigation'

import BattleScoring from './BattleScoring'
import MatchForm from './MatchForm'

const Stack = createNativeStackNavigator<MatchEditorParamList>()

/** The form and the battle scoring screen, on a stack of their own so that they share the values. */
export default function MatchEditor({ mode, initialDraft }: MatchEditorOptions) {
    const { form, actions, leaveDialogProps } = useMatchEditor({ mode, initialDraft })
    const { battles, targetPoints } = initialDraft
    const isScoringInProgress =
        mode === 'resume' && battles.length > 0 && !isMatchDecided(battles, targetPoints)
    return (
        <FormProvider {...form}>
            <Stack.Navigator
                initialRouteName={isScoringInProgress ? 'BattleScoring' : 'MatchForm'}
                screenOptions={{ headerShown: false }}
            >
                <Stack.Screen name="MatchForm">
                    {({ navigation }) => (
                        <MatchForm
                            isNew={mode !== 'edit'}
                            actions={actions}
                            onOpenBattles={() => navigation.navigate('BattleScoring')}
                        />
                    )}
                </Stack.Screen>
                <Stack.Screen name="BattleScoring">
                    {({ navigation }) => (
                        <BattleScoring onClose={() => navigation.popTo('MatchForm')} />
                    )}
                </Stack.Screen>
            </Stack.Navigator>
            <ConfirmDialog {...leaveDialogProps} />
        </FormProvider>
    )
}
