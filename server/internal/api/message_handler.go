package api

import (
	"context"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/invite"
	"framecall/server/internal/message"
	"framecall/server/internal/pagination"
)

// SendMessage implements POST /messages.
func (h *CommunityHandler) SendMessage(ctx context.Context, request openapi.SendMessageRequestObject) (openapi.SendMessageResponseObject, error) {
	input := message.Input{ID: request.Body.ID, ToID: request.Body.ToID, Body: request.Body.Body}
	sent, err := h.Messages.Send(ctx, getUserID(ctx), input)
	if err != nil {
		return nil, err
	}
	return openapi.SendMessage201JSONResponse(toMessageBody(sent)), nil
}

// GetThread implements GET /threads/{id}.
func (h *CommunityHandler) GetThread(ctx context.Context, request openapi.GetThreadRequestObject) (openapi.GetThreadResponseObject, error) {
	limit := pagination.NewRequest(nil, request.Params.Limit).Limit
	thread, err := h.Messages.GetThread(ctx, getUserID(ctx), request.ID, request.Params.Before, limit)
	if err != nil {
		return nil, err
	}
	var invites []invite.Invite
	if request.Params.Before == nil {
		if invites, err = h.Invites.ListBetween(ctx, getUserID(ctx), request.ID); err != nil {
			return nil, err
		}
	}
	return openapi.GetThread200JSONResponse{
		Player:     toPlayerReferenceBody(thread.Peer),
		Messages:   mapSlice(thread.Messages, toMessageBody),
		Invites:    mapSlice(invites, toInviteBody),
		NextBefore: thread.NextBefore,
	}, nil
}

// MarkThreadRead implements POST /threads/{id}/read.
func (h *CommunityHandler) MarkThreadRead(ctx context.Context, request openapi.MarkThreadReadRequestObject) (openapi.MarkThreadReadResponseObject, error) {
	if err := h.Messages.MarkThreadRead(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.MarkThreadRead204Response{}, nil
}

// ListConversations implements GET /inbox/conversations.
func (h *CommunityHandler) ListConversations(ctx context.Context, request openapi.ListConversationsRequestObject) (openapi.ListConversationsResponseObject, error) {
	page, err := h.Messages.ListConversations(ctx, getUserID(ctx), pagination.NewRequest(request.Params.Offset, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListConversations200JSONResponse{
		Conversations: mapSlice(page.Items, toConversationBody),
		NextOffset:    page.NextOffset,
	}, nil
}

func toMessageBody(stored message.Message) openapi.Message {
	return openapi.Message{
		ID:     stored.ID,
		FromID: stored.FromID,
		ToID:   stored.ToID,
		Body:   stored.Body,
		SentAt: stored.SentAt,
		ReadAt: stored.ReadAt,
	}
}

func toConversationBody(conversation message.Conversation) openapi.Conversation {
	return openapi.Conversation{
		Player:      toPlayerReferenceBody(conversation.Peer),
		LastMessage: toMessageBody(conversation.LastMessage),
		UnreadCount: conversation.UnreadCount,
	}
}
