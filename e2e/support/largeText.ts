/**
 * Enlarges the text alone, as a phone's setting does, and returns a function that undoes it. Icons
 * and tab labels keep their size, and titles stop at the app's limit for them.
 */
export async function enlargeText(page, scale) {
  const originals = await page.evaluateHandle((scale) => {
    const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')]
      .filter((element) => !element.closest('[role="tablist"]'))
      .map((element) => ({ element, computed: getComputedStyle(element) }))
      .filter(({ computed }) => !computed.fontFamily.includes('feather'))
      .map(({ element, computed }) => ({
        element,
        style: element.style.cssText,
        size: parseFloat(computed.fontSize),
        line: parseFloat(computed.lineHeight),
      }));
    for (const { element, size, line } of texts) {
      const by = size >= 24 ? Math.min(scale, 1.4) : scale;
      element.style.fontSize = `${size * by}px`;
      if (line) element.style.lineHeight = `${line * by}px`;
    }
    return texts;
  }, scale);
  return () =>
    originals.evaluate((texts) => {
      for (const { element, style } of texts) element.style.cssText = style;
    });
}
