import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientFillProps {
  startColor: string;
  startOpacity?: number;
  endColor: string;
  /** Where the gradient ends, as fractions of the parent's size. It starts at the top left. */
  endPoint: { x: number; y: number };
}

/** Paints the background of its parent. */
export function GradientFill({
  startColor,
  startOpacity = 1,
  endColor,
  endPoint,
}: GradientFillProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={endPoint.x} y2={endPoint.y}>
            <Stop offset={0} stopColor={startColor} stopOpacity={startOpacity} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
