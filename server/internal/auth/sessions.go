// Package auth signs users in and verifies their session tokens.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/clock"
)

const (
	// sessionIdleTimeout ends a session that goes unused; each use extends it.
	sessionIdleTimeout = 180 * 24 * time.Hour
	// sessionRenewalInterval bounds how often an extension is written.
	sessionRenewalInterval = 24 * time.Hour
)

// Session is an authenticated user on one device.
type Session struct {
	ID   uuid.UUID
	User account.User
}

// SignIn is the result of a successful sign-in.
type SignIn struct {
	Token string
	User  account.User
}

// Sessions issues, verifies and revokes session tokens.
type Sessions struct {
	database     *gorm.DB
	clock        clock.Clock
	secret       []byte
	endListeners []func(userID uuid.UUID)
}

// NewSessions returns a Sessions that signs tokens with secret.
func NewSessions(database *gorm.DB, clock clock.Clock, secret []byte) *Sessions {
	return &Sessions{database: database, clock: clock, secret: secret}
}

// Start creates a session for user. The token has no expiry of its own: the session's row decides.
func (s *Sessions) Start(ctx context.Context, user account.User) (SignIn, error) {
	sessionID, now := uuid.New(), s.clock.Now()
	err := s.database.WithContext(ctx).Exec(
		"INSERT INTO sessions (id, user_id, expires_at) VALUES (?, ?, ?)", sessionID, user.ID, now.Add(sessionIdleTimeout),
	).Error
	if err != nil {
		return SignIn{}, fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: user.ID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return SignIn{}, fmt.Errorf("sign session token: %w", err)
	}
	return SignIn{Token: token, User: user}, nil
}

// Authenticate returns the session that token names, or ErrNotSignedIn.
func (s *Sessions) Authenticate(ctx context.Context, token string) (Session, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return Session{}, ErrNotSignedIn
	}
	var row struct {
		account.User
		SessionExpiresAt time.Time
	}
	now := s.clock.Now()
	result := s.database.WithContext(ctx).Raw(`
		SELECT users.*, sessions.expires_at AS session_expires_at
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND sessions.expires_at > ?`, sessionID, now).Find(&row)
	if result.Error != nil {
		return Session{}, fmt.Errorf("find session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Session{}, ErrNotSignedIn
	}
	if renewedExpiry := now.Add(sessionIdleTimeout); renewedExpiry.Sub(row.SessionExpiresAt) > sessionRenewalInterval {
		err := s.database.WithContext(ctx).Exec("UPDATE sessions SET expires_at = ? WHERE id = ?", renewedExpiry, sessionID).Error
		if err != nil {
			return Session{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return Session{ID: sessionID, User: row.User}, nil
}

func (s *Sessions) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.secret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

// Revoke ends session.
func (s *Sessions) Revoke(ctx context.Context, session Session) error {
	if err := s.database.WithContext(ctx).Exec("DELETE FROM sessions WHERE id = ?", session.ID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.NotifyEnded(session.User.ID)
	return nil
}

// AddEndListener registers listener, at start-up, to run after one or more sessions of a user have ended.
func (s *Sessions) AddEndListener(listener func(userID uuid.UUID)) {
	s.endListeners = append(s.endListeners, listener)
}

// NotifyEnded runs the end listeners for userID.
func (s *Sessions) NotifyEnded(userID uuid.UUID) {
	for _, listener := range s.endListeners {
		listener(userID)
	}
}

// DeleteExpired deletes the sessions that passed their idle timeout.
func (s *Sessions) DeleteExpired(ctx context.Context) error {
	return s.database.WithContext(ctx).Exec("DELETE FROM sessions WHERE expires_at <= ?", s.clock.Now()).Error
}
