package apptest

import (
	"bufio"
	"encoding/json"
	"io"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"
)

// Process is the production entry, running as a child process. It accepts the tokens of a Server on its database.
type Process struct {
	Client
	// Kill sends SIGKILL and waits for the exit. It also runs when the test ends.
	Kill func()
}

// BuildExecutable compiles cmd/server and returns the executable's path.
func BuildExecutable(t testing.TB) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "server")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", path, "cumbre.app/server/cmd/server").CombinedOutput()
	if err != nil {
		t.Fatalf("go build: %v\n%s", err, output)
	}
	return path
}

// StartProcess runs executable on databaseURL and returns once it listens. It cannot send mail.
func StartProcess(t testing.TB, executable, databaseURL string) *Process {
	t.Helper()
	command := exec.CommandContext(t.Context(), executable)
	command.Env = append(command.Environ(),
		"DATABASE_URL="+databaseURL,
		"HTTP_ADDRESS=127.0.0.1:0",
		"AUTH_SECRET="+AuthSecret,
		"MEDIA_DIRECTORY="+t.TempDir(),
		"SMTP_ADDRESS=smtp.invalid:587",
		"SMTP_FROM=server@example.com",
	)
	logs, err := command.StderrPipe()
	if err != nil {
		t.Fatal(err)
	}
	if err := command.Start(); err != nil {
		t.Fatal(err)
	}
	process := &Process{Kill: sync.OnceFunc(func() {
		// Both fail only by reporting that the process has ended.
		_ = command.Process.Kill()
		_ = command.Wait()
	})}
	t.Cleanup(process.Kill)

	process.URL = "http://" + readListeningAddress(t, logs)
	// A full pipe would block the server's logger.
	go func() { _, _ = io.Copy(io.Discard, logs) }()
	return process
}

func readListeningAddress(t testing.TB, logs io.Reader) string {
	t.Helper()
	for scanner := bufio.NewScanner(logs); scanner.Scan(); {
		var entry struct{ Msg, Address string }
		if json.Unmarshal(scanner.Bytes(), &entry) == nil && entry.Msg == "listening" {
			return entry.Address
		}
		t.Log(scanner.Text())
	}
	t.Fatal("the server exited before it listened")
	return ""
}
