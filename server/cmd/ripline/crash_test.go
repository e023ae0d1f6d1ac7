package main

import (
	"fmt"
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
	"ripline/server/internal/harness"
)

const (
	killCount       = 20
	phoneCount      = 4
	launchesPerPush = 25
)

// phone pushes until the server dies and remembers what the server acknowledged.
type phone struct {
	*harness.Client
	acknowledged []api.Launch
}

func (phone *phone) pushUntilFailure(acknowledgements chan<- struct{}) error {
	for {
		launches := harness.BuildLaunches(launchesPerPush)
		if err := phone.PushRecords(api.RecordSet{Launches: &launches}); err != nil {
			return err
		}
		phone.acknowledged = append(phone.acknowledged, launches...)
		select {
		case acknowledgements <- struct{}{}:
		default:
		}
	}
}

func TestAcknowledgedRecordsSurviveSIGKILL(t *testing.T) {
	t.Parallel()
	dataDirectory := t.TempDir()
	server := startServer(t, dataDirectory)
	phones := make([]*phone, phoneCount)
	for index := range phones {
		phones[index] = &phone{Client: signUp(t, server, fmt.Sprintf("player%d@example.com", index))}
	}

	for round := range killCount {
		acknowledgements, failures := make(chan struct{}), make(chan error, phoneCount)
		var pushes sync.WaitGroup
		for _, phone := range phones {
			pushes.Go(func() { failures <- phone.pushUntilFailure(acknowledgements) })
		}
		// Each round kills after another number of commits, while the other phones are in mid-request.
		for range 1 + round {
			select {
			case <-acknowledgements:
			case err := <-failures:
				require.NoError(t, err)
			}
		}
		require.EqualError(t, server.Stop(os.Kill), "signal: killed")
		pushes.Wait()

		server = startServer(t, dataDirectory)
		for _, phone := range phones {
			phone.BaseURL = server.URL
		}
	}

	for _, phone := range phones {
		stored, _ := pullLaunches(t, phone.Client, "")
		storedByID := map[string]api.Launch{}
		for _, launch := range stored {
			storedByID[launch.ID] = launch
		}
		for _, launch := range phone.acknowledged {
			require.Equal(t, launch, storedByID[launch.ID])
		}
		assert.Zero(t, len(stored)%launchesPerPush, "a push was committed in part")
	}
}
