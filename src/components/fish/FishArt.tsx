import { useId } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

const OUTLINE_COLOR = '#8E2A12';
const BODY =
  'M100 22C113 27 127 52 127 84C127 112 114 134 107 151L93 151C86 134 73 112 73 84C73 52 87 27 100 22Z';
const FINS = [
  'M124 68C142 72 146 92 138 106C134 118 124 124 115 127Z',
  'M77 66C62 68 54 82 56 95C66 92 73 86 77 78Z',
  'M81 114C70 118 67 129 70 138C78 135 84 130 87 125Z',
  'M93 147C86 158 75 165 72 181C85 180 95 174 100 166C105 174 115 180 128 181C125 165 114 158 107 147Z',
];
const FIN_RAYS =
  'M97 152 79 176M99 154 89 173M103 152l18 24M101 154l10 19M127 78l11 6M127 89l12 7M125 100l10 8M122 111l7 6M75 71 60 89M75 77l-9 11';
const GILL_AND_MOUTH = 'M78 57Q100 73 122 57M96 24l3 7M95 27q-9-3-13 4M104 25q9-4 13 2';
const SCALES = Array.from({ length: 13 }, (_, rowIndex) => {
  const startX = 66 + (rowIndex % 2) * 4.5;
  return `M${startX} ${62 + rowIndex * 7}${'q4.5 8 9 0'.repeat(8)}`;
}).join('');

/** A carp with its head at the top, for an `Svg` with a 200-unit view box. */
export function FishArt() {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={`${id}skin`} x1="0" y1="0" x2="1" y2="0">
          <Stop offset={0} stopColor="#F6C566" />
          <Stop offset={0.5} stopColor="#E5802B" />
          <Stop offset={1} stopColor="#B93A1B" />
        </LinearGradient>
        <LinearGradient id={`${id}fin`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#C9491F" />
          <Stop offset={1} stopColor="#F0A648" />
        </LinearGradient>
        <ClipPath id={`${id}body`}>
          <Path d={BODY} />
        </ClipPath>
      </Defs>
      <G fill="none" stroke={OUTLINE_COLOR} strokeLinejoin="round" strokeLinecap="round">
        {FINS.map((fin) => (
          <Path key={fin} d={fin} fill={`url(#${id}fin)`} strokeWidth={0.8} />
        ))}
        <Path d={FIN_RAYS} strokeWidth={0.6} strokeOpacity={0.6} />
        <Path d={BODY} fill={`url(#${id}skin)`} />
        <Path
          d={SCALES}
          clipPath={`url(#${id}body)`}
          stroke="#FFF1C9"
          strokeWidth={0.8}
          strokeOpacity={0.7}
        />
        <Path d={GILL_AND_MOUTH} strokeWidth={1.1} />
        <Circle cx={106} cy={43} r={5} fill="#FFF8E3" strokeWidth={0.7} />
        <Path d="M88 92q12 3 24 14M90 108q10-9 23-13" stroke="#3F8F4A" strokeWidth={2} />
        <Path d="M94 88q6 12 5 26" stroke="#EAF3CF" strokeWidth={2} />
      </G>
      <Circle cx={106} cy={42.5} r={2.7} fill="#24140C" />
      <Circle cx={105} cy={41.5} r={0.9} fill="#FFFFFF" />
    </>
  );
}
