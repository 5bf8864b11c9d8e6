package httpapi

// IdentityHandler serves the identity operations.
type IdentityHandler struct{}
