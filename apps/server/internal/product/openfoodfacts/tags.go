package openfoodfacts

import (
	"slices"
	"strings"

	"cumbre.app/server/internal/api"
)

// noAllergenTag is an explicit declaration, whereas an empty list means unknown.
const noAllergenTag = "en:none"

var allergenByTag = map[string]api.Allergen{
	"en:gluten":                        api.AllergenGluten,
	"en:crustaceans":                   api.AllergenCrustaceans,
	"en:eggs":                          api.AllergenEggs,
	"en:fish":                          api.AllergenFish,
	"en:peanuts":                       api.AllergenPeanuts,
	"en:soybeans":                      api.AllergenSoy,
	"en:milk":                          api.AllergenMilk,
	"en:nuts":                          api.AllergenTreeNuts,
	"en:celery":                        api.AllergenCelery,
	"en:mustard":                       api.AllergenMustard,
	"en:sesame-seeds":                  api.AllergenSesame,
	"en:sulphur-dioxide-and-sulphites": api.AllergenSulphites,
	"en:lupin":                         api.AllergenLupin,
	"en:molluscs":                      api.AllergenMolluscs,
}

// parseAllergenTags returns the allergens that have a code, and the other tags as text.
// The app searches that text for allergen names, which finds the peanuts in "de:gluten-y-cacahuetes".
func parseAllergenTags(tags []string) (allergens []api.Allergen, otherText string) {
	allergens = []api.Allergen{}
	var otherNames []string
	for _, tag := range tags {
		tag = strings.TrimSpace(tag)
		if allergen, isKnown := allergenByTag[tag]; isKnown {
			allergens = append(allergens, allergen)
		} else if tag != noAllergenTag {
			name := tag[strings.Index(tag, ":")+1:]
			otherNames = append(otherNames, strings.ReplaceAll(name, "-", " "))
		}
	}
	slices.Sort(allergens)
	return slices.Compact(allergens), strings.Join(otherNames, ", ")
}

// parseDietTags leaves a diet out of both lists when the analysis is uncertain.
// A product that is not vegetarian can still suit a pescatarian.
func parseDietTags(tags []string) (suitable, unsuitable *[]api.DietType) {
	switch {
	case slices.Contains(tags, "en:non-vegetarian"):
		return nil, &[]api.DietType{api.DietTypeVegetarian, api.DietTypeVegan}
	case slices.Contains(tags, "en:vegan"):
		return &[]api.DietType{api.DietTypePescatarian, api.DietTypeVegetarian, api.DietTypeVegan}, nil
	}
	if slices.Contains(tags, "en:vegetarian") {
		suitable = &[]api.DietType{api.DietTypePescatarian, api.DietTypeVegetarian}
	}
	if slices.Contains(tags, "en:non-vegan") {
		unsuitable = &[]api.DietType{api.DietTypeVegan}
	}
	return suitable, unsuitable
}
