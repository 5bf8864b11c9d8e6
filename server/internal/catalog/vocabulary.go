package catalog

import "strings"

// Every word in this file is folded: lower case, without accents.

// wordClass is a set of roles that a word can have around the name of a food.
type wordClass uint32

const (
	// classDescriptor does not change which food is meant: "organic", "large".
	classDescriptor wordClass = 1 << iota
	// classPreparation is a descriptor for kitchen work: "chopped".
	classPreparation
	// classPart names a portion of the food beside it: "garlic cloves", "filet de saumon".
	classPart
	// classCut names a cut or shape of meat, whose modifier gives the animal: "tuna steak".
	classCut
	// classGeneric yields to a modifier of the same group: "feta cheese".
	classGeneric
	// classLink joins words without meaning of its own: "de", "of".
	classLink
	classPunctuation
	// classConjunction separates two foods, or two modifiers of one: "or", "and".
	classConjunction
	// classPreposition starts a remark about the food before it: "in brine", "for frying".
	classPreposition
	// classNegation says that the next word is absent: "sans sucre".
	classNegation
	// classMeatFree and classVegan mark an imitation of an animal food.
	classMeatFree
	classVegan
	// classInedible marks a product that is not human food: "dog", "shaving".
	classInedible
	// classCorrected is set on a word whose spelling was corrected.
	classCorrected
	// classNegated is set on the word that a negation, or "free", refers to.
	classNegated

	classSkippable = classDescriptor | classPreparation | classPart | classLink | classPunctuation |
		classNegation | classNegated | classMeatFree | classVegan
)

var classesByWord = mergeWordClasses([]classWords{
	{classDescriptor, `organic large small medium big little mini jumbo giant extra very good best quality fine coarse
		ripe raw whole plain regular natural pure real light lite lean skinny sweet spicy savory savoury smooth crunchy creamy full low reduced less free range added
		unsalted salted unsweetened sweetened boneless skinless seedless bonein skin off unwaxed wild farmed local
		homemade store bought brand value cheap family size sized mild mature sharp strong soft firm hard thick thin
		hot cold warm lukewarm cool chilled iced boiling room temperature optional approx approximately about some any
		more each only too also if needed desired preferably ideally divided total please new young tender assorted mixed
		red green yellow white black brown purple pink golden dark blue original classic style flavored flavoured
		nonfat lowfat fullfat reducedfat halffat wholegrain wholemeal wholewheat unflavored prepared ready made freshly finely roughly coarsely
		thinly thickly lightly well fairtrade sodium asap urgent x g kg ml l oz lb lbs`},
	{classDescriptor, inflectFrench(`bio biologique petit grand moyen gros beau bon fin mur cru entier entiere nature
		allege leger legere doux douce fermier fermiere local rouge vert jaune blanc blanche noir rose chaud froid tiede
		bouillant mou extra facultatif quelque peu bien finement environ maison`) + " grosse grosses belle belles bonne le un une acheter racheter prendre"},
	{classDescriptor, brandWords},
	{classPreparation, `chopped diced sliced grated shredded crushed peeled unpeeled cubed halved quartered trimmed washed
		rinsed drained melted softened beaten whisked sifted sieved toasted roasted grilled pitted stoned seeded deseeded
		cored crumbled torn mashed cut packed thawed defrosted shelled deveined hulled stemmed scrubbed cleaned julienned
		squeezed zested juiced separated blanched boiled steamed fried baked picked shaved slivered snipped cracked bruised ` +
		inflectFrench("emince rape coupe pele epluche fondu battu cisele concasse ecrase egoutte denoyaute decortique presse")},
	{classPart, inflectNoun(`piece slice chunk cube strip wedge segment round ring floret spear tip heart stalk stem stick
		sprig clove bulb head root pod kernel fillet filet yolk zest peel rind flesh pulp shaving curl sliver
		thread strand frond top shell tail claw portion bit ball block bar sheet rasher link pack packet package bottle
		carton tub punnet bunch crown square concentrate selection variety mix blend combination twist end puree tranche morceau gousse brin branche botte tete feuille zeste coeur pave
		dos darne queue bloc boule rondelle lamelle copeau eclat cerneau quartier paquet sachet bouteille brique barquette
		pot bouquet melange assortiment`) + " leaf leaves half halves whites loaf loaves bunches crumbles"},
	{classCut, inflectNoun(`steak chop cutlet rib roast joint loin tenderloin sirloin shoulder leg shank neck breast thigh
		wing drumstick rack belly burger mince meatball nugget escalope medallion cuisse aile epaule cote cotelette roti
		jarret aiguillette boulette brochette`) + " patty patties meat viande"},
	{classGeneric, inflectNoun(`beef pork lamb cheese nut pasta noodle mushroom lettuce salad fish rice bean lentil pea sauce fruit meat
		bread roll wine beer herb spice pepper chili chile chilli squash cabbage melon sausage cereal cookie biscuit cracker
		fromage champignon salade poisson riz haricot viande pain vin pate piment`) + " chilies chillies greens"},
	{classLink, "of de d du des la les a au aux en s"},
	{classPunctuation, ", ( )"},
	{classConjunction, "or and n ou et"},
	{classPreposition, "in on with for from to plus such like as into at per weighing totaling pour avec dans contre"},
	{classNegation, "no without sans non zero"},
	{classMeatFree, "vegetarian veggie meatless meatfree quorn " + inflectFrench("vegetarien vegetarienne vege")},
	{classVegan, "vegan plantbased dairyfree nondairy beyond impossible mock faux simili vegetaux " +
		inflectFrench("vegane vegetal vegetalien vegetalienne")},
	{classInedible, inflectNoun(`dog cat pet puppy kitten hamster parrot aquarium chien chat chiot chaton oiseau
		hand face facial body hair lip shave nappy diaper sun tanning bath shower massage essential scented scent
		motor engine bike cleaning laundry dishwasher washing distilled plastic toy fake grass teatree eucalyptus castor moulea
		solaire demaquillant hydratant hydratante corporel corps visage main levre raser bain douche essentielle moteur
		toux menager javel toilette linge vaisselle demineralisee
		pin arrosoir lavement vidange deneigement modeler fixe patafix boitea`) + " cheveux"},
})

