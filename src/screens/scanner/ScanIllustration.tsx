import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

const WINDOW_HEIGHT_SHARE = 0.25;
const TEXT_LINE_WIDTHS = [76, 64, 76, 44];

/** A page between a viewfinder's corners. */
export function ScanIllustration(): ReactElement {
  const { colors, tints } = useTheme();
  const size = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <Rect width={200} height={200} rx={48} fill={tints.coral.background} />
      <G transform="rotate(-4 100 100)">
        <Rect x={50} y={36} width={100} height={128} rx={8} fill={colors.card} stroke={colors.divider} />
        <Rect x={62} y={50} width={26} height={30} rx={5} fill={tints.blue.accent} opacity={0.6} />
        <Rect x={96} y={55} width={42} height={7} rx={3.5} fill={colors.muted} />
        <Rect x={96} y={69} width={28} height={6} rx={3} fill={colors.divider} />
        {TEXT_LINE_WIDTHS.map((width, index) => (
          <Rect key={index} x={62} y={100 + index * 14} width={width} height={6} rx={3} fill={colors.divider} />
        ))}
      </G>
      <Path
        d="M34 52V36q0-12 12-12h16M138 24h16q12 0 12 12v16M166 148v16q0 12-12 12h-16M62 176H46q-12 0-12-12v-16M30 91h140"
        fill="none"
        stroke={tints.coral.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
