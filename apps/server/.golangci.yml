version: '2'
run:
  build-tags: [crash]
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - misspell
    - nilerr
    - noctx
    - revive
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    errcheck:
      # Closing a connection after its work is done has no failure to act on.
      exclude-functions:
        - (*github.com/jackc/pgx/v5.Conn).Close
  exclusions:
    presets: [std-error-handling]
    rules:
      # The coach writes Spanish.
      - path: internal/coach/
        linters: [misspell]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [cumbre.app/server]
