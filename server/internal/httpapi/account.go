package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"ripline/server/api"
)

// SignUp implements POST /auth/signup.
func (h *handlers) SignUp(c *gin.Context) {
	if request, isValid := bindRequest[api.SignUpRequest](c, "SignUpRequest"); isValid {
		tokens, err := h.Accounts.SignUp(c.Request.Context(), request)
		respondWithJSON(c, http.StatusCreated, tokens, err)
	}
}

// SignIn implements POST /auth/signin.
func (h *handlers) SignIn(c *gin.Context) {
	if request, isValid := bindRequest[api.SignInRequest](c, "SignInRequest"); isValid {
		tokens, err := h.Accounts.SignIn(c.Request.Context(), request)
		respondWithJSON(c, http.StatusOK, tokens, err)
	}
}

// RefreshTokens implements POST /auth/refresh.
func (h *handlers) RefreshTokens(c *gin.Context) {
	if request, isValid := bindRequest[api.RefreshTokenRequest](c, "RefreshTokenRequest"); isValid {
		tokens, err := h.Accounts.RefreshTokens(c.Request.Context(), request.RefreshToken)
		respondWithJSON(c, http.StatusOK, tokens, err)
	}
}

// SignOut implements POST /auth/signout.
func (h *handlers) SignOut(c *gin.Context) {
	if request, isValid := bindRequest[api.RefreshTokenRequest](c, "RefreshTokenRequest"); isValid {
		respondWithStatus(c, http.StatusNoContent, h.Accounts.SignOut(c.Request.Context(), request.RefreshToken))
	}
}

// RequestPasswordReset implements POST /auth/reset.
func (h *handlers) RequestPasswordReset(c *gin.Context) {
	if request, isValid := bindRequest[api.PasswordResetRequest](c, "PasswordResetRequest"); isValid {
		respondWithStatus(c, http.StatusAccepted, h.Accounts.RequestPasswordReset(c.Request.Context(), request))
	}
}

// ConfirmPasswordReset implements POST /auth/reset/confirm.
func (h *handlers) ConfirmPasswordReset(c *gin.Context) {
	if request, isValid := bindRequest[api.PasswordResetConfirmation](c, "PasswordResetConfirmation"); isValid {
		respondWithStatus(c, http.StatusNoContent, h.Accounts.ConfirmPasswordReset(c.Request.Context(), request))
	}
}

// DeleteAccount implements DELETE /account.
func (h *handlers) DeleteAccount(c *gin.Context) {
	err := h.Accounts.DeleteAccount(c.Request.Context(), getUserID(c))
	if err == nil {
		h.notifier.RevokeSubscriptions(getUserID(c))
	}
	respondWithStatus(c, http.StatusNoContent, err)
}
