import { z } from 'zod';

import { REVIEW_TYPES } from './reviewLabels';
import type { LibrarySummary, ReviewType } from '../../api/types';
import { MAX_REVIEW_DESCRIPTION_LENGTH, MAX_REVIEW_TITLE_LENGTH } from '../../config/limits';
import { createRequiredTextSchema, createTextSchema } from '../../utils/formSchemas';
import { formatCount } from '../../utils/text';

const CARDS_PER_MINUTE = 6;
const MAX_DISPLAYED_MINUTE_COUNT = 90;

/** The fields that New review and Edit review share. */
export const reviewSchema = z.object({
  title: createRequiredTextSchema(MAX_REVIEW_TITLE_LENGTH, 'Give the review a title.'),
  cadence: z.enum(['none', 'weekly', 'monthly', 'quarterly']),
  description: createTextSchema(MAX_REVIEW_DESCRIPTION_LENGTH),
});

export type ReviewFormValues = z.infer<typeof reviewSchema>;

/** Returns the library that the user picked if it still exists, else the default for `type`. */
export function selectLibrary(
  libraries: readonly LibrarySummary[],
  type: ReviewType,
  pickedLibraryId: string | undefined,
): LibrarySummary | undefined {
  return (
    libraries.find(({ id }) => id === pickedLibraryId) ??
    libraries.find(({ builtInKey }) => builtInKey === REVIEW_TYPES[type].defaultLibraryKey)
  );
}

/** "30 risks · about 5 minutes". */
export function formatDeckSize(riskCount: number): string {
  if (riskCount === 0) return 'No risks yet';
  const minuteCount = Math.ceil(riskCount / CARDS_PER_MINUTE);
  const duration =
    minuteCount <= MAX_DISPLAYED_MINUTE_COUNT
      ? formatCount(minuteCount, 'minute')
      : formatCount(Math.round(minuteCount / 60), 'hour');
  return `${formatCount(riskCount, 'risk')} · about ${duration}`;
}
