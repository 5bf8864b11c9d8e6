package httpapi

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"punnet/server/api"
	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/guide"
	"punnet/server/internal/locale"
)

func TestEveryCatalogFoodHasValidGuideInEachRegion(t *testing.T) {
	t.Parallel()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	service, err := guide.NewService(nil, nil, nil)
	require.NoError(t, err)

	for region, language := range map[string]locale.Language{"US": locale.English, "CA": locale.French, "GB": locale.English, "FR": locale.French} {
		user := account.User{Region: region, Language: language}
		for _, food := range catalog.Load().ListFoods() {
			composed, err := service.ComposeGuide(user, guide.Record{FoodID: food.ID, Region: region})
			require.NoError(t, err)
			converted := toAPIGuide(composed, user.GetLocale())
			encoded, err := json.Marshal(converted)
			require.NoError(t, err)
			var decoded any
			require.NoError(t, json.Unmarshal(encoded, &decoded))

			require.NoError(t, contract.Components.Schemas["Guide"].Value.VisitJSON(decoded), food.ID)
			require.GreaterOrEqual(t, len(converted.Actions), 3, food.ID)
			for _, note := range slices.Concat(converted.ConcernBrands, converted.GoodBrands) {
				require.NotEmpty(t, note.Sources, note.Brand)
			}
		}
	}
}
