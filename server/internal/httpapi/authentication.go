package httpapi

import (
	"crypto/sha256"
	"crypto/subtle"
	"strings"

	"github.com/gin-gonic/gin"

	"ripline/server/api"
	"ripline/server/internal/account"
)

const userIDKey = "userID"

// newAuthenticationMiddleware returns the handler that enforces the security scheme of each route in openapi.yaml, so
// that a new route requires an access token unless the document says otherwise.
func (h *handlers) newAuthenticationMiddleware() gin.HandlerFunc {
	schemesByRoute := mapSecuritySchemes()
	return func(c *gin.Context) {
		var err error
		switch schemesByRoute[c.Request.Method+" "+c.FullPath()] {
		case "":
		case "operatorToken":
			err = h.authenticateOperator(c)
		default:
			err = h.authenticateUser(c)
		}
		if err != nil {
			discardBody(c)
			respondWithError(c, err)
		}
	}
}

// mapSecuritySchemes returns the scheme name of each protected route, keyed like "PUT /operator/parts/:id/image".
func mapSecuritySchemes() map[string]string {
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	schemesByRoute := map[string]string{}
	for path, pathItem := range api.Document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			requirements := api.Document.Security
			if operation.Security != nil {
				requirements = *operation.Security
			}
			for _, requirement := range requirements {
				for schemeName := range requirement {
					schemesByRoute[method+" "+ginPathReplacer.Replace(path)] = schemeName
				}
			}
		}
	}
	return schemesByRoute
}

func (h *handlers) authenticateUser(c *gin.Context) error {
	identity, err := h.Accounts.Authenticate(c.Request.Context(), getBearerToken(c))
	c.Set(userIDKey, identity.UserID)
	return err
}

func (h *handlers) authenticateOperator(c *gin.Context) error {
	if h.Config.OperatorToken == "" {
		return errUnknownRoute
	}
	// Comparing hashes hides the length of the token too.
	expected, actual := sha256.Sum256([]byte(h.Config.OperatorToken)), sha256.Sum256([]byte(getBearerToken(c)))
	if subtle.ConstantTimeCompare(expected[:], actual[:]) != 1 {
		return account.ErrInvalidToken
	}
	return nil
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getUserID returns the subject of the request's access token.
func getUserID(c *gin.Context) string {
	return c.GetString(userIDKey)
}
