package httpapi

import (
	"context"

	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/instacart"
	"punnet/server/internal/instacart/price"
	"punnet/server/internal/list"
	"punnet/server/internal/locale"
)

// InstacartHandler serves /instacart.
type InstacartHandler struct {
	Instacart *instacart.Service
}

// MatchInstacartProducts implements POST /instacart/match.
func (h *InstacartHandler) MatchInstacartProducts(ctx context.Context, request generated.MatchInstacartProductsRequestObject) (generated.MatchInstacartProductsResponseObject, error) {
	user := getUser(ctx)
	matches, err := h.Instacart.MatchList(ctx, user, request.Body.ListID)
	if err != nil {
		return nil, err
	}
	return generated.MatchInstacartProducts200JSONResponse{
		Currency: price.GetCurrency(user.Region),
		Matches: mapSlice(matches, func(match instacart.Match) generated.InstacartMatch {
			converted := generated.InstacartMatch{ItemID: match.Item.ID, ItemName: match.Item.Name, Illustration: list.GetIllustration(match.Item.Food)}
			if match.Offer != nil {
				converted.Offer = new(toAPIOffer(match.Offer))
			}
			return converted
		}),
	}, nil
}

// ListInstacartOffers implements GET /instacart/offers.
func (h *InstacartHandler) ListInstacartOffers(ctx context.Context, request generated.ListInstacartOffersRequestObject) (generated.ListInstacartOffersResponseObject, error) {
	params := request.Params
	offers, err := h.Instacart.ListOffers(ctx, getUser(ctx), params.ListID, params.ItemID, getValueOrZero(params.Q))
	return generated.ListInstacartOffers200JSONResponse{Offers: mapSlice(offers, toAPIOffer)}, err
}

// CreateInstacartLink implements POST /instacart/link.
func (h *InstacartHandler) CreateInstacartLink(ctx context.Context, request generated.CreateInstacartLinkRequestObject) (generated.CreateInstacartLinkResponseObject, error) {
	lines := mapSlice(request.Body.Lines, func(line generated.InstacartLine) instacart.Line {
		return instacart.Line{ItemID: line.ItemID, ProductID: getValueOrZero(line.ProductID), PackageCount: getValueOrZero(line.PackageCount)}
	})
	url, err := h.Instacart.CreateLink(ctx, getUser(ctx), request.Body.ListID, lines)
	return generated.CreateInstacartLink200JSONResponse{URL: url}, err
}

func toAPIOffer(offer *instacart.Offer) generated.InstacartOffer {
	// The fields that an offer takes from the summary do not depend on a locale.
	summary := toAPIProductSummary(offer.Product, locale.Locale{})
	return generated.InstacartOffer{
		ProductID: summary.ID, Name: summary.Name, Brand: summary.Brand, Illustration: summary.Illustration,
		Size: summary.PackageSize, Grade: summary.Grade, PackageCount: offer.PackageCount, Price: toNullable(float64(offer.PriceCents) / 100),
	}
}
