import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Review, Round } from '../../api/types';
import { useLiveRound, type LiveStatus } from '../../hooks/liveRound';
import { colors, radii, spacing } from '../../theme';
import { Badge } from '../Common/Badge';

type TagState = LiveStatus | 'closed' | 'archived';

const TAGS: Record<TagState, ComponentProps<typeof Badge> & { accessibilityLabel: string }> = {
  connecting: { label: 'Connecting', accessibilityLabel: 'Connecting' },
  live: { label: 'Live', accessibilityLabel: 'Live', tone: 'success', icon: 'radio' },
  polling: {
    label: 'Every 15 s',
    accessibilityLabel: 'Updating every 15 seconds',
    tone: 'attentionOutline',
  },
  offline: {
    label: 'Offline',
    accessibilityLabel: 'Offline, showing saved results',
    tone: 'offline',
  },
  closed: { label: 'Closed', accessibilityLabel: 'Round closed', icon: 'lock' },
  archived: { label: 'Archived', accessibilityLabel: 'Review archived', icon: 'archive' },
};

function getTagState(liveStatus: LiveStatus, review: Review, round: Round): TagState {
  if (liveStatus === 'offline' || round.status === 'open') return liveStatus;
  return review.status === 'archived' ? 'archived' : 'closed';
}

interface LiveTagProps {
  review: Review;
  round: Round;
}

/** Subscribes to the review's changes while mounted, and shows how current `round` is. */
export function LiveTag({ review, round }: LiveTagProps): ReactElement {
  // Earlier rounds never change, and the review's own changes arrive on the current round.
  const liveStatus = useLiveRound(review.id, review.currentRound.id);
  const { accessibilityLabel, ...badgeProps } = TAGS[getTagState(liveStatus, review, round)];

  return (
    <View
      accessible
      role="note"
      aria-label={accessibilityLabel}
      style={[styles.tag, !badgeProps.tone && styles.outline]}
    >
      <Badge {...badgeProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { marginRight: spacing.md },
  // A neutral badge has the header's colour.
  outline: { borderWidth: 1, borderColor: colors.inputBorder, borderRadius: radii.badge },
});
