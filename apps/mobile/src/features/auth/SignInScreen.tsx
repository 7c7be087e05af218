import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BrandMark, Button, Column, FormField, IconTile, Notice, OfflineNotice, Row, Screen, Text } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useApi } from '@/providers/useApi';
import { useSessionStore } from '@/store/sessionStore';
import { spacing } from '@/theme';
import { describeSignInError, requestCode } from './signIn';

const BENEFITS = [
  { key: 'plan', icon: 'flag', tone: 'training' },
  { key: 'adapts', icon: 'pulse', tone: 'recovery' },
  { key: 'explains', icon: 'bulb', tone: 'nutrition' },
] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { language } = useFormat();
  const api = useApi();
  const endReason = useSessionStore((state) => state.endReason);
  const form = useForm({
    defaultValues: { email: '' },
    resolver: zodResolver(
      z.object({
        email: z
          .string()
          .trim()
          .pipe(z.email(t('errors.invalidEmail'))),
      }),
    ),
  });

  const submit = form.handleSubmit(async ({ email }) => {
    try {
      await requestCode(api, { email, language });
      router.navigate({ pathname: '/code', params: { email } });
    } catch (error) {
      form.setError('email', { message: describeSignInError(t, error) });
    }
  });

  return (
    <Screen
      footer={
        <Column>
          <FormField
            control={form.control}
            name="email"
            label={t('email')}
            hint={t('emailHint')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            maxLength={254}
            onSubmitEditing={() => void submit()}
          />
          <Button label={t('sendCode')} isLoading={form.formState.isSubmitting} onPress={() => void submit()} />
        </Column>
      }
    >
      {endReason && <Notice message={t(`endReason.${endReason}`)} />}
      <OfflineNotice message={t('offline')} />
      <Column gap="xl" justify="center" style={{ flexGrow: 1, padding: spacing.sm }}>
        <BrandMark height={104} />
        <Column gap="sm">
          <Text role="heading" variant="title" style={{ fontSize: 44, lineHeight: 50 }}>
            Cumbre
          </Text>
          <Text color="secondary" style={{ fontSize: 19, lineHeight: 26 }}>
            {t('tagline')}
          </Text>
        </Column>
        <Column>
          {BENEFITS.map(({ key, icon, tone }) => (
            <Row key={key} gap="md">
              <IconTile name={icon} tone={tone} size={36} />
              <Text variant="label" isFlexible>
                {t(`benefits.${key}`)}
              </Text>
            </Row>
          ))}
        </Column>
      </Column>
    </Screen>
  );
}
