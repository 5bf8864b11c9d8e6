// Package live tells the devices that have a list open, on any instance, that it changed.
package live

import (
	"context"
	"log/slog"
	"strings"
	"sync"

	"github.com/google/uuid"

	"punnet/server/internal/platform/pubsub"
)

const redisChannel = "punnet:lists"

// An event is "<kind> <id>", where id names a list or a user.
const (
	changedEvent = "changed"
	recheckEvent = "recheck"
)

// subscriber is one socket. Each channel buffers one signal, so that bursts coalesce and senders never block.
type subscriber struct {
	changes  chan struct{}
	rechecks chan struct{}
}

// Hub routes events to this instance's sockets. It implements list.Notifier.
type Hub struct {
	topic *pubsub.Topic
	// stopped is closed when the instance shuts down.
	stopped chan struct{}

	mutex sync.RWMutex
	// subscribersByID holds each subscriber under the ids of its list, its user and the list's owner.
	subscribersByID map[uuid.UUID]map[*subscriber]struct{}
}

// NewHub returns a Hub that reaches other instances through redisURL while Run runs.
func NewHub(redisURL string, logger *slog.Logger) (*Hub, error) {
	hub := &Hub{stopped: make(chan struct{}), subscribersByID: map[uuid.UUID]map[*subscriber]struct{}{}}
	topic, err := pubsub.NewTopic(redisURL, redisChannel, hub.dispatchEvent, logger)
	if err != nil {
		return nil, err
	}
	hub.topic = topic
	return hub, nil
}

// Run exchanges events with the other instances until ctx is cancelled, and then closes every socket.
func (h *Hub) Run(ctx context.Context) error {
	defer close(h.stopped)
	return h.topic.Run(ctx)
}

// Close releases the connections to Redis.
func (h *Hub) Close() error {
	return h.topic.Close()
}

// NotifyListChanged makes the list's sockets announce a change.
func (h *Hub) NotifyListChanged(listID uuid.UUID) {
	h.topic.Publish(changedEvent + " " + listID.String())
}

// NotifyAccessChanged makes the list's sockets check their access, and those that keep it announce a change.
func (h *Hub) NotifyAccessChanged(listID uuid.UUID) {
	h.topic.Publish(recheckEvent + " " + listID.String())
}

// NotifySessionEnded makes the sockets of the user, and of the user's lists, check their access.
func (h *Hub) NotifySessionEnded(userID uuid.UUID) {
	h.topic.Publish(recheckEvent + " " + userID.String())
}

func (h *Hub) dispatchEvent(event string) {
	kind, idText, _ := strings.Cut(event, " ")
	id, err := uuid.Parse(idText)
	if err != nil {
		return
	}
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for target := range h.subscribersByID[id] {
		if kind == recheckEvent {
			sendSignal(target.rechecks)
		} else {
			sendSignal(target.changes)
		}
	}
}

func sendSignal(signals chan<- struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}

func (h *Hub) subscribe(ids ...uuid.UUID) (added *subscriber, unsubscribe func()) {
	added = &subscriber{changes: make(chan struct{}, 1), rechecks: make(chan struct{}, 1)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, id := range ids {
		if h.subscribersByID[id] == nil {
			h.subscribersByID[id] = map[*subscriber]struct{}{}
		}
		h.subscribersByID[id][added] = struct{}{}
	}
	return added, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		for _, id := range ids {
			delete(h.subscribersByID[id], added)
			if len(h.subscribersByID[id]) == 0 {
				delete(h.subscribersByID, id)
			}
		}
	}
}
