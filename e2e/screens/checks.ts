import axe from 'axe-core';
import type { Page } from 'playwright-core';

const TOUCH_TARGET = 44;

/** What axe rates serious or critical. */
async function accessFindings(page: Page): Promise<string[]> {
  // Evaluated rather than added as a script, which the pages' content security policy would refuse.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const engine = (window as unknown as { axe: typeof axe }).axe;
    return (await engine.run({ resultTypes: ['violations'], preload: false })).violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any }) => {
        const markup = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
        return `${id}: ${markup} ${any[0]?.message ?? ''}`;
      }),
    );
}

/** Controls too small for a thumb. A link inside a sentence is exempt, as in WCAG. */
const smallTargets = (page: Page): Promise<string[]> =>
  page
    .locator(
      ':is(button, a, input, textarea, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch]):visible:not([aria-hidden=true] *)',
    )
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter((control) => control.isConnected && getComputedStyle(control).display !== 'inline')
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(
            ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
              `small target: "${ariaLabel ?? innerText}" is ${offsetWidth}×${offsetHeight}`,
          ),
      TOUCH_TARGET,
    );

/** Text that reaches past the side of a box around it. Rails and tables that scroll sideways are meant to. */
const sidewaysOverflow = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const found =
      document.documentElement.scrollWidth > innerWidth ? ['overflow: the page scrolls sideways'] : [];
    for (const element of document.querySelectorAll<HTMLElement>(
      'body *:not([aria-hidden=true], [aria-hidden=true] *)',
    )) {
      const hasText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
      if (!hasText || !element.checkVisibility({ visibilityProperty: true })) continue;
      const { left, right } = element.getBoundingClientRect();
      for (let box = element.parentElement; box && box !== document.body; box = box.parentElement) {
        const { overflowX, textOverflow, display } = getComputedStyle(box);
        if (/auto|scroll/.test(overflowX) || textOverflow === 'ellipsis') break;
        const edges = box.getBoundingClientRect();
        if (edges.width === 0 || display === 'inline') continue;
        const excess = Math.max(right - edges.right, edges.left - left);
        // Icon buttons lean into their row's padding, so only a box that clips is held to the point.
        if (excess > (overflowX === 'visible' ? 12 : 1)) {
          found.push(`overflow: "${element.textContent.slice(0, 40)}" by ${Math.round(excess)}`);
          break;
        }
      }
    }
    return found;
  });

/** Prices, dates and plain words that a narrow box breaks in the middle. Addresses and hashtags may break. */
const brokenWords = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const found: string[] = [];
    const range = document.createRange();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const text = texts.currentNode as Text;
      if (text.parentElement?.closest('[aria-hidden=true]')) continue;
      for (const { 0: word, index } of text.data.matchAll(
        /(?<!\S)(₩?\d[\d,.]*\d원?|[A-Za-z]{2,12}\d*)(?!\S)/g,
      )) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
          found.push(`broken word: "${word}"`);
      }
    }
    return found;
  });

/** Everything wrong with the page as it stands. The console is used with a mouse, so its targets may be small. */
export async function findingsOn(page: Page, { isApp }: { isApp: boolean }): Promise<string[]> {
  const findings = [
    ...(await sidewaysOverflow(page)),
    ...(await brokenWords(page)),
    ...(isApp ? await smallTargets(page) : []),
    ...(await accessFindings(page)),
  ];
  return [...new Set(findings)];
}
