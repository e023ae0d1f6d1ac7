package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
)

func TestEveryPropertySurvivesPushAndPull(t *testing.T) {
	s := startServer(t)
	tokens, recordSet := s.signUp(email), buildRecordSet()

	assertMatchesSchema(t, "PushResult", decodeResponse[object](t, s.push(tokens, recordSet), http.StatusOK))

	page := decodeResponse[object](t, s.requestPage(tokens, ""), http.StatusOK)
	assertMatchesSchema(t, "PullPage", page)
	for collection := range api.MustGetSchema("RecordSet").Properties {
		if collection != "profile" {
			require.Contains(t, recordSet, collection)
			assert.JSONEq(t, encodeJSON(t, recordSet[collection]), encodeJSON(t, page[collection]))
		}
	}
}

func TestEditResetsOmittedPropertiesToDefaults(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	s.pushValid(tokens, "matches", buildRecord("matches", object{"id": firstID, "isComboDeleted": true}))

	s.pushValid(tokens, "matches", object{
		"id": firstID, "createdAt": earlierTime, "updatedAt": laterTime, "date": "2027-01-10", "opponentId": secondID,
		"result": "draw", "myPoints": 0, "theirPoints": 0,
	})

	assert.Equal(t, &[]api.Match{{
		ID: firstID, CreatedAt: earlierTime, UpdatedAt: laterTime, Date: "2027-01-10", OpponentID: secondID, Result: "draw",
		Battles: &[]api.Battle{}, IsComboDeleted: new(false), Notes: new(""), OpponentComboText: new(""),
	}}, s.pull(tokens, "").Matches)
}

func TestLastWriteWins(t *testing.T) {
	for name, test := range map[string]struct{ updatedAt, expectedName string }{
		"newer by 1 ms":           {"2027-01-09T10:00:00.001Z", "Pushed"},
		"equal":                   {"2027-01-09T10:00:00.000Z", "Stored"},
		"older":                   {"2027-01-09T09:59:59.999Z", "Stored"},
		"newer, western offset":   {"2027-01-09T03:00:00-08:00", "Pushed"},
		"older, eastern offset":   {"2027-01-09T18:00:00+09:00", "Stored"},
		"equal, without fraction": {"2027-01-09T10:00:00Z", "Stored"},
	} {
		t.Run(name, func(t *testing.T) {
			s := startServer(t)
			tokens := s.signUp(email)
			s.pushValid(tokens, "opponents", buildRecord("opponents", object{"id": firstID, "name": "Stored"}))

			result := s.pushValid(tokens, "opponents", buildRecord("opponents", object{"id": firstID, "name": "Pushed", "updatedAt": test.updatedAt}))

			assert.Equal(t, []string{firstID}, result.AcceptedIds)
			assert.Equal(t, []string{test.expectedName}, s.listOpponentNames(tokens))
		})
	}
}

func TestNewestDuplicateInBatchWins(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	older := buildRecord("opponents", object{"id": firstID, "name": "Older"})
	newer := buildRecord("opponents", object{"id": firstID, "name": "Newer", "updatedAt": laterTime})

	s.pushValid(tokens, "opponents", older, newer, older)

	assert.Equal(t, []string{"Newer"}, s.listOpponentNames(tokens))
}

func TestRecordsOfUsersWithOneIDAreSeparate(t *testing.T) {
	s := startServer(t)
	owner, other := s.signUp(email), s.signUp("kai@example.com")
	s.pushValid(owner, "opponents", buildRecord("opponents", object{"id": firstID, "name": "Owner's"}))

	s.pushValid(other, "opponents", buildRecord("opponents", object{"id": firstID, "name": "Other's", "updatedAt": laterTime, "userId": owner.UserID}))

	assert.Equal(t, []string{"Owner's"}, s.listOpponentNames(owner))
	assert.Equal(t, []string{"Other's"}, s.listOpponentNames(other))
}

func TestOneInvalidRecordLeaves499Committed(t *testing.T) {
	s := startServer(t)
	tokens, launches := s.signUp(email), buildRecords("launches", 500, nil)
	launches[250] = buildRecord("launches", object{"id": firstID, "rpm": 45000})

	result := decodeResponse[api.PushResult](t, s.push(tokens, object{"launches": launches}), http.StatusUnprocessableEntity)

	assert.Equal(t, []api.RejectedRecord{{ID: firstID, Field: "rpm", Message: "rpm must be between 1 and 30000, got 45000"}}, result.Rejected)
	assert.Len(t, result.AcceptedIds, 499)
	assert.Len(t, *s.pull(tokens, "").Launches, 499)
}

func TestPushRefuses501Records(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)

	refusal := s.push(tokens, object{"profile": buildProfile(tokens.UserID, nil), "launches": buildRecords("launches", 500, nil)})

	assertError(t, refusal, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	assert.Nil(t, s.pull(tokens, "").Launches)
}

func TestPushNamesCollectionThatIsNoArray(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	for _, body := range []string{`{"launches":null}`, `{"launches":{}}`, `{"launches":"[]"}`} {
		assertInvalidField(t, s.push(tokens, body), "launches")
	}
}

