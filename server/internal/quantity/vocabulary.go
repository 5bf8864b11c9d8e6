package quantity

import "strings"

// Every word in this file is folded: lower case, without accents.

// unitsByWord maps each one-word spelling of a unit, in English and French, to the unit.
var unitsByWord = invertSpellings(map[Unit]string{
	Milligram:    "mg milligram milligrams milligramme milligrammes",
	Gram:         "g gr grs gm gms gram grams gramme grammes",
	Kilogram:     "kg kgs kilo kilos kilogram kilograms kilogramme kilogrammes",
	Ounce:        "oz ozs ounce ounces once onces",
	Pound:        "lb lbs pound pounds livre livres",
	Milliliter:   "ml mls milliliter milliliters millilitre millilitres",
	Centiliter:   "cl centiliter centiliters centilitre centilitres",
	Deciliter:    "dl deciliter deciliters decilitre decilitres",
	Liter:        "l lt ltr ltrs liter liters litre litres",
	Teaspoon:     "t tsp tsps tspn teasp teaspoon teaspoons teaspoonful teaspoonfuls teaspoonsful cc cac",
	Dessertspoon: "dsp dstspn dessertspoon dessertspoons dessertspoonful",
	Tablespoon: "tb tbs tbl tbls tbsp tbsps tblsp tablespoon tablespoons tablespoonful tablespoonfuls tablespoonsful " +
		"spoonful spoonfuls cs cas cuillere cuilleres cuiller cuillers cuilleree cuillerees cuil cuill",
	FluidOunce: "floz",
	Cup:        "c cup cups cupful cupfuls tasse tasses",
	Pint:       "pt pts pint pints pinte pintes",
	Quart:      "qt qts quart quarts",
	Gallon:     "gal gals gallon gallons",
	Bag:        "bag bags sac sacs",
	Bottle:     "bottle bottles btl bouteille bouteilles flacon flacons",
	Box:        "box boxes",
	Can:        "can cans tin tins boite boites bte btes canette canettes cannette cannettes conserve conserves",
	Carton:     "carton cartons brique briques",
	Container:  "container containers contenant contenants",
	Envelope:   "envelope envelopes",
	Jar:        "jar jars bocal bocaux",
	Package:    "package packages pack packs packet packets pkg pkgs pkt pkts pk paquet paquets pqt",
	Pot:        "pot pots",
	Punnet:     "punnet punnets barquette barquettes casseau casseaux",
	Sachet:     "sachet sachets",
	Tub:        "tub tubs",
	Tube:       "tube tubes",
	Bar:        "bar bars tablette tablettes plaquette plaquettes",
	Block:      "block blocks bloc blocs",
	Bulb:       "bulb bulbs bulbe bulbes",
	Bunch:      "bunch bunches botte bottes bouquet bouquets grappe grappes",
	Clove:      "clove cloves gousse gousses",
	Cube:       "cube cubes",
	Dash:       "dash dashes trait traits",
	Drop:       "drop drops goutte gouttes",
	Ear:        "ear ears epi epis",
	Glass:      "glass glasses verre verres",
	Handful:    "handful handfuls poignee poignees",
	Head:       "head heads tete tetes",
	Knob:       "knob knobs",
	Leaf:       "leaf leaves feuille feuilles",
	Loaf:       "loaf loaves miche miches",
	Piece:      "piece pieces pc pcs morceau morceaux",
	Pinch:      "pinch pinches pincee pincees",
	Rasher:     "rasher rashers",
	Rib:        "rib ribs",
	Roll:       "roll rolls rouleau rouleaux",
	Scoop:      "scoop scoops",
	Sheet:      "sheet sheets",
	Slice:      "slice slices tranche tranches rondelle rondelles",
	Splash:     "splash splashes",
	Sprig:      "sprig sprigs brin brins",
	Stalk:      "stalk stalks branche branches tige tiges",
	Stick:      "stick sticks baton batons",
})

// frenchSpoonsByWord maps the last word of "cuillère à soupe" or "c. à s." to the spoon.
var frenchSpoonsByWord = invertSpellings(map[Unit]string{
	Tablespoon: "s soupe table", Teaspoon: "c cafe the t", Dessertspoon: "dessert",
})

var frenchSpoonWords = newWordSet("c cu cuil cuill cuiller cuillers cuillere cuilleres cuilleree cuillerees")

var numbersByWord = map[string]float64{
	"one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9, "ten": 10,
	"eleven": 11, "twelve": 12, "fifteen": 15, "twenty": 20, "half": 0.5,
	"un": 1, "une": 1, "deux": 2, "trois": 3, "quatre": 4, "cinq": 5, "sept": 7, "huit": 8, "neuf": 9, "dix": 10,
	"onze": 11, "douze": 12, "quinze": 15, "vingt": 20, "demi": 0.5, "demie": 0.5,
}

