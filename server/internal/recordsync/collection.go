package recordsync

import (
	"encoding/json"
	"errors"

	"github.com/getkin/kin-openapi/openapi3"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ripline/server/api"
	"ripline/server/internal/validation"
)

// collections lists the arrays of a record set, parents before children.
var collections = []collection{
	newCollection("ownedParts", "owned_parts", checkOwnedPart, func(page *api.PullPage, records *[]api.OwnedPart) { page.OwnedParts = records }),
	newCollection("combos", "combos", checkCombo, func(page *api.PullPage, records *[]api.Combo) { page.Combos = records }),
	newCollection("sessions", "launch_sessions", nil, func(page *api.PullPage, records *[]api.LaunchSession) { page.Sessions = records }),
	newCollection("launches", "launches", nil, func(page *api.PullPage, records *[]api.Launch) { page.Launches = records }),
	newCollection("opponents", "opponents", nil, func(page *api.PullPage, records *[]api.Opponent) { page.Opponents = records }),
	newCollection("matches", "matches", nil, func(page *api.PullPage, records *[]api.Match) { page.Matches = records }),
}

// collection is one array of a record set and the table that stores it.
type collection struct {
	propertyName string
	tableName    string
	recordCodec
}

// recordCodec hides the Go type of a collection's records.
type recordCodec interface {
	// decodeRecords validates items, lists each in result as accepted or rejected, and returns the valid ones.
	decodeRecords(items []json.RawMessage, result *api.PushResult) (rowBatch, error)
	// loadRecords adds the records that query selects to page.
	loadRecords(query *gorm.DB, page *api.PullPage) error
}

// rowBatch is the valid records of one collection in one push.
type rowBatch interface {
	// upsertRows stores the records that are newer than the stored ones, with revisions above lastRevision. It returns
	// the new last revision, which is unchanged when no record was newer.
	upsertRows(table *gorm.DB, userID string, lastRevision int64) (int64, error)
}

// row is a stored record. Its timestamps are strings, which GORM neither sets nor treats as a soft delete.
type row[Record any] struct {
	UserID    string
	Revision  int64
	ByteCount int
	Record    Record `gorm:"embedded"`
}

type rows[Record any] []row[Record]

type typedCodec[Record any] struct {
	propertyName string
	schema       *openapi3.Schema
	// checkRecord applies the rules that span several properties. It is nil when there are none.
	checkRecord func(Record) error
	setRecords  func(*api.PullPage, *[]Record)
}

func newCollection[Record any](
	propertyName, tableName string, checkRecord func(Record) error, setRecords func(*api.PullPage, *[]Record),
) collection {
	schema := api.MustGetSchema("RecordSet").Properties[propertyName].Value.Items.Value
	return collection{propertyName, tableName, typedCodec[Record]{propertyName, schema, checkRecord, setRecords}}
}

func (codec typedCodec[Record]) decodeRecords(items []json.RawMessage, result *api.PushResult) (rowBatch, error) {
	batch := make(rows[Record], 0, len(items))
	for _, item := range items {
		id, decoded, err := codec.decodeRecord(item)
		if fieldError, isInvalid := errors.AsType[*validation.FieldError](err); isInvalid {
			result.Rejected = append(result.Rejected, describeRejection(codec.propertyName, item, fieldError))
			continue
		}
		if err != nil {
			return nil, err
		}
		result.AcceptedIds = append(result.AcceptedIds, id)
		batch = append(batch, decoded)
	}
	return batch, nil
}

func (codec typedCodec[Record]) decodeRecord(item json.RawMessage) (id string, decoded row[Record], err error) {
	object, err := decodeRecordObject(codec.schema, item)
	if err != nil {
		return "", decoded, err
	}
	if decoded.ByteCount, err = object.CopyTo(&decoded.Record); err != nil {
		return "", decoded, err
	}
	if codec.checkRecord != nil && !isTombstone(object) {
		err = codec.checkRecord(decoded.Record)
	}
	return object["id"].(string), decoded, err
}

func (codec typedCodec[Record]) loadRecords(query *gorm.DB, page *api.PullPage) error {
	records := []Record{}
	codec.setRecords(page, &records)
	return query.Find(&records).Error
}

func (batch rows[Record]) upsertRows(table *gorm.DB, userID string, lastRevision int64) (int64, error) {
	if len(batch) == 0 {
		return lastRevision, nil
	}
	for index := range batch {
		batch[index].UserID = userID
		batch[index].Revision = lastRevision + 1 + int64(index)
	}
	upsert := table.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "id"}},
		UpdateAll: true,
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("excluded.updated_at > updated_at")}},
	}).Create(&batch)
	if upsert.Error != nil || upsert.RowsAffected == 0 {
		return lastRevision, upsert.Error
	}
	return lastRevision + int64(len(batch)), nil
}
