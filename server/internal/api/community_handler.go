package api

import (
	"framecall/server/internal/block"
	"framecall/server/internal/inbox"
	"framecall/server/internal/invite"
	"framecall/server/internal/message"
	"framecall/server/internal/moderation"
	"framecall/server/internal/player"
	"framecall/server/internal/push"
	"framecall/server/internal/sharedresult"
)

// CommunityHandler serves the operations on players, invites, messages and the inbox.
type CommunityHandler struct {
	Players       *player.Service
	Blocks        *block.Service
	Invites       *invite.Service
	Messages      *message.Service
	Inbox         *inbox.Service
	SharedResults *sharedresult.Service
	Moderation    *moderation.Service
	Push          *push.Service
}
