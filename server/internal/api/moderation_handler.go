package api

import (
	"context"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/moderation"
)

// ListBlockedPlayers implements GET /blocks.
func (h *CommunityHandler) ListBlockedPlayers(ctx context.Context, _ openapi.ListBlockedPlayersRequestObject) (openapi.ListBlockedPlayersResponseObject, error) {
	blocked, err := h.Blocks.ListBlocked(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListBlockedPlayers200JSONResponse{Players: mapSlice(blocked, toPlayerReferenceBody)}, nil
}

// BlockPlayer implements PUT /blocks/{id}.
func (h *CommunityHandler) BlockPlayer(ctx context.Context, request openapi.BlockPlayerRequestObject) (openapi.BlockPlayerResponseObject, error) {
	if err := h.Blocks.Add(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.BlockPlayer204Response{}, nil
}

// UnblockPlayer implements DELETE /blocks/{id}.
func (h *CommunityHandler) UnblockPlayer(ctx context.Context, request openapi.UnblockPlayerRequestObject) (openapi.UnblockPlayerResponseObject, error) {
	if err := h.Blocks.Remove(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.UnblockPlayer204Response{}, nil
}

// CreateReport implements POST /reports.
func (h *CommunityHandler) CreateReport(ctx context.Context, request openapi.CreateReportRequestObject) (openapi.CreateReportResponseObject, error) {
	input := moderation.ReportInput{
		SubjectType: moderation.SubjectType(request.Body.SubjectType),
		SubjectID:   request.Body.SubjectID,
		Reason:      string(request.Body.Reason),
		Comment:     getValueOrZero(request.Body.Comment),
	}
	if err := h.Moderation.CreateReport(ctx, getUserID(ctx), input); err != nil {
		return nil, err
	}
	return openapi.CreateReport204Response{}, nil
}
