// Package picture validates, decodes and scales untrusted images.
package picture

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	_ "image/png" // registers the decoder

	"golang.org/x/image/draw"
	_ "golang.org/x/image/webp" // registers the decoder
)

// Limits of an image.
const (
	MaxByteCount  = 10 << 20
	MaxPixelCount = 50_000_000
)

// Validation errors.
var (
	ErrTooLarge = fmt.Errorf("image exceeds %d bytes or %d pixels", MaxByteCount, MaxPixelCount)
	ErrInvalid  = errors.New("content is not a valid JPEG, PNG or WebP image")
)

const jpegQuality = 85

// Validate checks the limits from the header alone, and returns the media type.
func Validate(content []byte) (string, error) {
	if len(content) > MaxByteCount {
		return "", ErrTooLarge
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || header.Width == 0 || header.Height == 0 {
		return "", ErrInvalid
	}
	if header.Width > MaxPixelCount/header.Height {
		return "", ErrTooLarge
	}
	return "image/" + format, nil
}

// Decode validates content and returns its pixels.
func Decode(content []byte) (image.Image, error) {
	if _, err := Validate(content); err != nil {
		return nil, err
	}
	decoded, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, ErrInvalid
	}
	return decoded, nil
}

// Scale returns source on a white background, with its long edge at longEdge pixels.
func Scale(source image.Image, longEdge int) *image.RGBA {
	size := source.Bounds().Size()
	size = size.Mul(longEdge).Div(max(size.X, size.Y))
	scaled := image.NewRGBA(image.Rect(0, 0, max(size.X, 1), max(size.Y, 1)))
	draw.Draw(scaled, scaled.Bounds(), image.White, image.Point{}, draw.Src)
	draw.CatmullRom.Scale(scaled, scaled.Bounds(), source, source.Bounds(), draw.Over, nil)
	return scaled
}

// EncodeJPEG returns source as a JPEG without metadata, whose long edge is at most maxLongEdge pixels.
func EncodeJPEG(source image.Image, maxLongEdge int) ([]byte, error) {
	size := source.Bounds().Size()
	var encoded bytes.Buffer
	scaled := Scale(source, min(maxLongEdge, max(size.X, size.Y)))
	if err := jpeg.Encode(&encoded, scaled, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}
