package api

import (
	"context"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/invite"
)

// CreateInvite implements POST /invites.
func (h *CommunityHandler) CreateInvite(ctx context.Context, request openapi.CreateInviteRequestObject) (openapi.CreateInviteResponseObject, error) {
	created, err := h.Invites.Create(ctx, getUserID(ctx), invite.Input{
		ID:       request.Body.ID,
		ToID:     request.Body.ToID,
		VenueID:  request.Body.VenueID,
		StartsAt: request.Body.Start,
		EndsAt:   request.Body.End,
		Message:  getValueOrZero(request.Body.Message),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateInvite201JSONResponse(toInviteBody(created)), nil
}

// AcceptInvite implements POST /invites/{id}/accept.
func (h *CommunityHandler) AcceptInvite(ctx context.Context, request openapi.AcceptInviteRequestObject) (openapi.AcceptInviteResponseObject, error) {
	accepted, err := h.Invites.Accept(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.AcceptInvite200JSONResponse(toInviteBody(accepted)), nil
}

// DeclineInvite implements POST /invites/{id}/decline.
func (h *CommunityHandler) DeclineInvite(ctx context.Context, request openapi.DeclineInviteRequestObject) (openapi.DeclineInviteResponseObject, error) {
	declined, err := h.Invites.Decline(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.DeclineInvite200JSONResponse(toInviteBody(declined)), nil
}

// CancelInvite implements POST /invites/{id}/cancel.
func (h *CommunityHandler) CancelInvite(ctx context.Context, request openapi.CancelInviteRequestObject) (openapi.CancelInviteResponseObject, error) {
	cancelled, err := h.Invites.Cancel(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.CancelInvite200JSONResponse(toInviteBody(cancelled)), nil
}

// ListVenueInvites implements GET /venues/{id}/invites.
func (h *CommunityHandler) ListVenueInvites(ctx context.Context, request openapi.ListVenueInvitesRequestObject) (openapi.ListVenueInvitesResponseObject, error) {
	invites, err := h.Invites.ListAtVenue(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListVenueInvites200JSONResponse{Invites: mapSlice(invites, toInviteBody)}, nil
}

func toInviteBody(stored invite.Invite) openapi.Invite {
	body := openapi.Invite{
		ID:        stored.ID,
		From:      toPlayerReferenceBody(stored.From),
		Start:     stored.StartsAt,
		End:       stored.EndsAt,
		Message:   stored.Message,
		Status:    openapi.InviteStatus(stored.Status),
		CreatedAt: stored.CreatedAt,
	}
	if stored.To != nil {
		body.To = new(toPlayerReferenceBody(*stored.To))
	}
	if stored.Venue != nil {
		body.Venue = &openapi.VenueReference{ID: stored.Venue.ID, Name: stored.Venue.Name}
	}
	return body
}
