package middleware

import "github.com/gin-gonic/gin"

// SetSecurityHeaders keeps responses, which hold tokens and unclaimed codes, out of the HTTP caches of phones and
// proxies, and stops browsers from guessing their type.
func SetSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
