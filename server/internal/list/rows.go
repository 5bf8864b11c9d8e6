package list

import (
	"time"

	"github.com/google/uuid"

	"punnet/server/internal/catalog"
)

// The types in this file mirror the tables of migrations/0002_lists.sql, which describes their columns.

type listRow struct {
	ID                  uuid.UUID
	OwnerID             uuid.UUID
	Name                string
	NameChangedAt       *time.Time
	AisleOrder          []catalog.Aisle `gorm:"serializer:json"`
	AisleOrderChangedAt *time.Time
	Report              *Report `gorm:"serializer:json"`
	AnalysedAt          *time.Time
	Version             int
	CreatedAt           time.Time
	UpdatedAt           time.Time `gorm:"autoUpdateTime:false"`
	DeletedAt           *time.Time
}

func (listRow) TableName() string { return "lists" }

type itemRow struct {
	ID                 uuid.UUID
	ListID             uuid.UUID
	AddedBy            *uuid.UUID
	CreatedAt          time.Time
	Content            content `gorm:"embedded"`
	IdentityChangedAt  *time.Time
	AmountChangedAt    *time.Time
	PurchasedAt        *time.Time
	PurchasedBy        *uuid.UUID
	PurchaseID         *uuid.UUID
	PurchasedChangedAt *time.Time
	IsDeleted          bool
	DeletedChangedAt   *time.Time

	// swaps is ordered oldest first. It keeps those removed by the current mutation until they are saved.
	swaps []*swapRow
	// storedContent is Content as the table holds it.
	storedContent content
	isNew         bool
}

func (itemRow) TableName() string { return "list_items" }

func (i *itemRow) isPurchased() bool { return i.PurchasedAt != nil }

type swapRow struct {
	ID             uuid.UUID
	ListID         *uuid.UUID
	ItemID         *uuid.UUID
	UserID         *uuid.UUID
	PlanID         *uuid.UUID
	CreatedAt      time.Time
	FromName       string
	FromFoodID     string
	FromContent    content `gorm:"serializer:json"`
	FromMassKg     float64
	FromCO2Kg      float64 `gorm:"column:from_co2_kg"`
	ToName         string
	ToFoodID       string
	ToMassKg       float64
	ToCO2Kg        float64 `gorm:"column:to_co2_kg"`
	Scale          float64
	PurchaseID     *uuid.UUID
	PurchasedScale *float64
	RemovedAt      *time.Time

	isNew bool
}

func (swapRow) TableName() string { return "swaps" }

// getScale returns the factor for the recorded figures, as the table's generated columns apply it.
func (s *swapRow) getScale() float64 {
	if s.PurchasedScale != nil {
		return *s.PurchasedScale
	}
	return s.Scale
}

func (s *swapRow) getSavedCO2Kg() float64 {
	return (s.FromCO2Kg - s.ToCO2Kg) * s.getScale()
}

type purchaseRow struct {
	ID           uuid.UUID
	ListID       *uuid.UUID
	UserID       *uuid.UUID
	PurchasedAt  time.Time
	Name         string
	Quantity     *float64
	Unit         *string
	FoodID       *string
	ProductID    *string
	FoodGroup    *string
	Grade        *string
	MassKg       *float64
	TotalCO2Kg   *float64 `gorm:"column:total_co2_kg"`
	AvoidedCO2Kg float64  `gorm:"column:avoided_co2_kg"`
}

func (purchaseRow) TableName() string { return "purchases" }

type inviteRow struct {
	Code      string `gorm:"primaryKey"`
	ListID    uuid.UUID
	CreatedBy uuid.UUID
	ExpiresAt time.Time
	UsedAt    *time.Time
	UsedBy    *uuid.UUID
}

func (inviteRow) TableName() string { return "invites" }

// toNullable returns nil for the zero value.
func toNullable[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
