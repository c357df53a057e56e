import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { colors, radii, spacing } from '../../theme';

interface PagerProps extends PropsWithChildren {
  /** Completes the button names, as in "Next round". */
  itemName: string;
  /** An omitted handler disables its button. */
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

/** Shows `children` between a Previous and a Next button. */
export function Pager({ itemName, onPrevious, onNext, children }: PagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${itemName}`}
        size={22}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <View style={styles.label}>{children}</View>
      <IconButton
        icon="chevron-right"
        label={`Next ${itemName}`}
        size={22}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.panel,
  },
  label: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
