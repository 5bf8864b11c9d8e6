package main

import (
	"errors"
	"fmt"
	"io"
	"maps"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/mattn/go-isatty"
	"github.com/spf13/cobra"
	"golang.org/x/time/rate"
	"gorm.io/gorm"

	"punnet/server/internal/catalog"
	"punnet/server/internal/product/importer"
	"punnet/server/internal/product/openfoodfacts"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "import-products FILE",
		Short: "Import an Open Food Facts export: JSONL or tab-separated, gzipped or not",
		Long: "Import an Open Food Facts export into the database of DATABASE_URL. A second import updates " +
			"products in place, keeps their ids, and can run while the server does.\n\n" + openfoodfacts.Attribution + ".",
		Args: cobra.ExactArgs(1),
		RunE: importProducts,
	})
}

func importProducts(command *cobra.Command, arguments []string) (err error) {
	file, err := os.Open(arguments[0])
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	return runWithDatabase(command.Context(), func(database *gorm.DB) error {
		progress := newImportProgress(file)
		summary, err := importer.Importer{Database: database, Foods: catalog.Load(), OnProgress: progress.report}.
			Import(command.Context(), file)
		progress.finish()
		_, writeErr := io.WriteString(command.OutOrStdout(), formatImportSummary(summary))
		return errors.Join(err, writeErr)
	})
}

// importProgress writes to standard error: one line that is rewritten on a terminal, else a log.
type importProgress struct {
	file       *os.File
	isTerminal bool
	throttle   rate.Sometimes
}

func newImportProgress(file *os.File) *importProgress {
	progress := &importProgress{file: file, isTerminal: isatty.IsTerminal(os.Stderr.Fd())}
	progress.throttle.Interval = 10 * time.Second
	if progress.isTerminal {
		progress.throttle.Interval = 200 * time.Millisecond
	}
	return progress
}

func (p *importProgress) report(usableCount int) {
	p.throttle.Do(func() {
		line := fmt.Sprintf("Importing: %d products", usableCount)
		// A pipe has neither an offset nor a size.
		offset, seekErr := p.file.Seek(0, io.SeekCurrent)
		if info, statErr := p.file.Stat(); seekErr == nil && statErr == nil && info.Size() > 0 {
			line += fmt.Sprintf(", %d%% of the file", 100*offset/info.Size())
		}
		if p.isTerminal {
			fmt.Fprint(os.Stderr, "\r", line)
		} else {
			fmt.Fprintln(os.Stderr, line)
		}
	})
}

func (p *importProgress) finish() {
	if p.isTerminal {
		fmt.Fprintln(os.Stderr)
	}
}

func formatImportSummary(summary importer.Summary) string {
	var lines []string
	if summary.UsableCount > 0 {
		lines = append(lines,
			fmt.Sprintf("Read %d products: %d added, %d updated, %d unchanged or superseded.", summary.UsableCount,
				summary.InsertedCount, summary.UpdatedCount, summary.UsableCount-summary.InsertedCount-summary.UpdatedCount),
			fmt.Sprintf("Mapped %d to a catalog food (%.1f%%).", summary.MappedCount,
				100*float64(summary.MappedCount)/float64(summary.UsableCount)))
	}
	for _, reason := range slices.Sorted(maps.Keys(summary.SkipsByReason)) {
		skip := summary.SkipsByReason[reason]
		lines = append(lines, fmt.Sprintf("Skipped %d, first at line %d: %s.", skip.RecordCount, skip.FirstLineNumber, reason))
	}
	if summary.UsableCount > 0 {
		lines = append(lines, openfoodfacts.Attribution+".")
	}
	return strings.Join(append(lines, ""), "\n")
}
