package app

import (
	"net/http"

	"framecall/server/internal/api"
	"framecall/server/internal/block"
	"framecall/server/internal/inbox"
	"framecall/server/internal/invite"
	"framecall/server/internal/message"
	"framecall/server/internal/moderation"
	"framecall/server/internal/notification"
	"framecall/server/internal/player"
	"framecall/server/internal/push"
	"framecall/server/internal/realtime"
	"framecall/server/internal/record"
	"framecall/server/internal/sharedresult"
)

// community holds what the community features add to the server.
type community struct {
	handler   *api.CommunityHandler
	socket    http.Handler
	matchHook record.MatchHook
}

func (a *App) wireCommunity() community {
	pushService := push.NewService(a.DB, a.Clock, a.queue, a.Config.PushDeliveryURL)
	pushService.RegisterJobs(a.runner)
	notifier := notification.NewNotifier(a.DB, a.hub, pushService)
	sharedResults := sharedresult.NewService(a.DB, a.Clock, notifier)

	return community{
		handler: &api.CommunityHandler{
			Players:       player.NewService(a.DB, a.Clock),
			Blocks:        block.NewService(a.DB),
			Invites:       invite.NewService(a.DB, a.Clock, notifier),
			Messages:      message.NewService(a.DB, a.Clock, notifier),
			Inbox:         inbox.NewService(a.DB, a.Clock),
			SharedResults: sharedResults,
			Moderation:    moderation.NewService(a.DB, a.Clock, a.hub),
			Push:          pushService,
		},
		socket:    realtime.NewHandler(a.hub, a.auth.Authenticate, pushService.Acknowledge, a.Logger),
		matchHook: sharedResults.ShareMatches,
	}
}
