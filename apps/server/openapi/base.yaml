openapi: 3.0.3
info:
  title: Cumbre API
  version: 1.0.0
security:
  - bearerAuth: []
paths: {}
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Problem:
      description: An RFC 9457 problem document.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [title, status, code]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string, description: Stable machine-readable cause. }
        detail: { type: string }
    RecordFields:
      description: The fields of every synced row. The newer updatedAt wins, then the greater deviceId.
      type: object
      required: [id, updatedAt, deletedAt, deviceId]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        deviceId: { type: string, format: uuid }
    SyncEntities:
      description: The registry of synced entities. Each property maps an entity type to the schema of its rows.
      type: object
