package coach

import (
	"fmt"
	"strings"
)

var energyOffsetTexts = map[string]string{
	"fat_loss":    "Para perder grasa se resta un déficit moderado, siempre que sea seguro para ti.",
	"muscle_gain": "Para ganar músculo se suma un pequeño superávit.",
	"race":        "Con tu objetivo no hay déficit: comes para rendir.",
	"strength":    "Con tu objetivo no hay déficit: comes para rendir.",
}

// requireNutrition returns the nutrition part of the context. Without it, it says so and returns nil.
func requireNutrition(asked question, r *reply) *nutrition {
	if asked.plan.Nutrition == nil {
		r.write(missingNutritionText)
	}
	return asked.plan.Nutrition
}

func answerCalories(asked question, r *reply) {
	if current := requireNutrition(asked, r); current != nil {
		r.writef("Tu objetivo de hoy es de %d kcal.", current.Targets.Kcal)
	}
	r.write("El cálculo parte de tu gasto en reposo, estimado con tu peso, altura, edad y sexo, y de los días que entrenas.")
	if asked.plan.Goal != nil {
		r.write(energyOffsetTexts[asked.plan.Goal.Type])
	}
}

func answerProtein(asked question, r *reply) {
	if current := asked.plan.Nutrition; current != nil {
		r.writef("Tu objetivo es de %d g de proteína al día.", current.Targets.ProteinG)
	}
	r.write(proteinFinding)
	r.write(proteinServingFinding)
}

func answerMacros(asked question, r *reply) {
	if current := requireNutrition(asked, r); current != nil {
		targets := current.Targets
		r.writef("Hoy te tocan %d kcal: %d g de proteína, %d g de hidratos y %d g de grasa.",
			targets.Kcal, targets.ProteinG, targets.CarbsG, targets.FatG)
	}
	r.write("La proteína y la grasa dependen de tu peso, y los hidratos completan la energía que necesitas para entrenar.")
}

func answerRemainingMacros(asked question, r *reply) {
	current := requireNutrition(asked, r)
	if current == nil {
		return
	}
	if current.Remaining.Kcal <= 0 {
		r.writef("Ya has llegado a tus %d kcal de hoy. Un día no cambia nada y no hace falta compensarlo.", current.Targets.Kcal)
	} else {
		r.writef("Según lo que has registrado, hoy te quedan %d de tus %d kcal.", current.Remaining.Kcal, current.Targets.Kcal)
	}
	var pending []string
	for _, macro := range []struct {
		grams int
		name  string
	}{{current.Remaining.ProteinG, "proteína"}, {current.Remaining.CarbsG, "hidratos"}, {current.Remaining.FatG, "grasa"}} {
		if macro.grams > 0 {
			pending = append(pending, fmt.Sprintf("%d g de %s", macro.grams, macro.name))
		}
	}
	if len(pending) > 0 {
		r.writef("Te faltan %s.", joinItems(pending))
	}
}

func answerMeals(asked question, r *reply) {
	current := requireNutrition(asked, r)
	if current == nil {
		return
	}
	var meals []meal
	for _, candidate := range current.Meals {
		if candidate.Date == asked.getDate() && (asked.mealSlot == "" || candidate.Slot == asked.mealSlot) {
			meals = append(meals, candidate)
		}
	}
	day := formatAskedDay(asked)
	switch len(meals) {
	case 0:
		r.writef("No veo esa comida para %s. En Nutrición puedes ver o generar el menú de la semana.", day)
	case 1:
		r.writef("%s, de %s: %s (%d kcal).", capitalize(day), mealSlotNames[meals[0].Slot], meals[0].Name, meals[0].Kcal)
		r.writeList(meals[0].Ingredients)
	default:
		r.writef("Este es tu menú para %s:", day)
		r.writeList(mapItems(meals, func(listed meal) string {
			return fmt.Sprintf("%s: %s (%d kcal)", capitalize(mealSlotNames[listed.Slot]), listed.Name, listed.Kcal)
		}))
	}
}

