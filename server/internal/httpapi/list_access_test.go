package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/api"
	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

// accessCase is a valid call of one route. Placeholders in braces are filled in by prepareList.
type accessCase struct {
	route         string
	body          string
	partnerStatus int
	ownerStatus   int
}

var accessCases = []accessCase{
	{"GET /lists/{listId}", "", 200, 200},
	{"PATCH /lists/{listId}", `{"name":"Party"}`, 200, 200},
	{"DELETE /lists/{listId}", "", 403, 204},
	{"POST /lists/{listId}/analyse", "", 200, 200},
	{"POST /lists/{listId}/items", `{"id":"{newId}","text":"rice"}`, 201, 201},
	{"PATCH /lists/{listId}/items/{itemId}", `{"purchased":true}`, 200, 200},
	{"DELETE /lists/{listId}/items/{itemId}", `{"changedAt":"2027-01-01T00:00:00Z"}`, 204, 204},
	{"POST /lists/{listId}/items/{itemId}/merge", `{"mutationId":"{newId}","sourceItemId":"{duplicateId}"}`, 200, 200},
	{"POST /lists/{listId}/items/{itemId}/buy-again", `{"id":"{newId}"}`, 201, 201},
	{"POST /lists/{listId}/clear-purchased", `{"itemIds":["{itemId}"]}`, 204, 204},
	{"POST /lists/{listId}/restore-items", `{"itemIds":["{itemId}"]}`, 204, 204},
	{"GET /lists/{listId}/swap-options", "", 200, 200},
	{"POST /lists/{listId}/swaps", `{"id":"{newId}","itemId":"{itemId}","foodId":"dry-lentils"}`, 201, 201},
	{"DELETE /lists/{listId}/swaps/{swapId}", "", 204, 204},
	{"POST /lists/{listId}/swap-plans", `{"id":"{newId}","swaps":[{"id":"{newId}","itemId":"{itemId}","foodId":"dry-lentils"}]}`, 201, 201},
	{"DELETE /lists/{listId}/swap-plans/{planId}", "", 204, 204},
	{"POST /lists/{listId}/invites", "", 201, 201},
	{"POST /lists/{listId}/leave", "", 204, 403},
	{"DELETE /lists/{listId}/members/{userId}", "", 403, 204},
}

// prepareList creates a list with everything that the cases refer to, and returns the values of their placeholders.
func prepareList(owner, partner, formerMember *apitest.Client) *strings.Replacer {
	listPath := createList(owner)
	shareList(owner, partner, listPath)
	shareList(owner, formerMember, listPath)
	formerMember.Post(listPath+"/leave", nil).RequireSuccess()
	addBeef := func() generated.ListItem { return addListItem(owner, listPath, "ground beef 500 g") }
	item, planID, swapID := addBeef(), uuid.NewString(), uuid.NewString()
	swap := apitest.JSON{"id": swapID, "itemId": addBeef().ID, "foodId": "dry-lentils"}
	owner.Post(listPath+"/swap-plans", apitest.JSON{"id": planID, "swaps": []any{swap}}).RequireSuccess()
	return strings.NewReplacer(
		"{listId}", item.ListID.String(), "{itemId}", item.ID.String(), "{duplicateId}", addBeef().ID.String(),
		"{swapId}", swapID, "{planId}", planID, "{userId}", partner.User.ID.String(), "{newId}", uuid.NewString())
}

func TestListRoutesAnswerByRole(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, partner := server.SignIn("owner@example.com"), server.SignIn("partner@example.com")
	formerMember, nonMember := server.SignIn("former@example.com"), server.SignIn("stranger@example.com")

	for _, testCase := range accessCases {
		method, path, _ := strings.Cut(testCase.route, " ")
		callRoute := func(client *apitest.Client, values *strings.Replacer) int {
			return client.Send(method, values.Replace(path), []byte(values.Replace(testCase.body))).Status
		}
		values := prepareList(owner, partner, formerMember)
		statuses := []int{
			callRoute(server.NewAnonymousClient(), values),
			callRoute(nonMember, values),
			callRoute(formerMember, values),
			callRoute(partner, values),
			callRoute(owner, prepareList(owner, partner, formerMember)),
		}
		expected := []int{http.StatusUnauthorized, http.StatusNotFound, http.StatusNotFound, testCase.partnerStatus, testCase.ownerStatus}
		assert.Equal(t, expected, statuses, testCase.route)
	}
}

func TestAccessCasesCoverEveryListRoute(t *testing.T) {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var expected, covered []string
	for path, pathItem := range contract.Paths.Map() {
		for method := range pathItem.Operations() {
			if strings.HasPrefix(path, "/lists/") {
				expected = append(expected, method+" "+path)
			}
		}
	}
	for _, testCase := range accessCases {
		covered = append(covered, testCase.route)
	}

	assert.ElementsMatch(t, expected, covered)
}
