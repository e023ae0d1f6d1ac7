// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Reports whether the database answers. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates an account and its profile record. */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchanges credentials for tokens. */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rotates a refresh token. A token stays valid until its successor is used. */
        post: operations["refreshTokens"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revokes a refresh token with its predecessors and successors. */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mails a one-time code of 8 digits. */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sets a new password and revokes every refresh token of the account. */
        post: operations["confirmPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Removes every row of the user in one transaction. */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/catalogue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists catalogue parts, retired ones included. */
        get: operations["listCatalogParts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/catalogue/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists boxed products with the tops that they contain. */
        get: operations["listProducts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns one page of the records changed since a cursor, in revision order. */
        get: operations["pullRecords"];
        /** Commits up to 500 records (2 MB) in one transaction, last write wins. */
        put: operations["pushRecords"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * WebSocket that reports changes to the user's records.
         * @description The client's first message is a `SyncEventAuthentication`. The server answers with the `SyncEvent`
         *     `ready`, then sends `changed` after each push that changed a record. It closes with code 4401 when
         *     the token is refused or expires, and when the account is deleted.
         */
        get: operations["streamSyncEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/parts/{id}/image": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Sets the photo of a part (PNG or JPEG, up to 2 MB and 4,096 pixels a side). */
        put: operations["uploadPartImage"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/images/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Serves a part photo. Names are content hashes, so responses are immutable. */
        get: operations["getImage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Error: {
            code: components["schemas"]["ErrorCode"];
            message: string;
            field?: string;
        };
        /**
         * @description - `invalid_request` (400): `field` names the offending property or parameter. Also 403 for an `Origin`
         *       that is not allowed, 405 for an unsupported method and 408 for a stalled body.
         *     - `invalid_reset_code` (400): the code is wrong, used, expired or out of attempts.
         *     - `invalid_credentials` (401): unknown e-mail or wrong password.
         *     - `invalid_token` (401): a missing, expired or revoked token.
         *     - `account_not_found` (401): a correctly signed access token, expired or not, of a deleted account.
         *     - `not_found` (404), `email_taken` (409), `payload_too_large` (413), `rate_limited` (429).
         *     - `internal_error` (500), `mail_unavailable` (503).
         * @enum {string}
         */
        ErrorCode: "invalid_request" | "invalid_reset_code" | "invalid_credentials" | "invalid_token" | "account_not_found" | "not_found" | "email_taken" | "payload_too_large" | "rate_limited" | "internal_error" | "mail_unavailable";
        /** @description Trimmed and lower-cased by the server. */
        Email: string;
        /** @description At least 8 characters and at most 72 bytes of UTF-8, which is the limit of bcrypt. */
        NewPassword: string;
        DisplayName: string;
        SignUpRequest: {
            email: components["schemas"]["Email"];
            password: components["schemas"]["NewPassword"];
            displayName: components["schemas"]["DisplayName"];
        };
        SignInRequest: {
            email: components["schemas"]["Email"];
            password: string;
        };
        RefreshTokenRequest: {
            refreshToken: string;
        };
        PasswordResetRequest: {
            email: components["schemas"]["Email"];
        };
        PasswordResetConfirmation: {
            email: components["schemas"]["Email"];
            /** @description Spaces and hyphens are ignored. */
            code: string;
            password: components["schemas"]["NewPassword"];
        };
        Tokens: {
            /** Format: uuid */
            userId: string;
            accessToken: string;
            refreshToken: string;
        };
        /** @enum {string} */
        PartType: "blade" | "ratchet" | "bit" | "other";
        Rating: number;
        CatalogPart: {
            /** Format: uuid */
            id: string;
            name: string;
            type: components["schemas"]["PartType"];
            /** @description The players' term in the part's generation, such as Layer. */
            kind: string;
            series: string;
            generation: string;
            /** @description The short form, such as LF, or empty. */
            code: string;
            aliases: string[];
            /** @enum {string|null} */
            spin: "right" | "left" | "dual" | null;
            /** @description Empty when the part has no photo. */
            imageUrl: string;
            attack: components["schemas"]["Rating"];
            defense: components["schemas"]["Rating"];
            stamina: components["schemas"]["Rating"];
            /** Format: double */
            weightG: number | null;
            /** @enum {string} */
            ratingBasis: "published" | "derived" | "model-labelled";
            /** Format: date-time */
            retiredAt: string | null;
            /** Format: date-time */
            updatedAt: string;
        };
        /** Format: binary */
        PartImage: string;
        Product: {
            /** @example BX-23 */
            code: string;
            /** @description The box holds only one of `tops`. */
            isRandomBooster: boolean;
            tops: components["schemas"]["ProductTop"][];
        };
        ProductTop: {
            name: string;
            partIds: string[];
        };
        /**
         * @description Responses give timestamps in UTC with exactly three fractional digits, so that they compare as strings.
         *     A record with `deletedAt` is a tombstone: its other properties are checked for type only, so that a
         *     rejected record can always be deleted. Its arrays are cut to their `maxItems`.
         */
        RecordMetadata: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
        };
        /** @description Its id is the user id. Only `displayName` is writable. */
        Profile: components["schemas"]["RecordMetadata"] & {
            /** @default  */
            email: string;
            displayName: components["schemas"]["DisplayName"];
        };
        /** @description A part without `catalogPartId` requires `customName` and `customType`. */
        OwnedPart: components["schemas"]["RecordMetadata"] & {
            /**
             * Format: uuid
             * @default null
             */
            catalogPartId: string | null;
            /** @default null */
            customName: string | null;
            /**
             * @default null
             * @enum {string|null}
             */
            customType: "blade" | "ratchet" | "bit" | "other" | null;
            /** @default null */
            customSeries: string | null;
            /**
             * Format: double
             * @description On a catalogue part, the player's own measurement.
             * @default null
             */
            customWeightG: number | null;
            quantity: number;
            /** @default  */
            notes: string;
        };
        /** @description `partIds` are distinct OwnedPart ids, at least 2 unless `isIncomplete`. */
        Combo: components["schemas"]["RecordMetadata"] & {
            name: string;
            partIds: string[];
            /** @default false */
            isFavorite: boolean;
            /** @default false */
            isIncomplete: boolean;
            /** @default  */
            notes: string;
        };
        LaunchSession: components["schemas"]["RecordMetadata"] & {
            /**
             * Format: uuid
             * @default null
             */
            comboId: string | null;
            /** @default false */
            isComboDeleted: boolean;
            /** @default  */
            technique: string;
            /** @enum {string} */
            source: "sensor" | "manual";
            /** @default null */
            sensorId: string | null;
            /** Format: date-time */
            startedAt: string;
            /** Format: date-time */
            endedAt: string;
        };
        Launch: components["schemas"]["RecordMetadata"] & {
            /** Format: uuid */
            sessionId: string;
            rpm: number;
            /** Format: date-time */
            recordedAt: string;
        };
        Opponent: components["schemas"]["RecordMetadata"] & {
            name: string;
            /** @default  */
            analysis: string;
        };
        Battle: {
            /** @enum {string} */
            winner: "me" | "opponent";
            /** @enum {string} */
            finish: "spin" | "over" | "burst" | "xtreme";
            /**
             * Format: uuid
             * @default null
             */
            myComboId: string | null;
            /** @default  */
            opponentComboText: string;
        };
        Match: components["schemas"]["RecordMetadata"] & {
            /**
             * Format: date
             * @description A calendar date without a time zone.
             */
            date: string;
            /** @default null */
            eventName: string | null;
            /** Format: uuid */
            opponentId: string;
            /**
             * Format: uuid
             * @default null
             */
            myComboId: string | null;
            /** @default false */
            isComboDeleted: boolean;
            /** @default  */
            opponentComboText: string;
            /** @enum {string} */
            result: "win" | "loss" | "draw";
            myPoints: number;
            theirPoints: number;
            /**
             * @default null
             * @enum {integer|null}
             */
            targetPoints: 4 | 5 | 7 | null;
            /** @default [] */
            battles: components["schemas"]["Battle"][];
            /** @default  */
            notes: string;
        };
        /** @description An absent array is empty. Of two records with one id, the greater `updatedAt` wins. */
        RecordSet: {
            profile?: components["schemas"]["Profile"];
            ownedParts?: components["schemas"]["OwnedPart"][];
            combos?: components["schemas"]["Combo"][];
            sessions?: components["schemas"]["LaunchSession"][];
            launches?: components["schemas"]["Launch"][];
            opponents?: components["schemas"]["Opponent"][];
            matches?: components["schemas"]["Match"][];
        };
        /** @description Identifies the history of the database. A restore from a backup changes it. */
        Epoch: string;
        PushResult: {
            /** @description Includes stale and repeated records, which change nothing. */
            acceptedIds: string[];
            rejected: components["schemas"]["RejectedRecord"][];
            epoch: components["schemas"]["Epoch"];
        };
        RejectedRecord: {
            id: string;
            field: string;
            message: string;
        };
        PullPage: components["schemas"]["RecordSet"] & {
            /** @description Opaque. A cursor of another epoch is not an error. */
            cursor: string;
            hasMore: boolean;
            epoch: components["schemas"]["Epoch"];
        };
        SyncEventAuthentication: {
            accessToken: string;
        };
        SyncEvent: {
            /** @enum {string} */
            type: "ready" | "changed";
        };
    };
    responses: {
        /** @description The request failed. Status 429 carries `Retry-After` in seconds. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
        /** @description An access token (15 minutes) and a refresh token. */
        Tokens: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Tokens"];
            };
        };
        /** @description The valid records are committed. The status is 422 when any record is rejected. */
        PushResult: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["PushResult"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The database answers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            201: components["responses"]["Tokens"];
            default: components["responses"]["Error"];
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            200: components["responses"]["Tokens"];
            default: components["responses"]["Error"];
        };
    };
    refreshTokens: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            200: components["responses"]["Tokens"];
            default: components["responses"]["Error"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description The token is revoked, or was unknown. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Accepted, whether or not the account exists. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    confirmPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetConfirmation"];
            };
        };
        responses: {
            /** @description The password is changed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listCatalogParts: {
        parameters: {
            query?: {
                /** @description Returns only the parts whose `updatedAt` is greater. Pass the greatest value received. */
                updatedAfter?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The parts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogPart"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listProducts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The products. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Product"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pullRecords: {
        parameters: {
            query?: {
                /** @description The `cursor` of the previous page. Omit it for a first pull. */
                since?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pushRecords: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordSet"];
            };
        };
        responses: {
            200: components["responses"]["PushResult"];
            422: components["responses"]["PushResult"];
            default: components["responses"]["Error"];
        };
    };
    streamSyncEvents: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The connection is upgraded. */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    uploadPartImage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    image: components["schemas"]["PartImage"];
                };
            };
        };
        responses: {
            /** @description The updated part. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogPart"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getImage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fileName: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The photo. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/*": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
