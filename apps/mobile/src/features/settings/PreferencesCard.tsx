import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unitSystemValues } from '@/api/schema.gen';
import { Card, Column, SegmentedControl, Text } from '@/components';
import { saveSettings } from '@/features/profile/commands';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { usePreferenceStore } from '@/store/preferenceStore';

interface PreferenceProps<Value> {
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

function Preference<Value extends string>({ values, getLabel, ...props }: PreferenceProps<Value>): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="label" color="secondary" aria-hidden>
        {props.label}
      </Text>
      <SegmentedControl {...props} options={values.map((value) => ({ value, label: getLabel(value) }))} />
    </Column>
  );
}

/** Units follow the account to every phone. Language and appearance belong to this phone. */
export function PreferencesCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { units } = useFormat();
  const { language, appearance } = usePreferenceStore();
  const save = useCommand(saveSettings);
  return (
    <Card>
      <Preference
        label={t('units.title')}
        values={unitSystemValues}
        getLabel={(value) => t(`units.${value}`)}
        value={units}
        onChange={(value) => save.run({ units: value })}
      />
      <Preference
        label={t('language.title')}
        values={['system', 'en', 'es']}
        getLabel={(value) => t(`language.${value}`)}
        value={language}
        onChange={(value) => usePreferenceStore.setState({ language: value })}
      />
      <Preference
        label={t('appearance.title')}
        values={['system', 'light', 'dark']}
        getLabel={(value) => t(`appearance.${value}`)}
        value={appearance}
        onChange={(value) => usePreferenceStore.setState({ appearance: value })}
      />
    </Card>
  );
}
