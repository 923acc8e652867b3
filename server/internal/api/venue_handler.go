package api

// VenueHandler serves the /venues operations.
type VenueHandler struct{}
