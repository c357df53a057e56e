import type {
  BuiltInKey,
  Cadence,
  ReviewSummary,
  ReviewType,
  Round,
  RoundStatus,
} from '../../api/types';
import type { CoverGradientName } from '../../theme';
import type { IconName } from '../Common/Icon';

interface ReviewTypeDetails {
  label: string;
  hint: string;
  icon: IconName;
  gradient: CoverGradientName;
  defaultLibraryKey: BuiltInKey;
}

export const REVIEW_TYPES: Record<ReviewType, ReviewTypeDetails> = {
  board: {
    label: 'Board/executive',
    hint: 'For directors and senior leaders.',
    icon: 'briefcase',
    gradient: 'blue',
    defaultLibraryKey: 'general_business',
  },
  project: {
    label: 'Project',
    hint: 'For a project team and its stakeholders.',
    icon: 'flag',
    gradient: 'teal',
    defaultLibraryKey: 'projects',
  },
  topic: {
    label: 'Topic',
    hint: 'For a closer look at one area of risk.',
    icon: 'target',
    gradient: 'purple',
    defaultLibraryKey: 'cybersecurity',
  },
};

export const CADENCES: Record<Cadence, { label: string; hint: string }> = {
  none: { label: 'None', hint: 'One round. You can add a cadence later.' },
  weekly: { label: 'Weekly', hint: 'We remind you to start a round each week.' },
  monthly: { label: 'Monthly', hint: 'We remind you to start a round each month.' },
  quarterly: { label: 'Quarterly', hint: 'We remind you to start a round each quarter.' },
};

export const ROUND_STATUS_LABELS: Record<RoundStatus, string> = { open: 'Open', closed: 'Closed' };

/** "Project · Weekly". */
export function formatTypeAndCadence({
  type,
  cadence,
}: Pick<ReviewSummary, 'type' | 'cadence'>): string {
  return `${REVIEW_TYPES[type].label} · ${cadence === 'none' ? 'One-off' : CADENCES[cadence].label}`;
}

export function formatSubmittedCount({ submittedCount, memberCount }: Round): string {
  return `${submittedCount} of ${memberCount} submitted`;
}
