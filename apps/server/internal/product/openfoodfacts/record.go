package openfoodfacts

import (
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
)

const per100Suffix = "_100g"

// nutrientNames are the nutrients that are imported, as both exports name them. "energy" is in kJ.
var nutrientNames = []string{"energy-kcal", "energy-kj", "energy", "proteins", "carbohydrates", "fat"}

// scalar is the text of a JSON string or number. The export uses both for the same key.
type scalar string

func (s *scalar) UnmarshalJSON(data []byte) error {
	if bytes.HasPrefix(data, []byte(`"`)) {
		return json.Unmarshal(data, (*string)(s))
	}
	if string(data) != "null" {
		*s = scalar(data)
	}
	return nil
}

// record holds the imported fields of one product, under the keys of the JSONL export.
type record struct {
	Code            scalar            `json:"code"`
	Name            scalar            `json:"product_name"`
	NameEs          scalar            `json:"product_name_es"`
	NameEn          scalar            `json:"product_name_en"`
	Brands          scalar            `json:"brands"`
	ServingQuantity scalar            `json:"serving_quantity"`
	ProductQuantity scalar            `json:"product_quantity"`
	IngredientsText scalar            `json:"ingredients_text"`
	LastModified    scalar            `json:"last_modified_t"`
	AllergenTags    []string          `json:"allergens_tags"`
	TraceTags       []string          `json:"traces_tags"`
	AnalysisTags    []string          `json:"ingredients_analysis_tags"`
	Nutriments      map[string]scalar `json:"nutriments"`
	// Nutrition replaces Nutriments from schema version 1003.
	Nutrition struct {
		AggregatedSet nutrientSet `json:"aggregated_set"`
	} `json:"nutrition"`
}

type nutrientSet struct {
	Per         string `json:"per"`
	Preparation string `json:"preparation"`
	Nutrients   map[string]struct {
		Value scalar `json:"value"`
	} `json:"nutrients"`
}

// getNutrient returns the amount per 100 g or 100 mL of the product as sold, or "".
func (r *record) getNutrient(name string) scalar {
	set := r.Nutrition.AggregatedSet
	if set.Preparation == "as_sold" && (set.Per == "100g" || set.Per == "100ml") {
		return set.Nutrients[name].Value
	}
	return r.Nutriments[name+per100Suffix]
}

type lineParser func(line []byte) (record, error)

func parseJSONLine(line []byte) (record, error) {
	var parsed record
	err := json.Unmarshal(line, &parsed)
	return parsed, err
}

// newTabSeparatedParser finds the columns by name, because exports of different dates have different ones.
func newTabSeparatedParser(header []byte) (lineParser, error) {
	columns := strings.Split(strings.ToLower(string(header)), "\t")
	for index, column := range columns {
		columns[index] = strings.TrimSpace(column)
	}
	// Without one of these, products would be imported without their warnings.
	for _, names := range [][]string{{"code"}, {"allergens_tags", "allergens"}, {"traces_tags"}, {"ingredients_text"}} {
		if !slices.ContainsFunc(names, func(name string) bool { return slices.Contains(columns, name) }) {
			return nil, fmt.Errorf("first line %.60q is neither a JSON object nor a tab-separated header with the column %q",
				header, names[0])
		}
	}
	return func(line []byte) (record, error) {
		// The export has no quoting: a quotation mark is a literal character.
		cells := strings.Split(string(line), "\t")
		if len(cells) != len(columns) {
			return record{}, fmt.Errorf("row has %d cells, expected %d", len(cells), len(columns))
		}
		return newRecord(func(column string) scalar {
			if index := slices.Index(columns, column); index >= 0 {
				return scalar(cells[index])
			}
			return ""
		}), nil
	}, nil
}

func newRecord(getCell func(column string) scalar) record {
	nutriments := make(map[string]scalar, len(nutrientNames))
	for _, name := range nutrientNames {
		nutriments[name+per100Suffix] = getCell(name + per100Suffix)
	}
	return record{
		Code:            getCell("code"),
		Name:            getCell("product_name"),
		Brands:          getCell("brands"),
		ServingQuantity: getCell("serving_quantity"),
		ProductQuantity: getCell("product_quantity"),
		IngredientsText: getCell("ingredients_text"),
		LastModified:    getCell("last_modified_t"),
		AllergenTags:    splitTags(cmp.Or(getCell("allergens_tags"), getCell("allergens"))),
		TraceTags:       splitTags(getCell("traces_tags")),
		AnalysisTags:    splitTags(getCell("ingredients_analysis_tags")),
		Nutriments:      nutriments,
	}
}

func splitTags(cell scalar) []string {
	return strings.FieldsFunc(string(cell), func(character rune) bool { return character == ',' })
}
