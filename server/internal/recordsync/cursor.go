package recordsync

import (
	"regexp"
	"strconv"

	"ripline/server/internal/validation"
)

var cursorPattern = regexp.MustCompile(`^([0-9a-f]{32})\.([0-9]{1,18})$`)

// cursor is a position in one user's history: every record up to revision has been sent.
type cursor struct {
	epoch    string
	revision int64
}

// parseCursor returns the zero cursor, which precedes every record, for "".
func parseCursor(text string) (cursor, error) {
	if text == "" {
		return cursor{}, nil
	}
	match := cursorPattern.FindStringSubmatch(text)
	if match == nil {
		return cursor{}, validation.NewFieldError("since", "must be the cursor of an earlier page")
	}
	revision, err := strconv.ParseInt(match[2], 10, 64)
	return cursor{epoch: match[1], revision: revision}, err
}

func (cursor cursor) String() string {
	return cursor.epoch + "." + strconv.FormatInt(cursor.revision, 10)
}
