import { useReducedMotion } from 'react-native-reanimated';

const REDUCED_MOTION_THEME = { animation: { scale: 0 } };

/** The `theme` of an animated Paper component. Paper misses reduced motion that is on at launch. */
export function usePaperMotionTheme(): typeof REDUCED_MOTION_THEME | undefined {
  return useReducedMotion() ? REDUCED_MOTION_THEME : undefined;
}
