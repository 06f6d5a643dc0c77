package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The WebSocket messages are referenced by no operation.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [PIN, SKU, UPI]
  # The router mounts the WebSocket handler directly.
  exclude-operation-ids: [streamEvents]
