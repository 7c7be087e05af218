import type { ReactElement } from 'react';
import type { DevActions } from '../devActions';
import { useDevStore } from '../devStore';
import { HEALTH_PERMISSIONS, HEALTH_PRESETS } from '../fakes/healthPresets';
import { MenuButton, MenuSection } from './controls';

export function HealthSection({ actions }: { actions: DevActions }): ReactElement {
  const state = useDevStore();
  return (
    <>
      <MenuSection title="Health permission">
        {HEALTH_PERMISSIONS.map((healthPermission) => (
          <MenuButton
            key={healthPermission}
            label={healthPermission}
            isActive={state.healthPermission === healthPermission}
            onPress={() => actions.setHealth({ healthPermission })}
          />
        ))}
      </MenuSection>
      <MenuSection title="Today's health data (grants the permission)">
        {HEALTH_PRESETS.map((healthPreset) => (
          <MenuButton
            key={healthPreset}
            label={healthPreset}
            isActive={state.healthPermission === 'granted' && state.healthPreset === healthPreset}
            onPress={() => actions.setHealth({ healthPermission: 'granted', healthPreset })}
          />
        ))}
      </MenuSection>
    </>
  );
}
