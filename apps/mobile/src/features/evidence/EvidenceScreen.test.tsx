import { fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { Linking } from 'react-native';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { EvidenceScreen } from './EvidenceScreen';

async function renderTopic(topic) {
  useLocalSearchParams.mockReturnValue({ topic });
  renderScreen(<EvidenceScreen />, await createTestContext());
}

it('opens a source by its DOI', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderTopic('protein');

  fireEvent.press(await screen.findByRole('button', { name: 'DOI 10.1136/bjsports-2017-097608' }));

  expect(openURL).toHaveBeenCalledWith('https://doi.org/10.1136/bjsports-2017-097608');
});

it('lists every topic when the topic is unknown', async () => {
  await renderTopic('astrology');

  expect(await screen.findByText('How your plan adapts')).toBeOnTheScreen();
});
