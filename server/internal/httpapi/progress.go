package httpapi

import (
	"bytes"
	"cmp"
	"context"

	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/list"
	"punnet/server/internal/progress"
)

const defaultProgressPageSize = 50

var dayCountsByParameter = map[generated.ProgressDays]int{
	generated.ProgressDaysN30: 30,
	generated.ProgressDaysN90: 90,
	generated.ProgressDaysAll: progress.AllDays,
}

// ProgressHandler serves the progress operations.
type ProgressHandler struct {
	Progress *progress.Service
	Lists    *list.Service
}

// GetProgress implements GET /progress.
func (h *ProgressHandler) GetProgress(ctx context.Context, request generated.GetProgressRequestObject) (generated.GetProgressResponseObject, error) {
	user := getUser(ctx)
	summary, err := h.Progress.GetSummary(ctx, user, toProgressFilter(request.Params.Scope, request.Params.Days))
	if err != nil {
		return nil, err
	}
	return generated.GetProgress200JSONResponse(toAPIProgress(summary, user.GetLocale())), nil
}

// ListPurchasedSwaps implements GET /progress/swaps.
func (h *ProgressHandler) ListPurchasedSwaps(
	ctx context.Context, request generated.ListPurchasedSwapsRequestObject,
) (generated.ListPurchasedSwapsResponseObject, error) {
	params := request.Params
	page, err := h.Progress.ListPurchasedSwaps(ctx, getUser(ctx),
		toProgressFilter(params.Scope, params.Days), toProgressPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListPurchasedSwaps200JSONResponse{
		Swaps: mapSlice(page.Swaps, toAPIProgressSwap), NextCursor: toNullable(page.NextCursor),
	}, nil
}

// ListPurchases implements GET /progress/purchases.
func (h *ProgressHandler) ListPurchases(ctx context.Context, request generated.ListPurchasesRequestObject) (generated.ListPurchasesResponseObject, error) {
	params := request.Params
	page, err := h.Progress.ListPurchases(ctx, getUser(ctx),
		toProgressFilter(params.Scope, params.Days), toProgressPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListPurchases200JSONResponse{
		Purchases: mapSlice(page.Purchases, toAPIPurchase), NextCursor: toNullable(page.NextCursor),
	}, nil
}

// DeletePurchase implements DELETE /progress/purchases/{purchaseId}.
func (h *ProgressHandler) DeletePurchase(ctx context.Context, request generated.DeletePurchaseRequestObject) (generated.DeletePurchaseResponseObject, error) {
	return generated.DeletePurchase204Response{}, h.Lists.DeletePurchase(ctx, getUser(ctx), request.PurchaseID)
}

// ExportPurchases implements GET /progress/export.
func (h *ProgressHandler) ExportPurchases(ctx context.Context, request generated.ExportPurchasesRequestObject) (generated.ExportPurchasesResponseObject, error) {
	content, err := h.Progress.ExportPurchases(ctx, getUser(ctx), toProgressFilter(request.Params.Scope, request.Params.Days))
	if err != nil {
		return nil, err
	}
	return generated.ExportPurchases200TextCsvResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

func toProgressFilter(scope *generated.ProgressScope, days *generated.ProgressDays) progress.Filter {
	return progress.Filter{
		Scope:    progress.Scope(cmp.Or(getValueOrZero(scope), generated.ProgressScopeMe)),
		DayCount: dayCountsByParameter[cmp.Or(getValueOrZero(days), generated.ProgressDaysN30)],
	}
}

func toProgressPageRequest(cursor *string, limit *int) progress.PageRequest {
	return progress.PageRequest{Cursor: getValueOrZero(cursor), Limit: cmp.Or(getValueOrZero(limit), defaultProgressPageSize)}
}
