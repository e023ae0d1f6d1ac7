import { createNativeStackNavigator } from '@react-navigation/native-stack'

import ResetConfirmationScreen from '@ripline/screens/auth/ResetConfirmationScreen'
import ResetRequestScreen from '@ripline/screens/auth/ResetRequestScreen'
import SignInScreen from '@ripline/screens/auth/SignInScreen'
import SignUpScreen from '@ripline/screens/auth/SignUpScreen'
import WelcomeScreen from '@ripline/screens/auth/WelcomeScreen'
import CompareScreen from '@ripline/screens/catalogue/CompareScreen'
import PartDetailScreen from '@ripline/screens/catalogue/PartDetailScreen'
import AddByProductScreen from '@ripline/screens/collection/AddByProductScreen'
import AddFromCatalogueScreen from '@ripline/screens/collection/AddFromCatalogueScreen'
import CustomPartScreen from '@ripline/screens/collection/CustomPartScreen'
import OwnedPartScreen from '@ripline/screens/collection/OwnedPartScreen'
import SeriesProgressScreen from '@ripline/screens/collection/SeriesProgressScreen'
import ComboEditorScreen from '@ripline/screens/combos/ComboEditorScreen'
import ComboRecordScreen from '@ripline/screens/combos/ComboRecordScreen'
import ManualEntryScreen from '@ripline/screens/launches/ManualEntryScreen'
import SensorScreen from '@ripline/screens/launches/SensorScreen'
import SessionDetailScreen from '@ripline/screens/launches/SessionDetailScreen'
import MatchEditorScreen from '@ripline/screens/matches/MatchEditorScreen'
import OpponentAnalysisScreen from '@ripline/screens/opponents/OpponentAnalysisScreen'
import OpponentDetailScreen from '@ripline/screens/opponents/OpponentDetailScreen'
import OpponentMergeScreen from '@ripline/screens/opponents/OpponentMergeScreen'
import DisplayNameScreen from '@ripline/screens/settings/DisplayNameScreen'
import RejectedRecordsScreen from '@ripline/screens/settings/RejectedRecordsScreen'
import type { RootParamList } from '@ripline/types/navigation'

import HomeNavigator from './HomeNavigator'
import { renderScreenLayout } from './ScreenBoundary'

interface RootNavigatorProps {
    isSignedIn: boolean
}

const Stack = createNativeStackNavigator<RootParamList>()

export default function RootNavigator({ isSignedIn }: RootNavigatorProps) {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
            {isSignedIn ? (
                <>
                    <Stack.Screen name="Home" component={HomeNavigator} />
                    <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
                    <Stack.Screen name="RejectedRecords" component={RejectedRecordsScreen} />

                    <Stack.Screen name="PartDetail" component={PartDetailScreen} />
                    <Stack.Screen name="Compare" component={CompareScreen} />
                    <Stack.Screen
                        name="OwnedPart"
                        component={OwnedPartScreen}
                        getId={({ params }) => params.ownedPartId}
                    />
                    <Stack.Screen name="AddFromCatalogue" component={AddFromCatalogueScreen} />
                    <Stack.Screen name="AddByProduct" component={AddByProductScreen} />
                    <Stack.Screen name="CustomPart" component={CustomPartScreen} />
                    <Stack.Screen name="SeriesProgress" component={SeriesProgressScreen} />

                    <Stack.Screen name="ComboEditor" component={ComboEditorScreen} />
                    <Stack.Screen name="ComboRecord" component={ComboRecordScreen} />
                    <Stack.Screen name="OpponentDetail" component={OpponentDetailScreen} />
                    <Stack.Screen name="OpponentAnalysis" component={OpponentAnalysisScreen} />
                    <Stack.Screen name="OpponentMerge" component={OpponentMergeScreen} />

                    <Stack.Screen name="MatchEditor" component={MatchEditorScreen} />

                    <Stack.Screen name="Sensor" component={SensorScreen} />
                    <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
                    <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
                </>
            ) : (
                <>
                    <Stack.Screen name="Welcome" component={WelcomeScreen} />
                    <Stack.Screen name="SignUp" component={SignUpScreen} />
                    <Stack.Screen name="SignIn" component={SignInScreen} />
                    <Stack.Screen name="ResetRequest" component={ResetRequestScreen} />
                    <Stack.Screen name="ResetConfirmation" component={ResetConfirmationScreen} />
                </>
            )}
        </Stack.Navigator>
    )
}
