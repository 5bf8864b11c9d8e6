package httpapi

import (
	"context"

	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/identity"
)

// IdentityHandler serves sign-in with Apple and Google.
type IdentityHandler struct {
	Identities *identity.Service
	Features   []string
}

// ListIdentityProviders implements GET /auth/providers.
func (h *IdentityHandler) ListIdentityProviders(context.Context, generated.ListIdentityProvidersRequestObject) (generated.ListIdentityProvidersResponseObject, error) {
	return generated.ListIdentityProviders200JSONResponse{Providers: convertStrings[generated.IdentityProvider](h.Identities.ListProviders())}, nil
}

// CreateSignInNonce implements POST /auth/nonce.
func (h *IdentityHandler) CreateSignInNonce(ctx context.Context, _ generated.CreateSignInNonceRequestObject) (generated.CreateSignInNonceResponseObject, error) {
	nonce, err := h.Identities.CreateNonce(ctx, getGinContext(ctx).ClientIP())
	return generated.CreateSignInNonce200JSONResponse{Nonce: nonce}, err
}

// SignInWithApple implements POST /auth/apple.
func (h *IdentityHandler) SignInWithApple(ctx context.Context, request generated.SignInWithAppleRequestObject) (generated.SignInWithAppleResponseObject, error) {
	result, err := h.signInWithProvider(ctx, identity.Apple, request.Body)
	return generated.SignInWithApple200JSONResponse(result), err
}

// SignInWithGoogle implements POST /auth/google.
func (h *IdentityHandler) SignInWithGoogle(ctx context.Context, request generated.SignInWithGoogleRequestObject) (generated.SignInWithGoogleResponseObject, error) {
	result, err := h.signInWithProvider(ctx, identity.Google, request.Body)
	return generated.SignInWithGoogle200JSONResponse(result), err
}

// ConfirmProviderSignIn implements POST /auth/confirm.
func (h *IdentityHandler) ConfirmProviderSignIn(ctx context.Context, request generated.ConfirmProviderSignInRequestObject) (generated.ConfirmProviderSignInResponseObject, error) {
	signIn, err := h.Identities.ConfirmLink(ctx, request.Body.LinkToken, request.Body.Code, readInitialSettings(ctx, request.Body.Device))
	if err != nil {
		return nil, err
	}
	return generated.ConfirmProviderSignIn200JSONResponse(ToAPISession(signIn, h.Features)), nil
}

func (h *IdentityHandler) signInWithProvider(ctx context.Context, provider identity.Provider, body *generated.ProviderCredential) (generated.ProviderSignIn, error) {
	credential := identity.Credential{
		Provider: provider, IdentityToken: body.IdentityToken, Nonce: body.Nonce, AuthorizationCode: getValueOrZero(body.AuthorizationCode),
	}
	settings := readInitialSettings(ctx, body.Device)
	settings.DisplayName = getValueOrZero(body.DisplayName)
	result, err := h.Identities.SignIn(ctx, credential, settings, getGinContext(ctx).ClientIP())
	if err != nil {
		return generated.ProviderSignIn{}, err
	}
	if link := result.PendingLink; link != nil {
		return generated.ProviderSignIn{PendingLink: &generated.PendingLink{LinkToken: link.LinkToken, Email: link.Email}}, nil
	}
	return generated.ProviderSignIn{Session: new(ToAPISession(*result.SignIn, h.Features))}, nil
}
