package main

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/rs/cors"
	"gorm.io/gorm"
)

// newHandler adds the /dev routes and CORS to apiHandler.
func newHandler(apiHandler http.Handler, db *gorm.DB, pushes *pushRecorder) http.Handler {
	devRoutes := gin.New()
	devRoutes.GET("/dev/pushes", func(c *gin.Context) {
		var filter pushFilter
		if err := c.ShouldBindQuery(&filter); err != nil {
			c.String(http.StatusBadRequest, "afterId must be an integer")
			return
		}
		c.JSON(http.StatusOK, gin.H{"items": pushes.listPushes(filter)})
	})
	devRoutes.GET("/dev/codes", func(c *gin.Context) {
		codes, err := listDemoCodes(db.WithContext(c.Request.Context()))
		if err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		c.JSON(http.StatusOK, gin.H{"items": codes})
	})

	mux := http.NewServeMux()
	mux.Handle("/dev/", devRoutes)
	mux.Handle("/", apiHandler)
	return cors.AllowAll().Handler(mux)
}
