// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minJWTSecretBytes     = 32
	minOperatorTokenBytes = 16
)

// The values of RIPLINE_SMTP_TLS.
const (
	TLSModeStartTLS = "starttls"
	TLSModeImplicit = "tls"
	TLSModeNone     = "none"
)

// Storage holds the settings that the backup and restore commands share with the server.
type Storage struct {
	DataDirectory string `env:"RIPLINE_DATA_DIRECTORY" envDefault:"data"`
}

// SMTP holds the settings of the mail relay. An empty Host disables password reset.
type SMTP struct {
	Host     string `env:"RIPLINE_SMTP_HOST"`
	Port     uint16 `env:"RIPLINE_SMTP_PORT" envDefault:"587"`
	Username string `env:"RIPLINE_SMTP_USERNAME"`
	Password string `env:"RIPLINE_SMTP_PASSWORD"`
	From     string `env:"RIPLINE_SMTP_FROM"`
	TLSMode  string `env:"RIPLINE_SMTP_TLS" envDefault:"starttls"`
}

// Config holds every setting of the server.
type Config struct {
	Storage
	Address        string   `env:"RIPLINE_ADDRESS" envDefault:"127.0.0.1:8080"`
	JWTSecret      string   `env:"RIPLINE_JWT_SECRET"`
	PublicURL      string   `env:"RIPLINE_PUBLIC_URL"`
	OperatorToken  string   `env:"RIPLINE_OPERATOR_TOKEN"`
	TrustedProxies []string `env:"RIPLINE_TRUSTED_PROXIES"`
	AllowedOrigins []string `env:"RIPLINE_ALLOWED_ORIGINS"`
	SMTP           SMTP
}

// LoadStorage reads the storage settings from environment, a list of NAME=value entries.
func LoadStorage(environment []string) (Storage, error) {
	return env.ParseAsWithOptions[Storage](env.Options{Environment: env.ToMap(environment)})
}

// Load reads and validates every setting from environment, a list of NAME=value entries.
func Load(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		// Every other setting is text, which cannot fail to parse.
		return Config{}, fmt.Errorf("RIPLINE_SMTP_PORT must be a port number: %w", err)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.TrustedProxies = trimEntries(config.TrustedProxies)
	config.AllowedOrigins = trimEntries(config.AllowedOrigins)
	return config, errors.Join(config.validate(), config.SMTP.validate())
}

func (config Config) validate() error {
	if len(config.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("RIPLINE_JWT_SECRET must have at least %d bytes, got %d", minJWTSecretBytes, len(config.JWTSecret))
	}
	if length := len(config.OperatorToken); length > 0 && length < minOperatorTokenBytes {
		return fmt.Errorf("RIPLINE_OPERATOR_TOKEN must have at least %d bytes, got %d", minOperatorTokenBytes, length)
	}
	if config.PublicURL != "" && GetOrigin(config.PublicURL) == "" {
		return fmt.Errorf("RIPLINE_PUBLIC_URL must be an http or https URL, got %q", config.PublicURL)
	}
	for _, origin := range config.AllowedOrigins {
		if GetOrigin(origin) != origin {
			return fmt.Errorf("RIPLINE_ALLOWED_ORIGINS must list origins such as https://example.com, got %q", origin)
		}
	}
	return nil
}

func (smtp SMTP) validate() error {
	if !slices.Contains([]string{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}, smtp.TLSMode) {
		return fmt.Errorf("RIPLINE_SMTP_TLS must be starttls, tls or none, got %q", smtp.TLSMode)
	}
	if _, err := mail.ParseAddress(smtp.From); smtp.Host != "" && err != nil {
		return fmt.Errorf("RIPLINE_SMTP_FROM must be an e-mail address when RIPLINE_SMTP_HOST is set, got %q", smtp.From)
	}
	return nil
}

// GetOrigin returns the scheme and host of an http or https URL, or "" for any other text.
func GetOrigin(rawURL string) string {
	parsed, err := url.Parse(rawURL)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return ""
	}
	return parsed.Scheme + "://" + parsed.Host
}

func trimEntries(entries []string) []string {
	var trimmed []string
	for _, entry := range entries {
		if entry = strings.TrimSpace(entry); entry != "" {
			trimmed = append(trimmed, entry)
		}
	}
	return trimmed
}
