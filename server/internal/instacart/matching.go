package instacart

import (
	"cmp"
	"context"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/instacart/price"
	"punnet/server/internal/list"
	"punnet/server/internal/product"
	"punnet/server/internal/quantity"
	"punnet/server/internal/textfold"
)

const (
	maxPackageCount  = 99
	maxSearchResults = 40
	// packageTolerance lets a 454 g package cover 500 g.
	packageTolerance = 0.15
)

var packageUnits = []quantity.Unit{
	quantity.Bag, quantity.Bottle, quantity.Box, quantity.Can, quantity.Carton, quantity.Container,
	quantity.Jar, quantity.Package, quantity.Pot, quantity.Punnet, quantity.Tub, quantity.Tube,
}

// Offer is a product in the number of packages that an item needs.
type Offer struct {
	Product      product.Product
	PackageCount int
	// PriceCents is the typical price of one package, or 0 if unknown.
	PriceCents int
}

// Match is an item with its best offer, which is nil if no product fits.
type Match struct {
	Item  list.Item
	Offer *Offer
}

// MatchList returns one Match per unpurchased item. A scanned item keeps its own product.
func (s *Service) MatchList(ctx context.Context, user account.User, listID uuid.UUID) ([]Match, error) {
	shoppingList, err := s.getListToBuy(ctx, user, listID)
	if err != nil {
		return nil, err
	}
	ownProducts, err := s.getOwnProducts(ctx, user, shoppingList.Items)
	if err != nil {
		return nil, err
	}
	var matches []Match
	var offers []*Offer
	for _, item := range shoppingList.Items {
		candidates, err := s.listCandidates(ctx, user, item, ownProducts)
		if err != nil {
			return nil, err
		}
		match := Match{Item: item}
		if len(candidates) > 0 {
			match.Offer = buildOffer(item, candidates[0])
			offers = append(offers, match.Offer)
		}
		matches = append(matches, match)
	}
	return matches, s.addPrices(ctx, user.Region, offers)
}

// ListOffers returns the products for an item's food or, if query is not blank, the branded results of that search.
func (s *Service) ListOffers(ctx context.Context, user account.User, listID, itemID uuid.UUID, query string) ([]*Offer, error) {
	shoppingList, err := s.getListToBuy(ctx, user, listID)
	if err != nil {
		return nil, err
	}
	item, isListed := findItem(shoppingList.Items, itemID)
	if !isListed {
		return nil, ErrListChanged
	}
	products, err := s.findReplacements(ctx, user, item, query)
	if err != nil {
		return nil, err
	}
	var offers []*Offer
	for _, candidate := range products {
		offers = append(offers, buildOffer(item, candidate))
	}
	return offers, s.addPrices(ctx, user.Region, offers)
}

func (s *Service) findReplacements(ctx context.Context, user account.User, item list.Item, query string) ([]product.Product, error) {
	if strings.TrimSpace(query) != "" {
		return s.searchRegionProducts(ctx, user, query)
	}
	ownProducts, err := s.getOwnProducts(ctx, user, []list.Item{item})
	if err != nil {
		return nil, err
	}
	return s.listCandidates(ctx, user, item, ownProducts)
}

// searchRegionProducts returns the search results that are sold in the user's region, which no generic food is.
func (s *Service) searchRegionProducts(ctx context.Context, user account.User, query string) ([]product.Product, error) {
	page, err := s.Products.Search(ctx, user, product.SearchQuery{Text: query, Limit: maxSearchResults})
	if err != nil {
		return nil, err
	}
	var foundBarcodes, regionBarcodes []string
	for _, found := range page.Products {
		foundBarcodes = append(foundBarcodes, found.Barcode)
	}
	err = s.Database.WithContext(ctx).Table("products").Where("barcode IN ? AND ? = ANY (regions)", foundBarcodes, user.Region).
		Pluck("barcode", &regionBarcodes).Error
	return slices.DeleteFunc(page.Products, func(found product.Product) bool { return !slices.Contains(regionBarcodes, found.Barcode) }), err
}

