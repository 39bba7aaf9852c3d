import { LANGUAGES, type Language } from '@hanjeong/rules';
import type { Page } from 'playwright-core';

export interface Look {
  name: string;
  theme: 'light' | 'dark';
  language: Language;
  width: number;
  textScale: number;
}

/** Reads `dark-en-320`, or `dark-en-320-200` for text at 200%. */
export function readLook(name: string): Look {
  const [, theme, code, width, percent = '100'] = /^(light|dark)-(\w+)-(\d+)(?:-(\d+))?$/.exec(name) ?? [];
  const language = LANGUAGES.find((known) => known === code);
  if (!language) throw new Error(`"${name}" is not a look. Write it like dark-en-320 or light-ko-390-200.`);
  return {
    name,
    theme: theme as Look['theme'],
    language,
    width: Number(width),
    textScale: Number(percent) / 100,
  };
}

/** Looks that one visit to a screen serves, smallest text first. */
export type Sitting = [Look, ...Look[]];

/** Theme, width and text size can change on an open page, which is much quicker than opening it again. */
export function inSittings(looks: Look[]): Sitting[] {
  const sittings: Sitting[] = [];
  for (const look of [...looks].sort((one, other) => one.textScale - other.textScale)) {
    const shared = sittings.find((sitting) =>
      sitting.every(({ language, textScale }) => language === look.language && textScale === 1),
    );
    if (shared) shared.push(look);
    else sittings.push([look]);
  }
  return sittings;
}

/** Does what a phone's text size setting does: letters and lines grow, while icons and boxes do not. */
export function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate((wanted) => {
    const sizes = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] *, input, textarea')]
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => !/ionicons/i.test(fontFamily));
    for (const { element, fontSize, lineHeight } of sizes) {
      const factor = Math.min(wanted, Number(element.dataset.maxScale ?? wanted));
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, scale);
}
