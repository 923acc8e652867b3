// Package server embeds the OpenAPI description of the Framecall API.
package server

import _ "embed"

// OpenAPI is the content of openapi.yaml, against which requests are validated.
//
//go:embed openapi.yaml
var OpenAPI []byte
