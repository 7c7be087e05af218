import type { HealthState } from '../../dev/fakes/healthPresets';
import type { Phone } from './Phone';

/** Changes the fake health hub, and makes the app import as on a return to the foreground. */
export async function setHealth(phone: Phone, state: Partial<HealthState>): Promise<void> {
  await phone.page.evaluate((input) => window.cumbreDev.setHealth(input), state);
}

export function grantHealthData(phone: Phone, healthPreset: HealthState['healthPreset']): Promise<void> {
  return setHealth(phone, { healthPermission: 'granted', healthPreset });
}
