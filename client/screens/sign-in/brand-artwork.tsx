import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

/** The pin of the app's icon, for a blue background. */
export function LogoMark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="14 14 68 68">
      <Path
        d="M48 15c-16 0-28 12-28 27 0 18 20 33 26 38a3 3 0 0 0 4 0c6-5 26-20 26-38 0-15-12-27-28-27z"
        fill="#FFFFFF"
      />
      <Path d="M48 27l14 7.5L48 42l-14-7.5z" fill="#34D399" />
      <Path d="M33 37l13.8 7.4v15L33 52z" fill="#1E40AF" />
      <Path d="M63 37l-13.8 7.4v15L63 52z" fill="#3B82F6" />
    </Svg>
  );
}

/** An estate car with its tailgate (in French, its hayon) open. It fills its parent. */
export function WelcomeScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 230" preserveAspectRatio="xMidYMax meet">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M-400 170Q-60 200 0 150q70-56 150-26t240-36q60-24 400 0v142H-400z"
          fill="#FFFFFF"
          opacity={0.06}
        />
        <Path
          d="M52 62C110 10 170 74 226 40s84-6 108 4"
          stroke="#93C5FD"
          strokeWidth={2.5}
          strokeDasharray="1 8"
        />
        <Circle cx={48} cy={66} r={7} stroke="#FFFFFF" strokeWidth={3.5} />
        <Path
          d="M340 14c-9 0-15 6-15 14 0 10 15 22 15 22s15-12 15-22c0-8-6-14-15-14z"
          fill="#34D399"
        />
        <Circle cx={340} cy={28} r={5} fill="#1E3A8A" />
        <Path d="M24 200h342" stroke="#93C5FD" strokeWidth={2} opacity={0.5} />
        <Path
          d="M112 100h112q12 0 20 9l26 29 42 8q14 3 14 17v11q0 8-8 8H106q-8 0-8-8v-58q0-16 14-16z"
          fill="#FFFFFF"
        />
        <Path d="M110 101L62 84l-12 8" stroke="#FFFFFF" strokeWidth={7} />
        <Path d="M190 110h32q7 0 12 6l20 23h-64zM112 110h69v29h-73v-25q0-4 4-4z" fill="#1E3A8A" />
        <Rect x={118} y={117} width={28} height={22} rx={2} fill="#FBBF24" />
        <Rect x={150} y={124} width={22} height={15} rx={2} fill="#34D399" />
        <Circle cx={212} cy={125} r={7} fill="#BFDBFE" />
        <Path d="M201 139q11-11 22 0z" fill="#BFDBFE" />
        <Path d="M193 150h12" stroke="#93C5FD" strokeWidth={3} />
        <Path d="M313 155h8" stroke="#FBBF24" strokeWidth={6} />
        <Circle cx={142} cy={180} r={13.5} fill="#DBEAFE" stroke="#111827" strokeWidth={11} />
        <Circle cx={280} cy={180} r={13.5} fill="#DBEAFE" stroke="#111827" strokeWidth={11} />
        <Rect x={42} y={161} width={44} height={38} rx={3} fill="#34D399" />
        <Path d="M64 162v12" stroke="#D1FAE5" strokeWidth={8} strokeLinecap="butt" />
      </G>
    </Svg>
  );
}
