import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { BadgeCode } from '@/domain/progress/badges';
import { useTheme } from '@/theme';
import { BADGE_DRAWINGS, FRAME_PATHS } from './badgeDrawings';

interface BadgeArtworkProps {
  code: BadgeCode;
  size: number;
  isLocked?: boolean;
}

/** A badge's medal. It is decorative, so the text beside it must name the badge. */
export function BadgeArtwork({ code, size, isLocked }: BadgeArtworkProps): ReactElement {
  const { colors, tones } = useTheme();
  const gradientId = useId();
  const { frame, gradient, fillPath, strokePath, accentPath } = BADGE_DRAWINGS[code];
  const framePaint = isLocked ? colors.fill : `url(#${gradientId})`;
  const symbolColor = isLocked ? tones.neutral.solid : colors.onPrimary;
  const roundedStroke = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={20} y1={4} x2={76} y2={92}>
            <Stop offset={0} stopColor={gradient[0]} />
            <Stop offset={1} stopColor={gradient[1]} />
          </LinearGradient>
        </Defs>
        <Path d={FRAME_PATHS[frame]} fill={framePaint} stroke={framePaint} strokeWidth={10} {...roundedStroke} />
        <Path
          d={FRAME_PATHS[frame]}
          fill="none"
          stroke={symbolColor}
          strokeOpacity={0.4}
          strokeWidth={1.5}
          {...roundedStroke}
        />
        {accentPath && <Path d={accentPath} fill={symbolColor} fillOpacity={0.45} />}
        {fillPath && <Path d={fillPath} fill={symbolColor} fillRule="evenodd" />}
        {strokePath && <Path d={strokePath} fill="none" stroke={symbolColor} strokeWidth={4} {...roundedStroke} />}
      </Svg>
    </View>
  );
}
