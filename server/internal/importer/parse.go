package importer

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// Parse reads a UTF-8 file of CSV, Overpass JSON or GeoJSON, recognized by its content.
// An invalid entry becomes a Record with Err set; an error means that the file
// as a whole is unreadable.
func Parse(content []byte) ([]Record, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, err
	}

	parseRecords := parseCSV
	if trimmed := bytes.TrimSpace(text); bytes.HasPrefix(trimmed, []byte("{")) {
		parseRecords = parseJSON
	}
	records, err := parseRecords(text)
	if err != nil {
		return nil, err
	}

	for index := range records {
		if record := &records[index]; record.Err == nil {
			record.Err = record.normalize()
		}
	}
	return records, nil
}

// decodeText validates content as UTF-8, and drops the byte order mark that Excel writes.
func decodeText(content []byte) ([]byte, error) {
	text, _, err := transform.Bytes(transform.Chain(encoding.UTF8Validator, unicode.UTF8BOM.NewDecoder()), content)
	if err != nil {
		return nil, fmt.Errorf(`%w: save the file as UTF-8, which a spreadsheet calls "CSV UTF-8"`, err)
	}
	return text, nil
}

func parseJSON(text []byte) ([]Record, error) {
	var document struct {
		Type     string
		Features []json.RawMessage
		Elements []json.RawMessage
		Remark   string
	}
	if err := json.Unmarshal(text, &document); err != nil {
		return nil, fmt.Errorf("parse JSON: %w", err)
	}

	switch {
	case document.Type == "FeatureCollection":
		return parseEntries("feature", document.Features, parseFeature), nil
	case document.Type == "Feature":
		return parseEntries("feature", []json.RawMessage{text}, parseFeature), nil
	case document.Remark != "":
		// Overpass reports a timeout in a remark, next to the partial result.
		return nil, fmt.Errorf("the Overpass export is incomplete: %s", document.Remark)
	case document.Elements != nil:
		return parseEntries("element", document.Elements, parseElement), nil
	default:
		return nil, errors.New(`the JSON object has neither Overpass "elements" nor the GeoJSON type "FeatureCollection"`)
	}
}

// parseEntries locates an entry that has no OpenStreetMap ID by its number, such as "feature 3".
func parseEntries(entryType string, entries []json.RawMessage, parseEntry func([]byte) Record) []Record {
	records := make([]Record, len(entries))
	for index, entry := range entries {
		records[index] = parseEntry(entry)
		if records[index].Locator == "" {
			records[index].Locator = fmt.Sprintf("%s %d", entryType, index+1)
		}
	}
	return records
}
