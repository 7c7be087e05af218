package auth_test

import (
	"errors"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/app/apptest"
	"cumbre.app/server/internal/media"
	"cumbre.app/server/internal/postgres/postgrestest"
	"cumbre.app/server/internal/problem"
)

func countRows(t *testing.T, server *apptest.Server, query string) int {
	t.Helper()
	var rowCount int
	if err := server.Pool.QueryRow(t.Context(), query).Scan(&rowCount); err != nil {
		t.Fatalf("%s: %v", query, err)
	}
	return rowCount
}

func countRowsMentioning(t *testing.T, server *apptest.Server, user api.AuthTokens) int {
	t.Helper()
	rowCount, err := postgrestest.CountRowsContaining(t.Context(), server.Pool, user.UserId.String(), user.Email)
	if err != nil {
		t.Fatal(err)
	}
	return rowCount
}

func deleteAccount(t *testing.T, server *apptest.Server, user api.AuthTokens) {
	t.Helper()
	server.Send(t, http.MethodDelete, "/me", user.AccessToken, nil).ExpectStatus(t, http.StatusNoContent)
}

func TestEveryUserIDColumnFollowsTheDeletionOfItsUser(t *testing.T) {
	server := apptest.NewServer(t)

	rows, _ := server.Pool.Query(t.Context(), `
		SELECT attrelid::regclass || '.' || attname
		FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
		WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND relname <> 'users' AND attname LIKE '%user_id'
			AND NOT EXISTS (
				SELECT FROM pg_constraint
				WHERE conrelid = attrelid AND attnum = ANY (conkey) AND confrelid = 'users'::regclass
					AND confdeltype IN ('c', 'n'))`)
	actual, err := pgx.CollectRows(rows, pgx.RowTo[string])

	if err != nil || len(actual) > 0 {
		t.Errorf("columns %q lack REFERENCES users ON DELETE CASCADE or SET NULL; error = %v", actual, err)
	}
}

func TestDeleteAccountRemovesEveryRowOfThatUserOnly(t *testing.T) {
	server := apptest.NewServer(t)
	deleted, other := server.SignIn(t, email), server.SignIn(t, "other@example.com")
	server.Push(t, deleted.AccessToken, apptest.NewChanges(3)...)
	server.Push(t, other.AccessToken, apptest.NewChanges(3)...)
	server.RequestCode(t, email)

	deleteAccount(t, server, deleted)

	if actual := countRowsMentioning(t, server, deleted) + countRows(t, server, "SELECT count(*) FROM sign_in_codes"); actual != 0 {
		t.Errorf("the deleted user has %d rows, expected 0", actual)
	}
	if actual := countRowsMentioning(t, server, other); actual != 5 {
		t.Errorf("the other user has %d rows, expected 5 (user, session and 3 records)", actual)
	}
}

func TestDeleteAccountRemovesTheUsersFiles(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.SignIn(t, email)
	directory := media.Store{Directory: server.Config.MediaDirectory}.GetUserDirectory(user.UserId)
	err := errors.Join(os.MkdirAll(directory, 0o700), os.WriteFile(filepath.Join(directory, "photo.jpg"), nil, 0o600))
	if err != nil {
		t.Fatal(err)
	}

	deleteAccount(t, server, user)

	if _, err := os.Stat(directory); !errors.Is(err, fs.ErrNotExist) {
		t.Errorf("os.Stat(%q) = %v, expected fs.ErrNotExist", directory, err)
	}
}

func TestTokensOfADeletedAccountSaySoAfterTheEmailSignsUpAgain(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.SignIn(t, email)
	deleteAccount(t, server, user)

	server.SignIn(t, email)

	server.Send(t, http.MethodDelete, "/me", user.AccessToken, nil).ExpectProblem(t, problem.AccountDeleted)
	sendRefresh(t, server, user.RefreshToken).ExpectProblem(t, problem.AccountDeleted)
}
