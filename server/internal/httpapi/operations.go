package httpapi

import (
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"punnet/server/api"
)

const defaultMaxBodyBytes = 1 << 20

// operation is what the middleware reads from the contract about one route.
type operation struct {
	route        *routers.Route
	isPublic     bool
	maxBodyBytes int64
}

type routeKey struct {
	method  string
	ginPath string
}

type operationIndex map[routeKey]operation

func loadOperations() (operationIndex, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			maxBodyBytes := int64(defaultMaxBodyBytes)
			if limit, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
				maxBodyBytes = int64(limit)
			}
			operations[routeKey{method, toGinPath.Replace(path)}] = operation{
				route:        &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				isPublic:     definition.Security != nil && len(*definition.Security) == 0,
				maxBodyBytes: maxBodyBytes,
			}
		}
	}
	return operations, nil
}

func (index operationIndex) getOperation(c *gin.Context) operation {
	return index[routeKey{c.Request.Method, c.FullPath()}]
}
