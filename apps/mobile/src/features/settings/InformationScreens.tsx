import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconTile, NavigationHeader, Row, Screen, Text, type IconName } from '@/components';
import type { Tone } from '@/theme';

interface InformationScreenProps<Key extends string> {
  title: string;
  tone: Tone;
  items: Record<Key, { title: string; body: string }>;
  icons: Record<Key, IconName>;
  footer?: ReactNode;
}

function InformationScreen<Key extends string>({
  title,
  tone,
  items,
  icons,
  footer,
}: InformationScreenProps<Key>): ReactElement {
  return (
    <Screen header={<NavigationHeader title={title} />} footer={footer}>
      {(Object.keys(icons) as Key[]).map((key) => (
        <Card key={key}>
          <Row gap="md">
            <IconTile name={icons[key]} tone={tone} />
            <Text role="heading" variant="bodyStrong" isFlexible>
              {items[key].title}
            </Text>
          </Row>
          <Text color="secondary" selectable>
            {items[key].body}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <InformationScreen
      title={t('disclaimer.title')}
      tone="health"
      items={t('disclaimer.items', { returnObjects: true })}
      icons={{ device: 'medkit', before: 'chatbubbles', stop: 'hand-left', food: 'pricetag' }}
    />
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <InformationScreen
      title={t('privacy.title')}
      tone="recovery"
      items={t('privacy.items', { returnObjects: true })}
      icons={{ collected: 'list', storage: 'lock-closed', photos: 'camera', crashes: 'bug', deletion: 'trash' }}
      footer={<Button label={t('privacy.action')} onPress={() => router.push('/settings/account')} />}
    />
  );
}

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <InformationScreen
      title={t('credits.title')}
      tone="training"
      items={t('credits.items', { returnObjects: true })}
      icons={{
        ingredients: 'nutrition',
        dishes: 'restaurant',
        products: 'barcode',
        recognition: 'camera',
        norms: 'pulse',
        artwork: 'body',
      }}
    />
  );
}
