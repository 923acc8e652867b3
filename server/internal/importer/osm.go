package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"framecall/server/internal/border"
	"framecall/server/internal/geo"
	"framecall/server/internal/venue"
)

var osmIDPattern = regexp.MustCompile(`^(node|way|relation)/[1-9]\d{0,18}$`)

// tags are the key-value pairs of an OpenStreetMap element.
type tags map[string]string

// newOSMRecord converts the element osmID, such as "way/123". position is nil if the export has none.
func newOSMRecord(osmID string, position *geo.Point, elementTags tags) Record {
	record := Record{Details: venue.Details{
		Name:   elementTags["name"],
		Tables: elementTags.getTableCount(),
		Phone:  elementTags.getPhone(),
	}}
	if osmIDPattern.MatchString(osmID) {
		record.Locator = osmID
		record.SourceID = "osm:" + osmID
	}
	if position == nil {
		record.Err = errNoCoordinates
		return record
	}

	record.Details.Point = *position
	record.Details.Country, _ = border.FindCountry(*position)
	record.Details.Address = elementTags.formatAddress(record.Details.Country)
	return record
}

// getTableCount returns nil for billiards:snooker=yes, which states no count.
func (t tags) getTableCount() *int {
	tableCount, err := strconv.Atoi(strings.TrimSpace(cmp.Or(t["billiards:snooker"], t["tables"])))
	if err != nil || !venue.IsValidTableCount(tableCount) {
		return nil
	}
	return &tableCount
}

// getPhone returns the first of the semicolon-separated numbers, if it is valid.
func (t tags) getPhone() *string {
	phone, _, _ := strings.Cut(cmp.Or(t["phone"], t["contact:phone"]), ";")
	if !venue.IsValidPhone(phone) {
		return nil
	}
	return &phone
}

// formatAddress orders the addr:* tags as is usual in country.
func (t tags) formatAddress(country string) string {
	if fullAddress := cmp.Or(t["addr:full"], t["address"]); fullAddress != "" {
		return fullAddress
	}

	houseName, houseNumber, postcode := t["addr:housename"], t["addr:housenumber"], t["addr:postcode"]
	street := cmp.Or(t["addr:street"], t["addr:place"])
	city := cmp.Or(t["addr:city"], t["addr:town"], t["addr:village"], t["addr:suburb"])
	switch country {
	case "DE":
		return joinAddressLines(houseName, street+" "+houseNumber, postcode+" "+city)
	case "UK":
		return joinAddressLines(houseName, houseNumber+" "+street, city, postcode)
	default:
		state := cmp.Or(t["addr:state"], t["addr:province"])
		return joinAddressLines(houseName, houseNumber+" "+street, city, state+" "+postcode)
	}
}

func joinAddressLines(lines ...string) string {
	for index, line := range lines {
		lines[index] = strings.TrimSpace(line)
	}
	return strings.Join(slices.DeleteFunc(lines, func(line string) bool { return line == "" }), ", ")
}
