package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
)

type column string

const (
	ignoredColumn column = ""
	nameColumn    column = "name"
	addressColumn column = "address"
	countryColumn column = "country"
	latColumn     column = "lat"
	lngColumn     column = "lng"
	tablesColumn  column = "tables"
	phoneColumn   column = "phone"
)

// columnsByTitle is keyed by the result of normalizeKeyword.
var columnsByTitle = map[string]column{
	"name": nameColumn, "venuename": nameColumn,
	"address": addressColumn, "adresse": addressColumn,
	"country": countryColumn, "land": countryColumn,
	"lat": latColumn, "latitude": latColumn, "breitengrad": latColumn,
	"lng": lngColumn, "lon": lngColumn, "long": lngColumn, "longitude": lngColumn, "längengrad": lngColumn,
	"tables": tablesColumn, "tablecount": tablesColumn, "tische": tablesColumn,
	"phone": phoneColumn, "phonenumber": phoneColumn, "telephone": phoneColumn, "telefon": phoneColumn,
}

var nonAlphanumericPattern = regexp.MustCompile(`[^\p{L}\p{N}]`)

// csvHeader holds the column of each cell index.
type csvHeader []column

func parseHeader(cells []string) csvHeader {
	header := make(csvHeader, len(cells))
	for index, title := range cells {
		header[index] = columnsByTitle[normalizeKeyword(title)]
	}
	return header
}

func (h csvHeader) hasRequiredColumns() bool {
	return slices.Contains(h, nameColumn) && slices.Contains(h, latColumn) && slices.Contains(h, lngColumn)
}

func (h csvHeader) rejectRepeatedColumns() error {
	for index, current := range h {
		if current == ignoredColumn {
			continue
		}
		if firstIndex := slices.Index(h, current); firstIndex != index {
			return fmt.Errorf("CSV columns %d and %d both hold %s: rename or remove one", firstIndex+1, index+1, current)
		}
	}
	return nil
}

// normalizeKeyword converts "Table count" to "tablecount", and "U.K." to "uk".
func normalizeKeyword(text string) string {
	return nonAlphanumericPattern.ReplaceAllString(strings.ToLower(text), "")
}
