package catalog_test

import "testing"

func TestMatchSkipsBrandOrNoteAfterEnglishName(t *testing.T) {
	assertMatches(t, "en-GB", map[string]string{
		"coffee Lavazza": "ground-coffee", "Coffee Lavazza": "ground-coffee", "milk tesco": "semi-skimmed-milk",
		"milk (Tesco)": "semi-skimmed-milk", "lamb mince 500g Lidl": "ground-lamb", "olive oil Puget": "olive-oil",
		"eggs DON'T FORGET": "egg", "chicken thighs asap": "chicken-thigh", "Rice Cooker": "", "Burger King": "",
		"beef Hula Hoops": "", "strawberry Nerds": "",
	})
}

func TestMatchExpandsAbbreviations(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"chx breast": "chicken-breast", "grnd turkey": "ground-turkey", "cukes": "cucumber", "cauli": "cauliflower",
		"strawbs": "strawberry", "tinned toms": "canned-tomatoes", "bog roll": "toilet-paper",
	})
	assertMatches(t, "fr-FR", map[string]string{"champis": "mushroom", "pdt": "potato", "acheter du beurre": "butter"})
}

func TestMatchReadsFlavorAfterProduct(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"milk oat": "oat-milk", "juice orange": "orange-juice", "soup chicken": "chicken-soup", "ice cream vanilla": "ice-cream",
		"milk chocolate": "milk-chocolate", "juice oranges": "orange", "yogurt maker": "",
	})
}

func TestMatchNeverTakesCannedFishOrMeatForFresh(t *testing.T) {
	assertMatches(t, "en-GB", map[string]string{"tinned fish": "canned-tuna", "tin of fish": "canned-tuna", "canned meat": "luncheon-meat"})
	assertMatches(t, "fr-FR", map[string]string{"poisson en boîte": "canned-tuna"})
}

func TestMatchNeverTakesFrenchObjectForItsNamesake(t *testing.T) {
	assertMatches(t, "fr-FR", map[string]string{
		"pomme de pin": "", "pomme d'arrosoir": "", "pâte à modeler": "", "huile de vidange": "", "boîte à oeufs": "",
		"eau de Cologne": "perfume", "lapin en chocolat": "chocolate-truffle", "pignons de pin": "pine-nut",
	})
}

func TestMatchCountsPattiesOfGroundBeef(t *testing.T) {
	assertMatches(t, "fr-FR", map[string]string{"4 steaks hachés": "beef-burger", "500 g de steak haché": "ground-beef"})
}

func TestMatchReadsLoneEmoji(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{"🍌": "banana", "🥑 x3": "avocado", "2 🥛": "semi-skimmed-milk", "🎁": ""})
	assertMatches(t, "fr-FR", map[string]string{"🍇": "grape"})
}
