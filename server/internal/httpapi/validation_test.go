package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/account"
	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/locale"
)

func TestValidationNamesFieldAndRule(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")

	for expectedMessage, body := range map[string]apitest.JSON{
		"“displayName” can’t be empty.":                 {"displayName": ""},
		"“displayName” can have at most 40 characters.": {"displayName": strings.Repeat("a", 41)},
		"“units” must be one of: metric, imperial.":     {"units": "nautical"},
		"“region” has the wrong type or format.":        {"region": 7},
	} {
		assert.Equal(t, expectedMessage, client.Patch("/me", body).RequireError(http.StatusBadRequest, "invalid_field"))
	}
}

func TestValidationNamesMissingField(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewAnonymousClient().Post("/auth/email", apitest.JSON{})

	assert.Equal(t, "“email” is required.", response.RequireError(http.StatusBadRequest, "invalid_field"))
}

func TestErrorUsesLanguageOfUser(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignInWithSettings("shopper@example.com", account.InitialSettings{Language: locale.French})

	message := client.Patch("/me", apitest.JSON{"displayName": " "}).RequireError(http.StatusBadRequest, "empty_display_name")

	assert.Equal(t, "Saisissez un nom de 1 à 40 caractères.", message)
}

func TestMalformedJSONIsRejected(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")

	client.Patch("/me", []byte(`{"displayName":`)).RequireError(http.StatusBadRequest, "malformed_json")
}

func TestBodyOverOneMegabyteIsRejected(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")

	response := client.Patch("/me", apitest.JSON{"displayName": strings.Repeat("a", 1<<20)})

	assert.Equal(t, "The request is larger than the limit of 1 MB.", response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large"))
}

func TestNULInBodyIsRejected(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")

	client.Patch("/me", apitest.JSON{"displayName": "a\x00b"}).RequireError(http.StatusBadRequest, "unstorable_text")
}

func TestTextThatSpellsNULEscapeIsKept(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")

	response := client.Patch("/me", apitest.JSON{"displayName": `\u0000`})

	assert.Equal(t, `\u0000`, apitest.Decode[generated.User](response).DisplayName)
}

func TestMissingTokenIsUnauthorizedBeforeValidation(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	client.Patch("/me", []byte("{")).RequireError(http.StatusUnauthorized, "not_signed_in")
}
