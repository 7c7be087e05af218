package coach

import (
	"regexp"
	"slices"
	"strings"
)

var (
	figurePattern             = regexp.MustCompile(`\d+(?:[.,]\d+)*`)
	thousandsSeparatorPattern = regexp.MustCompile(`^[1-9]\d{0,2}([.,]\d{3})+$`)
	// identifierPattern matches a context's id fields, whose digits are not figures.
	identifierPattern = regexp.MustCompile(`"(id|exerciseId)":"[^"]*"`)
)

// listFigures returns the numbers written with digits in text, so that "2.450" equals "2450", "61,5" equals "61.5"
// and "04" equals "4".
func listFigures(text string) []string {
	return mapItems(figurePattern.FindAllString(text, -1), func(figure string) string {
		if thousandsSeparatorPattern.MatchString(figure) {
			return strings.NewReplacer(".", "", ",", "").Replace(figure)
		}
		return strings.TrimLeft(strings.ReplaceAll(figure, ",", "."), "0")
	})
}

// hasUnsupportedFigure reports whether answer holds a number that is in neither contextJSON nor evidence.
func hasUnsupportedFigure(answer, contextJSON, evidence string) bool {
	supported := listFigures(identifierPattern.ReplaceAllString(contextJSON, "") + " " + evidence)
	return slices.ContainsFunc(listFigures(answer), func(figure string) bool { return !slices.Contains(supported, figure) })
}