// getOwnProducts returns the branded products that items name, by the text of their id.
func (s *Service) getOwnProducts(ctx context.Context, user account.User, items []list.Item) (map[string]product.Product, error) {
	var productIDs []uuid.UUID
	for _, item := range items {
		if productID, err := uuid.Parse(item.ProductID); err == nil {
			productIDs = append(productIDs, productID)
		}
	}
	products, err := s.Products.GetProducts(ctx, user, productIDs)
	brandedProducts := map[string]product.Product{}
	for productID, found := range products {
		if !found.IsGeneric() {
			brandedProducts[productID.String()] = found
		}
	}
	return brandedProducts, err
}

// listCandidates returns the item's own product, then its food's products by likeness of name and popularity.
func (s *Service) listCandidates(ctx context.Context, user account.User, item list.Item, ownProducts map[string]product.Product) ([]product.Product, error) {
	var candidates []product.Product
	if item.Food != nil {
		var err error
		if candidates, err = s.Products.ListCandidates(ctx, user, item.Food.ID); err != nil {
			return nil, err
		}
		// A user who lists a food that they exclude, such as cheese for a guest, has asked for it.
		exclusions := slices.DeleteFunc(user.GetExclusions(), func(exclusion catalog.Exclusion) bool {
			return slices.Contains(item.Food.Contains, exclusion)
		})
		candidates = slices.DeleteFunc(candidates, func(candidate product.Product) bool {
			return !candidate.RespectsExclusions(exclusions) || candidate.ID.String() == item.ProductID
		})
		sortByLikeness(candidates, item.Name)
	}
	if ownProduct, ok := ownProducts[item.ProductID]; ok {
		candidates = slices.Insert(candidates, 0, ownProduct)
	}
	return candidates, nil
}

func sortByLikeness(candidates []product.Product, itemName string) {
	itemWords := strings.Fields(textfold.Fold(itemName))
	sharedWordCounts := make(map[uuid.UUID]int, len(candidates))
	for _, candidate := range candidates {
		for word := range strings.FieldsSeq(textfold.Fold(candidate.Brand + " " + candidate.Name)) {
			if slices.Contains(itemWords, word) {
				sharedWordCounts[candidate.ID]++
			}
		}
	}
	slices.SortStableFunc(candidates, func(a, b product.Product) int { return cmp.Compare(sharedWordCounts[b.ID], sharedWordCounts[a.ID]) })
}

func buildOffer(item list.Item, candidate product.Product) *Offer {
	packageCount := math.Ceil(computePackageShare(item, candidate) - packageTolerance)
	return &Offer{Product: candidate, PackageCount: int(min(max(packageCount, 1), maxPackageCount))}
}

// computePackageShare returns the item's amount as a number of the candidate's packages.
func computePackageShare(item list.Item, candidate product.Product) float64 {
	amount := item.Amount
	_, hasSize := amount.GetSize()
	switch {
	case !hasSize && (slices.Contains(packageUnits, amount.Unit) || item.ProductID != ""):
		return amount.GetCount()
	case !hasSize && candidate.PackageSize.Unit == quantity.Piece:
		return amount.GetCount() / candidate.PackageSize.Quantity
	case item.Figures != nil && !item.Figures.IsMassAssumed && candidate.Figures != nil && candidate.Figures.MassKg > 0:
		return item.Figures.MassKg / candidate.Figures.MassKg
	case item.Figures != nil && amount.Unit == "":
		return amount.GetCount()
	default:
		return 1
	}
}

func (s *Service) addPrices(ctx context.Context, region string, offers []*Offer) error {
	barcodes := make([]string, len(offers))
	for index, offer := range offers {
		barcodes[index] = offer.Product.Barcode
	}
	centsByBarcode, err := price.FindCents(ctx, s.Database, region, barcodes)
	for _, offer := range offers {
		offer.PriceCents = centsByBarcode[offer.Product.Barcode]
	}
	return err
}
