package openfoodfacts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/product/openfoodfacts"
)

func TestListRegionsMapsCountryTagsToISOCodes(t *testing.T) {
	record := openfoodfacts.Record{CountryTags: []string{
		"en:united-states", "en:united-kingdom", "en:Scotland", "en:france", "en:germany", "en:canada",
		"en:reunion", "en:trinidad-and-tobago", "en:world", "fr:inconnu",
	}}

	assert.Equal(t, []string{"CA", "DE", "FR", "GB", "RE", "TT", "US"}, record.ListRegions())
}
