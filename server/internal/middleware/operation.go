package middleware

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

const (
	defaultMaxBodyBytes = 64 << 10
	// defaultTimeout is below the app's 10 s timeout, so that the app receives the 503.
	defaultTimeout = 8 * time.Second
)

// ginPathReplacer converts "/parts/{id}" to "/parts/:id".
var ginPathReplacer = strings.NewReplacer("{", ":", "}", "")

type routeKey struct {
	method string
	path   string
}

// operation is an OpenAPI operation with its extensions parsed.
type operation struct {
	*openapi3.Operation
	access       accessLevel
	maxBodyBytes int64
	timeout      time.Duration
}

func parseOperations(spec *openapi3.T) (map[routeKey]operation, error) {
	operations := map[routeKey]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			parsed, err := parseOperation(declaration)
			if err != nil {
				return nil, fmt.Errorf("%s %s: %w", method, path, err)
			}
			operations[routeKey{method: method, path: ginPathReplacer.Replace(path)}] = parsed
		}
	}
	return operations, nil
}

func parseOperation(declaration *openapi3.Operation) (operation, error) {
	accessName, _ := declaration.Extensions["x-access"].(string)
	parsed := operation{
		Operation:    declaration,
		access:       accessLevel(accessName),
		maxBodyBytes: defaultMaxBodyBytes,
		timeout:      defaultTimeout,
	}
	if !slices.Contains(accessLevels, parsed.access) {
		return operation{}, fmt.Errorf("x-access is %q, expected one of %v", accessName, accessLevels)
	}
	if byteCount, isSet := declaration.Extensions["x-max-body-bytes"].(float64); isSet {
		parsed.maxBodyBytes = int64(byteCount)
	}
	if seconds, isSet := declaration.Extensions["x-timeout-seconds"].(float64); isSet {
		parsed.timeout = time.Duration(seconds * float64(time.Second))
	}
	return parsed, nil
}
