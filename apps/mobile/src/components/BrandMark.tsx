import type { ReactElement } from 'react';
import { View } from 'react-native';
import { chartColors } from '@/theme';

const BARS = [
  { color: chartColors.base, height: 0.6 },
  { color: chartColors.build, height: 0.85 },
  { color: chartColors.peak, height: 1 },
  { color: chartColors.taper, height: 0.42 },
];

/** Four bars in the phase colors, which rise to the peak and drop for the taper. */
export function BrandMark({ height }: { height: number }): ReactElement {
  return (
    <View aria-hidden style={{ flexDirection: 'row', alignItems: 'flex-end', gap: height * 0.1 }}>
      {BARS.map((bar) => (
        <View
          key={bar.color}
          style={{
            width: height / 4,
            height: height * bar.height,
            borderRadius: height / 11,
            backgroundColor: bar.color,
          }}
        />
      ))}
    </View>
  );
}
