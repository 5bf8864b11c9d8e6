package httpapi

import (
	"cmp"
	"context"

	"punnet/server/internal/footprint"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/product"
	"punnet/server/internal/product/barcode"
)

// CreateScan implements POST /scans.
func (h *ProductHandler) CreateScan(ctx context.Context, request generated.CreateScanRequestObject) (generated.CreateScanResponseObject, error) {
	body := request.Body
	scan, scanned, err := h.Products.CreateScan(ctx, getUser(ctx), product.ScanInput{
		ID:        body.ID,
		Source:    product.ScanSource(body.Source),
		Barcode:   getValueOrZero(body.Barcode),
		Symbology: barcode.Symbology(getValueOrZero(body.Symbology)),
		ProductID: body.ProductID,
		ScannedAt: body.ScannedAt,
	})
	if err != nil {
		return nil, err
	}
	apiProduct, err := h.addAlternatives(ctx, scanned)
	return generated.CreateScan201JSONResponse{ID: scan.ID, ScannedAt: scan.ScannedAt, Product: apiProduct}, err
}

// ListScans implements GET /scans.
func (h *ProductHandler) ListScans(ctx context.Context, request generated.ListScansRequestObject) (generated.ListScansResponseObject, error) {
	user, params := getUser(ctx), request.Params
	page, err := h.Products.ListHistory(ctx, user, product.HistoryQuery{
		Text:   getValueOrZero(params.Q),
		Grades: convertStrings[footprint.Grade](getValueOrZero(params.Grade)),
		Source: product.ScanSource(getValueOrZero(params.Source)),
		Cursor: getValueOrZero(params.Cursor),
		Limit:  cmp.Or(getValueOrZero(params.Limit), defaultProductPageSize),
	})
	if err != nil {
		return nil, err
	}
	scans := mapSlice(page.Entries, func(entry product.HistoryEntry) generated.ScanRecord {
		return generated.ScanRecord{
			ID:        entry.Scan.ID,
			ProductID: entry.Scan.ProductID,
			ScannedAt: entry.Scan.ScannedAt,
			Source:    generated.ScanSource(entry.Scan.Source),
			ScanCount: entry.ScanCount,
			Product:   toAPIProductSummary(entry.Product, user.GetLocale()),
		}
	})
	return generated.ListScans200JSONResponse{Scans: scans, NextCursor: toNullable(page.NextCursor)}, nil
}

// GetScanSummary implements GET /scans/summary.
func (h *ProductHandler) GetScanSummary(ctx context.Context, _ generated.GetScanSummaryRequestObject) (generated.GetScanSummaryResponseObject, error) {
	summary, err := h.Products.SummarizeHistory(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	response := generated.GetScanSummary200JSONResponse{ScanCount: summary.ScanCount, ProductCount: summary.ProductCount}
	for rank := footprint.GradeA.GetRank(); rank <= footprint.GradeF.GetRank(); rank++ {
		grade := footprint.GetGradeByRank(rank)
		response.Grades = append(response.Grades, generated.ScanGradeCount{
			Grade: generated.Grade(grade), ProductCount: summary.ProductCountByGrade[grade],
		})
	}
	return response, nil
}

// DeleteScan implements DELETE /scans/{scanId}.
func (h *ProductHandler) DeleteScan(ctx context.Context, request generated.DeleteScanRequestObject) (generated.DeleteScanResponseObject, error) {
	return generated.DeleteScan204Response{}, h.Products.DeleteScan(ctx, getUser(ctx), request.ScanID)
}

// ClearScans implements DELETE /scans.
func (h *ProductHandler) ClearScans(ctx context.Context, _ generated.ClearScansRequestObject) (generated.ClearScansResponseObject, error) {
	return generated.ClearScans204Response{}, h.Products.ClearScans(ctx, getUser(ctx))
}
