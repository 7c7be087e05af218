package openfoodfacts

import (
	"bytes"
	"compress/gzip"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"cumbre.app/server/internal/api"
)

const (
	barcode      = "8400000000017"
	nutriments   = `"nutriments":{"energy-kcal_100g":375,"proteins_100g":10,"carbohydrates_100g":"60","fat_100g":8.5,"fat_unit":"g"}`
	jsonLine     = `{"code":"` + barcode + `","product_name":"Mix \"A\"","allergens_tags":["en:peanuts"],` + nutriments + "}\n"
	tabSeparated = "code\tproduct_name\tallergens\ttraces_tags\tingredients_text\tenergy-kcal_100g\tproteins_100g\tcarbohydrates_100g\tfat_100g\n" +
		barcode + "\tMix \"A\"\ten:peanuts\t\t\t375\t10\t60\t8.5\n"
)

var per100 = &api.Macros{Kcal: 375, ProteinG: 10, CarbsG: 60, FatG: 8.5}

func readOneRow(t *testing.T, export string) row {
	t.Helper()
	var rows []row
	err := readRows(strings.NewReader(export), func(next row) error {
		rows = append(rows, next)
		return nil
	})
	if err != nil || len(rows) != 1 {
		t.Fatalf("readRows = %+v, %v, expected one row", rows, err)
	}
	return rows[0]
}

func readProduct(t *testing.T, jsonFields string) api.Product {
	t.Helper()
	return readOneRow(t, `{"code":"`+barcode+`",`+jsonFields+`}`).product
}

func assertEqual[Value any](t *testing.T, expected, actual Value) {
	t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("(-expected +actual):\n%s", difference)
	}
}

func compress(t *testing.T, text string) string {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	if _, err := writer.Write([]byte(text)); err != nil {
		t.Fatal(err)
	}
	if err := writer.Close(); err != nil {
		t.Fatal(err)
	}
	return buffer.String()
}

func TestEveryFormatGivesTheSameProduct(t *testing.T) {
	expected := api.Product{
		Barcode: barcode, Name: `Mix "A"`, Source: api.ProductSourceOpenFoodFacts, Per100: per100,
		Allergens: []api.Allergen{api.AllergenPeanuts}, Traces: &[]api.Allergen{}, HasAllergenData: new(true),
	}
	for name, export := range map[string]string{
		"JSONL":                 jsonLine,
		"compressed JSONL":      compress(t, jsonLine),
		"tab-separated":         tabSeparated,
		"allergens_tags column": strings.Replace(tabSeparated, "allergens", "allergens_tags", 1),
		"edited header":         strings.Replace(tabSeparated, "code", " Code ", 1),
		"saved on Windows":      "\ufeff" + strings.ReplaceAll(tabSeparated, "\n", "\r\n") + "\r\n",
	} {
		t.Run(name, func(t *testing.T) { assertEqual(t, expected, readOneRow(t, export).product) })
	}
}

func TestKilojoulesAreConvertedWhenKcalIsAbsent(t *testing.T) {
	actual := readProduct(t, strings.Replace(nutriments, `"energy-kcal_100g":375`, `"energy_100g":1570`, 1))

	assertEqual(t, per100, actual.Per100)
}

func TestNutritionOfSchemaVersion1003IsRead(t *testing.T) {
	actual := readProduct(t, `"nutrition":{"aggregated_set":{"per":"100ml","preparation":"as_sold","nutrients":{`+
		`"energy-kcal":{"value":375},"proteins":{"value":10},"carbohydrates":{"value":60},"fat":{"value":8.5}}}}`)

	assertEqual(t, per100, actual.Per100)
}

func TestProductWithoutNutritionKeepsItsAllergens(t *testing.T) {
	actual := readProduct(t, `"allergens_tags":["en:milk","en:milk"],"nutriments":{"fat_100g":3}`)

	assertEqual(t, nil, actual.Per100)
	assertEqual(t, []api.Allergen{api.AllergenMilk}, actual.Allergens)
}

func TestTagWithoutCodeIsKeptAsText(t *testing.T) {
	actual := readProduct(t, `"traces_tags":["de:gluten-y-cacahuetes","es:avena"]`)

	assertEqual(t, new("gluten y cacahuetes, avena"), actual.TracesText)
}

func TestAllergenDataIsKnownOnlyForACompleteDeclaration(t *testing.T) {
	for tags, expected := range map[string]bool{`[]`: false, `["en:none"]`: true, `["en:milk"]`: true, `["en:milk","hr:zob"]`: false} {
		t.Run(tags, func(t *testing.T) {
			assertEqual(t, &expected, readProduct(t, `"allergens_tags":`+tags+`,`+nutriments).HasAllergenData)
		})
	}
}

func TestNonVegetarianProductLeavesPescatarianUnknown(t *testing.T) {
	actual := readProduct(t, `"ingredients_analysis_tags":["en:non-vegan","en:non-vegetarian"],`+nutriments)

	assertEqual(t, nil, actual.SuitableDiets)
	assertEqual(t, &[]api.DietType{api.DietTypeVegetarian, api.DietTypeVegan}, actual.UnsuitableDiets)
}

func TestHTMLEntitiesInNamesAreDecoded(t *testing.T) {
	assertEqual(t, "Oats & honey", readProduct(t, `"product_name":" Oats &amp;  honey\u0000",`+nutriments).Name)
}

func TestUnusableRowsAreSkippedWithTheirCause(t *testing.T) {
	for export, expected := range map[string]SkipCause{
		jsonLine[:40]: MalformedRow,
		strings.Replace(tabSeparated, "\t8.5", "", 1):          MalformedRow,
		strings.Replace(jsonLine, "Mix", "Ca\xf1a", 1):         MalformedRow,
		strings.Replace(jsonLine, barcode, "8400000000018", 1): InvalidBarcode,
		strings.Replace(tabSeparated, "8.5", "8,5", 1):         InvalidNumber,
		strings.Replace(jsonLine, "375", "5560", 1):            ImpossibleValues,
		strings.Replace(jsonLine, "8.5", "31", 1):              ImpossibleValues,
		strings.Replace(tabSeparated, "8.5", "NaN", 1):         ImpossibleValues,
		`{"code":"` + barcode + `","product_name":"Mix"}`:      NoUsableData,
	} {
		if actual := readOneRow(t, export).skipCause; actual != expected {
			t.Errorf("cause for %q = %q, expected %q", export, actual, expected)
		}
	}
}

func TestUnreadableExportsFailWithTheCause(t *testing.T) {
	compressed := compress(t, jsonLine)
	for export, expected := range map[string]string{
		strings.ReplaceAll(tabSeparated, "\t", ";"):          "tab-separated header",
		strings.Replace(tabSeparated, "traces_tags", "x", 1): `column "traces_tags"`,
		compressed[:len(compressed)-12]:                      "unexpected EOF",
	} {
		err := readRows(strings.NewReader(export), func(row) error { return nil })
		if err == nil || !strings.Contains(err.Error(), expected) {
			t.Errorf("error = %v, expected it to contain %q", err, expected)
		}
	}
}
