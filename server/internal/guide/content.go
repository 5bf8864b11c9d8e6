package guide

import (
	"cmp"
	"slices"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/guide/knowledge"
	"punnet/server/internal/locale"
)

// Content is a guide to one food for one region. Its texts are in every language.
type Content struct {
	Summary locale.Text
	// Drivers is nil for a food without a topic.
	Drivers *locale.Text
	// Serving is nil for a household good.
	Serving      *Portion
	ServingLabel locale.Text
	// Comparison is heaviest first, and empty if there is nothing to compare with.
	Comparison     []Portion
	WiderImpacts   []knowledge.WiderImpact
	Actions        []knowledge.Action
	Certifications []knowledge.Certification
	SeasonMonths   []int
	Concerns       []knowledge.BrandNote
	Positives      []knowledge.BrandNote
}

// Portion is a mass of a food with its footprint.
type Portion struct {
	Food *catalog.Food
	footprint.Figures
}

// composeContent takes the advice from the food's topic or, without one, from its catalog family.
func (s *Service) composeContent(food *catalog.Food, region string, exclusions []catalog.Exclusion) Content {
	topic := s.knowledge.FindTopicOfFood(food)
	var drivers *locale.Text
	if topic != nil {
		drivers = &topic.Drivers
	} else {
		topic = buildFamilyTopic(food)
	}

	content := Content{
		Summary:        topic.Summary,
		Drivers:        drivers,
		WiderImpacts:   topic.WiderImpacts,
		Actions:        filterActions(topic.Actions, exclusions),
		Certifications: s.knowledge.ListCertifications(topic.CertificationIDs, region),
		SeasonMonths:   s.knowledge.Seasons[food.ID][region],
		Concerns:       knowledge.FilterBrandNotes(s.knowledge.Concerns, topic.EvidenceCategories, region),
		Positives:      knowledge.FilterBrandNotes(s.knowledge.Positives, topic.EvidenceCategories, region),
	}
	if topic.Serving != nil {
		content.Serving, content.ServingLabel = new(buildPortion(food, topic.Serving)), topic.Serving.Label
		content.Comparison = s.compareServings(food, topic, exclusions)
	}
	return content
}

func filterActions(actions []knowledge.Action, exclusions []catalog.Exclusion) []knowledge.Action {
	return slices.DeleteFunc(slices.Clone(actions), func(action knowledge.Action) bool {
		return slices.ContainsFunc(action.Contains, func(exclusion catalog.Exclusion) bool { return slices.Contains(exclusions, exclusion) })
	})
}

func (s *Service) compareServings(subject *catalog.Food, topic *knowledge.Topic, exclusions []catalog.Exclusion) []Portion {
	portions := []Portion{buildPortion(subject, topic.Serving)}
	for _, foodID := range topic.ComparedFoodIDs {
		if food := s.catalog.GetFood(foodID); food != subject && !food.ContainsAny(exclusions) {
			portions = append(portions, buildPortion(food, topic.Serving))
		}
	}
	if len(portions) == 1 {
		return nil
	}
	slices.SortStableFunc(portions, func(a, b Portion) int { return cmp.Compare(b.TotalCO2Kg, a.TotalCO2Kg) })
	return portions
}

func buildPortion(food *catalog.Food, serving *knowledge.Serving) Portion {
	mass := footprint.Mass{Kg: serving.GetGrams(food.ID) / 1000}
	return Portion{Food: food, Figures: *footprint.NewFigures(food.Agribalyse.GetCO2Kg(), mass)}
}
