import type { ReactElement } from 'react';
import { Column, Text, Touchable } from '@/components';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

interface QuestionListProps {
  questions: readonly string[];
  onAsk: (text: string) => void;
}

/** Questions that one tap sends. */
export function QuestionList({ questions, onAsk }: QuestionListProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" align="flex-end">
      {questions.map((question) => (
        <Touchable key={question} onPress={() => onAsk(question)} style={styles.question}>
          <Text variant="label" color="training">
            {question}
          </Text>
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ tones }) => ({
  question: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: tones.training.tint,
  },
}));
