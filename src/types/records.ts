import type { components } from './api.generated'

type Schemas = components['schemas']

export type CatalogPart = Schemas['CatalogPart']
export type PartType = Schemas['PartType']
export type Product = Schemas['Product']

export type RecordMetadata = Schemas['RecordMetadata']
export type Profile = Schemas['Profile']
export type OwnedPart = Schemas['OwnedPart']
export type Combo = Schemas['Combo']
export type LaunchSession = Schemas['LaunchSession']
export type Launch = Schemas['Launch']
export type Opponent = Schemas['Opponent']
export type Match = Schemas['Match']
export type MatchResult = Match['result']
export type Battle = Schemas['Battle']

/** The synced record types, by their property name in a record set. */
export interface RecordByType {
    profile: Profile
    ownedParts: OwnedPart
    combos: Combo
    sessions: LaunchSession
    launches: Launch
    opponents: Opponent
    matches: Match
}

export type RecordType = keyof RecordByType

/** The properties of a record that a player's edit sets. */
export type RecordFields<Type extends RecordType> = Omit<RecordByType[Type], keyof RecordMetadata>

/** The phone's knowledge of a record's upload. It is never sent to the server. */
export interface SyncState {
    synced: boolean
    /** Set when the server refused this version. The record is not sent again until it is edited. */
    rejection?: { field: string; message: string }
}

export type Local<Value> = Value & SyncState

export type LocalRecord<Type extends RecordType = RecordType> = Local<RecordByType[Type]>

/** A record with its type, for lists that mix types. */
export type TypedRecord<Type extends RecordType = RecordType> = {
    [Key in Type]: { type: Key; record: LocalRecord<Key> }
}[Type]
