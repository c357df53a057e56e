import { coverGradients, type CoverGradientName } from '../../theme';
import type { IconName } from '../Common/Icon';

export interface CategoryAppearance {
  icon: IconName;
  gradient: CoverGradientName;
}

// Each pattern starts with a built-in category; the rest are common names for users' own.
// Categories that follow each other in a built-in library have different gradients.
const KNOWN_CATEGORIES: readonly [RegExp, IconName, CoverGradientName][] = [
  [/\b(access|identity)/i, 'key', 'amber'],
  [/\b(attack|cyber|security|fraud)/i, 'shield', 'rose'],
  [/\b(climate|weather|environment)/i, 'cloud-rain', 'teal'],
  [/\b(compliance|legal|regulat|governance)/i, 'clipboard', 'purple'],
  [/\b(customer|client|sales)/i, 'smile', 'rose'],
  [/\b(data|privacy)/i, 'database', 'purple'],
  [/\b(delivery|quality)/i, 'flag', 'blue'],
  [/\b(financ|budget|cost|funding)/i, 'credit-card', 'green'],
  [/\b(health|safety)/i, 'heart', 'rose'],
  [/\b(market|commercial|competit)/i, 'trending-up', 'blue'],
  [/\b(operation|process)/i, 'settings', 'purple'],
  [/\b(people|staff|team|human|hr\b)/i, 'users', 'teal'],
  [/\b(pollution|waste)/i, 'wind', 'purple'],
  [/\bproduct/i, 'box', 'purple'],
  [/\b(reputation|brand)/i, 'award', 'rose'],
  [/\b(resource|energy)/i, 'battery-charging', 'green'],
  [/\b(response|recovery|continuity)/i, 'life-buoy', 'green'],
  [/\b(schedul|deadline|planning)/i, 'calendar', 'purple'],
  [/\b(scope|requirement)/i, 'crosshair', 'blue'],
  [/\b(stakeholder|communicat)/i, 'message-circle', 'rose'],
  [/\bstrateg/i, 'compass', 'blue'],
  [/\b(suppl|vendor|logistic|procurement)/i, 'truck', 'amber'],
  [/\b(techn|software|system|it\b)/i, 'cpu', 'blue'],
];

const GRADIENT_NAMES = Object.keys(coverGradients) as CoverGradientName[];

/** An unknown category takes its gradient from its letters, so it is the same on every phone. */
export function getCategoryAppearance(category: string): CategoryAppearance {
  if (category === '') return { icon: 'alert-triangle', gradient: 'teal' };

  for (const [pattern, icon, gradient] of KNOWN_CATEGORIES) {
    if (pattern.test(category)) return { icon, gradient };
  }
  const checksum = [...category.toLowerCase()].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return { icon: 'tag', gradient: GRADIENT_NAMES[checksum % GRADIENT_NAMES.length] ?? 'teal' };
}
