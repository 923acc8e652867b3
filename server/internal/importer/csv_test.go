package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"framecall/server/internal/geo"
	"framecall/server/internal/importer"
	"framecall/server/internal/venue"
)

const csvHeader = "name,address,country,lat,lng,tables,phone\n"

var sheffield = geo.Point{Lat: 53.38, Lng: -1.47}

func parseSingleRecord(t *testing.T, content string) importer.Record {
	t.Helper()
	records, err := importer.Parse([]byte(content))
	require.NoError(t, err)
	require.Len(t, records, 1)
	return records[0]
}

func parseDetails(t *testing.T, content string) venue.Details {
	t.Helper()
	record := parseSingleRecord(t, content)
	require.NoError(t, record.Err)
	return record.Details
}

func TestParseCSVReadsEveryColumn(t *testing.T) {
	actual := parseDetails(t, csvHeader+`Ace,"1 Mill Lane, Sheffield",UK,53.38,-1.47,8,0114 496 0000`)

	expected := venue.Details{
		Name: "Ace", Address: "1 Mill Lane, Sheffield", Country: "UK", Point: sheffield, Tables: new(8), Phone: new("0114 496 0000"),
	}
	assert.Equal(t, expected, actual)
}

func TestParseCSVAcceptsSpreadsheetLayouts(t *testing.T) {
	contents := map[string]string{
		"semicolons and decimal commas": "name;lat;lng\nAce Club;53,38;-1,47",
		"tabs and an empty cell":        "name\taddress\tlat\tlng\nAce Club\t\t53.38\t-1.47",
		"separator declaration":         "sep=;\nname;lat;lng\nAce Club;53.38;-1.47",
		"CRLF line endings":             "name,lat,lng\r\nAce Club,53.38,-1.47\r\n",
		"CR line endings":               "name,lat,lng\rAce Club,53.38,-1.47\r",
		"title above the header":        "Our clubs,,\n,,\nname,lat,lng\nAce Club,53.38,-1.47",
		"empty rows":                    "name,lat,lng\n,,\nAce Club,53.38,-1.47\n\n,,\n",
		"other titles and order":        "Longitude,Latitude,Venue name\n-1.47,53.38,Ace Club",
		"unknown and empty columns":     ",name,notes,lat,lng,\n,Ace Club,busy,53.38,-1.47,",
		"all cells quoted":              "\"name\";\"lat\";\"lng\"\n\"Ace Club\";\"53.38\";\"-1.47\"",
		"padded cells":                  "name , lat , lng\n Ace Club , 53.38 , -1.47 ",
		"line break in a cell":          "name,lat,lng\n\"Ace\nClub\",53.38,-1.47",
		"omitted trailing cells":        "name,lat,lng,tables,phone\nAce Club,53.38,-1.47",
		"markers for missing values":    "name,lat,lng,tables,phone\nAce Club,53.38,-1.47,N/A,-",
		"country name":                  "name,country,lat,lng\nAce Club,United Kingdom,53.38,-1.47",
		"typographic minus sign":        "name,lat,lng\nAce Club,53.38,−1.47",
	}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, venue.Details{Name: "Ace Club", Country: "UK", Point: sheffield}, parseDetails(t, content))
		})
	}
}

func encodeGermanCSV(t *testing.T, textEncoding encoding.Encoding) string {
	t.Helper()
	content, err := textEncoding.NewEncoder().String("\"name\",lat,lng\nGrünes Tuch,51.05,13.73")
	require.NoError(t, err)
	return content
}

func TestParseCSVAcceptsUTF8(t *testing.T) {
	encodings := map[string]encoding.Encoding{"without BOM": unicode.UTF8, "with BOM": unicode.UTF8BOM}
	for name, textEncoding := range encodings {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "Grünes Tuch", parseDetails(t, encodeGermanCSV(t, textEncoding)).Name)
		})
	}
}

func TestParseCSVRefusesOtherEncodingAndNamesTheFormatToSave(t *testing.T) {
	encodings := map[string]encoding.Encoding{
		"UTF-16":       unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"Windows-1252": charmap.Windows1252,
	}
	for name, textEncoding := range encodings {
		t.Run(name, func(t *testing.T) {
			_, err := importer.Parse([]byte(encodeGermanCSV(t, textEncoding)))

			assert.ErrorContains(t, err, `"CSV UTF-8"`)
		})
	}
}

func TestParseCSVAcceptsTableCountWithZeroFraction(t *testing.T) {
	assert.Equal(t, new(8), parseDetails(t, csvHeader+"Ace,,UK,53.38,-1.47,8.0,").Tables)
}

func TestParseCSVLocatesRecordByLineNumber(t *testing.T) {
	assert.Equal(t, "line 4", parseSingleRecord(t, "Our clubs\n\nname,lat,lng\nAce,53.38,-1.47").Locator)
}

func TestParseCSVExplainsInvalidRow(t *testing.T) {
	testCases := []struct{ row, expectedReason string }{
		{",,UK,53.38,-1.47,,", "name is empty"},
		{"Ace,,UK,,,,", "coordinates are missing"},
		{"Ace,,UK,north,-1.47,,", `lat is "north", expected decimal degrees`},
		{"Ace,,UK,53.38,-1470000,,", `lng is "-1470000", expected decimal degrees`},
		{"Ace,,IE,53.35,-6.26,,", `country is "IE", expected UK, CA, US or DE`},
		{"Ace,,UK,53.35,-6.26,,", "lat 53.35, lng -6.26 is outside UK, CA, US and DE"},
		{"Ace,,US,42.3,-83.03,,", "country is US, but lat 42.3, lng -83.03 is in CA"},
		{"Ace,,UK,53.38,-1.47,many,", `tables is "many", expected a whole number`},
		{"Ace,,UK,53.38,-1.47,201,", "tables is 201, expected 1 to 200"},
		{"Ace,,UK,53.38,-1.47,,ask", "phone needs at least 3 digits"},
		{"Ace,,UK,53.38,-1.47,,4.41145E+11", "format the column as text"},
		{"Ace,1 Mill Lane, Sheffield,UK,53.38,-1.47,8,0114 496 0000", "the row has 8 cells and the header 7"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expectedReason, func(t *testing.T) {
			assert.ErrorContains(t, parseSingleRecord(t, csvHeader+testCase.row).Err, testCase.expectedReason)
		})
	}
}
