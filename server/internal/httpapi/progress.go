package httpapi

// ProgressHandler serves the progress operations.
type ProgressHandler struct{}
