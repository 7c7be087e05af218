import type { Recipe } from '@/domain/nutrition/food';
import {
  BREAD_OR_TORTILLAS,
  CANNED_FISH,
  CANNED_TOMATO,
  COOKING_LEAVES,
  MINCE,
  MUSHROOMS,
  OIL,
  ONION,
  PAELLA_RICE,
  PEPPER,
  PORK,
  RICE,
  ROASTING_VEGETABLE,
  SHELLFISH,
  TUBER,
  WHITE_FISH,
} from './choices';
import { createChoice, createComponent } from './recipeBuilders';

export const SPANISH_MAIN_RECIPES: readonly Recipe[] = [
  {
    id: 'chicken_paella',
    name: { en: 'Paella with {protein} and {vegetable}', es: 'Paella de {protein} y {vegetable}' },
    slots: ['lunch'],
    minutes: 35,
    components: [
      createComponent('protein', createChoice(['chicken_thigh', 'chicken_breast'], ['rabbit'])),
      createComponent('carbohydrate', PAELLA_RICE),
      createComponent('vegetable', createChoice(['green_beans'], ['artichoke']), 0.7),
      createComponent('vegetable', CANNED_TOMATO, 0.5),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Brown {protein} in {fat} in a wide pan, then add {vegetables} and paprika.',
        es: 'Dora {protein} en {fat} en una paella y sofríe {vegetables} con pimentón.',
      },
      {
        en: 'Add {carbohydrate}, saffron and two and a half times its volume of hot water.',
        es: 'Añade {carbohydrate}, azafrán y dos veces y media su volumen de agua caliente.',
      },
      {
        en: 'Cook for 18 minutes without stirring, and rest for 5.',
        es: 'Cuece 18 minutos sin remover y deja reposar 5.',
      },
    ],
  },
  {
    id: 'seafood_rice',
    name: { en: 'Spanish rice with {protein}', es: 'Arroz marinero con {protein}' },
    slots: ['lunch'],
    minutes: 35,
    components: [
      createComponent('protein', SHELLFISH),
      createComponent('carbohydrate', PAELLA_RICE),
      createComponent('vegetable', PEPPER),
      createComponent('vegetable', CANNED_TOMATO, 0.5),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Soften {vegetables} in {fat} with garlic and paprika.',
        es: 'Sofríe {vegetables} en {fat} con ajo y pimentón.',
      },
      {
        en: 'Add {carbohydrate}, saffron and three times its volume of hot water. Cook for 13 minutes.',
        es: 'Añade {carbohydrate}, azafrán y el triple de su volumen de agua caliente. Cuece 13 minutos.',
      },
      { en: 'Add {protein} and cook for 5 minutes more.', es: 'Incorpora {protein} y cuece 5 minutos más.' },
    ],
  },
  {
    id: 'vegetable_paella',
    name: { en: 'Vegetable paella with {protein}', es: 'Paella de verduras con {protein}' },
    slots: ['lunch'],
    minutes: 35,
    components: [
      createComponent('protein', createChoice(['chickpeas'], ['white_beans', 'fava_beans']), 0.8),
      createComponent('carbohydrate', PAELLA_RICE, 0.9),
      createComponent('vegetable', PEPPER),
      createComponent('vegetable', createChoice(['green_beans'], ['artichoke']), 0.7),
      createComponent('vegetable', CANNED_TOMATO, 0.5),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Soften {vegetables} in {fat} with garlic and paprika.',
        es: 'Sofríe {vegetables} en {fat} con ajo y pimentón.',
      },
      {
        en: 'Add {carbohydrate}, {protein}, saffron and enough hot water to cover by a finger.',
        es: 'Añade {carbohydrate}, {protein}, azafrán y agua caliente hasta cubrir un dedo.',
      },
      {
        en: 'Cook for 18 minutes without stirring, and rest for 5.',
        es: 'Cuece 18 minutos sin remover y deja reposar 5.',
      },
    ],
  },
  {
    id: 'lentil_stew',
    name: { en: 'Stewed {protein} with {carbohydrate}', es: 'Guiso de {protein} con {carbohydrate}' },
    slots: ['lunch'],
    minutes: 45,
    components: [
      createComponent('protein', createChoice(['lentils'], ['split_peas', 'mung_beans']), 1.15),
      createComponent('carbohydrate', 'potato', 0.6),
      createComponent('vegetable', 'carrot'),
      createComponent('vegetable', ONION),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Soften {vegetables} in {fat} with garlic, a bay leaf and paprika.',
        es: 'Sofríe {vegetables} en {fat} con ajo, laurel y pimentón.',
      },
      {
        en: 'Add {protein} and {carbohydrate} in chunks, and cover with water.',
        es: 'Añade {protein} y {carbohydrate} en trozos, y cubre con agua.',
      },
      { en: 'Simmer for 35 minutes, until tender.', es: 'Cuece a fuego lento 35 minutos.' },
    ],
  },
  {
    id: 'lentils_with_rice',
    name: { en: '{protein} with {carbohydrate}', es: '{protein} con {carbohydrate}' },
    slots: ['lunch'],
    minutes: 40,
    components: [
      createComponent('protein', createChoice(['lentils'], ['mung_beans'])),
      createComponent('carbohydrate', RICE, 0.7),
      createComponent('vegetable', 'carrot'),
      createComponent('vegetable', ONION),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Soften {vegetables} in {fat} with garlic and cumin.',
        es: 'Sofríe {vegetables} en {fat} con ajo y comino.',
      },
      {
        en: 'Add {protein} and plenty of water, and simmer for 15 minutes.',
        es: 'Añade {protein} y agua abundante, y cuece 15 minutos.',
      },
      {
        en: 'Add {carbohydrate} and cook for 20 minutes more.',
        es: 'Incorpora {carbohydrate} y cuece 20 minutos más.',
      },
    ],
  },
  {
    id: 'potaje',
    name: {
      en: 'Potaje of {protein2} with {protein} and {vegetable}',
      es: 'Potaje de {protein2} con {protein} y {vegetable}',
    },
    slots: ['lunch'],
    minutes: 25,
    components: [
      createComponent('protein', createChoice(['cod'], ['hake']), 0.8),
      createComponent('protein', createChoice(['chickpeas'], ['white_beans'])),
      createComponent('vegetable', COOKING_LEAVES),
      createComponent('vegetable', ONION),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Soften {vegetable2} in {fat} with garlic and paprika.',
        es: 'Sofríe {vegetable2} en {fat} con ajo y pimentón.',
      },
      {
        en: 'Add {protein2} and a glass of water, and simmer for 10 minutes.',
        es: 'Añade {protein2} y un vaso de agua, y cuece 10 minutos.',
      },
      {
        en: 'Add {vegetable} and {protein} in chunks, and cook for 5 minutes.',
        es: 'Incorpora {vegetable} y {protein} en trozos, y cuece 5 minutos.',
      },
    ],
  },
  {
    id: 'chickpeas_with_spinach',
    name: { en: 'Seville-style {protein} with {vegetable}', es: '{protein} con {vegetable} a la sevillana' },
    slots: ['lunch', 'dinner'],
    minutes: 15,
    components: [
      createComponent('protein', 'chickpeas', 1.3),
      createComponent('vegetable', COOKING_LEAVES, 1.5),
      createComponent('vegetable', CANNED_TOMATO, 0.6),
      createComponent('carbohydrate', BREAD_OR_TORTILLAS, 0.7),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Warm {fat} with garlic, cumin and paprika, then add {vegetables}.',
        es: 'Calienta {fat} con ajo, comino y pimentón, y añade {vegetables}.',
      },
      { en: 'Add {protein} and cook for 8 minutes.', es: 'Incorpora {protein} y cocina 8 minutos.' },
      { en: 'Serve with {carbohydrate}.', es: 'Sirve con {carbohydrate}.' },
    ],
  },
  {
    id: 'white_bean_stew',
    name: { en: 'Stewed {protein} with vegetables', es: 'Estofado de {protein} con verduras' },
    slots: ['lunch'],
    minutes: 25,
    components: [
      createComponent('protein', createChoice(['white_beans'], ['pinto_beans', 'kidney_beans']), 1.5),
      createComponent('vegetable', PEPPER),
      createComponent('vegetable', 'carrot'),
      createComponent('vegetable', ONION),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Soften {vegetables} in {fat} with garlic, a bay leaf and paprika.',
        es: 'Sofríe {vegetables} en {fat} con ajo, laurel y pimentón.',
      },
      {
        en: 'Add {protein} and a glass of water, and simmer for 15 minutes.',
        es: 'Añade {protein} y un vaso de agua, y cuece 15 minutos.',
      },
    ],
  },
  {
    id: 'spanish_omelet',
    name: { en: 'Spanish omelet with {vegetable2}', es: 'Tortilla española con {vegetable2}' },
    slots: ['dinner'],
    minutes: 30,
    components: [
      createComponent('protein', 'egg', 1.5),
      createComponent('carbohydrate', 'potato'),
      createComponent('vegetable', 'onion'),
      createComponent('vegetable', 'tomato'),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Slice {carbohydrate} and {vegetable} thinly, and cook covered in {fat} for 15 minutes.',
        es: 'Corta en láminas {carbohydrate} y {vegetable}, y pocha en {fat} 15 minutos con la sartén tapada.',
      },
      {
        en: 'Beat {protein}, mix everything and cook for 3 minutes a side, until set.',
        es: 'Bate {protein}, mezcla todo y cuaja 3 minutos por lado.',
      },
      {
        en: 'Serve with {vegetable2}, sliced and salted.',
        es: 'Sirve con {vegetable2} en rodajas y una pizca de sal.',
      },
    ],
  },
  {
    id: 'pisto_with_eggs',
    name: { en: 'Pisto with {protein}', es: 'Pisto con {protein}' },
    slots: ['dinner'],
    minutes: 30,
    components: [
      createComponent('protein', createChoice(['egg'], ['tofu_firm']), 1.2),
      createComponent('vegetable', ROASTING_VEGETABLE),
      createComponent('vegetable', PEPPER),
      createComponent('vegetable', CANNED_TOMATO),
      createComponent('carbohydrate', BREAD_OR_TORTILLAS),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Dice {vegetable} and {vegetable2}, and soften in {fat} for 10 minutes.',
        es: 'Corta en dados {vegetable} y {vegetable2}, y pocha en {fat} 10 minutos.',
      },
      { en: 'Add {vegetable3} and simmer for 10 minutes.', es: 'Añade {vegetable3} y cuece 10 minutos.' },
      {
        en: 'Add {protein}, cover for 5 minutes and serve with {carbohydrate}.',
        es: 'Incorpora {protein}, tapa 5 minutos y sirve con {carbohydrate}.',
      },
    ],
  },
  {
    id: 'baked_fish_with_potatoes',
    name: { en: 'Baked {protein} with {carbohydrate}', es: '{protein} al horno con {carbohydrate}' },
    slots: ['lunch', 'dinner'],
    minutes: 40,
    components: [
      createComponent('protein', WHITE_FISH),
      createComponent('carbohydrate', 'potato'),
      createComponent('vegetable', PEPPER),
      createComponent('vegetable', ONION),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Slice {carbohydrate}, {vegetables}, and bake with {fat} at 200 °C (400 °F) for 25 minutes.',
        es: 'Corta en rodajas {carbohydrate}, {vegetables}, y hornea con {fat} a 200 °C 25 minutos.',
      },
      {
        en: 'Lay {protein} on top with garlic and parsley, and bake for 10 minutes more.',
        es: 'Coloca encima {protein} con ajo y perejil, y hornea 10 minutos más.',
      },
    ],
  },
  {
    id: 'marmitako',
    name: { en: 'Marmitako with {protein}', es: 'Marmitako de {protein}' },
    slots: ['lunch'],
    minutes: 35,
    components: [
      createComponent('protein', createChoice(['tuna_steak'], ['salmon', 'hake']), 0.9),
      createComponent('carbohydrate', 'potato', 1.2),
      createComponent('vegetable', PEPPER),
      createComponent('vegetable', ONION),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Soften {vegetables} in {fat} with garlic and paprika.',
        es: 'Sofríe {vegetables} en {fat} con ajo y pimentón.',
      },
      {
        en: 'Add {carbohydrate} in chunks, cover with water and simmer for 20 minutes.',
        es: 'Añade {carbohydrate} en trozos, cubre con agua y cuece 20 minutos.',
      },
      { en: 'Add {protein}, diced, and cook for 4 minutes.', es: 'Incorpora {protein} en dados y cuece 4 minutos.' },
    ],
  },
  {
    id: 'country_salad',
    name: { en: 'Country salad with {protein}', es: 'Ensalada campera con {protein}' },
    slots: ['lunch', 'dinner'],
    minutes: 25,
    components: [
      createComponent('protein', CANNED_FISH),
      createComponent('protein', 'egg', 0.5),
      createComponent('carbohydrate', 'potato'),
      createComponent('vegetable', 'tomato'),
      createComponent('vegetable', PEPPER, 0.6),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Boil {carbohydrate} for 20 minutes, and {protein2} for 10. Cool and dice.',
        es: 'Cuece {carbohydrate} 20 minutos y {protein2} 10. Deja enfriar y trocea.',
      },
      {
        en: 'Mix with {vegetables}, {protein}, {fat} and salt.',
        es: 'Mezcla con {vegetables}, {protein}, {fat} y sal.',
      },
    ],
  },
  {
    id: 'garlic_chicken',
    name: { en: 'Garlic {protein} with {carbohydrate}', es: '{protein} al ajillo con {carbohydrate}' },
    slots: ['lunch', 'dinner'],
    minutes: 30,
    components: [
      createComponent('protein', createChoice(['chicken_thigh', 'chicken_breast'], ['rabbit', 'seitan'])),
      createComponent('carbohydrate', 'potato'),
      createComponent('vegetable', MUSHROOMS),
      createComponent('fat', OIL),
    ],
    steps: [
      { en: 'Dice {carbohydrate} and boil for 10 minutes.', es: 'Corta {carbohydrate} en dados y cuece 10 minutos.' },
      {
        en: 'Brown {protein} in {fat} with four garlic cloves, until cooked through.',
        es: 'Dora {protein} en {fat} con cuatro dientes de ajo, hasta que se haga por dentro.',
      },
      {
        en: 'Add the dice and {vegetable}, and sauté for 5 minutes with parsley.',
        es: 'Añade los dados y {vegetable}, y saltea 5 minutos con perejil.',
      },
    ],
  },
  {
    id: 'meatballs_with_rice',
    name: {
      en: 'Meatballs in tomato sauce with {carbohydrate}',
      es: 'Albóndigas en salsa de tomate con {carbohydrate}',
    },
    slots: ['lunch'],
    minutes: 30,
    components: [
      createComponent('protein', MINCE),
      createComponent('carbohydrate', RICE),
      createComponent('vegetable', CANNED_TOMATO),
      createComponent('vegetable', ONION),
      createComponent('fat', OIL, 0.7),
    ],
    steps: [
      {
        en: 'Season {protein} with garlic and parsley, shape into balls and brown in {fat}.',
        es: 'Aliña {protein} con ajo y perejil, forma bolas y dóralas en {fat}.',
      },
      { en: 'Add {vegetables} and simmer for 15 minutes.', es: 'Añade {vegetables} y cuece 15 minutos.' },
      { en: 'Meanwhile, boil {carbohydrate} until tender.', es: 'Mientras tanto, cuece {carbohydrate}.' },
    ],
  },
  {
    id: 'pork_with_peppers',
    name: { en: '{protein} with {vegetable} and {carbohydrate}', es: '{protein} con {vegetable} y {carbohydrate}' },
    slots: ['lunch', 'dinner'],
    minutes: 25,
    components: [
      createComponent('protein', PORK),
      createComponent('carbohydrate', TUBER),
      createComponent('vegetable', PEPPER, 1.8),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Cut {carbohydrate} into wedges and roast with {vegetable} and {fat} at 220 °C (425 °F) for 25 minutes.',
        es: 'Corta {carbohydrate} en gajos y asa con {vegetable} y {fat} a 220 °C 25 minutos.',
      },
      {
        en: 'Grill {protein} for 3 to 4 minutes a side, until cooked through.',
        es: 'Haz {protein} a la plancha, 3 o 4 minutos por lado.',
      },
    ],
  },
  {
    id: 'shrimp_revuelto',
    name: { en: 'Revuelto with {protein} and {vegetable}', es: 'Revuelto de {protein} y {vegetable}' },
    slots: ['dinner'],
    minutes: 10,
    components: [
      createComponent('protein', 'shrimp', 0.8),
      createComponent('protein', 'egg'),
      createComponent('vegetable', createChoice(['asparagus', 'mushrooms'])),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Sauté {vegetable} in {fat} with garlic for 4 minutes, then add {protein} for 2.',
        es: 'Saltea {vegetable} en {fat} con ajo 4 minutos y añade {protein} 2 minutos más.',
      },
      {
        en: 'Beat {protein2}, pour in and stir over low heat until set.',
        es: 'Bate {protein2}, vierte y remueve a fuego lento hasta que cuaje.',
      },
    ],
  },
  {
    id: 'cuban_rice',
    name: { en: 'Cuban-style rice with {protein}', es: 'Arroz a la cubana con {protein}' },
    slots: ['lunch', 'dinner'],
    minutes: 20,
    components: [
      createComponent('protein', 'egg'),
      createComponent('carbohydrate', RICE, 1.1),
      createComponent('vegetable', CANNED_TOMATO),
      createComponent('fruit', 'banana'),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Boil {carbohydrate} until tender, and simmer {vegetable} with garlic for 10 minutes.',
        es: 'Cuece {carbohydrate} y reduce {vegetable} con ajo 10 minutos.',
      },
      {
        en: 'Fry {fruit}, halved, and {protein} in {fat}. Serve everything together.',
        es: 'Fríe {fruit} a lo largo y {protein} en {fat}. Sirve todo junto.',
      },
    ],
  },
  {
    id: 'beef_stew',
    name: { en: '{protein} stew with {carbohydrate}', es: 'Estofado de {protein} con {carbohydrate}' },
    slots: ['lunch'],
    minutes: 60,
    components: [
      createComponent('protein', createChoice(['beef_sirloin', 'turkey_breast'], ['veal', 'lamb_leg', 'seitan'])),
      createComponent('carbohydrate', 'potato'),
      createComponent('vegetable', 'carrot'),
      createComponent('vegetable', ONION),
      createComponent('vegetable', 'peas', 0.6),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Dice {protein} and brown in {fat}. Add {vegetables}, a bay leaf and water to cover.',
        es: 'Corta {protein} en dados y dora en {fat}. Añade {vegetables}, laurel y agua hasta cubrir.',
      },
      {
        en: 'Simmer for 25 minutes, add {carbohydrate} in chunks and cook for 20 more.',
        es: 'Cuece 25 minutos, incorpora {carbohydrate} en trozos y deja 20 más.',
      },
    ],
  },
];
