import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { VehicleType } from '@api/types.gen';
import { useTheme } from '@/hooks/useTheme';

const WHEEL_Y = 44;

/** Side views at one scale, so that the four sizes can be compared. */
const DRAWINGS: Record<VehicleType, { body: string; windows: string; wheelXs: number[] }> = {
  car: {
    body: 'M7 44q-4 0-4-4v-7l6-12q2-3 6-3h20q3 0 5 2l9 10 9 2q4 1 4 5v3q0 4-4 4z',
    windows: 'M11 30l4-7h8v7zM28 23h7l7 7H28z',
    wheelXs: [16, 49],
  },
  estate: {
    body: 'M7 44q-4 0-4-4v-8l4-11q1-3 5-3h37q3 0 5 2l10 10 12 2q4 1 4 5v3q0 4-4 4zM14 13h32M19 13v5M41 13v5',
    windows: 'M10 30l2-7h10v7zM27 23h10v7H27zM42 23h7l7 7H42z',
    wheelXs: [19, 65],
  },
  small_van: {
    body: 'M7 44q-4 0-4-4V16q0-5 5-5h39q4 0 6 3l10 14 9 3q4 1 4 5v4q0 4-4 4zM36 11v33M27 30h4',
    windows: 'M41 17h7l8 11H41z',
    wheelXs: [17, 61],
  },
  large_van: {
    body: 'M7 44q-4 0-4-4V8q0-5 5-5h59q5 0 8 5l10 18 5 3q3 2 3 6v5q0 4-4 4zM57 3v41M33 3v41M48 27h4',
    windows: 'M63 12h8l7 14H63z',
    wheelXs: [19, 77],
  },
};

export function VehicleArtwork({ type }: { type: VehicleType }): ReactNode {
  const { accent, card } = useTheme();
  const { body, windows, wheelXs } = DRAWINGS[type];
  return (
    <View aria-hidden>
      <Svg width={96} height={52} viewBox="0 0 96 52">
        <G
          fill={card}
          stroke={accent.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={body} />
          <Path d={windows} fill={accent.tint} strokeWidth={1.5} />
          {wheelXs.map((wheelX) => (
            <G key={wheelX}>
              <Circle cx={wheelX} cy={WHEEL_Y} r={6} />
              <Circle cx={wheelX} cy={WHEEL_Y} r={1} />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}
