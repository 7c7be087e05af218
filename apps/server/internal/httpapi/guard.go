package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/auth"
)

// caller is who sent a request. identity is zero for a public operation.
type caller struct {
	address  netip.Addr
	identity auth.Identity
}

type callerKey struct{}

func getCaller(ctx context.Context) caller {
	value, _ := ctx.Value(callerKey{}).(caller)
	return value
}

// getUserID returns the authenticated user of an operation that requires a bearer token.
func getUserID(ctx context.Context) uuid.UUID {
	return getCaller(ctx).identity.UserID
}

// newOperationGuard returns the middleware that enforces what document says about each operation.
// It authenticates first, so that an anonymous client cannot make the server read a large body.
func (h *Handlers) newOperationGuard(document *openapi3.T) api.MiddlewareFunc {
	routeByPattern := make(map[string]*routers.Route)
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			routeByPattern[method+" "+path] = &routers.Route{
				Spec: document, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			route := routeByPattern[r.Pattern]
			requestCaller, err := h.identifyCaller(r, route.Operation)
			if err != nil {
				writeError(w, r, err)
				return
			}
			r = r.WithContext(context.WithValue(r.Context(), callerKey{}, requestCaller))
			if err := validateRequest(w, r, route); err != nil {
				writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

func (h *Handlers) identifyCaller(r *http.Request, operation *openapi3.Operation) (caller, error) {
	address := getClientAddress(r, h.TrustedProxies)
	if isPublic := operation.Security != nil && len(*operation.Security) == 0; isPublic {
		return caller{address: address}, nil
	}
	identity, err := h.Auth.Authenticate(r.Context(), getBearerToken(r))
	return caller{address: address, identity: identity}, err
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func validateRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) error {
	if route.Operation.RequestBody != nil {
		if err := bufferBody(w, r, route.Operation); err != nil {
			return err
		}
	}
	pathParameters := make(map[string]string)
	for segment := range strings.SplitSeq(route.Path, "/") {
		if name := strings.Trim(segment, "{}"); name != segment {
			pathParameters[name] = r.PathValue(name)
		}
	}
	// Without the body, the validator does not copy it to check the security requirements.
	withoutBody := r.WithContext(r.Context())
	withoutBody.Body = http.NoBody
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    withoutBody,
		PathParams: pathParameters,
		Route:      route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody:  true,
			SkipSettingDefaults: true,
			AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		},
	})
	if err != nil {
		return newInvalidRequestError(err)
	}
	return nil
}
