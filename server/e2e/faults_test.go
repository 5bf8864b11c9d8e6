package e2e_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/dev/standin/smtpstandin"
	"punnet/server/dev/standin/visionstandin"
	"punnet/server/internal/httpapi/generated"
)

const transcript = "Rice\nIngredients\n200 g rice\n1 onion\nMethod\nBoil the rice with the onion."

// writeThroughFault adds items from several goroutines, calls injectFault in their midst,
// and returns the ids of the items whose write the server acknowledged.
func writeThroughFault(c *client, listPath string, injectFault func()) []uuid.UUID {
	const writerCount, writesPerWriter, writesBeforeFault = 4, 60, 20
	acknowledged := make(chan uuid.UUID, writerCount*writesPerWriter)
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for range writesPerWriter {
				if id := uuid.New(); c.post(listPath+"/items", object{"id": id, "text": "rice"}).isSuccess() {
					acknowledged <- id
				}
			}
		})
	}
	go func() {
		writers.Wait()
		close(acknowledged)
	}()
	var ids []uuid.UUID
	for id := range acknowledged {
		if ids = append(ids, id); len(ids) == writesBeforeFault {
			injectFault()
		}
	}
	require.GreaterOrEqual(c.t, len(ids), writesBeforeFault)
	return ids
}

func listItemIDs(c *client, listPath string) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range decodeBody[generated.ShoppingList](c, c.get(listPath)).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func enablePhotoReader(d *deployment) {
	reader := visionstandin.Start(visionstandin.NewTranscriptReply(transcript))
	d.t.Cleanup(reader.Close)
	d.environment["VISION_BASE_URL"], d.environment["VISION_MODEL"] = reader.BaseURL, "stand-in"
}

func uploadPhoto(c *client) response {
	var photo bytes.Buffer
	require.NoError(c.t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 64, 64)), nil))
	return c.send(http.MethodPost, "/recipes/import", "image/jpeg", photo.Bytes())
}

func waitUntilImported(c *client, upload response) {
	recipePath := "/recipes/" + decodeBody[generated.RecipeImport](c, upload).ID.String()
	require.Eventually(c.t, func() bool { return c.get(recipePath).isSuccess() }, waitTimeout, pollInterval)
}

func TestKilledServerLosesNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer()
	c := d.signIn()
	listPath := c.createList()

	acknowledgedIDs := writeThroughFault(c, listPath, func() { killProcess(server) })
	d.startServer()

	assert.Subset(t, listItemIDs(c, listPath), acknowledgedIDs)
}

func TestDatabaseRestartLosesNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startServer()
	c := d.signIn()
	listPath := c.createList()

	acknowledgedIDs := writeThroughFault(c, listPath, d.database.stop)
	d.database.start()
	d.waitUntilReady()

	assert.Subset(t, listItemIDs(c, listPath), acknowledgedIDs)
}

func TestDatabaseOutageFailsReadinessAndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startServer()
	c := d.signIn()

	d.database.stop()

	assert.Equal(t, http.StatusOK, c.get("/healthz").status)
	assert.Equal(t, http.StatusServiceUnavailable, c.get("/readyz").status)
	assert.Equal(t, http.StatusInternalServerError, c.get("/me").status)
}

func TestListsWorkWithoutRedisMailAndObjectStore(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startServer()
	c := d.signIn()

	d.redis.Close()
	require.NoError(t, d.mail.Close())
	d.images.IsUnavailable.Store(true)

	assert.InDelta(t, 18.4, *c.analyseSampleList().TotalCo2Kg, 0.1)
}

func TestSignInRecoversAfterMailOutage(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startServer()
	require.NoError(t, d.mail.Close())
	require.Equal(t, http.StatusServiceUnavailable, d.newClient().post("/auth/email", object{"email": shopperEmail}).status)

	var err error
	d.mail, err = smtpstandin.Start(strings.TrimPrefix(d.mail.URL, "smtp+insecure://"), io.Discard)
	require.NoError(t, err)

	assert.NotEmpty(t, d.signIn().token)
}

func TestPhotoImportRecoversAfterObjectStoreOutage(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	enablePhotoReader(d)
	d.startServer()
	d.startProcess("worker")
	c := d.signIn()
	d.images.IsUnavailable.Store(true)
	require.Equal(t, http.StatusServiceUnavailable, uploadPhoto(c).status)

	d.images.IsUnavailable.Store(false)

	waitUntilImported(c, uploadPhoto(c))
}

func TestPhotoUploadedWithoutRedisIsReadOnceRedisReturns(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	enablePhotoReader(d)
	d.startServer()
	d.startProcess("worker")
	c := d.signIn()
	require.Eventually(t, func() bool { return d.redis.Exists("asynq:servers") }, waitTimeout, pollInterval)
	d.redis.Close()
	upload := uploadPhoto(c)

	d.redis.FlushAll()
	require.NoError(t, d.redis.Restart())

	waitUntilImported(c, upload)
}

func TestPhotoImportSurvivesKilledWorker(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	readingStarted := make(chan struct{})
	stalledReader := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		close(readingStarted)
		<-request.Context().Done()
	}))
	t.Cleanup(stalledReader.Close)
	d.environment["VISION_BASE_URL"], d.environment["VISION_MODEL"] = stalledReader.URL, "stalled"
	d.startServer()
	worker := d.startProcess("worker")
	c := d.signIn()
	upload := uploadPhoto(c)
	require.True(t, upload.isSuccess())
	<-readingStarted

	killProcess(worker)
	enablePhotoReader(d)
	d.startProcess("worker")

	waitUntilImported(c, upload)
}
