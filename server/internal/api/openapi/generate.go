// Package openapi holds the code that oapi-codegen generates from openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../openapi.yaml
