package schema

import (
	"encoding/json"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"
	"golang.org/x/sync/errgroup"

	"framecall/server/internal/apperror"
)

// maxConcurrentDecodes is the number of cores that one batch can use. Decoding is most of an upload's cost.
const maxConcurrentDecodes = 4

// BatchDecoder decodes the record array of one batch request.
type BatchDecoder struct {
	field       string
	arraySchema *openapi3.Schema
	shots       *shotEncoder
}

// BatchItem is one element of a batch: a decoded record, or the reason for its refusal.
type BatchItem[Record any] struct {
	ID      uuid.UUID
	Record  Record
	Refusal *apperror.Error
}

// NewBatchDecoder returns a decoder for the array property field of the component schema schemaName.
func (d *Document) NewBatchDecoder(schemaName, field string) BatchDecoder {
	return BatchDecoder{
		field:       field,
		arraySchema: d.Components.Schemas[schemaName].Value.Properties[field].Value,
		shots:       newShotEncoder(d),
	}
}

// DecodeBatch validates and decodes each element on its own. It fails as a whole
// only if the array is missing or too long, or if an element has no valid ID.
func DecodeBatch[Record any](decoder BatchDecoder, elements []json.RawMessage) ([]BatchItem[Record], error) {
	if elements == nil {
		return nil, newFieldError(decoder.field, "an array is required")
	}
	if maxItems := *decoder.arraySchema.MaxItems; uint64(len(elements)) > maxItems {
		return nil, newFieldError(decoder.field, fmt.Sprintf("maximum number of items is %d", maxItems))
	}

	items := make([]BatchItem[Record], len(elements))
	var group errgroup.Group
	group.SetLimit(maxConcurrentDecodes)
	for index, element := range elements {
		group.Go(func() (err error) {
			items[index], err = decodeItem[Record](decoder, index, element)
			return err
		})
	}
	return items, group.Wait()
}

func decodeItem[Record any](decoder BatchDecoder, index int, element json.RawMessage) (item BatchItem[Record], err error) {
	var members map[string]any
	if err := json.Unmarshal(element, &members); err != nil {
		_, reason := findCause(err)
		return item, newFieldError(fmt.Sprintf("%s.%d", decoder.field, index), reason)
	}
	idText, _ := members["id"].(string)
	if item.ID, err = uuid.Parse(idText); err != nil {
		return item, newFieldError(fmt.Sprintf("%s.%d.id", decoder.field, index), "a UUID is required")
	}
	item.Refusal = decoder.bindRecord(members, &item.Record)
	return item, nil
}

func (d BatchDecoder) bindRecord(members map[string]any, destination any) *apperror.Error {
	// The shot encoder validates a match's shots, so the record's schema sees empty frames.
	match, _ := members["match"].(map[string]any)
	frames, _ := match["frameShots"].([]any)
	encodedFrames := make([]any, len(frames))
	for index, frame := range frames {
		encoded, refusal := d.shots.encodeFrame(frame, fmt.Sprintf("match.frameShots.%d", index))
		if refusal != nil {
			return refusal
		}
		frames[index], encodedFrames[index] = []any{}, encoded
	}

	if err := d.arraySchema.Items.Value.VisitJSON(members); err != nil {
		return DescribeError(err)
	}
	if path, isFound := findNUL(members); isFound {
		return newNULError(path)
	}

	copy(frames, encodedFrames)
	if err := runtime.BindJSONValue(members, destination); err != nil {
		return DescribeError(err)
	}
	return nil
}
