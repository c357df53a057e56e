import type { RiskBand } from '../api/types';

export interface ScaleLevel {
  value: number;
  label: string;
  definition: string;
}

export const LIKELIHOOD_LEVELS: readonly ScaleLevel[] = [
  { value: 1, label: 'Rare', definition: '<10%' },
  { value: 2, label: 'Unlikely', definition: '10–35%' },
  { value: 3, label: 'Possible', definition: '35–65%' },
  { value: 4, label: 'Likely', definition: '65–90%' },
  { value: 5, label: 'Almost certain', definition: '>90%' },
];

export const IMPACT_LEVELS: readonly ScaleLevel[] = [
  { value: 1, label: 'Minimal', definition: 'Absorbed in day-to-day work.' },
  { value: 2, label: 'Minor', definition: 'A setback that the team can handle itself.' },
  { value: 3, label: 'Moderate', definition: 'Plans or budgets have to change.' },
  { value: 4, label: 'Major', definition: 'A main goal is missed and leaders must step in.' },
  { value: 5, label: 'Severe', definition: 'The project or organisation may not recover.' },
];

/** Highest first. */
export const BANDS: readonly RiskBand[] = ['extreme', 'high', 'medium', 'low'];

export const BAND_LABELS: Record<RiskBand, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  extreme: 'Extreme',
};

export const BAND_MINIMUM_SCORES: Record<RiskBand, number> = {
  low: 1,
  medium: 5,
  high: 10,
  extreme: 17,
};

/** The band of a member's own rating or of a matrix cell. Team bands come from the server. */
export function getBand(score: number): RiskBand {
  return BANDS.find((band) => score >= BAND_MINIMUM_SCORES[band]) ?? 'low';
}

/** "Possible · Major". */
export function formatRating(likelihood: number, impact: number): string {
  return `${LIKELIHOOD_LEVELS[likelihood - 1]?.label} · ${IMPACT_LEVELS[impact - 1]?.label}`;
}
