package catalogue_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
)

func newSeededFixture(t *testing.T, partNames ...string) fixture {
	f := newFixture(t, partNames...)
	require.NoError(t, f.Seed(t.Context()))
	return f
}

func (f fixture) listProductsByCode() map[string]api.Product {
	products, err := f.ListProducts(f.t.Context())
	require.NoError(f.t, err)
	productsByCode := map[string]api.Product{}
	for _, product := range products {
		productsByCode[product.Code] = product
	}
	return productsByCode
}

func TestSeedInsertsEveryPartAndProduct(t *testing.T) {
	f := newSeededFixture(t)

	products, topCount := f.listProductsByCode(), 0
	for _, product := range products {
		topCount += len(product.Tops)
	}
	assert.Equal(t, []int{1301, 302, 471}, []int{len(f.listParts("")), len(products), topCount})
}

func TestSeededPartHasStableIDAndEveryColumn(t *testing.T) {
	part := newSeededFixture(t).findPart("Aero Pegasus")

	assert.Equal(t, api.CatalogPart{
		ID: "1755cbe0-a044-5d8a-a2f9-4aedec3dd197", Name: "Aero Pegasus", Type: "blade", Kind: "Blade", Generation: "X",
		Series: "Unique Line", Aliases: []string{"エアロペガサス"}, Spin: new(api.CatalogPartSpinRight), Attack: 8, Defense: 3,
		Stamina: 4, WeightG: new(38.2), RatingBasis: "published", UpdatedAt: part.UpdatedAt,
	}, part)
}

func TestSeedMarksRandomBoosters(t *testing.T) {
	products := newSeededFixture(t).listProductsByCode()

	assert.True(t, products["BX-14"].IsRandomBooster)
	assert.False(t, products["BX-01"].IsRandomBooster)
}

func TestSecondSeedKeepsOperatorEdits(t *testing.T) {
	f := newSeededFixture(t)
	f.executeSQL(`UPDATE catalog_parts SET name = 'Renamed', attack = 1 WHERE name = 'Dran Sword';
		DELETE FROM product_tops WHERE product_code = 'BX-01'`)
	updatedAt := f.getGreatestUpdatedAt()

	require.NoError(t, f.Seed(t.Context()))

	assert.Empty(t, f.listParts(updatedAt))
	assert.NotContains(t, f.listProductsByCode(), "BX-01")
}

func TestSeedUsesPartThatOperatorAddedFirst(t *testing.T) {
	f := newSeededFixture(t, "Dran Sword")

	expectedIDs := []string{f.findPart("Dran Sword").ID, f.findPart("3-60").ID, f.findPart("Flat").ID}
	assert.Equal(t, []api.ProductTop{{Name: "Dran Sword 3-60F", PartIds: expectedIDs}}, f.listProductsByCode()["BX-01"].Tops)
	assert.Len(t, f.listParts(""), 1301)
}
