package main

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
	"ripline/server/internal/harness"
)

func TestRestoreAfterCrash(t *testing.T) {
	t.Parallel()
	dataDirectory, backupPath := t.TempDir(), filepath.Join(t.TempDir(), "backup.db")
	server := startServer(t, dataDirectory)
	client := signUp(t, server, email)
	backedUp, lost := harness.BuildLaunches(2), harness.BuildLaunches(3)
	require.NoError(t, client.PushRecords(api.RecordSet{Launches: &backedUp}))
	output, err := runCommand(dataDirectory, "backup", backupPath)
	require.NoError(t, err, output)
	require.NoError(t, client.PushRecords(api.RecordSet{Launches: &lost}))
	_, pageBeforeRestore := pullLaunches(t, client, "")
	var parts []api.CatalogPart
	require.NoError(t, client.SendRequest(http.MethodGet, "/catalogue", nil, &parts))

	t.Run("is refused while the server runs", func(t *testing.T) {
		output, err := runCommand(dataDirectory, "restore", backupPath)
		require.Error(t, err)
		assert.Contains(t, output, "in use by another ripline process")
	})

	require.EqualError(t, server.Stop(os.Kill), "signal: killed")
	output, err = runCommand(dataDirectory, "restore", backupPath)
	require.NoError(t, err, output)
	client.BaseURL = startServer(t, dataDirectory).URL
	restored, pageAfterRestore := pullLaunches(t, client, pageBeforeRestore.Cursor)

	t.Run("serves the backup from its start to an old cursor", func(t *testing.T) {
		assert.Equal(t, backedUp, restored)
	})
	t.Run("changes the epoch", func(t *testing.T) {
		assert.NotEqual(t, pageBeforeRestore.Epoch, pageAfterRestore.Epoch)
	})
	t.Run("accepts the lost records again", func(t *testing.T) {
		require.NoError(t, client.PushRecords(api.RecordSet{Launches: new(append(backedUp, lost...))}))
		added, _ := pullLaunches(t, client, pageAfterRestore.Cursor)
		assert.Equal(t, lost, added)
	})
	t.Run("sends the whole catalogue again", func(t *testing.T) {
		var resent []api.CatalogPart
		require.NoError(t, client.SendRequest(http.MethodGet, "/catalogue?updatedAfter="+parts[len(parts)-1].UpdatedAt, nil, &resent))
		assert.Len(t, resent, len(parts))
	})
	t.Run("revokes refresh tokens", func(t *testing.T) {
		request := api.RefreshTokenRequest{RefreshToken: client.Tokens.RefreshToken}
		assert.ErrorContains(t, client.SendRequest(http.MethodPost, "/auth/refresh", request, nil), "invalid_token")
	})
}
