package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

func TestUpdateUserNormalizesValues(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")

	response := client.Patch("/me", apitest.JSON{"displayName": "  Ana \n Lee ", "region": "uk", "exclusions": []string{"soy", "egg", "soy"}})

	user := apitest.Decode[generated.User](response)
	assert.Equal(t, "Ana Lee", user.DisplayName)
	assert.Equal(t, "GB", user.Region)
	assert.Equal(t, []generated.Exclusion{"egg", "soy"}, user.Exclusions)
}

func TestUpdateUserKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")
	client.Patch("/me", apitest.JSON{"exclusions": []string{"meat"}}).RequireSuccess()

	client.Patch("/me", apitest.JSON{"region": "FR"}).RequireSuccess()

	assert.Equal(t, []generated.Exclusion{"meat"}, apitest.Decode[generated.User](client.Get("/me")).Exclusions)
}

func TestUpdateUserClearsExclusions(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")
	client.Patch("/me", apitest.JSON{"exclusions": []string{"meat"}}).RequireSuccess()

	response := client.Patch("/me", apitest.JSON{"exclusions": []string{}})

	assert.Empty(t, apitest.Decode[generated.User](response).Exclusions)
}

func TestUpdateUserRejectsInvalidValues(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")

	for expectedCode, body := range map[string]apitest.JSON{
		"empty_display_name": {"displayName": "   "},
		"unknown_region":     {"region": "ZZ"},
		"unknown_time_zone":  {"timeZone": "Mars/Olympus"},
	} {
		client.Patch("/me", body).RequireError(http.StatusBadRequest, expectedCode)
	}
}
