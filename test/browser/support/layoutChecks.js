import { AxeBuilder } from '@axe-core/playwright';

/** Doubles the font size and line height of all text, as a phone's 200% setting does. */
export function doubleTextSize(page) {
  return page.evaluate(() => {
    for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property].endsWith('px'))
          style[property] = `${parseFloat(style[property]) * 2}px`;
      }
    }
  });
}

/** Lists visible text that overflows its own box or the sides of the viewport. */
export function listClippedTexts(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]:not(input)')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
        return (
          left < -1 ||
          right > window.innerWidth + 1 ||
          element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + lineHeight / 2
        );
      })
      .map((element) => element.textContent),
  );
}

/** Lists axe-core's serious and critical violations. */
export async function listSeriousViolations(page) {
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect.getTiming().iterations === 1)
        .map((animation) => animation.finished),
    ),
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
