package httpapi

// InstacartHandler serves the instacart operations.
type InstacartHandler struct{}
