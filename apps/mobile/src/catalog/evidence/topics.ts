import type { EvidenceTopic } from '@/api/schema.gen';
import { EVIDENCE_SOURCES, type EvidenceSource, type EvidenceStrength } from './sources';

interface TopicEvidence {
  /** A rule whose exact figures are product decisions is weak, whatever supports its principle. */
  strength: EvidenceStrength;
  sourceIds: readonly (keyof typeof EVIDENCE_SOURCES)[];
}

export const EVIDENCE_TOPICS: Record<EvidenceTopic, TopicEvidence> = {
  periodization: { strength: 'weak', sourceIds: ['williams_2017', 'moesgaard_2022'] },
  taper: { strength: 'moderate', sourceIds: ['bosquet_2007', 'travis_2020'] },
  volume: { strength: 'strong', sourceIds: ['schoenfeld_2017', 'pelland_2026'] },
  volume_down: {
    strength: 'weak',
    sourceIds: ['foster_2001', 'saw_2016', 'meeusen_2013', 'bell_2023', 'coleman_2024'],
  },
  load_progression: { strength: 'moderate', sourceIds: ['acsm_2009'] },
  pain: { strength: 'weak', sourceIds: ['silbernagel_2007', 'smith_2017'] },
  readiness: {
    strength: 'weak',
    sourceIds: ['craven_2022', 'saw_2016', 'kiviniemi_2007', 'vesterinen_2016', 'manresa_rocamora_2021'],
  },
  minimal_dose: { strength: 'moderate', sourceIds: ['spiering_2021', 'iversen_2021'] },
  running_progression: { strength: 'weak', sourceIds: ['seiler_2010', 'frandsen_2025', 'buist_2008', 'nielsen_2014'] },
  race_prediction: { strength: 'moderate', sourceIds: ['riegel_1981', 'vickers_2016'] },
  detraining: { strength: 'weak', sourceIds: ['spiering_2021', 'coleman_2024'] },
  protein: { strength: 'strong', sourceIds: ['morton_2018', 'jager_2017', 'helms_2014'] },
  energy: {
    strength: 'moderate',
    sourceIds: ['mifflin_1990', 'fao_2004', 'garthe_2011', 'iraki_2019', 'mountjoy_2023'],
  },
  supplements: { strength: 'strong', sourceIds: ['maughan_2018', 'kreider_2017', 'guest_2021'] },
  verdict: { strength: 'weak', sourceIds: ['eu_1169_2011', 'us_falcpa_faster'] },
  health_norms: {
    strength: 'moderate',
    sourceIds: [
      'watson_2015',
      'hirshkowitz_2015',
      'ostchega_2011',
      'quer_2020',
      'voss_2015',
      'kaminsky_2015',
      'kaminsky_2022',
    ],
  },
};

export function listTopicSources(topic: EvidenceTopic): EvidenceSource[] {
  return EVIDENCE_TOPICS[topic].sourceIds.map((sourceId) => EVIDENCE_SOURCES[sourceId]);
}
