package account

import (
	"net/mail"
	"strings"
	"time"
	_ "time/tzdata" // Hosts without a zone database must accept the same time zones.

	"golang.org/x/text/language"
)

// NormalizeEmail trims and lowercases a bare address. It rejects display names and lists.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return "", ErrInvalidEmail
	}
	if _, domain, _ := strings.Cut(email, "@"); !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return email, nil
}

func normalizeDisplayName(input string) (string, error) {
	displayName := strings.Join(strings.Fields(input), " ")
	if displayName == "" {
		return "", ErrEmptyDisplayName
	}
	return displayName, nil
}

// normalizeRegion returns the canonical ISO 3166-1 alpha-2 code, so "uk" becomes "GB".
func normalizeRegion(input string) (string, error) {
	region, err := language.ParseRegion(strings.TrimSpace(input))
	if err != nil || !region.Canonicalize().IsCountry() {
		return "", ErrUnknownRegion
	}
	return region.Canonicalize().String(), nil
}

func normalizeTimeZone(input string) (string, error) {
	if _, err := time.LoadLocation(input); err != nil || input == "" || input == "Local" {
		return "", ErrUnknownTimeZone
	}
	return input, nil
}
