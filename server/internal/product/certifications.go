package product

import (
	"slices"

	"punnet/server/internal/locale"
)

type certification struct {
	id        string
	name      locale.Text
	labelTags []string
}

func newUntranslatedName(name string) locale.Text { return locale.Text{EN: name, FR: name} }

// certifications lists the audited schemes that Punnet recognises, with their Open Food Facts
// label tags. Unaudited claims, such as "en:sustainable", are left out on purpose.
var certifications = []certification{
	{"eu-organic", locale.Text{EN: "EU Organic", FR: "Bio européen"}, []string{"en:eu-organic"}},
	{"ab", newUntranslatedName("AB (Agriculture Biologique)"), []string{"fr:ab-agriculture-biologique"}},
	{"usda-organic", newUntranslatedName("USDA Organic"), []string{"en:usda-organic"}},
	{"canada-organic", locale.Text{EN: "Canada Organic", FR: "Biologique Canada"}, []string{"en:canada-organic"}},
	{"soil-association", newUntranslatedName("Soil Association Organic"), []string{"en:soil-association-organic"}},
	{"demeter", newUntranslatedName("Demeter"), []string{"en:demeter"}},
	{
		"fairtrade", locale.Text{EN: "Fairtrade", FR: "Fairtrade/Max Havelaar"},
		[]string{"en:fairtrade-international", "en:max-havelaar"},
	},
	{"fair-for-life", newUntranslatedName("Fair for Life"), []string{"en:fair-for-life"}},
	{"rainforest-alliance", newUntranslatedName("Rainforest Alliance"), []string{"en:rainforest-alliance"}},
	{"msc", locale.Text{EN: "MSC seafood", FR: "Pêche durable MSC"}, []string{"en:sustainable-seafood-msc"}},
	{"asc", locale.Text{EN: "ASC seafood", FR: "Aquaculture ASC"}, []string{"en:responsible-aquaculture-asc"}},
	{
		"rspo", locale.Text{EN: "RSPO palm oil", FR: "Huile de palme RSPO"},
		[]string{"en:roundtable-on-sustainable-palm-oil"},
	},
	{"fsc", locale.Text{EN: "FSC paper", FR: "Papier FSC"}, []string{"en:fsc"}},
	{"pefc", locale.Text{EN: "PEFC paper", FR: "Papier PEFC"}, []string{"en:pefc"}},
	{"b-corp", newUntranslatedName("B Corp"), []string{"en:certified-b-corporation"}},
	{"label-rouge", newUntranslatedName("Label Rouge"), []string{"fr:label-rouge"}},
	{"agri-ethique", newUntranslatedName("Agri-Éthique France"), []string{"fr:agri-ethique-france"}},
}

// ListCertificationIDs returns the recognised certifications among Open Food Facts label tags.
func ListCertificationIDs(labelTags []string) []string {
	ids := []string{}
	for _, certification := range certifications {
		if slices.ContainsFunc(certification.labelTags, func(tag string) bool { return slices.Contains(labelTags, tag) }) {
			ids = append(ids, certification.id)
		}
	}
	return ids
}

// ListCertificationNames returns the display names of the product's certifications.
func (p Product) ListCertificationNames(language locale.Language) []string {
	names := []string{}
	for _, certification := range certifications {
		if slices.Contains(p.CertificationIDs, certification.id) {
			names = append(names, certification.name.In(language))
		}
	}
	return names
}
