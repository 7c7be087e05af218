import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { evidenceTopicValues, type EvidenceTopic } from '@/api/schema.gen';
import { EVIDENCE_TOPICS } from '@/catalog/evidence/topics';
import {
  ListCard,
  ListRow,
  NavigationHeader,
  PageTitle,
  Screen,
  SectionHeader,
  Text,
  type IconName,
} from '@/components';
import { groupBy } from '@/domain/collections';
import type { Tone } from '@/theme';
import { openEvidence } from './openEvidence';
import { StrengthPill } from './StrengthPill';
import { TopicDetail } from './TopicDetail';

interface TopicListing {
  group: 'adaptation' | 'planning' | 'nutrition';
  icon: IconName;
  tone: Tone;
}

/** In display order. */
const TOPIC_LISTINGS: Record<EvidenceTopic, TopicListing> = {
  volume_down: { group: 'adaptation', icon: 'trending-down', tone: 'effort' },
  load_progression: { group: 'adaptation', icon: 'barbell', tone: 'training' },
  pain: { group: 'adaptation', icon: 'bandage', tone: 'health' },
  readiness: { group: 'adaptation', icon: 'battery-half', tone: 'recovery' },
  detraining: { group: 'adaptation', icon: 'hourglass', tone: 'effort' },
  minimal_dose: { group: 'adaptation', icon: 'flash', tone: 'recovery' },
  periodization: { group: 'planning', icon: 'stats-chart', tone: 'training' },
  volume: { group: 'planning', icon: 'layers', tone: 'training' },
  taper: { group: 'planning', icon: 'flag', tone: 'nutrition' },
  running_progression: { group: 'planning', icon: 'walk', tone: 'training' },
  race_prediction: { group: 'planning', icon: 'stopwatch', tone: 'training' },
  protein: { group: 'nutrition', icon: 'egg', tone: 'nutrition' },
  energy: { group: 'nutrition', icon: 'flame', tone: 'effort' },
  supplements: { group: 'nutrition', icon: 'flask', tone: 'recovery' },
  verdict: { group: 'nutrition', icon: 'scan', tone: 'nutrition' },
  health_norms: { group: 'nutrition', icon: 'heart', tone: 'health' },
};
const TOPIC_GROUPS = groupBy(Object.keys(TOPIC_LISTINGS) as EvidenceTopic[], (topic) => TOPIC_LISTINGS[topic].group);

function TopicList(): ReactElement {
  const { t } = useTranslation('evidence');
  return (
    <>
      <PageTitle title={t('heading')} subtitle={t('introduction')} />
      {[...TOPIC_GROUPS].map(([group, topics]) => (
        <Fragment key={group}>
          <SectionHeader title={t(`group.${group}`)} />
          <ListCard>
            {topics.map((topic) => (
              <ListRow
                key={topic}
                icon={TOPIC_LISTINGS[topic].icon}
                tone={TOPIC_LISTINGS[topic].tone}
                title={t(`topic.${topic}.title`)}
                subtitle={t('sourceCount', { count: EVIDENCE_TOPICS[topic].sourceIds.length })}
                trailing={<StrengthPill strength={EVIDENCE_TOPICS[topic].strength} isShort />}
                onPress={() => openEvidence(topic)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}

export function EvidenceScreen(): ReactElement {
  const { t } = useTranslation('evidence');
  const params = useLocalSearchParams<{ topic?: string }>();
  const topic = evidenceTopicValues.find((value) => value === params.topic);
  return (
    <Screen key={topic} header={<NavigationHeader title={t('title')} />}>
      {topic ? <TopicDetail topic={topic} /> : <TopicList />}
      <Text variant="caption" color="secondary" align="center">
        {t('method')}
      </Text>
    </Screen>
  );
}
