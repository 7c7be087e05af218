import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { addDays, toCalendarDate } from '@/domain/calendar';
import type { DevActions } from '../devActions';
import { useDevStore } from '../devStore';
import { devClock } from '../fakes/devClock';
import { SCENARIOS } from '../scenarios';
import { CameraSection } from './CameraSection';
import { MenuButton, MenuSection } from './controls';
import { HealthSection } from './HealthSection';

const DAY_STEPS = [-1, 1, 7];
const NOTIFICATION_PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

/** Controls the simulated phone, from a handle at the screen's right edge. */
export function DevMenu({ actions }: { actions: DevActions }): ReactElement | null {
  const state = useDevStore();
  const [isOpen, setIsOpen] = useState(false);
  const [scenarioStatus, setScenarioStatus] = useState('');
  const today = toCalendarDate(devClock.getNow());

  async function loadScenario(id: string): Promise<void> {
    setScenarioStatus('loading…');
    try {
      await actions.loadScenario(id);
      setScenarioStatus('');
      setIsOpen(false);
    } catch (error) {
      setScenarioStatus(String(error));
    }
  }

  if (!state.isMenuHandleVisible) return null;
  if (!isOpen) {
    return (
      <Pressable role="button" aria-label="Open the dev menu" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Text style={styles.handleLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <MenuSection title={actions.getAccount()?.email ?? 'Signed out. The server prints each sign-in code.'}>
        <MenuButton label="Close" onPress={() => setIsOpen(false)} />
      </MenuSection>
      <MenuSection title={`Date: ${today}`}>
        {DAY_STEPS.map((dayCount) => (
          <MenuButton
            key={dayCount}
            label={`${dayCount > 0 ? '+' : ''}${dayCount} d`}
            onPress={() => actions.setDate(addDays(today, dayCount))}
          />
        ))}
        <MenuButton label="Real date" onPress={() => actions.setState({ clockOffsetMilliseconds: 0 })} />
      </MenuSection>
      <MenuSection title="Connection">
        <MenuButton label="Online" isActive={state.isOnline} onPress={() => actions.setState({ isOnline: true })} />
        <MenuButton label="Offline" isActive={!state.isOnline} onPress={() => actions.setState({ isOnline: false })} />
      </MenuSection>
      <MenuSection title="Notification permission">
        {NOTIFICATION_PERMISSIONS.map((notificationPermission) => (
          <MenuButton
            key={notificationPermission}
            label={notificationPermission}
            isActive={state.notificationPermission === notificationPermission}
            onPress={() => actions.setState({ notificationPermission })}
          />
        ))}
      </MenuSection>
      <HealthSection actions={actions} />
      <CameraSection />
      <MenuSection title={`Scenarios ${scenarioStatus}`}>
        {SCENARIOS.filter(({ label }) => label !== undefined).map(({ id, label = id }) => (
          <MenuButton key={id} label={label} onPress={() => void loadScenario(id)} />
        ))}
      </MenuSection>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '42%',
    paddingHorizontal: 3,
    paddingVertical: 10,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#14161CCC',
  },
  handleLabel: { color: '#FFFFFF', fontSize: 10, textAlign: 'center' },
  panel: { position: 'absolute', right: 0, top: 0, bottom: 0, width: 300, backgroundColor: '#14161C' },
  content: { padding: 12, gap: 16 },
});
