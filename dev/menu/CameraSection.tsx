import type { ReactElement } from 'react';
import { setCameraPermission, showBarcode, useFakeCameraStore } from '../fakes/fakeCamera';
import { SAMPLE_BARCODES } from '../sampleBarcodes';
import { MenuButton, MenuSection } from './controls';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

export function CameraSection(): ReactElement {
  const currentPermission = useFakeCameraStore((state) => state.permission);
  return (
    <>
      <MenuSection title="Camera permission">
        {PERMISSIONS.map((permission) => (
          <MenuButton
            key={permission}
            label={permission}
            isActive={permission === currentPermission}
            onPress={() => setCameraPermission(permission)}
          />
        ))}
      </MenuSection>
      <MenuSection title="Show a barcode to the open scanner (the shutter asks for an image file)">
        {Object.entries(SAMPLE_BARCODES).map(([name, code]) => (
          <MenuButton key={code} label={name} onPress={() => showBarcode(code)} />
        ))}
      </MenuSection>
    </>
  );
}
