// Package importer loads an Open Food Facts export into the products table.
package importer

import (
	"cmp"
	"context"
	"errors"
	"io"
	"maps"
	"slices"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"punnet/server/internal/catalog"
	"punnet/server/internal/product"
	"punnet/server/internal/product/openfoodfacts"
)

// batchSize is the number of products in one transaction.
const batchSize = 1000

// ErrNoProducts reports an input without one usable record.
var ErrNoProducts = errors.New("the file holds no usable product")

// Skip counts the records that were skipped for one reason.
type Skip struct {
	RecordCount     int
	FirstLineNumber int
}

// Summary counts what an import read and changed.
type Summary struct {
	product.SaveResult
	// UsableCount includes the records that changed nothing, and MappedCount.
	UsableCount   int
	MappedCount   int
	SkipsByReason map[string]Skip
}

// Importer streams an export into the database in batches, while the server keeps running.
type Importer struct {
	Database *gorm.DB
	Foods    *catalog.Catalog
	// OnProgress, if set, receives the number of usable records so far after each batch.
	OnProgress func(usableCount int)
}

// Import reads source to its end. Records before a fatal read error stay imported, and the
// Summary is valid in either case.
func (i Importer) Import(ctx context.Context, source io.Reader) (Summary, error) {
	summary := Summary{SkipsByReason: map[string]Skip{}}
	reader, err := openfoodfacts.NewReader(source)
	if err != nil {
		return summary, err
	}
	batches := make(chan []product.Entry, 2)
	writer, writerCtx := errgroup.WithContext(ctx)
	writer.Go(func() error { return i.saveBatches(writerCtx, batches, &summary.SaveResult) })
	readErr := i.readBatches(writerCtx, reader, batches, &summary)
	close(batches)
	if err := writer.Wait(); err != nil {
		return summary, err
	}
	if summary.UsableCount == 0 {
		return summary, cmp.Or(readErr, ErrNoProducts)
	}
	return summary, errors.Join(readErr, product.RefreshSearchIndex(ctx, i.Database))
}

func (i Importer) readBatches(
	ctx context.Context, reader *openfoodfacts.Reader, batches chan<- []product.Entry, summary *Summary,
) error {
	for {
		batch, readErr := i.readBatch(reader, summary)
		select {
		case batches <- batch:
		case <-ctx.Done():
			return ctx.Err()
		}
		if i.OnProgress != nil {
			i.OnProgress(summary.UsableCount)
		}
		if errors.Is(readErr, io.EOF) {
			return nil
		}
		if readErr != nil {
			return readErr
		}
	}
}

// readBatch returns up to batchSize entries with distinct barcodes, also when it returns an error.
func (i Importer) readBatch(reader *openfoodfacts.Reader, summary *Summary) ([]product.Entry, error) {
	entriesByBarcode := make(map[string]product.Entry, batchSize)
	for len(entriesByBarcode) < batchSize {
		record, err := reader.Read()
		if recordError, isRecordError := errors.AsType[*openfoodfacts.RecordError](err); isRecordError {
			summary.addSkip(recordError.Reason, recordError.LineNumber)
			continue
		}
		if err != nil {
			return slices.Collect(maps.Values(entriesByBarcode)), err
		}
		entry, err := MapRecord(i.Foods, record)
		if err != nil {
			summary.addSkip(err, reader.GetLineNumber())
			continue
		}
		summary.UsableCount++
		if entry.FoodID != "" {
			summary.MappedCount++
		}
		if !isOlder(entry, entriesByBarcode[entry.Barcode]) {
			entriesByBarcode[entry.Barcode] = entry
		}
	}
	return slices.Collect(maps.Values(entriesByBarcode)), nil
}

func (i Importer) saveBatches(ctx context.Context, batches <-chan []product.Entry, total *product.SaveResult) error {
	for batch := range batches {
		result, err := product.SaveEntries(ctx, i.Database, i.Foods, batch)
		if err != nil {
			return err
		}
		total.InsertedCount += result.InsertedCount
		total.UpdatedCount += result.UpdatedCount
	}
	return nil
}

func isOlder(entry, other product.Entry) bool {
	return entry.ModifiedAt != nil && other.ModifiedAt != nil && entry.ModifiedAt.Before(*other.ModifiedAt)
}

func (s *Summary) addSkip(reason error, lineNumber int) {
	skip := s.SkipsByReason[reason.Error()]
	s.SkipsByReason[reason.Error()] = Skip{
		RecordCount:     skip.RecordCount + 1,
		FirstLineNumber: cmp.Or(skip.FirstLineNumber, lineNumber),
	}
}