// multipliersByWord holds the words that multiply the number before them, as in "2 dozen".
var multipliersByWord = map[string]float64{
	"dozen": 12, "doz": 12, "douzaine": 12, "douzaines": 12, "dizaine": 10, "vingtaine": 20, "couple": 2,
	"half": 0.5, "demi": 0.5, "demie": 0.5,
}

var (
	approximationWords = newWordSet("about approx approximately around roughly at least up to scant generous environ env ~")
	rangeWords         = newWordSet("- to or a ou")
	linkWords          = newWordSet("of de d du des")
	lengthWords        = newWordSet(`cm mm m in inch inches " centimeter centimeters centimetre centimetres po pouce pouces`)
	countWords         = newWordSet("ct count")
	// vagueWords follow an "a" or "un" that is not a count.
	vagueWords = newWordSet("little few bit lot good generous touch drizzle squeeze sprinkle sprinkling selection mix " +
		"mixture peu filet soupcon zeste")
	// unitAdjectives stand between a number and its unit, as in "1 heaped tsp".
	unitAdjectives = newWordSet("small sm medium med large lg big little extra very good generous scant heaped heaping " +
		"level rounded packed firmly lightly loosely tightly full whole thin thick fat size sized long wide fresh thumb " +
		"petit petite petits petites gros grosse grosses grand grande grands grandes bon bonne bonnes belle belles " +
		"beau beaux fine fines")
	// frenchUnitAdjectives follow a unit, as in "1 cuillère rase".
	frenchUnitAdjectives = newWordSet("rase rases bombee bombees pleine pleines fine fines epaisse epaisses")
	// labelWords precede a number that is a label, as in "size 4".
	labelWords = newWordSet("size taille type no n number numero stage age omega factor spf indice for pour serves " +
		"page step aisle of de and et or ou to a in en # $ € £ ° / & + x")
	// extractWords precede "of 2 lemons".
	extractWords = newWordSet("juice zest zests rind peel seeds pulp flesh leaves kernels jus zeste zestes pulpe")
)

// unitsWithoutNumber can start a line with neither a number nor "of", as in "pinch salt".
var unitsWithoutNumber = map[Unit]bool{
	Pinch: true, Dash: true, Splash: true, Handful: true, Bunch: true, Sprig: true, Knob: true, Piece: true,
	Punnet: true, Package: true,
}

// foodsBySuffixUnit holds the units that can follow a name, as in "2 garlic
// cloves", with the word that the name must contain, if any.
var foodsBySuffixUnit = map[Unit]string{
	Clove: "garlic", Bulb: "garlic", Rib: "celery", Stick: "celery", Stalk: "", Sprig: "", Slice: "", Rasher: "",
}

// namesStartingWithNumber holds the first two words of names whose number is not an amount.
var namesStartingWithNumber = newPhraseSet(
	"5 spice, five spice, 7 spice, seven spice, 4 epices, quatre epices, 5 epices, cinq epices, 5 baies, cinq baies, " +
		"quatre quarts, 7 up, seven up, 1000 island, 3 musketeers, 3 bean, three bean, 5 bean, five bean, " +
		"15 bean, 4 cheese, four cheese, three cheese, 4 fromages, quatre fromages, 7 grain, 9 grain, 10 grain, " +
		"12 grain, seven grain, 9 volt, 9 v, half and, half &, half n, half half, half fat, demi ecreme, demi sel, " +
		"demi glace, demi sec, demi creme")

// namesStartingWithUnit holds the first two words of names whose first word is not a unit.
var namesStartingWithUnit = newPhraseSet(
	"rib eye, rib eyes, rib roast, rib steak, rib steaks, rib chops, cube steak, cube steaks, pot roast, pot pie, " +
		"pot pies, pot noodle, pot noodles, pot stickers, pot au, can opener, bottle opener, bottle brush, tin foil, " +
		"glass noodles, glass cleaner, bar soap, ear buds, ear plugs, t bone, c batteries, cup cakes, leaf lettuce, " +
		"bouquet garni, bouquets garnis, sac poubelle, sacs poubelle, sacs poubelles, sac congelation, sacs congelation, " +
		"loaf cake, roll on, sheet cake, rib of")

// namesEndingWithUnit holds the names whose second word is not a unit.
var namesEndingWithUnit = newPhraseSet("petit pot, petits pots")

func invertSpellings(spellingsByUnit map[Unit]string) map[string]Unit {
	units := map[string]Unit{}
	for unit, spellings := range spellingsByUnit {
		for spelling := range strings.FieldsSeq(spellings) {
			units[spelling] = unit
		}
	}
	return units
}

func newWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

func newPhraseSet(phrases string) map[[2]string]bool {
	set := map[[2]string]bool{}
	for phrase := range strings.SplitSeq(phrases, ", ") {
		first, second, _ := strings.Cut(phrase, " ")
		set[[2]string{first, second}] = true
	}
	return set
}