// state is the form in which a food is bought, which can make it another catalog entry.
type state uint8

const (
	stateNone state = iota
	stateFresh
	stateDried
	stateCanned
	stateFrozen
	stateGround
	stateSmoked
	stateCooked
	statePickled
	statePowder
	stateSeed
	stateFlaked
	stateBrewed
)

var statesByWord = invertWordLists(map[state]string{
	stateFresh:   "fresh frais fraiche fraiches",
	stateDried:   "dried dry dehydrated sec secs " + inflectFrench("seche deshydrate"),
	stateCanned:  "canned tinned can cans tin tins jarred conserve conserves boite boites bocal",
	stateFrozen:  "frozen " + inflectFrench("surgele congele"),
	stateGround:  "ground minced " + inflectFrench("moulu hache"),
	stateSmoked:  "smoked " + inflectFrench("fume"),
	stateCooked:  "cooked precooked " + inflectFrench("cuit"),
	statePickled: "pickled",
	statePowder:  "powder powdered granules granulated poudre",
	stateFlaked:  "flake flakes flocon flocons",
	stateBrewed:  "brewed",
	stateSeed:    "seed seeds graine graines",
})

// stemsByIrregularWord holds irregular plurals and spelling variants.
var stemsByIrregularWord = invertWordLists(map[string]string{
	"leaf": "leaves", "loaf": "loaves", "half": "halves", "knife": "knives", "bocal": "bocaux", "vegetal": "vegetaux vegetale vegetales",
	"chili": "chile chiles chilli chillis chilies chillies chilly", "yogurt": "yoghurt yoghurts yoghourt yogourt yogourts",
	"donut": "doughnut doughnuts", "barbecue": "bbq barbeque", "flavor": "flavour flavours", "coloring": "colouring",
	"flavoring": "flavouring", "canned": "tinned", "and": "n", "puree": "puree purees", "saint": "st", "oeuf": "oeufs",
	"aluminum": "aluminium", "whisky": "whiskey", "pita": "pitta pittas", "filo": "phyllo", "choy": "choi", "octopu": "octopuses",
})

