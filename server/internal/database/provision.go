package database

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"github.com/jackc/pgx/v5"
)

const maintenanceDatabaseName = "postgres"

// ReplaceName returns the URL of the database called name on the server of databaseURL.
func ReplaceName(databaseURL, name string) (string, error) {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil || parsedURL.Scheme == "" {
		// The parser's error is omitted because it quotes the password.
		return "", errors.New("parse database URL: expected postgres://user:password@host:port/database")
	}
	parsedURL.Path = "/" + name
	return parsedURL.String(), nil
}

// ConnectToServer connects to the maintenance database on the server of databaseURL.
func ConnectToServer(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	config.Database = maintenanceDatabaseName
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return connection, nil
}

// Exists reports whether server has a database called name.
func Exists(ctx context.Context, server *pgx.Conn, name string) (bool, error) {
	var exists bool
	const query = "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)"
	if err := server.QueryRow(ctx, query, name).Scan(&exists); err != nil {
		return false, fmt.Errorf("find database %q: %w", name, err)
	}
	return exists, nil
}

// CreateIfMissing creates the database of databaseURL unless it exists. The role needs CREATEDB.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	return runOnServer(ctx, databaseURL, func(server *pgx.Conn, name string) error {
		if exists, err := Exists(ctx, server, name); err != nil || exists {
			return err
		}
		statement := "CREATE DATABASE " + pgx.Identifier{name}.Sanitize() + " ENCODING 'UTF8' TEMPLATE template0"
		if _, err := server.Exec(ctx, statement); err != nil {
			return fmt.Errorf("create database %q: %w", name, err)
		}
		return nil
	})
}

// Drop ends this role's connections to the database of databaseURL, and drops it if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return runOnServer(ctx, databaseURL, func(server *pgx.Conn, name string) error {
		// DROP DATABASE WITH (FORCE) fails for a non-superuser while an autovacuum worker is connected.
		const query = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user"
		if _, err := server.Exec(ctx, query, name); err != nil {
			return fmt.Errorf("end connections to database %q: %w", name, err)
		}
		if _, err := server.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()); err != nil {
			return fmt.Errorf("drop database %q: %w", name, err)
		}
		return nil
	})
}

func runOnServer(ctx context.Context, databaseURL string, run func(server *pgx.Conn, name string) error) error {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return err
	}
	server, err := ConnectToServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	return errors.Join(run(server, config.Database), server.Close(ctx))
}
