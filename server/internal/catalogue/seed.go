package catalogue

import (
	"context"
	_ "embed"
	"encoding/csv"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ripline/server/api"
)

const (
	seedBatchSize = 200
	// productGeneration is the generation of every part that stock-combos.csv names.
	productGeneration = "X"
)

var (
	//go:embed data/parts.csv
	partsCSV string
	//go:embed data/stock-combos.csv
	stockCombosCSV string

	// partNamespace must never change: players' collections refer to the ids that are derived from it.
	partNamespace = uuid.MustParse("5c0f6f0e-7d3b-4c59-9a47-2e8b1d6a90f3")
)

type partKey struct {
	generation string
	partType   api.PartType
	name       string
}

type seededProductTop struct {
	ProductCode string
	Name        string
}

// Seed inserts the bundled parts and products that the database has never held. It changes no existing row.
func (store *Store) Seed(ctx context.Context) error {
	return store.database.Write(ctx, func(tx *gorm.DB) error {
		partIDs, err := seedParts(tx)
		if err != nil {
			return fmt.Errorf("seed parts: %w", err)
		}
		if err := seedProductTops(tx, partIDs); err != nil {
			return fmt.Errorf("seed products: %w", err)
		}
		return nil
	})
}

// seedParts returns the stored id of every bundled part. A part is already stored when its id is (the operator may
// have renamed it) or when its key is (the operator added it before it was bundled).
func seedParts(tx *gorm.DB) (map[partKey]string, error) {
	var storedParts []catalogPart
	if err := tx.Select("id, generation, type, name").Find(&storedParts).Error; err != nil {
		return nil, err
	}
	partIDs, isIDStored := map[partKey]string{}, map[string]bool{}
	for _, part := range storedParts {
		partIDs[part.getKey()] = part.ID
		isIDStored[part.ID] = true
	}

	rows, err := parseCSV(partsCSV)
	if err != nil {
		return nil, err
	}
	var newParts []catalogPart
	for _, row := range rows {
		part, err := parsePart(row)
		if err != nil {
			return nil, fmt.Errorf("part %q: %w", row["name"], err)
		}
		if partIDs[part.getKey()] != "" {
			continue
		}
		partIDs[part.getKey()] = part.ID
		if !isIDStored[part.ID] {
			newParts = append(newParts, part)
		}
	}
	return partIDs, tx.CreateInBatches(newParts, seedBatchSize).Error
}

func seedProductTops(tx *gorm.DB, partIDs map[partKey]string) error {
	var seededKeys []seededProductTop
	if err := tx.Find(&seededKeys).Error; err != nil {
		return err
	}
	isSeeded := map[seededProductTop]bool{}
	for _, key := range seededKeys {
		isSeeded[key] = true
	}

	rows, err := parseCSV(stockCombosCSV)
	if err != nil {
		return err
	}
	var newKeys []seededProductTop
	var newTops []productTop
	for _, row := range rows {
		if key := (seededProductTop{row["product_code"], row["product_name"]}); !isSeeded[key] {
			newKeys = append(newKeys, key)
			newTops = append(newTops, parseProductTop(row, partIDs))
		}
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(newTops, seedBatchSize).Error; err != nil {
		return err
	}
	return tx.CreateInBatches(newKeys, seedBatchSize).Error
}

func (row catalogPart) getKey() partKey {
	return partKey{row.Generation, row.Type, row.Name}
}

func parsePart(row map[string]string) (catalogPart, error) {
	part := catalogPart{
		ID:          uuid.NewSHA1(partNamespace, []byte(row["generation"]+"/"+row["type"]+"/"+row["name"])).String(),
		Name:        row["name"],
		Type:        api.PartType(row["type"]),
		Kind:        row["kind"],
		Generation:  row["generation"],
		Series:      row["series"],
		Code:        row["code"],
		Aliases:     row["aliases"],
		RatingBasis: api.CatalogPartRatingBasis(row["rating_basis"]),
	}
	var attackErr, defenseErr, staminaErr, weightErr error
	part.Attack, attackErr = strconv.Atoi(row["attack"])
	part.Defense, defenseErr = strconv.Atoi(row["defense"])
	part.Stamina, staminaErr = strconv.Atoi(row["stamina"])
	if row["weight_g"] != "" {
		part.WeightG = new(float64)
		*part.WeightG, weightErr = strconv.ParseFloat(row["weight_g"], 64)
	}
	if row["spin"] != "" {
		part.Spin = new(api.CatalogPartSpin(row["spin"]))
	}
	return part, errors.Join(attackErr, defenseErr, staminaErr, weightErr)
}

// parseProductTop gives an unknown part name the empty id, which the foreign key refuses.
func parseProductTop(row map[string]string, partIDs map[partKey]string) productTop {
	findPartID := func(partType api.PartType) *string {
		name := row[string(partType)]
		if name == "" {
			return nil
		}
		return new(partIDs[partKey{productGeneration, partType, name}])
	}
	return productTop{
		ProductCode:     row["product_code"],
		Name:            row["product_name"],
		IsRandomBooster: strings.Contains(row["product_name"], "Random Booster"),
		BladeID:         findPartID(api.PartTypeBlade),
		OtherID:         findPartID(api.PartTypeOther),
		RatchetID:       findPartID(api.PartTypeRatchet),
		BitID:           findPartID(api.PartTypeBit),
	}
}

// parseCSV returns the rows of text, each keyed by the column names of the header row.
func parseCSV(text string) ([]map[string]string, error) {
	lines, err := csv.NewReader(strings.NewReader(text)).ReadAll()
	if err != nil {
		return nil, err
	}
	rows := make([]map[string]string, len(lines)-1)
	for rowIndex, values := range lines[1:] {
		rows[rowIndex] = map[string]string{}
		for columnIndex, columnName := range lines[0] {
			rows[rowIndex][columnName] = values[columnIndex]
		}
	}
	return rows, nil
}
