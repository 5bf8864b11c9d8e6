package extract

import (
	"regexp"
	"strings"
	"unicode"
)

// Section headings are recognized in the languages in which most recipes are published.
const (
	ingredientWords = `ingr[eé]di[eë]nt(?:s|es|en|i)?|ingredienser|ingredience|zutaten|sk[lł]adniki|suroviny|hozzávalók|ainekset|` +
		`malzemeler|ингредиенты|продукты|інгредієнти|υλικά|υλικα|συστατικά|材料|재료|` +
		`(?:what )?you(?:['’]ll| will)? need|il vous faut|benodigdheden`
	stepWords = `instructions?|directions?|method|steps|pr[eé]paration|procedure|how to (?:make|cook|prepare)|to make|let['’]s cook|` +
		`[eé]tapes|m[eé]thode|r[eé]alisation|marche à suivre|zubereitung|anleitung|bereiding(?:swijze)?|werkwijze|` +
		`preparaci[oó]n|elaboraci[oó]n|instrucciones|preparazione|procedimento|modo de (?:preparo|fazer)|preparação|` +
		`fremgangsmåte|fremgangsmåde|gör så här|przygotowanie|postup|elkészítés|yapılışı|` +
		`(?:способ |пошаговое )?приготовлени[ея]|пошаговый|εκτέλεση|εκτελεση|μέθοδος|作り方|做法`
	endWords = `notes?|tips?|nutrition(?:al)?|comments?|reviews?|related|share|leave a|you (?:may|might)|more recipes|tags|` +
		`video|print|if you (?:make|enjoyed|like)|did you|astuces?|conseils?|commentaires?|partager|kommentare`
	unitWords = `[kmcd]?[gl]|gr|oz|lbs?|c|t|tsp|tbsp?|cups?|teaspoons?|tablespoons?|grams?|ounces?|pounds?|pints?|quarts?|` +
		`kilograms?|cm|cloves?|pinch(?:es)?|slices?|bunch(?:es)?|sprigs?|prisen?|szczypt\pL|cans?|pieces?|pincées?|gousses?|brins?|c\. ?à\.? ?[sc]|cuill\pL+|tasses?|cas|cac|el|tl|stück|sztuk\pL?|г|мл|шт|ст\. ?л|ч\. ?л|γρ|κ\.[σγ]|φλ`
	amountPattern = `(?:\d|[¼-¾⅐-⅞])`
	wordEnd       = `(?:$|[^\pL])`
)

// The length limits keep the regular expressions away from long text.
const (
	maxHeadingLength    = 100
	maxIngredientLength = 220
)

