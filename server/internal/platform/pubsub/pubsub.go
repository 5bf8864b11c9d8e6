// Package pubsub broadcasts short messages to every server instance through Redis.
//
// Delivery to other instances is best effort. Delivery within the instance
// does not involve Redis, so one instance works while Redis is down.
package pubsub

import (
	"context"
	"errors"
	"log/slog"
	"strings"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// maxQueuedMessageCount bounds the messages that wait for a slow or stopped Redis.
const maxQueuedMessageCount = 1024

// errInvalidURL replaces the parser's error, which can quote the password.
var errInvalidURL = errors.New("REDIS_URL is not a valid Redis connection URL")

// Topic is one Redis channel with one local handler.
type Topic struct {
	client        *redis.Client
	channel       string
	instanceID    string
	handleMessage func(message string)
	queue         chan string
	logger        *slog.Logger
}

// NewTopic returns a Topic without connecting. handleMessage receives the
// messages of every instance, this one included, and must not block.
func NewTopic(redisURL, channel string, handleMessage func(message string), logger *slog.Logger) (*Topic, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, errInvalidURL
	}
	return &Topic{
		client:        redis.NewClient(options),
		channel:       channel,
		instanceID:    uuid.NewString(),
		handleMessage: handleMessage,
		queue:         make(chan string, maxQueuedMessageCount),
		logger:        logger,
	}, nil
}

// Publish delivers message locally and queues it for the other instances. It never waits for Redis.
func (t *Topic) Publish(message string) {
	t.handleMessage(message)
	select {
	case t.queue <- t.instanceID + " " + message:
	default:
	}
}

// Run exchanges messages with Redis, reconnecting as needed, until ctx is cancelled.
func (t *Topic) Run(ctx context.Context) error {
	subscription := t.client.Subscribe(ctx, t.channel)
	defer func() { _ = subscription.Close() }()
	go t.receiveMessages(subscription.Channel())

	isFailing := false
	for {
		select {
		case <-ctx.Done():
			return nil
		case payload := <-t.queue:
			err := t.client.Publish(ctx, t.channel, payload).Err()
			if err != nil && !isFailing && ctx.Err() == nil {
				t.logger.Warn("cannot publish to Redis; other instances miss live updates", "error", err)
			}
			isFailing = err != nil
		}
	}
}

func (t *Topic) receiveMessages(messages <-chan *redis.Message) {
	for received := range messages {
		if senderID, message, _ := strings.Cut(received.Payload, " "); senderID != t.instanceID {
			t.handleMessage(message)
		}
	}
}

// Close releases the connections to Redis.
func (t *Topic) Close() error {
	return t.client.Close()
}
