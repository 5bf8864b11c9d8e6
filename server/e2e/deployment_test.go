// Package e2e_test runs the production binary against PostgreSQL, Redis and loopback SMTP and S3 servers.
package e2e_test

import (
	"cmp"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"

	"punnet/server/dev/standin/s3standin"
	"punnet/server/dev/standin/smtpstandin"
	"punnet/server/internal/platform/postgres/postgrestest"
)

const (
	waitTimeout  = 90 * time.Second
	pollInterval = 25 * time.Millisecond
)

var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "punnet-e2e-")
	if err != nil {
		panic(err)
	}
	defer func() { _ = os.RemoveAll(directory) }()
	binaryPath = filepath.Join(directory, "punnet")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "../cmd/punnet").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("build the production binary: %v\n%s", err, output))
	}
	m.Run()
}

// deployment holds the services and settings that the binary's processes run with.
type deployment struct {
	t           *testing.T
	baseURL     string
	logPath     string
	environment map[string]string
	database    *databaseProxy
	redis       *miniredis.Miniredis
	mail        *smtpstandin.Server
	images      *s3standin.Server
}

func newDeployment(t *testing.T) *deployment {
	mail, err := smtpstandin.Start("127.0.0.1:0", io.Discard)
	require.NoError(t, err)
	images, err := s3standin.Start(t.TempDir())
	require.NoError(t, err)
	port := findFreePort(t)
	d := &deployment{
		t: t, baseURL: "http://127.0.0.1:" + port, logPath: filepath.Join(t.TempDir(), "punnet.log"),
		database: startDatabaseProxy(t, postgrestest.NewDatabaseURL(t)), redis: miniredis.RunT(t), mail: mail, images: images,
	}
	t.Cleanup(func() { require.NoError(t, cmp.Or(d.mail.Close(), images.Close())) })
	d.environment = map[string]string{
		"PATH": os.Getenv("PATH"), "TZ": "Pacific/Auckland", "HOST": "127.0.0.1", "PORT": port, "LOG_LEVEL": "debug",
		"DATABASE_URL": d.database.url, "DATABASE_MAX_CONNECTIONS": "4", "REDIS_URL": "redis://" + d.redis.Addr(),
		"SMTP_URL": mail.URL, "MAIL_FROM": "hello@punnet.example", "TOKEN_SECRET": strings.Repeat("s", 32),
		"S3_ENDPOINT": images.Config.Endpoint, "S3_BUCKET": images.Config.Bucket,
		"S3_ACCESS_KEY_ID": images.Config.AccessKeyID, "S3_SECRET_ACCESS_KEY": images.Config.SecretAccessKey,
	}
	return d
}

func findFreePort(t *testing.T) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return fmt.Sprint(listener.Addr().(*net.TCPAddr).Port)
}

func (d *deployment) buildCommand(subcommand string) *exec.Cmd {
	command := exec.Command(binaryPath, subcommand)
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func (d *deployment) startProcess(subcommand string) *exec.Cmd {
	logFile, err := os.OpenFile(d.logPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	require.NoError(d.t, err)
	command := d.buildCommand(subcommand)
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(d.t, cmp.Or(command.Start(), logFile.Close()))
	d.t.Cleanup(func() { killProcess(command) })
	return command
}

func (d *deployment) startServer() *exec.Cmd {
	command := d.startProcess("serve")
	d.waitUntilReady()
	return command
}

func (d *deployment) waitUntilReady() {
	require.Eventually(d.t, func() bool { return d.newClient().get("/readyz").status == http.StatusOK }, waitTimeout, pollInterval)
}

func (d *deployment) readLog() string {
	content, err := os.ReadFile(d.logPath)
	require.NoError(d.t, err)
	return string(content)
}

func killProcess(command *exec.Cmd) {
	_ = command.Process.Kill()
	_ = command.Wait()
}
