package instacart

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"punnet/server/internal/account"
	"punnet/server/internal/instacart/platformapi"
	"punnet/server/internal/ratelimit"
)

var linkRule = ratelimit.Rule{Name: "instacart_links_per_user", MaxCount: 60, Window: time.Hour, Error: ErrTooManyLinks}

// Line is an item as the user wants it ordered.
type Line struct {
	ItemID uuid.UUID
	// ProductID is uuid.Nil for an item that is sent by name.
	ProductID    uuid.UUID
	PackageCount int
}

type linkRow struct {
	UserID      uuid.UUID `gorm:"primaryKey" json:"-"`
	ListID      uuid.UUID `gorm:"primaryKey" json:"listId"`
	RequestHash string    `json:"-"`
	URL         string    `json:"url"`
	CreatedAt   time.Time `json:"createdAt"`
}

func (linkRow) TableName() string { return "instacart_links" }

// CreateLink returns Instacart's page for lines. It leaves out an item that was bought or deleted meanwhile.
func (s *Service) CreateLink(ctx context.Context, user account.User, listID uuid.UUID, lines []Line) (string, error) {
	request, err := s.buildRequest(ctx, user, listID, lines)
	if err != nil {
		return "", err
	}
	hash := sha256.Sum256(fmt.Appendf(nil, "%#v", request))
	row := linkRow{UserID: user.ID, ListID: listID, RequestHash: hex.EncodeToString(hash[:])}
	if err := s.Database.WithContext(ctx).Where(row).Find(&row).Error; err != nil || row.URL != "" {
		return row.URL, err
	}

	if err := s.Limiter.Consume(ctx, linkRule, user.ID.String()); err != nil {
		return "", err
	}
	if row.URL, err = s.Client.CreateProductsLink(ctx, request); err != nil {
		return "", errors.Join(ErrUnreachable, err)
	}
	row.CreatedAt = s.Clock.Now()
	return row.URL, s.Database.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

func (s *Service) buildRequest(ctx context.Context, user account.User, listID uuid.UUID, lines []Line) (platformapi.ShoppingList, error) {
	shoppingList, err := s.getListToBuy(ctx, user, listID)
	if err != nil {
		return platformapi.ShoppingList{}, err
	}
	productIDs := make([]uuid.UUID, len(lines))
	for index, line := range lines {
		productIDs[index] = line.ProductID
	}
	products, err := s.Products.GetProducts(ctx, user, productIDs)
	if err != nil {
		return platformapi.ShoppingList{}, err
	}

	request := platformapi.ShoppingList{Title: shoppingList.Name, Language: "en-US"}
	if user.Region == "CA" {
		request.Language = string(user.Language) + "-CA"
	}
	for _, line := range lines {
		item, isListed := findItem(shoppingList.Items, line.ItemID)
		if chosen, hasProduct := products[line.ProductID]; isListed && hasProduct {
			request.LineItems = appendLineItem(request.LineItems, buildProductLineItem(chosen, max(1, line.PackageCount)))
		} else if isListed {
			request.LineItems = append(request.LineItems, buildNamedLineItem(item, user.Region))
		}
	}
	if len(request.LineItems) == 0 {
		return platformapi.ShoppingList{}, ErrListChanged
	}
	return request, nil
}

// ExportUserData returns the user's cached links.
func (s *Service) ExportUserData(ctx context.Context, user account.User) (any, error) {
	var rows []linkRow
	err := s.Database.WithContext(ctx).Order("created_at").Find(&rows, "user_id = ?", user.ID).Error
	return rows, err
}
