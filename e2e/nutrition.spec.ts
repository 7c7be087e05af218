import { listDates } from '@/domain/calendar';
import { expect, test } from './support/fixtures';
import { fillAmount, getMealCard, tapExactly } from './support/nutrition';

async function readDinnerProtein(phone) {
  const text = await getMealCard(phone, 'dinner').innerText();
  return Number(text.match(/(\d+)\sg protein/)[1]);
}

/** Adds up the rice of every meal from Monday to Sunday, as the Nutrition tab shows them. */
async function sumWeekRice(phone) {
  let grams = 0;
  // Monday comes last: it is on screen already, and can still show the meals from before regenerating.
  for (const date of listDates('2027-01-04', '2027-01-10').reverse()) {
    await phone.page.getByRole('radio', { name: ` ${Number(date.slice(8))} January` }).click();
    await phone.page.getByTestId(`summary-${date}`).waitFor();
    for (const row of await phone.page.getByRole('button', { name: /^Swap White rice/ }).all()) {
      grams += Number((await row.getAttribute('aria-label')).match(/(\d+)\sg$/)[1]);
    }
  }
  return grams;
}

test('acceptance 5: swapping 150 g of chicken for tofu raises the grams and holds the protein', async ({ phone }) => {
  await phone.loadScenario('nutritionWeek');
  await phone.navigate('/nutrition');
  const proteinBefore = await readDinnerProtein(phone);

  await getMealCard(phone, 'dinner')
    .getByRole('button', { name: /Chicken breast, raw, 150\sg/ })
    .click();
  await phone.tap(/Firm tofu.*195\sg/);
  await phone.expectAccessible();
  await tapExactly(phone, 'Swap');

  await expect(getMealCard(phone, 'dinner').getByRole('button', { name: /Firm tofu, raw, 195\sg/ })).toBeVisible();
  expect(Math.abs((await readDinnerProtein(phone)) - proteinBefore)).toBeLessThanOrEqual(2);
});

test('acceptance 7: 500 g of pantry rice goes into the meals and comes off the shopping list', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.navigate('/pantry');
  await phone.tap('Add an item');
  await phone.tap('White rice, dry');
  await fillAmount(phone, '500');
  await phone.tap('Add to pantry');

  await phone.navigate('/nutrition');
  await phone.tap('Regenerate this week');
  await phone.tap('Regenerate meals');
  await expect(phone.getText('Your meals and shopping list are updated.')).toBeVisible();

  const neededGrams = await sumWeekRice(phone);
  expect(neededGrams).toBeGreaterThan(500);
  await phone.tap('Shopping');
  await expect(phone.page.getByRole('checkbox', { name: /White rice/ })).toContainText(
    new RegExp(`500\\sg in the pantry${neededGrams - 500}\\sg$`),
  );
});

test('a meal eaten offline appears on a second phone, with the same plan', async ({ phone, launchPhone }) => {
  await phone.loadScenario('freshStrength');
  await phone.navigate('/nutrition');
  await getMealCard(phone, 'dinner').waitFor();
  await phone.setOnline(false);
  await phone.page.getByRole('checkbox', { name: 'Breakfast eaten' }).click();
  await phone.setOnline(true);

  const secondPhone = await launchPhone();
  await secondPhone.setDate('2027-01-04', 10);
  await secondPhone.signIn((await phone.getAccount()).email);
  await secondPhone.navigate('/nutrition');

  await expect(secondPhone.page.getByRole('checkbox', { name: 'Breakfast eaten' })).toBeChecked();
  await expect(getMealCard(secondPhone, 'dinner')).toHaveText(await getMealCard(phone, 'dinner').textContent());
});

test('a scanned product is linked to an ingredient and added to the pantry', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.navigate('/pantry?productName=Virgen%20extra&barcode=8410179000015&quantityG=900');

  await phone.tap('Counts as');
  await phone.tap('Olive oil');
  await phone.tap('Add to pantry');

  await expect(phone.page.getByRole('button', { name: /Virgen extra.*planned/ })).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test('a USDA food is logged offline, and its deletion is undone', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.navigate('/nutrition');
  await phone.setOnline(false);
  await phone.tap('Log a food');
  await phone.page.getByRole('textbox', { name: 'Search foods' }).fill('croissant butter');
  await phone.tap('Croissants, butter');
  await fillAmount(phone, '50');
  await phone.tap('Log as eaten');
  await tapExactly(phone, 'Back');

  await phone.tap(/Croissants, butter/);
  await tapExactly(phone, 'Delete');
  await expect(phone.getText('Removed Croissants, butter.')).toBeVisible();
  await phone.tap('Undo');

  await expect(phone.page.getByRole('button', { name: /Croissants, butter.*203\skcal/ })).toBeVisible();
});

test('the nutrition screens are accessible', async ({ phone }) => {
  await phone.loadScenario('nutritionWeek', { sex: 'female' });

  for (const path of [
    '/nutrition',
    '/meal?slot=dinner',
    '/targets',
    '/food-search?query=kiwi',
    '/shopping',
    '/pantry',
  ]) {
    await phone.navigate(path);
    await phone.expectAccessible();
  }
});
