import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

type Shape = [fill: 'paper' | 'tint' | 'none', path: string];

/** Each subject is drawn around (110, 76), on the shared disc and route. */
const SUBJECTS = {
  parcels: [
    ['paper', 'M78 68l32-15 32 15v36l-32 16-32-16z'],
    ['tint', 'M78 68l32-15 32 15-32 15z'],
    ['paper', 'M78 68L66 83l32 15 12-15zM142 68l12 15-32 15-12-15z'],
    ['none', 'M110 53v67M110 28v10M90 34l5 8M130 34l-5 8'],
  ],
  published: [
    ['paper', 'M82 78l28-13 28 13v32l-28 14-28-14z'],
    ['tint', 'M82 78l28-13 28 13-28 13z'],
    ['none', 'M110 91v33M96 71.5l28 13v11'],
    ['none', 'M102 54q8-7 16 0M94 45q16-14 32 0M86 36q24-21 48 0'],
  ],
  addresses: [
    ['paper', 'M80 72l30-27 30 27v42H80z'],
    ['tint', 'M101 114V92q0-7 9-7t9 7v22z'],
    ['none', 'M70 81l40-36 40 36M128 60V46h8v22M70 114h80M109 69h2'],
  ],
  deliveries: [
    ['paper', 'M72 52h52q6 0 10 5l13 17 8 3q4 2 4 7v12q0 4-4 4H68q-4 0-4-4V60q0-8 8-8z'],
    ['tint', 'M112 60h13l11 15h-24zM74 60h29v15H74z'],
    [
      'paper',
      'M76 101a10 10 0 1 0 20 0 10 10 0 1 0-20 0M127 101a10 10 0 1 0 20 0 10 10 0 1 0-20 0',
    ],
    ['none', 'M113 84h7M84 40h30M94 31h12'],
  ],
  alerts: [
    ['tint', 'M100 104a10 12 0 0 0 20 0z'],
    ['paper', 'M110 42c-15 0-25 11-25 26 0 22-9 28-9 36h68c0-8-9-14-9-36 0-15-10-26-25-26z'],
    ['none', 'M110 34v8M72 58q2-13 11-20M148 58q-2-13-11-20M96 68q0-10 8-14'],
  ],
  messages: [
    ['tint', 'M108 72h36q8 0 8 8v20q0 8-8 8v12l-14-12h-22q-8 0-8-8V80q0-8 8-8z'],
    ['paper', 'M78 40h46q10 0 10 10v28q0 10-10 10H96l-16 14V88h-2q-10 0-10-10V50q0-10 10-10z'],
    ['none', 'M83 57h36M83 71h22'],
  ],
  wallet: [
    ['tint', 'M80 58l46-20 9 20z'],
    ['paper', 'M80 56h58q8 0 8 8v40q0 8-8 8H80q-8 0-8-8V64q0-8 8-8z'],
    ['tint', 'M151 74h-22a10 10 0 0 0 0 20h22z'],
    ['none', 'M130 84h2'],
  ],
  booked: [
    ['paper', 'M82 44h56q8 0 8 8v52q0 8-8 8H82q-8 0-8-8V52q0-8 8-8z'],
    ['tint', 'M82 44h56q8 0 8 8v11H74V52q0-8 8-8z'],
    ['none', 'M93 36v14M127 36v14M96 87l10 10 19-20'],
  ],
  paid: [
    ['paper', 'M79 64h62v40H79z'],
    ['tint', 'M72 64l38-26 38 26z'],
    ['paper', 'M72 104h76v9H72z'],
    ['none', 'M118 76a11 11 0 1 0 0 17M96 81h15M96 88h15M76 38l6 7M144 38l-6 7M110 22v8'],
  ],
  card: [
    ['paper', 'M76 48h68q8 0 8 8v42q0 8-8 8H76q-8 0-8-8V56q0-8 8-8z'],
    ['tint', 'M68 60h84v13H68z'],
    ['none', 'M80 92h20M110 92h8'],
  ],
  support: [
    ['paper', 'M72 76a38 38 0 1 0 76 0 38 38 0 1 0-76 0'],
    ['tint', 'M93 76a17 17 0 1 0 34 0 17 17 0 1 0-34 0'],
    ['none', 'M83 49l15 15M137 49l-15 15M83 103l15-15M137 103l-15-15'],
  ],
  reviews: [
    ['paper', 'M110 40l12 24 26 4-19 18 5 26-24-12-24 12 5-26-19-18 26-4z'],
    ['none', 'M82 40l6 8M138 40l-6 8M110 114v10'],
  ],
  search: [
    ['paper', 'M75 68a29 29 0 1 0 58 0 29 29 0 1 0-58 0'],
    ['paper', 'M127 86l21 21a5 5 0 0 1-7 7l-21-21'],
    ['none', 'M87 66q2-13 15-15'],
  ],
  delivered: [
    ['paper', 'M70 70l34-30 34 30v44H70z'],
    ['tint', 'M84 114V82h22v32z'],
    ['none', 'M63 76l41-36 41 36M100 99v1M138 36l4-8M150 48l9-4'],
    ['paper', 'M116 88h38v30h-38z'],
    ['none', 'M126 103l6 6 12-12'],
  ],
  update: [
    ['paper', 'M94 34h32q9 0 9 9v66q0 9-9 9H94q-9 0-9-9V43q0-9 9-9z'],
    ['tint', 'M93 74a17 17 0 1 0 34 0 17 17 0 1 0-34 0'],
    ['none', 'M110 65v17M103 76l7 7 7-7M104 43h12M103 108h14M72 52l-8-5M70 68H60M148 100l8 5'],
  ],
  offline: [
    ['paper', 'M86 100a19 19 0 0 1-2-38 27 27 0 0 1 52 4 17 17 0 0 1-2 34z'],
    ['none', 'M78 38l66 78'],
  ],
  error: [
    ['paper', 'M104 38h12l20 70H84z'],
    ['tint', 'M97 62h26l6 21H91z'],
    ['paper', 'M74 108h72v8H74z'],
  ],
} satisfies Record<string, Shape[]>;

export type IllustrationName = keyof typeof SUBJECTS;

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { accent, card, tones, role } = useTheme();
  const pin = tones[role === 'driver' ? 'sender' : 'driver'];
  const fills = { paper: card, tint: accent.tint, none: 'none' };
  return (
    <View aria-hidden>
      <Svg width={220} height={150} viewBox="0 0 220 150">
        <Circle cx={110} cy={76} r={66} fill={accent.tint} />
        <G
          fill="none"
          stroke={accent.text}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M18 122c20 15 32 2 44-8M164 86c17-2 29-13 33-29" strokeDasharray="1 7" />
          <Circle cx={13} cy={117} r={5} fill={card} />
          <Path
            d="M198 20c-8 0-13 5-13 12 0 9 13 19 13 19s13-10 13-19c0-7-5-12-13-12z"
            fill={pin.tint}
            stroke={pin.text}
          />
          <Circle cx={198} cy={32} r={4} stroke={pin.text} />
          {SUBJECTS[name].map(([fill, path]) => (
            <Path key={path} d={path} fill={fills[fill]} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
