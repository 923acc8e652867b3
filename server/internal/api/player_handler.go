package api

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/geo"
	"framecall/server/internal/pagination"
	"framecall/server/internal/player"
)

// SearchPlayers implements GET /players.
func (h *CommunityHandler) SearchPlayers(ctx context.Context, request openapi.SearchPlayersRequestObject) (openapi.SearchPlayersResponseObject, error) {
	params := request.Params
	circle := geo.Circle{Center: geo.Point{Lat: params.Lat, Lng: params.Lng}, RadiusKm: params.Radius}
	page, err := h.Players.Search(ctx, getUserID(ctx), circle, pagination.NewRequest(params.Offset, params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.SearchPlayers200JSONResponse(toPlayerPageBody(page)), nil
}

// GetPlayer implements GET /players/{id}.
func (h *CommunityHandler) GetPlayer(ctx context.Context, request openapi.GetPlayerRequestObject) (openapi.GetPlayerResponseObject, error) {
	detail, err := h.Players.GetDetail(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetPlayer200JSONResponse(toPlayerDetailBody(detail)), nil
}

// ListContacts implements GET /contacts.
func (h *CommunityHandler) ListContacts(ctx context.Context, _ openapi.ListContactsRequestObject) (openapi.ListContactsResponseObject, error) {
	contacts, err := h.Players.ListContacts(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListContacts200JSONResponse{Players: mapSlice(contacts, toPlayerReferenceBody)}, nil
}

// ListVenuePlayers implements GET /venues/{id}/players.
func (h *CommunityHandler) ListVenuePlayers(ctx context.Context, request openapi.ListVenuePlayersRequestObject) (openapi.ListVenuePlayersResponseObject, error) {
	page, err := h.Players.ListByHomeVenue(ctx, getUserID(ctx), request.ID, pagination.NewRequest(request.Params.Offset, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListVenuePlayers200JSONResponse(toPlayerPageBody(page)), nil
}

// GetBreakBoard implements GET /venues/{id}/break-board.
func (h *CommunityHandler) GetBreakBoard(ctx context.Context, request openapi.GetBreakBoardRequestObject) (openapi.GetBreakBoardResponseObject, error) {
	entries, err := h.Players.GetBreakBoard(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetBreakBoard200JSONResponse{Entries: mapSlice(entries, toBreakBoardEntryBody)}, nil
}

func toPlayerReferenceBody(reference player.Reference) openapi.PlayerReference {
	return openapi.PlayerReference{ID: reference.ID, DisplayName: reference.DisplayName}
}

func toPlayerBody(summary player.Summary) openapi.Player {
	return openapi.Player{
		ID:          summary.ID,
		DisplayName: summary.DisplayName,
		Skill:       openapi.Skill(summary.Skill),
		BestBreak:   summary.BestBreak,
	}
}

func toPlayerPageBody(page pagination.Page[player.Summary]) openapi.PlayerPage {
	return openapi.PlayerPage{Players: mapSlice(page.Items, toPlayerBody), NextOffset: page.NextOffset}
}

func toPlayerDetailBody(detail player.Detail) openapi.PlayerDetail {
	body := openapi.PlayerDetail{
		ID:          detail.ID,
		DisplayName: detail.DisplayName,
		Skill:       openapi.Skill(detail.Skill),
		BestBreak:   detail.BestBreak,
		Country:     openapi.Country(detail.Country),
		OpenToPlay:  detail.OpenToPlay,
		MatchCount:  detail.MatchCount,
		WinCount:    detail.WinCount,
		LossCount:   detail.LossCount,
	}
	if detail.HomeVenueID != nil {
		body.HomeVenue = &openapi.VenueReference{ID: *detail.HomeVenueID, Name: detail.HomeVenueName}
	}
	return body
}

func toBreakBoardEntryBody(entry player.BreakBoardEntry) openapi.BreakBoardEntry {
	return openapi.BreakBoardEntry{
		Player: toPlayerReferenceBody(entry.Player),
		Points: entry.Points,
		Date:   types.Date{Time: entry.Date},
	}
}
