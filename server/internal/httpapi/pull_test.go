package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
	"ripline/server/internal/harness"
)

func TestPullWithoutChangesIsEmpty(t *testing.T) {
	s := startServer(t)
	tokens, recordSet := s.signUp(email), buildRecordSet()
	s.push(tokens, recordSet)
	first := s.pull(tokens, "")

	s.push(tokens, recordSet)

	assert.Equal(t, api.PullPage{Cursor: first.Cursor, Epoch: first.Epoch}, s.pull(tokens, first.Cursor))
}

func TestPullReturnsOldEditThatArrivedAfterCursor(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	s.pushValid(tokens, "opponents", buildRecord("opponents", nil))
	cursor := s.pull(tokens, "").Cursor

	s.pushValid(tokens, "opponents", buildRecord("opponents", object{"id": firstID, "updatedAt": "2027-01-02T10:00:00Z"}))

	opponents := *s.pull(tokens, cursor).Opponents
	require.Len(t, opponents, 1)
	assert.Equal(t, firstID, opponents[0].ID)
}

func TestPullSplitsPagesAt2000RecordsInRevisionOrder(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	s.pushValid(tokens, "matches", buildRecord("matches", nil))
	for range 4 {
		s.pushValid(tokens, "launches", buildRecords("launches", 500, nil)...)
	}
	s.push(tokens, object{"profile": buildProfile(tokens.UserID, nil), "opponents": buildRecords("opponents", 1, nil)})

	first := s.pull(tokens, "")
	second := s.pull(tokens, first.Cursor)

	assert.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	assert.Equal(t, []int{1, 1999}, []int{len(*first.Matches), len(*first.Launches)})
	assert.Equal(t, []int{1, 1}, []int{len(*second.Launches), len(*second.Opponents)})
	assert.Nil(t, first.Profile)
	assert.NotNil(t, second.Profile)
}

func TestPullBoundsPageBytes(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	s.pushValid(tokens, "opponents", buildRecords("opponents", 200, object{"analysis": strings.Repeat("🌀", 2000)})...)

	firstResponse := s.requestPage(tokens, "")
	first := decodeResponse[api.PullPage](t, firstResponse, http.StatusOK)

	assert.Less(t, len(firstResponse.body), 1_060_000)
	assert.Len(t, append(*first.Opponents, *s.pull(tokens, first.Cursor).Opponents...), 200)
}

func TestPullAdvancesPastRecordLargerThanPage(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	tombstone := buildRecord("opponents", object{"deletedAt": laterTime, "analysis": strings.Repeat("a", 1_100_000)})
	s.pushValid(tokens, "opponents", tombstone, buildRecord("opponents", object{"id": firstID}))

	second := s.pull(tokens, s.pull(tokens, "").Cursor)

	assert.Equal(t, firstID, (*second.Opponents)[0].ID)
}

func TestPullMissesNothingDuringConcurrentPushes(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	var pushes sync.WaitGroup
	for range 4 {
		pushes.Go(func() {
			client := harness.NewClient(s.url)
			client.Tokens = tokens
			for range 25 {
				assert.NoError(t, client.PushRecords(api.RecordSet{Launches: new(harness.BuildLaunches(3))}))
			}
		})
	}
	finished := make(chan struct{})
	go func() { pushes.Wait(); close(finished) }()

	launchCount, cursor := 0, ""
	for isLastPull := false; !isLastPull; {
		select {
		case <-finished:
			isLastPull = true
		default:
		}
		page := s.pull(tokens, cursor)
		if cursor = page.Cursor; page.Launches != nil {
			launchCount += len(*page.Launches)
		}
	}

	assert.Equal(t, 300, launchCount)
}

func TestPullRestartsAtCursorOfAnotherHistory(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	s.push(tokens, buildRecordSet())
	first := s.pull(tokens, "")

	for _, cursor := range []string{strings.Repeat("0", 32) + ".7", first.Epoch + ".8"} {
		assert.Equal(t, first, s.pull(tokens, cursor), cursor)
	}
}

func TestPullNamesInvalidCursor(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	epoch := s.pull(tokens, "").Epoch
	for _, query := range []string{"since=2027-01-09T10:00:00Z", "since=" + epoch + ".-1", "since=" + epoch + ".99999999999999999999", "since=%00", "since=a&since=b"} {
		assertInvalidField(t, s.send(http.MethodGet, "/sync?"+query, tokens.AccessToken, nil), "since")
	}
}

func TestPullIsCompressed(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	s.pushValid(tokens, "launches", buildRecords("launches", 50, nil)...)
	request := s.newRequest(http.MethodGet, "/sync", tokens.AccessToken, nil)
	request.Header.Set("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", s.sendRequest(request).header.Get("Content-Encoding"))
}
