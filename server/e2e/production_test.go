package e2e_test

import (
	"net/http"
	"os"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/httpapi/generated"
)

func TestProductionServerSignsInAndAnalysesList(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	if redisURL := os.Getenv("TEST_REDIS_URL"); redisURL != "" {
		d.environment["REDIS_URL"] = redisURL
	}
	d.startServer()

	list := d.signIn().analyseSampleList()

	assert.InDelta(t, 18.4, *list.TotalCo2Kg, 0.1)
}

func TestProductionServerHasNoDevRoute(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startServer()
	c := d.signIn()

	assert.Equal(t, http.StatusNotFound, c.get("/dev/sign-in-code?email="+shopperEmail).status)
	for _, path := range []string{"/dev/sample-session", "/dev/identity-tokens/apple", "/dev/invites/ABCDEFGH/expire"} {
		assert.Equal(t, http.StatusNotFound, c.post(path, nil).status, path)
	}
}

func TestProductionServerNamesEachMissingSetting(t *testing.T) {
	t.Parallel()
	d := &deployment{environment: map[string]string{"PORT": "0"}}

	output, err := d.buildCommand("serve").CombinedOutput()

	require.Error(t, err)
	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "SMTP_URL", "MAIL_FROM", "TOKEN_SECRET", "S3_BUCKET"} {
		assert.Contains(t, string(output), name)
	}
}

func TestProductionServerExitsCleanlyOnSIGTERM(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer()

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, server.Wait(), d.readLog())
}

func TestLogHoldsNoSecretOrPersonalData(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startServer()
	c := d.signIn()
	inviteCode := decodeBody[generated.Invite](c, c.send(http.MethodPost, c.createList()+"/invites", "", nil)).Code
	c.send(http.MethodPost, "/invites/"+inviteCode+"/join", "", nil)
	c.analyseSampleList()
	c.get("/products?q=marmalade")
	require.NoError(t, d.mail.Close())
	c.post("/auth/email", object{"email": shopperEmail})
	d.database.stop()
	c.post("/auth/verify", object{"email": shopperEmail, "code": "123456"})

	log := d.readLog()

	require.Contains(t, log, `"request_id"`)
	for _, secret := range []string{shopperEmail, c.token, inviteCode, "beef mince", "marmalade"} {
		assert.NotContains(t, log, secret)
	}
	assert.NotRegexp(t, `[^0-9a-f.]`+d.mail.GetCode(shopperEmail)+`\b`, log)
}
