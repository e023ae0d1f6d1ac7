package recordsync

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"ripline/server/api"
)

const (
	maxPageRecordCount = 2000
	// maxPageBytes bounds the records of a page as uncompressed JSON. A larger record gets a page of its own.
	maxPageBytes = 1 << 20
)

// changeQuery merges the revision indexes of every table; it reads no record.
var changeQuery = buildChangeQuery()

// change is the index entry of one changed record.
type change struct {
	TableName string
	Revision  int64
	ByteCount int
}

// Pull returns one page of the records that changed after since, the cursor of an earlier page or "".
func (store *Store) Pull(ctx context.Context, userID, since string) (page api.PullPage, err error) {
	start, err := parseCursor(since)
	if err != nil {
		return page, err
	}
	err = store.database.Read(ctx, func(tx *gorm.DB) error {
		page, err = readPage(tx, userID, start)
		return err
	})
	return page, err
}

func readPage(tx *gorm.DB, userID string, start cursor) (api.PullPage, error) {
	state, err := readUserState(tx, userID)
	if err != nil {
		return api.PullPage{}, err
	}
	// A cursor from another history says nothing about this one.
	if start.epoch != state.Epoch || start.revision > state.LastRevision {
		start = cursor{epoch: state.Epoch}
	}
	end := cursor{epoch: state.Epoch, revision: state.LastRevision}
	page := api.PullPage{Epoch: state.Epoch}

	var changes []change
	if start.revision < end.revision {
		if changes, page.HasMore, err = listPageChanges(tx, userID, start.revision); err != nil {
			return page, err
		}
	}
	if page.HasMore {
		end.revision = changes[len(changes)-1].Revision
	}
	page.Cursor = end.String()

	if start.revision < state.ProfileRevision && state.ProfileRevision <= end.revision {
		page.Profile = &api.Profile{
			ID: userID, Email: &state.Email, DisplayName: state.DisplayName, CreatedAt: state.CreatedAt, UpdatedAt: state.UpdatedAt,
		}
	}
	for _, collection := range collections {
		if !slices.ContainsFunc(changes, func(change change) bool { return change.TableName == collection.tableName }) {
			continue
		}
		query := tx.Table(collection.tableName).Order("revision").
			Where("user_id = ? AND revision > ? AND revision <= ?", userID, start.revision, end.revision)
		if err := collection.loadRecords(query, &page); err != nil {
			return page, fmt.Errorf("load %s: %w", collection.tableName, err)
		}
	}
	return page, nil
}

// listPageChanges returns the changes after startRevision that fit in one page, and whether more follow.
func listPageChanges(tx *gorm.DB, userID string, startRevision int64) (changes []change, hasMore bool, err error) {
	err = tx.Raw(changeQuery, sql.Named("user_id", userID), sql.Named("revision", startRevision)).Scan(&changes).Error
	if err != nil {
		return nil, false, err
	}
	byteCount := 0
	for index, change := range changes {
		byteCount += change.ByteCount
		if index == maxPageRecordCount || (index > 0 && byteCount > maxPageBytes) {
			return changes[:index], true, nil
		}
	}
	return changes, false, nil
}

func buildChangeQuery() string {
	selects := make([]string, len(collections))
	for index, collection := range collections {
		selects[index] = fmt.Sprintf(
			"SELECT '%[1]s' AS table_name, revision, byte_count FROM %[1]s WHERE user_id = @user_id AND revision > @revision",
			collection.tableName)
	}
	return fmt.Sprintf("%s ORDER BY revision LIMIT %d", strings.Join(selects, " UNION ALL "), maxPageRecordCount+1)
}
