package catalogue_test

import (
	"database/sql"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
	"ripline/server/internal/catalogue"
	"ripline/server/internal/database"
)

const insertPartSQL = ` INTO catalog_parts (name, type, kind, generation, series, attack, defense, stamina, rating_basis)
	VALUES (?, 'blade', 'Blade', 'X', 'Basic Line', 8, 3, 5, 'published')`

// fixture is a store and a second connection with SQLite's default settings, like the operator's console.
type fixture struct {
	*catalogue.Store
	t       *testing.T
	console *sql.DB
}

func newFixture(t *testing.T, partNames ...string) fixture {
	directory := t.TempDir()
	db, err := database.Open(t.Context(), database.GetPath(directory))
	require.NoError(t, err)
	t.Cleanup(func() { db.Close() })
	console, err := sql.Open("sqlite3", database.GetPath(directory))
	require.NoError(t, err)
	console.SetMaxOpenConns(1)
	t.Cleanup(func() { console.Close() })

	f := fixture{catalogue.NewStore(db, directory), t, console}
	for _, name := range partNames {
		f.executeSQL("INSERT"+insertPartSQL, name)
	}
	return f
}

func (f fixture) executeSQL(statement string, arguments ...any) {
	_, err := f.console.Exec(statement, arguments...)
	require.NoError(f.t, err)
}

func (f fixture) listParts(updatedAfter string) []api.CatalogPart {
	parts, err := f.ListParts(f.t.Context(), updatedAfter, "")
	require.NoError(f.t, err)
	return parts
}

func (f fixture) getGreatestUpdatedAt() string {
	greatest := ""
	for _, part := range f.listParts("") {
		greatest = max(greatest, part.UpdatedAt)
	}
	return greatest
}

func (f fixture) findPart(name string) api.CatalogPart {
	parts := f.listParts("")
	index := slices.IndexFunc(parts, func(part api.CatalogPart) bool { return part.Name == name && part.Generation == "X" })
	require.NotEqual(f.t, -1, index, name)
	return parts[index]
}

func TestEveryEditIsListedAfterGreatestUpdatedAt(t *testing.T) {
	for name, statement := range map[string]string{
		"update":                    "UPDATE catalog_parts SET attack = 9 WHERE name = 'First'",
		"update that sets the time": "UPDATE catalog_parts SET attack = 9, updated_at = '2001' WHERE name = 'Second'",
		"with recursive triggers":   "PRAGMA recursive_triggers = ON; UPDATE catalog_parts SET attack = 9 WHERE name = 'First'",
		"insert":                    "INSERT" + insertPartSQL,
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, "First")
			// While the catalogue's clock is ahead of the system's, every edit falls in the same millisecond.
			f.executeSQL("UPDATE catalogue_clock SET unix_ms = unixepoch('2099-01-01') * 1000")
			f.executeSQL("INSERT"+insertPartSQL, "Second")
			require.Equal(t, "2099-01-01T00:00:00.001Z", f.getGreatestUpdatedAt())

			f.executeSQL(statement, "Third")

			edited := f.listParts("2099-01-01T00:00:00.001Z")
			require.Len(t, edited, 1)
			assert.Equal(t, "2099-01-01T00:00:00.002Z", edited[0].UpdatedAt)
		})
	}
}

func TestInsertedPartGetsUUID(t *testing.T) {
	assert.Regexp(t, `^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-8[0-9a-f]{3}-[0-9a-f]{12}$`, newFixture(t, "First").findPart("First").ID)
}

func TestRetiredPartIsListedWithCanonicalTimestamp(t *testing.T) {
	f := newFixture(t, "First")

	f.executeSQL("UPDATE catalog_parts SET retired_at = '2027-01-09 21:30:00'")

	assert.Equal(t, new("2027-01-09T21:30:00.000Z"), f.findPart("First").RetiredAt)
}

func TestSchemaRefusesInvalidEdit(t *testing.T) {
	f := newFixture(t, "First", "Second")
	for statement, expectedMessage := range map[string]string{
		"DELETE FROM catalog_parts":                                            "retired_at",
		"UPDATE catalog_parts SET attack = 11":                                 "attack BETWEEN 0 AND 10",
		"UPDATE catalog_parts SET attack = 7.5":                                "INTEGER column",
		"UPDATE catalog_parts SET weight_g = '32,5'":                           "REAL column",
		"UPDATE catalog_parts SET type = 'Blade'":                              "type IN",
		"UPDATE catalog_parts SET retired_at = 'now'":                          "retired_at_is_date",
		"UPDATE catalog_parts SET id = '11111111-1111-4111-8111-111111111111'": "id cannot change",
		"UPDATE OR REPLACE catalog_parts SET name = ? WHERE name = 'Second'":   "another part",
		"INSERT OR REPLACE" + insertPartSQL:                                    "UPDATE it instead",
	} {
		_, err := f.console.Exec(statement, "First")
		assert.ErrorContains(t, err, expectedMessage, statement)
	}
}
