package application

import (
	"fmt"

	"github.com/caarlos0/env/v11"

	"punnet/server/internal/instacart/platformapi"
)

const minTokenSecretLength = 32

// DatabaseConfig holds the settings of the commands that need PostgreSQL only.
type DatabaseConfig struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Config holds every setting of the API and the worker.
type Config struct {
	DatabaseConfig
	RedisURL          string   `env:"REDIS_URL,notEmpty"`
	SMTPURL           string   `env:"SMTP_URL,notEmpty"`
	MailFrom          string   `env:"MAIL_FROM,notEmpty"`
	TokenSecret       string   `env:"TOKEN_SECRET,notEmpty"`
	TrustedProxies    []string `env:"TRUSTED_PROXIES"`
	MaxCodesPerClient int      `env:"MAX_CODES_PER_CLIENT" envDefault:"30"`

	Identity  IdentityConfig
	Recipe    RecipeConfig
	Instacart platformapi.Client
}

// LoadConfig reads Config from the environment. Its error names each missing setting.
func LoadConfig() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	if len(config.TokenSecret) < minTokenSecretLength {
		return Config{}, fmt.Errorf("TOKEN_SECRET has %d characters, expected at least %d", len(config.TokenSecret), minTokenSecretLength)
	}
	return config, nil
}
