package api

import (
	"context"
	"errors"
	"net/http"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/clock"
	"framecall/server/internal/geo"
	"framecall/server/internal/pagination"
	"framecall/server/internal/venue"
)

// VenueHandler serves the /venues operations.
type VenueHandler struct {
	Venues *venue.Service
	Clock  clock.Clock
}

// SearchVenues implements GET /venues.
func (h *VenueHandler) SearchVenues(ctx context.Context, request openapi.SearchVenuesRequestObject) (openapi.SearchVenuesResponseObject, error) {
	params := request.Params
	area := geo.Circle{Center: geo.Point{Lat: params.Lat, Lng: params.Lng}, RadiusKm: params.Radius}
	page, err := h.Venues.Search(ctx, area, pagination.NewRequest(params.Offset, params.Limit))
	if err != nil {
		return nil, err
	}
	venues := mapSlice(page.Items, func(nearby venue.Nearby) openapi.Venue { return h.toNearbyVenueBody(ctx, nearby) })
	return openapi.SearchVenues200JSONResponse{Venues: venues, NextOffset: page.NextOffset}, nil
}

// GetVenue implements GET /venues/{id}.
func (h *VenueHandler) GetVenue(ctx context.Context, request openapi.GetVenueRequestObject) (openapi.GetVenueResponseObject, error) {
	found, err := h.Venues.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetVenue200JSONResponse(h.toVenueBody(ctx, found)), nil
}

// CreateVenue implements POST /venues.
func (h *VenueHandler) CreateVenue(ctx context.Context, request openapi.CreateVenueRequestObject) (openapi.CreateVenueResponseObject, error) {
	created, err := h.Venues.Create(ctx, getUserID(ctx), toVenueInput(*request.Body))
	if duplicate, ok := errors.AsType[*venue.DuplicateError](err); ok {
		return openapi.CreateVenuedefaultJSONResponse{StatusCode: http.StatusConflict, Body: h.toDuplicateBody(ctx, duplicate)}, nil
	}
	if err != nil {
		return nil, err
	}
	return openapi.CreateVenue201JSONResponse(h.toVenueBody(ctx, created)), nil
}

// UpdateVenue implements PUT /venues/{id}.
func (h *VenueHandler) UpdateVenue(ctx context.Context, request openapi.UpdateVenueRequestObject) (openapi.UpdateVenueResponseObject, error) {
	updated, err := h.Venues.Update(ctx, getUserID(ctx), request.ID, toVenueInput(*request.Body))
	if duplicate, ok := errors.AsType[*venue.DuplicateError](err); ok {
		return openapi.UpdateVenuedefaultJSONResponse{StatusCode: http.StatusConflict, Body: h.toDuplicateBody(ctx, duplicate)}, nil
	}
	if err != nil {
		return nil, err
	}
	return openapi.UpdateVenue200JSONResponse(h.toVenueBody(ctx, updated)), nil
}

// CompleteVenue implements PATCH /venues/{id}.
func (h *VenueHandler) CompleteVenue(ctx context.Context, request openapi.CompleteVenueRequestObject) (openapi.CompleteVenueResponseObject, error) {
	completed, err := h.Venues.Complete(ctx, request.ID, venue.Completion{Tables: request.Body.Tables, Phone: request.Body.Phone})
	if err != nil {
		return nil, err
	}
	return openapi.CompleteVenue200JSONResponse(h.toVenueBody(ctx, completed)), nil
}

// ConfirmVenue implements POST /venues/{id}/confirm.
func (h *VenueHandler) ConfirmVenue(ctx context.Context, request openapi.ConfirmVenueRequestObject) (openapi.ConfirmVenueResponseObject, error) {
	confirmed, err := h.Venues.Confirm(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ConfirmVenue200JSONResponse(h.toVenueBody(ctx, confirmed)), nil
}

func toVenueInput(body openapi.VenueInput) venue.Input {
	return venue.Input{
		Details: venue.Details{
			Name:    body.Name,
			Address: getValueOrZero(body.Address),
			Country: string(body.Country),
			Point:   geo.Point{Lat: body.Lat, Lng: body.Lng},
			Tables:  body.Tables,
			Phone:   body.Phone,
		},
		AllowDuplicate: getValueOrZero(body.AllowDuplicate),
	}
}

func (h *VenueHandler) toVenueBody(ctx context.Context, stored venue.Venue) openapi.Venue {
	return openapi.Venue{
		ID:                stored.ID,
		Name:              stored.Name,
		Address:           stored.Address,
		Country:           openapi.Country(stored.Country),
		Lat:               stored.Lat,
		Lng:               stored.Lng,
		Tables:            stored.Tables,
		Phone:             stored.Phone,
		LastConfirmedAt:   stored.LastConfirmedAt,
		ConfirmedRecently: stored.IsConfirmedRecently(h.Clock.Now()),
		CanEdit:           stored.IsEditableBy(getUserID(ctx)),
		CreatedAt:         stored.CreatedAt,
	}
}

func (h *VenueHandler) toNearbyVenueBody(ctx context.Context, nearby venue.Nearby) openapi.Venue {
	body := h.toVenueBody(ctx, nearby.Venue)
	body.DistanceKm = &nearby.DistanceKm
	return body
}

func (h *VenueHandler) toDuplicateBody(ctx context.Context, duplicate *venue.DuplicateError) openapi.Error {
	body := toErrorBody(venue.ErrDuplicate)
	body.Duplicate = new(h.toNearbyVenueBody(ctx, duplicate.Existing))
	return body
}
