import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

const CORNERS_PATH =
  'M34 52V36q0-12 12-12h16M138 24h16q12 0 12 12v16M166 148v16q0 12-12 12h-16M62 176H46q-12 0-12-12v-16';
const SCAN_LINE_PATH = 'M30 91h140';
const SLASH_PATH = 'M46 38l108 124';
const TEXT_LINE_WIDTHS = [76, 64, 76, 44];

/** A page between a viewfinder's corners. */
export function ScanIllustration({ size, isBlocked }: { size: number; isBlocked: boolean }): ReactElement {
  const { colors, tints } = useTheme();
  const tint = isBlocked ? tints.amber : tints.coral;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <Rect width={200} height={200} rx={48} fill={tint.background} />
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
        d={CORNERS_PATH + (isBlocked ? SLASH_PATH : SCAN_LINE_PATH)}
        fill="none"
        stroke={tint.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
