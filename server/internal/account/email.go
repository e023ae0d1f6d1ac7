package account

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/text/width"

	"ripline/server/internal/ratelimit"
	"ripline/server/internal/validation"
)

// admitEmail returns the canonical form of input and counts one request against that address in limiter.
func admitEmail(input string, limiter *ratelimit.Limiter) (string, error) {
	email, err := normalizeEmail(input)
	if err != nil {
		return "", err
	}
	return email, limiter.Consume(email)
}

// normalizeEmail trims and lower-cases input and folds full-width characters to ASCII.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(width.Fold.String(input)))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	// ParseAddress also accepts a display name, a domain without a dot and any non-ASCII character.
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") || strings.ContainsFunc(email, isInvisible) {
		return "", validation.NewFieldError("email", "must be an e-mail address such as name@example.com")
	}
	return email, nil
}

func isInvisible(character rune) bool {
	return !unicode.IsPrint(character)
}
