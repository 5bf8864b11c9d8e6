// Package migrations applies the numbered SQL files of this directory in order.
package migrations

import (
	"context"
	"embed"
	"fmt"
	"strings"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

// Files holds the migrations, named NNNN_description.sql.
//
//go:embed *.sql
var Files embed.FS

// advisoryLockID is an arbitrary key that serializes instances which start together.
const advisoryLockID = 7_866_380_001

// Apply runs the pending migrations in one transaction.
func Apply(ctx context.Context, database *gorm.DB) error {
	migrations, err := loadMigrations()
	if err != nil {
		return err
	}
	return database.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", advisoryLockID).Error; err != nil {
			return fmt.Errorf("lock migrations: %w", err)
		}
		return gormigrate.New(tx, gormigrate.DefaultOptions, migrations).Migrate()
	})
}

func loadMigrations() ([]*gormigrate.Migration, error) {
	entries, err := Files.ReadDir(".")
	if err != nil {
		return nil, fmt.Errorf("list migrations: %w", err)
	}
	migrations := make([]*gormigrate.Migration, len(entries))
	for index, entry := range entries {
		migrations[index] = &gormigrate.Migration{
			ID:      strings.TrimSuffix(entry.Name(), ".sql"),
			Migrate: func(tx *gorm.DB) error { return executeFile(tx, entry.Name()) },
		}
	}
	return migrations, nil
}

func executeFile(tx *gorm.DB, fileName string) error {
	statements, err := Files.ReadFile(fileName)
	if err != nil {
		return fmt.Errorf("read migration %s: %w", fileName, err)
	}
	if err := tx.Exec(string(statements)).Error; err != nil {
		return fmt.Errorf("apply migration %s: %w", fileName, err)
	}
	return nil
}
