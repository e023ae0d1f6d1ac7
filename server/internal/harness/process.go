// Package harness drives a real server process from the benchmark and from tests. The server does not import it.
package harness

import (
	"bufio"
	"crypto/rand"
	"fmt"
	"io"
	"os"
	"os/exec"
	"regexp"
	"strings"
)

var listeningPattern = regexp.MustCompile(`msg=listening address=(\S+)`)

// Process is a running server.
type Process struct {
	// URL is the base URL of the API, on a free loopback port.
	URL     string
	command *exec.Cmd
	log     strings.Builder
	// logClosed is closed when the process has closed its standard error.
	logClosed chan struct{}
}

// StartProcess runs executable on dataDirectory and waits until it listens. The process inherits no environment;
// extraEnvironment, a list of NAME=value entries, adds to its settings or overrides them.
func StartProcess(executable, dataDirectory string, extraEnvironment ...string) (*Process, error) {
	process := &Process{command: exec.Command(executable), logClosed: make(chan struct{})}
	process.command.Env = append([]string{
		"RIPLINE_ADDRESS=127.0.0.1:0",
		"RIPLINE_DATA_DIRECTORY=" + dataDirectory,
		"RIPLINE_JWT_SECRET=" + rand.Text() + rand.Text(),
	}, extraEnvironment...)
	stderr, err := process.command.StderrPipe()
	if err != nil {
		return nil, err
	}
	if err := process.command.Start(); err != nil {
		return nil, err
	}
	addresses := make(chan string, 1)
	go process.readLog(stderr, addresses)
	select {
	case address := <-addresses:
		process.URL = "http://" + address
		return process, nil
	case <-process.logClosed:
		return nil, fmt.Errorf("server exited before it listened (%w): %s", process.command.Wait(), process.GetLog())
	}
}

func (process *Process) readLog(stderr io.Reader, addresses chan<- string) {
	defer close(process.logClosed)
	for lines := bufio.NewScanner(stderr); lines.Scan(); {
		process.log.WriteString(lines.Text() + "\n")
		if match := listeningPattern.FindStringSubmatch(lines.Text()); match != nil {
			addresses <- match[1]
		}
	}
}

// GetID returns the process id.
func (process *Process) GetID() int {
	return process.command.Process.Pid
}

// GetLog waits until the process has exited and returns its standard error.
func (process *Process) GetLog() string {
	<-process.logClosed
	return process.log.String()
}

// Stop sends signal and waits for the exit. It returns an *exec.ExitError unless the exit status is 0.
func (process *Process) Stop(signal os.Signal) error {
	if err := process.command.Process.Signal(signal); err != nil {
		return err
	}
	<-process.logClosed
	return process.command.Wait()
}
