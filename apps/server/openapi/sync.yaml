paths:
  /sync/push:
    post:
      operationId: pushChanges
      summary: Stores each row that is newer than the server's version. Repeating a push changes nothing.
      description: Rows are validated one by one, so an invalid row does not hold back the others.
      x-body-limit: 4194304
      x-validated-by-handler: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: Every row that is not listed as rejected is durable, or lost to a newer version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResult' }
        default: { $ref: '#/components/responses/Problem' }
  /sync/pull:
    get:
      operationId: pullChanges
      summary: Returns one page of the rows stored after a cursor, tombstones included.
      parameters:
        - name: since
          in: query
          description: The cursor of the previous page. Without it, the pull starts at the beginning.
          allowEmptyValue: true
          schema: { type: string, maxLength: 32 }
        - name: limit
          in: query
          description: The most rows in the page; 500 if absent. A page also ends once it holds 4 MiB.
          schema: { type: integer, minimum: 1, maximum: 2000 }
      responses:
        '200':
          description: One page, oldest change first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullPage' }
        default: { $ref: '#/components/responses/Problem' }
  /sync/events:
    get:
      operationId: streamSyncEvents
      summary: Server-Sent Events that tell a phone to pull.
      description: >-
        A "changed" event is sent on connecting, after another session's push and after the account's deletion.
        A "heartbeat" event is sent every 25 seconds. The server closes the stream after 15 minutes.
      responses:
        '200':
          description: The event stream.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SyncChange:
      type: object
      required: [entityType, record]
      properties:
        entityType:
          description: A property name of SyncEntities, or a type that only a newer app knows.
          type: string
          pattern: '^[A-Za-z][A-Za-z0-9_]{0,63}$'
        record:
          description: The whole row, at most 1 MiB, with the schema that SyncEntities gives for entityType.
          allOf: [{ $ref: '#/components/schemas/RecordFields' }]
          x-go-type: json.RawMessage
    PushRequest:
      type: object
      x-go-type: json.RawMessage
      required: [changes]
      properties:
        changes:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/SyncChange' }
    PushRejection:
      type: object
      required: [index, detail]
      properties:
        index: { type: integer, description: The row's index in the request's changes. }
        detail: { type: string }
    PushResult:
      type: object
      required: [winners, rejections]
      properties:
        winners:
          description: The server's version of each row that lost, up to 4 MiB. A pull brings any others.
          type: array
          items: { $ref: '#/components/schemas/SyncChange' }
        rejections:
          type: array
          items: { $ref: '#/components/schemas/PushRejection' }
    PullPage:
      type: object
      required: [changes, cursor, hasMore, maxRemainingCount]
      properties:
        changes:
          type: array
          items: { $ref: '#/components/schemas/SyncChange' }
        cursor: { type: string, description: Opaque. The since of the next pull. }
        hasMore: { type: boolean }
        maxRemainingCount:
          description: An upper bound of the rows after this page, for a progress bar.
          type: integer
