package sample

import (
	"bytes"
	"context"
	_ "embed"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/catalog"
	"punnet/server/internal/product"
	"punnet/server/internal/product/importer"
)

// productsExport holds invented products in the tab-separated export format. Their barcodes are in
// the 200 prefix, which GS1 reserves for internal use, apart from the specification's example.
//
//go:embed products.tsv
var productsExport []byte

var sampleScans = []struct {
	barcode string
	source  product.ScanSource
	age     time.Duration
}{
	{"2001000000012", product.SourceBarcode, 20 * time.Minute}, // Salted butter
	{"2001000000067", product.SourceBarcode, 25 * time.Minute}, // Barista oat milk
	{"2001000000388", product.SourceSearch, 2 * time.Hour},     // Spaghetti
	{"2001000000494", product.SourceBarcode, 26 * time.Hour},   // Dark chocolate
	{"2001000000395", product.SourceBarcode, 27 * time.Hour},   // Basmati rice
	{"2001000000173", product.SourceBarcode, 75 * time.Hour},   // Lean ground beef
	{"2001000000340", product.SourceSearch, 76 * time.Hour},    // Red lentils
	{"2001000000135", product.SourceBarcode, 77 * time.Hour},   // Sharp cheddar
	{"2001000000067", product.SourceBarcode, 170 * time.Hour},  // Barista oat milk
	{"2001000000531", product.SourceBarcode, 171 * time.Hour},  // Ground coffee
	{"2001000000326", product.SourceSearch, 240 * time.Hour},   // Firm tofu
	{"2001000000272", product.SourceBarcode, 241 * time.Hour},  // Salmon fillets
}

// ImportProducts loads the sample products through the real importer.
func ImportProducts(ctx context.Context, database *gorm.DB) (importer.Summary, error) {
	return importer.Importer{Database: database, Foods: catalog.Load()}.Import(ctx, bytes.NewReader(productsExport))
}

func (s *seeder) seedProducts(ctx context.Context) error {
	if _, err := ImportProducts(ctx, s.app.Database); err != nil {
		return err
	}
	for _, scan := range sampleScans {
		_, _, err := s.app.Products.CreateScan(ctx, s.shopper, product.ScanInput{
			ID: uuid.New(), Source: scan.source, Barcode: scan.barcode, ScannedAt: new(s.clock.Now().Add(-scan.age)),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
