import type { Recipe } from '@/domain/nutrition/food';
import {
  BEANS,
  BREAD,
  CANNED_FISH,
  CANNED_TOMATO,
  GREEN_VEGETABLE,
  MINCE,
  MINCE_OR_PLANT,
  MUSHROOMS,
  NOODLES,
  OIL,
  OILY_FISH,
  OLIVES,
  ONION,
  PASTA,
  PEPPER,
  POULTRY,
  POULTRY_OR_PLANT,
  RICE,
  ROASTING_VEGETABLE,
  SALAD_GRAIN,
  SALAD_LEAVES,
  SHELLFISH,
  SOY_SAUCE,
  STEAK,
  TORTILLAS,
  TUBER,
  WHITE_FISH,
  WOK_VEGETABLE,
} from './choices';
import { createChoice, createComponent } from './recipeBuilders';

export const MEAT_AND_FISH_MAIN_RECIPES: readonly Recipe[] = [
  {
    id: 'rice_bowl',
    name: { en: '{protein} and {carbohydrate} bowl', es: 'Bol de {protein} con {carbohydrate}' },
    slots: ['lunch', 'dinner'],
    minutes: 20,
    components: [
      createComponent('protein', POULTRY_OR_PLANT),
      createComponent('carbohydrate', RICE),
      createComponent('vegetable', GREEN_VEGETABLE),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Boil {carbohydrate} until tender, and steam {vegetable} for 5 minutes.',
        es: 'Cuece {carbohydrate} y haz {vegetable} al vapor 5 minutos.',
      },
      {
        en: 'Dice {protein}, season with paprika and brown in {fat} until cooked through.',
        es: 'Corta {protein} en dados, sazona con pimentón y dora en {fat} hasta que se haga por dentro.',
      },
      { en: 'Serve in a bowl with a squeeze of lemon.', es: 'Sirve en un bol con un chorrito de limón.' },
    ],
  },
  {
    id: 'coconut_curry',
    name: { en: '{protein} curry with {carbohydrate}', es: 'Curri de {protein} con {carbohydrate}' },
    slots: ['lunch', 'dinner'],
    minutes: 25,
    components: [
      createComponent('protein', POULTRY_OR_PLANT),
      createComponent('carbohydrate', RICE),
      createComponent('vegetable', PEPPER),
      createComponent('vegetable', ONION),
      createComponent('fat', 'coconut_milk'),
    ],
    steps: [
      { en: 'Boil {carbohydrate} until tender.', es: 'Cuece {carbohydrate}.' },
      {
        en: 'Brown {protein}, diced, in a nonstick pan with {vegetables}, ginger, cumin and turmeric.',
        es: 'Dora {protein} en dados en una sartén antiadherente con {vegetables}, jengibre, comino y cúrcuma.',
      },
      {
        en: 'Add {fat} and a splash of water, and simmer for 10 minutes.',
        es: 'Añade {fat} y un poco de agua, y cuece 10 minutos.',
      },
    ],
  },
  {
    id: 'fajitas',
    name: { en: '{protein} fajitas', es: 'Fajitas de {protein}' },
    slots: ['lunch', 'dinner'],
    minutes: 20,
    components: [
      createComponent('protein', POULTRY_OR_PLANT),
      createComponent('carbohydrate', TORTILLAS),
      createComponent('vegetable', PEPPER, 1.4),
      createComponent('vegetable', ONION),
      createComponent('fat', 'avocado', 0.8),
    ],
    steps: [
      {
        en: 'Cut {protein}, {vegetables} into strips, and sear with cumin and paprika until cooked through.',
        es: 'Corta en tiras {protein}, {vegetables}, y saltea con comino y pimentón hasta que se haga todo.',
      },
      {
        en: 'Warm {carbohydrate}, fill, and top with {fat}.',
        es: 'Calienta {carbohydrate}, rellena y termina con {fat}.',
      },
    ],
  },
  {
    id: 'noodle_stir_fry',
    name: { en: '{protein} stir-fry with {carbohydrate}', es: 'Wok de {protein} con {carbohydrate}' },
    slots: ['lunch', 'dinner'],
    minutes: 20,
    components: [
      createComponent(
        'protein',
        createChoice(['beef_sirloin', 'chicken_breast'], ['tofu_firm', 'seitan', 'tempeh', 'shrimp']),
      ),
      createComponent('carbohydrate', NOODLES),
      createComponent('vegetable', WOK_VEGETABLE, 0.8),
      createComponent('vegetable', 'carrot', 0.8),
      createComponent('extra', SOY_SAUCE),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Cook {carbohydrate} as the packet says, and drain.',
        es: 'Cuece {carbohydrate} según el envase y escurre.',
      },
      {
        en: 'Stir-fry {protein}, in strips, in {fat} with ginger. Add {vegetables} for 4 minutes.',
        es: 'Saltea {protein} en tiras en {fat} con jengibre. Añade {vegetables} 4 minutos.',
      },
      { en: 'Toss everything with {extra}.', es: 'Mezcla todo con {extra}.' },
    ],
  },
  {
    id: 'bolognese',
    name: { en: '{carbohydrate} Bolognese with {protein}', es: '{carbohydrate} a la boloñesa con {protein}' },
    slots: ['lunch', 'dinner'],
    minutes: 25,
    components: [
      createComponent('protein', MINCE_OR_PLANT, 0.9),
      createComponent('carbohydrate', PASTA, 1.1),
      createComponent('vegetable', CANNED_TOMATO, 1.2),
      createComponent('vegetable', ONION),
      createComponent('fat', OIL, 0.7),
    ],
    steps: [
      {
        en: 'Soften {vegetable2} in {fat} and brown {protein} (soak dry protein for 10 minutes first).',
        es: 'Pocha {vegetable2} en {fat} y dora {protein} (si es proteína seca, hidrátala antes 10 minutos).',
      },
      {
        en: 'Add {vegetable} and oregano, and simmer for 15 minutes.',
        es: 'Añade {vegetable} y orégano, y cuece 15 minutos.',
      },
      { en: 'Boil {carbohydrate} and toss with the sauce.', es: 'Cuece {carbohydrate} y mezcla con la salsa.' },
    ],
  },
  {
    id: 'chili',
    name: { en: 'Chili with {protein} and {carbohydrate}', es: 'Chili de {protein} con {carbohydrate}' },
    slots: ['lunch', 'dinner'],
    minutes: 30,
    components: [
      createComponent('protein', MINCE_OR_PLANT, 0.8),
      createComponent('protein', BEANS, 0.6),
      createComponent('carbohydrate', RICE, 0.8),
      createComponent('vegetable', CANNED_TOMATO),
      createComponent('vegetable', PEPPER),
      createComponent('fat', OIL, 0.5),
    ],
    steps: [
      {
        en: 'Brown {protein} in {fat} with cumin and chili (soak dry protein for 10 minutes first).',
        es: 'Dora {protein} en {fat} con comino y guindilla (si es proteína seca, hidrátala antes 10 minutos).',
      },
      {
        en: 'Add {vegetables} and {protein2}, and simmer for 20 minutes.',
        es: 'Añade {vegetables} y {protein2}, y cuece 20 minutos.',
      },
      { en: 'Meanwhile, boil {carbohydrate} until tender.', es: 'Mientras tanto, cuece {carbohydrate}.' },
    ],
  },
  {
    id: 'stuffed_vegetables',
    name: { en: 'Stuffed {vegetable} with {protein}', es: '{vegetable} con relleno de {protein}' },
    slots: ['lunch', 'dinner'],
    minutes: 40,
    components: [
      createComponent('protein', MINCE_OR_PLANT, 1.1),
      createComponent('vegetable', createChoice(['zucchini', 'eggplant']), 1.6),
      createComponent('vegetable', CANNED_TOMATO, 0.7),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Halve {vegetable}, scoop out the flesh and bake at 200 °C (400 °F) for 15 minutes.',
        es: 'Abre {vegetable} por la mitad, vacía la pulpa y hornea a 200 °C 15 minutos.',
      },
      {
        en: 'Brown {protein} in {fat} with the flesh and {vegetable2} (soak dry protein first).',
        es: 'Dora {protein} en {fat} con la pulpa y {vegetable2} (si es proteína seca, hidrátala antes).',
      },
      { en: 'Fill the halves and bake for 15 minutes more.', es: 'Rellena las mitades y hornea 15 minutos más.' },
    ],
  },
  {
    id: 'sheet_pan_dinner',
    name: {
      en: 'Roast {protein} with {carbohydrate} and {vegetable}',
      es: '{protein} al horno con {carbohydrate} y {vegetable}',
    },
    slots: ['lunch', 'dinner'],
    minutes: 35,
    components: [
      createComponent('protein', POULTRY_OR_PLANT),
      createComponent('carbohydrate', TUBER),
      createComponent('vegetable', ROASTING_VEGETABLE),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Dice {carbohydrate} and {vegetable}, and toss on a tray with {fat}, salt and rosemary.',
        es: 'Corta en dados {carbohydrate} y {vegetable}, y mezcla en una bandeja con {fat}, sal y romero.',
      },
      {
        en: 'Add {protein} and roast at 200 °C (400 °F) for 30 minutes, until cooked through.',
        es: 'Añade {protein} y hornea a 200 °C 30 minutos, hasta que se haga por dentro.',
      },
    ],
  },
  {
    id: 'grilled_steak',
    name: {
      en: 'Grilled {protein} with {vegetable} and {vegetable2}',
      es: '{protein} a la plancha con {vegetable} y {vegetable2}',
    },
    slots: ['lunch', 'dinner'],
    minutes: 15,
    components: [
      createComponent('protein', STEAK, 1.1),
      createComponent('vegetable', GREEN_VEGETABLE),
      createComponent('vegetable', MUSHROOMS),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Sauté {vegetables} in {fat} with garlic for 7 minutes.',
        es: 'Saltea {vegetables} en {fat} con ajo 7 minutos.',
      },
      {
        en: 'Grill {protein} for 3 minutes a side, and rest for 3.',
        es: 'Haz {protein} a la plancha 3 minutos por lado y deja reposar 3.',
      },
    ],
  },
  {
    id: 'grilled_salad',
    name: { en: 'Salad with {protein} and {fat}', es: 'Ensalada de {protein} y {fat}' },
    slots: ['lunch', 'dinner'],
    minutes: 15,
    components: [
      createComponent('protein', POULTRY_OR_PLANT, 1.1),
      createComponent('vegetable', SALAD_LEAVES, 1.3),
      createComponent('vegetable', 'tomato'),
      createComponent('fat', 'avocado'),
      createComponent('fat', OIL, 0.7),
    ],
    steps: [
      { en: 'Grill {protein} until cooked through, and slice.', es: 'Haz {protein} a la plancha y corta en tiras.' },
      {
        en: 'Toss with {vegetables}, {fat}, {fat2}, lemon and salt.',
        es: 'Mezcla con {vegetables}, {fat}, {fat2}, limón y sal.',
      },
    ],
  },
  {
    id: 'couscous_with_poultry',
    name: { en: '{carbohydrate} with {protein} and vegetables', es: '{carbohydrate} con {protein} y verduras' },
    slots: ['lunch', 'dinner'],
    minutes: 20,
    components: [
      createComponent('protein', POULTRY),
      createComponent('carbohydrate', SALAD_GRAIN),
      createComponent('vegetable', ROASTING_VEGETABLE, 0.8),
      createComponent('vegetable', 'carrot'),
      createComponent('fat', OIL),
    ],
    steps: [
      { en: 'Cook {carbohydrate} as the packet says.', es: 'Prepara {carbohydrate} según el envase.' },
      {
        en: 'Dice {protein}, {vegetables}, and sauté in {fat} with cumin and cinnamon for 12 minutes.',
        es: 'Corta en dados {protein}, {vegetables}, y saltea en {fat} con comino y canela 12 minutos.',
      },
    ],
  },
  {
    id: 'homemade_burger',
    name: { en: 'Homemade {protein} burger', es: 'Hamburguesa casera de {protein}' },
    slots: ['dinner'],
    minutes: 20,
    components: [
      createComponent('protein', MINCE),
      createComponent('carbohydrate', BREAD, 1.2),
      createComponent('vegetable', 'tomato', 0.7),
      createComponent('vegetable', SALAD_LEAVES, 0.7),
    ],
    steps: [
      {
        en: 'Season {protein}, shape into patties and grill for 5 minutes a side, until cooked through.',
        es: 'Salpimienta {protein}, forma hamburguesas y haz a la plancha 5 minutos por lado.',
      },
      {
        en: 'Toast {carbohydrate} and fill with the patties, {vegetables}.',
        es: 'Tuesta {carbohydrate} y rellena con la carne, {vegetables}.',
      },
    ],
  },
  {
    id: 'salmon_with_rice',
    name: { en: '{protein} with {carbohydrate} and {vegetable}', es: '{protein} con {carbohydrate} y {vegetable}' },
    slots: ['lunch', 'dinner'],
    minutes: 20,
    components: [
      createComponent('protein', OILY_FISH),
      createComponent('carbohydrate', RICE),
      createComponent('vegetable', GREEN_VEGETABLE),
      createComponent('extra', SOY_SAUCE),
    ],
    steps: [
      {
        en: 'Boil {carbohydrate} until tender, and steam {vegetable} for 5 minutes.',
        es: 'Cuece {carbohydrate} y haz {vegetable} al vapor 5 minutos.',
      },
      {
        en: 'Cook {protein} in a nonstick pan for 4 minutes a side, and finish with {extra}.',
        es: 'Haz {protein} en una sartén antiadherente 4 minutos por lado y termina con {extra}.',
      },
    ],
  },
  {
    id: 'baked_salmon',
    name: { en: 'Baked {protein} with {vegetable}', es: '{protein} al horno con {vegetable}' },
    slots: ['lunch', 'dinner'],
    minutes: 20,
    components: [
      createComponent('protein', OILY_FISH, 1.15),
      createComponent('vegetable', GREEN_VEGETABLE, 1.3),
      createComponent('fat', OIL, 0.5),
    ],
    steps: [
      {
        en: 'Toss {vegetable} with {fat} and salt on a tray, and add {protein}.',
        es: 'Mezcla {vegetable} con {fat} y sal en una bandeja, y añade {protein}.',
      },
      {
        en: 'Bake at 200 °C (400 °F) for 15 minutes, and finish with lemon and dill.',
        es: 'Hornea a 200 °C 15 minutos y termina con limón y eneldo.',
      },
    ],
  },
  {
    id: 'grilled_fish',
    name: { en: 'Grilled {protein} with {vegetable}', es: '{protein} a la plancha con {vegetable}' },
    slots: ['dinner'],
    minutes: 15,
    components: [
      createComponent('protein', WHITE_FISH, 1.25),
      createComponent('vegetable', ROASTING_VEGETABLE, 1.3),
      createComponent('vegetable', 'tomato'),
      createComponent('fat', OIL, 1.3),
    ],
    steps: [
      {
        en: 'Slice {vegetables}, and grill with half of {fat}.',
        es: 'Corta en rodajas {vegetables}, y haz a la plancha con la mitad de {fat}.',
      },
      {
        en: 'Cook {protein} in the rest for 3 minutes a side, with garlic and parsley.',
        es: 'Haz {protein} con el resto, 3 minutos por lado, con ajo y perejil.',
      },
    ],
  },
  {
    id: 'fish_in_tomato',
    name: { en: '{protein} in tomato sauce with {carbohydrate}', es: '{protein} con tomate y {carbohydrate}' },
    slots: ['lunch', 'dinner'],
    minutes: 25,
    components: [
      createComponent('protein', WHITE_FISH),
      createComponent('carbohydrate', RICE),
      createComponent('vegetable', CANNED_TOMATO),
      createComponent('vegetable', PEPPER),
      createComponent('fat', OIL),
    ],
    steps: [
      { en: 'Boil {carbohydrate} until tender.', es: 'Cuece {carbohydrate}.' },
      {
        en: 'Simmer {vegetables} in {fat} with garlic for 12 minutes.',
        es: 'Sofríe {vegetables} en {fat} con ajo 12 minutos.',
      },
      { en: 'Add {protein}, cover and cook for 6 minutes.', es: 'Añade {protein}, tapa y cuece 6 minutos.' },
    ],
  },
  {
    id: 'tuna_pasta',
    name: { en: '{carbohydrate} with {protein} and tomato', es: '{carbohydrate} con {protein} y tomate' },
    slots: ['lunch', 'dinner'],
    minutes: 15,
    components: [
      createComponent('protein', CANNED_FISH),
      createComponent('carbohydrate', PASTA, 1.1),
      createComponent('vegetable', CANNED_TOMATO),
      createComponent('vegetable', ONION),
      createComponent('fat', OIL),
    ],
    steps: [
      { en: 'Boil {carbohydrate} until just tender.', es: 'Cuece {carbohydrate} al dente.' },
      {
        en: 'Simmer {vegetables} in {fat} for 10 minutes, add {protein} and toss everything.',
        es: 'Sofríe {vegetables} en {fat} 10 minutos, añade {protein} y mezcla todo.',
      },
    ],
  },
  {
    id: 'shrimp_pasta',
    name: { en: '{carbohydrate} with garlic {protein}', es: '{carbohydrate} con {protein} al ajillo' },
    slots: ['lunch', 'dinner'],
    minutes: 15,
    components: [
      createComponent('protein', SHELLFISH, 0.9),
      createComponent('carbohydrate', PASTA),
      createComponent('vegetable', createChoice(['zucchini'], ['spinach'])),
      createComponent('fat', OIL, 1.3),
    ],
    steps: [
      { en: 'Boil {carbohydrate} until just tender.', es: 'Cuece {carbohydrate} al dente.' },
      {
        en: 'Sauté {vegetable} and {protein} in {fat} with garlic and chili for 5 minutes, and toss everything.',
        es: 'Saltea {vegetable} y {protein} en {fat} con ajo y guindilla 5 minutos, y mezcla todo.',
      },
    ],
  },
  {
    id: 'fish_tacos',
    name: { en: '{protein} tacos', es: 'Tacos de {protein}' },
    slots: ['dinner'],
    minutes: 20,
    components: [
      createComponent('protein', WHITE_FISH),
      createComponent('carbohydrate', TORTILLAS),
      createComponent('vegetable', SALAD_LEAVES),
      createComponent('vegetable', 'tomato', 0.7),
      createComponent('fat', 'avocado'),
    ],
    steps: [
      {
        en: 'Season {protein} with cumin and paprika, and cook in a nonstick pan for 3 minutes a side.',
        es: 'Sazona {protein} con comino y pimentón, y haz en una sartén antiadherente 3 minutos por lado.',
      },
      {
        en: 'Warm {carbohydrate} and fill with the flakes, {vegetables} and {fat}.',
        es: 'Calienta {carbohydrate} y rellena con las lascas, {vegetables} y {fat}.',
      },
    ],
  },
  {
    id: 'tuna_and_egg_salad',
    name: { en: 'Mixed salad with {protein} and {protein2}', es: 'Ensalada mixta con {protein} y {protein2}' },
    slots: ['lunch', 'dinner'],
    minutes: 15,
    components: [
      createComponent('protein', CANNED_FISH, 1.2),
      createComponent('protein', 'egg'),
      createComponent('vegetable', SALAD_LEAVES, 1.3),
      createComponent('vegetable', 'tomato'),
      createComponent('fat', OLIVES),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Boil {protein2} for 10 minutes, cool and quarter.',
        es: 'Cuece {protein2} 10 minutos, deja enfriar y corta en cuartos.',
      },
      {
        en: 'Toss with {vegetables}, {protein}, {fat}, {fat2} and salt.',
        es: 'Mezcla con {vegetables}, {protein}, {fat}, {fat2} y sal.',
      },
    ],
  },
];
