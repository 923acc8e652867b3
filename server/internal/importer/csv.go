package importer

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"
)

// csvDelimiters covers spreadsheets in English (comma) and German (semicolon) locales.
var csvDelimiters = []rune{',', ';', '\t', '|'}

// lineEndingReplacer also converts the bare carriage returns of Excel's Macintosh CSV format.
var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// parseCSV uses the first delimiter with which a row is a valid header.
func parseCSV(text []byte) ([]Record, error) {
	lines := lineEndingReplacer.Replace(string(text))
	for _, delimiter := range csvDelimiters {
		reader := csv.NewReader(strings.NewReader(lines))
		reader.Comma = delimiter
		reader.FieldsPerRecord = -1
		reader.TrimLeadingSpace = delimiter != '\t'
		if header, found := findHeader(reader); found {
			return readRows(reader, header)
		}
	}
	return nil, errors.New("expected Overpass JSON, GeoJSON, or CSV with a header row that has the columns name, lat and lng")
}

// findHeader skips the rows above the header, such as a title or Excel's "sep=;".
func findHeader(reader *csv.Reader) (csvHeader, bool) {
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil, false
		}
		if header := parseHeader(cells); err == nil && header.hasRequiredColumns() {
			return header, true
		}
	}
}

func readRows(reader *csv.Reader, header csvHeader) ([]Record, error) {
	if err := header.rejectRepeatedColumns(); err != nil {
		return nil, err
	}

	var records []Record
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return records, nil
		}
		if err != nil {
			// After a misplaced quote, the boundaries of the following rows are unknown.
			return nil, fmt.Errorf("parse CSV: %w", err)
		}
		if areCellsBlank(cells) {
			continue
		}

		lineNumber, _ := reader.FieldPos(0)
		record := Record{Locator: fmt.Sprintf("line %d", lineNumber)}
		record.Details, record.Err = csvRow{header, cells}.parseDetails()
		records = append(records, record)
	}
}

func areCellsBlank(cells []string) bool {
	return strings.TrimSpace(strings.Join(cells, "")) == ""
}
