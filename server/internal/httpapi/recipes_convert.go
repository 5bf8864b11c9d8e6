package httpapi

import (
	"punnet/server/internal/catalog"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/locale"
	"punnet/server/internal/recipe"
	"punnet/server/internal/recipe/cook"
	"punnet/server/internal/recipe/variant"
)

func toAPIRecipeSummary(summary recipe.Summary) generated.RecipeSummary {
	result := generated.RecipeSummary{
		ID:           summary.ID,
		Title:        summary.Title,
		SourceType:   generated.RecipeSourceType(summary.SourceType),
		Illustration: summary.Illustration,
		ImagePath:    formatImagePath(summary.ImageID),
		ChosenLevel:  generated.RecipeLevel(summary.ChosenLevel),
		NeedsReview:  summary.NeedsReview,
		CreatedAt:    summary.CreatedAt,
	}
	if figures := summary.GetVariant(summary.ChosenLevel).Figures; figures != nil {
		result.EcoScore, result.Co2Kg = new(generated.Grade(figures.Grade)), &figures.TotalCO2Kg
	}
	return result
}

func toAPIRecipe(source recipe.Recipe, userLocale locale.Locale) generated.Recipe {
	return generated.Recipe{
		ID:                source.ID,
		UserID:            source.UserID,
		Title:             source.Title,
		SourceType:        generated.RecipeSourceType(source.SourceType),
		SourceURL:         source.SourceURL,
		Illustration:      source.Illustration,
		ImagePath:         formatImagePath(source.ImageID),
		Servings:          source.GetServings(),
		IsServingsAssumed: source.Servings == nil,
		IngredientLines:   toAPIRecipeLines(source, userLocale),
		Steps:             source.Steps,
		Variants: []generated.RecipeVariant{
			toAPIRecipeVariant(source, source.Original), toAPIRecipeVariant(source, source.Better), toAPIRecipeVariant(source, source.Best),
		},
		ChosenLevel:    generated.RecipeLevel(source.ChosenLevel),
		KeyIngredients: convertStrings[string](source.KeyIngredients),
		IsAlreadyLight: source.IsAlreadyLight,
		NeedsReview:    source.NeedsReview,
		CreatedAt:      source.CreatedAt,
	}
}

func toAPIRecipeLines(source recipe.Recipe, userLocale locale.Locale) []generated.RecipeLine {
	lines := mapSlice(source.Lines, func(line variant.Line) generated.RecipeLine {
		return generated.RecipeLine{
			Text: line.Text, IsHeading: true, Illustration: catalog.DefaultIllustration,
			IsFoodChosen: line.ChosenFoodID != nil, NeedsCheck: line.NeedsCheck,
		}
	})
	for _, ingredient := range source.Original.Ingredients {
		line := &lines[ingredient.LineIndex]
		line.IsHeading = false
		if food := ingredient.Food; food != nil {
			line.FoodID, line.FoodName, line.Illustration = &food.ID, new(food.GetName(userLocale)), food.Illustration
		}
	}
	return lines
}

func toAPIRecipeVariant(source recipe.Recipe, version variant.Variant) generated.RecipeVariant {
	result := generated.RecipeVariant{
		Level:          generated.RecipeLevel(version.Level),
		Ingredients:    mapSlice(version.Ingredients, toAPIRecipeIngredient),
		SavedCo2Kg:     version.SavedCO2Kg,
		Swaps:          []string{},
		EstimatedCount: version.EstimatedCount,
		CookSteps:      mapSlice(source.CookPlan.ListSteps(version.Ingredients), toAPICookStep),
	}
	if figures := version.Figures; figures != nil {
		result.EcoScore, result.Co2Kg = new(generated.Grade(figures.Grade)), &figures.TotalCO2Kg
		result.Co2KgPerServing = new(figures.TotalCO2Kg / float64(source.GetServings()))
	}
	for _, ingredient := range version.Ingredients {
		if ingredient.Swap != nil {
			result.Swaps = append(result.Swaps, ingredient.Swap.From.Name+" → "+ingredient.Name)
		}
	}
	return result
}

func toAPIRecipeIngredient(ingredient variant.Ingredient) generated.RecipeIngredient {
	result := generated.RecipeIngredient{
		LineIndex:    ingredient.LineIndex,
		Text:         ingredient.Text,
		Section:      toNullable(ingredient.Section),
		Name:         ingredient.Name,
		Quantity:     toNullable(ingredient.Amount.Quantity),
		Unit:         toNullable(string(ingredient.Amount.Unit)),
		Illustration: catalog.DefaultIllustration,
		IsKeyImpact:  ingredient.IsKeyImpact,
		IsStaple:     ingredient.IsStaple(),
	}
	if food := ingredient.Food; food != nil {
		result.FoodID, result.Illustration = &food.ID, food.Illustration
	}
	if figures := ingredient.Figures; figures != nil {
		result.Grade, result.TotalCo2Kg = new(generated.Grade(figures.Grade)), &figures.TotalCO2Kg
	}
	if ingredient.Swap != nil {
		result.Swap = new(toAPIRecipeSwap(ingredient))
	}
	return result
}

func toAPIRecipeSwap(ingredient variant.Ingredient) generated.RecipeSwap {
	from := ingredient.Swap.From
	return generated.RecipeSwap{
		FromName:         from.Name,
		ToName:           ingredient.Name,
		FromQuantity:     toNullable(from.Amount.Quantity),
		FromUnit:         toNullable(string(from.Amount.Unit)),
		FromIllustration: from.Food.Illustration,
		SavedCo2Kg:       ingredient.Swap.SavedCO2Kg,
		Tip:              ingredient.Swap.Tip,
	}
}

func toAPICookStep(step cook.Step) generated.CookStep {
	return generated.CookStep{
		Segments: mapSlice(step.Segments, func(segment cook.Segment) generated.CookStepSegment {
			return generated.CookStepSegment{Text: segment.Text, IsIngredient: segment.IsIngredient}
		}),
		Illustration: step.Illustration,
		LineIndexes:  mapSlice(step.Ingredients, func(ingredient variant.Ingredient) int { return ingredient.LineIndex }),
		Swaps:        mapSlice(step.SwappedIngredients, toAPIRecipeSwap),
		Timers: mapSlice(step.Timers, func(timer cook.Timer) generated.CookTimer {
			return generated.CookTimer{Seconds: timer.Seconds, Label: timer.Label}
		}),
	}
}
