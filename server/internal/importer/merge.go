package importer

import (
	"reflect"

	"framecall/server/internal/venue"
)

// storedVenue is a row of the venues table, with the column that only imports use.
type storedVenue struct {
	venue.Venue
	// ImportedDetails holds the values that imports wrote, and zero values for the other fields.
	ImportedDetails venue.Details `gorm:"serializer:json"`
}

func (storedVenue) TableName() string { return "venues" }

// merge applies incoming to v, and returns the names of the fields that changed.
func (v *storedVenue) merge(incoming venue.Details) []string {
	current, imported := &v.Details, &v.ImportedDetails
	var changedFields []string
	if mergeField(&current.Name, &imported.Name, incoming.Name) {
		changedFields = append(changedFields, "name")
	}
	if mergeField(&current.Address, &imported.Address, incoming.Address) {
		changedFields = append(changedFields, "address")
	}
	if mergeField(&current.Point, &imported.Point, incoming.Point) {
		current.Country, imported.Country = incoming.Country, incoming.Country
		changedFields = append(changedFields, "position")
	}
	if mergeField(&current.Tables, &imported.Tables, incoming.Tables) {
		changedFields = append(changedFields, "tables")
	}
	if mergeField(&current.Phone, &imported.Phone, incoming.Phone) {
		changedFields = append(changedFields, "phone")
	}
	return changedFields
}

// mergeField stores incoming and reports true, unless incoming is empty or
// unchanged, or a user set the current value.
func mergeField[Value any](current, imported *Value, incoming Value) bool {
	isUserValue := !reflect.DeepEqual(*current, *imported)
	if isUserValue || reflect.ValueOf(incoming).IsZero() || reflect.DeepEqual(*current, incoming) {
		return false
	}
	*current, *imported = incoming, incoming
	return true
}
