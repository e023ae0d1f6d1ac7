package validation_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
	"ripline/server/internal/validation"
)

const (
	rpmSchema       = `{"type":"integer","minimum":1,"maximum":30000}`
	nameSchema      = `{"type":"string","minLength":1,"maxLength":2}`
	textSchema      = `{"type":"string"}`
	timestampSchema = `{"type":"string","format":"date-time"}`
	dateSchema      = `{"type":"string","format":"date"}`
	uuidSchema      = `{"type":"string","format":"uuid"}`
	targetSchema    = `{"type":"integer","enum":[4,5,7],"nullable":true}`
	listSchema      = `{"type":"array","maxItems":2,"uniqueItems":true,"items":{"type":"string"}}`

	timestampError = "value must be an RFC 3339 timestamp in the years 0001 to 9999"
	unicodeError   = "value must not contain an unpaired surrogate or invalid UTF-8"
)

func parseSchema(t *testing.T, source string) *openapi3.Schema {
	var schema openapi3.Schema
	require.NoError(t, json.Unmarshal([]byte(source), &schema))
	return &schema
}

// decodeProperty decodes input as the property "value" of an object.
func decodeProperty(t *testing.T, propertySchema, input string) (any, error) {
	object, err := validation.Decode(parseSchema(t, `{"properties":{"value":`+propertySchema+`}}`), []byte(`{"value": `+input+` }`))
	return object["value"], err
}

func TestDecodeReturnsCanonicalValue(t *testing.T) {
	for _, test := range []struct {
		schema, input string
		expected      any
	}{
		{rpmSchema, "1", int64(1)},
		{rpmSchema, "3e4", int64(30000)},
		{`{"type":"number","minimum":0.01}`, "0.01", 0.01},
		{targetSchema, "null", nil},
		{nameSchema, `"🌀\ud83c\udf00"`, "🌀🌀"},
		{textSchema, "\"\uFFFD \\uFFFD\"", "\uFFFD \uFFFD"},
		{textSchema, `" a\n\"b\" "`, " a\n\"b\" "},
		{timestampSchema, `"2027-01-09T21:30:00-08:00"`, "2027-01-10T05:30:00.000Z"},
		{timestampSchema, `"2027-01-09T21:30:00.123999Z"`, "2027-01-09T21:30:00.123Z"},
		{dateSchema, `"2028-02-29"`, "2028-02-29"},
		{listSchema, `[ "a", "b" ]`, []any{"a", "b"}},
	} {
		t.Run(test.input, func(t *testing.T) {
			actual, err := decodeProperty(t, test.schema, test.input)
			require.NoError(t, err)
			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestDecodeNamesCause(t *testing.T) {
	for _, test := range []struct{ schema, input, expectedError string }{
		{rpmSchema, "0", "value must be between 1 and 30000, got 0"},
		{rpmSchema, "30001", "value must be between 1 and 30000, got 30001"},
		{rpmSchema, "85.5", "value must be an integer, got 85.5"},
		{rpmSchema, "1e30", "value must be an integer, got 1e+30"},
		{rpmSchema, "1e999", "value must be a number"},
		{rpmSchema, `"5"`, "value must be a number"},
		{rpmSchema, "null", "value must not be null"},
		{targetSchema, "6", "value must be one of [4 5 7], got 6"},
		{`{"type":"boolean"}`, "1", "value must be true or false"},
		{`{"type":"string","enum":["win","loss"]}`, `"Win"`, "value must be one of [win loss]"},
		{`{"type":"string","x-max-bytes":3}`, `"🌀"`, "value must have at most 3 bytes of UTF-8, got 4"},
		{nameSchema, `" "`, "value must not be blank"},
		{nameSchema, `"abc"`, "value must have at most 2 characters, got 3"},
		{textSchema, "{}", "value must be a string"},
		{textSchema, `"\u0000"`, "value must not contain the character U+0000"},
		{textSchema, `"\udf00\ufffd"`, unicodeError},
		{textSchema, "\"\xff\"", unicodeError},
		{timestampSchema, `"2027-01-09T21:30:00"`, timestampError},
		{timestampSchema, `"10000-01-01T00:00:00Z"`, timestampError},
		{timestampSchema, `"9999-12-31T23:00:00-02:00"`, timestampError},
		{timestampSchema, `"0001-01-01T00:00:00+01:00"`, timestampError},
		{dateSchema, `"2027-02-29"`, "value must be a calendar date of the form YYYY-MM-DD"},
		{uuidSchema, `"` + strings.Repeat("a", 32) + `"`, "value must be a lower-case UUID"},
		{listSchema, `["a","b","c"]`, "value must have at most 2 items"},
		{listSchema, `["a","a"]`, "value must not repeat an item, got a twice"},
		{listSchema, `["a",null]`, "value[1] must not be null"},
		{`{"type":"object","required":["id"],"properties":{"id":{"type":"string"}}}`, `{"ID":"a"}`, "value.id is required"},
	} {
		t.Run(test.input, func(t *testing.T) {
			_, err := decodeProperty(t, test.schema, test.input)
			assert.EqualError(t, err, test.expectedError)
		})
	}
}

func TestDecodeFillsDefaultsAndDropsUnknownProperties(t *testing.T) {
	schema := parseSchema(t, `{"properties":{"notes":{"type":"string","default":"none"}}}`)

	object, err := validation.Decode(schema, []byte(`{"Notes":"other case"}`))

	require.NoError(t, err)
	assert.Equal(t, validation.Object{"notes": "none"}, object)
}

func TestDecodeIgnoringConstraintsDropsItemsBeyondLimit(t *testing.T) {
	schema := parseSchema(t, `{"properties":{"value":`+listSchema+`}}`)

	object, err := validation.DecodeIgnoringConstraints(schema, []byte(`{"value":["a","a","b"]}`))

	require.NoError(t, err)
	assert.Equal(t, validation.Object{"value": []any{"a", "a"}}, object)
}

// A keyword that the decoder does not implement would be documented but not enforced.
func TestDocumentUsesOnlyImplementedKeywords(t *testing.T) {
	knownKeywords := strings.Fields(`type format nullable default enum minimum maximum minLength maxLength items maxItems
		uniqueItems properties required allOf description example`)
	var checkSchema func(path string, schema *openapi3.Schema)
	checkSchema = func(path string, schema *openapi3.Schema) {
		keywords, err := schema.MarshalYAML()
		require.NoError(t, err)
		for keyword := range maps.Keys(keywords.(map[string]any)) {
			assert.True(t, slices.Contains(knownKeywords, keyword) || strings.HasPrefix(keyword, "x-"), "%s uses %s", path, keyword)
		}
		for name, property := range schema.Properties {
			checkSchema(path+"."+name, property.Value)
		}
		for index, parent := range schema.AllOf {
			checkSchema(fmt.Sprintf("%s.allOf[%d]", path, index), parent.Value)
		}
		if schema.Items != nil {
			checkSchema(path+"[]", schema.Items.Value)
		}
	}
	for name, schema := range api.Document.Components.Schemas {
		checkSchema(name, schema.Value)
	}
}
