package validation

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"ripline/server/internal/timestamp"
)

// maxSafeInteger is the greatest integer that a JavaScript number holds exactly.
const maxSafeInteger = 1<<53 - 1

func decodeBoolean(data json.RawMessage, field string) (bool, error) {
	var value bool
	if json.Unmarshal(data, &value) != nil {
		return false, NewFieldError(field, "must be true or false")
	}
	return value, nil
}

func (decoder decoder) decodeNumber(schema *openapi3.Schema, data json.RawMessage, field string) (any, error) {
	number, err := strconv.ParseFloat(string(data), 64)
	if err != nil {
		return nil, NewFieldError(field, "must be a number")
	}
	isInteger := schema.Type.Is(openapi3.TypeInteger)
	if isInteger && (number != math.Trunc(number) || math.Abs(number) > maxSafeInteger) {
		return nil, NewFieldError(field, "must be an integer, got %v", number)
	}
	if err := checkNumber(schema, number); err != nil && !decoder.ignoresConstraints {
		return nil, NewFieldError(field, "%s, got %v", err, number)
	}
	if isInteger {
		return int64(number), nil
	}
	return number, nil
}

func checkNumber(schema *openapi3.Schema, number float64) error {
	minimum, maximum := math.Inf(-1), math.Inf(1)
	if schema.Min != nil {
		minimum = *schema.Min
	}
	if schema.Max != nil {
		maximum = *schema.Max
	}
	if number < minimum || number > maximum {
		return fmt.Errorf("must be between %v and %v", minimum, maximum)
	}
	return checkEnum(schema, number)
}

// decodeString never puts the value in an error, because it may be a password.
func (decoder decoder) decodeString(schema *openapi3.Schema, data json.RawMessage, field string) (string, error) {
	var text string
	if json.Unmarshal(data, &text) != nil {
		return "", NewFieldError(field, "must be a string")
	}
	canonicalText, err := normalizeString(schema, text, data)
	switch {
	case err == nil:
		return canonicalText, nil
	case decoder.ignoresConstraints:
		return text, nil
	default:
		return "", NewFieldError(field, "%s", err)
	}
}

func normalizeString(schema *openapi3.Schema, text string, data json.RawMessage) (string, error) {
	if err := checkCharacters(text, data); err != nil {
		return "", err
	}
	if err := checkLength(schema, text); err != nil {
		return "", err
	}
	switch schema.Format {
	case "date-time":
		return timestamp.Normalize(text)
	case "date":
		if date, err := time.Parse(time.DateOnly, text); err != nil || date.Year() < 1 {
			return "", errors.New("must be a calendar date of the form YYYY-MM-DD")
		}
	case "uuid":
		// Phones compare ids as strings, so a second spelling of an id would become a second record.
		if id, err := uuid.Parse(text); err != nil || id.String() != text {
			return "", errors.New("must be a lower-case UUID")
		}
	}
	return text, checkEnum(schema, text)
}

func checkCharacters(text string, data json.RawMessage) error {
	if strings.ContainsRune(text, 0) {
		return errors.New("must not contain the character U+0000")
	}
	// encoding/json replaces each unpaired surrogate and invalid byte with U+FFFD, so the text then has more of them
	// than its source.
	const replacement = string(utf8.RuneError)
	if count := strings.Count(text, replacement); count > 0 &&
		count > bytes.Count(data, []byte(replacement))+bytes.Count(bytes.ToLower(data), []byte(`\ufffd`)) {
		return errors.New("must not contain an unpaired surrogate or invalid UTF-8")
	}
	return nil
}

func checkLength(schema *openapi3.Schema, text string) error {
	length := uint64(utf8.RuneCountInString(text))
	maxBytes, hasByteLimit := schema.Extensions["x-max-bytes"].(float64)
	switch {
	case schema.MinLength > 0 && strings.TrimSpace(text) == "":
		return errors.New("must not be blank")
	case length < schema.MinLength:
		return fmt.Errorf("must have at least %d characters, got %d", schema.MinLength, length)
	case schema.MaxLength != nil && length > *schema.MaxLength:
		return fmt.Errorf("must have at most %d characters, got %d", *schema.MaxLength, length)
	case hasByteLimit && len(text) > int(maxBytes):
		return fmt.Errorf("must have at most %v bytes of UTF-8, got %d", maxBytes, len(text))
	default:
		return nil
	}
}

func checkEnum(schema *openapi3.Schema, value any) error {
	if len(schema.Enum) > 0 && !slices.Contains(schema.Enum, value) {
		return fmt.Errorf("must be one of %v", schema.Enum)
	}
	return nil
}
