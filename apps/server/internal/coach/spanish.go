package coach

import (
	"fmt"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	weekdayNames = []string{"domingo", "lunes", "martes", "miércoles", "jueves", "viernes", "sábado"}
	monthNames   = []string{
		"enero", "febrero", "marzo", "abril", "mayo", "junio",
		"julio", "agosto", "septiembre", "octubre", "noviembre", "diciembre",
	}
	areaNames = map[string]string{
		"neck": "el cuello", "shoulder": "el hombro", "elbow": "el codo", "wrist": "la muñeca",
		"lower_back": "la zona lumbar", "hip": "la cadera", "knee": "la rodilla", "ankle": "el tobillo",
	}
	phaseNames    = map[string]string{"base": "base", "build": "desarrollo", "peak": "pico", "taper": "descarga"}
	mealSlotNames = map[string]string{"breakfast": "desayuno", "lunch": "comida", "dinner": "cena", "snack": "merienda"}
	dietNames     = map[string]string{
		"omnivore": "omnívora", "pescatarian": "pescetariana", "vegetarian": "vegetariana", "vegan": "vegana",
	}
)

// formatDayOfMonth returns "11 de enero".
func formatDayOfMonth(date Date) string {
	return fmt.Sprintf("%d de %s", date.toTime().Day(), monthNames[date.toTime().Month()-1])
}

// formatDate returns "el lunes 11 de enero".
func formatDate(date Date) string {
	return fmt.Sprintf("el %s %s", weekdayNames[date.toTime().Weekday()], formatDayOfMonth(date))
}

// formatRelativeDate returns "hoy", "mañana" or "ayer" where it can.
func formatRelativeDate(date, today Date) string {
	switch date {
	case today:
		return "hoy"
	case today.addDays(1):
		return "mañana"
	case today.addDays(-1):
		return "ayer"
	default:
		return formatDate(date)
	}
}

// formatAskedDay names the day of the question as the user did, since the context may hold no such date.
func formatAskedDay(asked question) string {
	date := asked.getDate()
	if asked.day == "after_tomorrow" {
		return "pasado mañana"
	}
	if _, isRelative := dayOffsets[asked.day]; isRelative {
		return formatRelativeDate(date, asked.plan.Today)
	}
	return "el " + weekdayNames[date.toTime().Weekday()]
}

func formatWeight(load weight) string {
	return strings.Replace(strconv.FormatFloat(load.Value, 'f', -1, 64), ".", ",", 1) + " " + load.Unit
}

func formatCount(count int, singular, plural string) string {
	if count == 1 {
		return "1 " + singular
	}
	return fmt.Sprintf("%d %s", count, plural)
}

// joinItems returns "a, b y c".
func joinItems(items []string) string {
	if len(items) < 2 {
		return strings.Join(items, "")
	}
	lastIndex := len(items) - 1
	return strings.Join(items[:lastIndex], ", ") + " y " + items[lastIndex]
}

func capitalize(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if size == 0 {
		return text
	}
	return string(unicode.ToUpper(first)) + text[size:]
}

func truncateText(text string, maxLength int) string {
	if characters := []rune(text); len(characters) > maxLength {
		return string(characters[:maxLength-1]) + "…"
	}
	return text
}

func mapItems[T any](items []T, format func(T) string) []string {
	formatted := make([]string, len(items))
	for index, item := range items {
		formatted[index] = format(item)
	}
	return formatted
}
