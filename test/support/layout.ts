/** Runs in the page. Text stops growing where the kit's `maxFontSizeMultiplier` stops it. */
function applyTextScale(scale) {
  const largestSize = 40;
  const limits = [
    ['[role=tab] *', 1.1],
    ['h1, h1 + *', 1.4],
    ['*', 2],
  ];
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input')];
  for (const text of texts) {
    text.ownSize ??= { fontSize: text.style.fontSize, lineHeight: text.style.lineHeight };
    Object.assign(text.style, text.ownSize);
  }
  if (scale === 1) return;
  const sizes = texts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const [, limit] = limits.find(([selector]) => text.matches(selector));
    const factor = Math.min(scale, limit, largestSize / parseFloat(fontSize));
    return {
      fontSize: `${parseFloat(fontSize) * factor}px`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * factor}px`,
    };
  });
  texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
}

/** Scales the text now on screen and nothing else, as a phone's setting does. */
export const scaleText = (page, scale) => page.evaluate(applyTextScale, scale);

/** Controls under 44 points either way. A link inside a line of text is exempt, as in WCAG. */
export const smallTargets = (page) =>
  page
    .locator(
      'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => `Too small: ${control.ariaLabel ?? control.textContent}`),
    );

/** Texts that run out of the window or of a box around them. A row that scrolls sideways may. */
export const overflowingTexts = (page) =>
  page
    .locator('[dir=auto]:not(input, textarea)')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          for (let box = text.parentElement; box; box = box.parentElement) {
            const { overflowX, backgroundColor } = getComputedStyle(box);
            if (overflowX === 'auto') return false;
            const hasEdge = overflowX === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)';
            const edges = box.getBoundingClientRect();
            if (hasEdge && (left < edges.left - 1 || right > edges.right + 1)) return true;
          }
          return false;
        })
        .map((text) => `Overflows: ${text.textContent}`),
    );
