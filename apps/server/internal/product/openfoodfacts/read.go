package openfoodfacts

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"fmt"
	"io"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"cumbre.app/server/internal/api"
)

const (
	maxLineBytes = 64 << 20
	// maxUnixSeconds keeps a corrupt timestamp from failing its whole batch.
	maxUnixSeconds = 1 << 33
)

var gzipSignature = []byte{0x1f, 0x8b}

// row is one product of an export, or the cause for skipping it.
type row struct {
	lineNumber int
	product    api.Product
	// modifiedAt is in Unix seconds, and 0 if the export does not give it.
	modifiedAt float64
	skipCause  SkipCause
}

// readRows calls visit for each row of a JSONL or tab-separated export, which may be compressed with gzip.
func readRows(export io.Reader, visit func(row) error) error {
	text, err := decompress(export)
	if err != nil {
		return fmt.Errorf("read gzip header: %w", err)
	}
	scanner := bufio.NewScanner(transform.NewReader(text, unicode.BOMOverride(transform.Nop)))
	scanner.Buffer(nil, maxLineBytes)

	var parse lineParser
	lineNumber := 0
	for scanner.Scan() {
		lineNumber++
		line := scanner.Bytes()
		content := bytes.TrimSpace(line)
		if len(content) == 0 {
			continue
		}
		if parse == nil && content[0] != '{' {
			if parse, err = newTabSeparatedParser(line); err != nil {
				return err
			}
			continue
		}
		if parse == nil {
			parse = parseJSONLine
		}
		if err := visit(parseRow(parse, line, lineNumber)); err != nil {
			return err
		}
	}
	if err := scanner.Err(); err != nil {
		return fmt.Errorf("read export after line %d: %w", lineNumber, err)
	}
	return nil
}

func decompress(export io.Reader) (io.Reader, error) {
	buffered := bufio.NewReader(export)
	// A read error occurs again, and is reported, when the first line is read.
	if signature, _ := buffered.Peek(len(gzipSignature)); bytes.Equal(signature, gzipSignature) {
		return gzip.NewReader(buffered)
	}
	return buffered, nil
}

func parseRow(parse lineParser, line []byte, lineNumber int) row {
	parsed, err := parse(line)
	if err != nil || !utf8.Valid(line) {
		return row{lineNumber: lineNumber, skipCause: MalformedRow}
	}
	result := row{lineNumber: lineNumber}
	result.product, result.skipCause = convertRecord(&parsed)
	if seconds, err := parseNumber(parsed.LastModified); err == nil && seconds > 0 && seconds < maxUnixSeconds {
		result.modifiedAt = seconds
	}
	return result
}
