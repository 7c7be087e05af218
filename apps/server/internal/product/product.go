// Package product serves packaged foods by barcode, from labels that users share and from Open Food Facts.
package product

import (
	"cmp"
	"math"
	"slices"

	"cumbre.app/server/internal/api"
)

const (
	maxKcalPer100       = 900
	maxMacroGramsPer100 = 100
)

// IsPlausible reports whether 100 g of a food can have these values.
func IsPlausible(per100 api.Macros) bool {
	// Labels round each value, so the sum for a real food can pass 100 g by a fraction of a gram.
	macroGrams := max(math.Round(per100.ProteinG+per100.CarbsG+per100.FatG), per100.ProteinG, per100.CarbsG, per100.FatG)
	return min(per100.Kcal, per100.ProteinG, per100.CarbsG, per100.FatG) >= 0 &&
		per100.Kcal <= maxKcalPer100 && macroGrams <= maxMacroGramsPer100
}

// mergeProducts keeps the values of first, fills its gaps from second, and keeps the warnings of both.
func mergeProducts(first, second api.Product) api.Product {
	merged := first
	merged.Name = cmp.Or(first.Name, second.Name)
	merged.Per100 = cmp.Or(first.Per100, second.Per100)
	merged.ServingG = cmp.Or(first.ServingG, second.ServingG)
	merged.Allergens = *uniteLists(&first.Allergens, &second.Allergens)
	merged.Traces = uniteLists(first.Traces, second.Traces)
	merged.UnsuitableDiets = uniteLists(first.UnsuitableDiets, second.UnsuitableDiets)
	return merged
}

// uniteLists returns the sorted distinct items of optional lists. The result encodes as an array, never as null.
func uniteLists[Item cmp.Ordered](lists ...*[]Item) *[]Item {
	items := []Item{}
	for _, list := range lists {
		if list != nil {
			items = append(items, *list...)
		}
	}
	slices.Sort(items)
	return new(slices.Compact(items))
}
