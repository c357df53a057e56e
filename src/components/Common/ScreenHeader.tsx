import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { maxFontScales, sizes, spacing } from '../../theme';

/** The row that every header is laid out in. */
export function HeaderBar({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

export function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  return <IconButton icon="chevron-left" label="Back" size={26} onPress={onPress} />;
}

interface ScreenHeaderProps {
  title?: string;
  /** Defaults to the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const sideStyle = [styles.side, !leading && !trailing && styles.narrowSide];

  return (
    <HeaderBar>
      <View style={sideStyle}>{leading ?? <BackButton onPress={navigation.goBack} />}</View>
      <View style={styles.center}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="header"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={[sideStyle, styles.trailing]}>{trailing}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  // The minimum fits a one-word button and keeps the title centred. Large text widens a side.
  side: { flexDirection: 'row', minWidth: 88 },
  narrowSide: { minWidth: sizes.touchTarget },
  trailing: { justifyContent: 'flex-end' },
  center: { flex: 1 },
});
