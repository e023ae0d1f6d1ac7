package httpapi_test

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ripline/server/api"
	"ripline/server/internal/harness"
)

// A disconnect interrupts a statement on the write connection, which every player shares.
func TestDisconnectsDoNotFailAnotherPlayersRequests(t *testing.T) {
	s := startServer(t)
	token := s.signUp(email).AccessToken
	var disconnects sync.WaitGroup
	defer disconnects.Wait()
	for index := range 100 {
		request := s.newRequest(http.MethodPut, "/sync", token, object{"launches": buildRecords("launches", 20, nil)})
		client := harness.NewClient(s.url)
		client.Tokens = s.signUp(fmt.Sprintf("player%d@example.com", index))
		disconnects.Go(func() {
			ctx, cancel := context.WithTimeout(t.Context(), time.Duration(index)*100*time.Microsecond)
			defer cancel()
			if completed, err := http.DefaultClient.Do(request.WithContext(ctx)); err == nil {
				completed.Body.Close()
			}
		})

		assert.NoError(t, client.PushRecords(api.RecordSet{Launches: new(harness.BuildLaunches(20))}))
	}
}
