// Package ocr transcribes the text of an image.
package ocr

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"image/png"
	"os"
	"os/exec"
	"slices"
	"strings"
	"time"

	"punnet/server/internal/locale"
	"punnet/server/internal/platform/picture"
)

const (
	longEdgePixels   = 2000
	tesseractTimeout = time.Minute
)

// Reader transcribes an image. language is the user's, a hint that a reader may ignore.
type Reader interface {
	ReadText(ctx context.Context, source image.Image, language locale.Language) (string, error)
}

// NewReader returns the vision reader if config has a base URL, and Tesseract otherwise.
func NewReader(ctx context.Context, config VisionConfig) (Reader, error) {
	if config.BaseURL != "" {
		return NewVisionReader(config), nil
	}
	output, err := exec.CommandContext(ctx, "tesseract", "--list-langs").Output()
	if err != nil {
		return nil, fmt.Errorf("run tesseract (install tesseract-ocr and tesseract-ocr-fra, or set VISION_BASE_URL): %w", err)
	}
	return tesseractReader{hasFrenchModel: slices.Contains(strings.Fields(string(output)), "fra")}, nil
}

// tesseractReader reads printed text with the tesseract program on PATH.
type tesseractReader struct {
	hasFrenchModel bool
}

// ReadText keeps the gap between two columns as a run of spaces.
func (r tesseractReader) ReadText(ctx context.Context, source image.Image, language locale.Language) (string, error) {
	scaled := picture.Scale(source, longEdgePixels)
	grayscale := image.NewGray(scaled.Bounds())
	draw.Draw(grayscale, grayscale.Bounds(), scaled, image.Point{}, draw.Src)
	var input bytes.Buffer
	if err := (&png.Encoder{CompressionLevel: png.NoCompression}).Encode(&input, grayscale); err != nil {
		return "", fmt.Errorf("encode tesseract input: %w", err)
	}

	models := "eng"
	if language == locale.French && r.hasFrenchModel {
		models = "fra+eng"
	}
	ctx, cancel := context.WithTimeout(ctx, tesseractTimeout)
	defer cancel()
	command := exec.CommandContext(ctx, "tesseract", "stdin", "stdout", "-l", models, "-c", "preserve_interword_spaces=1")
	command.Stdin = &input
	// The worker already runs one job per core.
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	output, err := command.Output()
	if err != nil {
		return "", fmt.Errorf("run tesseract: %w", err)
	}
	return string(output), nil
}
