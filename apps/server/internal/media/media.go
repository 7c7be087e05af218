// Package media locates users' uploaded files on disk.
package media

import (
	"fmt"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// Store keeps each user's files in one subdirectory of Directory.
type Store struct {
	Directory string
}

// GetUserDirectory returns the directory for the files of userID. It may not exist yet.
func (s Store) GetUserDirectory(userID uuid.UUID) string {
	return filepath.Join(s.Directory, userID.String())
}

// DeleteUserFiles removes every file of userID. It succeeds when there is none.
func (s Store) DeleteUserFiles(userID uuid.UUID) error {
	if err := os.RemoveAll(s.GetUserDirectory(userID)); err != nil {
		return fmt.Errorf("delete files of user %s: %w", userID, err)
	}
	return nil
}
