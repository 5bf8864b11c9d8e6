package knowledge_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/guide/knowledge"
)

func loadConcernBrands(t *testing.T, concernsYAML, region string) []string {
	base, err := knowledge.LoadFS(fstest.MapFS{
		"certifications.yaml":   {Data: []byte("[]")},
		"brands/concerns.yaml":  {Data: []byte(concernsYAML)},
		"brands/positives.yaml": {Data: []byte("[]")},
		"seasons.yaml":          {Data: []byte("{}")},
	})
	require.NoError(t, err)
	var brands []string
	for _, note := range knowledge.FilterBrandNotes(base.Concerns, []string{"tea"}, region) {
		brands = append(brands, note.Brand)
	}
	return brands
}

func TestLoadDropsNotesWithoutWebSource(t *testing.T) {
	brands := loadConcernBrands(t, `
- {brand: Sourced, categories: [tea], regions: [US], sources: [{url: 'https://report.example/a'}]}
- {brand: Unsourced, categories: [tea], regions: [US], sources: []}
- {brand: Script, categories: [tea], regions: [US], sources: [{url: 'javascript:void(0)'}]}`, "US")

	assert.Equal(t, []string{"Sourced"}, brands)
}

func TestNotesAreNewestFirstAndGroupedByReport(t *testing.T) {
	brands := loadConcernBrands(t, `
- {brand: Undated, categories: [tea], regions: [US], sources: [{url: 'https://report.example/a'}]}
- {brand: A, year: 2021, categories: [tea], regions: [US], sources: [{url: 'https://report.example/b'}]}
- {brand: B, year: 2021, categories: [tea], regions: [US], sources: [{url: 'https://report.example/c'}]}
- {brand: C, year: 2021, categories: [tea], regions: [US], sources: [{url: 'https://report.example/b'}]}
- {brand: Newest, year: 2024, categories: [tea], regions: [US], sources: [{url: 'https://report.example/d'}]}`, "US")

	assert.Equal(t, []string{"Newest", "A", "C", "B", "Undated"}, brands)
}

func TestOtherRegionGetsGlobalNotesOnly(t *testing.T) {
	brands := loadConcernBrands(t, `
- {brand: Local, categories: [tea], regions: [US], sources: [{url: 'https://report.example/a'}]}
- {brand: Global, categories: [tea], regions: [GLOBAL], sources: [{url: 'https://report.example/b'}]}`, "JP")

	assert.Equal(t, []string{"Global"}, brands)
}