// compoundsByWords holds the word pairs that act as one word.
var compoundsByWords = map[[2]string]string{
	{"hot", "dog"}: "hotdog", {"hot", "dogs"}: "hotdogs", {"corn", "dog"}: "corndog", {"corn", "dogs"}: "corndogs",
	{"plant", "based"}: "plantbased", {"dairy", "free"}: "dairyfree", {"non", "dairy"}: "nondairy", {"meat", "free"}: "meatfree",
	{"sans", "viande"}: "meatfree", {"sun", "dried"}: "sundried", {"bone", "in"}: "bonein",
	{"low", "fat"}: "lowfat", {"full", "fat"}: "fullfat", {"reduced", "fat"}: "reducedfat", {"half", "fat"}: "halffat",
	{"black", "eye"}: "blackeyed", {"tea", "tree"}: "teatree", {"moule", "a"}: "moulea", {"boite", "a"}: "boitea",
}

// brandWords are the words of common retailers and grocery brands, which can stand on either side of a name.
const brandWords = `aldi lidl costco kirkland walmart target kroger safeway publix wegmans albertsons trader joe joes sams
	tesco sainsbury sainsburys asda morrisons waitrose coop ocado loblaws sobeys metro iga provigo superstore
	carrefour leclerc auchan intermarche monoprix franprix picard biocoop
	heinz kraft nestle danone yoplait chobani fage activia muller arla lurpak kerrygold anchor tillamook sargento lactel
	lavazza illy folgers starbucks kenco lipton twinings tetley barilla panzani lustucru kellogg kelloggs quaker
	warburtons hovis kingsmill hellmann hellmanns campbell campbells tropicana oatly alpro silk tyson perdue
	cadbury lindt milka walkers lays mccain bonduelle herta bertolli`

// wordsByAbbreviation holds the shortened words of handwritten lists.
var wordsByAbbreviation = invertWordLists(map[string]string{
	"chicken": "chx chix chkn ckn", "ground": "gr grd grnd", "tomatoes": "tom toms", "cucumbers": "cuke cukes",
	"zucchini": "zuke zukes zucc", "broccoli": "broc brocc", "cauliflower": "cauli", "mushrooms": "shrooms mushies",
	"strawberries": "strawbs", "mozzarella": "mozz", "margarine": "marg", "spaghetti": "spag", "yogurt": "yog",
	"chocolate": "choc chocs choccy", "biscuits": "biccies bickies", "frozen": "frz frzn", "organic": "org",
	"chocolat": "choco", "champignons": "champi champis", "clementines": "clem clems", "fromage": "frometon",
	"saucisson": "sauciflard",
})

// toolVerbs start the French name of a tool for a food: "presse-ail", "grille-pain".
var toolVerbs = strings.Fields("coupe presse porte casse vide ouvre chauffe grille lave tire hache moulin rape cuit pese")

// correctlySpelledWords are one edit away from a catalog word, and are no typing errors.
var correctlySpelledWords = strings.Fields(`batter better bitter button paste party flower floor toaster roaster grater
	cooker maker heater beater timer liner cable table stamp beads beach brand break broom chain chair chart cheap cheer chess
	close cloth clover cover paint pants paper plate plant planter poster stick store string sweet sweat sheet shirt
	spare spike spade sauna scale money honor cress dress wafer waiter winter loose lease match march peace pearl pecks
	salon salve creak crime batch belt buffer butler mixer mouse house purse pouch juicer peeler slicer steamer dinner
	lunch supper present poudre poubelle poulie pompe carte cable coude crepon lampe livre verre vitre`)

type classWords struct {
	class wordClass
	words string
}

func mergeWordClasses(lists []classWords) map[string]wordClass {
	classes := map[string]wordClass{}
	for _, list := range lists {
		for text := range strings.FieldsSeq(list.words) {
			classes[text] |= list.class
		}
	}
	return classes
}

func invertWordLists[Key comparable](wordsByKey map[Key]string) map[string]Key {
	keys := map[string]Key{}
	for key, words := range wordsByKey {
		for text := range strings.FieldsSeq(words) {
			keys[text] = key
		}
	}
	return keys
}

// inflectNoun adds the regular plural of each word.
func inflectNoun(words string) string {
	return addSuffixes(words, "", "s", "x")
}

// inflectFrench adds the regular feminine and plurals of each adjective.
func inflectFrench(words string) string {
	return addSuffixes(words, "", "s", "e", "es")
}

func addSuffixes(words string, suffixes ...string) string {
	var inflected strings.Builder
	for text := range strings.FieldsSeq(words) {
		for _, suffix := range suffixes {
			inflected.WriteString(text + suffix + " ")
		}
	}
	return inflected.String()
}
