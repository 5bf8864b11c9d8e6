package guide

import (
	"cmp"
	"slices"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/guide/knowledge"
	"punnet/server/internal/locale"
)

const referenceGrams = 100

var (
	referenceLabel   = locale.Text{EN: "100\u00a0g", FR: "100\u00a0g"}
	householdSummary = locale.Text{EN: "A few habits make it go further.", FR: "Quelques gestes pour en tirer le meilleur parti."}

	summaryByLargestImpact = map[footprint.ImpactCategory]locale.Text{
		footprint.ImpactIngredients:   {EN: "Its ingredients are the largest part of its footprint.", FR: "Les ingrédients pèsent le plus dans son empreinte."},
		footprint.ImpactPackaging:     {EN: "Packaging is the largest part of its footprint.", FR: "L’emballage pèse le plus dans son empreinte."},
		footprint.ImpactSourcing:      {EN: "Getting it to the shelf is the largest part of its footprint.", FR: "L’acheminement pèse le plus dans son empreinte."},
		footprint.ImpactManufacturing: {EN: "Processing is the largest part of its footprint.", FR: "La transformation pèse le plus dans son empreinte."},
	}

	// groupsWithoutOrganicLabels hold goods that are not farmed, such as wild fish, salt and water.
	groupsWithoutOrganicLabels = []catalog.Group{
		catalog.GroupFish, catalog.GroupShellfish, catalog.GroupCondimentSpice, catalog.GroupBeverage, catalog.GroupNonFood,
	}
)

// buildFamilyTopic stands in for a topic with what the catalog knows: the family's actions,
// and the food's swaps at their equivalent of 100 g.
func buildFamilyTopic(food *catalog.Food) *knowledge.Topic {
	topic := &knowledge.Topic{Summary: householdSummary}
	for _, action := range food.Family.Actions {
		topic.Actions = append(topic.Actions, knowledge.Action{Icon: "leaf", Title: action})
	}
	if !slices.Contains(groupsWithoutOrganicLabels, food.Group) {
		topic.CertificationIDs = []string{knowledge.OrganicID}
	}
	if food.Agribalyse == nil {
		return topic
	}

	impacts := footprint.ListImpacts(food, locale.English)
	largestImpact := slices.MaxFunc(impacts, func(a, b footprint.Impact) int { return cmp.Compare(a.Share, b.Share) })
	topic.Summary = summaryByLargestImpact[largestImpact.Category]
	topic.Serving = &knowledge.Serving{Grams: referenceGrams, Label: referenceLabel, GramsByFood: map[string]float64{}}
	for _, swap := range food.Swaps {
		topic.ComparedFoodIDs = append(topic.ComparedFoodIDs, swap.Target.ID)
		topic.Serving.GramsByFood[swap.Target.ID] = referenceGrams * swap.Ratio
	}
	return topic
}
