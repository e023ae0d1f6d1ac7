package httpapi_test

import (
	"maps"
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"ripline/server/api"
)

const (
	firstID  = "11111111-aaaa-4111-8111-111111111111"
	secondID = "22222222-bbbb-4222-8222-222222222222"

	earlierTime = "2027-01-09T10:00:00.000Z"
	laterTime   = "2027-01-09T10:00:00.001Z"
)

// completeRecords holds, for each array of a record set, a value for every property beyond the metadata.
var completeRecords = map[string]object{
	"ownedParts": {
		"catalogPartId": nil, "customName": "Prototype", "customType": "blade", "customSeries": "Home-made",
		"customWeightG": 32.5, "quantity": 2, "notes": "'); DROP TABLE users; -- <b>ドラン</b>",
	},
	"combos": {"name": "Rod", "partIds": []string{firstID, secondID}, "isFavorite": true, "isIncomplete": false, "notes": "Ball"},
	"sessions": {
		"comboId": firstID, "isComboDeleted": true, "technique": "Flat", "source": "sensor", "sensorId": "AA:BB",
		"startedAt": earlierTime, "endedAt": laterTime,
	},
	"launches":  {"sessionId": firstID, "rpm": 9000, "recordedAt": earlierTime},
	"opponents": {"name": "Kai", "analysis": "Launches late"},
	"matches": {
		"date": "2027-01-09", "eventName": "Winter Cup", "opponentId": firstID, "myComboId": secondID, "isComboDeleted": false,
		"opponentComboText": "Wizard Rod 9-60B", "result": "win", "myPoints": 4, "theirPoints": 1, "targetPoints": 4, "notes": "Close",
		"battles": []object{{"winner": "me", "finish": "xtreme", "myComboId": secondID, "opponentComboText": "Wizard Rod"}},
	},
}

// buildRecord returns a valid record with a new id, then applies overrides.
func buildRecord(collection string, overrides object) object {
	record := object{"id": uuid.NewString(), "createdAt": earlierTime, "updatedAt": earlierTime, "deletedAt": nil}
	maps.Copy(record, completeRecords[collection])
	maps.Copy(record, overrides)
	return record
}

func buildRecords(collection string, recordCount int, overrides object) []object {
	records := make([]object, recordCount)
	for index := range records {
		records[index] = buildRecord(collection, overrides)
	}
	return records
}

// buildRecordSet returns one record in every array.
func buildRecordSet() object {
	recordSet := object{}
	for collection := range completeRecords {
		recordSet[collection] = buildRecords(collection, 1, nil)
	}
	return recordSet
}

func buildProfile(userID string, overrides object) object {
	profile := object{"id": userID, "createdAt": earlierTime, "updatedAt": earlierTime, "displayName": "Mika K"}
	maps.Copy(profile, overrides)
	return profile
}

func (s *testServer) push(tokens api.Tokens, recordSet any) response {
	s.t.Helper()
	return s.send(http.MethodPut, "/sync", tokens.AccessToken, recordSet)
}

// pushValid pushes records of one collection and requires status 200.
func (s *testServer) pushValid(tokens api.Tokens, collection string, records ...object) api.PushResult {
	s.t.Helper()
	return decodeResponse[api.PushResult](s.t, s.push(tokens, object{collection: records}), http.StatusOK)
}

func (s *testServer) requestPage(tokens api.Tokens, cursor string) response {
	s.t.Helper()
	return s.send(http.MethodGet, "/sync?since="+url.QueryEscape(cursor), tokens.AccessToken, nil)
}

func (s *testServer) pull(tokens api.Tokens, cursor string) api.PullPage {
	s.t.Helper()
	return decodeResponse[api.PullPage](s.t, s.requestPage(tokens, cursor), http.StatusOK)
}

// listOpponentNames returns the names in a first pull.
func (s *testServer) listOpponentNames(tokens api.Tokens) []string {
	var names []string
	if opponents := s.pull(tokens, "").Opponents; opponents != nil {
		for _, opponent := range *opponents {
			names = append(names, opponent.Name)
		}
	}
	return names
}
