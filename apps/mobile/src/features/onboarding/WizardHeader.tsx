import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { BrandMark, Column, IconButton, ProgressBar, Row, Text } from '@/components';
import { MIN_TOUCH_SIZE, useTheme } from '@/theme';

interface WizardHeaderProps {
  stepNumber: number;
  stepCount: number;
  /** Also handles Android's back button. Absent when there is nothing to go back to. */
  onBack?: () => void;
}

export function WizardHeader({ stepNumber, stepCount, onBack }: WizardHeaderProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { colors } = useTheme();

  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Row gap="md">
      {onBack ? (
        <IconButton icon="chevron-back" label={t('common:back')} onPress={() => onBack()} />
      ) : (
        <Column align="center" justify="center" style={{ width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE }}>
          <BrandMark height={24} />
        </Column>
      )}
      <Column isFlexible>
        <ProgressBar fraction={stepNumber / stepCount} color={colors.primary} trackColor={colors.divider} />
      </Column>
      <Text variant="caption" color="secondary" isTabular>
        {t('progress', { step: stepNumber, stepCount })}
      </Text>
    </Row>
  );
}
