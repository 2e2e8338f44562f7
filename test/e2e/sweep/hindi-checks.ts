// These functions run in the page.

/** Texts and accessible names that have English words and no Devanagari, or an unfilled placeholder. */
export function findUntranslatedTexts() {
  const elements = [...document.querySelectorAll('#root *')].filter((element) =>
    element.checkVisibility(),
  );
  const texts = elements.flatMap((element) => [
    element.getAttribute('aria-label') ?? '',
    element.children.length === 0 ? element.textContent : '',
  ]);
  const isEnglish = (text) =>
    // Zone ids, such as Asia/Kolkata, and the name of the other language are not translated.
    !/[\u0900-\u097f]/.test(text) && /[a-z]{3}/.test(text.replace(/\w+\/\w+|English/g, ''));
  return texts.filter((text) => isEnglish(text) || text.includes('{{'));
}

/** Devanagari that is smaller, tighter or more widely spaced than LOOK.md allows. */
export function findCrampedDevanagari() {
  return [...document.querySelectorAll('#root :not(svg *, select *)')]
    .filter((element) => element.children.length === 0 && element.clientHeight > 1)
    .filter((element) => /[\u0900-\u097f]/.test(element.textContent))
    .filter((element) => {
      const { fontSize, lineHeight, letterSpacing } = getComputedStyle(element);
      const size = parseFloat(fontSize);
      return (
        size < 13 || parseFloat(lineHeight) < Math.round(size * 1.62) || letterSpacing !== 'normal'
      );
    })
    .map((element) => element.textContent);
}
