import { z } from 'zod';

import {
  MAX_CATEGORY_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_RISK_DESCRIPTION_LENGTH,
  MAX_RISK_TITLE_LENGTH,
  MIN_RISK_TITLE_LENGTH,
} from '../config/limits';

// Catches typing mistakes only. The server decides what is deliverable.
const EMAIL_PATTERN = /^[^\s@<>,;]+@[^\s@<>,;.]+(\.[^\s@<>,;.]+)+$/;

/** Counts code points, as the server does. `String.length` counts an emoji twice. */
function countCharacters(text: string): number {
  return [...text].length;
}

export function isEmailAddress(text: string): boolean {
  return text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);
}

/** Trimmed text. Inputs set no `maxLength`, because that cuts pasted text silently. */
export function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      (text) => ({
        message: `Use at most ${maxLength} characters. This has ${countCharacters(text)}.`,
      }),
    );
}

export function createRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodType<string> {
  return createTextSchema(maxLength).refine((text) => text !== '', emptyMessage);
}

export const riskSchema = z.object({
  title: createTextSchema(MAX_RISK_TITLE_LENGTH).refine(
    (title) => countCharacters(title) >= MIN_RISK_TITLE_LENGTH,
    `Give the risk a title of at least ${MIN_RISK_TITLE_LENGTH} characters.`,
  ),
  description: createTextSchema(MAX_RISK_DESCRIPTION_LENGTH),
  category: createTextSchema(MAX_CATEGORY_LENGTH),
});

export type RiskFormValues = z.infer<typeof riskSchema>;
