import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { GradientFill } from './GradientFill';
import { colors, coverGradients, type CoverGradientName } from '../../theme';

const TILE_PITCH = 36;
const TILES_PER_SIDE = 8;
export const COVER_PATTERN_SIZE = 240;
const ROUNDED_TILE = 'h18q6 0 6 6v18q0 6 -6 6h-18q-6 0 -6 -6v-18q0 -6 6 -6z';

// One path for all tiles: each SVG element is a native view.
const TILES_PATH = Array.from({ length: TILES_PER_SIDE ** 2 }, (_, index) => {
  const x = (index % TILES_PER_SIDE) * TILE_PITCH;
  const y = Math.floor(index / TILES_PER_SIDE) * TILE_PITCH;
  return `M${x} ${y}${ROUNDED_TILE}`;
}).join('');

interface CoverProps extends ViewProps {
  gradient: CoverGradientName;
}

/** The gradient with a fading matrix pattern that tops review cards and risk cards. */
export function Cover({ gradient, style, children, ...viewProps }: CoverProps): ReactElement {
  const tilesId = useId();
  const [startColor, endColor] = coverGradients[gradient];

  return (
    <View style={[styles.cover, { backgroundColor: startColor }, style]} {...viewProps}>
      <GradientFill startColor={startColor} endColor={endColor} endPoint={{ x: 1, y: 0.4 }} />
      <View aria-hidden style={styles.pattern}>
        <Svg width={COVER_PATTERN_SIZE} height={COVER_PATTERN_SIZE}>
          <Defs>
            <LinearGradient id={tilesId} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={colors.text} stopOpacity={0} />
              <Stop offset="1" stopColor={colors.text} stopOpacity={0.22} />
            </LinearGradient>
          </Defs>
          <Path d={TILES_PATH} fill={`url(#${tilesId})`} transform="translate(0 -10) rotate(-8)" />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  pattern: { position: 'absolute', top: 0, right: 0 },
});
