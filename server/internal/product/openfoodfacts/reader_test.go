package openfoodfacts_test

import (
	"bytes"
	"compress/gzip"
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/product/openfoodfacts"
)

func readAll(t *testing.T, content string) ([]openfoodfacts.Record, []string, error) {
	t.Helper()
	reader, err := openfoodfacts.NewReader(strings.NewReader(content))
	require.NoError(t, err)
	var records []openfoodfacts.Record
	var recordErrors []string
	for {
		record, err := reader.Read()
		var recordError *openfoodfacts.RecordError
		switch {
		case errors.As(err, &recordError):
			recordErrors = append(recordErrors, recordError.Error())
		case errors.Is(err, io.EOF):
			return records, recordErrors, nil
		case err != nil:
			return records, recordErrors, err
		default:
			records = append(records, record)
		}
	}
}

func compress(t *testing.T, content string) string {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.String()
}

func TestReadDecodesEveryFormatAlike(t *testing.T) {
	const jsonl = `{"code":"2001","product_name":"Cr\u00e8me","product_quantity":250,"categories_tags":["en:a","en:b"]}`
	const tsv = "product_name\tcode\tcategories_tags\tproduct_quantity\nCrème\t2001\ten:a,en:b\t250\n"
	contents := map[string]string{
		"JSONL":                 jsonl,
		"JSONL, numeric string": strings.Replace(jsonl, "250", `"250"`, 1),
		"JSONL, gzip":           compress(t, jsonl),
		"TSV":                   tsv,
		"TSV, gzip":             compress(t, tsv),
		"TSV, BOM and CRLF":     "\ufeff" + strings.ReplaceAll(tsv, "\n", "\r\n\r\n"),
		"TSV, quoted":           strings.Replace(tsv, "en:a,en:b", `"en:a,en:b"`, 1),
	}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) {
			records, _, err := readAll(t, content)

			require.NoError(t, err)
			assert.Equal(t, []openfoodfacts.Record{
				{Code: "2001", Name: "Crème", Quantity: "250", CategoryTags: []string{"en:a", "en:b"}},
			}, records)
		})
	}
}

func TestReadKeepsLiteralQuotationMarks(t *testing.T) {
	records, _, err := readAll(t, "code\tproduct_name\n2001\t\"Best\" pizza 12\"\n")

	require.NoError(t, err)
	assert.EqualValues(t, `"Best" pizza 12"`, records[0].Name)
}

func TestReadContinuesAfterUnusableRecord(t *testing.T) {
	cases := map[string]struct{ content, expected string }{
		"truncated JSON": {"{\"code\":\n{\"code\":\"2001\"}", "line 1: invalid JSON or field type"},
		"field type":     {"{\"brands\":[1]}\n{\"code\":\"2001\"}", "line 1: invalid JSON or field type"},
		"column count":   {"code\tproduct_name\n1\n2001\tx", "line 2: column count differs from the header"},
		"encoding":       {"code\tproduct_name\n1\tCr\xe8me\n2001\tx", "line 2: invalid UTF-8"},
		"line length": {
			strings.Repeat("x", openfoodfacts.MaxLineBytes+1) + "\n{\"code\":\"2001\"}", "line 1: line longer than 8 MB",
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			records, recordErrors, err := readAll(t, testCase.content)

			require.NoError(t, err)
			assert.Equal(t, []string{testCase.expected}, recordErrors)
			assert.Len(t, records, 1)
		})
	}
}

func TestReadRejectsCommaSeparatedFile(t *testing.T) {
	_, _, err := readAll(t, "code,product_name\n2001,Butter\n")

	assert.ErrorIs(t, err, openfoodfacts.ErrUnknownFormat)
}

func TestReadReportsTruncatedGzip(t *testing.T) {
	content := compress(t, strings.Repeat("{\"code\":\"2001\"}\n", 100))

	_, _, err := readAll(t, content[:len(content)-10])

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestReadRejectsBareCarriageReturns(t *testing.T) {
	_, _, err := readAll(t, "code\tproduct_name\tbrands\r2001\tButter\tExamplo\r")

	assert.ErrorIs(t, err, openfoodfacts.ErrLineEndings)
}
