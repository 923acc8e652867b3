package schema

import (
	"encoding/json"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"

	"framecall/server/internal/apperror"
)

// Batch is the schema of the record array in a batch operation's body.
type Batch struct {
	field string
	array *openapi3.Schema
}

// BatchItem is one element of a batch: a decoded record, or the reason for its refusal.
type BatchItem[Record any] struct {
	ID      uuid.UUID
	Record  Record
	Refusal *apperror.Error
}

// FindBatch returns the array property field of the component schema schemaName.
func (d *Document) FindBatch(schemaName, field string) Batch {
	return Batch{field: field, array: d.Components.Schemas[schemaName].Value.Properties[field].Value}
}

// DecodeBatch validates and decodes each element on its own. It fails as a whole
// only if the array is missing or too long, or if an element has no valid ID.
func DecodeBatch[Record any](batch Batch, elements []json.RawMessage) ([]BatchItem[Record], error) {
	if elements == nil {
		return nil, newFieldError(batch.field, "an array is required")
	}
	if maxItems := *batch.array.MaxItems; uint64(len(elements)) > maxItems {
		return nil, newFieldError(batch.field, fmt.Sprintf("maximum number of items is %d", maxItems))
	}

	items := make([]BatchItem[Record], len(elements))
	for index, element := range elements {
		var members map[string]any
		if err := json.Unmarshal(element, &members); err != nil {
			_, reason := findCause(err)
			return nil, newFieldError(fmt.Sprintf("%s.%d", batch.field, index), reason)
		}
		idText, _ := members["id"].(string)
		id, err := uuid.Parse(idText)
		if err != nil {
			return nil, newFieldError(fmt.Sprintf("%s.%d.id", batch.field, index), "a UUID is required")
		}
		items[index].ID = id
		items[index].Refusal = bindRecord(batch.array.Items.Value, members, &items[index].Record)
	}
	return items, nil
}

func bindRecord(recordSchema *openapi3.Schema, members map[string]any, destination any) *apperror.Error {
	if err := recordSchema.VisitJSON(members); err != nil {
		return DescribeError(err)
	}
	if path, isFound := findNUL(members); isFound {
		return newNULError(path)
	}
	if err := runtime.BindJSONValue(members, destination); err != nil {
		return DescribeError(err)
	}
	return nil
}
