import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldError, NavigationHeader, OfflineNotice, PageTitle, Screen } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useApi } from '@/providers/useApi';
import { useServices } from '@/services/services';
import { useSecondsSince } from '@/services/useNow';
import { beginSession } from '@/store/sessionStore';
import { showToast } from '@/store/toastStore';
import { CodeInput } from './CodeInput';
import { CODE_LENGTH, describeSignInError, requestCode, verifyCode } from './signIn';

const RESEND_DELAY_SECONDS = 30;

export function CodeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { language } = useFormat();
  const { email } = useLocalSearchParams<{ email: string }>();
  const { clock, tokenStorage } = useServices();
  const api = useApi();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [sentAt, setSentAt] = useState(() => clock.getNow().getTime());
  const secondsUntilResend = RESEND_DELAY_SECONDS - useSecondsSince(sentAt);

  const showError = (error: unknown): void => setErrorMessage(describeSignInError(t, error));
  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(api, tokenStorage, { email, code: enteredCode }),
    onSuccess: beginSession,
    onError: showError,
  });
  const resending = useMutation({
    mutationFn: () => requestCode(api, { email, language }),
    onSuccess: () => {
      changeCode('');
      setSentAt(clock.getNow().getTime());
      showToast({ message: t('resent') });
    },
    onError: showError,
  });

  function changeCode(nextCode: string): void {
    if (nextCode === code && code !== '') return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
  }

  function submit(): void {
    if (code.length === CODE_LENGTH) verification.mutate(code);
    else setErrorMessage(t('errors.incompleteCode'));
  }

  return (
    <Screen
      header={<NavigationHeader title={t('codeHeader')} />}
      footer={<Button label={t('verify')} isLoading={verification.isPending} onPress={submit} />}
    >
      <OfflineNotice message={t('offline')} />
      <PageTitle title={t('codeTitle')} subtitle={t('codeSubtitle', { email })} />
      <CodeInput label={t('code')} code={code} hasError={errorMessage !== undefined} onChange={changeCode} />
      <FieldError message={errorMessage} />
      <Button
        variant="text"
        label={secondsUntilResend > 0 ? t('resendIn', { seconds: secondsUntilResend }) : t('resend')}
        disabled={secondsUntilResend > 0}
        isLoading={resending.isPending}
        onPress={() => resending.mutate()}
      />
    </Screen>
  );
}
