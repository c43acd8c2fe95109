import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Runs in the page. The map is a stand-in, so what it draws is left out. */
function findLayoutFaults(): string[] {
  const faults: string[] = [];
  const fixed: [string, DOMRect][] = [];
  const CONTROLS = 'button, input, [role=button], [role=radio], [role=switch]';
  const WARNINGS = '[role=alert], [role=status], [data-testid]';
  for (const element of document.querySelectorAll(
    `.app :is(${CONTROLS}, ${WARNINGS}, [dir=auto])`,
  )) {
    if (
      element.closest('.map, [aria-hidden=true]') ||
      !element.checkVisibility()
    )
      continue;
    const box = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (element.matches(CONTROLS) && Math.min(box.width, box.height) < 47.5) {
      faults.push(`too small to tap: ${name}`);
    }
    if (box.left < -0.5 || box.right > innerWidth + 0.5)
      faults.push(`runs off the side: ${name}`);

    let scroller = element.parentElement;
    while (scroller && getComputedStyle(scroller).overflowY !== 'auto')
      scroller = scroller.parentElement;
    if (scroller || element.parentElement!.closest(`${CONTROLS}, ${WARNINGS}`))
      continue;
    if (box.bottom > innerHeight + 0.5)
      faults.push(`runs off the foot: ${name}`);
    for (const [otherName, other] of fixed) {
      const across =
        Math.min(box.right, other.right) - Math.max(box.left, other.left);
      const down =
        Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top);
      if (across > 1 && down > 1) faults.push(`${name} overlaps ${otherName}`);
    }
    fixed.push([name, box]);
  }
  return faults;
}

/** What is wrong with the screen in front: labels, contrast, touch sizes, overflow and overlap. */
export async function auditScreen(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('.app')
    .exclude('.map')
    .withTags(WCAG_AA)
    // It asks for keyboard scrolling, which a phone's screen reader does by itself.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    ),
    ...(await page.evaluate(findLayoutFaults)),
  ];
}
