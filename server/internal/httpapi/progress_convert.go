package httpapi

import (
	"github.com/oapi-codegen/runtime/types"

	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/locale"
	"punnet/server/internal/progress"
)

func toAPIProgress(summary progress.Summary, userLocale locale.Locale) generated.Progress {
	totals := summary.Totals
	return generated.Progress{
		Co2AvoidedKg:        totals.AvoidedKg,
		TotalFootprintKg:    totals.FootprintKg,
		AverageEcoScore:     toNullable(generated.Grade(totals.GetAverageGrade())),
		AverageGradeRank:    toNullable(totals.GetAverageGradeRank()),
		PurchaseCount:       totals.PurchaseCount,
		UnestimatedCount:    totals.PurchaseCount - totals.EstimatedCount,
		HasEarlierPurchases: summary.HasEarlierPurchases,
		PreviousPeriod:      toAPIPreviousPeriod(summary.Previous),
		BucketUnit:          generated.ProgressBucketUnit(summary.BucketUnit),
		Buckets:             mapSlice(summary.Buckets, toAPIProgressBucket),
		Groups: mapSlice(summary.Groups, func(group progress.GroupFootprint) generated.GroupFootprint {
			return generated.GroupFootprint{Group: string(group.Group), Illustration: group.Illustration, FootprintKg: group.FootprintKg}
		}),
		Grades: mapSlice(summary.Grades, func(count progress.GradeCount) generated.PurchaseGradeCount {
			return generated.PurchaseGradeCount{Grade: generated.Grade(count.Grade), PurchaseCount: count.PurchaseCount}
		}),
		HasSharedList: summary.HasSharedList,
		Members:       mapSlice(summary.Members, toAPIMemberContribution),
		Suggestions: mapSlice(summary.Suggestions, func(suggestion progress.Suggestion) generated.ProgressSuggestion {
			return toAPIProgressSuggestion(suggestion, userLocale)
		}),
		RecentSwaps:      mapSlice(summary.RecentSwaps, toAPIProgressSwap),
		PendingSwaps:     mapSlice(summary.PendingSwaps, toAPIProgressSwap),
		PendingSwapCount: summary.PendingSwapCount,
	}
}

func toAPIPreviousPeriod(totals *progress.Totals) *generated.PreviousPeriod {
	if totals == nil {
		return nil
	}
	return &generated.PreviousPeriod{
		Co2AvoidedKg:     totals.AvoidedKg,
		TotalFootprintKg: totals.FootprintKg,
		AverageEcoScore:  toNullable(generated.Grade(totals.GetAverageGrade())),
		AverageGradeRank: toNullable(totals.GetAverageGradeRank()),
	}
}

func toAPIProgressBucket(bucket progress.Bucket) generated.ProgressBucket {
	return generated.ProgressBucket{
		StartDate:     types.Date{Time: bucket.Start},
		EndDate:       types.Date{Time: bucket.End},
		FootprintKg:   bucket.FootprintKg,
		AvoidedKg:     bucket.AvoidedKg,
		PurchaseCount: bucket.PurchaseCount,
	}
}

func toAPIMemberContribution(member progress.Member) generated.MemberContribution {
	return generated.MemberContribution{
		UserID:        toNullable(member.UserID),
		DisplayName:   toNullable(member.DisplayName),
		IsCurrent:     member.IsCurrent,
		FootprintKg:   member.FootprintKg,
		AvoidedKg:     member.AvoidedKg,
		PurchaseCount: member.PurchaseCount,
	}
}

func toAPIProgressSuggestion(suggestion progress.Suggestion, userLocale locale.Locale) generated.ProgressSuggestion {
	return generated.ProgressSuggestion{
		FoodID:          suggestion.Food.ID,
		Name:            suggestion.Food.GetName(userLocale),
		Illustration:    suggestion.Food.Illustration,
		FootprintKg:     suggestion.FootprintKg,
		PurchaseCount:   suggestion.PurchaseCount,
		ToFoodID:        suggestion.Target.ID,
		ToName:          suggestion.Target.GetName(userLocale),
		ToIllustration:  suggestion.Target.Illustration,
		Tip:             suggestion.Tip,
		MonthlySavingKg: suggestion.MonthlySavingKg,
	}
}

func toAPIProgressSwap(swap progress.Swap) generated.ProgressSwap {
	return generated.ProgressSwap{
		ID:               swap.ID,
		UserID:           swap.UserID,
		UserName:         toNullable(swap.UserName),
		ListID:           swap.ListID,
		FromName:         swap.FromName,
		FromIllustration: swap.FromIllustration,
		ToName:           swap.ToName,
		ToIllustration:   swap.ToIllustration,
		Co2BeforeKg:      swap.CO2BeforeKg,
		Co2AfterKg:       swap.CO2AfterKg,
		CreatedAt:        swap.CreatedAt,
		PurchasedAt:      swap.PurchasedAt,
		BuyerID:          swap.BuyerID,
		BuyerName:        toNullable(swap.BuyerName),
	}
}

func toAPIPurchase(purchase progress.Purchase) generated.Purchase {
	return generated.Purchase{
		ID:           purchase.ID,
		Name:         purchase.Name,
		Quantity:     purchase.Quantity,
		Unit:         toNullable(purchase.Unit),
		Illustration: purchase.Illustration,
		Grade:        toNullable(generated.Grade(purchase.Grade)),
		TotalCo2Kg:   purchase.TotalCO2Kg,
		AvoidedCo2Kg: purchase.AvoidedCO2Kg,
		PurchasedAt:  purchase.PurchasedAt,
		BuyerID:      purchase.BuyerID,
		BuyerName:    toNullable(purchase.BuyerName),
	}
}
