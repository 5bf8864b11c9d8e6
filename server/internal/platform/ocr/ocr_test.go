package ocr_test

import (
	"image"
	"net/http"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/dev/standin/recipesite"
	"punnet/server/dev/standin/visionstandin"
	"punnet/server/internal/locale"
	"punnet/server/internal/platform/ocr"
	"punnet/server/internal/platform/picture"
)

func readWithVision(t *testing.T, replies ...visionstandin.Reply) (text string, requestCount int32, err error) {
	server := visionstandin.Start(replies...)
	defer server.Close()
	reader, err := ocr.NewReader(t.Context(), ocr.VisionConfig{BaseURL: server.BaseURL})
	require.NoError(t, err)
	text, err = reader.ReadText(t.Context(), image.NewGray(image.Rect(0, 0, 8, 8)), locale.English)
	return text, server.RequestCount.Load(), err
}

func TestTesseractReadsPrintedText(t *testing.T) {
	if _, err := exec.LookPath("tesseract"); err != nil {
		t.Skip("tesseract is not on PATH")
	}
	reader, err := ocr.NewReader(t.Context(), ocr.VisionConfig{})
	require.NoError(t, err)
	photo, err := picture.Decode(recipesite.PancakesPhoto)
	require.NoError(t, err)

	text, err := reader.ReadText(t.Context(), photo, locale.English)

	require.NoError(t, err)
	assert.Contains(t, text, "250 g flour")
}

func TestNewReaderNamesPackageToInstall(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := ocr.NewReader(t.Context(), ocr.VisionConfig{})

	assert.ErrorContains(t, err, "install tesseract-ocr")
}

func TestVisionReaderRetriesMalformedReply(t *testing.T) {
	text, _, err := readWithVision(t, visionstandin.Reply{Content: "Here it is!"}, visionstandin.NewTranscriptReply("Dal\n1 onion"))

	require.NoError(t, err)
	assert.Equal(t, "Dal\n1 onion", text)
}

func TestVisionReaderFailsAfterSecondMalformedReply(t *testing.T) {
	for name, reply := range map[string]visionstandin.Reply{
		"missing property": {Content: `{"text": "Dal"}`},
		"wrong type":       {Content: `{"lines": [1]}`},
		"truncated":        {Content: `{"lines": ["Dal"]}`, FinishReason: "length"},
	} {
		t.Run(name, func(t *testing.T) {
			_, requestCount, err := readWithVision(t, reply)

			require.ErrorIs(t, err, ocr.ErrMalformedReply)
			assert.EqualValues(t, 2, requestCount)
		})
	}
}

func TestVisionReaderReportsErrorStatus(t *testing.T) {
	_, _, err := readWithVision(t, visionstandin.Reply{Status: http.StatusServiceUnavailable})

	assert.EqualError(t, err, "vision endpoint returned status 503")
}
