import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = ['a', 'input', 'textarea']
  .concat(CONTROL_ROLES.map((role) => `[role=${role}]`))
  .join(',');

export async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself. The default opens a second tab for each analysis.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** The visible controls that are narrower or lower than `MIN_TARGET_SIZE` points. */
export async function findSmallTargets(page: Page): Promise<string[]> {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => ({
        name: ariaLabel ?? innerText,
        width: offsetWidth,
        height: offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `${name}: ${width}x${height}`);
}
