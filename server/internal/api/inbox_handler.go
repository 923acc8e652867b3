package api

import (
	"context"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/push"
	"framecall/server/internal/realtime"
	"framecall/server/internal/sharedresult"
)

// GetInbox implements GET /inbox.
func (h *CommunityHandler) GetInbox(ctx context.Context, _ openapi.GetInboxRequestObject) (openapi.GetInboxResponseObject, error) {
	userID := getUserID(ctx)
	invites, err := h.Invites.ListCurrent(ctx, userID)
	if err != nil {
		return nil, err
	}
	results, err := h.SharedResults.ListPending(ctx, userID)
	if err != nil {
		return nil, err
	}
	unreadCount, err := h.Messages.CountUnread(ctx, userID)
	if err != nil {
		return nil, err
	}
	return openapi.GetInbox200JSONResponse{
		ReceivedInvites: mapSlice(invites.Received, toInviteBody),
		SentInvites:     mapSlice(invites.Sent, toInviteBody),
		UpcomingGames:   mapSlice(invites.Accepted, toInviteBody),
		SharedResults:   mapSlice(results, toSharedResultBody),
		UnreadCount:     unreadCount,
	}, nil
}

// ListInboxEvents implements GET /inbox/events.
func (h *CommunityHandler) ListInboxEvents(ctx context.Context, _ openapi.ListInboxEventsRequestObject) (openapi.ListInboxEventsResponseObject, error) {
	events, err := h.Inbox.ListEvents(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListInboxEvents200JSONResponse{Events: mapSlice(events, toInboxEventBody)}, nil
}

// GetSharedMatch implements GET /shared-results/{id}/match.
func (h *CommunityHandler) GetSharedMatch(ctx context.Context, request openapi.GetSharedMatchRequestObject) (openapi.GetSharedMatchResponseObject, error) {
	snapshot, err := h.SharedResults.GetSnapshot(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetSharedMatch200JSONResponse(snapshot), nil
}

// DeclineSharedResult implements POST /shared-results/{id}/decline.
func (h *CommunityHandler) DeclineSharedResult(ctx context.Context, request openapi.DeclineSharedResultRequestObject) (openapi.DeclineSharedResultResponseObject, error) {
	if err := h.SharedResults.Decline(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.DeclineSharedResult204Response{}, nil
}

// PutPushToken implements PUT /me/push-token.
func (h *CommunityHandler) PutPushToken(ctx context.Context, request openapi.PutPushTokenRequestObject) (openapi.PutPushTokenResponseObject, error) {
	identity := getIdentity(ctx)
	token := push.Token{SessionID: identity.SessionID, UserID: identity.UserID, Token: request.Body.Token}
	if err := h.Push.RegisterToken(ctx, token); err != nil {
		return nil, err
	}
	return openapi.PutPushToken204Response{}, nil
}

func toInboxEventBody(event realtime.Event) openapi.InboxEvent {
	return openapi.InboxEvent{Type: openapi.InboxEventType(event.Type), ID: event.ID, FromID: event.FromID}
}

func toSharedResultBody(result sharedresult.Result) openapi.SharedResult {
	return openapi.SharedResult{
		ID:              result.ID,
		From:            toPlayerReferenceBody(result.From),
		Status:          openapi.MatchStatus(result.Snapshot.Status),
		FramesSender:    result.Snapshot.FramesOwner,
		FramesRecipient: result.Snapshot.FramesOpponent,
		BestOf:          result.Snapshot.BestOf,
		VenueName:       result.Snapshot.VenueName,
		EndedAt:         result.Snapshot.EndedAt,
	}
}
