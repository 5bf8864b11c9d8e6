package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"punnet/server/dev/sandbox"
	"punnet/server/internal/apitest"
	"punnet/server/internal/application"
	"punnet/server/internal/httpapi/generated"
)

const signInEmail = "shopper@example.com"

func requestSignInCode(server *apitest.Server) string {
	server.NewAnonymousClient().Post("/auth/email", apitest.JSON{"email": signInEmail}).RequireSuccess()
	return server.Mail.GetCode(signInEmail)
}

func verifySignInCode(server *apitest.Server, code string) apitest.Response {
	return server.NewAnonymousClient().Post("/auth/verify", apitest.JSON{"email": signInEmail, "code": code})
}

func getOtherCode(code string) string {
	if code == "000000" {
		return "111111"
	}
	return "000000"
}

func TestMailedCodeStartsSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()

	client.Token = apitest.Decode[generated.Session](verifySignInCode(server, requestSignInCode(server))).Token

	assert.Equal(t, signInEmail, apitest.Decode[generated.User](client.Get("/me")).Email)
}

func TestSignInIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	existingUser := server.SignIn(signInEmail).User
	code := requestSignInCode(server)

	response := server.NewAnonymousClient().Post("/auth/verify", apitest.JSON{"email": " Shopper@Example.COM ", "code": code[:3] + " " + code[3:]})

	assert.Equal(t, existingUser.ID, apitest.Decode[generated.Session](response).User.ID)
}

func TestNewAccountTakesDeviceSettings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	device := apitest.JSON{"region": "CA", "language": "fr", "timeZone": "America/Toronto", "units": "imperial"}

	response := server.NewAnonymousClient().Post("/auth/verify", apitest.JSON{"email": signInEmail, "code": requestSignInCode(server), "device": device})

	user := apitest.Decode[generated.Session](response).User
	assert.Equal(t, []string{"fr-CA", "America/Toronto", "imperial"}, []string{user.Locale, user.TimeZone, string(user.Units)})
}

func TestCodeMailUsesRequestLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewAnonymousClient().WithHeader("Accept-Language", "fr-CA,fr;q=0.9").Post("/auth/email", apitest.JSON{"email": signInEmail})

	assert.Contains(t, server.Mail.GetSubject(signInEmail), "est votre code Punnet")
}

func TestSendCodeRejectsInvalidAddresses(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	for _, email := range []string{"", "shopper", "shopper@example", "Name <a@example.com>", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		client.Post("/auth/email", apitest.JSON{"email": email}).RequireError(http.StatusBadRequest, "invalid_email")
	}
}

func TestVerifyRejectsWrongCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	verifySignInCode(server, getOtherCode(requestSignInCode(server))).RequireError(http.StatusBadRequest, "wrong_code")
}

func TestVerifyRejectsCodeAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestSignInCode(server)

	server.Clock.Advance(10 * time.Minute)

	verifySignInCode(server, code).RequireError(http.StatusBadRequest, "expired_code")
}

func TestVerifyRejectsUsedCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestSignInCode(server)
	verifySignInCode(server, code).RequireSuccess()

	verifySignInCode(server, code).RequireError(http.StatusBadRequest, "expired_code")
}

func TestVerifyRejectsRightCodeAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestSignInCode(server)
	for range 5 {
		verifySignInCode(server, getOtherCode(code))
	}

	verifySignInCode(server, code).RequireError(http.StatusTooManyRequests, "too_many_code_attempts")
}

func TestSendCodeRefusesSixthCodeInAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		requestSignInCode(server)
	}

	response := server.NewAnonymousClient().Post("/auth/email", apitest.JSON{"email": signInEmail})

	response.RequireError(http.StatusTooManyRequests, "too_many_codes")
}

func TestSendCodeLimitResetsAfterAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		requestSignInCode(server)
	}

	server.Clock.Advance(time.Hour)

	verifySignInCode(server, requestSignInCode(server)).RequireSuccess()
}

func TestClientLimitIgnoresUntrustedForwardedHeader(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *sandbox.Options) {
		options.EditConfig = func(config *application.Config) { config.MaxCodesPerClient = 1 }
	})
	requestSignInCode(server)

	response := server.NewAnonymousClient().WithHeader("X-Forwarded-For", "203.0.113.7").Post("/auth/email", apitest.JSON{"email": "other@example.com"})

	response.RequireError(http.StatusTooManyRequests, "too_many_sign_ins")
}

func TestMailOutageKeepsEarlierCodeValid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestSignInCode(server)
	assert.NoError(t, server.Mail.Close())

	server.NewAnonymousClient().Post("/auth/email", apitest.JSON{"email": signInEmail}).RequireError(http.StatusServiceUnavailable, "mail_unavailable")

	verifySignInCode(server, code).RequireSuccess()
}

func TestSignOutRevokesToken(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn(signInEmail)

	client.Delete("/auth/session").RequireSuccess()

	client.Get("/me").RequireError(http.StatusUnauthorized, "not_signed_in")
}

func TestSessionInRegularUseNeverExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(signInEmail)

	for range 24 {
		server.Clock.Advance(30 * 24 * time.Hour)
		client.Get("/me").RequireSuccess()
	}
}

func TestSessionExpiresAfter180IdleDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(signInEmail)

	server.Clock.Advance(180 * 24 * time.Hour)

	client.Get("/me").RequireError(http.StatusUnauthorized, "not_signed_in")
}
