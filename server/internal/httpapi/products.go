package httpapi

// ProductHandler serves the product operations.
type ProductHandler struct{}
