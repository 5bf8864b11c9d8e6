package openfoodfacts

import (
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"io"
	"unicode/utf8"

	"github.com/goccy/go-json"
	"github.com/klauspost/compress/gzip"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// MaxLineBytes bounds the reader's memory. The mean JSONL record is 22 KB.
const MaxLineBytes = 8 << 20

// The errors of a single record. Read wraps them in a RecordError.
var (
	ErrLineTooLong = errors.New("line longer than 8 MB")
	ErrInvalidUTF8 = errors.New("invalid UTF-8")
	ErrInvalidJSON = errors.New("invalid JSON or field type")
	ErrColumnCount = errors.New("column count differs from the header")
)

// ErrUnknownFormat reports input that is neither export.
var ErrUnknownFormat = errors.New(
	`line 1 is neither a JSON object nor a tab-separated header with "code" and "product_name" columns`)

// ErrLineEndings reports a file whose lines end in a bare carriage return.
var ErrLineEndings = errors.New("lines end in CR; save the file with LF or CRLF line endings")

// RecordError reports one unusable record. The next Read continues after it.
type RecordError struct {
	LineNumber int
	Reason     error
}

func (e *RecordError) Error() string { return fmt.Sprintf("line %d: %v", e.LineNumber, e.Reason) }

func (e *RecordError) Unwrap() error { return e.Reason }

// Reader decodes one record a line.
type Reader struct {
	lines      *bufio.Reader
	lineNumber int
	decodeLine func(line []byte) (Record, error)
}

// NewReader returns a Reader for a JSONL or tab-separated export, gzipped or not.
func NewReader(source io.Reader) (*Reader, error) {
	content, err := decompress(source)
	if err != nil {
		return nil, err
	}
	text := transform.NewReader(content, unicode.BOMOverride(transform.Nop))
	return &Reader{lines: bufio.NewReaderSize(text, MaxLineBytes)}, nil
}

// GetLineNumber returns the 1-based line number of the last record read.
func (r *Reader) GetLineNumber() int { return r.lineNumber }

// Read returns the next record, a *RecordError for an unusable one, or io.EOF.
// Any other error is fatal.
func (r *Reader) Read() (Record, error) {
	line, err := r.readNonBlankLine()
	if err != nil {
		return Record{}, err
	}
	if r.decodeLine == nil && bytes.HasPrefix(bytes.TrimSpace(line), []byte("{")) {
		r.decodeLine = decodeJSONLine
	}
	if r.decodeLine == nil {
		header, err := parseHeader(string(line))
		if err != nil {
			return Record{}, err
		}
		r.decodeLine = header.decodeLine
		return r.Read()
	}
	if !utf8.Valid(line) {
		return Record{}, &RecordError{LineNumber: r.lineNumber, Reason: ErrInvalidUTF8}
	}
	record, err := r.decodeLine(line)
	if err != nil {
		return Record{}, &RecordError{LineNumber: r.lineNumber, Reason: err}
	}
	return record, nil
}

// readNonBlankLine returns a slice that is valid until the next call.
func (r *Reader) readNonBlankLine() ([]byte, error) {
	for {
		r.lineNumber++
		line, err := r.lines.ReadSlice('\n')
		isTooLong := errors.Is(err, bufio.ErrBufferFull)
		for errors.Is(err, bufio.ErrBufferFull) {
			_, err = r.lines.ReadSlice('\n')
		}
		switch {
		case err != nil && !errors.Is(err, io.EOF):
			return nil, fmt.Errorf("read line %d: %w", r.lineNumber, err)
		case isTooLong:
			return nil, &RecordError{LineNumber: r.lineNumber, Reason: ErrLineTooLong}
		case len(bytes.TrimSpace(line)) > 0:
			return bytes.TrimRight(line, "\r\n"), nil
		case err != nil:
			return nil, io.EOF
		}
	}
}

func decompress(source io.Reader) (io.Reader, error) {
	buffered := bufio.NewReaderSize(source, 1<<20)
	signature, err := buffered.Peek(2)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, fmt.Errorf("read file signature: %w", err)
	}
	if !bytes.Equal(signature, []byte{0x1f, 0x8b}) {
		return buffered, nil
	}
	content, err := gzip.NewReader(buffered)
	if err != nil {
		return nil, fmt.Errorf("read gzip header: %w", err)
	}
	return content, nil
}

func decodeJSONLine(line []byte) (Record, error) {
	var record Record
	if err := json.Unmarshal(line, &record); err != nil {
		return Record{}, ErrInvalidJSON
	}
	return record, nil
}
