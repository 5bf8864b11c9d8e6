package httpapi

import (
	"cmp"
	"context"

	"punnet/server/internal/account"
	"punnet/server/internal/auth"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/locale"
)

// AuthHandler serves sign-in by e-mail code, and sign-out.
type AuthHandler struct {
	Auth     *auth.Service
	Features []string
}

// SendSignInCode implements POST /auth/email.
func (h *AuthHandler) SendSignInCode(ctx context.Context, request generated.SendSignInCodeRequestObject) (generated.SendSignInCodeResponseObject, error) {
	if err := h.Auth.Codes.Send(ctx, request.Body.Email, getGinContext(ctx).ClientIP(), getLocale(ctx).Language); err != nil {
		return nil, err
	}
	return generated.SendSignInCode204Response{}, nil
}

// VerifySignInCode implements POST /auth/verify.
func (h *AuthHandler) VerifySignInCode(ctx context.Context, request generated.VerifySignInCodeRequestObject) (generated.VerifySignInCodeResponseObject, error) {
	signIn, err := h.Auth.SignInWithCode(ctx, request.Body.Email, request.Body.Code, readInitialSettings(ctx, request.Body.Device))
	if err != nil {
		return nil, err
	}
	return generated.VerifySignInCode200JSONResponse(ToAPISession(signIn, h.Features)), nil
}

// RevokeSession implements DELETE /auth/session.
func (h *AuthHandler) RevokeSession(ctx context.Context, _ generated.RevokeSessionRequestObject) (generated.RevokeSessionResponseObject, error) {
	if err := h.Auth.Sessions.Revoke(ctx, getSession(ctx)); err != nil {
		return nil, err
	}
	return generated.RevokeSession204Response{}, nil
}

// readInitialSettings takes the device's settings, and the Accept-Language header's where it sent none.
func readInitialSettings(ctx context.Context, optionalDevice *generated.DeviceSettings) account.InitialSettings {
	device, requestLocale := getValueOrZero(optionalDevice), getLocale(ctx)
	return account.InitialSettings{
		Region:   cmp.Or(getValueOrZero(device.Region), requestLocale.Region),
		Language: cmp.Or(locale.Language(getValueOrZero(device.Language)), requestLocale.Language),
		TimeZone: getValueOrZero(device.TimeZone),
		Units:    string(getValueOrZero(device.Units)),
	}
}

// ToAPISession converts signIn to the contract's Session.
func ToAPISession(signIn auth.SignIn, features []string) generated.Session {
	return generated.Session{Token: signIn.Token, User: toAPIUser(signIn.User, features)}
}
