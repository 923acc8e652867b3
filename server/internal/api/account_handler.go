package api

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"framecall/server/internal/account"
	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apperror"
	"framecall/server/internal/auth"
	"framecall/server/internal/geo"
	"framecall/server/internal/realtime"
)

// AccountHandler serves the /auth and /me operations.
type AccountHandler struct {
	Auth     *auth.Service
	Accounts *account.Service
	Hub      *realtime.Hub
}

// GetMe implements GET /me.
func (h *AccountHandler) GetMe(ctx context.Context, _ openapi.GetMeRequestObject) (openapi.GetMeResponseObject, error) {
	user, err := h.Accounts.Get(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetMe200JSONResponse(toUserBody(user)), nil
}

// UpdateMe implements PUT /me.
func (h *AccountHandler) UpdateMe(ctx context.Context, request openapi.UpdateMeRequestObject) (openapi.UpdateMeResponseObject, error) {
	area, err := combineArea(request.Body.AreaLat, request.Body.AreaLng)
	if err != nil {
		return nil, err
	}
	user, err := h.Accounts.UpdateProfile(ctx, getUserID(ctx), account.Profile{
		DisplayName: request.Body.DisplayName,
		Country:     string(request.Body.Country),
		Skill:       string(request.Body.Skill),
		OpenToPlay:  request.Body.OpenToPlay,
		HomeVenueID: request.Body.HomeVenueID,
		Area:        area,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateMe200JSONResponse(toUserBody(user)), nil
}

// DeleteMe implements DELETE /me.
func (h *AccountHandler) DeleteMe(ctx context.Context, _ openapi.DeleteMeRequestObject) (openapi.DeleteMeResponseObject, error) {
	userID := getUserID(ctx)
	if err := h.Accounts.Delete(ctx, userID); err != nil {
		return nil, err
	}
	h.Hub.CloseUser(ctx, userID)
	return openapi.DeleteMe204Response{}, nil
}

// PutSettings implements PUT /me/settings.
func (h *AccountHandler) PutSettings(ctx context.Context, request openapi.PutSettingsRequestObject) (openapi.PutSettingsResponseObject, error) {
	settings, err := h.Accounts.PutSettings(ctx, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.PutSettings200JSONResponse(settings), nil
}

// AcceptCommunityRules implements PUT /me/community-rules.
func (h *AccountHandler) AcceptCommunityRules(ctx context.Context, _ openapi.AcceptCommunityRulesRequestObject) (openapi.AcceptCommunityRulesResponseObject, error) {
	user, err := h.Accounts.AcceptRules(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.AcceptCommunityRules200JSONResponse(toUserBody(user)), nil
}

func combineArea(lat, lng nullable.Nullable[float64]) (nullable.Nullable[geo.Point], error) {
	var area nullable.Nullable[geo.Point]
	switch {
	case lat.IsSpecified() != lng.IsSpecified() || lat.IsNull() != lng.IsNull():
		return nil, apperror.NewInvalidField("areaLat", "areaLat and areaLng must be set or cleared together")
	case lat.IsNull():
		area.SetNull()
	case lat.IsSpecified():
		area.Set(geo.Point{Lat: lat.MustGet(), Lng: lng.MustGet()})
	}
	return area, nil
}

func toUserBody(user account.User) openapi.User {
	return openapi.User{
		ID:               user.ID,
		Email:            user.Email,
		DisplayName:      user.DisplayName,
		Country:          (*openapi.Country)(user.Country),
		Skill:            (*openapi.Skill)(user.Skill),
		OpenToPlay:       user.OpenToPlay,
		HomeVenueID:      user.HomeVenueID,
		HomeVenueName:    user.HomeVenueName,
		AreaLat:          user.AreaLat,
		AreaLng:          user.AreaLng,
		HasAcceptedRules: user.RulesAcceptedAt != nil,
		Settings:         user.Settings,
		CreatedAt:        user.CreatedAt,
	}
}
