package httpapi_test

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"image"
	"image/gif"
	"image/jpeg"
	"image/png"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ripline/server/api"
	"ripline/server/internal/httpapi"
)

// startServerWithPart returns a server whose catalogue holds one part, with firstID.
func startServerWithPart(t *testing.T, overrides ...func(*httpapi.Options)) *testServer {
	s := startServer(t, overrides...)
	require.NoError(t, s.database.Write(t.Context(), func(tx *gorm.DB) error {
		return tx.Exec(`INSERT INTO catalog_parts (id, name, type, kind, generation, series, attack, defense, stamina, rating_basis)
			VALUES (?, 'Steel Blade', 'blade', 'Blade', 'X', 'Alpha', 8, 3, 5, 'published')`, firstID).Error
	}))
	return s
}

func (s *testServer) listParts(tokens api.Tokens, updatedAfter string) []api.CatalogPart {
	path := "/catalogue?updatedAfter=" + url.QueryEscape(updatedAfter)
	return decodeResponse[[]api.CatalogPart](s.t, s.send(http.MethodGet, path, tokens.AccessToken, nil), http.StatusOK)
}

func (s *testServer) uploadImage(partID, fieldName string, content []byte) response {
	var body strings.Builder
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile(fieldName, "photo.png")
	require.NoError(s.t, err)
	_, err = file.Write(content)
	require.NoError(s.t, err)
	require.NoError(s.t, form.Close())
	request := s.newRequest(http.MethodPut, "/operator/parts/"+partID+"/image", operatorToken, body.String())
	request.Header.Set("Content-Type", form.FormDataContentType())
	return s.sendRequest(request)
}

func encodeImage(t *testing.T, format string, width int) []byte {
	var content bytes.Buffer
	picture := image.NewGray(image.Rect(0, 0, width, 8))
	switch format {
	case "png":
		require.NoError(t, png.Encode(&content, picture))
	case "jpeg":
		require.NoError(t, jpeg.Encode(&content, picture, nil))
	case "gif":
		require.NoError(t, gif.Encode(&content, picture, nil))
	}
	return content.Bytes()
}

func TestSeededCatalogueMatchesSchemas(t *testing.T) {
	s := startServer(t)
	require.NoError(t, s.catalogue.Seed(t.Context()))
	token := s.signUp(email).AccessToken
	for path, schemaName := range map[string]string{"/catalogue": "CatalogPart", "/catalogue/products": "Product"} {
		items := decodeResponse[[]any](t, s.send(http.MethodGet, path, token, nil), http.StatusOK)
		require.NotEmpty(t, items)
		for _, item := range items {
			assertMatchesSchema(t, schemaName, item)
		}
	}
}

func TestCatalogueAfterGreatestUpdatedAtIsEmptyArray(t *testing.T) {
	s := startServerWithPart(t)
	tokens := s.signUp(email)

	assert.Equal(t, []api.CatalogPart{}, s.listParts(tokens, s.listParts(tokens, "")[0].UpdatedAt))
}

func TestUpdatedAfterAcceptsOffset(t *testing.T) {
	s := startServerWithPart(t)
	minuteAgo := time.Now().Add(-time.Minute).In(time.FixedZone("", 9*60*60)).Format(time.RFC3339)

	assert.Len(t, s.listParts(s.signUp(email), minuteAgo), 1)
}

func TestCatalogueNamesInvalidUpdatedAfter(t *testing.T) {
	s := startServer(t)

	assertInvalidField(t, s.send(http.MethodGet, "/catalogue?updatedAfter=yesterday", s.signUp(email).AccessToken, nil), "updatedAfter")
}

func TestUploadedImageIsServedAsImmutable(t *testing.T) {
	s := startServerWithPart(t)
	for _, format := range []string{"png", "jpeg"} {
		content := encodeImage(t, format, 8)
		part := decodeResponse[api.CatalogPart](t, s.uploadImage(strings.ToUpper(firstID), "image", content), http.StatusOK)

		served := s.send(http.MethodGet, strings.TrimPrefix(part.ImageURL, s.url), "", nil)

		assert.Equal(t, content, served.body)
		assert.Equal(t, "image/"+format, served.header.Get("Content-Type"))
		assert.Equal(t, "public, max-age=31536000, immutable", served.header.Get("Cache-Control"))
	}
}

func TestUploadReachesPhonesThroughUpdatedAfter(t *testing.T) {
	s := startServerWithPart(t, func(options *httpapi.Options) { options.Config.PublicURL = "https://public.example" })
	tokens, content := s.signUp(email), encodeImage(t, "png", 8)
	updatedAt := s.listParts(tokens, "")[0].UpdatedAt

	s.uploadImage(firstID, "image", content)

	assert.Equal(t, fmt.Sprintf("https://public.example/images/%x.png", sha256.Sum256(content)), s.listParts(tokens, updatedAt)[0].ImageURL)
}

func TestUploadNamesInvalidImage(t *testing.T) {
	s := startServerWithPart(t)
	validImage := encodeImage(t, "png", 8)
	for name, test := range map[string]struct {
		fieldName string
		content   []byte
	}{
		"another field name": {"photo", validImage},
		"SVG":                {"image", []byte("<svg/>")},
		"GIF":                {"image", encodeImage(t, "gif", 8)},
		"truncated PNG":      {"image", validImage[:len(validImage)-20]},
		"4097 pixels wide":   {"image", encodeImage(t, "png", 4097)},
	} {
		t.Run(name, func(t *testing.T) {
			assertInvalidField(t, s.withTest(t).uploadImage(firstID, test.fieldName, test.content), "image")
		})
	}
}

func TestUploadRefusesImageAbove2MiB(t *testing.T) {
	refusal := startServerWithPart(t).uploadImage(firstID, "image", make([]byte, 2<<20+1))

	assertError(t, refusal, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestUploadRefusesUnknownPart(t *testing.T) {
	assertError(t, startServerWithPart(t).uploadImage(secondID, "image", encodeImage(t, "png", 8)), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUploadIsDisabledWithoutOperatorToken(t *testing.T) {
	s := startServerWithPart(t, func(options *httpapi.Options) { options.Config.OperatorToken = "" })

	assertError(t, s.send(http.MethodPut, "/operator/parts/"+firstID+"/image", "", nil), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestImageRouteServesNoOtherFile(t *testing.T) {
	s := startServerWithPart(t)
	s.uploadImage(firstID, "image", encodeImage(t, "png", 8))
	for _, fileName := range []string{"..%2Fripline.db", "..", ".", "%00", strings.Repeat("0", 64) + ".png"} {
		assertError(t, s.send(http.MethodGet, "/images/"+fileName, "", nil), http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
