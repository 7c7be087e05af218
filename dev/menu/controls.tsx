import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export function MenuSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface MenuButtonProps {
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

export function MenuButton({ label, isActive, onPress }: MenuButtonProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, isActive && styles.activeButton]}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: '#A0A5B4', fontSize: 12, fontWeight: '600' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { paddingHorizontal: 10, paddingVertical: 8, borderRadius: 8, backgroundColor: '#2B2F39' },
  activeButton: { backgroundColor: '#1B57F0' },
  label: { color: '#FFFFFF', fontSize: 13 },
});