var (
	ingredientsHeading = regexp.MustCompile(`(?i)^(?:(?:the|les|recipe|main|liste des|list of) )?(?:` + ingredientWords + `)` + wordEnd)
	stepsHeading       = regexp.MustCompile(`(?i)^(?:(?:the|la|les|recipe|cooking) )?(?:` + stepWords + `)` + wordEnd)
	endHeading         = regexp.MustCompile(`(?i)^(?:(?:recipe|cook['’]s|chef['’]s) )?(?:` + endWords + `)` + wordEnd)
	duration           = regexp.MustCompile(`(?i)\d ?(?:min|mn|h\b|hours?|hrs?|heures?)|\b(?:time|temps)\b`)
	servingsPhrase     = regexp.MustCompile(`(?i)\b(?:serves|servings?|yields?|makes|portions?) ?:? ?(?:about )?\d+|` +
		`\d+(?: ?(?:-|–|to|à) ?\d+)? ?(?:servings|portions?|people|persons|personnes|pers\b|parts\b|personen|portionen|порци)`)
	portionsOfFood = regexp.MustCompile(`(?i)^\d+ (?:portions?|servings|parts) \pL`)
	metadataLine   = regexp.MustCompile(`(?i)^(?:(?:prep(?:aration)?|cook(?:ing)?|total|ready in|temps|pr[eé]paration|cuisson|repos|difficult\pL+)` +
		wordEnd + `.{0,25}\d.{0,12}|\d+ ?(?:min\pL*|hours?|hrs?|kcal|calories|comments?|reviews?|votes?)|(?:\d ?x ?)+|metric|imperial|us customary)$`)
	leadingAmount = regexp.MustCompile(`(?i)^(?:` + amountPattern +
		`|(?:an?|one|two|three|four|six|half|few|some|pinch|dash|handful|une?|deux|trois|quelques|pincée|(?:juice|zest|rind|jus|zeste) (?:of|de))` + wordEnd + `)`)
	measurement = regexp.MustCompile(`(?i)` + amountPattern + ` ?(?:` + unitWords + `)` + wordEnd)
	bareAmount  = regexp.MustCompile(`(?i)^` + amountPattern + `(?:[ ,./⁄–-]{0,3}` + amountPattern + `)*(?: ?(?:` + unitWords + `)\.?)?$`)
	bullet      = regexp.MustCompile(`^(?:[•·▪▢□☐◦●✓*–—«»+>-]+ ?|\[[ x]?\] ?)+`)
	stepNumber  = regexp.MustCompile(`(?i)^(?:(?:step|[eé]tape|schritt|stap|paso|шаг) ?\d{1,2}\b ?[.):–-]? ?|\d{1,2}(?: ?[.)]|-)(?: |$))`)
	// cookingVerb starts a sentence in the imperative. Words that also start ingredient names are left out.
	cookingVerb = regexp.MustCompile(`(?i)^(?:add|bake|beat|blend|boil|bring|chop|combine|cook|cover|cut|drain|fold|fry|grease|heat|in a|let|melt|` +
		`mix|peel|place|pour|preheat|put|remove|rinse|saut[eé]|season|serve|sift|simmer|soak|stir|toss|wash|whisk|` +
		`(?:ajout|chauff|coup|[eé]minc|[eé]pluch|enfourn|fouett|laiss|lav|m[eé]lang|pr[eé]chauff|vers)e[rz]|fai(?:re|tes)|mett(?:re|ez)|batt(?:re|ez)|serv(?:ir|ez)|cuire|dans une?)` + wordEnd)
)

// matchesHeading reports whether text is a short line that starts with the words of pattern.
func matchesHeading(pattern *regexp.Regexp, text string) bool {
	return len(text) <= maxHeadingLength && countWords(text) <= 8 && pattern.MatchString(text)
}

func isIngredientsHeading(text string) bool {
	return matchesHeading(ingredientsHeading, text)
}

// isStepsHeading rejects "Preparation: 10 min".
func isStepsHeading(text string) bool {
	return matchesHeading(stepsHeading, text) && !duration.MatchString(text)
}

func isBareAmount(text string) bool {
	return matchesHeading(bareAmount, text)
}

func isBareName(text string) bool {
	return text != "" && !isBareAmount(text) && !isInstruction(text) && !isIngredientsHeading(text) && !isStepsHeading(text)
}

// isMetadata reports whether text gives a yield or a time, or labels a control.
func isMetadata(text string) bool {
	return matchesHeading(metadataLine, text) || matchesHeading(servingsPhrase, text) && !portionsOfFood.MatchString(text)
}

// hasAmount reports whether text reads as an ingredient with an amount.
func hasAmount(text string) bool {
	if len(text) > maxIngredientLength || !hasLetter(text) {
		return false
	}
	isMeasured := leadingAmount.MatchString(text) || (countWords(text) <= 8 && measurement.MatchString(text))
	return isMeasured && !isInstruction(text) && !isMetadata(text)
}

// isInstruction reports whether text reads as a step.
func isInstruction(text string) bool {
	if len(text) > maxIngredientLength {
		return true
	}
	unnumberedText := removePrefix(stepNumber, text)
	if cookingVerb.MatchString(unnumberedText) {
		return true
	}
	if countWords(text) <= 9 {
		return false
	}
	if leadingAmount.MatchString(unnumberedText) {
		// "A" and "One" also start sentences.
		return endsSentence(text) && !strings.ContainsFunc(unnumberedText, unicode.IsNumber)
	}
	return strings.ContainsAny(text, ".!")
}

// removePrefix removes the match of an anchored pattern.
func removePrefix(pattern *regexp.Regexp, text string) string {
	return text[len(pattern.FindString(text[:min(len(text), maxHeadingLength)])):]
}

func findServings(blocks []block) int {
	for _, block := range blocks {
		if len(block.text) <= maxHeadingLength {
			if servings := parseServings(servingsPhrase.FindString(block.text)); servings > 0 {
				return servings
			}
		}
	}
	return 0
}
