// Package locale holds the supported languages and the bilingual text type.
package locale

import (
	"slices"

	"golang.org/x/text/language"
)

// Language is an ISO 639-1 code of a language that Punnet is translated into.
type Language string

// Supported languages.
const (
	English Language = "en"
	French  Language = "fr"
)

// Locale selects the language of text and the regional reading of units and names.
type Locale struct {
	Language Language
	// Region is an ISO 3166-1 alpha-2 code, such as "GB".
	Region string
}

// Parse reads a BCP 47 tag such as "fr-CA". A language without a translation
// becomes English, and a missing region becomes the language's most likely one.
func Parse(tag string) Locale {
	parsedTag := language.Make(tag)
	region, _ := parsedTag.Region()
	if base, _ := parsedTag.Base(); base.String() == string(French) {
		return Locale{Language: French, Region: region.String()}
	}
	return Locale{Language: English, Region: region.String()}
}

// IsBritishEnglish reports whether the user says "aubergine" rather than "eggplant".
func (l Locale) IsBritishEnglish() bool {
	return l.Language != French && slices.Contains([]string{"GB", "IE", "AU", "NZ"}, l.Region)
}

// Text is one user-facing string in every supported language.
type Text struct {
	EN string `yaml:"en" json:"en"`
	FR string `yaml:"fr" json:"fr"`
}

// In returns the text in the given language.
func (t Text) In(language Language) string {
	if language == French {
		return t.FR
	}
	return t.EN
}
