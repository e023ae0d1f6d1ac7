import type { DrawerScreenProps } from '@react-navigation/drawer'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { CatalogueFilters } from '@ripline/domain/catalogue/catalogueFilters'

export type HomeParamList = {
    Profile: undefined

    Catalogue: undefined

    Collection: undefined

    Combos: undefined

    LaunchLog: { comboId?: string } | undefined

    Matches: { comboId?: string; opponentId?: string; eventName?: string } | undefined

    Opponents: undefined

    Settings: undefined
}

export type RootParamList = {
    // Account
    Welcome: undefined
    SignUp: { email: string } | undefined
    SignIn: { email: string } | undefined
    ResetRequest: { email: string }
    ResetConfirmation: { email: string }
    DisplayName: undefined
    RejectedRecords: undefined
    Home: NavigatorScreenParams<HomeParamList> | undefined

    // Catalogue and collection
    PartDetail: { catalogPartId: string }
    Compare: { catalogPartIds: string[] }
    OwnedPart: { ownedPartId: string }
    AddFromCatalogue: { filters?: Partial<CatalogueFilters> } | undefined
    AddByProduct: undefined
    CustomPart: undefined
    SeriesProgress: undefined

    // Combos and opponents
    /** With `copiedComboId`, a new combo starts from that combo's parts and notes. */
    ComboEditor: { comboId?: string; copiedComboId?: string } | undefined
    ComboRecord: { comboId: string }
    OpponentDetail: { opponentId: string }
    OpponentAnalysis: { opponentId: string }
    /** `targetId` is the opponent whose name is kept unless the player picks the other. */
    OpponentMerge: { sourceId: string; targetId: string }

    // Matches
    /** With `shouldResume`, the unfinished match opens without a question. */
    MatchEditor: { matchId?: string; opponentId?: string; shouldResume?: boolean } | undefined

    // Launches
    Sensor: { comboId?: string } | undefined
    ManualEntry: { comboId?: string } | undefined
    SessionDetail: { sessionId: string }
}

/** The screens inside `MatchEditor`, which share one form. */
export type MatchEditorParamList = {
    MatchForm: undefined
    BattleScoring: undefined
}

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
    RootParamList,
    Name
>

export type HomeScreenProps<Name extends keyof HomeParamList> = CompositeScreenProps<
    DrawerScreenProps<HomeParamList, Name>,
    RootScreenProps<'Home'>
>

type AppParamList = RootParamList

declare global {
    namespace ReactNavigation {
        interface RootParamList extends AppParamList {}
    }
}
