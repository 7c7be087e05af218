import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Column, FieldError, IconButton, Row } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, typography, useTheme } from '@/theme';
import { askQuestion, MAX_QUESTION_LENGTH } from './commands';

export function Composer(): ReactElement {
  const { t } = useTranslation('coach');
  const styles = useStyles();
  const format = useFormat();
  const { colors, isDark } = useTheme();
  const ask = useCommand(askQuestion);
  const [text, setText] = useState('');
  const length = text.trim().length;
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const canSend = length > 0 && !isTooLong;

  function sendText(): void {
    // Text typed while the question is being saved stays in the field.
    if (canSend) ask.run({ text }, () => setText((current) => (current === text ? '' : current)));
  }

  return (
    <Column gap="xs">
      {isTooLong && (
        <FieldError
          message={t('tooLong', { length: format.number(length), limit: format.number(MAX_QUESTION_LENGTH) })}
        />
      )}
      <Row align="flex-end" style={styles.box}>
        <TextInput
          multiline
          numberOfLines={text === '' ? 1 : undefined}
          aria-label={t('placeholder')}
          placeholder={t('placeholder')}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          enterKeyHint="send"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={sendText}
          style={styles.input}
        />
        <IconButton icon="arrow-up" variant="primary" label={t('send')} disabled={!canSend} onPress={sendText} />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radius.card + spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 3 * MIN_TOUCH_SIZE,
    paddingVertical: (MIN_TOUCH_SIZE - typography.body.lineHeight) / 2,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
