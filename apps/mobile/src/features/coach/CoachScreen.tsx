import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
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

function Thread({ thread }: { thread: readonly Exchange[] }): ReactElement {
  const format = useFormat();
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const lastStatus = thread.at(-1)?.question.status;

  // Puts the newest question at the top, so that a long answer is read from its start.
  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: thread.length - 1, animated: true });
  }, [thread.length, lastStatus]);

  return (
    <FlashList
      ref={listRef}
      data={thread}
      initialScrollIndex={thread.length - 1}
      keyExtractor={({ question }) => question.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => {
        const date = getCreationDate(item.question);
        const previous = thread[index - 1];
        return (
          <Column style={styles.exchange}>
            {(!previous || getCreationDate(previous.question) !== date) && (
              <Text variant="captionStrong" color="secondary" align="center">
                {format.date(date, 'full')}
              </Text>
            )}
            <ExchangeView exchange={item} />
            {index === thread.length - 1 && <Suggestions thread={thread} />}
          </Column>
        );
      }}
    />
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
