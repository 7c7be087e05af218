import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@/api/ApiError';
import { Button } from '@/components';
import { i18n } from '@/i18n/i18n';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { useCommand } from './useCommand';

function FailingButton({ error }) {
  const command = useCommand(() => Promise.reject(error));
  return <Button label="Run" onPress={() => command.run()} />;
}

async function runFailingCommand(error) {
  const reportError = jest.fn();
  renderScreen(<FailingButton error={error} />, await createTestContext(), {
    crashReporter: { setUserId: jest.fn(), reportError },
  });
  fireEvent.press(await screen.findByText('Run'));
  await screen.findByText(i18n.t('saveError'));
  return reportError;
}

it('sends a failed command to the crash reporter', async () => {
  const error = new Error('database is full');

  expect(await runFailingCommand(error)).toHaveBeenCalledWith(error);
});

it('does not report a failed request', async () => {
  expect(await runFailingCommand(new ApiError('offline'))).not.toHaveBeenCalled();
});
