import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import type { EvidenceTopic } from '@/api/schema.gen';
import type { EvidenceSource } from '@/catalog/evidence/sources';
import { EVIDENCE_TOPICS, listTopicSources } from '@/catalog/evidence/topics';
import {
  Button,
  Column,
  DetailCard,
  LinkButton,
  ListCard,
  Notice,
  PageTitle,
  Row,
  SectionHeader,
  Text,
} from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { showToast } from '@/store/toastStore';
import { spacing } from '@/theme';
import { describeTopic } from './describeTopic';
import { openEvidence } from './openEvidence';
import { StrengthPill } from './StrengthPill';

function SourceItem({ source: { finding, citation, doi, strength } }: { source: EvidenceSource }): ReactElement {
  const { t } = useTranslation('evidence');
  const format = useFormat();

  function openSource(): void {
    Linking.openURL(`https://doi.org/${doi}`).catch(() => showToast({ message: t('openError'), isError: true }));
  }

  return (
    <Column gap="sm" align="flex-start" style={styles.source}>
      <StrengthPill strength={strength} isShort />
      <Text>{format.text(finding)}</Text>
      <Text variant="caption" color="secondary">
        {citation}
      </Text>
      {doi ? (
        <Row style={styles.link}>
          <LinkButton label={`DOI ${doi}`} icon="open-outline" onPress={openSource} />
        </Row>
      ) : null}
    </Column>
  );
}

export function TopicDetail({ topic }: { topic: EvidenceTopic }): ReactElement {
  const { t } = useTranslation('evidence');
  const { title, rule, research, limits } = describeTopic(topic, useFormat());
  return (
    <>
      <PageTitle title={title} />
      <DetailCard title={t('rule')}>
        <Text>{rule}</Text>
      </DetailCard>
      <DetailCard title={t('research')} accessory={<StrengthPill strength={EVIDENCE_TOPICS[topic].strength} />}>
        <Text>{research}</Text>
        <Notice icon="alert-circle" tone="effort" title={t('limits')} message={limits} />
      </DetailCard>
      <SectionHeader title={t('sources')} />
      <ListCard>
        {listTopicSources(topic).map((source) => (
          <SourceItem key={source.citation} source={source} />
        ))}
      </ListCard>
      <Button label={t('allTopics')} variant="surface" onPress={() => openEvidence()} />
    </>
  );
}

const styles = StyleSheet.create({ source: { paddingVertical: spacing.md }, link: { maxWidth: '100%' } });
