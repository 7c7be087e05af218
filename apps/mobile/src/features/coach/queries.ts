import type { CoachMessage } from '@/api/schema.gen';
import type { QueryContext, RecordReader } from '@/database';
import { sortBy } from '@/domain/collections';
import { loadReadiness } from '@/features/health/queries';
import { loadPlan } from '@/features/training/queries';

const SUGGESTION_COUNT = 4;

export interface Exchange {
  question: CoachMessage;
  answer?: CoachMessage;
}

type SuggestionCode =
  | 'nextWeekCut'
  | 'thisWeekCut'
  | 'todayCut'
  | 'pain'
  | 'taper'
  | 'today'
  | 'nextSession'
  | 'longRun'
  | 'load'
  | 'readiness'
  | 'dinner'
  | 'phase';

/** Returns each question with its answer, oldest first. */
export async function loadThread(reader: RecordReader): Promise<Exchange[]> {
  const messages = await reader.listRecords('coachMessage');
  const answers = new Map(messages.map((message) => [message.questionId, message]));
  const questions = sortBy(
    messages.filter(({ role }) => role === 'user'),
    ({ createdAt, id }) => createdAt + id,
  );
  return questions.map((question) => ({ question, answer: answers.get(question.id) }));
}

/** Returns the questions that suit the user's situation, the most pressing first. */
export async function loadSuggestions(context: QueryContext): Promise<SuggestionCode[]> {
  const plan = await loadPlan(context);
  const { band } = await loadReadiness(context);
  const nextWeek = plan?.weeks.find(({ startDate }) => startDate > context.today);
  const todaySession = plan?.todaySessions.find(({ status }) => status === 'planned');
  const isRace = plan?.goal.type === 'race';
  const relevance: Record<SuggestionCode, unknown> = {
    nextWeekCut: nextWeek?.reduction,
    thisWeekCut: plan?.currentWeek?.reduction,
    todayCut: todaySession && band === 'reduced',
    pain: plan?.restrictions.length,
    taper: plan?.currentWeek?.phase === 'taper',
    today: todaySession,
    nextSession: !todaySession && plan?.nextSession,
    longRun: isRace && plan.nextSession,
    load: !isRace && plan?.sessions.some(({ status }) => status === 'done'),
    readiness: band,
    dinner: true,
    phase: plan?.currentWeek,
  };
  return (Object.keys(relevance) as SuggestionCode[]).filter((code) => relevance[code]).slice(0, SUGGESTION_COUNT);
}
