package price

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	// maxHeaderRowCount is how far down the header may be, below titles and notes.
	maxHeaderRowCount  = 20
	maxReportedErrors  = 20
	possibleDelimiters = ",;\t|"
)

var columnNames = []string{"barcode", "region", "price"}

// table reads the rows below a header.
type table struct {
	reader *csv.Reader
	header []string
}

// ParseCSV reads a table with the columns barcode, region and price, in any order, as a spreadsheet
// saves it. If any row is invalid or ambiguous it returns no prices, and an error that names the rows.
func ParseCSV(input io.Reader) ([]Price, error) {
	content, err := io.ReadAll(transform.NewReader(input, unicode.BOMOverride(unicode.UTF8.NewDecoder())))
	if err != nil {
		return nil, fmt.Errorf("read prices: %w", err)
	}
	for _, delimiter := range possibleDelimiters {
		if found := findTable(content, delimiter); found != nil {
			return found.readPrices()
		}
	}
	return nil, fmt.Errorf("none of the first %d rows is a header with the columns barcode, region and price", maxHeaderRowCount)
}

func findTable(content []byte, delimiter rune) *table {
	reader := csv.NewReader(bytes.NewReader(content))
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes = delimiter, -1, true
	for range maxHeaderRowCount {
		row, err := reader.Read()
		if err != nil {
			return nil
		}
		header := normalizeHeader(row)
		if !slices.ContainsFunc(columnNames, func(name string) bool { return !slices.Contains(header, name) }) {
			return &table{reader: reader, header: header}
		}
	}
	return nil
}

func normalizeHeader(row []string) []string {
	header := make([]string, len(row))
	for index, cell := range row {
		header[index] = strings.ToLower(trimCell(cell))
	}
	return header
}

func (t *table) readPrices() ([]Price, error) {
	var prices []Price
	var rowErrors []error
	centsByKey := map[Price]int{}
	for len(rowErrors) < maxReportedErrors {
		row, err := t.reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, err
		}
		if trimCell(strings.Join(row, "")) == "" {
			continue
		}
		parsed, err := t.parseRow(row)
		key := Price{Barcode: parsed.Barcode, Region: parsed.Region}
		earlierCents, isRepeated := centsByKey[key]
		if err == nil && isRepeated && earlierCents != parsed.PriceCents {
			err = fmt.Errorf("barcode %s already has another price in %s; keep one row", parsed.Barcode, parsed.Region)
		}
		if err != nil {
			lineNumber, _ := t.reader.FieldPos(0)
			rowErrors = append(rowErrors, fmt.Errorf("line %d: %w", lineNumber, err))
		} else if !isRepeated {
			centsByKey[key] = parsed.PriceCents
			prices = append(prices, parsed)
		}
	}
	if len(rowErrors) > 0 {
		return nil, errors.Join(rowErrors...)
	}
	if len(prices) == 0 {
		return nil, errors.New("the file has a header but no prices")
	}
	return prices, nil
}

func (t *table) parseRow(row []string) (parsed Price, err error) {
	for index, cell := range row {
		if (index >= len(t.header) || t.header[index] == "" && index > 0) && trimCell(cell) != "" {
			return Price{}, fmt.Errorf("value %q is in a column without a header; quote a price that has a decimal comma", cell)
		}
	}
	getCell := func(name string) string {
		if index := slices.Index(t.header, name); index < len(row) {
			return trimCell(row[index])
		}
		return ""
	}
	if parsed.Barcode, err = parseBarcode(getCell("barcode")); err != nil {
		return Price{}, err
	}
	if parsed.Region, err = parseRegion(getCell("region")); err != nil {
		return Price{}, err
	}
	parsed.PriceCents, err = parseCents(getCell("price"), parsed.Region)
	return parsed, err
}
