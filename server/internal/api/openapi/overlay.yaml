overlay: 1.0.0
info:
  title: Go types of the Framecall API
  version: 1.0.0
actions:
  # The server stores these documents as they are, so its models are their Go types.
  - target: $.components.schemas.Settings
    update:
      x-go-type: account.Settings
      x-go-type-import: {path: framecall/server/internal/account}
  - target: $.components.schemas.Match
    update:
      x-go-type: record.Match
      x-go-type-import: {path: framecall/server/internal/record}
  - target: $.components.schemas.MatchRecord
    update:
      x-go-type: record.MatchRecord
      x-go-type-import: {path: framecall/server/internal/record}
  - target: $.components.schemas.BreakRecord
    update:
      x-go-type: record.BreakRecord
      x-go-type-import: {path: framecall/server/internal/record}
  - target: $.components.schemas.ActiveMatch
    update:
      x-go-type: record.ActiveMatch
      x-go-type-import: {path: framecall/server/internal/record}

  # The handler decodes a batch record by record, so an invalid one blocks no other.
  - target: $.components.schemas.MatchBatch.properties.matches
    update:
      x-go-type: '[]json.RawMessage'
  - target: $.components.schemas.BreakBatch.properties.breaks
    update:
      x-go-type: '[]json.RawMessage'
