// Package cook prepares a recipe's steps for Cook Mode: the ingredients that
// each one uses, how the swaps change it, and its timers. It is pure.
package cook

import (
	_ "embed"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/goccy/go-yaml"

	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
	"punnet/server/internal/recipe/variant"
)

// Segment is a part of a step's text.
type Segment struct {
	Text         string
	IsIngredient bool
}

// Step is one step of one variant.
type Step struct {
	// Segments is the text, in which a swapped ingredient has its replacement's name.
	Segments     []Segment
	Illustration string
	// Ingredients are those that the step mentions, in order.
	Ingredients []variant.Ingredient
	// SwappedIngredients are the swaps whose tip belongs to this step: the first that uses them.
	SwappedIngredients []variant.Ingredient
	Timers             []Timer
}

// Plan is a recipe's steps, linked to its ingredient lines.
type Plan struct {
	steps    []linkedStep
	isFrench bool
	language locale.Language
}

type linkedStep struct {
	text         string
	words        []word
	mentions     []mention
	illustration string
	timers       []Timer
}

var (
	frenchWord  = regexp.MustCompile(`(?i) (?:le|la|les|et|dans) `)
	englishWord = regexp.MustCompile(`(?i) (?:the|and|with|until) `)
	// trailingAmount ends a text such as "Add 500 g of".
	trailingAmount = regexp.MustCompile(`(?i)[\d½¼¾] ?(?:\pL+\.? )?(?:of )?(?:the )?$`)
	swapPrefix     = locale.Text{EN: " (here: ", FR: " (ici\u00a0: "}
)

// NewPlan links texts to the ingredients of any variant of their recipe.
func NewPlan(foods *catalog.Catalog, texts []string, ingredients []variant.Ingredient, userLocale locale.Locale) Plan {
	allText := strings.Join(texts, " ")
	isFrench := len(frenchWord.FindAllStringIndex(allText, -1)) > len(englishWord.FindAllStringIndex(allText, -1))
	finder := mentionFinder{foods: foods, locale: userLocale, isMentioned: make([]bool, len(ingredients))}
	for _, ingredient := range ingredients {
		finder.vocabularies = append(finder.vocabularies, newVocabulary(ingredient, isFrench))
	}
	plan := Plan{isFrench: isFrench, language: userLocale.Language}
	for _, text := range texts {
		words := splitWords(text)
		plan.steps = append(plan.steps, linkedStep{
			text: text, words: words, mentions: finder.findMentions(text, words),
			illustration: selectIllustration(text), timers: FindTimers(text),
		})
	}
	return plan
}

// ListSteps returns the steps for the ingredients of one variant.
func (p Plan) ListSteps(ingredients []variant.Ingredient) []Step {
	steps := make([]Step, len(p.steps))
	for index, linked := range p.steps {
		steps[index] = Step{Segments: p.splitSegments(linked, ingredients), Illustration: linked.illustration, Timers: linked.timers}
		for _, mention := range linked.mentions {
			ingredient := ingredients[mention.ingredientIndex]
			if !containsLine(steps[index].Ingredients, ingredient) {
				steps[index].Ingredients = append(steps[index].Ingredients, ingredient)
			}
		}
	}
	for _, ingredient := range ingredients {
		if ingredient.Swap != nil && len(steps) > 0 {
			// The tip of an ingredient that no step names goes on the first step.
			index := max(0, slices.IndexFunc(steps, func(step Step) bool { return containsLine(step.Ingredients, ingredient) }))
			steps[index].SwappedIngredients = append(steps[index].SwappedIngredients, ingredient)
			steps[index].Timers = appendTipTimers(steps[index].Timers, ingredient.Swap.Tip)
		}
	}
	return steps
}

// appendTipTimers adds the cooking time of a replacement, which may differ from the step's.
func appendTipTimers(timers []Timer, tip string) []Timer {
	timers = slices.Clone(timers)
	for _, timer := range FindTimers(tip) {
		if !slices.ContainsFunc(timers, func(other Timer) bool { return other.Seconds == timer.Seconds }) {
			timers = append(timers, timer)
		}
	}
	return timers
}

func containsLine(ingredients []variant.Ingredient, ingredient variant.Ingredient) bool {
	return slices.ContainsFunc(ingredients, func(other variant.Ingredient) bool { return other.LineIndex == ingredient.LineIndex })
}

func (p Plan) splitSegments(step linkedStep, ingredients []variant.Ingredient) []Segment {
	const maxAmountLength = 30
	var segments []Segment
	offset := 0
	for _, mention := range step.mentions {
		start, end := step.words[mention.firstWord].start, step.words[mention.lastWord].end
		name := step.text[start:end]
		if ingredient := ingredients[mention.ingredientIndex]; ingredient.Swap != nil {
			// A French article agrees with the old name, and an amount measures it, so there the old name stays.
			if p.isFrench || p.language == locale.French || trailingAmount.MatchString(step.text[max(0, start-maxAmountLength):start]) {
				name += swapPrefix.In(p.language) + strings.ToLower(ingredient.Name) + ")"
			} else {
				name = strings.ToLower(ingredient.Name)
			}
		}
		segments = append(segments, Segment{Text: step.text[offset:start]}, Segment{Text: name, IsIngredient: true})
		offset = end
	}
	segments = append(segments, Segment{Text: step.text[offset:]})
	return slices.DeleteFunc(segments, func(segment Segment) bool { return segment.Text == "" })
}

//go:embed illustrations.yaml
var illustrationsYAML []byte

type illustrationRule struct {
	Pattern      *regexp.Regexp `yaml:"pattern"`
	Illustration string         `yaml:"illustration"`
}

var loadIllustrationRules = sync.OnceValue(func() []illustrationRule {
	var rules []illustrationRule
	if err := yaml.Unmarshal(illustrationsYAML, &rules); err != nil {
		panic(err)
	}
	return rules
})

func selectIllustration(text string) string {
	rules, lowercaseText := loadIllustrationRules(), strings.ToLower(text)
	return rules[slices.IndexFunc(rules, func(rule illustrationRule) bool { return rule.Pattern.MatchString(lowercaseText) })].Illustration
}
