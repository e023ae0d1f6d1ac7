// Package catalogue stores the parts, the boxed products and the part photos.
package catalogue

import (
	"context"
	"errors"
	"path/filepath"
	"strings"

	"gorm.io/gorm"

	"ripline/server/api"
	"ripline/server/internal/database"
)

// ErrNotFound reports an unknown part or image.
var ErrNotFound = errors.New("no such part or image")

// Store reads and writes the catalogue. It caches nothing, so an edit in the sqlite3 console is served at once.
type Store struct {
	database       *database.Database
	imageDirectory string
}

type catalogPart struct {
	ID            string
	Name          string
	Type          api.PartType
	Kind          string
	Generation    string
	Series        string
	Code          string
	Aliases       string
	Spin          *api.CatalogPartSpin
	Attack        int
	Defense       int
	Stamina       int
	WeightG       *float64
	RatingBasis   api.CatalogPartRatingBasis
	ImageFileName string
	RetiredAt     *string
	UpdatedAt     string
}

type productTop struct {
	ProductCode     string
	Name            string
	IsRandomBooster bool
	BladeID         *string
	OtherID         *string
	RatchetID       *string
	BitID           *string
}

// NewStore returns a Store that keeps its images below dataDirectory.
func NewStore(database *database.Database, dataDirectory string) *Store {
	return &Store{database: database, imageDirectory: filepath.Join(dataDirectory, "images")}
}

// ListParts returns the parts whose updatedAt is greater than updatedAfter, a canonical timestamp or "" for all parts.
// Image URLs start with imageBaseURL.
func (store *Store) ListParts(ctx context.Context, updatedAfter, imageBaseURL string) ([]api.CatalogPart, error) {
	var rows []catalogPart
	err := selectParts(store.database.Query(ctx)).Order("updated_at").Find(&rows, "updated_at > ?", updatedAfter).Error
	if err != nil {
		return nil, err
	}
	parts := make([]api.CatalogPart, len(rows))
	for index, row := range rows {
		parts[index] = row.toAPI(imageBaseURL)
	}
	return parts, nil
}

// ListProducts returns every product, ordered by code.
func (store *Store) ListProducts(ctx context.Context) ([]api.Product, error) {
	var tops []productTop
	if err := store.database.Query(ctx).Order("product_code, name").Find(&tops).Error; err != nil {
		return nil, err
	}
	products := []api.Product{}
	for index, top := range tops {
		if index == 0 || top.ProductCode != tops[index-1].ProductCode {
			products = append(products, api.Product{Code: top.ProductCode})
		}
		product := &products[len(products)-1]
		product.IsRandomBooster = product.IsRandomBooster || top.IsRandomBooster
		product.Tops = append(product.Tops, top.toAPI())
	}
	return products, nil
}

// selectParts selects every column. It converts retired_at, which the operator may write in any form that SQLite reads.
func selectParts(query *gorm.DB) *gorm.DB {
	return query.Select(`id, name, type, kind, generation, series, code, aliases, spin, attack, defense, stamina,
		weight_g, rating_basis, image_file_name, updated_at, strftime('%Y-%m-%dT%H:%M:%fZ', retired_at) AS retired_at`)
}

func (row catalogPart) toAPI(imageBaseURL string) api.CatalogPart {
	part := api.CatalogPart{
		ID:          row.ID,
		Name:        row.Name,
		Type:        row.Type,
		Kind:        row.Kind,
		Generation:  row.Generation,
		Series:      row.Series,
		Code:        row.Code,
		Aliases:     []string{},
		Spin:        row.Spin,
		Attack:      row.Attack,
		Defense:     row.Defense,
		Stamina:     row.Stamina,
		WeightG:     row.WeightG,
		RatingBasis: row.RatingBasis,
		RetiredAt:   row.RetiredAt,
		UpdatedAt:   row.UpdatedAt,
	}
	for alias := range strings.SplitSeq(row.Aliases, "|") {
		if alias = strings.TrimSpace(alias); alias != "" {
			part.Aliases = append(part.Aliases, alias)
		}
	}
	if row.ImageFileName != "" {
		part.ImageURL = imageBaseURL + row.ImageFileName
	}
	return part
}

func (row productTop) toAPI() api.ProductTop {
	top := api.ProductTop{Name: row.Name}
	for _, partID := range []*string{row.BladeID, row.OtherID, row.RatchetID, row.BitID} {
		if partID != nil {
			top.PartIds = append(top.PartIds, *partID)
		}
	}
	return top
}
