package httpapi

import (
	"context"

	"punnet/server/internal/guide"
	"punnet/server/internal/httpapi/generated"
)

// GuideHandler serves /guides and /guide-suggestions.
type GuideHandler struct {
	Guides *guide.Service
}

// ListGuides implements GET /guides.
func (h *GuideHandler) ListGuides(ctx context.Context, _ generated.ListGuidesRequestObject) (generated.ListGuidesResponseObject, error) {
	summaries, err := h.Guides.ListGuides(ctx, getUser(ctx))
	return generated.ListGuides200JSONResponse{Guides: mapSlice(summaries, toAPIGuideSummary)}, err
}

// CreateGuide implements POST /guides.
func (h *GuideHandler) CreateGuide(ctx context.Context, request generated.CreateGuideRequestObject) (generated.CreateGuideResponseObject, error) {
	created, err := h.Guides.CreateGuide(ctx, getUser(ctx), request.Body.Query, getValueOrZero(request.Body.FoodID))
	if err != nil {
		return nil, err
	}
	return generated.CreateGuide200JSONResponse(toAPIGuide(created, getLocale(ctx))), nil
}

// GetGuide implements GET /guides/{guideId}.
func (h *GuideHandler) GetGuide(ctx context.Context, request generated.GetGuideRequestObject) (generated.GetGuideResponseObject, error) {
	found, err := h.Guides.GetGuide(ctx, getUser(ctx), request.GuideID)
	if err != nil {
		return nil, err
	}
	return generated.GetGuide200JSONResponse(toAPIGuide(found, getLocale(ctx))), nil
}

// RegenerateGuide implements POST /guides/{guideId}/regenerate.
func (h *GuideHandler) RegenerateGuide(ctx context.Context, request generated.RegenerateGuideRequestObject) (generated.RegenerateGuideResponseObject, error) {
	regenerated, err := h.Guides.RegenerateGuide(ctx, getUser(ctx), request.GuideID)
	if err != nil {
		return nil, err
	}
	return generated.RegenerateGuide200JSONResponse(toAPIGuide(regenerated, getLocale(ctx))), nil
}

// DeleteGuide implements DELETE /guides/{guideId}.
func (h *GuideHandler) DeleteGuide(ctx context.Context, request generated.DeleteGuideRequestObject) (generated.DeleteGuideResponseObject, error) {
	return generated.DeleteGuide204Response{}, h.Guides.DeleteGuide(ctx, getUser(ctx), request.GuideID)
}

// ListGuideSuggestions implements GET /guide-suggestions.
func (h *GuideHandler) ListGuideSuggestions(ctx context.Context, request generated.ListGuideSuggestionsRequestObject) (generated.ListGuideSuggestionsResponseObject, error) {
	suggestions, err := h.Guides.ListSuggestions(ctx, getUser(ctx), getValueOrZero(request.Params.Q))
	return generated.ListGuideSuggestions200JSONResponse{Suggestions: mapSlice(suggestions, toAPIGuideSuggestion)}, err
}
