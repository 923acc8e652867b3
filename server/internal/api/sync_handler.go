package api

import (
	"context"
	"strconv"

	"framecall/server/internal/account"
	"framecall/server/internal/api/openapi"
	"framecall/server/internal/api/schema"
	"framecall/server/internal/apperror"
	"framecall/server/internal/record"
)

// SyncHandler serves the /sync operations.
type SyncHandler struct {
	Records  *record.Service
	Accounts *account.Service
	Document *schema.Document
}

// PutMatches implements PUT /sync/matches.
func (h *SyncHandler) PutMatches(ctx context.Context, request openapi.PutMatchesRequestObject) (openapi.PutMatchesResponseObject, error) {
	results, err := uploadBatch(ctx, h.Document.NewBatchDecoder("MatchBatch", "matches"), request.Body.Matches, h.Records.PutMatches)
	if err != nil {
		return nil, err
	}
	bodies := mapSlice(results, func(result uploadResult[*record.MatchRecord]) openapi.MatchUploadResult {
		return openapi.MatchUploadResult(result)
	})
	return openapi.PutMatches200JSONResponse{Results: bodies}, nil
}

// PutBreaks implements PUT /sync/breaks.
func (h *SyncHandler) PutBreaks(ctx context.Context, request openapi.PutBreaksRequestObject) (openapi.PutBreaksResponseObject, error) {
	results, err := uploadBatch(ctx, h.Document.NewBatchDecoder("BreakBatch", "breaks"), request.Body.Breaks, h.Records.PutBreaks)
	if err != nil {
		return nil, err
	}
	bodies := mapSlice(results, func(result uploadResult[*record.BreakRecord]) openapi.BreakUploadResult {
		return openapi.BreakUploadResult(result)
	})
	return openapi.PutBreaks200JSONResponse{Results: bodies}, nil
}

// GetChanges implements GET /sync/changes.
func (h *SyncHandler) GetChanges(ctx context.Context, request openapi.GetChangesRequestObject) (openapi.GetChangesResponseObject, error) {
	cursor, err := parseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	changes, err := h.Records.ListChanges(ctx, getUserID(ctx), cursor)
	if err != nil {
		return nil, err
	}

	response := openapi.GetChanges200JSONResponse{
		Matches: mapSlice(changes.Matches, getValueOrZero),
		Breaks:  mapSlice(changes.Breaks, getValueOrZero),
		Cursor:  strconv.FormatInt(changes.Cursor, 10),
		HasMore: changes.HasMore,
	}
	if changes.IsCursorReset {
		response.IsCursorReset = new(true)
	}
	if changes.HasProfileChange {
		user, err := h.Accounts.Get(ctx, getUserID(ctx))
		if err != nil {
			return nil, err
		}
		response.User = new(toUserBody(user))
	}
	return response, nil
}

// ListActiveMatches implements GET /sync/active-matches.
func (h *SyncHandler) ListActiveMatches(ctx context.Context, _ openapi.ListActiveMatchesRequestObject) (openapi.ListActiveMatchesResponseObject, error) {
	backups, err := h.Records.ListBackups(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	bodies := mapSlice(backups, func(backup record.Backup) openapi.ActiveMatchBackup {
		return openapi.ActiveMatchBackup{DeviceID: backup.DeviceID, Match: backup.Match}
	})
	return openapi.ListActiveMatches200JSONResponse{Backups: bodies}, nil
}

// PutActiveMatch implements PUT /sync/active-matches/{id}.
func (h *SyncHandler) PutActiveMatch(ctx context.Context, request openapi.PutActiveMatchRequestObject) (openapi.PutActiveMatchResponseObject, error) {
	if err := h.Records.PutBackup(ctx, getUserID(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	return openapi.PutActiveMatch204Response{}, nil
}

// DeleteActiveMatch implements DELETE /sync/active-matches/{id}.
func (h *SyncHandler) DeleteActiveMatch(ctx context.Context, request openapi.DeleteActiveMatchRequestObject) (openapi.DeleteActiveMatchResponseObject, error) {
	if err := h.Records.DeleteBackup(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.DeleteActiveMatch204Response{}, nil
}

func parseCursor(text *string) (int64, error) {
	if text == nil || *text == "" {
		return 0, nil
	}
	cursor, err := strconv.ParseInt(*text, 10, 64)
	if err != nil {
		return 0, apperror.NewInvalidField("cursor", "cursor must be the cursor of a previous page")
	}
	return cursor, nil
}
