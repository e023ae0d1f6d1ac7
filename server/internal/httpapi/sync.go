package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"ripline/server/api"
)

var maxPushBytes = api.MustGetLimit("RecordSet", "x-max-bytes")

// PushRecords implements PUT /sync.
func (h *handlers) PushRecords(c *gin.Context) {
	body, err := readBody(c, maxPushBytes)
	if err != nil {
		respondWithError(c, err)
		return
	}
	result, err := h.records.Push(c.Request.Context(), getUserID(c), body)
	status := http.StatusOK
	if len(result.Rejected) > 0 {
		status = http.StatusUnprocessableEntity
	}
	respondWithJSON(c, status, result, err)
}

// PullRecords implements GET /sync.
func (h *handlers) PullRecords(c *gin.Context, params api.PullRecordsParams) {
	since := ""
	if params.Since != nil {
		since = *params.Since
	}
	page, err := h.records.Pull(c.Request.Context(), getUserID(c), since)
	respondWithJSON(c, http.StatusOK, page, err)
}
