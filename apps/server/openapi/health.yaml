components:
  schemas:
    SyncEntities:
      properties:
        healthSample: { $ref: '#/components/schemas/HealthSample' }
        morningCheck: { $ref: '#/components/schemas/MorningCheck' }
    HrvMethod:
      description: HealthKit reports SDNN and Health Connect reports RMSSD. Their values are not comparable.
      type: string
      enum: [sdnn, rmssd]
    HealthSample:
      description: One metric's value on one date. The id is the UUIDv5 of the metric, the date and any HRV method.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [metric, date, value]
          properties:
            metric: { $ref: '#/components/schemas/HealthMetric' }
            date: { type: string, format: date }
            value: { type: number, format: double, minimum: 0, maximum: 1000000 }
            hrvMethod: { $ref: '#/components/schemas/HrvMethod' }
    MorningCheck:
      description: Energy and sleep quality, rated without a session. The id is the UUIDv5 of the date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, createdAt, energy, sleep]
          properties:
            date: { type: string, format: date }
            createdAt: { type: string, format: date-time }
            energy: { type: integer, minimum: 1, maximum: 10 }
            sleep: { type: integer, minimum: 1, maximum: 10 }
