import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryAppearance } from './categoryAppearance';
import { spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Badge } from '../Common/Badge';
import { Cover, COVER_PATTERN_SIZE } from '../Common/Cover';
import { Icon } from '../Common/Icon';
import { useIsShortScreen } from '../Common/useIsShortScreen';

/** About as many characters of title and description as fit below a full-height cover. */
const MAX_REGULAR_TEXT_LENGTH = 200;

interface CardFaceProps extends CategoryAppearance {
  category?: string;
  title: string;
  description: string;
}

/** Memoised, because each swipe renders every mounted card with a new stack index. */
export const CardFace = memo(function CardFace(props: CardFaceProps): ReactElement {
  const { icon, gradient, category, title, description } = props;
  const isShortScreen = useIsShortScreen();
  const isCompact = isShortScreen || title.length + description.length > MAX_REGULAR_TEXT_LENGTH;
  const hasDescription = description !== '';
  const categoryBadge = category ? <Badge label={category} /> : null;

  return (
    <View accessible style={styles.face}>
      <Cover
        gradient={gradient}
        style={[
          isCompact ? styles.compactCover : styles.cover,
          !hasDescription && styles.tallCover,
        ]}
      >
        <View style={styles.coverContent}>
          <Icon name={icon} size={isCompact ? 26 : 46} />
          {isCompact && <View style={styles.coverBadge}>{categoryBadge}</View>}
        </View>
      </Cover>
      <View style={isCompact ? styles.compactBody : styles.body}>
        {!isCompact && categoryBadge}
        <AppText role="heading" variant={isCompact ? 'subtitle' : 'title'} style={styles.text}>
          {title}
        </AppText>
        {hasDescription && (
          <AppText color="softText" style={[styles.text, !isCompact && styles.description]}>
            {description}
          </AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  face: { flexGrow: 1 },
  cover: {
    justifyContent: 'flex-end',
    height: 150,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  compactCover: { justifyContent: 'flex-end', padding: spacing.lg },
  tallCover: { flexGrow: 1, maxHeight: COVER_PATTERN_SIZE },
  coverContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  coverBadge: { flex: 1, alignItems: 'flex-start' },
  body: {
    flexGrow: 1,
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
  },
  compactBody: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { alignSelf: 'stretch' },
  description: { fontSize: 17, lineHeight: 25 },
});
