openapi: 3.0.3
info:
  title: Framecall API
  version: 1.0.0
  description: |
    Accounts, record sync, the venue directory and the player community.

    A request body holds at most 1 MiB. `maxLength` counts Unicode code points.
    Every failure has the `Error` body. A private operation without a valid
    token answers 401 `unauthorized`.

    ## Live updates

    `GET /ws` upgrades to a WebSocket of JSON text messages.

    | Direction | Message |
    |---|---|
    | Client, first | `{"type": "auth", "token": "<session token>"}` |
    | Server, once authenticated | `{"type": "ready"}` |
    | Server | An `InboxEvent` |
    | Client, for each event | `{"type": "ack", "id": "<event id>"}` |

    The client refetches after each `ready`. Close code 4401 means that the
    session is invalid or has ended.
servers:
  - url: /
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [Health]
      summary: Report whether the server can reach PostgreSQL
      security: []
      responses:
        '200':
          description: The server is healthy.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [Auth]
      summary: Email a six-digit sign-in code
      description: >-
        Known and unknown addresses get the same answer. Case and surrounding
        spaces in `email` are ignored. Errors: 400 `invalid_email`, 429
        `code_requested_too_often`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInCodeRequest'}
      responses:
        '202':
          description: The code will be sent.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInCodeReceipt'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [Auth]
      summary: Exchange a sign-in code for a session token
      description: >-
        Creates the account on first sign-in. Errors: 400 `invalid_code` (wrong,
        used or expired), 403 `account_suspended`, 429 `too_many_attempts`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInVerification'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [Auth]
      summary: Extend the session and issue a token with a later expiry
      description: >-
        A token lasts 90 days. The app calls this once its token is a week old.
        The previous token stays valid until its own expiry.
      responses:
        '200':
          description: The extended session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/session:
    delete:
      operationId: deleteSession
      tags: [Auth]
      summary: Sign out
      description: >-
        Ends the session, closes its sockets and removes its push token.
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Failure'}

  /me:
    get:
      operationId: getMe
      tags: [Account]
      summary: Get the signed-in user
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: updateMe
      tags: [Account, Players]
      summary: Create or update the profile
      description: >-
        An omitted optional field keeps its value, and null clears it. The area
        is snapped to a grid of about 2 km before it is stored.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileInput'}
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteMe
      tags: [Account]
      summary: Delete the account and all of its data
      description: >-
        Venues stay, with `addedBy` anonymised.
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Failure'}

  /me/settings:
    put:
      operationId: putSettings
      tags: [Account]
      summary: Store the settings unless the stored ones are newer
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Settings'}
      responses:
        '200':
          description: The stored settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Settings'}
        default: {$ref: '#/components/responses/Failure'}

  /me/community-rules:
    put:
      operationId: acceptCommunityRules
      tags: [Account]
      summary: Record that the user accepted the community rules
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Failure'}

  /me/push-token:
    put:
      operationId: putPushToken
      tags: [Account]
      summary: Register the session's device token
      description: >-
        A token belongs to one account at a time. Each event that no socket
        acknowledges is posted to `PUSH_DELIVERY_URL` as `{"token": string,
        "event": InboxEvent}`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PushToken'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Failure'}

  /sync/matches:
    put:
      operationId: putMatches
      tags: [Sync]
      summary: Upload saved and deleted matches
      description: >-
        The newest `updatedAt` wins, and a deletion is final. Each record is
        validated on its own, so an invalid one is refused in its result and
        blocks no other. Errors for the whole batch: 400 `invalid_request`
        (malformed JSON, too many records, a record without a valid `id`), 413
        `body_too_large`. A new match against a contact is also sent to their
        inbox as a `SharedResult`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MatchBatch'}
      responses:
        '200':
          description: One result per record, in order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MatchBatchResult'}
        default: {$ref: '#/components/responses/Failure'}

  /sync/breaks:
    put:
      operationId: putBreaks
      tags: [Sync]
      summary: Upload saved and deleted breaks
      description: >-
        The rules and errors of `PUT /sync/matches` apply.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BreakBatch'}
      responses:
        '200':
          description: One result per record, in order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BreakBatchResult'}
        default: {$ref: '#/components/responses/Failure'}

  /sync/changes:
    get:
      operationId: getChanges
      tags: [Sync]
      summary: Page through the changes after a cursor
      parameters:
        - $ref: '#/components/parameters/ChangeCursor'
      responses:
        '200':
          description: One page, capped in bytes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Changes'}
        default: {$ref: '#/components/responses/Failure'}

  /sync/active-matches:
    get:
      operationId: listActiveMatches
      tags: [ActiveMatches]
      summary: List the backups of matches in progress, newest first
      responses:
        '200':
          description: At most one backup per device.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ActiveMatchList'}
        default: {$ref: '#/components/responses/Failure'}

  /sync/active-matches/{id}:
    put:
      operationId: putActiveMatch
      tags: [ActiveMatches]
      summary: Back up the match in progress on the device `id`
      description: >-
        A backup of a match that is already saved or deleted is ignored.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ActiveMatch'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteActiveMatch
      tags: [ActiveMatches]
      summary: Clear the backup of the device `id`
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Failure'}

  /venues:
    get:
      operationId: searchVenues
      tags: [Venues]
      summary: Find venues within a radius, nearest first
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/Radius'
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of venues.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VenuePage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createVenue
      tags: [Venues]
      summary: Add a venue
      description: >-
        A user can add 20 venues a day. Errors: 400 `outside_country`, 409
        `duplicate_venue` (with `duplicate`) unless `allowDuplicate` is set, 429
        `venue_limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VenueInput'}
      responses:
        '201':
          description: The new venue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Venue'}
        default: {$ref: '#/components/responses/Failure'}

  /venues/{id}:
    get:
      operationId: getVenue
      tags: [Venues]
      summary: Get a venue
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The venue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Venue'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: updateVenue
      tags: [Venues]
      summary: Edit a venue that the user added
      description: >-
        Errors: 400 `outside_country`, 403 `forbidden`, 409 `duplicate_venue`.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VenueInput'}
      responses:
        '200':
          description: The updated venue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Venue'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: completeVenue
      tags: [Venues]
      summary: Fill in a venue's missing table count or phone
      description: >-
        Error: 409 `detail_already_set`.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VenueDetails'}
      responses:
        '200':
          description: The updated venue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Venue'}
        default: {$ref: '#/components/responses/Failure'}

  /venues/{id}/confirm:
    post:
      operationId: confirmVenue
      tags: [Venues]
      summary: Confirm that the user played at a venue
      description: >-
        Once per user, venue and day. The day is the venue's, approximated from
        its longitude. Error: 409 `already_confirmed_today`.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The confirmed venue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Venue'}
        default: {$ref: '#/components/responses/Failure'}

  /venues/{id}/invites:
    get:
      operationId: listVenueInvites
      tags: [Invites]
      summary: List a venue's open invites, newest first
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: Up to 100 invites.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InviteList'}
        default: {$ref: '#/components/responses/Failure'}

  /venues/{id}/players:
    get:
      operationId: listVenuePlayers
      tags: [Players]
      summary: List the players whose home venue this is
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of players.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlayerPage'}
        default: {$ref: '#/components/responses/Failure'}

  /venues/{id}/break-board:
    get:
      operationId: getBreakBoard
      tags: [Players]
      summary: List the ten best players' breaks at a venue
      description: >-
        One break per player whose home venue this is, from matches scored there
        in the last 12 months.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The entries, highest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BreakBoard'}
        default: {$ref: '#/components/responses/Failure'}

  /players:
    get:
      operationId: searchPlayers
      tags: [Players]
      summary: Find other players who are open to play
      description: >-
        A player matches when their home venue or area is within the radius. The
        order is by name, so that it reveals no distance.
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/Radius'
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of players.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlayerPage'}
        default: {$ref: '#/components/responses/Failure'}

  /players/{id}:
    get:
      operationId: getPlayer
      tags: [Players]
      summary: Get a player's public statistics
      description: >-
        A blocked, suspended or deleted player gives 404 `not_found`.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The player.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlayerDetail'}
        default: {$ref: '#/components/responses/Failure'}

  /contacts:
    get:
      operationId: listContacts
      tags: [Inbox]
      summary: List the players with whom the user has exchanged a note or an invitation
      responses:
        '200':
          description: The contacts, by name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlayerReferenceList'}
        default: {$ref: '#/components/responses/Failure'}

  /blocks:
    get:
      operationId: listBlockedPlayers
      tags: [Players]
      summary: List the players whom the user has blocked
      responses:
        '200':
          description: The blocked players, by name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlayerReferenceList'}
        default: {$ref: '#/components/responses/Failure'}

  /blocks/{id}:
    put:
      operationId: blockPlayer
      tags: [Players, Invites, Inbox]
      summary: Block the player `id`
      description: >-
        Stops messages, invites and shared results in both directions, and hides
        each user from the other.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unblockPlayer
      tags: [Players, Invites, Inbox]
      summary: Unblock the player `id`
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Failure'}

  /reports:
    post:
      operationId: createReport
      tags: [Reports]
      summary: Report a player, message, invite or venue
      description: >-
        A user can send 20 reports a day. Errors: 404 `not_found`, 429
        `report_limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Failure'}

  /invites:
    post:
      operationId: createInvite
      tags: [Invites, Inbox]
      summary: Invite a player, or post an open invite at a venue
      description: >-
        With `toId` the invite is direct, and ends three hours after `start`.
        Without it, `venueId` and `end` are required. `start` is at most 366
        days ahead, and the window lasts at most 48 hours. Repeating an `id`
        sends nothing new. A user can create 20 invites a day. Errors: 400
        `invite_ends_before_start`, `invite_in_past` or `self_not_allowed`, 403
        `profile_required` or `player_unavailable`, 404 `not_found` (the venue),
        429 `invite_limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteInput'}
      responses:
        '201':
          description: The invite.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invite'}
        default: {$ref: '#/components/responses/Failure'}

  /invites/{id}/accept:
    post:
      operationId: acceptInvite
      tags: [Invites, Inbox]
      summary: Accept an invite
      description: >-
        The first player to accept takes an open invite. Errors: 400
        `self_not_allowed`, 403 `profile_required`, 404 `not_found`, 409
        `invite_closed`.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The accepted invite.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invite'}
        default: {$ref: '#/components/responses/Failure'}

  /invites/{id}/decline:
    post:
      operationId: declineInvite
      tags: [Invites, Inbox]
      summary: Decline a direct invite
      description: >-
        Errors: 404 `not_found`, 409 `invite_closed`.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The declined invite.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invite'}
        default: {$ref: '#/components/responses/Failure'}

  /invites/{id}/cancel:
    post:
      operationId: cancelInvite
      tags: [Invites, Inbox]
      summary: Cancel an own invite, or a game that either player accepted
      description: >-
        Errors: 404 `not_found`, 409 `invite_closed`.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The cancelled invite.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invite'}
        default: {$ref: '#/components/responses/Failure'}

  /messages:
    post:
      operationId: sendMessage
      tags: [Messages, Inbox]
      summary: Send a note to a player
      description: >-
        Repeating an `id` sends nothing new. A user can send 20 messages an
        hour. Errors: 400 `self_not_allowed`, 403 `profile_required` or
        `player_unavailable`, 429 `message_limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MessageInput'}
      responses:
        '201':
          description: The message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Failure'}

  /threads/{id}:
    get:
      operationId: getThread
      tags: [Messages, Invites]
      summary: Page through the messages with the player `id`, newest first
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Before'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of the thread.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ThreadPage'}
        default: {$ref: '#/components/responses/Failure'}

  /threads/{id}/read:
    post:
      operationId: markThreadRead
      tags: [Inbox]
      summary: Mark the messages from the player `id` as read
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Failure'}

  /inbox:
    get:
      operationId: getInbox
      tags: [Inbox]
      summary: Get the current invites, the shared results and the unread count
      responses:
        '200':
          description: The inbox without its conversations.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Inbox'}
        default: {$ref: '#/components/responses/Failure'}

  /inbox/conversations:
    get:
      operationId: listConversations
      tags: [Inbox]
      summary: Page through the conversations, latest first
      parameters:
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of conversations.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ConversationPage'}
        default: {$ref: '#/components/responses/Failure'}

  /inbox/events:
    get:
      operationId: listInboxEvents
      tags: [Inbox]
      summary: List the events that still need attention, newest first
      description: >-
        Unread messages, unanswered invites and shared results, and, until the
        invite's end, the other player's acceptance, decline or cancellation of a
        game. Background fetch shows each of them once.
      responses:
        '200':
          description: Up to 50 events.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InboxEventList'}
        default: {$ref: '#/components/responses/Failure'}

  /shared-results/{id}/match:
    get:
      operationId: getSharedMatch
      tags: [SharedResults]
      summary: Get a shared result's snapshot, seen from the sender's side
      description: >-
        The recipient confirms by mirroring the snapshot and uploading it with
        `PUT /sync/matches` under the result's `id`. That upload closes the
        result, and is never shared back.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The snapshot.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Match'}
        default: {$ref: '#/components/responses/Failure'}

  /shared-results/{id}/decline:
    post:
      operationId: declineSharedResult
      tags: [SharedResults, Inbox]
      summary: Decline a shared result
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Failure'}

