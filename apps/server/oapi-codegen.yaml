package: api
output: internal/api/api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
output-options:
  # An event stream needs per-write deadlines, so its handler is written by hand.
  exclude-operation-ids: [streamSyncEvents]
compatibility:
  # Otherwise an enum value in one topic renames the constants of another.
  always-prefix-enum-values: true
