// These run in the page.

/** Scales text as a phone does at 200%: icons stay as they are, and the timer's figure stops at its cap. */
export function doubleText() {
  const unscaled = [...document.querySelectorAll('[dir=auto], input, textarea, select')]
    .filter(
      (element) =>
        !element.dataset.doubled && !getComputedStyle(element).fontFamily.includes('Icons'),
    )
    .map((element) => [
      element,
      parseFloat(getComputedStyle(element).fontSize),
      parseFloat(getComputedStyle(element).lineHeight),
    ]);
  for (const [element, size, lineHeight] of unscaled) {
    const scale = size > 50 ? 1.3 : 2;
    element.dataset.doubled = 'yes';
    element.style.fontSize = `${size * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

export function findLayoutFaults() {
  const CONTROLS =
    '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], input, select';
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const faults = [];

  for (const text of shown('[dir=auto]:not(input, textarea)')) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const ink = range.getBoundingClientRect();
    const frame = (text.closest(CONTROLS) ?? document.body).getBoundingClientRect();
    // A space at the end of a wrapped line may hang over the edge.
    const slack =
      range.getClientRects().length > 1 ? parseFloat(getComputedStyle(text).fontSize) / 2 : 1;
    if (ink.left < frame.left - 1 || ink.right > frame.right + slack)
      faults.push(`cut off: ${text.textContent}`);

    for (const word of text.firstChild?.nodeValue?.matchAll(/[A-Za-z\d]+/g) ?? []) {
      range.setStart(text.firstChild, word.index);
      range.setEnd(text.firstChild, word.index + word[0].length);
      if (range.getClientRects().length > 1) faults.push(`broken word: ${word[0]}`);
    }
  }
  for (const control of shown(`:is(${CONTROLS}):not([aria-label="Dev panel"])`)) {
    control.scrollIntoView({ block: 'nearest' });
    const { width, height, left, right, top } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`too small: ${control.ariaLabel}`);
    if (left < 0 || right > innerWidth + 1 || top > innerHeight - 44)
      faults.push(`out of reach: ${control.ariaLabel}`);
  }
  return faults;
}
