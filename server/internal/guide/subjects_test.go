package guide

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/locale"
)

func TestEveryTopicNameResolvesToItsTopic(t *testing.T) {
	service, err := NewService(nil, nil, nil)
	require.NoError(t, err)

	for _, topic := range service.knowledge.Topics {
		for _, tag := range []string{"en-US", "en-GB", "fr-FR"} {
			userLocale := locale.Parse(tag)
			name := topic.GetName(userLocale)

			assert.Equal(t, topic.TypicalFoodID, service.resolveQuery(name, userLocale).ID, "%s in %s", name, tag)
		}
	}
}
