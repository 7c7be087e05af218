import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import type { Product } from '@/api/schema.gen';
import { createRandomId } from '@/domain/recordId';
import { writeAllergies } from '@/features/profile/commands';
import { createTestContext, type TestContext } from '@/testing/createTestContext';
import { createTestServices } from '@/testing/createTestServices';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan } from '@/testing/trainingDriver';
import { queuePhoto, saveScan } from './commands';
import { PhotoScreen } from './PhotoScreen';
import { ProductLookupScreen } from './ProductLookupScreen';
import { ScanHistoryScreen } from './ScanHistoryScreen';
import { ScannerScreen } from './ScannerScreen';
import { ScanResultScreen } from './ScanResultScreen';

const PRODUCT: Product = {
  barcode: '2000000000015',
  name: 'Oat bar',
  source: 'open_food_facts',
  per100: { kcal: 400, proteinG: 10, carbsG: 60, fatG: 13 },
  servingG: 30,
  allergens: [],
  ingredientsText: 'Avena, cacahuetes',
};

let context: TestContext;

function renderScanner(camera) {
  renderScreen(<ScannerScreen />, context, { camera: { ...createTestServices(context.clock).camera, ...camera } });
}

async function renderResult() {
  const { id } = await saveScan(context, { id: createRandomId(), food: { product: PRODUCT } });
  useLocalSearchParams.mockReturnValue({ scanId: id });
  renderScreen(<ScanResultScreen />, context);
  await screen.findByText('Oat bar');
}

beforeEach(async () => {
  jest.clearAllMocks();
  context = await createTestContext();
  await createTestPlan(context);
});

describe('scanner', () => {
  it('offers the system settings and search when the camera is denied', async () => {
    const openSystemSettings = jest.fn(async () => {});
    renderScanner({ getPermission: async () => 'denied', openSystemSettings });
    const settingsButton = await screen.findByRole('button', { name: 'Open settings' });

    await act(async () => fireEvent.press(settingsButton));

    expect(openSystemSettings).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Search for a food' })).toBeOnTheScreen();
  });

  it('opens one product for a barcode that is seen in several frames', async () => {
    const Preview = jest.fn(() => null);
    renderScanner({ Preview });
    await screen.findByRole('switch', { name: 'Torch' });
    const { onBarcode } = Preview.mock.lastCall[0];

    act(() => ['036000291453', '036000291452', '036000291452'].forEach((code) => onBarcode(code, 'upc_a')));

    expect(router.push.mock.calls).toEqual([['/scanner/product/0036000291452']]);
  });

  it('keeps a typed code with a wrong check digit and says so', async () => {
    renderScanner({});
    fireEvent.press(await screen.findByRole('button', { name: 'Type the code' }));
    fireEvent.changeText(screen.getByLabelText('Barcode number'), '036000291453');

    fireEvent.press(screen.getByRole('button', { name: 'Look it up' }));

    expect(screen.getByText(/isn’t a valid barcode/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Barcode number')).toHaveDisplayValue('036000291453');
  });
});

describe('result', () => {
  it('names an allergen that only the ingredients mention', async () => {
    await context.database.runTransaction((transaction) => writeAllergies(transaction, ['peanuts']));

    await renderResult();

    expect(screen.getByText('Avoid')).toBeOnTheScreen();
    expect(screen.getByText('The label mentions peanuts')).toBeOnTheScreen();
  });

  it('credits Open Food Facts', async () => {
    await renderResult();

    expect(screen.getByText(/Open Database License/)).toBeOnTheScreen();
  });

  it('judges the typed amount', async () => {
    await renderResult();

    fireEvent.changeText(screen.getByLabelText('Amount'), '900');

    expect(screen.getByText('Okay')).toBeOnTheScreen();
  });

  it('cannot log an invalid amount', async () => {
    await renderResult();

    fireEvent.changeText(screen.getByLabelText('Amount'), 'abc');

    expect(screen.getByRole('button', { name: 'Log as eaten' })).toBeDisabled();
  });

  it('passes the allergens of the ingredients to the pantry', async () => {
    await renderResult();

    fireEvent.press(screen.getByRole('button', { name: 'Add to pantry' }));

    expect(router.push.mock.lastCall[0].params).toMatchObject({ productName: 'Oat bar', allergens: 'gluten,peanuts' });
  });
});

describe('without a connection', () => {
  it('offers the label form for a product that is not on the phone', async () => {
    useLocalSearchParams.mockReturnValue({ barcode: PRODUCT.barcode });

    renderScreen(<ProductLookupScreen />, context);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter the label' })).toBeOnTheScreen();
  });

  it('says that a photo is queued and offers search', async () => {
    useLocalSearchParams.mockReturnValue({ photoId: await queuePhoto(context, '/9j/2Q==') });

    renderScreen(<PhotoScreen />, context);

    expect(await screen.findByText('Saved for later')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search for a food' })).toBeOnTheScreen();
  });
});

it('shows an empty history', async () => {
  renderScreen(<ScanHistoryScreen />, context);

  expect(await screen.findByText('Nothing scanned yet')).toBeOnTheScreen();
});
