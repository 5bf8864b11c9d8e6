package picture_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/png"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/platform/picture"
)

// encodePNGHeader returns a one-pixel PNG whose header claims the given size.
func encodePNGHeader(t *testing.T, width, height uint32) []byte {
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, image.NewGray(image.Rect(0, 0, 1, 1))))
	content := buffer.Bytes()
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

func TestValidateAcceptsFiftyMegapixels(t *testing.T) {
	contentType, err := picture.Validate(encodePNGHeader(t, 10_000, 5000))

	require.NoError(t, err)
	assert.Equal(t, "image/png", contentType)
}

func TestDecodeRejectsTooManyPixelsFromHeader(t *testing.T) {
	_, err := picture.Decode(encodePNGHeader(t, 10_000, 5001))

	assert.ErrorIs(t, err, picture.ErrTooLarge)
}

func TestDecodeRejectsTruncatedImage(t *testing.T) {
	_, err := picture.Decode(encodePNGHeader(t, 100, 100))

	assert.ErrorIs(t, err, picture.ErrInvalid)
}

func TestScaleKeepsAspectRatio(t *testing.T) {
	assert.Equal(t, image.Pt(100, 200), picture.Scale(image.NewGray(image.Rect(0, 0, 10, 20)), 200).Bounds().Size())
}

func TestScaleMakesTransparentPixelsWhite(t *testing.T) {
	assert.Equal(t, color.RGBA{255, 255, 255, 255}, picture.Scale(image.NewNRGBA(image.Rect(0, 0, 2, 2)), 2).RGBAAt(0, 0))
}
