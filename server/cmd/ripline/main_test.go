package main

import (
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
	"ripline/server/internal/harness"
)

const (
	email = "mika@example.com"
	// runMainSetting makes the test binary act as the ripline command, with the same build flags.
	runMainSetting = "RIPLINE_TEST_RUN_MAIN=1"
	// fixedSecretSetting keeps access tokens valid across restarts.
	fixedSecretSetting = "RIPLINE_JWT_SECRET=test-secret-0123456789-0123456789"
)

func TestMain(m *testing.M) {
	if os.Getenv("RIPLINE_TEST_RUN_MAIN") != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

func startServer(t *testing.T, dataDirectory string, settings ...string) *harness.Process {
	server, err := harness.StartProcess(os.Args[0], dataDirectory, append(settings, runMainSetting, fixedSecretSetting)...)
	require.NoError(t, err)
	t.Cleanup(func() {
		// Stop fails when the test has stopped the server itself.
		_ = server.Stop(os.Kill)
		assert.NotContains(t, server.GetLog(), "DATA RACE")
	})
	return server
}

func runCommand(dataDirectory string, arguments ...string) (output string, err error) {
	command := exec.Command(os.Args[0], arguments...)
	command.Env = []string{runMainSetting, "RIPLINE_DATA_DIRECTORY=" + dataDirectory}
	data, err := command.CombinedOutput()
	return string(data), err
}

func signUp(t *testing.T, server *harness.Process, email string) *harness.Client {
	client := harness.NewClient(server.URL)
	require.NoError(t, client.SignUp(email))
	return client
}

func pullLaunches(t *testing.T, client *harness.Client, cursor string) (launches []api.Launch, lastPage api.PullPage) {
	pages, err := client.PullPages(cursor)
	require.NoError(t, err)
	for _, page := range pages {
		if page.Launches != nil {
			launches = append(launches, *page.Launches...)
		}
	}
	return launches, pages[len(pages)-1]
}

func TestServerRefusesToStartWithoutSecret(t *testing.T) {
	output, err := runCommand(t.TempDir())

	require.Error(t, err)
	assert.Equal(t, "ripline: RIPLINE_JWT_SECRET must have at least 32 bytes, got 0\n", output)
}

func TestUnknownCommandPrintsUsage(t *testing.T) {
	output, err := runCommand(t.TempDir(), "backup")

	require.EqualError(t, err, "exit status 2")
	assert.Contains(t, output, "ripline backup FILE")
}

func TestSIGTERMExitsCleanlyAndCheckpoints(t *testing.T) {
	t.Parallel()
	dataDirectory := t.TempDir()
	server := startServer(t, dataDirectory)
	pullLaunches(t, signUp(t, server, email), "")

	require.NoError(t, server.Stop(syscall.SIGTERM))

	assert.NoFileExists(t, filepath.Join(dataDirectory, "ripline.db-wal"))
}
