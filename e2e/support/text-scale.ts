/**
 * Runs in the page. A browser has no system text size, so this multiplies each text by
 * `fontScale` as a phone would. It follows `allowFontScaling`, `maxFontSizeMultiplier` and
 * `adjustsFontSizeToFit`, which never reach the DOM and are read from the React tree.
 * Returns the style element that holds the result; removing it restores the page.
 */
function addTextScaleStyle(fontScale) {
  function getTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let props = {};
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      props = { ...fiber.memoizedProps, ...props };
    }
    return props;
  }

  function getMultiplier({ maxFontSizeMultiplier = fontScale }) {
    return Math.min(fontScale, maxFontSizeMultiplier);
  }

  const texts = [...document.querySelectorAll('body [dir], body [dir] span')]
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, props: getTextProps(element) };
    })
    .filter(({ props }) => props.allowFontScaling !== false)
    .filter(({ element }) => element.textContent || element.matches('input, textarea'));
  const style = document.head.appendChild(document.createElement('style'));

  function scaleText({ element, fontSize, lineHeight }, multiplier) {
    const ruleIndex = style.sheet.cssRules.length;
    element.dataset.textScaleRule = ruleIndex;
    const declarations = `font-size: calc(${fontSize} * ${multiplier}) !important;
      line-height: calc(${lineHeight} * ${multiplier}) !important;`;
    style.sheet.insertRule(`[data-text-scale-rule="${ruleIndex}"] { ${declarations} }`, ruleIndex);
  }

  for (const text of texts) scaleText(text, getMultiplier(text.props));
  for (const text of texts.filter(({ props }) => props.adjustsFontSizeToFit)) {
    // `scrollWidth` is rounded, and an overflow of a fraction of a pixel already truncates.
    const range = new Range();
    range.selectNodeContents(text.element);
    const textWidth = range.getBoundingClientRect().width;
    const boxWidth = text.element.getBoundingClientRect().width;
    if (textWidth > boxWidth) {
      scaleText(text, (getMultiplier(text.props) * (boxWidth - 4)) / textWidth);
    }
  }
  return style;
}

/** Calls `action` while the page's text is multiplied by `fontScale`. */
export async function runWithFontScale(page, fontScale, action) {
  const style = await page.evaluateHandle(addTextScaleStyle, fontScale);
  await action();
  await style.evaluate((element) => element.remove());
}
