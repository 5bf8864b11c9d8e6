package httpapi

import (
	"punnet/server/internal/footprint"
	"punnet/server/internal/guide"
	"punnet/server/internal/guide/knowledge"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/locale"
)

func toAPIGuideSuggestion(suggestion guide.Suggestion) generated.GuideSuggestion {
	return generated.GuideSuggestion{
		FoodID: suggestion.Food.ID, Title: suggestion.Title, Illustration: suggestion.Food.Illustration, IsFromLists: suggestion.IsFromLists,
	}
}

func toAPIGuideSummary(summary guide.Summary) generated.GuideSummary {
	converted := generated.GuideSummary{
		ID: summary.ID, Query: summary.Query, FoodID: summary.FoodID, Title: summary.Title,
		Illustration: summary.Food.Illustration, Region: summary.Region, CreatedAt: summary.CreatedAt,
	}
	if figures := summary.Food.Agribalyse; figures != nil {
		converted.TypicalCo2Kg = new(figures.GetCO2Kg())
		converted.EcoScore = new(generated.Grade(footprint.GetGrade(figures.GetCO2Kg())))
	}
	return converted
}

func toAPIGuide(source guide.Guide, userLocale locale.Locale) generated.Guide {
	summary, content, food := toAPIGuideSummary(source.Summary), source.Content, source.Summary.Food
	convert := guideConverter{userLocale}
	converted := generated.Guide{
		ID: summary.ID, UserID: source.Summary.UserID, Query: summary.Query, FoodID: summary.FoodID, Title: summary.Title,
		Illustration: summary.Illustration, Region: summary.Region, CreatedAt: summary.CreatedAt,
		TypicalCo2Kg: summary.TypicalCo2Kg, EcoScore: summary.EcoScore,

		FoodName:             food.GetName(userLocale),
		ProxyName:            convert.toOptionalText(food.Proxy),
		Summary:              content.Summary.In(userLocale.Language),
		Drivers:              convert.toOptionalText(content.Drivers),
		Impacts:              toAPIImpacts(footprint.ListImpacts(food, userLocale.Language)),
		WiderImpacts:         mapSlice(content.WiderImpacts, convert.toWiderImpact),
		ActionDetails:        mapSlice(content.Actions, convert.toAction),
		CertificationDetails: mapSlice(content.Certifications, convert.toCertification),
		SeasonMonths:         append([]int{}, content.SeasonMonths...),
		ConcernBrands:        mapSlice(content.Concerns, convert.toBrandNote),
		GoodBrands:           mapSlice(content.Positives, convert.toBrandNote),
	}
	converted.Actions = mapSlice(converted.ActionDetails, func(action generated.GuideAction) string { return action.Title })
	converted.Certifications = mapSlice(converted.CertificationDetails, func(label generated.GuideCertification) string { return label.Name })
	converted.Comparison = mapSlice(content.Comparison, func(portion guide.Portion) generated.ComparedFood {
		return generated.ComparedFood{
			FoodID: portion.Food.ID, Name: portion.Food.GetName(userLocale), Illustration: portion.Food.Illustration,
			Grade: generated.Grade(portion.Grade), MassKg: portion.MassKg, TotalCo2Kg: portion.TotalCO2Kg, IsSubject: portion.Food == food,
		}
	})
	if serving := content.Serving; serving != nil {
		converted.Serving = &generated.GuideServing{Label: content.ServingLabel.In(userLocale.Language), MassKg: serving.MassKg, TotalCo2Kg: serving.TotalCO2Kg}
	}
	return converted
}

// guideConverter converts the knowledge base's bilingual entries to one language.
type guideConverter struct {
	locale.Locale
}

func (c guideConverter) toOptionalText(text *locale.Text) *string {
	return toNullable(getValueOrZero(text).In(c.Language))
}

func (c guideConverter) toWiderImpact(impact knowledge.WiderImpact) generated.WiderImpact {
	return generated.WiderImpact{Kind: generated.WiderImpactKind(impact.Kind), Title: impact.Title.In(c.Language), Detail: impact.Detail.In(c.Language)}
}

func (c guideConverter) toAction(action knowledge.Action) generated.GuideAction {
	return generated.GuideAction{Icon: generated.GuideActionIcon(action.Icon), Title: action.Title.In(c.Language), Detail: action.Detail.In(c.Language)}
}

func (c guideConverter) toCertification(label knowledge.Certification) generated.GuideCertification {
	return generated.GuideCertification{
		ID: label.ID, Name: label.Name.In(c.Language), Tagline: label.Tagline.In(c.Language), Icon: generated.GuideCertificationIcon(label.Icon),
		Verifies: label.Verifies.In(c.Language), DoesNotVerify: label.DoesNotVerify.In(c.Language), URL: label.URL,
	}
}

func (c guideConverter) toBrandNote(note knowledge.BrandNote) generated.BrandNote {
	return generated.BrandNote{
		Brand: note.Brand, Summary: note.Finding.In(c.Language), Year: toNullable(note.Year),
		Sources: mapSlice(note.Sources, func(source knowledge.Source) generated.BrandSource {
			return generated.BrandSource{Title: source.Title, IsTitleDescriptive: source.IsTitleDescriptive, Publisher: source.Publisher, URL: source.URL}
		}),
	}
}
