import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryAppearance } from './categoryAppearance';
import { useIsShortScreen } from './useIsShortScreen';
import { spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Badge } from '../Common/Badge';
import { Cover } from '../Common/Cover';
import { Icon } from '../Common/Icon';

interface CardFaceProps {
  appearance: CategoryAppearance;
  category?: string;
  title: string;
  description: string;
}

export function CardFace({
  appearance,
  category,
  title,
  description,
}: CardFaceProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const categoryBadge = category ? <Badge label={category} /> : null;

  return (
    <View accessible style={styles.face}>
      <Cover
        gradient={appearance.gradient}
        style={isShortScreen ? styles.shortCover : styles.cover}
      >
        <Icon name={appearance.icon} size={isShortScreen ? 26 : 46} />
        {isShortScreen && <View style={styles.coverBadge}>{categoryBadge}</View>}
      </Cover>
      <View style={isShortScreen ? styles.shortBody : styles.body}>
        {!isShortScreen && categoryBadge}
        <AppText role="heading" variant={isShortScreen ? 'subtitle' : 'title'} style={styles.text}>
          {title}
        </AppText>
        {description !== '' && (
          <AppText color="softText" style={[styles.text, !isShortScreen && styles.description]}>
            {description}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1 },
  cover: {
    height: 150,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  shortCover: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  coverBadge: { flex: 1, alignItems: 'flex-start' },
  body: {
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
  },
  shortBody: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { alignSelf: 'stretch' },
  description: { fontSize: 17, lineHeight: 25 },
});
