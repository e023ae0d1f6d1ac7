package validation

import "fmt"

// FieldError reports an invalid property or parameter.
type FieldError struct {
	// Field is the path of the value, such as battles[2].finish. It is empty for the top-level value.
	Field string
	// Reason completes a sentence that starts with the field, such as "must be a string".
	Reason string
}

// NewFieldError returns a FieldError with a formatted reason.
func NewFieldError(field, reasonFormat string, arguments ...any) *FieldError {
	return &FieldError{Field: field, Reason: fmt.Sprintf(reasonFormat, arguments...)}
}

func (err *FieldError) Error() string {
	if err.Field == "" {
		return "the value " + err.Reason
	}
	return err.Field + " " + err.Reason
}
