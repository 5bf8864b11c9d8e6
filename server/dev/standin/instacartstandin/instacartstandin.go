// Package instacartstandin is a loopback stand-in that enforces Instacart's documented products_link contract.
package instacartstandin

import (
	"encoding/json"
	"fmt"
	"html/template"
	"net/http"
	"net/http/httptest"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"sync"

	"punnet/server/internal/instacart/platformapi"
)

const (
	apiKey               = "keys.development"
	invalidParameterCode = 1001
)

var (
	upcPattern         = regexp.MustCompile(`^([0-9]{12}|[0-9]{14})$`)
	supportedLanguages = []string{"", "en-US", "en-CA", "fr-CA"}
	supportedUnits     = strings.Fields("each package packet can bunch head ears small medium large g kg oz lb ml l cup pint quart gallon teaspoon tablespoon")
	pageTemplate       = template.Must(template.New("page").Parse(`<!doctype html><meta name="viewport" content="width=device-width">
<title>Instacart stand-in</title><h1>{{.Title}}</h1><p>In production this is Instacart’s shopping page.</p>
<ul>{{range .LineItems}}<li>{{.Name}}{{range .Measurements}}, {{.Quantity}} {{.Unit}}{{end}}</li>{{end}}</ul>`))
)

// Server accepts shopping lists and serves a page for each.
type Server struct {
	// Client points the application at this server.
	Client platformapi.Client
	server *httptest.Server

	mutex           sync.Mutex
	lists           []platformapi.ShoppingList
	failureStatuses []int
}

// Start listens on a loopback port.
func Start() *Server {
	s, routes := &Server{}, http.NewServeMux()
	routes.HandleFunc("POST /idp/v1/products/products_link", s.createLink)
	routes.HandleFunc("GET /store/shopping_lists/{number}", s.servePage)
	s.server = httptest.NewServer(routes)
	s.Client = platformapi.Client{APIKey: apiKey, BaseURL: s.server.URL}
	return s
}

// QueueFailures makes the next requests fail with statuses, in order.
func (s *Server) QueueFailures(statuses ...int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failureStatuses = statuses
}

// GetAcceptedLists returns the lists that got a link, oldest first.
func (s *Server) GetAcceptedLists() []platformapi.ShoppingList {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.lists)
}

// Close stops the server.
func (s *Server) Close() error {
	s.server.Close()
	return nil
}

func (s *Server) createLink(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	list := platformapi.ShoppingList{Language: request.Header.Get("Accept-Language")}
	decodeErr := json.NewDecoder(request.Body).Decode(&list)
	switch invalidKey := findInvalidKey(list); {
	case len(s.failureStatuses) > 0:
		writeError(writer, s.failureStatuses[0], "")
		s.failureStatuses = s.failureStatuses[1:]
	case request.Header.Get("Authorization") != "Bearer "+apiKey:
		writeError(writer, http.StatusUnauthorized, "")
	case decodeErr != nil || invalidKey != "":
		writeError(writer, http.StatusBadRequest, invalidKey)
	default:
		s.lists = append(s.lists, list)
		url := fmt.Sprintf("%s/store/shopping_lists/%d?aff_id=1&utm_source=instacart-idp", s.server.URL, len(s.lists))
		_ = json.NewEncoder(writer).Encode(map[string]string{"products_link_url": url})
	}
}

// findInvalidKey returns the first field that breaks the contract, or "".
func findInvalidKey(list platformapi.ShoppingList) string {
	if list.Title == "" || len(list.LineItems) == 0 || !slices.Contains(supportedLanguages, list.Language) {
		return "title, line_items or Accept-Language"
	}
	isSeenUPC := map[string]bool{}
	for index, item := range list.LineItems {
		isValid := item.Name != ""
		for _, measurement := range item.Measurements {
			isValid = isValid && measurement.Quantity > 0 && slices.Contains(supportedUnits, measurement.Unit)
		}
		for _, upc := range item.UPCs {
			isValid = isValid && upcPattern.MatchString(upc) && !isSeenUPC[upc]
			isSeenUPC[upc] = true
		}
		if !isValid {
			return fmt.Sprintf("line_items[%d]", index)
		}
	}
	return ""
}

func writeError(writer http.ResponseWriter, status int, key string) {
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(map[string]any{
		"error": map[string]any{"message": http.StatusText(status), "code": invalidParameterCode},
		"meta":  map[string]string{"key": key},
	})
}

func (s *Server) servePage(writer http.ResponseWriter, request *http.Request) {
	lists := s.GetAcceptedLists()
	number, err := strconv.Atoi(request.PathValue("number"))
	if err != nil || number < 1 || number > len(lists) {
		http.NotFound(writer, request)
		return
	}
	_ = pageTemplate.Execute(writer, lists[number-1])
}
