package app

import (
	"framecall/server/internal/api"
	"framecall/server/internal/venue"
)

func (a *App) wireVenues() (*api.VenueHandler, error) {
	return &api.VenueHandler{Venues: venue.NewService(a.DB, a.Clock), Clock: a.Clock}, nil
}
