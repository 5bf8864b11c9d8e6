// Package visionstandin imitates the chat completions protocol of an
// OpenAI-compatible server. It checks the request's shape and reads no image.
package visionstandin

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
)

// Reply is one scripted response. A zero Status is 200, and an empty FinishReason is "stop".
type Reply struct {
	Status       int
	Content      string
	FinishReason string
}

// NewTranscriptReply returns a well-formed reply with the lines of text.
func NewTranscriptReply(text string) Reply {
	content, _ := json.Marshal(map[string][]string{"lines": strings.Split(text, "\n")})
	return Reply{Content: string(content)}
}

// Server gives its replies in order, and then repeats the last.
type Server struct {
	*httptest.Server
	BaseURL      string
	RequestCount atomic.Int32
	replies      []Reply
}

// Start starts a server on loopback.
func Start(replies ...Reply) *Server {
	server, mux := &Server{replies: replies}, http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", server.completeChat)
	server.Server = httptest.NewServer(mux)
	server.BaseURL = server.URL + "/v1"
	return server
}

type object = map[string]any

func (s *Server) completeChat(writer http.ResponseWriter, request *http.Request) {
	reply := s.replies[min(int(s.RequestCount.Add(1)), len(s.replies))-1]
	if !isValidRequest(request) {
		reply.Status = http.StatusBadRequest
	}
	if reply.Status != 0 {
		writer.WriteHeader(reply.Status)
		_ = json.NewEncoder(writer).Encode(object{"error": object{"message": http.StatusText(reply.Status), "type": "error", "code": reply.Status}})
		return
	}
	if reply.FinishReason == "" {
		reply.FinishReason = "stop"
	}
	choice := object{"finish_reason": reply.FinishReason, "message": object{"role": "assistant", "content": reply.Content}}
	_ = json.NewEncoder(writer).Encode(object{"choices": []object{choice}})
}

func isValidRequest(request *http.Request) bool {
	var body struct {
		MaxTokens int `json:"max_tokens"`
		Messages  []struct {
			Content []struct {
				ImageURL struct{ URL string } `json:"image_url"`
			}
		}
		ResponseFormat struct {
			Type       string
			JSONSchema struct{ Schema object } `json:"json_schema"`
		} `json:"response_format"`
	}
	if json.NewDecoder(request.Body).Decode(&body) != nil || len(body.Messages) == 0 {
		return false
	}
	hasImage := false
	for _, part := range body.Messages[0].Content {
		hasImage = hasImage || strings.HasPrefix(part.ImageURL.URL, "data:image/jpeg;base64,")
	}
	return hasImage && body.MaxTokens > 0 && body.ResponseFormat.Type == "json_schema" && body.ResponseFormat.JSONSchema.Schema["type"] == "object"
}
