import { expect, test } from '../support/fixtures';
import { fillAmount, getIngredientName, getMealCard, tapExactly } from '../support/nutrition';

const VIEWPORT_ONLY = { isFullLength: false };

test('nutrition day, swap and meal', async ({ phone }) => {
  const { t } = phone;
  await phone.loadScenario('nutritionWeek');
  await phone.page.getByTestId('today-meals').scrollIntoViewIfNeeded();
  await phone.capture('today-meals', VIEWPORT_ONLY);
  await phone.navigate('/nutrition');
  await getMealCard(phone, 'dinner').waitFor();
  await phone.capture('nutrition-day');

  await getMealCard(phone, 'dinner').getByText(getIngredientName(phone, 'chicken_breast')).click();
  await phone.capture('nutrition-swap', VIEWPORT_ONLY);
  await phone.page.getByRole('textbox', { name: t('nutrition:swap.search') }).fill('tofu');
  await phone.tap(getIngredientName(phone, 'tofu_firm'));
  await phone.page.getByRole('switch').click();
  await phone.capture('nutrition-swap-preview', VIEWPORT_ONLY);
  await tapExactly(phone, t('common:back'));
  await phone.tap(t('nutrition:swap.editAmount'));
  await phone.capture('nutrition-amount', VIEWPORT_ONLY);
  await fillAmount(phone, '600');
  await tapExactly(phone, t('common:save'));
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await phone.getText(t('nutrition:day.deviationTitle')).scrollIntoViewIfNeeded();
  await phone.capture('nutrition-off-target', VIEWPORT_ONLY);

  await phone.tap(t('nutrition:week.following'));
  await phone.capture('nutrition-unplanned');

  await phone.navigate('/meal?date=2027-01-05&slot=lunch');
  await phone.capture('meal');
  await phone.tap(t('nutrition:meal.replace'));
  await phone.capture('meal-replace', VIEWPORT_ONLY);
});

test('food search and targets', async ({ phone }) => {
  const { t } = phone;
  await phone.loadScenario('nutritionWeek', { sex: 'female', units: 'imperial' });
  await phone.navigate('/targets');
  await phone.capture('targets');

  await phone.navigate('/food-search');
  await phone.capture('food-search-recent');
  const searchField = phone.page.getByRole('textbox', { name: t('nutrition:search.placeholder') });
  await searchField.fill('zzqx');
  await phone.capture('food-search-empty');
  await searchField.fill('yogur');
  await phone.capture('food-search', VIEWPORT_ONLY);
  await phone.tap(getIngredientName(phone, 'greek_yogurt'));
  await phone.capture('food-log', VIEWPORT_ONLY);
});

test('shopping list and pantry', async ({ phone }) => {
  const { t } = phone;
  await phone.loadScenario('nutritionWeek');
  await phone.navigate('/shopping');
  await phone.page.getByRole('checkbox', { name: getIngredientName(phone, 'broccoli') }).click();
  await phone.capture('shopping');

  await phone.navigate('/pantry');
  await phone.capture('pantry');
  await phone.tap(getIngredientName(phone, 'white_rice'));
  await phone.capture('pantry-item', VIEWPORT_ONLY);
  await tapExactly(phone, t('common:save'));
  await phone.tap('Gazpacho');
  await phone.capture('pantry-product', VIEWPORT_ONLY);
  await phone.tap(t('nutrition:pantry.link'));
  await phone.capture('pantry-picker', VIEWPORT_ONLY);
});

test('empty pantry', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.navigate('/pantry');
  await phone.capture('pantry-empty');
});
