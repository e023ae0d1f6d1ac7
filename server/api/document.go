// Package api holds the OpenAPI document and the types and routes that are generated from it.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentSource []byte

// Document is the parsed openapi.yaml. The server derives its validation and authentication rules from it.
var Document = mustLoadDocument()

func mustLoadDocument() *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(documentSource)
	if err != nil {
		panic(fmt.Errorf("parse openapi.yaml: %w", err))
	}
	return document
}

// MustGetSchema returns the component schema called name. It panics when there is none.
func MustGetSchema(name string) *openapi3.Schema {
	reference, isDefined := Document.Components.Schemas[name]
	if !isDefined {
		panic("openapi.yaml has no schema " + name)
	}
	return reference.Value
}

// MustGetLimit returns a numeric extension, such as x-max-bytes, of a component schema. It panics when there is none.
func MustGetLimit(schemaName, extensionName string) int {
	limit, isNumber := MustGetSchema(schemaName).Extensions[extensionName].(float64)
	if !isNumber {
		panic(fmt.Sprintf("schema %s has no numeric %s", schemaName, extensionName))
	}
	return int(limit)
}
