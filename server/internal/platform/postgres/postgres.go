// Package postgres opens and administers PostgreSQL databases.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const connectTimeout = 5 * time.Second

// errInvalidURL replaces the parser's error, which can quote the password.
var errInvalidURL = errors.New("DATABASE_URL is not a valid PostgreSQL connection URL")

// Open connects to databaseURL with a pool of at most maxConnections.
// Timestamps are scanned in UTC, and constraint violations become GORM's errors.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, errInvalidURL
	}
	config.ConnectTimeout = connectTimeout
	config.RuntimeParams["timezone"] = "UTC"
	// JIT compilation takes longer than any of Punnet's queries.
	config.RuntimeParams["jit"] = "off"

	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(registerUTCTimestamps))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(5 * time.Minute)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("cannot connect to PostgreSQL, check DATABASE_URL: %w", err), pool.Close())
	}
	return gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: pool}), &gorm.Config{
		// Callers log the returned errors; GORM's logger would add parameter values.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		DisableAutomaticPing:   true,
		NowFunc:                func() time.Time { return time.Now().UTC() },
	})
}

// Close closes the connection pool of database.
func Close(database *gorm.DB) error {
	pool, err := database.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

func registerUTCTimestamps(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
