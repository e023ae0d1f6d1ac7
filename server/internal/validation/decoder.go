// Package validation decodes JSON against the schemas of api/openapi.yaml. In one pass it checks the limits, fills in
// the defaults, drops unknown properties and rewrites timestamps in their canonical form.
package validation

import (
	"bytes"
	"encoding/json"
	"fmt"
	"iter"
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
)

// Object is a validated JSON object in canonical form.
type Object map[string]any

// Decode validates data against an object schema. Its errors are of type *FieldError.
func Decode(schema *openapi3.Schema, data []byte) (Object, error) {
	return decoder{}.decodeObject(schema, data, "")
}

// DecodeIgnoringConstraints is Decode with type checks only. An absent required property gets its zero value. Items
// beyond maxItems are dropped, because filling in their defaults would multiply the size of the input.
func DecodeIgnoringConstraints(schema *openapi3.Schema, data []byte) (Object, error) {
	return decoder{ignoresConstraints: true}.decodeObject(schema, data, "")
}

// CopyTo stores the object in target, a pointer to its generated type, and returns the object's size as JSON.
func (object Object) CopyTo(target any) (byteCount int, err error) {
	data, err := json.Marshal(object)
	if err != nil {
		return 0, err
	}
	return len(data), json.Unmarshal(data, target)
}

// SplitObject returns the undecoded properties of the JSON object data, which is the value of field.
func SplitObject(data []byte, field string) (map[string]json.RawMessage, error) {
	var properties map[string]json.RawMessage
	if err := json.Unmarshal(data, &properties); err != nil || properties == nil {
		return nil, NewFieldError(field, "must be a well-formed JSON object")
	}
	return properties, nil
}

// SplitArray iterates over the undecoded items of data, the well-formed JSON value of field. It reads lazily, so a
// caller that stops at a limit does not pay for the remaining items.
func SplitArray(data json.RawMessage, field string) iter.Seq2[json.RawMessage, error] {
	return func(yield func(json.RawMessage, error) bool) {
		reader := json.NewDecoder(bytes.NewReader(data))
		if token, err := reader.Token(); err != nil || token != json.Delim('[') {
			yield(nil, NewFieldError(field, "must be an array"))
			return
		}
		for reader.More() {
			var item json.RawMessage
			if err := reader.Decode(&item); !yield(item, err) || err != nil {
				return
			}
		}
	}
}

type decoder struct {
	ignoresConstraints bool
}

func (decoder decoder) decodeValue(schema *openapi3.Schema, data json.RawMessage, field string) (any, error) {
	if string(data) == "null" {
		if !schema.Nullable {
			return nil, NewFieldError(field, "must not be null")
		}
		return nil, nil
	}
	switch {
	case schema.Type.Is(openapi3.TypeString):
		return decoder.decodeString(schema, data, field)
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		return decoder.decodeNumber(schema, data, field)
	case schema.Type.Is(openapi3.TypeBoolean):
		return decodeBoolean(data, field)
	case schema.Type.Is(openapi3.TypeArray):
		return decoder.decodeArray(schema, data, field)
	default:
		return decoder.decodeObject(schema, data, field)
	}
}

func (decoder decoder) decodeObject(schema *openapi3.Schema, data []byte, field string) (Object, error) {
	properties, err := SplitObject(data, field)
	if err != nil {
		return nil, err
	}
	if field != "" {
		field += "."
	}
	object := Object{}
	return object, decoder.decodeProperties(schema, properties, field, object)
}

func (decoder decoder) decodeProperties(
	schema *openapi3.Schema, properties map[string]json.RawMessage, fieldPrefix string, object Object,
) error {
	for _, parent := range schema.AllOf {
		if err := decoder.decodeProperties(parent.Value, properties, fieldPrefix, object); err != nil {
			return err
		}
	}
	// Sorting makes the reported field the same on every request.
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		propertySchema := schema.Properties[name].Value
		data, isPresent := properties[name]
		switch {
		case isPresent:
			value, err := decoder.decodeValue(propertySchema, data, fieldPrefix+name)
			if err != nil {
				return err
			}
			object[name] = value
		case !slices.Contains(schema.Required, name):
			object[name] = propertySchema.Default
		case !decoder.ignoresConstraints:
			return NewFieldError(fieldPrefix+name, "is required")
		case propertySchema.Type.Is(openapi3.TypeArray):
			// The zero value of a Go slice would be encoded as null.
			object[name] = []any{}
		}
	}
	return nil
}

func (decoder decoder) decodeArray(schema *openapi3.Schema, data json.RawMessage, field string) ([]any, error) {
	items := []any{}
	for itemData, err := range SplitArray(data, field) {
		if err != nil {
			return nil, err
		}
		if schema.MaxItems != nil && uint64(len(items)) == *schema.MaxItems {
			if decoder.ignoresConstraints {
				break
			}
			return nil, NewFieldError(field, "must have at most %d items", *schema.MaxItems)
		}
		item, err := decoder.decodeValue(schema.Items.Value, itemData, fmt.Sprintf("%s[%d]", field, len(items)))
		if err != nil {
			return nil, err
		}
		if !decoder.ignoresConstraints && schema.UniqueItems && slices.Contains(items, item) {
			return nil, NewFieldError(field, "must not repeat an item, got %v twice", item)
		}
		items = append(items, item)
	}
	return items, nil
}
