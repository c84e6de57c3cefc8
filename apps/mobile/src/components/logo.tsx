import Svg, { Circle, Path } from 'react-native-svg';

/** A piggy bank under a coin; assets/logo.svg is the same drawing. */
export function Logo({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle cx={47} cy={17} r={9} fill="#FBBF24" />
      <Path
        fill={color}
        fillRule="evenodd"
        d="M42 32h18c3-5 8-7 14-7v12c4 3 7 7 9 12h5a4 4 0 0 1 4 4v10a4 4 0 0 1-4 4h-7c-2 3-5 6-8 8v9a4 4 0 0 1-4 4h-7a4 4 0 0 1-4-4v-4H41v4a4 4 0 0 1-4 4h-7a4 4 0 0 1-4-4v-9c-7-4-11-11-11-19 0-14 12-24 27-24Zm-3 7a2.5 2.5 0 0 0 0 5h16a2.5 2.5 0 0 0 0-5Zm32 9a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7Z"
      />
      <Path
        d="M16 54c-6 1-9-3-8-8"
        fill="none"
        stroke={color}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
