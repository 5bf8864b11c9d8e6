package textfold_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/textfold"
)

func TestFoldRemovesCaseAccentsAndLigatures(t *testing.T) {
	for text, expected := range map[string]string{
		"TOMATOES":       "tomatoes",
		"Crème Fraîche":  "creme fraiche",
		"Bœuf HACHÉ":     "boeuf hache",
		"jalapen\u0303o": "jalapeno",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, textfold.Fold(text))
		})
	}
}
