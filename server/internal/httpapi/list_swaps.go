package httpapi

import (
	"context"

	"punnet/server/internal/footprint"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/list"
)

// GetSwapOptions implements GET /lists/{listId}/swap-options.
func (h *ListHandler) GetSwapOptions(ctx context.Context, request generated.GetSwapOptionsRequestObject) (generated.GetSwapOptionsResponseObject, error) {
	result, err := h.Lists.GetSwapOptions(ctx, getUser(ctx), request.ListID)
	if err != nil {
		return nil, err
	}
	return generated.GetSwapOptions200JSONResponse{
		Options:    mapSlice(result.Options, toAPIListSwapOption),
		TotalCo2Kg: result.TotalCO2Kg,
		MassKg:     result.MassKg,
	}, nil
}

// CreateSwap implements POST /lists/{listId}/swaps.
func (h *ListHandler) CreateSwap(ctx context.Context, request generated.CreateSwapRequestObject) (generated.CreateSwapResponseObject, error) {
	swap, err := h.Lists.CreateSwap(ctx, getUser(ctx), request.ListID, toNewSwap(*request.Body))
	if err != nil {
		return nil, err
	}
	return generated.CreateSwap201JSONResponse(toAPISwap(swap)), nil
}

// UndoSwap implements DELETE /lists/{listId}/swaps/{swapId}.
func (h *ListHandler) UndoSwap(ctx context.Context, request generated.UndoSwapRequestObject) (generated.UndoSwapResponseObject, error) {
	if err := h.Lists.UndoSwap(ctx, getUser(ctx), request.ListID, request.SwapID); err != nil {
		return nil, err
	}
	return generated.UndoSwap204Response{}, nil
}

// ApplySwapPlan implements POST /lists/{listId}/swap-plans.
func (h *ListHandler) ApplySwapPlan(ctx context.Context, request generated.ApplySwapPlanRequestObject) (generated.ApplySwapPlanResponseObject, error) {
	swaps, err := h.Lists.ApplySwapPlan(ctx, getUser(ctx), request.ListID, request.Body.ID, mapSlice(request.Body.Swaps, toNewSwap))
	if err != nil {
		return nil, err
	}
	return generated.ApplySwapPlan201JSONResponse{ID: request.Body.ID, Swaps: mapSlice(swaps, toAPISwap)}, nil
}

// UndoSwapPlan implements DELETE /lists/{listId}/swap-plans/{planId}.
func (h *ListHandler) UndoSwapPlan(ctx context.Context, request generated.UndoSwapPlanRequestObject) (generated.UndoSwapPlanResponseObject, error) {
	if err := h.Lists.UndoSwapPlan(ctx, getUser(ctx), request.ListID, request.PlanID); err != nil {
		return nil, err
	}
	return generated.UndoSwapPlan204Response{}, nil
}

// GetHiddenSwaps implements GET /me/hidden-swaps.
func (h *ListHandler) GetHiddenSwaps(ctx context.Context, _ generated.GetHiddenSwapsRequestObject) (generated.GetHiddenSwapsResponseObject, error) {
	userLocale := getLocale(ctx)
	convert := func(hidden list.HiddenSwap) generated.HiddenSwap {
		return generated.HiddenSwap{From: toAPIFood(hidden.From, userLocale), To: toAPIFood(hidden.To, userLocale)}
	}
	hiddenSwaps, err := h.Lists.GetHiddenSwaps(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetHiddenSwaps200JSONResponse{HiddenSwaps: mapSlice(hiddenSwaps, convert)}, nil
}

// HideSwap implements PUT /me/hidden-swaps/{fromFoodId}/{toFoodId}.
func (h *ListHandler) HideSwap(ctx context.Context, request generated.HideSwapRequestObject) (generated.HideSwapResponseObject, error) {
	key := footprint.SwapKey{FromFoodID: request.FromFoodID, ToFoodID: request.ToFoodID}
	if err := h.Lists.HideSwap(ctx, getUser(ctx), key); err != nil {
		return nil, err
	}
	return generated.HideSwap204Response{}, nil
}

// RestoreHiddenSwap implements DELETE /me/hidden-swaps/{fromFoodId}/{toFoodId}.
func (h *ListHandler) RestoreHiddenSwap(ctx context.Context, request generated.RestoreHiddenSwapRequestObject) (generated.RestoreHiddenSwapResponseObject, error) {
	key := footprint.SwapKey{FromFoodID: request.FromFoodID, ToFoodID: request.ToFoodID}
	if err := h.Lists.RestoreHiddenSwap(ctx, getUser(ctx), key); err != nil {
		return nil, err
	}
	return generated.RestoreHiddenSwap204Response{}, nil
}

func toNewSwap(body generated.CreateSwapRequest) list.NewSwap {
	return list.NewSwap{ID: body.ID, ItemID: body.ItemID, FoodID: getValueOrZero(body.FoodID), ProductID: getValueOrZero(body.ProductID)}
}

func toAPIListSwapOption(option list.SwapOption) generated.SwapOption {
	target := option.Target
	return generated.SwapOption{
		ItemID:       option.ItemID,
		FromFoodID:   option.FromFoodID,
		FoodID:       target.Food.ID,
		Name:         target.Name,
		Illustration: target.Food.Illustration,
		Quantity:     target.Amount.Quantity,
		Unit:         toNullable(string(target.Amount.Unit)),
		MassKg:       target.Figures.MassKg,
		Grade:        generated.Grade(target.Figures.Grade),
		TotalCo2Kg:   target.Figures.TotalCO2Kg,
		SavedCo2Kg:   option.SavedCO2Kg,
		SavedShare:   option.SavedShare,
		Tip:          option.Tip,
		IsClosest:    option.IsClosestMatch,
		IsBiggest:    option.IsBiggestSaving,
	}
}

func toAPISwap(swap list.Swap) generated.Swap {
	return generated.Swap{
		ID:          swap.ID,
		UserID:      swap.UserID,
		ListID:      swap.ListID,
		ItemID:      swap.ItemID,
		FromName:    swap.FromName,
		ToName:      swap.ToName,
		FromFoodID:  swap.FromFoodID,
		ToFoodID:    swap.ToFoodID,
		Co2BeforeKg: swap.CO2BeforeKg,
		Co2AfterKg:  swap.CO2AfterKg,
		CreatedAt:   swap.CreatedAt,
	}
}
