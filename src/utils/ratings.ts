import type { RiskResponse } from '../api/types';

type Rating = Pick<RiskResponse, 'likelihood' | 'impact'>;

/** Returns undefined until both parts of the rating are chosen. */
export function getScore({ likelihood, impact }: Rating): number | undefined {
  return likelihood && impact ? likelihood * impact : undefined;
}

export function isUnrated(response: RiskResponse): boolean {
  return response.relevant && getScore(response) === undefined;
}
