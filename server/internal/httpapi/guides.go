package httpapi

// GuideHandler serves the guide operations.
type GuideHandler struct{}
