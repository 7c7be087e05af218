import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Row, Text } from '@/components';
import { createStyles, radius } from '@/theme';
import { CODE_LENGTH, extractCode } from './signIn';

interface CodeInputProps {
  label: string;
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible text input, so that pasting and the system's code autofill work. */
export function CodeInput({ label, code, hasError, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === code.length && styles.activeBox, hasError && styles.invalidBox]}
          >
            <Text variant="metric" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  box: {
    flex: 1,
    height: 64,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: tones.health.text },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
