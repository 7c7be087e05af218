package httpapi

import (
	"context"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/auth"
)

// RequestCode implements POST /auth/code. It is public, and limited per client address and per email.
func (h *Handlers) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	if err := h.limitSignIn(ctx); err != nil {
		return nil, err
	}
	language := api.CodeRequestLanguageEn
	if request.Body.Language != nil {
		language = *request.Body.Language
	}
	if err := h.Auth.RequestCode(ctx, request.Body.Email, string(language)); err != nil {
		return nil, err
	}
	return api.RequestCode204Response{}, nil
}

// VerifyCode implements POST /auth/verify. It is public, and limited per client address.
func (h *Handlers) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	if err := h.limitSignIn(ctx); err != nil {
		return nil, err
	}
	tokens, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifyCode200JSONResponse(toAuthTokens(tokens)), nil
}

// RefreshTokens implements POST /auth/refresh. The refresh token is its credential.
func (h *Handlers) RefreshTokens(ctx context.Context, request api.RefreshTokensRequestObject) (api.RefreshTokensResponseObject, error) {
	tokens, err := h.Auth.Refresh(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return api.RefreshTokens200JSONResponse(toAuthTokens(tokens)), nil
}

// SignOut implements POST /auth/sign-out. The refresh token is its credential.
func (h *Handlers) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := h.Auth.SignOut(ctx, request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

// DeleteAccount implements DELETE /me, for the authenticated user.
func (h *Handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := h.Auth.DeleteAccount(ctx, getUserID(ctx)); err != nil {
		return nil, err
	}
	// Their next pull gets account_deleted, and they wipe themselves.
	h.Sync.NotifyOtherSessions(ctx, getCaller(ctx).identity)
	return api.DeleteAccount204Response{}, nil
}

func (h *Handlers) limitSignIn(ctx context.Context) error {
	return h.Limiter.Allow(ctx, h.SignInRulePerAddress, getRateLimitSubject(getCaller(ctx).address))
}

func toAuthTokens(tokens auth.Tokens) api.AuthTokens {
	return api.AuthTokens{
		AccessToken:  tokens.AccessToken,
		RefreshToken: tokens.RefreshToken,
		UserId:       tokens.UserID,
		Email:        tokens.Email,
	}
}