func TestPushRejectsItemThatIsNoObject(t *testing.T) {
	s := startServer(t)

	result := decodeResponse[api.PushResult](t, s.push(s.signUp(email), `{"launches":[null]}`), http.StatusUnprocessableEntity)

	assert.Equal(t, []api.RejectedRecord{{Field: "launches", Message: "launches must hold records that are JSON objects"}}, result.Rejected)
}

func TestPushRejectsRecordAndNamesField(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	battle := object{"winner": "me", "finish": "spin"}
	for name, test := range map[string]struct {
		collection    string
		overrides     object
		expectedField string
	}{
		"upper-case id":            {"launches", object{"id": strings.ToUpper(firstID)}, "id"},
		"rpm as text":              {"launches", object{"rpm": "9000"}, "rpm"},
		"year 0":                   {"launches", object{"updatedAt": "0000-01-01T00:00:00Z"}, "updatedAt"},
		"name of 41 emoji":         {"opponents", object{"name": strings.Repeat("🌀", 41)}, "name"},
		"unpaired surrogate":       {"opponents", object{"name": json.RawMessage(`"\ud83c"`)}, "name"},
		"custom part without name": {"ownedParts", object{"customName": nil}, "customName"},
		"custom part without type": {"ownedParts", object{"customType": nil}, "customType"},
		"complete combo of 1 part": {"combos", object{"partIds": []string{firstID}}, "partIds"},
		"null partIds":             {"combos", object{"partIds": nil}, "partIds"},
		"unknown finish":           {"matches", object{"battles": []object{battle, {"winner": "me", "finish": "ring"}}}, "battles[1].finish"},
		"tombstone of wrong type":  {"launches", object{"deletedAt": laterTime, "rpm": "9000"}, "rpm"},
		"tombstone without time":   {"launches", object{"deletedAt": laterTime, "updatedAt": "soon"}, "updatedAt"},
	} {
		t.Run(name, func(t *testing.T) {
			record := buildRecord(test.collection, test.overrides)
			refusal := s.withTest(t).push(tokens, object{test.collection: []object{record}})
			result := decodeResponse[api.PushResult](t, refusal, http.StatusUnprocessableEntity)
			require.Len(t, result.Rejected, 1)
			assert.Equal(t, record["id"], result.Rejected[0].ID)
			assert.Equal(t, test.expectedField, result.Rejected[0].Field)
		})
	}
}

func TestPushAcceptsRecord(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	for name, test := range map[string]struct {
		collection string
		overrides  object
	}{
		"name of 40 emoji":             {"combos", object{"name": strings.Repeat("🌀", 40)}},
		"incomplete combo of no parts": {"combos", object{"partIds": []string{}, "isIncomplete": true}},
		"catalogue part without name":  {"ownedParts", object{"catalogPartId": firstID, "customName": nil, "customType": nil}},
		"tombstone beyond the limits":  {"combos", object{"deletedAt": laterTime, "name": "", "partIds": []string{"x"}}},
	} {
		t.Run(name, func(t *testing.T) {
			result := s.withTest(t).pushValid(tokens, test.collection, buildRecord(test.collection, test.overrides))
			assert.Len(t, result.AcceptedIds, 1)
		})
	}
}

func TestTombstoneOutlivesStaleCopy(t *testing.T) {
	s := startServer(t)
	tokens, match := s.signUp(email), buildRecord("matches", object{"id": firstID})
	s.pushValid(tokens, "matches", object{"id": firstID, "createdAt": earlierTime, "updatedAt": laterTime, "deletedAt": laterTime})

	s.pushValid(tokens, "matches", match)

	assert.Equal(t, new(laterTime), (*s.pull(tokens, "").Matches)[0].DeletedAt)
}

func TestProfilePushChangesOnlyDisplayName(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	cursor := s.pull(tokens, "").Cursor

	s.push(tokens, object{"profile": buildProfile(tokens.UserID, object{"email": "other@example.com"})})

	assert.Equal(t, &api.Profile{
		ID: tokens.UserID, Email: new(email), DisplayName: "Mika K", CreatedAt: "2027-01-01T00:00:00.000Z", UpdatedAt: earlierTime,
	}, s.pull(tokens, cursor).Profile)
}

func TestStaleProfileChangesNothing(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)

	accepted := s.push(tokens, object{"profile": buildProfile(tokens.UserID, object{"updatedAt": "2026-01-01T00:00:00Z"})})

	assert.Equal(t, []string{tokens.UserID}, decodeResponse[api.PushResult](t, accepted, http.StatusOK).AcceptedIds)
	assert.Equal(t, "Mika", s.pull(tokens, "").Profile.DisplayName)
}

func TestPushRejectsProfile(t *testing.T) {
	s := startServer(t)
	tokens, other := s.signUp(email), s.signUp("kai@example.com")
	for expectedField, value := range (object{"id": other.UserID, "deletedAt": laterTime, "displayName": ""}) {
		refusal := s.push(tokens, object{"profile": buildProfile(tokens.UserID, object{expectedField: value})})
		assert.Equal(t, expectedField, decodeResponse[api.PushResult](t, refusal, http.StatusUnprocessableEntity).Rejected[0].Field)
	}
}
