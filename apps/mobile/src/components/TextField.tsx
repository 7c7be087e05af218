import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, TextInput, type TextInputProps } from 'react-native';
import { createStyles, fonts, radius, spacing, useTheme } from '@/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { InsideSheetContext } from './Sheet';
import { Text } from './Text';

interface InputBoxProps extends TextInputProps {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function InputBox({ hasError, leading, trailing, style, onFocus, onBlur, ...props }: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Row style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {leading}
      <Input
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
        {...props}
      />
      {trailing}
    </Row>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  // role="alert" is not announced on iOS or Android.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="health">
      {message}
    </Text>
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  unit?: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, unit, hint, error, ...props }: TextFieldProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        hasError={Boolean(error)}
        // iOS scrolls a multiline input above the keyboard only if the input does not scroll by itself.
        scrollEnabled={props.multiline ? false : undefined}
        trailing={unit ? <Text color="secondary">{unit}</Text> : null}
        {...props}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field bound to a react-hook-form value, which is always the text as typed. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <InputBox
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={80}
      leading={<Icon name="search" color="secondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="text"
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  box: {
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: tones.health.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { marginRight: -spacing.md },
}));
