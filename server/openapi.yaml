openapi: 3.0.3
info:
  title: Pinion API
  version: 1.0.0
  description: |
    The contract between the Pinion app and server. It generates the Gin server interface and the app's types, and
    validates every request.

    Each operation declares `x-access`: `public`, `signed_in`, `mechanic` or `admin`. The server does not start when
    an operation lacks it. A request body is at most 64 KiB unless the operation sets `x-max-body-bytes`, and a request
    runs for at most 8 seconds unless the operation sets `x-timeout-seconds`.
security:
  - bearerAuth: []

paths:
  # Health
  /healthz:
    get:
      operationId: getLiveness
      x-access: public
      security: []
      responses:
        '200':
          description: The process is running.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      x-access: public
      security: []
      responses:
        '200':
          description: The database answers.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Error' }

  # Authentication and own account
  /distributor:
    get:
      operationId: getDistributor
      x-access: public
      security: []
      responses:
        '200':
          description: The public settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/Distributor' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/register:
    post:
      operationId: register
      description: The first account becomes the admin; later accounts are pending mechanics. 409 `mobile_taken`.
      x-access: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RegisterRequest' } } }
      responses:
        '201':
          description: The new account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Registration' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: login
      description: >-
        401 `invalid_credentials`; 403 `account_pending` or `account_rejected`, with `status` and `reason`; 423
        `sign_in_locked` and 429 `rate_limited`, with `retryAt`.
      x-access: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginRequest' } } }
      responses:
        '200':
          description: The user and a token.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      x-access: signed_in
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '200':
          description: The user and a token that is valid for another 30 days.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logout
      x-access: signed_in
      responses:
        '204': { description: The push token is removed. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      x-access: signed_in
      responses:
        '200':
          description: The signed-in user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      x-access: signed_in
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateProfileRequest' } } }
      responses:
        '200':
          description: The updated user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/pin:
    put:
      operationId: changePin
      description: 400 with the field error `wrong_pin` on `currentPin`; 423 `sign_in_locked`.
      x-access: signed_in
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChangePinRequest' } } }
      responses:
        '200':
          description: The user and a new token. Earlier tokens are revoked.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/upi:
    put:
      operationId: setUpiId
      description: 400 with the field error `wrong_pin` on `pin`; 423 `sign_in_locked`.
      x-access: mechanic
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SetUpiIdRequest' } } }
      responses:
        '200':
          description: The updated user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion:
    post:
      operationId: deleteAccount
      description: 400 with the field error `wrong_pin` on `pin`; 409 `open_claims`; 423 `sign_in_locked`.
      x-access: mechanic
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PinRequest' } } }
      responses:
        '204': { description: Personal fields are erased and tokens are revoked. }
        default: { $ref: '#/components/responses/Error' }
  /referrals:
    get:
      operationId: listReferrals
      x-access: mechanic
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Referred mechanics, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReferralPage' } } }
        default: { $ref: '#/components/responses/Error' }

  # Notifications
  /notifications:
    get:
      operationId: listNotifications
      x-access: signed_in
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/unread-count:
    get:
      operationId: getUnreadCount
      x-access: signed_in
      responses:
        '200':
          description: The number of unread notifications.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadCount' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      x-access: signed_in
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MarkReadRequest' } } }
      responses:
        '204': { description: That notification and all older ones are marked as read. }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: streamEvents
      description: >-
        A WebSocket for signed-in users. The upgrade request carries no token. The first message from the client is a
        `LiveAuthentication`; every message from the server is a `LiveEvent`. Close code 4401 means that the token is
        refused or revoked.
      x-access: public
      security: []
      responses:
        '101': { description: Switching to the WebSocket protocol. }
        default: { $ref: '#/components/responses/Error' }

  # Points
  /scan:
    post:
      operationId: scanCode
      description: >-
        403 `suspended`; 404 `unknown`; 409 `already_yours` and `already_claimed`, with `claimedAt`; 409 `voided`; 429
        `short_code_blocked` and `rate_limited`, with `retryAt`.
      x-access: mechanic
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ScanRequest' } } }
      responses:
        '200':
          description: The code is claimed.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScanResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /wallet:
    get:
      operationId: getWallet
      x-access: mechanic
      responses:
        '200':
          description: The mechanic's totals.
          content: { application/json: { schema: { $ref: '#/components/schemas/Wallet' } } }
        default: { $ref: '#/components/responses/Error' }
  /history:
    get:
      operationId: listHistory
      x-access: mechanic
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - { name: type, in: query, schema: { $ref: '#/components/schemas/HistoryType' } }
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/HistoryPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /claims:
    post:
      operationId: createClaim
      description: 400 with the field error `below_minimum` on `points`; 403 `suspended`; 409 `insufficient_balance`.
      x-access: mechanic
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateClaimRequest' } } }
      responses:
        '201':
          description: The points are reserved.
          content: { application/json: { schema: { $ref: '#/components/schemas/Claim' } } }
        default: { $ref: '#/components/responses/Error' }
  /leaderboard:
    get:
      operationId: getLeaderboard
      x-access: signed_in
      parameters:
        - { name: period, in: query, schema: { $ref: '#/components/schemas/LeaderboardPeriod' } }
      responses:
        '200':
          description: The top 50.
          content: { application/json: { schema: { $ref: '#/components/schemas/Leaderboard' } } }
        default: { $ref: '#/components/responses/Error' }

  # Parts, batches and codes
  /parts:
    get:
      operationId: listParts
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/SearchQuery'
      responses:
        '200':
          description: Ordered by name. `searchQuery` matches name, SKU and barcode.
          content: { application/json: { schema: { $ref: '#/components/schemas/PartPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPart
      description: 409 `sku_taken` or `barcode_taken`.
      x-access: admin
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatePartRequest' } } }
      responses:
        '201':
          description: The new part.
          content: { application/json: { schema: { $ref: '#/components/schemas/Part' } } }
        default: { $ref: '#/components/responses/Error' }
  /parts/import:
    post:
      operationId: importParts
      description: >-
        The body is a CSV or .xlsx file. All rows are imported or none. 400 `import_unreadable`, `import_no_header`,
        `import_no_rows`, `import_multiple_sheets`, `import_too_many_rows`, or `import_invalid_rows` with `rowErrors`;
        413 `payload_too_large`, packed or unpacked.
      x-access: admin
      x-max-body-bytes: 10485760
      x-timeout-seconds: 120
      parameters:
        - { name: dryRun, in: query, schema: { type: boolean } }
      requestBody:
        required: true
        content: { '*/*': { schema: { type: string, format: binary } } }
      responses:
        '200':
          description: What was imported, or with `dryRun` what would be.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /parts/{id}:
    get:
      operationId: getPart
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The part.
          content: { application/json: { schema: { $ref: '#/components/schemas/Part' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePart
      description: 409 `sku_taken` or `barcode_taken`.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdatePartRequest' } } }
      responses:
        '200':
          description: The updated part.
          content: { application/json: { schema: { $ref: '#/components/schemas/Part' } } }
        default: { $ref: '#/components/responses/Error' }
  /batches:
    get:
      operationId: listBatches
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/SearchQuery'
      responses:
        '200':
          description: Newest first. `searchQuery` matches batch name, part name and SKU.
          content: { application/json: { schema: { $ref: '#/components/schemas/BatchPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBatch
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateBatchRequest' } } }
      responses:
        '201':
          description: The batch, with its codes generated.
          content: { application/json: { schema: { $ref: '#/components/schemas/Batch' } } }
        default: { $ref: '#/components/responses/Error' }
  /batches/{id}:
    get:
      operationId: getBatch
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The batch.
          content: { application/json: { schema: { $ref: '#/components/schemas/Batch' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePrintProgress
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PrintProgressRequest' } } }
      responses:
        '200':
          description: The updated batch.
          content: { application/json: { schema: { $ref: '#/components/schemas/Batch' } } }
        default: { $ref: '#/components/responses/Error' }
  /batches/{id}/codes:
    get:
      operationId: listCodes
      description: >-
        `searchQuery` matches a short code or a label number. `fromLabelIndex` is inclusive.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/SearchQuery'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/CodeStatus' } }
        - { name: fromLabelIndex, in: query, schema: { type: integer, minimum: 1, maximum: 5000 } }
      responses:
        '200':
          description: Ordered by `labelIndex`.
          content: { application/json: { schema: { $ref: '#/components/schemas/CodePage' } } }
        default: { $ref: '#/components/responses/Error' }
  /batches/{id}/void:
    post:
      operationId: voidBatch
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The batch, with its unclaimed codes voided.
          content: { application/json: { schema: { $ref: '#/components/schemas/Batch' } } }
        default: { $ref: '#/components/responses/Error' }
  /codes/{id}/void:
    post:
      operationId: voidCode
      description: 409 `state_conflict` for a claimed code.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The voided code.
          content: { application/json: { schema: { $ref: '#/components/schemas/Code' } } }
        default: { $ref: '#/components/responses/Error' }
  /verify:
    get:
      operationId: verifyCode
      description: Takes exactly one of `token`, `shortCode` and `barcode`.
      x-access: admin
      parameters:
        - { name: token, in: query, schema: { $ref: '#/components/schemas/CodeInput' } }
        - { name: shortCode, in: query, schema: { $ref: '#/components/schemas/CodeInput' } }
        - { name: barcode, in: query, schema: { $ref: '#/components/schemas/CodeInput' } }
      responses:
        '200':
          description: The result. Nothing is claimed and no alert is raised.
          content: { application/json: { schema: { $ref: '#/components/schemas/Verification' } } }
        default: { $ref: '#/components/responses/Error' }

  # Mechanics
  /admin/mechanics:
    get:
      operationId: listMechanics
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/SearchQuery'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/UserStatus' } }
      responses:
        '200':
          description: Pending oldest first, otherwise by name. `searchQuery` matches name, mobile, shop and city.
          content: { application/json: { schema: { $ref: '#/components/schemas/MechanicPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addMechanic
      description: 409 `mobile_taken`.
      x-access: admin
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AddMechanicRequest' } } }
      responses:
        '201':
          description: The new, active mechanic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mechanic' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/mechanics/{id}:
    get:
      operationId: getMechanic
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The mechanic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mechanic' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: correctMechanicMobile
      description: 409 `mobile_taken`.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectMobileRequest' } } }
      responses:
        '200':
          description: The updated mechanic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mechanic' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/mechanics/{id}/approve:
    post:
      operationId: approveMechanic
      description: 409 `state_conflict` unless the mechanic is pending or rejected.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated mechanic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mechanic' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/mechanics/{id}/reject:
    post:
      operationId: rejectMechanic
      description: 409 `state_conflict` unless the mechanic is pending.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonRequest' } } }
      responses:
        '200':
          description: The updated mechanic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mechanic' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/mechanics/{id}/suspend:
    post:
      operationId: suspendMechanic
      description: 409 `state_conflict` unless the mechanic is active.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/SuspendMechanicRequest' } } }
      responses:
        '200':
          description: The updated mechanic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mechanic' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/mechanics/{id}/reactivate:
    post:
      operationId: reactivateMechanic
      description: 409 `state_conflict` unless the mechanic is suspended.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated mechanic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mechanic' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/mechanics/{id}/reset-pin:
    post:
      operationId: resetMechanicPin
      description: Clears the sign-in lock and revokes the mechanic's tokens.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PinRequest' } } }
      responses:
        '200':
          description: The updated mechanic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mechanic' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/mechanics/{id}/wallet:
    get:
      operationId: getMechanicWallet
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The mechanic's totals.
          content: { application/json: { schema: { $ref: '#/components/schemas/Wallet' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/mechanics/{id}/history:
    get:
      operationId: listMechanicHistory
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - { name: type, in: query, schema: { $ref: '#/components/schemas/HistoryType' } }
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/HistoryPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/mechanics/{id}/adjustments:
    post:
      operationId: createAdjustment
      description: 409 `insufficient_balance`.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateAdjustmentRequest' } } }
      responses:
        '201':
          description: The points are credited or debited.
          content: { application/json: { schema: { $ref: '#/components/schemas/Adjustment' } } }
        default: { $ref: '#/components/responses/Error' }

  # Claims and fraud alerts
  /admin/claims:
    get:
      operationId: listClaims
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/MechanicId'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ClaimStatus' } }
      responses:
        '200':
          description: Open claims oldest first, otherwise newest first. `searchQuery` matches the mechanic.
          content: { application/json: { schema: { $ref: '#/components/schemas/AdminClaimPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/claims/{id}/pay:
    post:
      operationId: payClaim
      description: 409 `state_conflict` unless the claim is open.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/PayClaimRequest' } } }
      responses:
        '200':
          description: The paid claim.
          content: { application/json: { schema: { $ref: '#/components/schemas/Claim' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/claims/{id}/reject:
    post:
      operationId: rejectClaim
      description: 409 `state_conflict` unless the claim is open.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonRequest' } } }
      responses:
        '200':
          description: The rejected claim. Its points are released.
          content: { application/json: { schema: { $ref: '#/components/schemas/Claim' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/fraud-alerts:
    get:
      operationId: listFraudAlerts
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/MechanicId'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/FraudAlertStatus' } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/FraudAlertType' } }
      responses:
        '200':
          description: Newest first. `searchQuery` matches the mechanic or a short code.
          content: { application/json: { schema: { $ref: '#/components/schemas/FraudAlertPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/fraud-alerts/{id}/dismiss:
    post:
      operationId: dismissFraudAlert
      description: 409 `state_conflict` unless the alert is open.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The dismissed alert.
          content: { application/json: { schema: { $ref: '#/components/schemas/FraudAlert' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/fraud-alerts/{id}/suspend:
    post:
      operationId: suspendFromFraudAlert
      description: 409 `state_conflict` unless the alert is open.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/SuspendFromAlertRequest' } } }
      responses:
        '200':
          description: The actioned alert.
          content: { application/json: { schema: { $ref: '#/components/schemas/FraudAlert' } } }
        default: { $ref: '#/components/responses/Error' }

  # Reports and settings
  /admin/summary:
    get:
      operationId: getSummary
      x-access: admin
      responses:
        '200':
          description: The figures of Admin home.
          content: { application/json: { schema: { $ref: '#/components/schemas/Summary' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/scans:
    get:
      operationId: listScans
      description: >-
        `from` and `to` are inclusive local dates, and default to today.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/SearchQuery'
        - { name: from, in: query, schema: { type: string, format: date } }
        - { name: to, in: query, schema: { type: string, format: date } }
      responses:
        '200':
          description: Newest first. `searchQuery` matches the mechanic, the part or a short code.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScanPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/reports:
    get:
      operationId: getReport
      description: >-
        `from` and `to` are inclusive local dates that span at most 366 days. 400 with the field error `reversed_range`
        or `range_too_long` on `to`.
      x-access: admin
      x-timeout-seconds: 120
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: The report.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/exports:
    post:
      operationId: createExportLink
      description: 400 `export_too_large` when the range exceeds the rows of a sheet.
      x-access: admin
      x-timeout-seconds: 120
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DateRange' } } }
      responses:
        '201':
          description: A short-lived link to one workbook.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExportLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /exports/{exportToken}:
    get:
      operationId: downloadExport
      description: The token authorises this export alone. 403 `export_link_invalid` when it is expired or altered.
      x-access: public
      security: []
      x-timeout-seconds: 600
      parameters:
        - { name: exportToken, in: path, required: true, schema: { type: string, maxLength: 1000 } }
      responses:
        '200':
          description: The workbook.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /admin/settings:
    get:
      operationId: getSettings
      x-access: admin
      responses:
        '200':
          description: The settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/Settings' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSettings
      description: 400 with the field error `same_as_admin_mobile` on `supportPhone`; 409 `time_zone_locked`.
      x-access: admin
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateSettingsRequest' } } }
      responses:
        '200':
          description: The updated settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/Settings' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 2000 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 50 } }
    SearchQuery: { name: searchQuery, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 100 } }
    MechanicId: { name: mechanicId, in: query, schema: { type: string, format: uuid } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: The same key and input replays the first success. Other input is 409 `idempotency_conflict`.
      schema: { type: string, format: uuid }

  responses:
    Error:
      description: A refusal or failure.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }

  schemas:
    # Errors
    ErrorResponse:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English. The app translates `code`. }
        fieldErrors: { type: object, additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' } }
        status: { $ref: '#/components/schemas/UserStatus' }
        reason: { type: string }
        retryAt: { type: string, format: date-time }
        claimedAt: { type: string, format: date-time }
        rowErrors: { type: array, items: { $ref: '#/components/schemas/RowError' }, description: The first 100. }
        rowErrorCount: { type: integer }
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - unauthorized
        - forbidden
        - not_found
        - method_not_allowed
        - state_conflict
        - idempotency_conflict
        - payload_too_large
        - rate_limited
        - unavailable
        - internal_error
        - invalid_credentials
        - account_pending
        - account_rejected
        - sign_in_locked
        - mobile_taken
        - open_claims
        - time_zone_locked
        - suspended
        - unknown
        - already_yours
        - already_claimed
        - voided
        - short_code_blocked
        - insufficient_balance
        - sku_taken
        - barcode_taken
        - import_unreadable
        - import_no_header
        - import_no_rows
        - import_multiple_sheets
        - import_too_many_rows
        - import_invalid_rows
        - export_too_large
        - export_link_invalid
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - unknown_field
        - too_short
        - too_long
        - too_small
        - too_large
        - not_found
        - wrong_pin
        - unknown_referral_code
        - same_as_admin_mobile
        - below_minimum
        - reversed_range
        - range_too_long
    RowError:
      type: object
      required: [rowNumber, code, value]
      properties:
        rowNumber: { type: integer, description: The 1-based row as a spreadsheet shows it. }
        field: { $ref: '#/components/schemas/RowErrorField' }
        code: { $ref: '#/components/schemas/RowErrorCode' }
        value: { type: string, description: 'The cell, truncated.' }
    RowErrorField: { type: string, enum: [name, sku, barcode] }
    RowErrorCode:
      type: string
      enum:
        - required
        - too_long
        - scientific_notation
        - garbled_text
        - formula_error
        - extra_cells
        - unbalanced_quote
        - duplicate
        - taken

    # Input values. The pattern of the first four requires one visible character.
    Name: { type: string, minLength: 1, maxLength: 100, pattern: '[^\p{Z}\p{C}]' }
    PartName: { type: string, minLength: 1, maxLength: 120, pattern: '[^\p{Z}\p{C}]' }
    Sku: { type: string, minLength: 1, maxLength: 64, pattern: '[^\p{Z}\p{C}]' }
    Reason: { type: string, minLength: 1, maxLength: 300, pattern: '[^\p{Z}\p{C}]' }
    Note: { type: string, maxLength: 300 }
    Pin: { type: string, pattern: '^[0-9]{6}$' }
    Mobile:
      type: string
      description: Ten digits, with optional spaces, dashes and a `+91`, `91` or `0` prefix.
      minLength: 1
      maxLength: 24
    PushToken: { type: string, minLength: 1, maxLength: 1024 }
    TimeZone: { type: string, description: An IANA name., minLength: 1, maxLength: 64 }
    Barcode: { type: string, description: An empty string means no barcode., maxLength: 64 }
    CodeInput: { type: string, description: A code as scanned or typed., minLength: 1, maxLength: 200 }
    DateRange:
      type: object
      additionalProperties: false
      required: [from, to]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    # Accounts
    Role: { type: string, enum: [admin, mechanic] }
    UserStatus: { type: string, enum: [pending, active, rejected, suspended, deleted] }
    Language: { type: string, enum: [en, hi] }
    User:
      type: object
      required: [id, role, status, name, mobile, referralCode, language, createdAt]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/UserStatus' }
        name: { type: string }
        mobile: { type: string }
        shopName: { type: string }
        city: { type: string }
        referralCode: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        upiId: { type: string }
        rejectReason: { type: string }
        suspendReason: { type: string }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [user, sessionToken]
      properties:
        user: { $ref: '#/components/schemas/User' }
        sessionToken: { type: string }
    Registration:
      type: object
      required: [user]
      properties:
        user: { $ref: '#/components/schemas/User' }
        sessionToken: { type: string, description: Present for the admin only. }
    RegisterRequest:
      type: object
      additionalProperties: false
      required: [name, mobile, pin, shopName, city]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        mobile: { $ref: '#/components/schemas/Mobile' }
        pin: { $ref: '#/components/schemas/Pin' }
        shopName: { $ref: '#/components/schemas/Name' }
        city: { $ref: '#/components/schemas/Name' }
        referralCode: { type: string, maxLength: 24 }
        pushToken: { $ref: '#/components/schemas/PushToken' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        language: { $ref: '#/components/schemas/Language' }
    LoginRequest:
      type: object
      additionalProperties: false
      required: [mobile, pin]
      properties:
        mobile: { $ref: '#/components/schemas/Mobile' }
        pin: { $ref: '#/components/schemas/Pin' }
        pushToken: { $ref: '#/components/schemas/PushToken' }
        language: { $ref: '#/components/schemas/Language' }
    RefreshRequest:
      type: object
      additionalProperties: false
      properties:
        pushToken: { $ref: '#/components/schemas/PushToken' }
    UpdateProfileRequest:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        shopName: { type: string, maxLength: 100, description: An empty string clears it. }
        city: { type: string, maxLength: 100, description: An empty string clears it. }
        language: { $ref: '#/components/schemas/Language' }
    ChangePinRequest:
      type: object
      additionalProperties: false
      required: [currentPin, newPin]
      properties:
        currentPin: { $ref: '#/components/schemas/Pin' }
        newPin: { $ref: '#/components/schemas/Pin' }
    SetUpiIdRequest:
      type: object
      additionalProperties: false
      required: [pin]
      properties:
        upiId: { type: string, maxLength: 100, description: 'name@bank. Absent or empty removes the saved id.' }
        pin: { $ref: '#/components/schemas/Pin' }
    PinRequest:
      type: object
      additionalProperties: false
      required: [pin]
      properties:
        pin: { $ref: '#/components/schemas/Pin' }
    ReferralProgress: { type: string, enum: [awaiting_approval, awaiting_first_scan, bonus_paid, not_eligible] }
    Referral:
      type: object
      required: [id, name, progress, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: Empty for a deleted account. }
        progress: { $ref: '#/components/schemas/ReferralProgress' }
        bonusPoints: { type: integer, description: Present when the bonus is paid. }
        createdAt: { type: string, format: date-time }
    ReferralPage:
      type: object
      required: [items, nextCursor, referredCount, bonusPaidCount, totalBonusPoints]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Referral' } }
        nextCursor: { type: string, nullable: true }
        referredCount: { type: integer }
        bonusPaidCount: { type: integer }
        totalBonusPoints: { type: integer }

    # Mechanics, as the admin sees them
    MechanicSummary:
      type: object
      required: [id, name, status]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: Empty for a deleted account. }
        status: { $ref: '#/components/schemas/UserStatus' }
        shopName: { type: string }
        city: { type: string }
    Mechanic:
      allOf:
        - $ref: '#/components/schemas/User'
        - type: object
          required: [balance, openAlertCount, isReturning]
          properties:
            balance: { type: integer }
            openAlertCount: { type: integer }
            referrer: { $ref: '#/components/schemas/MechanicSummary' }
            isReturning: { type: boolean, description: The mobile belonged to an account that was deleted. }
            earlierSuspendedAt: { type: string, format: date-time, description: When that account was suspended. }
    MechanicPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Mechanic' } }
        nextCursor: { type: string, nullable: true }
    AddMechanicRequest:
      type: object
      additionalProperties: false
      required: [name, mobile, pin]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        mobile: { $ref: '#/components/schemas/Mobile' }
        pin: { $ref: '#/components/schemas/Pin' }
        shopName: { type: string, maxLength: 100 }
        city: { type: string, maxLength: 100 }
    CorrectMobileRequest:
      type: object
      additionalProperties: false
      required: [mobile]
      properties:
        mobile: { $ref: '#/components/schemas/Mobile' }
    ReasonRequest:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/Reason' }
    SuspendMechanicRequest:
      type: object
      additionalProperties: false
      properties:
        reason: { $ref: '#/components/schemas/Note' }

    # Notifications and live events
    NotificationType:
      type: string
      enum:
        - registration_submitted
        - registration_approved
        - account_suspended
        - account_reactivated
        - pin_reset
        - sign_in_locked
        - claim_created
        - claim_paid
        - claim_rejected
        - referral_bonus
        - points_adjusted
        - fraud_alert_raised
    NotificationParameters:
      type: object
      properties:
        mechanicId: { type: string, format: uuid }
        mechanicName: { type: string }
        claimId: { type: string, format: uuid }
        fraudAlertId: { type: string, format: uuid }
        fraudAlertType: { $ref: '#/components/schemas/FraudAlertType' }
        points: { type: integer }
        note: { type: string, description: The note or reason that the admin gave. }
    Notification:
      type: object
      required: [id, type, parameters, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        parameters: { $ref: '#/components/schemas/NotificationParameters' }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    UnreadCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    MarkReadRequest:
      type: object
      additionalProperties: false
      required: [throughId]
      properties:
        throughId: { type: string, format: uuid }
    Topic:
      type: string
      enum:
        - notifications
        - account
        - wallet
        - referrals
        - settings
        - mechanics
        - claims
        - fraud_alerts
    LiveAuthentication:
      type: object
      required: [sessionToken]
      properties:
        sessionToken: { type: string }
    LiveEventType: { type: string, enum: [ready, changed] }
    LiveEvent:
      type: object
      required: [type, topics]
      properties:
        type: { $ref: '#/components/schemas/LiveEventType' }
        topics: { type: array, items: { $ref: '#/components/schemas/Topic' } }

    # Points
    ScanRequest:
      type: object
      description: Exactly one property.
      additionalProperties: false
      properties:
        token: { $ref: '#/components/schemas/CodeInput' }
        shortCode: { $ref: '#/components/schemas/CodeInput' }
        payload: { type: string, maxLength: 8000, x-allow-nul: true, description: QR content that is not ours. }
    ScanResult:
      type: object
      required: [points, partName, balance]
      properties:
        points: { type: integer }
        partName: { type: string }
        balance: { type: integer }
    Wallet:
      type: object
      required: [balance, monthPoints, streakMonths, rank, totalEarned, scanCount, openClaimCount, openClaimPoints]
      properties:
        balance: { type: integer }
        monthPoints: { type: integer }
        streakMonths: { type: integer }
        rank: { type: integer, nullable: true, description: This month's rank. Null when unranked. }
        totalEarned: { type: integer, description: All-time scan and referral points. }
        scanCount: { type: integer }
        openClaimCount: { type: integer }
        openClaimPoints: { type: integer }
    HistoryType: { type: string, enum: [scans, claims], default: scans }
    HistoryItemType: { type: string, enum: [scan, referral, adjustment, claim] }
    HistoryItem:
      type: object
      required: [id, type, points, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/HistoryItemType' }
        points: { type: integer, description: Negative for a debit adjustment only. }
        createdAt: { type: string, format: date-time }
        partName: { type: string }
        shortCode: { type: string }
        referredName: { type: string }
        reason: { type: string, description: The reason for an adjustment or a rejected claim. }
        status: { $ref: '#/components/schemas/ClaimStatus' }
        note: { type: string, description: The note on a paid claim. }
        settledAt: { type: string, format: date-time }
        amountPaise: { type: integer }
        upiId: { type: string }
    HistoryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HistoryItem' } }
        nextCursor: { type: string, nullable: true }
    LeaderboardPeriod: { type: string, enum: [month, all], default: month }
    LeaderboardEntry:
      type: object
      required: [rank, userId, name, points]
      properties:
        rank: { type: integer }
        userId: { type: string, format: uuid }
        name: { type: string }
        city: { type: string }
        points: { type: integer }
        pointsToNextRank: { type: integer, description: 'On `currentUserEntry` only, and absent at rank 1.' }
    Leaderboard:
      type: object
      required: [items, currentUserEntry]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }
        currentUserEntry: { nullable: true, allOf: [{ $ref: '#/components/schemas/LeaderboardEntry' }] }
    CreateAdjustmentRequest:
      type: object
      additionalProperties: false
      required: [points, reason]
      properties:
        points: { type: integer, minimum: -1000000, maximum: 1000000, description: Negative debits. Not zero. }
        reason: { $ref: '#/components/schemas/Reason' }
    Adjustment:
      type: object
      required: [id, points, reason, balance, createdAt]
      properties:
        id: { type: string, format: uuid }
        points: { type: integer }
        reason: { type: string }
        balance: { type: integer }
        createdAt: { type: string, format: date-time }

    # Claims
    ClaimStatus: { type: string, enum: [open, paid, rejected] }
    Claim:
      type: object
      required: [id, userId, points, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        points: { type: integer }
        status: { $ref: '#/components/schemas/ClaimStatus' }
        amountPaise: { type: integer, description: The value at creation. Absent when points had no rupee value. }
        upiId: { type: string, description: The destination at creation. Absent means collection in person. }
        note: { type: string, description: The note on a paid claim. }
        reason: { type: string, description: The reason for a rejected claim. }
        createdAt: { type: string, format: date-time }
        settledAt: { type: string, format: date-time }
    AdminClaim:
      allOf:
        - $ref: '#/components/schemas/Claim'
        - type: object
          required: [mechanic, openAlertCount, hasRecentPinChange, hasRecentUpiChange]
          properties:
            mechanic: { $ref: '#/components/schemas/MechanicSummary' }
            openAlertCount: { type: integer }
            hasRecentPinChange: { type: boolean, description: The PIN changed in the last 7 days. }
            hasRecentUpiChange: { type: boolean, description: The UPI id changed in the last 7 days. }
    AdminClaimPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminClaim' } }
        nextCursor: { type: string, nullable: true }
    CreateClaimRequest:
      type: object
      additionalProperties: false
      required: [points]
      properties:
        points: { type: integer, minimum: 1, maximum: 100000000 }
    PayClaimRequest:
      type: object
      additionalProperties: false
      properties:
        note: { $ref: '#/components/schemas/Note' }

    # Fraud alerts
    FraudAlertType: { type: string, enum: [repeat_claim, unknown_code, voided_code, rapid_scans] }
    FraudAlertStatus: { type: string, enum: [open, dismissed, actioned] }
    FraudAlertCode:
      type: object
      required: [id, shortCode, labelIndex, batchId, partName]
      properties:
        id: { type: string, format: uuid }
        shortCode: { type: string }
        labelIndex: { type: integer }
        batchId: { type: string, format: uuid }
        partName: { type: string }
        claimedAt: { type: string, format: date-time }
    FraudAlert:
      type: object
      description: '`mechanic` made the scan. On a `repeat_claim`, `firstClaimant` received the points.'
      required: [id, type, status, occurrenceCount, mechanic, createdAt, lastOccurredAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/FraudAlertType' }
        status: { $ref: '#/components/schemas/FraudAlertStatus' }
        occurrenceCount: { type: integer }
        mechanic: { $ref: '#/components/schemas/MechanicSummary' }
        firstClaimant: { $ref: '#/components/schemas/MechanicSummary' }
        code: { $ref: '#/components/schemas/FraudAlertCode' }
        payload: { type: string, description: 'The latest content of an `unknown_code`, truncated.' }
        createdAt: { type: string, format: date-time }
        lastOccurredAt: { type: string, format: date-time }
    FraudAlertPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FraudAlert' } }
        nextCursor: { type: string, nullable: true }
    SuspendFromAlertRequest:
      type: object
      additionalProperties: false
      properties:
        mechanicId: { type: string, format: uuid, description: The `mechanic` (default) or the `firstClaimant`. }
        reason: { $ref: '#/components/schemas/Note' }

    # Parts
    Part:
      type: object
      required: [id, name, sku]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        sku: { type: string }
        barcode: { type: string }
    PartPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Part' } }
        nextCursor: { type: string, nullable: true }
    CreatePartRequest:
      type: object
      additionalProperties: false
      required: [name, sku]
      properties:
        name: { $ref: '#/components/schemas/PartName' }
        sku: { $ref: '#/components/schemas/Sku' }
        barcode: { $ref: '#/components/schemas/Barcode' }
    UpdatePartRequest:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/PartName' }
        sku: { $ref: '#/components/schemas/Sku' }
        barcode: { $ref: '#/components/schemas/Barcode' }
    ImportAction: { type: string, enum: [create, update, unchanged] }
    ImportPreviewRow:
      type: object
      required: [rowNumber, action, name, sku]
      properties:
        rowNumber: { type: integer }
        action: { $ref: '#/components/schemas/ImportAction' }
        name: { type: string }
        sku: { type: string }
        barcode: { type: string }
    ImportResult:
      type: object
      required: [createdCount, updatedCount, unchangedCount, previewRows]
      properties:
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
        previewRows: { type: array, items: { $ref: '#/components/schemas/ImportPreviewRow' } }

    # Batches and codes
    BatchStatus: { type: string, enum: [active, voided] }
    BatchSummary:
      type: object
      required: [id, name, partId, partName, partSku, pointsEach, quantity, printedCount, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        partId: { type: string, format: uuid }
        partName: { type: string }
        partSku: { type: string }
        pointsEach: { type: integer }
        quantity: { type: integer }
        printedCount: { type: integer, description: 'The last completed `labelIndex`, skipped codes included.' }
        status: { $ref: '#/components/schemas/BatchStatus' }
        createdAt: { type: string, format: date-time }
    Batch:
      allOf:
        - $ref: '#/components/schemas/BatchSummary'
        - type: object
          required: [claimedCount, unclaimedCount, voidedCount]
          properties:
            claimedCount: { type: integer }
            unclaimedCount: { type: integer }
            voidedCount: { type: integer }
    BatchPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BatchSummary' } }
        nextCursor: { type: string, nullable: true }
    CreateBatchRequest:
      type: object
      additionalProperties: false
      required: [partId, pointsEach, quantity]
      properties:
        partId: { type: string, format: uuid }
        pointsEach: { type: integer, minimum: 1, maximum: 1000 }
        quantity: { type: integer, minimum: 1, maximum: 5000 }
        name: { type: string, maxLength: 100, description: Defaults to the part name and the date. }
    PrintProgressRequest:
      type: object
      additionalProperties: false
      required: [printedCount]
      properties:
        printedCount: { type: integer, minimum: 0, maximum: 5000 }
        isCorrection: { type: boolean, description: Store `printedCount` even when it is below the stored value. }
    CodeStatus: { type: string, enum: [unclaimed, claimed, voided] }
    Code:
      type: object
      required: [id, token, shortCode, labelIndex, status]
      properties:
        id: { type: string, format: uuid }
        token: { type: string }
        shortCode: { type: string }
        labelIndex: { type: integer }
        status: { $ref: '#/components/schemas/CodeStatus' }
        claimedBy: { $ref: '#/components/schemas/MechanicSummary' }
        claimedAt: { type: string, format: date-time }
    CodePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Code' } }
        nextCursor: { type: string, nullable: true }
    VerificationResult: { type: string, enum: [genuine, not_recognised, known_part, unknown_barcode] }
    LaterAttempt:
      type: object
      description: Refused scans of one code by one mechanic.
      required: [mechanic, occurrenceCount, lastOccurredAt]
      properties:
        mechanic: { $ref: '#/components/schemas/MechanicSummary' }
        occurrenceCount: { type: integer }
        lastOccurredAt: { type: string, format: date-time }
    Verification:
      type: object
      description: '`genuine` has every property, and its code may be voided. `known_part` has `part`.'
      required: [result]
      properties:
        result: { $ref: '#/components/schemas/VerificationResult' }
        part: { $ref: '#/components/schemas/Part' }
        batch: { $ref: '#/components/schemas/BatchSummary' }
        code: { $ref: '#/components/schemas/Code' }
        laterAttempts: { type: array, items: { $ref: '#/components/schemas/LaterAttempt' } }

    # Reports
    DailyScanCount:
      type: object
      required: [date, scanCount]
      properties:
        date: { type: string, format: date }
        scanCount: { type: integer }
    FirstSteps:
      type: object
      required: [hasSupportPhone, hasBatch, hasMechanic]
      properties:
        hasSupportPhone: { type: boolean }
        hasBatch: { type: boolean }
        hasMechanic: { type: boolean }
    Summary:
      type: object
      description: '`scansPerDay` holds the last 7 days and ends with today.'
      required:
        - pendingRegistrationCount
        - openClaimCount
        - openClaimPoints
        - openFraudAlertCount
        - todayFraudAlertCount
        - todayScanCount
        - scansPerDay
        - firstSteps
      properties:
        pendingRegistrationCount: { type: integer }
        oldestPendingAt: { type: string, format: date-time }
        openClaimCount: { type: integer }
        openClaimPoints: { type: integer }
        openFraudAlertCount: { type: integer }
        todayFraudAlertCount: { type: integer, description: Open alerts that were raised today. }
        todayScanCount: { type: integer }
        scansPerDay: { type: array, items: { $ref: '#/components/schemas/DailyScanCount' } }
        firstSteps: { $ref: '#/components/schemas/FirstSteps' }
    Scan:
      type: object
      required: [id, mechanic, partName, batchId, shortCode, points, createdAt]
      properties:
        id: { type: string, format: uuid }
        mechanic: { $ref: '#/components/schemas/MechanicSummary' }
        partName: { type: string }
        batchId: { type: string, format: uuid }
        shortCode: { type: string }
        points: { type: integer }
        createdAt: { type: string, format: date-time }
    ScanPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Scan' } }
        nextCursor: { type: string, nullable: true }
    TopPart:
      type: object
      required: [partId, name, sku, scanCount, points]
      properties:
        partId: { type: string, format: uuid }
        name: { type: string }
        sku: { type: string }
        scanCount: { type: integer }
        points: { type: integer }
    TopMechanic:
      type: object
      required: [userId, name, scanCount, points]
      properties:
        userId: { type: string, format: uuid }
        name: { type: string, description: Empty for a deleted account. }
        scanCount: { type: integer }
        points: { type: integer }
    PreviousPeriod:
      type: object
      description: The period of equal length that ends the day before the report starts.
      required: [pointsIssued, pointsRedeemed]
      properties:
        pointsIssued: { type: integer }
        pointsRedeemed: { type: integer }
    Report:
      type: object
      required:
        - pointsIssued
        - pointsRedeemed
        - pointsOutstanding
        - previousPeriod
        - scanCount
        - scansPerDay
        - topParts
        - topMechanics
        - newMechanicCount
      properties:
        pointsIssued: { type: integer }
        pointsRedeemed: { type: integer }
        pointsOutstanding: { type: integer, description: Current wallet balances plus open claims. }
        previousPeriod: { $ref: '#/components/schemas/PreviousPeriod' }
        scanCount: { type: integer }
        scansPerDay: { type: array, items: { $ref: '#/components/schemas/DailyScanCount' } }
        topParts: { type: array, items: { $ref: '#/components/schemas/TopPart' } }
        topMechanics: { type: array, items: { $ref: '#/components/schemas/TopMechanic' } }
        newMechanicCount: { type: integer }
    ExportLink:
      type: object
      required: [path, expiresAt]
      properties:
        path: { type: string, description: Starts with a slash. Append it to the API base URL. }
        expiresAt: { type: string, format: date-time }

    # Settings
    Distributor:
      type: object
      required: [isSetUp, name, timeZone, referralBonus, minRedeem]
      properties:
        isSetUp: { type: boolean, description: False until the admin has registered. }
        name: { type: string }
        supportPhone: { type: string }
        timeZone: { type: string }
        referralBonus: { type: integer }
        minRedeem: { type: integer }
        paisePerPoint: { type: integer }
    Settings:
      type: object
      required: [distributorName, timeZone, isTimeZoneLocked, referralBonus, minRedeem]
      properties:
        distributorName: { type: string }
        supportPhone: { type: string }
        timeZone: { type: string }
        isTimeZoneLocked: { type: boolean, description: True from the first ledger entry. }
        referralBonus: { type: integer }
        minRedeem: { type: integer }
        paisePerPoint: { type: integer }
    UpdateSettingsRequest:
      type: object
      additionalProperties: false
      properties:
        distributorName: { $ref: '#/components/schemas/Name' }
        supportPhone: { type: string, maxLength: 24, description: An empty string clears it. }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        referralBonus: { type: integer, minimum: 0, maximum: 100000 }
        minRedeem: { type: integer, minimum: 1, maximum: 1000000 }
        paisePerPoint: { type: integer, minimum: 0, maximum: 100000, description: 0 clears it. }
