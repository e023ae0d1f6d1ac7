package recordsync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"ripline/server/api"
	"ripline/server/internal/validation"
)

var maxPushRecordCount = api.MustGetLimit("RecordSet", "x-max-records")

// ErrTooManyRecords reports a push beyond the record limit.
var ErrTooManyRecords = fmt.Errorf("a push must have at most %d records", maxPushRecordCount)

// changeSet is the valid records of one push.
type changeSet struct {
	profile        *api.Profile
	batchesByTable map[string]rowBatch
}

// Push commits the valid records of body, a JSON record set, in one transaction.
func (store *Store) Push(ctx context.Context, userID string, body []byte) (api.PushResult, error) {
	result := api.PushResult{AcceptedIds: []string{}, Rejected: []api.RejectedRecord{}}
	changes, err := decodeChangeSet(body, userID, &result)
	if err != nil {
		return result, err
	}
	hasChanged := false
	err = store.database.Write(ctx, func(tx *gorm.DB) error {
		state, err := readUserState(tx, userID)
		if err != nil {
			return err
		}
		result.Epoch = state.Epoch
		lastRevision, err := changes.applyChanges(tx, userID, state)
		if hasChanged = lastRevision > state.LastRevision; err != nil || !hasChanged {
			return err
		}
		return tx.Exec("UPDATE users SET last_revision = ? WHERE id = ?", lastRevision, userID).Error
	})
	if err == nil && hasChanged {
		store.notifier.NotifyChange(userID)
	}
	return result, err
}

// decodeChangeSet lists each record of body in result as accepted or rejected, and returns the accepted ones.
func decodeChangeSet(body []byte, userID string, result *api.PushResult) (changeSet, error) {
	changes := changeSet{batchesByTable: map[string]rowBatch{}}
	itemsByProperty, err := splitRecordSet(body)
	if err != nil {
		return changes, err
	}
	for _, item := range itemsByProperty["profile"] {
		changes.profile, err = decodeProfile(item, userID)
		if fieldError, isInvalid := errors.AsType[*validation.FieldError](err); isInvalid {
			result.Rejected = append(result.Rejected, describeRejection("profile", item, fieldError))
			continue
		}
		if err != nil {
			return changes, err
		}
		result.AcceptedIds = append(result.AcceptedIds, userID)
	}
	for _, collection := range collections {
		batch, err := collection.decodeRecords(itemsByProperty[collection.propertyName], result)
		if err != nil {
			return changes, err
		}
		changes.batchesByTable[collection.tableName] = batch
	}
	return changes, nil
}

// splitRecordSet returns the undecoded records of body by property name, and enforces the record limit.
func splitRecordSet(body []byte) (map[string][]json.RawMessage, error) {
	properties, err := validation.SplitObject(body, "")
	if err != nil {
		return nil, err
	}
	itemsByProperty := map[string][]json.RawMessage{}
	recordCount := 0
	if profile, isPresent := properties["profile"]; isPresent {
		itemsByProperty["profile"] = []json.RawMessage{profile}
		recordCount++
	}
	for _, collection := range collections {
		name := collection.propertyName
		array, isPresent := properties[name]
		if !isPresent {
			continue
		}
		for item, err := range validation.SplitArray(array, name) {
			if err != nil {
				return nil, err
			}
			if recordCount++; recordCount > maxPushRecordCount {
				return nil, ErrTooManyRecords
			}
			itemsByProperty[name] = append(itemsByProperty[name], item)
		}
	}
	return itemsByProperty, nil
}

// applyChanges stores the records that are newer than the stored ones and returns the user's new last revision.
func (changes changeSet) applyChanges(tx *gorm.DB, userID string, state userState) (lastRevision int64, err error) {
	lastRevision = state.LastRevision
	if profile := changes.profile; profile != nil && profile.UpdatedAt > state.UpdatedAt {
		lastRevision++
		err = tx.Exec("UPDATE users SET display_name = ?, updated_at = ?, profile_revision = ? WHERE id = ?",
			profile.DisplayName, profile.UpdatedAt, lastRevision, userID).Error
		if err != nil {
			return 0, err
		}
	}
	for _, collection := range collections {
		batch := changes.batchesByTable[collection.tableName]
		if lastRevision, err = batch.upsertRows(tx.Table(collection.tableName), userID, lastRevision); err != nil {
			return 0, fmt.Errorf("upsert %s: %w", collection.tableName, err)
		}
	}
	return lastRevision, nil
}
