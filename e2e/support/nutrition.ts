import type { Locator } from '@playwright/test';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import type { Language } from '@/domain/localizedText';
import { requireIngredient } from '@/domain/nutrition/food';
import type { Phone } from './Phone';

export function getIngredientName(phone: Phone, ingredientId: string): string {
  return requireIngredient(FOOD_CATALOG, ingredientId).name[phone.language as Language];
}

export function getMealCard(phone: Phone, slot: string): Locator {
  return phone.page.getByTestId(`meal-${slot}`);
}

export async function fillAmount(phone: Phone, text: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: phone.t('nutrition:amount.label') }).fill(text);
}

/** Taps the button whose whole name is `name`. */
export async function tapExactly(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('button', { name, exact: true }).last().click();
}
