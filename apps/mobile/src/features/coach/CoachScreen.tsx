import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import {
  Button,
  Column,
  ConfirmSheet,
  EmptyState,
  IconButton,
  LargeHeader,
  OfflineNotice,
  QueryView,
  Screen,
  Text,
} from '@/components';
import { getCreationDate } from '@/features/adjustments/logText';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { spacing } from '@/theme';
import { askQuestion, clearThread } from './commands';
import { Composer } from './Composer';
import { ContextSheet } from './ContextSheet';
import { ExchangeView } from './ExchangeView';
import { loadSuggestions, loadThread, type Exchange } from './queries';
import { QuestionList } from './QuestionList';

/** After an answer, fewer suggestions leave more of it on the screen. */
const FOLLOW_UP_COUNT = 2;
const RECENT_EXCHANGE_COUNT = 5;
const PAGE_SIZE = 20;

function Suggestions({ thread }: { thread: readonly Exchange[] }): ReactElement | null {
  const { t } = useTranslation('coach');
  const ask = useCommand(askQuestion);
  const { data: codes = [] } = useLocalQuery(['coachSuggestions'], loadSuggestions);
  const lastExchange = thread.at(-1);
  if (lastExchange && (!lastExchange.answer || lastExchange.answer.source === 'safety')) return null;

  const recentTexts = thread.slice(-RECENT_EXCHANGE_COUNT).map(({ question }) => question.text);
  const ownQuestions = codes
    .map((code) => t(`suggestion.${code}`))
    .filter((text) => !recentTexts.includes(text))
    .slice(0, lastExchange && FOLLOW_UP_COUNT);
  const coachQuestions = lastExchange?.answer?.suggestedQuestions ?? [];
  return (
    <QuestionList
      questions={coachQuestions.length > 0 ? coachQuestions : ownQuestions}
      onAsk={(text) => ask.run({ text })}
    />
  );
}

/** A plain scroll view keeps the messages in reading order for screen readers, which a recycling list does not. */
function Thread({ thread }: { thread: readonly Exchange[] }): ReactElement {
  const { t } = useTranslation('coach');
  const format = useFormat();
  const scrollRef = useRef<ScrollView>(null);
  const [hiddenCount, setHiddenCount] = useState(Math.max(0, thread.length - PAGE_SIZE));
  const exchanges = thread.slice(Math.min(hiddenCount, thread.length - 1));
  const revealedKeyRef = useRef('');

  // Puts the newest question at the top when it or its answer arrives, so that a long answer is read from its start.
  function revealLastExchange({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Showing earlier messages moves the exchange without resizing it, and must not scroll.
    const layoutKey = `${thread.length}:${layout.height}`;
    if (layoutKey !== revealedKeyRef.current) scrollRef.current?.scrollTo({ y: layout.y });
    revealedKeyRef.current = layoutKey;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {hiddenCount > 0 && (
        <Button
          label={t('showEarlier')}
          variant="text"
          onPress={() => setHiddenCount(Math.max(0, hiddenCount - PAGE_SIZE))}
        />
      )}
      {exchanges.map((exchange, index) => {
        const date = getCreationDate(exchange.question);
        const previous = exchanges[index - 1];
        const isLast = index === exchanges.length - 1;
        return (
          <Column key={exchange.question.id} style={styles.exchange} onLayout={isLast ? revealLastExchange : undefined}>
            {(!previous || getCreationDate(previous.question) !== date) && (
              <Text variant="captionStrong" color="secondary" align="center">
                {format.date(date, 'full')}
              </Text>
            )}
            <ExchangeView exchange={exchange} />
            {isLast && <Suggestions thread={thread} />}
          </Column>
        );
      })}
    </ScrollView>
  );
}

export function CoachScreen(): ReactElement {
  const { t } = useTranslation(['coach', 'common']);
  const query = useLocalQuery(['coachThread'], ({ reader }) => loadThread(reader));
  const clear = useCommand(clearThread);
  const [openSheet, setOpenSheet] = useState<'context' | 'clear' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasMessages = Boolean(query.data?.length);
  return (
    <Screen
      isScrollable={!hasMessages}
      header={
        <>
          <LargeHeader
            title={t('common:tabs.coach')}
            overline={t('overline')}
            actions={
              <>
                {hasMessages && (
                  <IconButton icon="trash-outline" label={t('clear.action')} onPress={() => setOpenSheet('clear')} />
                )}
                <IconButton icon="attach" label={t('context.title')} onPress={() => setOpenSheet('context')} />
              </>
            }
          />
          <OfflineNotice message={t('offline')} />
        </>
      }
      footer={<Composer />}
    >
      <QueryView query={query}>
        {(thread) =>
          hasMessages ? (
            <Thread thread={thread} />
          ) : (
            <>
              <EmptyState icon="chatbubbles" title={t('empty.title')} message={t('empty.message')} />
              <Suggestions thread={thread} />
            </>
          )
        }
      </QueryView>
      {openSheet === 'context' && <ContextSheet onClose={closeSheet} />}
      {openSheet === 'clear' && (
        <ConfirmSheet
          title={t('clear.title')}
          message={t('clear.message')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => clear.run(undefined, closeSheet)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  exchange: { paddingVertical: spacing.sm },
});
