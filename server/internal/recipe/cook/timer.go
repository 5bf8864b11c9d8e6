package cook

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

// Timer is a duration that a step mentions. For a range it is the lower bound.
type Timer struct {
	Seconds int
	// Label is the duration as written, such as "10–12 minutes".
	Label string
}

const (
	minTimerSeconds = 5
	maxTimerSeconds = 24 * 3600
)

var numberWords = map[string]float64{
	"a": 1, "an": 1, "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9, "ten": 10,
	"eleven": 11, "twelve": 12, "fifteen": 15, "twenty": 20, "thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "ninety": 90,
	"un": 1, "une": 1, "deux": 2, "trois": 3, "quatre": 4, "cinq": 5, "sept": 7, "huit": 8, "neuf": 9, "dix": 10, "douze": 12,
	"quinze": 15, "vingt": 20, "trente": 30, "quarante": 40, "cinquante": 50, "dizaine": 10, "quinzaine": 15, "vingtaine": 20, "trentaine": 30,
	"½": 0.5, "¼": 0.25, "¾": 0.75,
}

const (
	numberWordPattern = `(?:twenty|thirty|forty|fifty|vingt|trente|quarante)(?:[ -](?:five|cinq))?|sixty|ninety|cinquante|` +
		`(?:dizaine|quinzaine|vingtaine|trentaine) de|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|` +
		`une?|deux|trois|quatre|cinq|sept|huit|neuf|dix|douze|quinze`
	numberPattern = `(?:\d+ )?\d/\d|(?:\d+ ?)?[½¼¾]|\d+(?:[.,]\d+)?|\b(?:` + numberWordPattern + `)`
	unitPattern   = `hours?|hrs?|heures?|h|minutes?|mins?|mn|seconde?s?|secs?`
)

var (
	// fixedDurationPattern has one group per element of fixedDurationSeconds.
	fixedDurationPattern = `(half an hour|a half[ -]hour|one[ -]half hour|demi[ -]heure)|(trois quarts d['’]heure)|` +
		`(quarter of an hour|quart d['’]heure)|(an hour and a half)|(\ban hour)|(\ba minute)`
	fixedDurationSeconds = []float64{1800, 2700, 900, 5400, 3600, 60}
	durationPattern      = regexp.MustCompile(`(?i)(?:` + fixedDurationPattern + `|` +
		`(?P<number>` + numberPattern + `)(?P<half> and a half)?(?: ?(?:-|–|—|to|or|and|à|ou|et) ?(?P<upperBound>` + numberPattern + `))?` +
		`[ -]?(?:more |further |extra |bonnes |petites )?(?P<unit>` + unitPattern + `)` +
		`(?:(?P<trailingHalf> et demie| and a half)|(?P<compactMinutes>[0-5]\d)(?: ?min)?|,? (?:and |et )?(?P<minutes>\d\d?) ?(?:minutes?|mins?|mn)| (?P<spacedMinutes>[0-5][05]))?` +
		`)(?P<end>$|[^\pL\d°])`)
	rangeConnector = regexp.MustCompile(`(?i)^ ?(?:-|–|to|à) ?$`)
	numberPart     = regexp.MustCompile(`\d+/\d|\d+(?:[.,]\d+)?|[½¼¾]|\pL+`)
)

// FindTimers returns the durations in an English or French step.
func FindTimers(step string) []Timer {
	var timers []Timer
	previousEnd := 0
	for _, match := range durationPattern.FindAllStringSubmatchIndex(step, -1) {
		dropFalseLowerBound(step, match)
		start, end := match[0], match[2*durationPattern.SubexpIndex("end")]
		seconds := int(math.Round(readSeconds(step, match)))
		switch {
		case len(timers) > 0 && rangeConnector.MatchString(step[previousEnd:start]):
			// The upper bound of a range such as "45 minutes to 1 hour".
			timers[len(timers)-1].Label += step[previousEnd:end]
		case seconds >= minTimerSeconds && seconds <= maxTimerSeconds:
			timers = append(timers, Timer{Seconds: seconds, Label: step[start:end]})
		}
		previousEnd = end
	}
	return timers
}

// dropFalseLowerBound makes a match such as "180 and 20 minutes", which is no range, start at its second number.
func dropFalseLowerBound(step string, match []int) {
	lower, upper := 2*durationPattern.SubexpIndex("number"), 2*durationPattern.SubexpIndex("upperBound")
	if match[upper] >= 0 && parseNumber(readGroup(step, match, "number")) > parseNumber(readGroup(step, match, "upperBound")) &&
		parseNumber(readGroup(step, match, "upperBound")) >= 1 {
		match[0], match[lower], match[lower+1] = match[upper], match[upper], match[upper+1]
	}
}

// readGroup returns "" for a group that did not take part in the match.
func readGroup(step string, match []int, name string) string {
	index := 2 * durationPattern.SubexpIndex(name)
	return strings.ToLower(step[max(match[index], 0):max(match[index+1], 0)])
}

func readSeconds(step string, match []int) float64 {
	for index, seconds := range fixedDurationSeconds {
		if match[2*(index+1)] >= 0 {
			return seconds
		}
	}
	getGroup := func(name string) string { return readGroup(step, match, name) }
	value := parseNumber(getGroup("number"))
	if getGroup("half")+getGroup("trailingHalf") != "" {
		value += 0.5
	}
	// In "1-1/2 hours" and "1 and ½ hours" the second number is a fraction of the first.
	if fraction := parseNumber(getGroup("upperBound")); fraction < 1 {
		value += fraction
	}
	switch getGroup("unit")[0] {
	case 'h':
		return value*3600 + parseNumber(getGroup("compactMinutes")+getGroup("minutes")+getGroup("spacedMinutes"))*60
	case 'm':
		return value * 60
	default:
		return value
	}
}

// parseNumber sums the parts of "1 1/2" or "twenty-five".
func parseNumber(text string) float64 {
	var sum float64
	for _, part := range numberPart.FindAllString(text, -1) {
		numeratorText, denominatorText, isFraction := strings.Cut(strings.Replace(part, ",", ".", 1), "/")
		value, _ := strconv.ParseFloat(numeratorText, 64)
		if denominator, _ := strconv.ParseFloat(denominatorText, 64); isFraction && denominator > 0 {
			value /= denominator
		}
		sum += value + numberWords[part]
	}
	return sum
}
