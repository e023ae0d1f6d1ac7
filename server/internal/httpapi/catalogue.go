package httpapi

import (
	"bytes"
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"ripline/server/api"
	"ripline/server/internal/timestamp"
	"ripline/server/internal/validation"
)

// multipartOverheadBytes is the allowance for the boundaries and part headers around an image.
const multipartOverheadBytes = 16 << 10

var maxImageBytes = api.MustGetLimit("PartImage", "x-max-bytes")

// ListCatalogParts implements GET /catalogue.
func (h *handlers) ListCatalogParts(c *gin.Context, params api.ListCatalogPartsParams) {
	updatedAfter := ""
	if params.UpdatedAfter != nil && *params.UpdatedAfter != "" {
		var err error
		if updatedAfter, err = timestamp.Normalize(*params.UpdatedAfter); err != nil {
			respondWithError(c, validation.NewFieldError("updatedAfter", "%s", err))
			return
		}
	}
	parts, err := h.Catalogue.ListParts(c.Request.Context(), updatedAfter, h.getImageBaseURL(c))
	respondWithJSON(c, http.StatusOK, parts, err)
}

// ListProducts implements GET /catalogue/products.
func (h *handlers) ListProducts(c *gin.Context) {
	products, err := h.Catalogue.ListProducts(c.Request.Context())
	respondWithJSON(c, http.StatusOK, products, err)
}

// UploadPartImage implements PUT /operator/parts/{id}/image.
func (h *handlers) UploadPartImage(c *gin.Context, id string) {
	content, err := readImageUpload(c)
	if err != nil {
		respondWithError(c, err)
		return
	}
	part, err := h.Catalogue.SetPartImage(c.Request.Context(), strings.ToLower(id), content, h.getImageBaseURL(c))
	respondWithJSON(c, http.StatusOK, part, err)
}

// GetImage implements GET /images/{fileName}.
func (h *handlers) GetImage(c *gin.Context, fileName string) {
	path, err := h.Catalogue.FindImagePath(fileName)
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.Header("Cache-Control", "public, max-age=31536000, immutable")
	c.File(path)
}

func readImageUpload(c *gin.Context) ([]byte, error) {
	body, err := readBody(c, maxImageBytes+multipartOverheadBytes)
	if err != nil {
		return nil, err
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	file, header, err := c.Request.FormFile("image")
	if err != nil {
		return nil, validation.NewFieldError("image", "must be a file in a multipart/form-data body")
	}
	defer file.Close()
	if header.Size > int64(maxImageBytes) {
		return nil, newTooLargeError(maxImageBytes)
	}
	return io.ReadAll(file)
}

// getImageBaseURL uses the address that the client requested when RIPLINE_PUBLIC_URL is not set.
func (h *handlers) getImageBaseURL(c *gin.Context) string {
	if h.Config.PublicURL == "" {
		return "http://" + c.Request.Host + "/images/"
	}
	return h.Config.PublicURL + "/images/"
}
