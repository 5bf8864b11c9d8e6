package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"punnet/server/internal/account"
	"punnet/server/internal/clock"
	"punnet/server/internal/locale"
	"punnet/server/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

var (
	codePattern          = regexp.MustCompile(`^[0-9]{6}$`)
	codeSeparatorPattern = regexp.MustCompile(`[\s\p{Z}-]`)
	emailRule            = ratelimit.Rule{Name: "codes_per_email", MaxCount: 5, Window: time.Hour, Error: ErrTooManyCodes}
)

// Mailer sends a plain-text e-mail.
type Mailer interface {
	Send(ctx context.Context, recipient, subject, body string) error
}

// Codes proves control of an e-mail address with one-time codes.
type Codes struct {
	Database *gorm.DB
	Clock    clock.Clock
	Limiter  *ratelimit.Limiter
	Mailer   Mailer
	// Secret keys the stored hashes.
	Secret []byte
	// MaxCodesPerClient limits the codes that one client address requests in an hour.
	MaxCodesPerClient int
}

type signInCode struct {
	EmailHash    []byte `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// Send e-mails a new code to emailInput, replacing any earlier one.
func (c *Codes) Send(ctx context.Context, emailInput, clientAddress string, language locale.Language) error {
	email, err := account.NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	emailHash := c.computeHash("email", email)
	clientRule := ratelimit.Rule{Name: "codes_per_client", MaxCount: c.MaxCodesPerClient, Window: time.Hour, Error: ErrTooManyClientRequests}
	if err := c.Limiter.Consume(ctx, clientRule, clientAddress); err != nil {
		return err
	}
	if err := c.Limiter.Consume(ctx, emailRule, string(emailHash)); err != nil {
		return err
	}

	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	// Sending comes first, so that a mail outage neither replaces a valid code nor uses up the limit.
	subject, body := composeCodeMessage(code, language)
	if err := c.Mailer.Send(ctx, email, subject, body); err != nil {
		return errors.Join(ErrMailUnavailable, err, c.Limiter.Refund(ctx, emailRule, string(emailHash)))
	}
	row := signInCode{EmailHash: emailHash, CodeHash: c.computeHash(email, code), ExpiresAt: c.Clock.Now().Add(codeLifetime)}
	return c.Database.WithContext(context.WithoutCancel(ctx)).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// Redeem uses up the code that was sent to emailInput, and returns the normalized address.
func (c *Codes) Redeem(ctx context.Context, emailInput, codeInput string) (string, error) {
	email, err := account.NormalizeEmail(emailInput)
	if err != nil {
		return "", err
	}
	code := codeSeparatorPattern.ReplaceAllString(codeInput, "")
	if !codePattern.MatchString(code) {
		return "", ErrMalformedCode
	}

	var row signInCode
	attempt := c.Database.WithContext(ctx).Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email_hash = ? AND expires_at > ? RETURNING *`, c.computeHash("email", email), c.Clock.Now()).Find(&row)
	switch {
	case attempt.Error != nil:
		return "", fmt.Errorf("count code attempt: %w", attempt.Error)
	case attempt.RowsAffected == 0:
		return "", ErrExpiredCode
	case row.AttemptCount > maxCodeAttempts:
		return "", ErrTooManyAttempts
	case !hmac.Equal(row.CodeHash, c.computeHash(email, code)):
		return "", ErrWrongCode
	}

	deletion := c.Database.WithContext(ctx).Exec("DELETE FROM sign_in_codes WHERE email_hash = ? AND code_hash = ?", row.EmailHash, row.CodeHash)
	if deletion.Error != nil {
		return "", fmt.Errorf("delete redeemed code: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return "", ErrExpiredCode
	}
	return email, nil
}

// DeleteExpired deletes the codes that can no longer be redeemed.
func (c *Codes) DeleteExpired(ctx context.Context) error {
	return c.Database.WithContext(ctx).Exec("DELETE FROM sign_in_codes WHERE expires_at <= ?", c.Clock.Now()).Error
}

func (c *Codes) computeHash(scope, value string) []byte {
	hash := hmac.New(sha256.New, c.Secret)
	hash.Write([]byte(scope + "\x00" + value))
	return hash.Sum(nil)
}
