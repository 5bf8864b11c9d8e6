package httpapi

import (
	"context"
	"strings"

	"punnet/server/internal/catalog"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/list"
	"punnet/server/internal/list/live"
)

// ListHandler serves lists with their items, swaps and members, and the catalog's foods.
type ListHandler struct {
	Lists *list.Service
	Hub   *live.Hub
}

// GetLists implements GET /lists.
func (h *ListHandler) GetLists(ctx context.Context, request generated.GetListsRequestObject) (generated.GetListsResponseObject, error) {
	page, err := h.Lists.GetSummaries(ctx, getUser(ctx), getValueOrZero(request.Params.Cursor), *request.Params.Limit)
	if err != nil {
		return nil, err
	}
	return generated.GetLists200JSONResponse{
		Lists:      mapSlice(page.Summaries, toAPIListSummary),
		NextCursor: toNullable(page.NextCursor),
	}, nil
}

// CreateList implements POST /lists.
func (h *ListHandler) CreateList(ctx context.Context, request generated.CreateListRequestObject) (generated.CreateListResponseObject, error) {
	result, err := h.Lists.CreateList(ctx, getUser(ctx), request.Body.ID, request.Body.Name)
	if err != nil {
		return nil, err
	}
	return generated.CreateList201JSONResponse(toAPIList(result, getLocale(ctx))), nil
}

// GetList implements GET /lists/{listId}.
func (h *ListHandler) GetList(ctx context.Context, request generated.GetListRequestObject) (generated.GetListResponseObject, error) {
	if request.Params.IfNoneMatch != nil {
		etag, err := h.Lists.GetListETag(ctx, getUser(ctx), request.ListID)
		if err != nil {
			return nil, err
		}
		if matchesETag(request.Params.IfNoneMatch, etag) {
			return generated.GetList304Response{}, nil
		}
	}
	result, err := h.Lists.GetList(ctx, getUser(ctx), request.ListID)
	if err != nil {
		return nil, err
	}
	return generated.GetList200JSONResponse{
		Body:    toAPIList(result, getLocale(ctx)),
		Headers: generated.GetList200ResponseHeaders{ETag: result.ETag},
	}, nil
}

// matchesETag also accepts the weak form, which a compressing proxy gives to clients.
func matchesETag(ifNoneMatch *string, etag string) bool {
	return strings.Contains(getValueOrZero(ifNoneMatch), etag)
}

// UpdateList implements PATCH /lists/{listId}.
func (h *ListHandler) UpdateList(ctx context.Context, request generated.UpdateListRequestObject) (generated.UpdateListResponseObject, error) {
	update := list.Update{Name: request.Body.Name}
	if request.Body.AisleOrder != nil {
		update.AisleOrder = convertStrings[catalog.Aisle](*request.Body.AisleOrder)
	}
	write := list.Write{ChangedAt: request.Body.ChangedAt, MutationID: request.Body.MutationID}
	result, err := h.Lists.UpdateList(ctx, getUser(ctx), request.ListID, update, write)
	if err != nil {
		return nil, err
	}
	return generated.UpdateList200JSONResponse(toAPIList(result, getLocale(ctx))), nil
}

// DeleteList implements DELETE /lists/{listId}.
func (h *ListHandler) DeleteList(ctx context.Context, request generated.DeleteListRequestObject) (generated.DeleteListResponseObject, error) {
	if err := h.Lists.DeleteList(ctx, getUser(ctx), request.ListID); err != nil {
		return nil, err
	}
	return generated.DeleteList204Response{}, nil
}

// AnalyseList implements POST /lists/{listId}/analyse.
func (h *ListHandler) AnalyseList(ctx context.Context, request generated.AnalyseListRequestObject) (generated.AnalyseListResponseObject, error) {
	result, err := h.Lists.AnalyseList(ctx, getUser(ctx), request.ListID)
	if err != nil {
		return nil, err
	}
	return generated.AnalyseList200JSONResponse(toAPIList(result, getLocale(ctx))), nil
}
