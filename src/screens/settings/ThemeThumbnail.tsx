import type { ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Rect } from 'react-native-svg';

import type { ThemePreference } from '@/services/settings/storedSettings';
import { DARK_THEME, LIGHT_THEME, type Theme, type TintName } from '@/theme';

const WIDTH = 90;
const HEIGHT = 160;
export const THUMBNAIL_ASPECT_RATIO = WIDTH / HEIGHT;

const ROW_TINTS: TintName[] = ['amber', 'green', 'blue'];

function DashboardDrawing({ theme: { colors, tints, gradients } }: { theme: Theme }): ReactElement {
  return (
    <G>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.page} />
      <Rect x={8} y={13} width={38} height={5} rx={2.5} fill={colors.heading} />
      <Circle cx={76} cy={15.5} r={5.5} fill={tints.coral.background} />
      <Rect x={8} y={27} width={74} height={38} rx={7} fill={gradients.hero[0]} />
      <Rect x={14} y={35} width={20} height={3} rx={1.5} fill={LIGHT_THEME.colors.card} opacity={0.6} />
      <Rect x={14} y={43} width={40} height={8} rx={4} fill={LIGHT_THEME.colors.card} />
      <Rect x={8} y={71} width={74} height={58} rx={6} fill={colors.card} stroke={colors.divider} />
      {ROW_TINTS.map((tint, index) => (
        <G key={tint} transform={`translate(13 ${76 + index * 18})`}>
          <Rect width={12} height={12} rx={4} fill={tints[tint].accent} />
          <Rect x={17} y={1.5} width={36 - index * 6} height={3.5} rx={1.75} fill={colors.heading} />
          <Rect x={17} y={7.5} width={20} height={3} rx={1.5} fill={colors.inputBorder} />
        </G>
      ))}
      <Rect x={8} y={139} width={74} height={14} rx={7} fill={colors.card} stroke={colors.divider} />
      <Circle cx={45} cy={142} r={7} fill={tints.coral.accent} />
    </G>
  );
}

/** The Dashboard in miniature. The system theme is drawn half light and half dark. */
export function ThemeThumbnail({ preference }: { preference: ThemePreference }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMid slice">
      <DashboardDrawing theme={preference === 'dark' ? DARK_THEME : LIGHT_THEME} />
      {preference === 'system' && (
        <>
          <Defs>
            <ClipPath id="darkHalf">
              <Rect x={WIDTH / 2} width={WIDTH / 2} height={HEIGHT} />
            </ClipPath>
          </Defs>
          <G clipPath="url(#darkHalf)">
            <DashboardDrawing theme={DARK_THEME} />
          </G>
        </>
      )}
    </Svg>
  );
}
