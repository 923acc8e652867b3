package importer

import (
	"cmp"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"framecall/server/internal/geo"
	"framecall/server/internal/venue"
)

var (
	// countriesByName is keyed by the result of normalizeKeyword.
	countriesByName = map[string]string{
		"uk": "UK", "gb": "UK", "gbr": "UK", "unitedkingdom": "UK", "greatbritain": "UK",
		"england": "UK", "scotland": "UK", "wales": "UK", "northernireland": "UK",
		"ca": "CA", "can": "CA", "canada": "CA",
		"us": "US", "usa": "US", "unitedstates": "US", "unitedstatesofamerica": "US",
		"de": "DE", "deu": "DE", "germany": "DE", "deutschland": "DE",
	}

	// emptyMarkers are what spreadsheets and database exports write for a missing value.
	emptyMarkers = []string{"-", "–", "n/a", "#n/a", "na", "nan", "none", "null", `\n`}

	// numberReplacer converts the decimal comma and the typographic minus sign.
	numberReplacer = strings.NewReplacer(",", ".", "−", "-")

	wholeNumberPattern        = regexp.MustCompile(`^(\d{1,9})(?:[.,]0{1,2})?$`)
	scientificNotationPattern = regexp.MustCompile(`^\d[.,]\d+[Ee]\+\d+$`)
)

type csvRow struct {
	header csvHeader
	cells  []string
}

// parseDetails returns the name even with an error, for the import report.
func (r csvRow) parseDetails() (venue.Details, error) {
	position, positionErr := r.parsePosition()
	country, countryErr := r.parseCountry()
	tableCount, tablesErr := r.parseTableCount()
	phone, phoneErr := r.parsePhone()
	details := venue.Details{
		Name:    r.getCell(nameColumn),
		Address: r.getCell(addressColumn),
		Country: country,
		Point:   position,
		Tables:  tableCount,
		Phone:   phone,
	}
	return details, cmp.Or(r.rejectSurplusCells(), positionErr, countryErr, tablesErr, phoneErr)
}

// getCell returns "" for a missing value.
func (r csvRow) getCell(target column) string {
	index := slices.Index(r.header, target)
	if index < 0 || index >= len(r.cells) {
		return ""
	}
	cell := venue.NormalizeText(r.cells[index])
	if slices.Contains(emptyMarkers, strings.ToLower(cell)) {
		return ""
	}
	return cell
}

func (r csvRow) rejectSurplusCells() error {
	if len(r.cells) <= len(r.header) || areCellsBlank(r.cells[len(r.header):]) {
		return nil
	}
	return fmt.Errorf("the row has %d cells and the header %d: quote each value that contains the delimiter", len(r.cells), len(r.header))
}

func (r csvRow) parsePosition() (geo.Point, error) {
	lat, latErr := r.parseDegrees(latColumn)
	lng, lngErr := r.parseDegrees(lngColumn)
	return geo.Point{Lat: lat, Lng: lng}, cmp.Or(latErr, lngErr)
}

func (r csvRow) parseDegrees(target column) (float64, error) {
	cell := r.getCell(target)
	if cell == "" {
		return 0, errNoCoordinates
	}
	degrees, err := strconv.ParseFloat(numberReplacer.Replace(cell), 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > 180 {
		return 0, fmt.Errorf("%s is %q, expected decimal degrees", target, cell)
	}
	return degrees, nil
}

func (r csvRow) parseCountry() (string, error) {
	cell := r.getCell(countryColumn)
	country, found := countriesByName[normalizeKeyword(cell)]
	if cell != "" && !found {
		return "", fmt.Errorf("country is %q, expected UK, CA, US or DE", cell)
	}
	return country, nil
}

func (r csvRow) parseTableCount() (*int, error) {
	cell := r.getCell(tablesColumn)
	if cell == "" {
		return nil, nil
	}
	tableCount, err := strconv.Atoi(wholeNumberPattern.ReplaceAllString(cell, "$1"))
	if err != nil {
		return nil, fmt.Errorf("tables is %q, expected a whole number", cell)
	}
	return &tableCount, nil
}

func (r csvRow) parsePhone() (*string, error) {
	cell := r.getCell(phoneColumn)
	if cell == "" {
		return nil, nil
	}
	if scientificNotationPattern.MatchString(cell) {
		return nil, fmt.Errorf("phone is %q, which has lost digits: format the column as text", cell)
	}
	return &cell, nil
}
