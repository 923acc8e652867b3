package api

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/api/schema"
	"framecall/server/internal/record"
)

// uploadResult converts to openapi.MatchUploadResult and openapi.BreakUploadResult.
type uploadResult[R record.Record] struct {
	Error  *openapi.Error
	ID     uuid.UUID
	Status openapi.UploadStatus
	Stored R
}

// uploadBatch refuses the invalid elements, passes the others to store, and
// returns one result for each element, in order.
func uploadBatch[R record.Record](
	ctx context.Context,
	decoder schema.BatchDecoder,
	elements []json.RawMessage,
	store func(context.Context, uuid.UUID, []R) ([]record.Result[R], error),
) ([]uploadResult[R], error) {
	items, err := schema.DecodeBatch[R](decoder, elements)
	if err != nil {
		return nil, err
	}

	results := make([]uploadResult[R], len(items))
	var validRecords []R
	var validIndexes []int
	for index, item := range items {
		refusal := item.Refusal
		if refusal == nil {
			refusal = item.Record.Validate()
		}
		if refusal != nil {
			results[index] = uploadResult[R]{ID: item.ID, Status: openapi.UploadStatusRefused, Error: new(toErrorBody(refusal))}
			continue
		}
		validRecords = append(validRecords, item.Record)
		validIndexes = append(validIndexes, index)
	}

	outcomes, err := store(ctx, getUserID(ctx), validRecords)
	if err != nil {
		return nil, err
	}
	for outcomeIndex, outcome := range outcomes {
		status := openapi.UploadStatusSuperseded
		if outcome.IsAccepted {
			status = openapi.UploadStatusAccepted
		}
		index := validIndexes[outcomeIndex]
		results[index] = uploadResult[R]{ID: items[index].ID, Status: status, Stored: outcome.Stored}
	}
	return results, nil
}
