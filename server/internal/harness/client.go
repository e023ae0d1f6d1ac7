package harness

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"

	"ripline/server/api"
	"ripline/server/internal/timestamp"
)

// Password is the password of every account that SignUp creates.
const Password = "harness-password"

// requestTimeout equals the app's.
const requestTimeout = 15 * time.Second

// Client is one phone, with its own connection. Its methods return an error for any status other than 2xx.
type Client struct {
	BaseURL    string
	Tokens     api.Tokens
	httpClient *http.Client
}

// NewClient returns a Client that is not signed in.
func NewClient(baseURL string) *Client {
	return &Client{BaseURL: baseURL, httpClient: &http.Client{Transport: &http.Transport{}, Timeout: requestTimeout}}
}

// SignUp creates an account and keeps its tokens.
func (client *Client) SignUp(email string) error {
	request := api.SignUpRequest{Email: email, Password: Password, DisplayName: "Player"}
	return client.SendRequest(http.MethodPost, "/auth/signup", request, &client.Tokens)
}

// SignIn signs in to an account that SignUp created and keeps its tokens.
func (client *Client) SignIn(email string) error {
	request := api.SignInRequest{Email: email, Password: Password}
	return client.SendRequest(http.MethodPost, "/auth/signin", request, &client.Tokens)
}

// PushRecords returns nil when the server accepted every record.
func (client *Client) PushRecords(records api.RecordSet) error {
	return client.SendRequest(http.MethodPut, "/sync", records, &api.PushResult{})
}

// PullPages returns every page after cursor; there is at least one.
func (client *Client) PullPages(cursor string) ([]api.PullPage, error) {
	var pages []api.PullPage
	for {
		var page api.PullPage
		if err := client.SendRequest(http.MethodGet, "/sync?since="+url.QueryEscape(cursor), nil, &page); err != nil {
			return nil, err
		}
		pages = append(pages, page)
		if cursor = page.Cursor; !page.HasMore {
			return pages, nil
		}
	}
}

// SendRequest sends requestBody as JSON, unless it is nil, and decodes the response into responseBody, unless that is nil.
func (client *Client) SendRequest(method, path string, requestBody, responseBody any) error {
	var encodedBody bytes.Buffer
	if requestBody != nil {
		if err := json.NewEncoder(&encodedBody).Encode(requestBody); err != nil {
			return err
		}
	}
	request, err := http.NewRequest(method, client.BaseURL+path, &encodedBody)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+client.Tokens.AccessToken)
	response, err := client.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	data, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	if response.StatusCode/100 != 2 {
		return fmt.Errorf("%s %s answered %d: %.500s", method, path, response.StatusCode, data)
	}
	if responseBody == nil {
		return nil
	}
	return json.Unmarshal(data, responseBody)
}

// BuildLaunches returns launchCount valid launches of one session, with random ids.
func BuildLaunches(launchCount int) []api.Launch {
	now, sessionID := timestamp.Format(time.Now()), uuid.NewString()
	launches := make([]api.Launch, launchCount)
	for index := range launches {
		launches[index] = api.Launch{
			ID: uuid.NewString(), CreatedAt: now, UpdatedAt: now, SessionID: sessionID, Rpm: 7000 + rand.N(4000), RecordedAt: now,
		}
	}
	return launches
}
