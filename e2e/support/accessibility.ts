import { AxeBuilder } from '@axe-core/playwright';
import { MIN_TOUCH_SIZE } from '../../constants/layout';

/** The axe rules whose result in the preview also holds on a phone. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab']
  .map((role) => `[role="${role}"]:visible`)
  .join();

function listSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `touch-size: "${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

/** Returns a line for each control that is too small, unnamed or nested, and each low-contrast text. */
export async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  const axeViolations = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: "${html.replace(/<[^>]*>/g, '')}" ${any[0]?.message}`),
  );
  return [...axeViolations, ...(await listSmallControls(page))];
}