components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}

  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: {type: string, format: uuid}
    Lat:
      name: lat
      in: query
      required: true
      schema: {$ref: '#/components/schemas/Latitude'}
    Lng:
      name: lng
      in: query
      required: true
      schema: {$ref: '#/components/schemas/Longitude'}
    Radius:
      name: radius
      in: query
      required: true
      description: Kilometres.
      schema: {type: number, format: double, minimum: 1, maximum: 50}
    Offset:
      name: offset
      in: query
      schema: {type: integer, minimum: 0, maximum: 100000, default: 0}
    Limit:
      name: limit
      in: query
      schema: {type: integer, minimum: 1, maximum: 100, default: 50}
    Before:
      name: before
      in: query
      description: The `nextBefore` of the previous page.
      schema: {type: string, format: uuid}
    ChangeCursor:
      name: cursor
      in: query
      description: The `cursor` of the previous page. Omit it to start over.
      allowEmptyValue: true
      schema: {type: string, pattern: '^[0-9]{0,18}$'}

  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message: {type: string}
        field: {type: string}
        retryAfterSeconds: {type: integer, description: Set with status 429.}
        duplicate: {$ref: '#/components/schemas/Venue'}
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - body_too_large
        - unauthorized
        - forbidden
        - not_found
        - unavailable
        - internal_error
        - invalid_email
        - invalid_code
        - code_requested_too_often
        - too_many_attempts
        - account_suspended
        - profile_required
        - outside_country
        - duplicate_venue
        - detail_already_set
        - already_confirmed_today
        - venue_limit_reached
        - player_unavailable
        - self_not_allowed
        - invite_ends_before_start
        - invite_in_past
        - invite_closed
        - invite_limit_reached
        - message_limit_reached
        - report_limit_reached
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string}
    Latitude: {type: number, format: double, minimum: -90, maximum: 90}
    Longitude: {type: number, format: double, minimum: -180, maximum: 180}
    Country: {type: string, enum: [UK, CA, US, DE]}
    Skill: {type: string, enum: [beginner, club, advanced]}

    # Accounts
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: {type: string, maxLength: 320}
    SignInCodeReceipt:
      type: object
      required: [resendAfterSeconds]
      properties:
        resendAfterSeconds: {type: integer}
    SignInVerification:
      type: object
      required: [email, code]
      properties:
        email: {type: string, maxLength: 320}
        code: {type: string, maxLength: 16, description: Spaces are ignored.}
    Session:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    User:
      type: object
      description: >-
        `displayName`, `country` and `skill` are absent until the first
        `PUT /me`.
      required: [id, email, openToPlay, hasAcceptedRules, createdAt]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
        country: {$ref: '#/components/schemas/Country'}
        skill: {$ref: '#/components/schemas/Skill'}
        openToPlay: {type: boolean}
        homeVenueId: {type: string, format: uuid}
        homeVenueName: {type: string}
        areaLat: {$ref: '#/components/schemas/Latitude'}
        areaLng: {$ref: '#/components/schemas/Longitude'}
        hasAcceptedRules: {type: boolean}
        settings: {$ref: '#/components/schemas/Settings'}
        createdAt: {type: string, format: date-time}
    ProfileInput:
      type: object
      required: [displayName, country, skill, openToPlay]
      properties:
        displayName: {type: string, minLength: 2, maxLength: 30}
        country: {$ref: '#/components/schemas/Country'}
        skill: {$ref: '#/components/schemas/Skill'}
        openToPlay: {type: boolean}
        homeVenueId: {type: string, format: uuid, nullable: true}
        areaLat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          nullable: true
        areaLng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          nullable: true
    Settings:
      type: object
      required: [voiceEnabled, speechRate, units, language, updatedAt]
      properties:
        voiceEnabled: {type: boolean}
        speechRate:
          description: A multiple of the normal speaking rate.
          type: number
          format: double
          minimum: 0.5
          maximum: 2
        units: {type: string, enum: [km, mi]}
        language: {type: string, enum: [system, en, de]}
        updatedAt: {type: string, format: date-time}
    PushToken:
      type: object
      required: [token]
      properties:
        token: {type: string, minLength: 1, maxLength: 512}

    # Record
    Side: {type: string, enum: [owner, opponent]}
    NullableSide: {type: string, enum: [owner, opponent, null], nullable: true}
    RedsLeft: {type: integer, minimum: 0, maximum: 15}
    LowestColour: {type: integer, minimum: 2, maximum: 7, nullable: true}
    RemainingOverride: {type: integer, minimum: 0, maximum: 147, nullable: true}
    FrameNumber: {type: integer, minimum: 1, maximum: 35}
    FrameCount: {type: integer, minimum: 0, maximum: 18}
    Score: {type: integer, minimum: 0, maximum: 99999}
    Shot:
      type: object
      description: >-
        `value` belongs to pot and foul; `redsLeft` and `lowestColour` to
        editTable and enteredBreak; `remainingOverride` to editTable; `points`
        to enteredBreak; `firstPlayer` to respotBlack; `winner` to endFrame.
      required: [kind]
      additionalProperties: false
      properties:
        kind:
          type: string
          enum:
            - pot
            - foul
            - endTurn
            - freeBall
            - playAgain
            - replaceBalls
            - removeRed
            - editTable
            - enteredBreak
            - respotBlack
            - rerack
            - endFrame
        value: {type: integer, minimum: 1, maximum: 7}
        points: {type: integer, minimum: 1, maximum: 155}
        redsLeft: {$ref: '#/components/schemas/RedsLeft'}
        lowestColour: {$ref: '#/components/schemas/LowestColour'}
        remainingOverride: {$ref: '#/components/schemas/RemainingOverride'}
        firstPlayer: {$ref: '#/components/schemas/Side'}
        winner: {$ref: '#/components/schemas/Side'}
    FrameShots:
      type: array
      description: One shot list per frame.
      maxItems: 35
      items:
        type: array
        maxItems: 2000
        items: {$ref: '#/components/schemas/Shot'}
    NotableMark:
      type: object
      required: [frameNumber, shotIndex]
      properties:
        frameNumber: {$ref: '#/components/schemas/FrameNumber'}
        shotIndex: {type: integer, minimum: 0, maximum: 1999}
    Frame:
      type: object
      required:
        - number
        - scoreOwner
        - scoreOpponent
        - winner
        - redsLeft
        - lowestColour
        - remainingOverride
      properties:
        number: {$ref: '#/components/schemas/FrameNumber'}
        scoreOwner: {$ref: '#/components/schemas/Score'}
        scoreOpponent: {$ref: '#/components/schemas/Score'}
        winner: {$ref: '#/components/schemas/NullableSide'}
        redsLeft: {$ref: '#/components/schemas/RedsLeft'}
        lowestColour: {$ref: '#/components/schemas/LowestColour'}
        remainingOverride: {$ref: '#/components/schemas/RemainingOverride'}
    MatchBase:
      type: object
      description: The fields that a saved match and a match in progress share.
      required:
        - ownerName
        - opponentName
        - opponentUserId
        - venueId
        - venueName
        - bestOf
        - redsStart
        - firstBreaker
        - handicapPlayer
        - handicapPoints
        - startedAt
        - frameShots
        - notableMarks
      properties:
        ownerName: {type: string, minLength: 1, maxLength: 30}
        opponentName: {type: string, minLength: 1, maxLength: 30}
        opponentUserId: {type: string, format: uuid, nullable: true}
        venueId: {type: string, format: uuid, nullable: true}
        venueName: {type: string, maxLength: 100, nullable: true}
        bestOf: {type: integer, minimum: 1, maximum: 35, description: Odd.}
        redsStart: {type: integer, enum: [6, 10, 15]}
        firstBreaker: {$ref: '#/components/schemas/Side'}
        handicapPlayer: {$ref: '#/components/schemas/NullableSide'}
        handicapPoints: {type: integer, minimum: 0, maximum: 100}
        startedAt: {type: string, format: date-time}
        frameShots: {$ref: '#/components/schemas/FrameShots'}
        notableMarks:
          type: array
          maxItems: 2000
          items: {$ref: '#/components/schemas/NotableMark'}
    Match:
      description: A saved match. `frames` and `frameShots` have equal lengths.
      allOf:
        - $ref: '#/components/schemas/MatchBase'
        - type: object
          required:
            - status
            - framesOwner
            - framesOpponent
            - highestScore
            - highestBreakOwner
            - highestBreakOpponent
            - frames
            - endedAt
          properties:
            status: {$ref: '#/components/schemas/MatchStatus'}
            framesOwner: {$ref: '#/components/schemas/FrameCount'}
            framesOpponent: {$ref: '#/components/schemas/FrameCount'}
            highestScore: {$ref: '#/components/schemas/Score'}
            highestBreakOwner: {$ref: '#/components/schemas/Score'}
            highestBreakOpponent: {$ref: '#/components/schemas/Score'}
            frames:
              type: array
              maxItems: 35
              items: {$ref: '#/components/schemas/Frame'}
            endedAt: {type: string, format: date-time}
    MatchStatus: {type: string, enum: [finished, abandoned]}
    MatchRecord:
      type: object
      description: '`match` is required unless `deleted` is true.'
      required: [id, updatedAt, deleted]
      properties:
        id: {type: string, format: uuid}
        updatedAt: {type: string, format: date-time}
        deleted: {type: boolean}
        match: {$ref: '#/components/schemas/Match'}
    BreakRecord:
      type: object
      description: >-
        `points` and `date` are required unless `deleted` is true. The server
        stores and returns a deletion without content.
      required: [id, updatedAt, deleted]
      properties:
        id: {type: string, format: uuid}
        updatedAt: {type: string, format: date-time}
        deleted: {type: boolean}
        points: {type: integer, minimum: 1, maximum: 147}
        date: {type: string, format: date}
        note: {type: string, maxLength: 280}
        notable: {type: boolean}
        venueId: {type: string, format: uuid, nullable: true}
        venueName: {type: string, maxLength: 100, nullable: true}
        opponentName: {type: string, maxLength: 30, nullable: true}
        matchId: {type: string, format: uuid, nullable: true}
        frameNumber: {type: integer, minimum: 1, maximum: 35, nullable: true}
        ballCounts:
          description: Pot counts from red to black.
          type: array
          nullable: true
          minItems: 7
          maxItems: 7
          items: {type: integer, minimum: 0, maximum: 147}
    MatchBatch:
      type: object
      required: [matches]
      properties:
        matches:
          type: array
          maxItems: 200
          items: {$ref: '#/components/schemas/MatchRecord'}
    BreakBatch:
      type: object
      required: [breaks]
      properties:
        breaks:
          type: array
          maxItems: 1000
          items: {$ref: '#/components/schemas/BreakRecord'}
    UploadStatus:
      type: string
      description: >-
        `accepted` also answers a retry. `superseded` means that the stored
        record won. `refused` comes with `error`.
      enum: [accepted, superseded, refused]
    MatchUploadResult:
      type: object
      description: '`stored` is set when it differs from the upload.'
      required: [id, status]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/UploadStatus'}
        stored: {$ref: '#/components/schemas/MatchRecord'}
        error: {$ref: '#/components/schemas/Error'}
    BreakUploadResult:
      type: object
      description: '`stored` is set when it differs from the upload.'
      required: [id, status]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/UploadStatus'}
        stored: {$ref: '#/components/schemas/BreakRecord'}
        error: {$ref: '#/components/schemas/Error'}
    MatchBatchResult:
      type: object
      required: [results]
      properties:
        results:
          type: array
          items: {$ref: '#/components/schemas/MatchUploadResult'}
    BreakBatchResult:
      type: object
      required: [results]
      properties:
        results:
          type: array
          items: {$ref: '#/components/schemas/BreakUploadResult'}
    Changes:
      type: object
      description: '`user` is set when the profile or settings changed.'
      required: [matches, breaks, cursor, hasMore]
      properties:
        matches:
          type: array
          items: {$ref: '#/components/schemas/MatchRecord'}
        breaks:
          type: array
          items: {$ref: '#/components/schemas/BreakRecord'}
        user: {$ref: '#/components/schemas/User'}
        cursor: {type: string}
        hasMore: {type: boolean}
        isCursorReset:
          type: boolean
          description: >-
            True if the request's cursor was ahead of the server, as after a database
            restore. This page then starts at the first change, and the client
            uploads its records again.
    ActiveMatch:
      allOf:
        - $ref: '#/components/schemas/MatchBase'
        - type: object
          required: [id, voiceEnabled, updatedAt]
          properties:
            id: {type: string, format: uuid}
            voiceEnabled: {type: boolean}
            updatedAt: {type: string, format: date-time}
    ActiveMatchBackup:
      type: object
      required: [deviceId, match]
      properties:
        deviceId: {type: string, format: uuid}
        match: {$ref: '#/components/schemas/ActiveMatch'}
    ActiveMatchList:
      type: object
      required: [backups]
      properties:
        backups:
          type: array
          items: {$ref: '#/components/schemas/ActiveMatchBackup'}

    # Venues
    TableCount: {type: integer, minimum: 1, maximum: 200}
    Phone: {type: string, minLength: 3, maxLength: 30}
    Venue:
      type: object
      required:
        - id
        - name
        - address
        - country
        - lat
        - lng
        - confirmedRecently
        - canEdit
        - createdAt
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        address: {type: string}
        country: {$ref: '#/components/schemas/Country'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        tables: {$ref: '#/components/schemas/TableCount'}
        phone: {$ref: '#/components/schemas/Phone'}
        lastConfirmedAt: {type: string, format: date-time}
        confirmedRecently: {type: boolean, description: Within 90 days.}
        canEdit: {type: boolean, description: The user added this venue.}
        distanceKm: {type: number, format: double, description: In searches.}
        createdAt: {type: string, format: date-time}
    VenueInput:
      type: object
      required: [name, country, lat, lng]
      properties:
        name: {type: string, minLength: 1, maxLength: 100}
        address: {type: string, maxLength: 200}
        country: {$ref: '#/components/schemas/Country'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        tables: {$ref: '#/components/schemas/TableCount'}
        phone: {$ref: '#/components/schemas/Phone'}
        allowDuplicate: {type: boolean}
    VenueDetails:
      type: object
      properties:
        tables: {$ref: '#/components/schemas/TableCount'}
        phone: {$ref: '#/components/schemas/Phone'}
    VenuePage:
      type: object
      required: [venues]
      properties:
        venues:
          type: array
          items: {$ref: '#/components/schemas/Venue'}
        nextOffset: {$ref: '#/components/schemas/NextOffset'}
    VenueReference:
      type: object
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
    NextOffset: {type: integer, description: Absent on the last page.}

    # Community
    PlayerReference:
      type: object
      required: [id, displayName]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
    PlayerReferenceList:
      type: object
      required: [players]
      properties:
        players:
          type: array
          items: {$ref: '#/components/schemas/PlayerReference'}
    Player:
      type: object
      required: [id, displayName, skill]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        skill: {$ref: '#/components/schemas/Skill'}
        bestBreak: {type: integer}
    PlayerPage:
      type: object
      required: [players]
      properties:
        players:
          type: array
          items: {$ref: '#/components/schemas/Player'}
        nextOffset: {$ref: '#/components/schemas/NextOffset'}
    PlayerDetail:
      allOf:
        - $ref: '#/components/schemas/Player'
        - type: object
          required: [country, openToPlay, matchCount, winCount, lossCount]
          properties:
            country: {$ref: '#/components/schemas/Country'}
            openToPlay: {type: boolean}
            homeVenue: {$ref: '#/components/schemas/VenueReference'}
            matchCount: {type: integer}
            winCount: {type: integer}
            lossCount: {type: integer}
    BreakBoardEntry:
      type: object
      required: [player, points, date]
      properties:
        player: {$ref: '#/components/schemas/PlayerReference'}
        points: {type: integer}
        date: {type: string, format: date}
    BreakBoard:
      type: object
      required: [entries]
      properties:
        entries:
          type: array
          items: {$ref: '#/components/schemas/BreakBoardEntry'}
    ReportInput:
      type: object
      required: [subjectType, subjectId, reason]
      properties:
        subjectType: {type: string, enum: [player, message, invite, venue]}
        subjectId: {type: string, format: uuid}
        reason: {type: string, enum: [abuse, spam, incorrect, other]}
        comment: {type: string, maxLength: 280}
    Invite:
      type: object
      description: '`to` is absent on an open invite that nobody has taken.'
      required: [id, from, start, end, message, status, createdAt]
      properties:
        id: {type: string, format: uuid}
        from: {$ref: '#/components/schemas/PlayerReference'}
        to: {$ref: '#/components/schemas/PlayerReference'}
        venue: {$ref: '#/components/schemas/VenueReference'}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        message: {type: string}
        status:
          type: string
          enum: [open, accepted, declined, expired, cancelled]
        createdAt: {type: string, format: date-time}
    InviteInput:
      type: object
      required: [id, start]
      properties:
        id: {type: string, format: uuid}
        toId: {type: string, format: uuid}
        venueId: {type: string, format: uuid}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        message: {type: string, maxLength: 280}
    InviteList:
      type: object
      required: [invites]
      properties:
        invites:
          type: array
          items: {$ref: '#/components/schemas/Invite'}
    Message:
      type: object
      required: [id, fromId, toId, body, sentAt]
      properties:
        id: {type: string, format: uuid}
        fromId: {type: string, format: uuid}
        toId: {type: string, format: uuid}
        body: {type: string}
        sentAt: {type: string, format: date-time}
        readAt: {type: string, format: date-time}
    MessageInput:
      type: object
      required: [id, toId, body]
      properties:
        id: {type: string, format: uuid}
        toId: {type: string, format: uuid}
        body: {type: string, minLength: 1, maxLength: 1000}
    ThreadPage:
      type: object
      description: >-
        `invites` holds the two players' 20 latest invites, on the first page
        only. `nextBefore` is absent on the last page.
      required: [player, messages, invites]
      properties:
        player: {$ref: '#/components/schemas/PlayerReference'}
        messages:
          type: array
          items: {$ref: '#/components/schemas/Message'}
        invites:
          type: array
          items: {$ref: '#/components/schemas/Invite'}
        nextBefore: {type: string, format: uuid}
    Conversation:
      type: object
      required: [player, lastMessage, unreadCount]
      properties:
        player: {$ref: '#/components/schemas/PlayerReference'}
        lastMessage: {$ref: '#/components/schemas/Message'}
        unreadCount: {type: integer}
    ConversationPage:
      type: object
      required: [conversations]
      properties:
        conversations:
          type: array
          items: {$ref: '#/components/schemas/Conversation'}
        nextOffset: {$ref: '#/components/schemas/NextOffset'}
    SharedResult:
      type: object
      description: "`id` is also the ID of the recipient's copy of the match."
      required:
        - id
        - from
        - status
        - framesSender
        - framesRecipient
        - bestOf
        - endedAt
      properties:
        id: {type: string, format: uuid}
        from: {$ref: '#/components/schemas/PlayerReference'}
        status: {$ref: '#/components/schemas/MatchStatus'}
        framesSender: {type: integer}
        framesRecipient: {type: integer}
        bestOf: {type: integer}
        venueName: {type: string}
        endedAt: {type: string, format: date-time}
    Inbox:
      type: object
      description: Each list of invites is by start time, without ended ones.
      required:
        - receivedInvites
        - sentInvites
        - upcomingGames
        - sharedResults
        - unreadCount
      properties:
        receivedInvites:
          type: array
          items: {$ref: '#/components/schemas/Invite'}
        sentInvites:
          type: array
          items: {$ref: '#/components/schemas/Invite'}
        upcomingGames:
          type: array
          items: {$ref: '#/components/schemas/Invite'}
        sharedResults:
          type: array
          items: {$ref: '#/components/schemas/SharedResult'}
        unreadCount: {type: integer, description: Unread messages.}
    InboxEvent:
      type: object
      description: >-
        `id` is that of the message, invite or shared result, and `fromId` is the
        other player. `threadRead` and `inviteWithdrawn` go to sockets only.
      required: [type, id, fromId]
      properties:
        type:
          type: string
          enum:
            - message
            - invite
            - inviteAccepted
            - inviteDeclined
            - inviteWithdrawn
            - gameCancelled
            - sharedResult
            - threadRead
        id: {type: string, format: uuid}
        fromId: {type: string, format: uuid}
    InboxEventList:
      type: object
      required: [events]
      properties:
        events:
          type: array
          items: {$ref: '#/components/schemas/InboxEvent'}
