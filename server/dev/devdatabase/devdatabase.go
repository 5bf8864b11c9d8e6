// Package devdatabase creates and drops the databases that development and tests use.
package devdatabase

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"punnet/server/internal/platform/postgres"
)

// DefaultURL names a database on the local server, reached as the operating system's user.
const DefaultURL = "postgres:///punnet_dev"

const unknownDatabaseErrorCode = "3D000"

// GetURL returns DATABASE_URL, or DefaultURL when it is not set.
func GetURL() string {
	if databaseURL := os.Getenv("DATABASE_URL"); databaseURL != "" {
		return databaseURL
	}
	return DefaultURL
}

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	database, err := postgres.Open(ctx, databaseURL, 1)
	if err == nil {
		return postgres.Close(database)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != unknownDatabaseErrorCode {
		return err
	}
	return executeOnServer(ctx, databaseURL, "CREATE DATABASE %s")
}

// CreateTemporary creates an empty database on the server of GetURL and returns its URL.
func CreateTemporary(ctx context.Context) (string, error) {
	parsedURL, err := url.Parse(GetURL())
	if err != nil {
		return "", errors.New("DATABASE_URL is not a URL")
	}
	parsedURL.Path = "/punnet_tmp_" + strings.ToLower(rand.Text())
	return parsedURL.String(), CreateIfMissing(ctx, parsedURL.String())
}

// Drop deletes the database that databaseURL names and ends its connections.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeOnServer runs statementFormat, with the database's quoted name for %s,
// while connected to the maintenance database of the same server.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL, check DATABASE_URL: %w", err)
	}
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf("%s failed, the role in DATABASE_URL needs CREATEDB: %w", statement, err)
	}
	return errors.Join(err, connection.Close(ctx))
}
