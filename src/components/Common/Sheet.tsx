import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from './useAnnouncement';
import { useBackHandler } from './useBackHandler';
import { colors, radii, sizes, spacing } from '../../theme';

const SLIDE_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
const FADE_DURATION_MS = 140;

interface SheetProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  /** Called on a drag down, a tap outside, or Android's Back. The parent then unmounts the sheet. */
  onClose: () => void;
}

/** A bottom sheet that is open while mounted. Pass it to `Screen` as `sheet`. */
export function Sheet({ label, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  useAnnouncement(label);
  useBackHandler(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={styles.backdrop}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        // By default the sheet is one accessible element, which hides its controls.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE_ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        // Leaves enough of the backdrop to tap. With `topInset`, the full height would be position 0,
        // to which BottomSheet does not move after a window resize.
        maxDynamicContentSize={windowHeight - insets.top - sizes.touchTarget}
        onClose={onClose}
      >
        <BottomSheetScrollView tabIndex={0}>
          <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.screen,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.lg },
  handle: { width: 40, height: 4, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
