package knowledge

import (
	"cmp"
	"slices"

	"punnet/server/internal/catalog"
)

// OrganicID stands, in a list of certification ids, for every organic label.
const OrganicID = "organic"

const globalRegion = "GLOBAL"

// FindTopicOfFood returns the topic that covers food, or nil.
func (b *Base) FindTopicOfFood(food *catalog.Food) *Topic {
	return cmp.Or(b.topicByFoodID[food.ID], b.topicByFamilyID[food.Family.ID])
}

// FindTopicByName returns the topic with that name or alias in either language, or nil.
func (b *Base) FindTopicByName(name string) *Topic {
	return b.topicByName[catalog.NormalizeName(name)]
}

// ListCertifications returns the labels among ids that are found in region, in the order of ids.
func (b *Base) ListCertifications(ids []string, region string) []Certification {
	var found []Certification
	for _, id := range ids {
		for _, certification := range b.Certifications {
			isNamed := certification.ID == id || (id == OrganicID && certification.IsOrganic && !slices.Contains(ids, certification.ID))
			if isNamed && coversRegion(certification.Regions, region) {
				found = append(found, certification)
			}
		}
	}
	return found
}

// FilterBrandNotes returns the notes in any of categories whose brand is sold in region.
func FilterBrandNotes(notes []BrandNote, categories []string, region string) []BrandNote {
	var found []BrandNote
	for _, note := range notes {
		isInCategory := slices.ContainsFunc(note.Categories, func(category string) bool { return slices.Contains(categories, category) })
		if isInCategory && coversRegion(note.Regions, region) {
			found = append(found, note)
		}
	}
	return found
}

// ListURLs returns each link that a guide can show, sorted and without duplicates.
func (b *Base) ListURLs() []string {
	var urls []string
	for _, certification := range b.Certifications {
		urls = append(urls, certification.URL)
	}
	for _, note := range slices.Concat(b.Concerns, b.Positives) {
		for _, source := range note.Sources {
			urls = append(urls, source.URL)
		}
	}
	slices.Sort(urls)
	return slices.Compact(urls)
}

func coversRegion(regions []string, region string) bool {
	return slices.Contains(regions, region) || slices.Contains(regions, globalRegion)
}
