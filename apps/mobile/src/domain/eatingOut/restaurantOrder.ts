import type { Allergen, DietType, Macros } from '@/api/schema.gen';
import type { LocalizedText } from '../localizedText';

export const RESTAURANT_TYPES = [
  'daily_special',
  'tapas',
  'italian',
  'asian',
  'japanese',
  'mexican',
  'grill',
  'burger',
  'indian',
  'middle_eastern',
  'cafe',
] as const;

export type RestaurantType = (typeof RESTAURANT_TYPES)[number];

type OrderingTip =
  | 'addProtein'
  | 'askFishSauce'
  | 'askFryer'
  | 'askGhee'
  | 'askNoCheese'
  | 'askStock'
  | 'askVegan'
  | 'bowlNotWrap'
  | 'cheeseAside'
  | 'dressingAside'
  | 'extraVegetables'
  | 'fruitDessert'
  | 'grilledNotFried'
  | 'leaveBroth'
  | 'leaveOil'
  | 'pastaPortion'
  | 'pickTwo'
  | 'plainRolls'
  | 'plainYogurt'
  | 'removeSkin'
  | 'riceOrNaan'
  | 'saladStarter'
  | 'sauceAside'
  | 'share'
  | 'skipBread'
  | 'skipChips'
  | 'soySauce'
  | 'steamedNotFried'
  | 'steamedRice'
  | 'swapFries'
  | 'thinCrust'
  | 'tomatoSauce'
  | 'twoStarters'
  | 'waterNotSoda'
  | 'yogurtSauce';

export interface RestaurantOrder {
  restaurantType: RestaurantType;
  name: LocalizedText;
  grams: number;
  /** For the whole order. */
  macros: Macros;
  /** What the usual recipe contains. No list proves that a restaurant's dish is free of an allergen. */
  allergens: Allergen[];
  strictestDiet: DietType;
  tip: OrderingTip;
}
