package httpapi

import (
	"github.com/google/uuid"

	"punnet/server/internal/footprint"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/list"
	"punnet/server/internal/locale"
)

func toAPIListSummary(summary list.Summary) generated.ListSummary {
	report := getValueOrZero(summary.Report)
	return generated.ListSummary{
		ID:                 summary.ID,
		OwnerID:            summary.OwnerID,
		Name:               summary.Name,
		Version:            summary.Version,
		MemberIds:          mapSlice(summary.Members, func(member list.Member) uuid.UUID { return member.UserID }),
		Members:            toAPIListMembers(summary.Members, summary.OwnerID),
		ItemCount:          summary.ItemCount,
		PurchasedItemCount: summary.PurchasedItemCount,
		Illustrations:      summary.Illustrations,
		EcoScore:           toNullable(generated.Grade(report.EcoScore)),
		TotalCo2Kg:         report.TotalCO2Kg,
		AnalysedAt:         summary.AnalysedAt,
		UpdatedAt:          summary.UpdatedAt,
		SwapPlan: generated.SwapPlanSummary{
			SwapCount:  len(summary.SwapPlan.ItemIDs),
			SavedCo2Kg: summary.SwapPlan.SavedCO2Kg,
			ItemIds:    summary.SwapPlan.ItemIDs,
		},
	}
}

func toAPIList(source list.List, userLocale locale.Locale) generated.ShoppingList {
	summary := toAPIListSummary(source.Summary)
	highestImpactItems := getValueOrZero(source.Report).HighestImpactItems
	return generated.ShoppingList{
		ID:                 summary.ID,
		OwnerID:            summary.OwnerID,
		Name:               summary.Name,
		Version:            summary.Version,
		MemberIds:          summary.MemberIds,
		Members:            summary.Members,
		ItemCount:          summary.ItemCount,
		PurchasedItemCount: summary.PurchasedItemCount,
		Illustrations:      summary.Illustrations,
		EcoScore:           summary.EcoScore,
		TotalCo2Kg:         summary.TotalCo2Kg,
		AnalysedAt:         summary.AnalysedAt,
		UpdatedAt:          summary.UpdatedAt,
		SwapPlan:           summary.SwapPlan,

		Items:                mapSlice(source.Items, func(item list.Item) generated.ListItem { return toAPIListItem(item, userLocale) }),
		AisleOrder:           convertStrings[generated.Aisle](source.AisleOrder),
		Report:               toAPIListReport(source.Report),
		HighestImpactItemIds: mapSlice(highestImpactItems, func(item list.ReportItem) uuid.UUID { return item.ItemID }),
		FormerMembers:        toAPIListMembers(source.FormerMembers, source.OwnerID),
		Duplicates: mapSlice(source.Duplicates, func(duplicate list.Duplicate) generated.DuplicateItem {
			return generated.DuplicateItem{ItemID: duplicate.ItemID, DuplicateOfItemID: duplicate.DuplicateOfItemID}
		}),
	}
}

func toAPIListMembers(members []list.Member, ownerID uuid.UUID) []generated.ListMember {
	return mapSlice(members, func(member list.Member) generated.ListMember {
		role := generated.ListRolePartner
		if member.UserID == ownerID {
			role = generated.ListRoleOwner
		}
		return generated.ListMember{ID: member.UserID, DisplayName: member.DisplayName, Role: role, JoinedAt: member.JoinedAt}
	})
}

func toAPIListReport(report *list.Report) *generated.ListReport {
	if report == nil {
		return nil
	}
	result := &generated.ListReport{
		EcoScore:           toNullable(generated.Grade(report.EcoScore)),
		TotalCo2Kg:         report.TotalCO2Kg,
		ToBuyCo2Kg:         report.ToBuyCO2Kg,
		BoughtCo2Kg:        report.BoughtCO2Kg,
		ItemCount:          report.ItemCount,
		EstimatedItemCount: report.EstimatedItemCount,
		HighestImpactItems: mapSlice(report.HighestImpactItems, func(item list.ReportItem) generated.ReportItem {
			return generated.ReportItem{ItemID: item.ItemID, Name: item.Name, Illustration: item.Illustration, TotalCo2Kg: item.TotalCO2Kg}
		}),
	}
	if report.TotalCO2Kg != nil {
		result.DrivingKm = new(*report.TotalCO2Kg / footprint.DrivingCO2KgPerKm)
	}
	return result
}

func toAPIListItem(item list.Item, userLocale locale.Locale) generated.ListItem {
	result := generated.ListItem{
		ID:           item.ID,
		ListID:       item.ListID,
		Name:         item.Name,
		Quantity:     toNullable(item.Amount.Quantity),
		Unit:         toNullable(string(item.Amount.Unit)),
		ProductID:    toNullable(item.ProductID),
		Aisle:        generated.Aisle(list.GetAisle(item.Food)),
		Illustration: list.GetIllustration(item.Food),
		Impacts:      toAPIImpacts(footprint.ListImpacts(item.Food, userLocale.Language)),
		Actions:      []string{},
		Purchased:    item.IsPurchased(),
		PurchasedBy:  item.PurchasedBy,
		PurchasedAt:  item.PurchasedAt,
		AddedBy:      item.AddedBy,
		CreatedAt:    item.CreatedAt,
		IsDeleted:    item.IsDeleted,
	}
	if size := item.Amount.PackageSize; size.Quantity > 0 && !item.Amount.Unit.IsMeasure() {
		result.PackageSize = &generated.ItemPackageSize{Quantity: size.Quantity, Unit: string(size.Unit)}
	}
	if food := item.Food; food != nil {
		result.FoodID, result.FoodName, result.Group = &food.ID, new(food.GetName(userLocale)), new(string(food.Group))
		result.ProxyName = toNullable(getValueOrZero(food.Proxy).In(userLocale.Language))
		result.Actions = food.ListActions(userLocale.Language)
	}
	if figures := item.Figures; figures != nil {
		result.AgribalyseCode = &item.Food.Agribalyse.Code
		result.Grade = new(generated.Grade(figures.Grade))
		result.Co2Kg, result.MassKg, result.TotalCo2Kg = &figures.CO2Kg, &figures.MassKg, &figures.TotalCO2Kg
		result.IsAmountAssumed = figures.IsMassAssumed
	}
	if swap := item.Swap; swap != nil {
		result.Swap = &generated.ItemSwap{ID: swap.ID, FromName: swap.FromName, SavedCo2Kg: swap.SavedCO2Kg, CanUndo: swap.CanUndo}
	}
	return result
}
