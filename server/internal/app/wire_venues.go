package app

import "framecall/server/internal/api"

func (a *App) wireVenues() (*api.VenueHandler, error) {
	return &api.VenueHandler{}, nil
}
