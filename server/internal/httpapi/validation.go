package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
)

// escapedNULPattern matches a JSON \u0000 escape whose backslash is not itself escaped.
var escapedNULPattern = regexp.MustCompile(`(^|[^\\])(\\\\)*\\u0000`)

// validateRequest enforces the operation's size limit and its schemas. The handler validates a body that is not JSON.
func validateRequest(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations.getOperation(c)
		isJSON := expectsJSON(c, operation)
		err := errors.Join(checkURLText(c.Request.URL), readLimitedBody(c, operation.maxBodyBytes, isJSON))
		if err == nil {
			err = checkSchemas(c, operation, isJSON)
		}
		if err != nil {
			abortWithError(c, err)
		}
	}
}

// expectsJSON is true unless the operation lists the request's media type as an alternative to JSON.
func expectsJSON(c *gin.Context, operation operation) bool {
	body := operation.route.Operation.RequestBody
	return body == nil || c.ContentType() == gin.MIMEJSON || body.Value.Content.Get(c.ContentType()) == nil
}

// checkURLText rejects the text that PostgreSQL cannot store: NUL and invalid UTF-8.
func checkURLText(requestURL *url.URL) error {
	query, err := url.QueryUnescape(requestURL.RawQuery)
	if text := requestURL.Path + query; err != nil || !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return errUnstorableText
	}
	return nil
}

func readLimitedBody(c *gin.Context, maxBodyBytes int64, isJSON bool) error {
	if c.Request.ContentLength == 0 {
		return nil
	}
	if isJSON {
		maxBodyBytes = defaultMaxBodyBytes
	}
	tooLargeError := errBodyTooLarge.WithValues(maxBodyBytes >> 20)
	if c.Request.ContentLength > maxBodyBytes {
		return tooLargeError
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLargeError
	}
	if err != nil {
		return errIncompleteBody
	}
	if isJSON && bytes.Contains(body, []byte(`\u0000`)) && escapedNULPattern.Match(body) {
		return errUnstorableText
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

func checkSchemas(c *gin.Context, operation operation, isJSON bool) error {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      operation.route,
		Options: &openapi3filter.Options{
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody: !isJSON,
		},
	})
	if err != nil {
		return describeValidationError(err)
	}
	return nil
}
