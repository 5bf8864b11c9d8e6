package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/list"
)

// AddListItem implements POST /lists/{listId}/items.
func (h *ListHandler) AddListItem(ctx context.Context, request generated.AddListItemRequestObject) (generated.AddListItemResponseObject, error) {
	body := request.Body
	newItem := list.NewItem{
		ID:        body.ID,
		Text:      body.Text,
		FoodID:    getValueOrZero(body.FoodID),
		ProductID: getValueOrZero(body.ProductID),
		Quantity:  body.Quantity,
		Unit:      getValueOrZero(body.Unit),
	}
	item, err := h.Lists.AddItem(ctx, getUser(ctx), request.ListID, newItem, list.Write{ChangedAt: body.ChangedAt})
	if err != nil {
		return nil, err
	}
	return generated.AddListItem201JSONResponse(toAPIListItem(item, getLocale(ctx))), nil
}

// UpdateListItem implements PATCH /lists/{listId}/items/{itemId}.
func (h *ListHandler) UpdateListItem(ctx context.Context, request generated.UpdateListItemRequestObject) (generated.UpdateListItemResponseObject, error) {
	key := list.ItemKey{ListID: request.ListID, ItemID: request.ItemID}
	write := list.Write{ChangedAt: request.Body.ChangedAt, MutationID: request.Body.MutationID}
	item, err := h.Lists.UpdateItem(ctx, getUser(ctx), key, toItemUpdate(request.Body), write)
	if err != nil {
		return nil, err
	}
	return generated.UpdateListItem200JSONResponse(toAPIListItem(item, getLocale(ctx))), nil
}

func toItemUpdate(body *generated.UpdateListItemRequest) list.ItemUpdate {
	update := list.ItemUpdate{
		Name:           body.Name,
		FoodID:         getSpecifiedString(body.FoodID),
		ProductID:      getValueOrZero(body.ProductID),
		ClearsQuantity: body.Quantity.IsNull(),
		Unit:           getSpecifiedString(body.Unit),
		Purchased:      body.Purchased,
	}
	if value, err := body.Quantity.Get(); err == nil {
		update.Quantity = &value
	}
	if seen := body.Seen; seen != nil {
		update.Seen = &list.SeenItem{
			Name:      seen.Name,
			FoodID:    getValueOrZero(seen.FoodID),
			ProductID: getValueOrZero(seen.ProductID),
			Quantity:  getValueOrZero(seen.Quantity),
			Unit:      getValueOrZero(seen.Unit),
		}
	}
	return update
}

// getSpecifiedString returns nil for an absent field and "" for null.
func getSpecifiedString(field nullable.Nullable[string]) *string {
	if !field.IsSpecified() {
		return nil
	}
	value, _ := field.Get()
	return &value
}

// DeleteListItem implements DELETE /lists/{listId}/items/{itemId}.
func (h *ListHandler) DeleteListItem(ctx context.Context, request generated.DeleteListItemRequestObject) (generated.DeleteListItemResponseObject, error) {
	key := list.ItemKey{ListID: request.ListID, ItemID: request.ItemID}
	body := getValueOrZero(request.Body)
	write := list.Write{ChangedAt: body.ChangedAt, MutationID: body.MutationID}
	if err := h.Lists.DeleteItem(ctx, getUser(ctx), key, write); err != nil {
		return nil, err
	}
	return generated.DeleteListItem204Response{}, nil
}

// MergeListItem implements POST /lists/{listId}/items/{itemId}/merge.
func (h *ListHandler) MergeListItem(ctx context.Context, request generated.MergeListItemRequestObject) (generated.MergeListItemResponseObject, error) {
	key := list.ItemKey{ListID: request.ListID, ItemID: request.ItemID}
	write := list.Write{ChangedAt: request.Body.ChangedAt, MutationID: &request.Body.MutationID}
	item, err := h.Lists.MergeItem(ctx, getUser(ctx), key, request.Body.SourceItemID, write)
	if err != nil {
		return nil, err
	}
	return generated.MergeListItem200JSONResponse(toAPIListItem(item, getLocale(ctx))), nil
}

// BuyListItemAgain implements POST /lists/{listId}/items/{itemId}/buy-again.
func (h *ListHandler) BuyListItemAgain(ctx context.Context, request generated.BuyListItemAgainRequestObject) (generated.BuyListItemAgainResponseObject, error) {
	key := list.ItemKey{ListID: request.ListID, ItemID: request.ItemID}
	item, err := h.Lists.BuyAgain(ctx, getUser(ctx), key, request.Body.ID, list.Write{ChangedAt: request.Body.ChangedAt})
	if err != nil {
		return nil, err
	}
	return generated.BuyListItemAgain201JSONResponse(toAPIListItem(item, getLocale(ctx))), nil
}

// ClearPurchasedItems implements POST /lists/{listId}/clear-purchased.
func (h *ListHandler) ClearPurchasedItems(ctx context.Context, request generated.ClearPurchasedItemsRequestObject) (generated.ClearPurchasedItemsResponseObject, error) {
	write := list.Write{ChangedAt: request.Body.ChangedAt, MutationID: request.Body.MutationID}
	if err := h.Lists.ClearPurchased(ctx, getUser(ctx), request.ListID, request.Body.ItemIds, write); err != nil {
		return nil, err
	}
	return generated.ClearPurchasedItems204Response{}, nil
}

// RestoreListItems implements POST /lists/{listId}/restore-items.
func (h *ListHandler) RestoreListItems(ctx context.Context, request generated.RestoreListItemsRequestObject) (generated.RestoreListItemsResponseObject, error) {
	write := list.Write{ChangedAt: request.Body.ChangedAt, MutationID: request.Body.MutationID}
	if err := h.Lists.RestoreItems(ctx, getUser(ctx), request.ListID, request.Body.ItemIds, write); err != nil {
		return nil, err
	}
	return generated.RestoreListItems204Response{}, nil
}
