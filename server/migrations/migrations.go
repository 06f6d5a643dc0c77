// Package migrations embeds the versioned SQL schema, in goose format.
package migrations

import "embed"

// Files holds one SQL file per migration.
//
//go:embed *.sql
var Files embed.FS
