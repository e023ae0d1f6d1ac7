// Package timestamp converts times to the one form that the API and the database use: UTC with three fractional
// digits. Timestamps in that form compare as strings.
package timestamp

import (
	"errors"
	"time"
)

const layout = "2006-01-02T15:04:05.000Z"

var errInvalid = errors.New("must be an RFC 3339 timestamp in the years 0001 to 9999")

// Clock returns the current time.
type Clock func() time.Time

// Format returns the canonical form of instant.
func Format(instant time.Time) string {
	return instant.UTC().Format(layout)
}

// Normalize returns the canonical form of an RFC 3339 timestamp.
func Normalize(text string) (string, error) {
	instant, err := time.Parse(time.RFC3339, text)
	if year := instant.UTC().Year(); err != nil || year < 1 || year > 9999 {
		return "", errInvalid
	}
	return Format(instant), nil
}
