package importer_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/importer"
)

func TestParseRejectsUnreadableFile(t *testing.T) {
	testCases := []struct{ name, content, expectedMessage string }{
		{"empty file", "", "header row that has the columns name, lat and lng"},
		{"missing column", "name,lat\nAce,53.38", "header row that has the columns name, lat and lng"},
		{"repeated column", "name,lat,lng,lon\nAce,53.38,-1.47,-1.48", "columns 3 and 4 both hold lng"},
		{"unclosed quote", "name,lat,lng\n\"Ace,53.38,-1.47\nRegal,53.39,-1.48", "line 2"},
		{"invalid byte after UTF-8 BOM", "\xef\xbb\xbfname,lat,lng\nAce\xff,53.38,-1.47", "invalid UTF-8"},
		{"truncated JSON", `{"elements": [`, "parse JSON"},
		{"unknown JSON", `{"venues": []}`, "neither Overpass"},
		{"Overpass timeout", `{"elements": [], "remark": "runtime error: Query timed out"}`, "Query timed out"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := importer.Parse([]byte(testCase.content))

			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func FuzzParseCSV(f *testing.F) {
	f.Add(csvHeader + `Ace,"1 Mill Lane, Sheffield",UK,53.38,-1.47,8,0114 496 0000`)
	f.Add("sep=;\r\nName;Lat;Lon\r\nGr\xfcnes\x00Tuch;51,05;13,73\r\n")
	f.Add("\xef\xbb\xbfname,lat,lng\nAce\xff,53.38,-1.47")
	f.Fuzz(assertAcceptedRecordsAreStorable)
}

func FuzzParseOverpassJSON(f *testing.F) {
	f.Add(buildNodeJSON(sheffield, `"phone": "0114\u0000496", "billiards:snooker": "6", "addr:street": "Mill Lane"`))
	f.Add(buildOverpassJSON(`{"type": "way", "id": 7, "center": {"lat": 53.38, "lon": -1.47}, "tags": {"name": "Ace"}}, null`))
	f.Fuzz(assertAcceptedRecordsAreStorable)
}

func FuzzParseGeoJSON(f *testing.F) {
	f.Add(buildGeoJSON(`{"@id": "node/7", "name": "Ace", "tables": 6}`, sheffieldGeometry))
	f.Add(buildGeoJSON(`{"name": "Ace"}`, `{"type": "MultiPolygon", "coordinates": [[[[-2, 53], [-1, 54], [-2, 53]]], []]}`))
	f.Add(buildGeoJSON(`{"name": "Ace"}`, `{"type": "GeometryCollection", "geometries": [`+sheffieldGeometry+`]}`))
	f.Add(`{"type": "FeatureCollection", "features": [null, {}]}`)
	f.Fuzz(assertAcceptedRecordsAreStorable)
}

// assertAcceptedRecordsAreStorable checks the directory's rules, and PostgreSQL's for text.
func assertAcceptedRecordsAreStorable(t *testing.T, content string) {
	records, _ := importer.Parse([]byte(content))
	for _, record := range records {
		if record.Err != nil {
			continue
		}
		_, err := record.Details.Normalize()
		require.NoError(t, err)

		texts := []string{record.SourceID, record.Details.Name, record.Details.Address}
		if record.Details.Phone != nil {
			texts = append(texts, *record.Details.Phone)
		}
		for _, text := range texts {
			assert.True(t, utf8.ValidString(text), "%q is not UTF-8", text)
			assert.NotContains(t, text, "\x00")
		}
	}
}
