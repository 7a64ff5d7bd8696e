// These functions run in the page, so they use nothing from the module's scope.

/** Scales text as a phone's text size setting does. Icons keep their size. */
export function enlargeText(scale) {
  const scaledElements = new WeakSet();

  function scaleNewElements() {
    const elements = [...document.body.querySelectorAll('[dir="auto"], input, textarea')];
    const measurements = elements
      .filter((element) => !scaledElements.has(element) && (element.matches('input, textarea') || element.textContent))
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
    for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
      scaledElements.add(element);
      if (/ionicons/i.test(fontFamily)) continue;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }

  document.addEventListener('DOMContentLoaded', () => {
    new MutationObserver(scaleNewElements).observe(document.body, { childList: true, subtree: true });
  });
}

/** Resolves once fonts, images and PDF pages are drawn and the DOM is unchanged, or after a timeout if it animates. */
export async function waitUntilStable() {
  const STABLE_DURATION_MS = 350;
  const TIMEOUT_MS = 10_000;
  const startMs = performance.now();
  let lastChangeMs = startMs;

  const recordChange = () => (lastChangeMs = performance.now());
  const isLoading = () =>
    document.fonts.status === 'loading' ||
    [...document.querySelectorAll('[aria-busy="true"]:not(button)')].some((element) => element.checkVisibility()) ||
    [...document.images].some((image) => !image.complete && image.checkVisibility());

  const observer = new MutationObserver(recordChange);
  observer.observe(document.body, { attributes: true, characterData: true, childList: true, subtree: true });
  do {
    await new Promise(requestAnimationFrame);
    if (isLoading()) recordChange();
  } while (performance.now() - lastChangeMs < STABLE_DURATION_MS && performance.now() - startMs < TIMEOUT_MS);
  observer.disconnect();
}
