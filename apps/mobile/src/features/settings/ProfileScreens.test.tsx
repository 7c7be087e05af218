import { act, fireEvent, screen } from '@testing-library/react-native';
import { writeAllergies } from '@/features/profile/commands';
import { loadProfile } from '@/features/profile/queries';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan } from '@/testing/trainingDriver';
import { hideToast } from '@/store/toastStore';
import { DietScreen, ProfileScreen } from './ProfileScreens';

let context;

async function saveForm() {
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText('Changes saved');
  return loadProfile(context.database);
}

beforeEach(async () => {
  hideToast();
  context = await createTestContext({ date: '2027-01-04' });
  await createTestPlan(context, {}, { units: 'imperial' });
  context.clock.setDate('2027-01-20');
});

describe('ProfileScreen', () => {
  it('changes no stored measurement when saved unedited in other units', async () => {
    const expected = await loadProfile(context.database);
    renderScreen(<ProfileScreen />, context);

    expect(await saveForm()).toMatchObject(expected);
  });

  it("logs an edited weight as today's", async () => {
    renderScreen(<ProfileScreen />, context);

    fireEvent.changeText(await screen.findByLabelText('Weight'), '187,5');

    expect((await saveForm()).bodyWeight).toMatchObject({ date: '2027-01-20', weight: { value: 187.5, unit: 'lb' } });
  });
});

describe('DietScreen', () => {
  it('keeps an allergy that was added while the form was open', async () => {
    renderScreen(<DietScreen />, context);
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Peanuts' }));

    await act(() => context.database.runTransaction((transaction) => writeAllergies(transaction, ['sesame'])));

    expect((await saveForm()).allergies).toEqual(['peanuts', 'sesame']);
  });
});
