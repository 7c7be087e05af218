package openfoodfacts

import (
	"cmp"
	"html"
	"math"
	"strconv"
	"strings"
	"unicode"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/product"
)

// Limits of the Product schema in openapi.yaml.
const (
	maxNameLength = 200
	maxTextLength = 10000
	minGrams      = 0.1
	maxServingG   = 5000
	maxPackageG   = 100000
)

const kilojoulesPerKcal = 4.184

// SkipCause says why a row was not imported.
type SkipCause string

// The causes for skipping a row.
const (
	MalformedRow     SkipCause = "malformed row"
	InvalidBarcode   SkipCause = "invalid barcode"
	InvalidNumber    SkipCause = "nutrient is not a number"
	ImpossibleValues SkipCause = "impossible values"
	NoUsableData     SkipCause = "no nutrition, allergens or ingredients"
)

// convertRecord keeps a product without nutrition values if it can still warn of an allergen.
func convertRecord(r *record) (api.Product, SkipCause) {
	barcode, isValid := product.NormalizeBarcode(string(r.Code))
	if !isValid {
		return api.Product{}, InvalidBarcode
	}
	per100, cause := parsePer100(r)
	if cause != "" {
		return api.Product{}, cause
	}
	if per100 == nil && r.IngredientsText == "" && len(r.AllergenTags)+len(r.TraceTags) == 0 {
		return api.Product{}, NoUsableData
	}
	allergens, allergensText := parseAllergenTags(r.AllergenTags)
	traces, tracesText := parseAllergenTags(r.TraceTags)
	suitableDiets, unsuitableDiets := parseDietTags(r.AnalysisTags)
	brand, _, _ := strings.Cut(string(r.Brands), ",")
	return api.Product{
		Barcode:   barcode,
		Name:      cleanText(string(cmp.Or(r.Name, r.NameEs, r.NameEn)), maxNameLength),
		Brand:     omitEmpty(cleanText(brand, maxNameLength)),
		Source:    api.ProductSourceOpenFoodFacts,
		Per100:    per100,
		ServingG:  parseGrams(r.ServingQuantity, maxServingG),
		PackageG:  parseGrams(r.ProductQuantity, maxPackageG),
		Allergens: allergens,
		Traces:    &traces,
		// A tag without a code could be any allergen, in a language that the app cannot read.
		HasAllergenData: new(len(r.AllergenTags) > 0 && allergensText == "" && tracesText == ""),
		AllergensText:   omitEmpty(cleanText(allergensText, maxTextLength)),
		TracesText:      omitEmpty(cleanText(tracesText, maxTextLength)),
		// Underscores mark the allergens in the export's ingredient lists.
		IngredientsText: omitEmpty(cleanText(strings.ReplaceAll(string(r.IngredientsText), "_", ""), maxTextLength)),
		SuitableDiets:   suitableDiets,
		UnsuitableDiets: unsuitableDiets,
	}, ""
}

// parsePer100 returns nil unless the record has the energy and all three macronutrients.
func parsePer100(r *record) (*api.Macros, SkipCause) {
	energy, unitsPerKcal := r.getNutrient("energy-kcal"), 1.0
	if energy == "" {
		energy, unitsPerKcal = cmp.Or(r.getNutrient("energy-kj"), r.getNutrient("energy")), kilojoulesPerKcal
	}
	var values [4]float64
	isComplete := true
	for index, text := range [...]scalar{energy, r.getNutrient("proteins"), r.getNutrient("carbohydrates"), r.getNutrient("fat")} {
		if text == "" {
			isComplete = false
			continue
		}
		value, err := parseNumber(text)
		if err != nil {
			return nil, InvalidNumber
		}
		values[index] = math.Round(value*100) / 100
	}
	per100 := api.Macros{Kcal: math.Round(values[0] / unitsPerKcal), ProteinG: values[1], CarbsG: values[2], FatG: values[3]}
	if !product.IsPlausible(per100) {
		return nil, ImpossibleValues
	}
	if !isComplete {
		return nil, ""
	}
	return &per100, ""
}

func parseNumber(text scalar) (float64, error) {
	return strconv.ParseFloat(strings.TrimSpace(string(text)), 64)
}

// parseGrams returns nil for an unusable quantity, which the app then asks for.
func parseGrams(text scalar, maximum float64) *float64 {
	if grams, err := parseNumber(text); err == nil && grams >= minGrams && grams <= maximum {
		return new(math.Round(grams*10) / 10)
	}
	return nil
}

// cleanText decodes HTML entities, collapses white space and control characters, and keeps at most maxLength characters.
func cleanText(text string, maxLength int) string {
	words := strings.FieldsFunc(html.UnescapeString(text), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	characters := []rune(strings.Join(words, " "))
	return string(characters[:min(len(characters), maxLength)])
}

func omitEmpty(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
