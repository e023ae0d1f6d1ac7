package main

import (
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
	"ripline/server/internal/harness"
)

// testdata/format1 is the data directory that the first release wrote, with the first pull of its one account in
// pull.json. Never regenerate it: it stands for the databases in production.
func TestServerOpensFirstFormatDatabase(t *testing.T) {
	t.Parallel()
	dataDirectory := t.TempDir()
	require.NoError(t, os.CopyFS(dataDirectory, os.DirFS("testdata/format1")))
	client := harness.NewClient(startServer(t, dataDirectory).URL)
	require.NoError(t, client.SignIn(email))

	t.Run("keeps every record, the cursor and the epoch", func(t *testing.T) {
		expectedJSON, err := os.ReadFile(filepath.Join(dataDirectory, "pull.json"))
		require.NoError(t, err)
		var expected api.PullPage
		require.NoError(t, json.Unmarshal(expectedJSON, &expected))

		pages, err := client.PullPages("")

		require.NoError(t, err)
		assert.Equal(t, []api.PullPage{expected}, pages)
	})
	t.Run("keeps the catalogue with the operator's edit", func(t *testing.T) {
		var parts []api.CatalogPart
		require.NoError(t, client.SendRequest(http.MethodGet, "/catalogue", nil, &parts))

		assert.GreaterOrEqual(t, len(parts), 1301)
		assert.True(t, slices.ContainsFunc(parts, func(part api.CatalogPart) bool { return part.Name == "Dran Sword (edited)" }))
	})
	t.Run("accepts new records", func(t *testing.T) {
		assert.NoError(t, client.PushRecords(api.RecordSet{Launches: new(harness.BuildLaunches(1))}))
	})
}
