// Package barcode normalises product barcodes to the form that the products table stores.
package barcode

import (
	"errors"
	"strings"
	"unicode"
)

// Symbology is the barcode type that a scanner reports. It is empty for a typed code.
type Symbology string

// The symbologies that the scanner reads.
const (
	EAN13 Symbology = "ean13"
	EAN8  Symbology = "ean8"
	UPCA  Symbology = "upc_a"
	UPCE  Symbology = "upc_e"
)

const (
	minSignificantDigits = 4
	maxSignificantDigits = 40
	shortLength          = 8
	standardLength       = 13
)

// ErrInvalid reports a code that is not 4 to 40 significant digits.
var ErrInvalid = errors.New("barcode must be 4 to 40 digits, leading zeros excluded")

// Normalize applies the Open Food Facts rule: strip leading zeros, then pad to 8 or 13 digits.
// It ignores spaces and hyphens, and rejects other characters so that "5.0E+12" is not read as
// a code. It does not verify the check digit, because real product data holds wrong ones.
func Normalize(code string) (string, error) {
	digits := strings.TrimLeft(removeSeparators(code), "0")
	hasNonDigit := strings.ContainsFunc(digits, func(r rune) bool { return r < '0' || r > '9' })
	if hasNonDigit || len(digits) < minSignificantDigits || len(digits) > maxSignificantDigits {
		return "", ErrInvalid
	}
	if len(digits) <= shortLength {
		return padWithZeros(digits, shortLength), nil
	}
	return padWithZeros(digits, standardLength), nil
}

// ListCandidates returns the normalised codes under which code may be stored, best first.
// EAN-8 and UPC-E both have 8 digits, so symbology decides. A UPC-E scan falls back to its
// unexpanded form, which Open Food Facts stores for some products; a typed code tries both.
func ListCandidates(code string, symbology Symbology) ([]string, error) {
	normalized, err := Normalize(code)
	if err != nil {
		return nil, err
	}
	expanded, isExpandable := expandUPCE(removeSeparators(code))
	switch {
	case isExpandable && symbology == UPCE:
		return []string{expanded, normalized}, nil
	case isExpandable && symbology == "":
		return []string{normalized, expanded}, nil
	default:
		return []string{normalized}, nil
	}
}

// expandUPCE returns the normalised UPC-A form of an 8-digit UPC-E code.
func expandUPCE(digits string) (string, bool) {
	if len(digits) != shortLength || digits[0] > '1' {
		return "", false
	}
	numberSystem, data, mode, checkDigit := digits[:1], digits[1:6], digits[6:7], digits[7:]
	var body string
	switch mode {
	case "0", "1", "2":
		body = data[:2] + mode + "0000" + data[2:]
	case "3":
		body = data[:3] + "00000" + data[3:]
	case "4":
		body = data[:4] + "00000" + data[4:]
	default:
		body = data + "0000" + mode
	}
	expanded, err := Normalize(numberSystem + body + checkDigit)
	return expanded, err == nil
}

func removeSeparators(code string) string {
	return strings.Map(func(r rune) rune {
		if r == '-' || unicode.IsSpace(r) {
			return -1
		}
		return r
	}, code)
}

func padWithZeros(digits string, length int) string {
	return strings.Repeat("0", max(0, length-len(digits))) + digits
}
