package httpapi_test

import (
	"github.com/google/uuid"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

// createList returns the path of a new list.
func createList(owner *apitest.Client) string {
	id := uuid.NewString()
	owner.Post("/lists", apitest.JSON{"id": id, "name": "Weekly shop"}).RequireSuccess()
	return "/lists/" + id
}

func getList(client *apitest.Client, listPath string) generated.ShoppingList {
	return apitest.Decode[generated.ShoppingList](client.Get(listPath))
}

func addListItem(client *apitest.Client, listPath, text string) generated.ListItem {
	return apitest.Decode[generated.ListItem](client.Post(listPath+"/items", apitest.JSON{"id": uuid.New(), "text": text}))
}

func formatItemPath(item generated.ListItem) string {
	return "/lists/" + item.ListID.String() + "/items/" + item.ID.String()
}

func createInviteCode(client *apitest.Client, listPath string) string {
	return apitest.Decode[generated.Invite](client.Post(listPath+"/invites", nil)).Code
}

func shareList(owner, partner *apitest.Client, listPath string) {
	partner.Post("/invites/"+createInviteCode(owner, listPath)+"/join", nil).RequireSuccess()
}
