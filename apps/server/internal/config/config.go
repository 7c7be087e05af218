// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds the settings of the HTTP server. docs/deployment.md describes each one.
type Config struct {
	DatabaseURL    string         `env:"DATABASE_URL,required,notEmpty"`
	HTTPAddress    string         `env:"HTTP_ADDRESS" envDefault:":8080"`
	AuthSecret     string         `env:"AUTH_SECRET,required,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	// SignInLimitPerAddress is the number of sign-in requests that one client address may make per hour.
	SignInLimitPerAddress int    `env:"SIGN_IN_LIMIT_PER_ADDRESS" envDefault:"120"`
	MediaDirectory        string `env:"MEDIA_DIRECTORY,required,notEmpty"`
	// FoodModelPath is optional. Without it, the server recognises no photos.
	FoodModelPath string `env:"FOOD_MODEL_PATH"`
	// CoachModelURL and CoachModelName select an optional self-hosted language model. docs/coach.md describes them.
	CoachModelURL  string `env:"COACH_MODEL_URL"`
	CoachModelName string `env:"COACH_MODEL_NAME"`
}

// Parse reads a Config from environment. It fails on a missing or unsafe value, and names the variable.
func Parse(environment map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	if len(cfg.AuthSecret) < minSecretLength {
		return Config{}, fmt.Errorf("AUTH_SECRET has %d bytes, expected at least %d", len(cfg.AuthSecret), minSecretLength)
	}
	if cfg.SignInLimitPerAddress < 1 {
		return Config{}, fmt.Errorf("SIGN_IN_LIMIT_PER_ADDRESS is %d, expected at least 1", cfg.SignInLimitPerAddress)
	}
	return cfg, nil
}
