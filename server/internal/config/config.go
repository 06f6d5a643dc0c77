// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minJWTSecretBytes = 32
	// minConnectionCount leaves a connection for requests while an export holds one.
	minConnectionCount = 2
)

// Database is the configuration that every command needs.
type Database struct {
	URL                string `env:"DATABASE_URL,notEmpty"`
	MaxConnectionCount int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Server is the configuration of `pinion serve`.
type Server struct {
	Database      Database
	JWTSecret     string `env:"JWT_SECRET,notEmpty"`
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	// TrustedProxies holds the IP addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase reads and validates the database configuration.
func LoadDatabase() (Database, error) {
	database, err := env.ParseAs[Database]()
	if err != nil {
		return Database{}, err
	}
	return database, database.validate()
}

// LoadServer reads and validates the server configuration.
func LoadServer() (Server, error) {
	server, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	for index, proxy := range server.TrustedProxies {
		server.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return server, server.validate()
}

func (d Database) validate() error {
	if d.MaxConnectionCount < minConnectionCount {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d, minimum is %d", d.MaxConnectionCount, minConnectionCount)
	}
	return nil
}

func (s Server) validate() error {
	errs := []error{s.Database.validate()}
	if len(s.JWTSecret) < minJWTSecretBytes {
		errs = append(errs, fmt.Errorf("JWT_SECRET has %d bytes, minimum is %d", len(s.JWTSecret), minJWTSecretBytes))
	}
	if _, _, err := net.SplitHostPort(s.ListenAddress); err != nil {
		errs = append(errs, fmt.Errorf("LISTEN_ADDRESS %q is not host:port", s.ListenAddress))
	}
	for _, proxy := range s.TrustedProxies {
		_, addressErr := netip.ParseAddr(proxy)
		_, prefixErr := netip.ParsePrefix(proxy)
		if addressErr != nil && prefixErr != nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES entry %q is not an IP address or CIDR range", proxy))
		}
	}
	return errors.Join(errs...)
}
