package knowledge_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/catalog"
	"punnet/server/internal/guide/knowledge"
	"punnet/server/internal/locale"
)

func loadEmbeddedBase(t *testing.T) *knowledge.Base {
	base, err := knowledge.Load()
	require.NoError(t, err)
	return base
}

func TestBaseHasAtLeast60Topics(t *testing.T) {
	assert.GreaterOrEqual(t, len(loadEmbeddedBase(t).Topics), 60)
}

func TestTopicsAndSeasonsNameCatalogFoods(t *testing.T) {
	base := loadEmbeddedBase(t)
	var foodIDs []string
	for _, topic := range base.Topics {
		foodIDs = slices.Concat(foodIDs, []string{topic.TypicalFoodID}, topic.FoodIDs, topic.ComparedFoodIDs)
		if topic.Serving != nil {
			for foodID := range topic.Serving.GramsByFood {
				foodIDs = append(foodIDs, foodID)
			}
		}
	}
	for foodID := range base.Seasons {
		foodIDs = append(foodIDs, foodID)
	}

	for _, foodID := range foodIDs {
		assert.NotNil(t, catalog.Load().GetFood(foodID), foodID)
	}
}

func TestTopicsNameCatalogFamilies(t *testing.T) {
	isFamilyID := map[string]bool{}
	for _, food := range catalog.Load().ListFoods() {
		isFamilyID[food.Family.ID] = true
	}

	for _, topic := range loadEmbeddedBase(t).Topics {
		for _, familyID := range topic.FamilyIDs {
			assert.True(t, isFamilyID[familyID], "topic %s names family %s", topic.ID, familyID)
		}
	}
}

func TestTopicsNameKnownCertifications(t *testing.T) {
	base := loadEmbeddedBase(t)
	knownIDs := []string{knowledge.OrganicID}
	for _, certification := range base.Certifications {
		knownIDs = append(knownIDs, certification.ID)
	}

	for _, topic := range base.Topics {
		assert.Subset(t, knownIDs, topic.CertificationIDs, topic.ID)
	}
}

func TestTopicHasServingExactlyWhenItsFoodsHaveFigures(t *testing.T) {
	base := loadEmbeddedBase(t)

	for _, food := range catalog.Load().ListFoods() {
		if topic := base.FindTopicOfFood(food); topic != nil {
			assert.Equal(t, food.Agribalyse != nil, topic.Serving != nil, "food %s in topic %s", food.ID, topic.ID)
		}
	}
}

func TestTopicsKeepThreeActionsUnderEveryExclusion(t *testing.T) {
	for _, topic := range loadEmbeddedBase(t).Topics {
		unconditionalActions := slices.DeleteFunc(slices.Clone(topic.Actions), func(action knowledge.Action) bool { return len(action.Contains) > 0 })

		assert.GreaterOrEqual(t, len(unconditionalActions), 3, topic.ID)
		assert.LessOrEqual(t, len(topic.Actions), 6, topic.ID)
	}
}

func TestEveryTextIsInBothLanguages(t *testing.T) {
	base := loadEmbeddedBase(t)
	textsByOwner := map[string][]locale.Text{}
	for _, topic := range base.Topics {
		texts := []locale.Text{topic.Name, topic.Summary, topic.Drivers}
		for _, action := range topic.Actions {
			texts = append(texts, action.Title, action.Detail)
		}
		for _, impact := range topic.WiderImpacts {
			texts = append(texts, impact.Title, impact.Detail)
		}
		textsByOwner["topic "+topic.ID] = texts
	}
	for _, label := range base.Certifications {
		textsByOwner["certification "+label.ID] = []locale.Text{label.Name, label.Tagline, label.Verifies, label.DoesNotVerify}
	}
	for _, note := range slices.Concat(base.Concerns, base.Positives) {
		textsByOwner[note.Brand] = append(textsByOwner[note.Brand], note.Finding)
	}

	for owner, texts := range textsByOwner {
		assert.False(t, slices.ContainsFunc(texts, func(text locale.Text) bool { return text.EN == "" || text.FR == "" }), owner)
	}
}

func TestNoTwoTopicsShareAnActionSentence(t *testing.T) {
	topicIDBySentence := map[string]string{}

	for _, topic := range loadEmbeddedBase(t).Topics {
		for _, action := range topic.Actions {
			assert.Empty(t, topicIDBySentence[action.Detail.EN], "topic %s repeats %q", topic.ID, action.Detail.EN)
			topicIDBySentence[action.Detail.EN] = topic.ID
		}
	}
}

func TestEveryEvidenceCategoryHasTopic(t *testing.T) {
	base := loadEmbeddedBase(t)
	var coveredCategories []string
	for _, topic := range base.Topics {
		coveredCategories = append(coveredCategories, topic.EvidenceCategories...)
	}

	for _, note := range slices.Concat(base.Concerns, base.Positives) {
		assert.Subset(t, coveredCategories, note.Categories, note.Brand)
	}
}

func TestConcernsDateFrom2019OrLater(t *testing.T) {
	for _, note := range loadEmbeddedBase(t).Concerns {
		assert.GreaterOrEqual(t, note.Year, 2019, note.Brand)
	}
}
