package photo

import (
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/product"
)

func mustParseDishTable(t *testing.T) dishTable {
	t.Helper()
	table, err := parseDishTable()
	if err != nil {
		t.Fatal(err)
	}
	return table
}

func TestDishTableMapsAtLeast300LabelsOnceEach(t *testing.T) {
	var labels []string
	for _, row := range mustParseDishTable(t) {
		labels = append(labels, row.ModelLabels...)
	}

	distinctCount := len(slices.Compact(slices.Sorted(slices.Values(labels))))

	if distinctCount < 300 || distinctCount != len(labels) {
		t.Errorf("%d labels of which %d are distinct, expected at least 300 and no repeat", len(labels), distinctCount)
	}
}

func TestEveryDishIsComplete(t *testing.T) {
	for _, row := range mustParseDishTable(t) {
		hasInvalidAllergen := slices.ContainsFunc(row.Allergens, func(allergen api.Allergen) bool { return !allergen.Valid() })
		if row.Label == "" || row.LabelEs == "" || row.KcalPerServing <= 0 || !product.IsPlausible(row.Per100) ||
			!row.StrictestDiet.Valid() || hasInvalidAllergen {
			t.Errorf("dish %+v has a missing or invalid field", row)
		}
	}
}

func TestRankCandidatesSumsSiblingLabelsAndKeepsTheBestThree(t *testing.T) {
	newDish := func(name string, labels ...string) dish {
		return dish{DishCandidate: api.DishCandidate{Label: name}, ModelLabels: labels}
	}
	table := dishTable{newDish("Flan", "a"), newDish("Paella", "b"), newDish("Pizza", "c", "d"), newDish("Sushi", "e")}
	if err := table.bindLabels([]string{"a", "b", "c", "d", "e", "not in the table"}); err != nil {
		t.Fatal(err)
	}

	actual := table.rankCandidates([]float32{0.05, 0.3, 0.2, 0.2, 0.1, 0.15})

	expected := []api.DishCandidate{{Label: "Pizza", Confidence: 0.4}, {Label: "Paella", Confidence: 0.3}, {Label: "Sushi", Confidence: 0.1}}
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("(-expected +actual):\n%s", difference)
	}
}
