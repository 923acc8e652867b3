package api

import (
	"context"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/auth"
)

// RequestSignInCode implements POST /auth/code.
func (h *AccountHandler) RequestSignInCode(ctx context.Context, request openapi.RequestSignInCodeRequestObject) (openapi.RequestSignInCodeResponseObject, error) {
	err := h.Auth.RequestCode(ctx, auth.CodeRequest{
		Email:          request.Body.Email,
		ClientIP:       getClientIP(ctx),
		AcceptLanguage: getGinContext(ctx).GetHeader("Accept-Language"),
	})
	if err != nil {
		return nil, err
	}
	return openapi.RequestSignInCode202JSONResponse{ResendAfterSeconds: int(auth.ResendInterval.Seconds())}, nil
}

// VerifySignInCode implements POST /auth/verify.
func (h *AccountHandler) VerifySignInCode(ctx context.Context, request openapi.VerifySignInCodeRequestObject) (openapi.VerifySignInCodeResponseObject, error) {
	credentials, err := h.Auth.VerifyCode(ctx, auth.Attempt{Email: request.Body.Email, Code: request.Body.Code, ClientIP: getClientIP(ctx)})
	if err != nil {
		return nil, err
	}
	session, err := h.buildSessionBody(ctx, credentials)
	return openapi.VerifySignInCode200JSONResponse(session), err
}

// RefreshSession implements POST /auth/refresh.
func (h *AccountHandler) RefreshSession(ctx context.Context, _ openapi.RefreshSessionRequestObject) (openapi.RefreshSessionResponseObject, error) {
	credentials, err := h.Auth.RefreshSession(ctx, getIdentity(ctx))
	if err != nil {
		return nil, err
	}
	session, err := h.buildSessionBody(ctx, credentials)
	return openapi.RefreshSession200JSONResponse(session), err
}

// DeleteSession implements DELETE /auth/session.
func (h *AccountHandler) DeleteSession(ctx context.Context, _ openapi.DeleteSessionRequestObject) (openapi.DeleteSessionResponseObject, error) {
	identity := getIdentity(ctx)
	if err := h.Auth.DeleteSession(ctx, identity.SessionID); err != nil {
		return nil, err
	}
	h.Hub.CloseSession(ctx, identity.UserID, identity.SessionID)
	return openapi.DeleteSession204Response{}, nil
}

func (h *AccountHandler) buildSessionBody(ctx context.Context, credentials auth.Credentials) (openapi.Session, error) {
	user, err := h.Accounts.Get(ctx, credentials.UserID)
	if err != nil {
		return openapi.Session{}, err
	}
	return openapi.Session{Token: credentials.Token, User: toUserBody(user)}, nil
}
