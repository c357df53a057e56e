import type { ReactElement } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { AppText } from './AppText';
import { bandColors, colors } from '../../theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <G transform="rotate(-12 27 35)">
        <Rect x={9} y={12} width={36} height={46} rx={7} fill={colors.primary} />
      </G>
      <G transform="rotate(7 37 31)">
        <Rect x={18} y={7} width={38} height={48} rx={7} fill={colors.text} />
        <Circle cx={27} cy={44} r={3.4} fill={colors.screen} />
        <Circle cx={36} cy={32.5} r={4.4} fill={colors.screen} />
        <Circle cx={45.5} cy={19} r={5.6} fill={bandColors.extreme} />
      </G>
    </Svg>
  );
}

export function Wordmark({ fontSize }: { fontSize: number }): ReactElement {
  return (
    <AppText
      role="heading"
      aria-label="Riskdeck"
      variant="header"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.3, letterSpacing: fontSize * 0.2 }}
    >
      RISKDECK
    </AppText>
  );
}
