package catalog

// Group is a broad class of foods. Each has one file in data/foods.
type Group string

// Groups.
const (
	GroupBeef            Group = "beef"
	GroupLamb            Group = "lamb"
	GroupPork            Group = "pork"
	GroupPoultry         Group = "poultry"
	GroupFish            Group = "fish"
	GroupShellfish       Group = "shellfish"
	GroupEgg             Group = "egg"
	GroupMilk            Group = "milk"
	GroupCheese          Group = "cheese"
	GroupButterCream     Group = "butter_cream"
	GroupYogurt          Group = "yogurt"
	GroupPlantMilk       Group = "plant_milk"
	GroupLegumeTofu      Group = "legume_tofu"
	GroupGrainBreadPasta Group = "grain_bread_pasta"
	GroupVegetable       Group = "vegetable"
	GroupFruit           Group = "fruit"
	GroupNutSeed         Group = "nut_seed"
	GroupOil             Group = "oil"
	GroupCoffeeTea       Group = "coffee_tea"
	GroupChocolateSweets Group = "chocolate_sweets"
	GroupBeverage        Group = "beverage"
	GroupCondimentSpice  Group = "condiment_spice"
	GroupPrepared        Group = "prepared"
	GroupNonFood         Group = "non_food"
)

// ListGroups returns every group.
func ListGroups() []Group {
	return []Group{
		GroupBeef, GroupLamb, GroupPork, GroupPoultry, GroupFish, GroupShellfish, GroupEgg, GroupMilk, GroupCheese,
		GroupButterCream, GroupYogurt, GroupPlantMilk, GroupLegumeTofu, GroupGrainBreadPasta, GroupVegetable,
		GroupFruit, GroupNutSeed, GroupOil, GroupCoffeeTea, GroupChocolateSweets, GroupBeverage, GroupCondimentSpice,
		GroupPrepared, GroupNonFood,
	}
}

// Aisle is the section of a shop that holds a food.
type Aisle string

// Aisles. An item that matches no food belongs to AisleOther.
const (
	AisleProduce      Aisle = "produce"
	AisleBakery       Aisle = "bakery"
	AisleMeatFish     Aisle = "meat_fish"
	AisleDairyEggs    Aisle = "dairy_eggs"
	AisleDeli         Aisle = "deli"
	AislePantry       Aisle = "pantry"
	AisleBaking       Aisle = "baking"
	AisleSpicesSauces Aisle = "spices_sauces"
	AisleBreakfast    Aisle = "breakfast"
	AisleSnacks       Aisle = "snacks"
	AisleDrinks       Aisle = "drinks"
	AisleFrozen       Aisle = "frozen"
	AisleHousehold    Aisle = "household"
	AislePersonalCare Aisle = "personal_care"
	AisleBaby         Aisle = "baby"
	AislePets         Aisle = "pets"
	AisleOther        Aisle = "other"
)

// ListAisles returns every aisle, in the default order of a list.
func ListAisles() []Aisle {
	return []Aisle{
		AisleProduce, AisleBakery, AisleMeatFish, AisleDairyEggs, AisleDeli, AislePantry, AisleBaking,
		AisleSpicesSauces, AisleBreakfast, AisleSnacks, AisleDrinks, AisleFrozen, AisleHousehold, AislePersonalCare,
		AisleBaby, AislePets, AisleOther,
	}
}

// Exclusion is a "Never suggest" setting, and the matching diet or allergen tag of a food.
type Exclusion string

// Exclusions. ExclusionFish covers shellfish.
const (
	ExclusionMeat     Exclusion = "meat"
	ExclusionFish     Exclusion = "fish"
	ExclusionDairy    Exclusion = "dairy"
	ExclusionEgg      Exclusion = "egg"
	ExclusionGluten   Exclusion = "gluten"
	ExclusionSoy      Exclusion = "soy"
	ExclusionTreeNuts Exclusion = "tree_nuts"
	ExclusionPeanuts  Exclusion = "peanuts"
	ExclusionSesame   Exclusion = "sesame"
)

// ListExclusions returns every exclusion.
func ListExclusions() []Exclusion {
	return []Exclusion{
		ExclusionMeat, ExclusionFish, ExclusionDairy, ExclusionEgg, ExclusionGluten, ExclusionSoy, ExclusionTreeNuts,
		ExclusionPeanuts, ExclusionSesame,
	}
}

// Dish is a kind of recipe, which decides whether a swap works in it.
type Dish string

// Dishes. DishNone marks a swap that is offered on lists only.
const (
	DishSauce   Dish = "sauce"
	DishPatty   Dish = "patty"
	DishBaking  Dish = "baking"
	DishStirFry Dish = "stir_fry"
	DishSalad   Dish = "salad"
	DishNone    Dish = "none"
)

// ListDishes returns every dish.
func ListDishes() []Dish {
	return []Dish{DishSauce, DishPatty, DishBaking, DishStirFry, DishSalad, DishNone}
}
