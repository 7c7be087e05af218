import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import type { LoggedSet } from '@/api/schema.gen';
import { FieldError, Icon, Text, Touchable } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { DOUBLE_TAP_MILLISECONDS } from '@/providers/useCommand';
import { useServices } from '@/services/services';
import { createStyles, fonts, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';
import { parseSetText, toSetText, type Measure, type SetText, type SetValues } from './setInput';

const MAX_CELL_FONT_SCALE = 1.4;

interface SetRowProps {
  /** Such as "1", or "W" for a warm-up. */
  shortName: string;
  /** Such as "set 1", for screen readers. */
  name: string;
  measure: Measure;
  suggested: SetValues;
  previous?: SetValues;
  logged: LoggedSet | null;
  isCurrent: boolean;
  isRecord?: boolean;
  onLog: (values: SetValues) => void;
  onUndo: (set: LoggedSet) => void;
}

export function SetTableHeader({ measure, hasLoad }: { measure: Measure; hasLoad: boolean }): ReactElement {
  const { t } = useTranslation('player');
  const { weightUnit } = useFormat();
  const styles = useStyles();
  const columns = [
    { label: t('table.set'), style: styles.nameColumn },
    { label: t('table.lastTime'), style: styles.previousColumn },
    ...(hasLoad ? [{ label: weightUnit, style: styles.load }] : []),
    { label: t(`table.${measure}`), style: styles.amount },
  ];
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      {columns.map(({ label, style }) => (
        <Text key={label} variant="caption" color="secondary" align="center" maxFontSizeMultiplier={1.2} style={style}>
          {label}
        </Text>
      ))}
      <View style={styles.buttonColumn} />
    </View>
  );
}

/** One set, prefilled so that a tap logs it. A second tap undoes it, and editing a logged set's text reopens it. */
export function SetRow(props: SetRowProps): ReactElement {
  const { shortName, name, measure, suggested, previous, logged, isCurrent, isRecord, onLog, onUndo } = props;
  const { t } = useTranslation('player');
  const { isDark } = useTheme();
  const { clock } = useServices();
  const format = useFormat();
  const styles = useStyles();
  // Typed text belongs to one version of the set, so it gives way to a saved or synced version and returns on undo.
  const version = logged?.updatedAt ?? 'open';
  const [editsByVersion, setEditsByVersion] = useState<Record<string, Partial<SetText>>>({});
  const edits = editsByVersion[version];
  const [error, setError] = useState<{ invalidField: keyof SetText; message: string } | null>(null);
  const submitTimeRef = useRef(-Infinity);

  const performed = logged?.isSkipped ? null : logged;
  const initial = performed ?? suggested;
  const initialText = toSetText(format, initial);
  const text = { ...initialText, ...edits };
  const isDone = performed !== null && text.load === initialText.load && text.amount === initialText.amount;
  const previousText = previous && toSetText(format, previous);
  const undoableSet = isDone || logged?.isSkipped ? logged : null;

  function editText(changes: Partial<SetText>): void {
    setEditsByVersion({ ...editsByVersion, [version]: { ...edits, ...changes } });
    setError(null);
  }

  function submit(): void {
    const result = parseSetText(format, measure, text, initial);
    if (!('values' in result)) return setError(result);
    submitTimeRef.current = clock.getNow().getTime();
    Keyboard.dismiss();
    onLog(result.values);
  }

  function undo(set: LoggedSet): void {
    // The button that logs a set also undoes it, and a double tap must leave the set logged.
    if (clock.getNow().getTime() - submitTimeRef.current > DOUBLE_TAP_MILLISECONDS) onUndo(set);
  }

  const renderField = (field: keyof SetText, label: string): ReactElement => (
    <TextInput
      aria-label={t('table.field', { label, name })}
      value={text[field]}
      onChangeText={(value) => editText({ [field]: value })}
      onBlur={() => performed && !isDone && submit()}
      inputMode={field === 'load' ? 'decimal' : 'numeric'}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      enterKeyHint="done"
      selectTextOnFocus
      maxLength={7}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={[
        styles.input,
        styles[field],
        isDone && styles.doneInput,
        !isDone && (isCurrent || performed) && styles.currentInput,
        error?.invalidField === field && styles.invalidInput,
      ]}
    />
  );

  return (
    <View>
      <View style={[styles.row, isDone && styles.doneRow]}>
        <View
          accessible={isRecord}
          role={isRecord ? 'img' : undefined}
          aria-label={isRecord ? t('record') : undefined}
          style={styles.nameColumn}
        >
          {isRecord ? (
            <Icon name="trophy" size={18} color="effort" />
          ) : (
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
              {shortName}
            </Text>
          )}
        </View>
        <PreviousCell text={previousText} name={name} onPress={logged ? undefined : editText} />
        {logged?.isSkipped ? (
          <Text color="secondary" align="center" style={suggested.load ? styles.skipped : styles.amount}>
            {t('table.skipped')}
          </Text>
        ) : (
          <>
            {suggested.load && renderField('load', t('table.weight'))}
            {renderField('amount', t(`table.${measure}`))}
          </>
        )}
        <Touchable
          aria-label={t(undoableSet ? 'table.undo' : 'table.log', { name })}
          onPress={() => (undoableSet ? undo(undoableSet) : submit())}
          style={[styles.checkButton, isDone && styles.doneButton]}
        >
          <Icon name={logged?.isSkipped ? 'arrow-undo' : 'checkmark'} color={isDone ? 'onPrimary' : 'secondary'} />
        </Touchable>
      </View>
      <View style={styles.error}>
        <FieldError message={logged?.isSkipped ? undefined : error?.message} />
      </View>
    </View>
  );
}

interface PreviousCellProps {
  text: SetText | undefined;
  name: string;
  /** Called with last time's load, or with its amount for an exercise without a load. */
  onPress?: (changes: Partial<SetText>) => void;
}

function PreviousCell({ text, name, onPress }: PreviousCellProps): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const summary = text ? [text.load, text.amount].filter(Boolean).join(' ×\u00a0') : '–';
  const label = (
    <Text variant="caption" color="secondary" align="center" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
      {summary}
    </Text>
  );
  if (!text || !onPress) return <View style={[styles.previousColumn, styles.previousCell]}>{label}</View>;
  return (
    <Touchable
      aria-label={t('table.repeat', { summary, name })}
      onPress={() => onPress(text.load ? { load: text.load } : { amount: text.amount })}
      style={[styles.previousColumn, styles.previousCell]}
    >
      {label}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  header: { paddingVertical: 0 },
  buttonColumn: { width: MIN_TOUCH_SIZE },
  doneRow: { backgroundColor: tones.nutrition.tint },
  nameColumn: { width: 34, alignItems: 'center' },
  previousColumn: { flex: 1 },
  previousCell: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  load: { width: '23%' },
  amount: { width: '19%', minWidth: MIN_TOUCH_SIZE },
  skipped: { width: '44%' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: 17,
    textAlign: 'center',
  },
  currentInput: { borderColor: colors.primary, backgroundColor: colors.card },
  doneInput: { backgroundColor: 'transparent' },
  invalidInput: { borderColor: tones.health.text },
  checkButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  doneButton: { backgroundColor: colors.success },
  error: { paddingHorizontal: spacing.sm, alignItems: 'flex-end' },
}));
