openapi: 3.0.3
info:
    title: Ripline API
    version: 1.0.0
    description: |
        Accounts, the parts catalogue and record sync for the Ripline app.

        String lengths count Unicode code points. Unknown request properties are ignored. A property with a
        `default` may be omitted from a request and is always present in a response.

        A string must not contain U+0000 or an unpaired surrogate, and one with a `minLength` must not be only white
        space. A UUID in a body is lower-case. A timestamp may have any offset; it is stored in UTC, truncated to
        milliseconds, and must lie in the years 0001 to 9999.
servers:
    - url: http://127.0.0.1:8080
security:
    - accessToken: []
paths:
    /health:
        get:
            operationId: getHealth
            summary: Reports whether the database answers.
            security: []
            responses:
                '200':
                    description: The database answers.
                default: { $ref: '#/components/responses/Error' }
    /auth/signup:
        post:
            operationId: signUp
            summary: Creates an account and its profile record.
            security: []
            requestBody:
                required: true
                content: { application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } } }
            responses:
                '201': { $ref: '#/components/responses/Tokens' }
                default: { $ref: '#/components/responses/Error' }
    /auth/signin:
        post:
            operationId: signIn
            summary: Exchanges credentials for tokens.
            security: []
            requestBody:
                required: true
                content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
            responses:
                '200': { $ref: '#/components/responses/Tokens' }
                default: { $ref: '#/components/responses/Error' }
    /auth/refresh:
        post:
            operationId: refreshTokens
            summary: Rotates a refresh token. A token stays valid until its successor is used.
            security: []
            requestBody:
                required: true
                content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenRequest' } } }
            responses:
                '200': { $ref: '#/components/responses/Tokens' }
                default: { $ref: '#/components/responses/Error' }
    /auth/signout:
        post:
            operationId: signOut
            summary: Revokes a refresh token with its predecessors and successors.
            security: []
            requestBody:
                required: true
                content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenRequest' } } }
            responses:
                '204':
                    description: The token is revoked, or was unknown.
                default: { $ref: '#/components/responses/Error' }
    /auth/reset:
        post:
            operationId: requestPasswordReset
            summary: Mails a one-time code of 8 digits.
            security: []
            requestBody:
                required: true
                content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } }
            responses:
                '202':
                    description: Accepted, whether or not the account exists.
                default: { $ref: '#/components/responses/Error' }
    /auth/reset/confirm:
        post:
            operationId: confirmPasswordReset
            summary: Sets a new password and revokes every refresh token of the account.
            security: []
            requestBody:
                required: true
                content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetConfirmation' } } }
            responses:
                '204':
                    description: The password is changed.
                default: { $ref: '#/components/responses/Error' }
    /account:
        delete:
            operationId: deleteAccount
            summary: Removes every row of the user in one transaction.
            responses:
                '204':
                    description: The account is deleted.
                default: { $ref: '#/components/responses/Error' }
    /catalogue:
        get:
            operationId: listCatalogParts
            summary: Lists catalogue parts, retired ones included.
            parameters:
                - name: updatedAfter
                  in: query
                  description: Returns only the parts whose `updatedAt` is greater. Pass the greatest value received.
                  schema: { type: string, format: date-time }
            responses:
                '200':
                    description: The parts.
                    content:
                        application/json:
                            schema: { type: array, items: { $ref: '#/components/schemas/CatalogPart' } }
                default: { $ref: '#/components/responses/Error' }
    /catalogue/products:
        get:
            operationId: listProducts
            summary: Lists boxed products with the tops that they contain.
            responses:
                '200':
                    description: The products.
                    content:
                        application/json:
                            schema: { type: array, items: { $ref: '#/components/schemas/Product' } }
                default: { $ref: '#/components/responses/Error' }
    /sync:
        put:
            operationId: pushRecords
            summary: Commits up to 500 records (2 MB) in one transaction, last write wins.
            requestBody:
                required: true
                content: { application/json: { schema: { $ref: '#/components/schemas/RecordSet' } } }
            responses:
                '200': { $ref: '#/components/responses/PushResult' }
                '422': { $ref: '#/components/responses/PushResult' }
                default: { $ref: '#/components/responses/Error' }
        get:
            operationId: pullRecords
            summary: Returns one page of the records changed since a cursor, in revision order.
            parameters:
                - name: since
                  in: query
                  description: The `cursor` of the previous page. Omit it for a first pull.
                  schema: { type: string }
            responses:
                '200':
                    description: One page.
                    content: { application/json: { schema: { $ref: '#/components/schemas/PullPage' } } }
                default: { $ref: '#/components/responses/Error' }
    /sync/events:
        get:
            operationId: streamSyncEvents
            summary: WebSocket that reports changes to the user's records.
            description: |
                The client's first message is a `SyncEventAuthentication`. The server answers with the `SyncEvent`
                `ready`, then sends `changed` after each push that changed a record. It closes with code 4401 when
                the token is refused or expires, and when the account is deleted.
            security: []
            responses:
                '101':
                    description: The connection is upgraded.
                default: { $ref: '#/components/responses/Error' }
    /operator/parts/{id}/image:
        put:
            operationId: uploadPartImage
            summary: Sets the photo of a part (PNG or JPEG, up to 2 MB and 4,096 pixels a side).
            security:
                - operatorToken: []
            parameters:
                - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
            requestBody:
                required: true
                content:
                    multipart/form-data:
                        schema:
                            type: object
                            required: [image]
                            properties:
                                image: { $ref: '#/components/schemas/PartImage' }
            responses:
                '200':
                    description: The updated part.
                    content: { application/json: { schema: { $ref: '#/components/schemas/CatalogPart' } } }
                default: { $ref: '#/components/responses/Error' }
    /images/{fileName}:
        get:
            operationId: getImage
            summary: Serves a part photo. Names are content hashes, so responses are immutable.
            security: []
            parameters:
                - { name: fileName, in: path, required: true, schema: { type: string } }
            responses:
                '200':
                    description: The photo.
                    content: { image/*: { schema: { type: string, format: binary } } }
                default: { $ref: '#/components/responses/Error' }
components:
    securitySchemes:
        accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
        operatorToken: { type: http, scheme: bearer }
    responses:
        Error:
            description: The request failed. Status 429 carries `Retry-After` in seconds.
            content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
        Tokens:
            description: An access token (15 minutes) and a refresh token.
            content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        PushResult:
            description: The valid records are committed. The status is 422 when any record is rejected.
            content: { application/json: { schema: { $ref: '#/components/schemas/PushResult' } } }
    schemas:
        Error:
            type: object
            required: [code, message]
            properties:
                code: { $ref: '#/components/schemas/ErrorCode' }
                message: { type: string }
                field: { type: string }
        ErrorCode:
            type: string
            description: |
                - `invalid_request` (400): `field` names the offending property or parameter. Also 403 for an `Origin`
                  that is not allowed, 405 for an unsupported method and 408 for a stalled body.
                - `invalid_reset_code` (400): the code is wrong, used, expired or out of attempts.
                - `invalid_credentials` (401): unknown e-mail or wrong password.
                - `invalid_token` (401): a missing, expired or revoked token.
                - `account_not_found` (401): a correctly signed access token, expired or not, of a deleted account.
                - `not_found` (404), `email_taken` (409), `payload_too_large` (413), `rate_limited` (429).
                - `internal_error` (500), `mail_unavailable` (503).
            enum:
                - invalid_request
                - invalid_reset_code
                - invalid_credentials
                - invalid_token
                - account_not_found
                - not_found
                - email_taken
                - payload_too_large
                - rate_limited
                - internal_error
                - mail_unavailable
        Email:
            type: string
            description: Trimmed and lower-cased by the server.
            maxLength: 254
        NewPassword:
            type: string
            description: At least 8 characters and at most 72 bytes of UTF-8, which is the limit of bcrypt.
            minLength: 8
            maxLength: 72
            x-max-bytes: 72
        DisplayName: { type: string, minLength: 1, maxLength: 30 }
        SignUpRequest:
            type: object
            required: [email, password, displayName]
            properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/NewPassword' }
                displayName: { $ref: '#/components/schemas/DisplayName' }
        SignInRequest:
            type: object
            required: [email, password]
            properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { type: string }
        RefreshTokenRequest:
            type: object
            required: [refreshToken]
            properties:
                refreshToken: { type: string }
        PasswordResetRequest:
            type: object
            required: [email]
            properties:
                email: { $ref: '#/components/schemas/Email' }
        PasswordResetConfirmation:
            type: object
            required: [email, code, password]
            properties:
                email: { $ref: '#/components/schemas/Email' }
                code: { type: string, description: Spaces and hyphens are ignored. }
                password: { $ref: '#/components/schemas/NewPassword' }
        Tokens:
            type: object
            required: [userId, accessToken, refreshToken]
            properties:
                userId: { type: string, format: uuid }
                accessToken: { type: string }
                refreshToken: { type: string }
        PartType: { type: string, enum: [blade, ratchet, bit, other] }
        Rating: { type: integer, minimum: 0, maximum: 10 }
        CatalogPart:
            type: object
            required:
                [
                    id, name, type, kind, series, generation, code, aliases, spin, imageUrl,
                    attack, defense, stamina, weightG, ratingBasis, retiredAt, updatedAt,
                ]
            properties:
                id: { type: string, format: uuid }
                name: { type: string }
                type: { $ref: '#/components/schemas/PartType' }
                kind: { type: string, description: "The players' term in the part's generation, such as Layer." }
                series: { type: string }
                generation: { type: string }
                code: { type: string, description: 'The short form, such as LF, or empty.' }
                aliases: { type: array, items: { type: string } }
                spin: { type: string, enum: [right, left, dual], nullable: true }
                imageUrl: { type: string, description: Empty when the part has no photo. }
                attack: { $ref: '#/components/schemas/Rating' }
                defense: { $ref: '#/components/schemas/Rating' }
                stamina: { $ref: '#/components/schemas/Rating' }
                weightG: { type: number, format: double, nullable: true }
                ratingBasis: { type: string, enum: [published, derived, model-labelled] }
                retiredAt: { type: string, format: date-time, nullable: true }
                updatedAt: { type: string, format: date-time }
        PartImage: { type: string, format: binary, x-max-bytes: 2097152, x-max-side-pixels: 4096 }
        Product:
            type: object
            required: [code, isRandomBooster, tops]
            properties:
                code: { type: string, example: BX-23 }
                isRandomBooster: { type: boolean, description: The box holds only one of `tops`. }
                tops: { type: array, items: { $ref: '#/components/schemas/ProductTop' } }
        ProductTop:
            type: object
            required: [name, partIds]
            properties:
                name: { type: string }
                partIds: { type: array, items: { type: string, format: uuid } }
        RecordMetadata:
            type: object
            description: |
                Responses give timestamps in UTC with exactly three fractional digits, so that they compare as strings.
                A record with `deletedAt` is a tombstone: its other properties are checked for type only, so that a
                rejected record can always be deleted. Its arrays are cut to their `maxItems`.
            required: [id, createdAt, updatedAt]
            properties:
                id: { type: string, format: uuid }
                createdAt: { type: string, format: date-time }
                updatedAt: { type: string, format: date-time }
                deletedAt: { type: string, format: date-time, nullable: true, default: null }
        Profile:
            description: Its id is the user id. Only `displayName` is writable.
            allOf:
                - $ref: '#/components/schemas/RecordMetadata'
                - type: object
                  required: [displayName]
                  properties:
                      email: { type: string, default: '' }
                      displayName: { $ref: '#/components/schemas/DisplayName' }
        OwnedPart:
            description: A part without `catalogPartId` requires `customName` and `customType`.
            allOf:
                - $ref: '#/components/schemas/RecordMetadata'
                - type: object
                  required: [quantity]
                  properties:
                      catalogPartId: { type: string, format: uuid, nullable: true, default: null }
                      customName: { type: string, minLength: 1, maxLength: 80, nullable: true, default: null }
                      customType: { type: string, enum: [blade, ratchet, bit, other], nullable: true, default: null }
                      customSeries: { type: string, maxLength: 80, nullable: true, default: null }
                      customWeightG:
                          type: number
                          format: double
                          description: On a catalogue part, the player's own measurement.
                          minimum: 0.01
                          maximum: 500
                          nullable: true
                          default: null
                      quantity: { type: integer, minimum: 1, maximum: 99 }
                      notes: { type: string, maxLength: 500, default: '' }
        Combo:
            description: '`partIds` are distinct OwnedPart ids, at least 2 unless `isIncomplete`.'
            x-min-parts: 2
            allOf:
                - $ref: '#/components/schemas/RecordMetadata'
                - type: object
                  required: [name, partIds]
                  properties:
                      name: { type: string, minLength: 1, maxLength: 40 }
                      partIds:
                          type: array
                          maxItems: 4
                          uniqueItems: true
                          items: { type: string, format: uuid }
                          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
                      isFavorite: { type: boolean, default: false }
                      isIncomplete: { type: boolean, default: false }
                      notes: { type: string, maxLength: 2000, default: '' }
        LaunchSession:
            allOf:
                - $ref: '#/components/schemas/RecordMetadata'
                - type: object
                  required: [source, startedAt, endedAt]
                  properties:
                      comboId: { type: string, format: uuid, nullable: true, default: null }
                      isComboDeleted: { type: boolean, default: false }
                      technique: { type: string, maxLength: 30, default: '' }
                      source: { type: string, enum: [sensor, manual] }
                      sensorId: { type: string, maxLength: 80, nullable: true, default: null }
                      startedAt: { type: string, format: date-time }
                      endedAt: { type: string, format: date-time }
        Launch:
            allOf:
                - $ref: '#/components/schemas/RecordMetadata'
                - type: object
                  required: [sessionId, rpm, recordedAt]
                  properties:
                      sessionId: { type: string, format: uuid }
                      rpm: { type: integer, minimum: 1, maximum: 30000 }
                      recordedAt: { type: string, format: date-time }
        Opponent:
            allOf:
                - $ref: '#/components/schemas/RecordMetadata'
                - type: object
                  required: [name]
                  properties:
                      name: { type: string, minLength: 1, maxLength: 40 }
                      analysis: { type: string, maxLength: 2000, default: '' }
        Battle:
            type: object
            required: [winner, finish]
            properties:
                winner: { type: string, enum: [me, opponent] }
                finish: { type: string, enum: [spin, over, burst, xtreme] }
                myComboId: { type: string, format: uuid, nullable: true, default: null }
                opponentComboText: { type: string, maxLength: 80, default: '' }
        Match:
            allOf:
                - $ref: '#/components/schemas/RecordMetadata'
                - type: object
                  required: [date, opponentId, result, myPoints, theirPoints]
                  properties:
                      date: { type: string, format: date, description: A calendar date without a time zone. }
                      eventName: { type: string, maxLength: 80, nullable: true, default: null }
                      opponentId: { type: string, format: uuid }
                      myComboId: { type: string, format: uuid, nullable: true, default: null }
                      isComboDeleted: { type: boolean, default: false }
                      opponentComboText: { type: string, maxLength: 80, default: '' }
                      result: { type: string, enum: [win, loss, draw] }
                      myPoints: { type: integer, minimum: 0, maximum: 7 }
                      theirPoints: { type: integer, minimum: 0, maximum: 7 }
                      targetPoints: { type: integer, enum: [4, 5, 7], nullable: true, default: null }
                      battles:
                          type: array
                          maxItems: 30
                          items: { $ref: '#/components/schemas/Battle' }
                          default: []
                          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
                      notes: { type: string, maxLength: 2000, default: '' }
        RecordSet:
            type: object
            description: An absent array is empty. Of two records with one id, the greater `updatedAt` wins.
            x-max-records: 500
            x-max-bytes: 2097152
            properties:
                profile: { $ref: '#/components/schemas/Profile' }
                ownedParts: { type: array, items: { $ref: '#/components/schemas/OwnedPart' } }
                combos: { type: array, items: { $ref: '#/components/schemas/Combo' } }
                sessions: { type: array, items: { $ref: '#/components/schemas/LaunchSession' } }
                launches: { type: array, items: { $ref: '#/components/schemas/Launch' } }
                opponents: { type: array, items: { $ref: '#/components/schemas/Opponent' } }
                matches: { type: array, items: { $ref: '#/components/schemas/Match' } }
        Epoch:
            type: string
            description: Identifies the history of the database. A restore from a backup changes it.
        PushResult:
            type: object
            required: [acceptedIds, rejected, epoch]
            properties:
                acceptedIds:
                    type: array
                    description: Includes stale and repeated records, which change nothing.
                    items: { type: string }
                rejected: { type: array, items: { $ref: '#/components/schemas/RejectedRecord' } }
                epoch: { $ref: '#/components/schemas/Epoch' }
        RejectedRecord:
            type: object
            required: [id, field, message]
            properties:
                id: { type: string }
                field: { type: string }
                message: { type: string }
        PullPage:
            allOf:
                - $ref: '#/components/schemas/RecordSet'
                - type: object
                  required: [cursor, hasMore, epoch]
                  properties:
                      cursor: { type: string, description: Opaque. A cursor of another epoch is not an error. }
                      hasMore: { type: boolean }
                      epoch: { $ref: '#/components/schemas/Epoch' }
        SyncEventAuthentication:
            type: object
            required: [accessToken]
            properties:
                accessToken: { type: string }
        SyncEvent:
            type: object
            required: [type]
            properties:
                type: { type: string, enum: [ready, changed] }
