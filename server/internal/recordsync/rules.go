package recordsync

import (
	"encoding/json"

	"github.com/getkin/kin-openapi/openapi3"

	"ripline/server/api"
	"ripline/server/internal/validation"
)

var (
	metadataSchema    = api.MustGetSchema("RecordMetadata")
	profileSchema     = api.MustGetSchema("Profile")
	minComboPartCount = api.MustGetLimit("Combo", "x-min-parts")
)

// decodeRecordObject validates one record. Beyond its metadata a tombstone is checked for types only, so that a player
// can delete a record that was rejected.
func decodeRecordObject(schema *openapi3.Schema, item json.RawMessage) (validation.Object, error) {
	object, recordErr := validation.Decode(schema, item)
	if recordErr == nil {
		return object, nil
	}
	if metadata, err := validation.Decode(metadataSchema, item); err != nil || !isTombstone(metadata) {
		return nil, recordErr
	}
	return validation.DecodeIgnoringConstraints(schema, item)
}

func isTombstone(record validation.Object) bool {
	return record["deletedAt"] != nil
}

func decodeProfile(item json.RawMessage, userID string) (*api.Profile, error) {
	object, err := validation.Decode(profileSchema, item)
	if err != nil {
		return nil, err
	}
	if object["id"] != userID {
		return nil, validation.NewFieldError("id", "must be the user id %s, got %s", userID, object["id"])
	}
	if isTombstone(object) {
		return nil, validation.NewFieldError("deletedAt", "must be null; DELETE /account removes a profile")
	}
	var profile api.Profile
	_, err = object.CopyTo(&profile)
	return &profile, err
}

func checkOwnedPart(part api.OwnedPart) error {
	if part.CatalogPartID == nil && part.CustomName == nil {
		return validation.NewFieldError("customName", "is required when catalogPartId is null")
	}
	if part.CatalogPartID == nil && part.CustomType == nil {
		return validation.NewFieldError("customType", "is required when catalogPartId is null")
	}
	return nil
}

func checkCombo(combo api.Combo) error {
	if !*combo.IsIncomplete && len(combo.PartIds) < minComboPartCount {
		return validation.NewFieldError("partIds",
			"must have at least %d items unless isIncomplete is true, got %d", minComboPartCount, len(combo.PartIds))
	}
	return nil
}

// describeRejection reports the id as it was sent, or "" when item has no string id. An item that is not an object is
// reported under propertyName, the property of the record set that holds it.
func describeRejection(propertyName string, item json.RawMessage, cause *validation.FieldError) api.RejectedRecord {
	var identified struct {
		ID string `json:"id"`
	}
	if json.Unmarshal(item, &identified) != nil {
		identified.ID = ""
	}
	if cause.Field == "" {
		cause = validation.NewFieldError(propertyName, "must hold records that are JSON objects")
	}
	return api.RejectedRecord{ID: identified.ID, Field: cause.Field, Message: cause.Error()}
}
