package datasync

import (
	"cmp"
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/problem"
)

// The subquery shares the page's snapshot. It is the highest stored sequence and not users.last_sequence,
// which also counts rows that lost.
const selectPageSQL = `
	SELECT entity_type, record, sequence, (SELECT max(sequence) FROM records WHERE user_id = $1)
	FROM records WHERE user_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3`

// Pull returns up to limit rows of userID that were stored after the cursor since; "" means the beginning.
// It returns problem.InvalidRequest for a malformed cursor.
func (s *Service) Pull(ctx context.Context, userID uuid.UUID, since string, limit int) (api.PullPage, error) {
	sequence, err := strconv.ParseInt(cmp.Or(since, "0"), 10, 64)
	if err != nil || sequence < 0 {
		return api.PullPage{}, problem.New(problem.InvalidRequest, "since %q is not a cursor", since)
	}
	rows, err := s.pool.Query(ctx, selectPageSQL, userID, sequence, limit)
	if err != nil {
		return api.PullPage{}, fmt.Errorf("select rows after cursor %q: %w", since, err)
	}
	highestSequence := sequence
	changes, err := collectChanges(rows, &sequence, &highestSequence)
	if err != nil {
		return api.PullPage{}, fmt.Errorf("read rows after cursor %q: %w", since, err)
	}
	return api.PullPage{
		Changes:           changes,
		Cursor:            strconv.FormatInt(sequence, 10),
		HasMore:           sequence < highestSequence,
		MaxRemainingCount: int(highestSequence - sequence),
	}, nil
}