func answerShopping(asked question, r *reply) {
	if current := asked.plan.Nutrition; current != nil {
		if len(current.ShoppingItems) > 0 {
			r.write("Te falta por comprar:")
			r.writeList(current.ShoppingItems)
		}
		if len(current.PantryItems) > 0 {
			r.write("En tu despensa hay:")
			r.writeList(current.PantryItems)
		}
	}
	r.write("La lista de la compra suma las comidas de la semana y resta lo que tienes en la despensa. Está en " +
		"Nutrición, ordenada por secciones.")
}

func answerEatingOut(asked question, r *reply) {
	current := asked.plan.Nutrition
	if current == nil {
		current = &nutrition{}
	}
	found := newNameIndex(current.Restaurants, func(candidate restaurant) []string {
		return []string{candidate.Name, candidate.EnglishName}
	}).findBestMatch(asked.sentence)
	if found != nil && len(found.Dishes) > 0 {
		r.writef("En la guía «%s», esto es lo que mejor encaja con tu día:", found.Name)
		r.writeList(found.Dishes)
	} else {
		r.write("Elige un plato con una buena ración de proteína y verdura, y pide las salsas aparte. En Nutrición " +
			"tienes la guía para comer fuera, con platos por tipo de restaurante.")
	}
	if current.Remaining.Kcal > 0 {
		r.writef("Hoy te quedan %d kcal.", current.Remaining.Kcal)
	}
	if len(current.Allergies) > 0 {
		r.writef("Avisa de tus alergias (%s): no puedo comprobar lo que lleva cada plato.", formatAllergies(*current))
	}
}

func formatAllergies(current nutrition) string {
	return strings.ToLower(joinItems(current.Allergies))
}

func writeAllergies(current nutrition, r *reply) {
	r.writef("Tienes guardadas estas alergias: %s.", formatAllergies(current))
}

// answerIngredientSwap names the allergies, because the question can be about a food that has one of them.
func answerIngredientSwap(asked question, r *reply) {
	r.write(ingredientSwapText)
	if current := asked.plan.Nutrition; current != nil && len(current.Allergies) > 0 {
		writeAllergies(*current, r)
	}
}

func answerSupplements(asked question, r *reply) {
	if current := asked.plan.Nutrition; current != nil && current.DietType == "vegan" {
		r.write("Con una dieta vegana hace falta tomar vitamina B12, en suplemento o en alimentos enriquecidos.")
	} else {
		r.write(supplementsText)
	}
	r.write(supplementFinding)
	r.write(supplementCautionText)
}

func answerAllergies(asked question, r *reply) {
	if current := asked.plan.Nutrition; current != nil {
		if diet, hasDiet := dietNames[current.DietType]; hasDiet {
			r.writef("Tu dieta es %s.", diet)
		}
		if len(current.Allergies) > 0 {
			writeAllergies(*current, r)
		} else {
			r.write("No tienes alergias guardadas.")
		}
	}
	r.write("Desde aquí no puedo comprobar un alimento concreto: búscalo o escanéalo en Nutrición.")
	r.write("Tus comidas y el escáner solo tienen en cuenta lo que figura en Configuración, así que añade allí lo que " +
		"falte: decírmelo aquí no lo guarda. Aun así, lee siempre las etiquetas.")
}

func answerWeightChange(asked question, r *reply) {
	r.write("El peso oscila de un día a otro, así que fíjate en la tendencia de varias semanas.")
	if asked.plan.Goal != nil && asked.plan.Goal.Type == "muscle_gain" {
		r.write(weightGainFinding)
	} else {
		r.write(weightLossFinding)
	}
	if current := asked.plan.Nutrition; current != nil {
		r.writef("Sigue con tus %d kcal y registra tu peso: el objetivo se recalcula con él.", current.Targets.Kcal)
	}
}
