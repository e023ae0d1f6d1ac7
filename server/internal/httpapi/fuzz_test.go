package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ripline/server/api"
)

// FuzzPushBody also checks that whatever a push stored can be pulled.
func FuzzPushBody(f *testing.F) {
	server := startServer(f)
	tokens := server.signUp(email)
	for collection := range completeRecords {
		f.Add(encodeJSON(f, object{collection: buildRecords(collection, 1, nil)}))
		f.Add(encodeJSON(f, object{collection: buildRecords(collection, 1, object{"deletedAt": laterTime})}))
	}
	f.Add(encodeJSON(f, object{"profile": buildProfile(tokens.UserID, nil)}))
	f.Add(`{"profile":null,"launches":[null,1,[],{"id":1e999}],"opponents":[{"name":"\ud83c\u0000"}]}`)

	cursor := ""
	f.Fuzz(func(t *testing.T, body string) {
		s := server.withTest(t)
		assert.Contains(t, []int{200, 400, 413, 422}, s.push(tokens, body).status)
		cursor = s.pull(tokens, cursor).Cursor
	})
}

func FuzzPullCursor(f *testing.F) {
	server := startServer(f)
	tokens := server.signUp(email)
	server.push(tokens, buildRecordSet())
	first := server.pull(tokens, "")
	for _, seed := range []string{"", first.Cursor, first.Epoch + ".3", first.Epoch + ".999999999999999999", "0.0", "\x00"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, cursor string) {
		switch actual := server.withTest(t).requestPage(tokens, cursor); actual.status {
		case http.StatusOK:
			assert.Equal(t, first.Cursor, decodeResponse[api.PullPage](t, actual, http.StatusOK).Cursor)
		default:
			assert.Contains(t, []int{400, 431}, actual.status)
		}
	})
}
