package progress

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"punnet/server/internal/account"
	"punnet/server/internal/locale"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// csvDialect is the CSV that spreadsheets expect in one language.
type csvDialect struct {
	delimiter        rune
	decimalSeparator string
	header           []string
}

var csvDialects = map[locale.Language]csvDialect{
	locale.English: {',', ".", []string{
		"Date", "Item", "Quantity", "Unit", "Mass (kg)", "Eco Score", "Footprint (kg CO2e)", "Avoided (kg CO2e)", "Bought by",
	}},
	locale.French: {';', ",", []string{
		"Date", "Article", "Quantité", "Unité", "Masse (kg)", "Éco-score", "Empreinte (kg CO2e)", "Évité (kg CO2e)", "Acheté par",
	}},
}

// formulaPattern matches the start of a formula at the start of a text, or after
// a character that a spreadsheet with other regional settings splits cells on.
var formulaPattern = regexp.MustCompile(`(^|[,;\t\r\n])([\s\p{Zs}"]*[=+\-@＝＋－＠])`)

// ExportPurchases returns the selected purchases as CSV, newest first, in the user's language and time zone.
func (s *Service) ExportPurchases(ctx context.Context, user account.User, filter Filter) ([]byte, error) {
	selected, err := s.newSelection(ctx, user, filter)
	if err != nil {
		return nil, err
	}
	purchases, err := s.findPurchases(selected, "SELECT * FROM "+selected.getSource()+" WHERE purchased_at >= @start", nil)
	if err != nil {
		return nil, err
	}
	dialect := csvDialects[user.Language]
	records := [][]string{dialect.header}
	for _, purchase := range purchases {
		records = append(records, dialect.formatRecord(purchase, selected.period.end.Location()))
	}
	buffer := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.Comma, writer.UseCRLF = dialect.delimiter, true
	if err := writer.WriteAll(records); err != nil {
		return nil, fmt.Errorf("write purchases as CSV: %w", err)
	}
	return buffer.Bytes(), nil
}

func (d csvDialect) formatRecord(purchase Purchase, location *time.Location) []string {
	return []string{
		purchase.PurchasedAt.In(location).Format("2006-01-02 15:04"),
		escapeFormulas(purchase.Name),
		d.formatNumber(purchase.Quantity),
		purchase.Unit,
		d.formatNumber(purchase.MassKg),
		string(purchase.Grade),
		d.formatNumber(purchase.TotalCO2Kg),
		d.formatNumber(&purchase.AvoidedCO2Kg),
		escapeFormulas(purchase.BuyerName),
	}
}

// formatNumber returns an empty cell for nil.
func (d csvDialect) formatNumber(value *float64) string {
	if value == nil {
		return ""
	}
	return strings.Replace(strconv.FormatFloat(roundKg(*value), 'f', -1, 64), ".", d.decimalSeparator, 1)
}

// escapeFormulas inserts an apostrophe wherever text could start a formula.
func escapeFormulas(text string) string {
	return formulaPattern.ReplaceAllString(text, "${1}'${2}")
}
