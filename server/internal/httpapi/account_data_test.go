package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/identity"
)

type userReference struct {
	TableName  string
	ColumnName string
}

// listUserReferences returns each column that references users, or is named as if it did.
func listUserReferences(t *testing.T, server *apitest.Server) []userReference {
	var references []userReference
	require.NoError(t, server.App.Database.Raw(`
		SELECT conrelid::regclass::text AS table_name, attname::text AS column_name
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
		WHERE confrelid = 'users'::regclass
		UNION
		SELECT table_name::text, column_name::text
		FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
		WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND column_name ~ '(user_id|owner_id|_by)$'`).Scan(&references).Error)
	return references
}

func countRows(t *testing.T, server *apitest.Server, tableName, condition string, values ...any) int64 {
	var rowCount int64
	require.NoError(t, server.App.Database.Table(tableName).Where(condition, values...).Count(&rowCount).Error)
	return rowCount
}

func swapAndBuyBeef(client *apitest.Client, listPath string) {
	item := addListItem(client, listPath, "beef mince 0.5 kg")
	client.Post(listPath+"/swaps", apitest.JSON{"id": uuid.New(), "itemId": item.ID, "foodId": "dry-lentils"}).RequireSuccess()
	client.Patch(formatItemPath(item), apitest.JSON{"purchased": true}).RequireSuccess()
}

// fillAccount writes a row for client in every table with a user reference. client and partner each own a shared list.
func fillAccount(t *testing.T, server *apitest.Server, client, partner *apitest.Client) (ownedListPath, partnerListPath string) {
	ownedListPath, partnerListPath = createList(client), createList(partner)
	shareList(client, partner, ownedListPath)
	shareList(partner, client, partnerListPath)
	for _, listPath := range []string{ownedListPath, partnerListPath} {
		swapAndBuyBeef(client, listPath)
		swapAndBuyBeef(partner, listPath)
	}
	item := addListItem(client, ownedListPath, "Gran’s usual")
	client.Patch(formatItemPath(item), apitest.JSON{"foodId": "black-tea"}).RequireSuccess()
	client.Post("/instacart/link", apitest.JSON{"listId": item.ListID, "lines": []apitest.JSON{{"itemId": item.ID}}}).RequireSuccess()
	client.Put("/me/hidden-swaps/ground-beef/ground-chicken", nil).RequireSuccess()

	productID := uuid.New()
	require.NoError(t, server.App.Database.Exec(
		"INSERT INTO products (id, barcode, name, search_terms) VALUES (?, '2000000000015', 'Oat drink', '')", productID).Error)
	client.Put("/products/"+productID.String()+"/food", apitest.JSON{"foodId": "oat-milk"}).RequireSuccess()
	client.Post("/scans", apitest.JSON{"id": uuid.New(), "source": "search", "productId": productID}).RequireSuccess()

	createGuide(client, "coffee")
	client.Post("/recipes/import", apitest.JSON{"text": "Rice\nIngredients\n200 g rice\n1 onion\nMethod\nBoil the rice with the onion."}).RequireSuccess()
	imageID := uuid.New()
	require.NoError(t, server.App.Recipes.Images.PutObject(t.Context(), "recipe-images/"+imageID.String(), "image/jpeg", []byte("photo")))
	require.NoError(t, server.App.Database.Exec(`
		WITH image AS (INSERT INTO recipe_images VALUES (@image, @user, 'image/jpeg', now()))
		INSERT INTO recipe_imports VALUES (@user, gen_random_uuid(), @image, 'failed', 'no_recipe_in_image', 1, now(), now())`,
		map[string]any{"image": imageID, "user": client.User.ID}).Error)
	signInWithProvider(t, server, identity.Apple, client.User.Email, nil)
	return ownedListPath, partnerListPath
}

func TestDeleteAccountLeavesNothingOfTheUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn("leaving@example.com")
	fillAccount(t, server, client, server.SignIn("partner@example.com"))
	for _, reference := range listUserReferences(t, server) {
		require.NotZero(t, countRows(t, server, reference.TableName, reference.ColumnName+" = ?", client.User.ID), "fillAccount does not cover %v", reference)
	}

	client.Delete("/me").RequireSuccess()
	require.NoError(t, server.App.Recipes.DeleteOrphanedImages(t.Context()))

	tableNames, err := server.App.Database.Migrator().GetTables()
	require.NoError(t, err)
	for _, tableName := range tableNames {
		assert.Zero(t, countRows(t, server, tableName, tableName+"::text ~ ?", client.User.ID.String()+"|leaving@|Gran"), tableName)
	}
	objectCount, err := server.ImageStore.CountObjects()
	require.NoError(t, err)
	assert.Zero(t, objectCount)
}

func TestDeleteAccountKeepsDataOfPartner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, partner := server.SignIn("leaving@example.com"), server.SignIn("partner@example.com")
	ownedListPath, partnerListPath := fillAccount(t, server, client, partner)

	client.Delete("/me").RequireSuccess()

	assert.Equal(t, http.StatusNotFound, partner.Get(ownedListPath).Status)
	assert.Len(t, getList(partner, partnerListPath).Items, 2)
	assert.EqualValues(t, 2, countRows(t, server, "purchases", "user_id = ? AND avoided_co2_kg > 0", partner.User.ID))
	assert.EqualValues(t, 1, countRows(t, server, "purchases", "user_id IS NULL"))
}

func TestDeleteAccountEndsEverySession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn("leaving@example.com"), server.SignIn("leaving@example.com")

	phone.Delete("/me").RequireSuccess()

	tablet.Get("/me").RequireError(http.StatusUnauthorized, "not_signed_in")
}

func TestExportHoldsEachFeatureAndNoOtherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, partner := server.SignIn("shopper@example.com"), server.SignIn("partner@example.com")
	fillAccount(t, server, client, partner)

	export := string(client.Get("/me/export").RequireSuccess().Body)

	for _, expected := range []string{"shopper@example.com", "Weekly shop", "Oat drink", "ground-coffee", "200 g rice", `"apple"`} {
		assert.Contains(t, export, expected)
	}
	assert.NotContains(t, export, "partner@example.com")
	assert.NotContains(t, export, partner.User.ID.String())
}

func TestDeleteExpiredRemovesOldCodesSessionsAndInvites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn("shopper@example.com")
	createInviteCode(client, createList(client))
	requestSignInCode(server)
	apitest.Decode[generated.SignInNonce](client.Post("/auth/nonce", nil))
	server.Clock.Advance(200 * 24 * time.Hour)

	require.NoError(t, server.App.DeleteExpired(t.Context()))

	for _, tableName := range []string{"sign_in_codes", "sessions", "sign_in_nonces", "rate_limit_counters", "invites"} {
		assert.Zero(t, countRows(t, server, tableName, "true"), tableName)
	}
}
