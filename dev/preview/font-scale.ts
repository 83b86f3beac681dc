import { Dimensions, type TextProps } from 'react-native';

type Fiber = { return: Fiber | null; memoizedProps: TextProps | null };

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

/** Stands in for the phone's text size setting, which react-native-web does not implement. */
export function emulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', () =>
    Object.assign(Dimensions.get('window'), { fontScale }),
  );

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    // Children come first, so that an inherited size is read before it is scaled.
    for (const element of [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].reverse()) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      scaleText(element, Math.min(fontScale, getMaxMultiplier(element)));
    }
  }).observe(document.body, { childList: true, subtree: true });
}

function scaleText(element: HTMLElement, multiplier: number): void {
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
  element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
}

/** `maxFontSizeMultiplier` does not reach the DOM, so it is read from the element's React fiber. */
function getMaxMultiplier(element: HTMLElement): number {
  const fiberProperty = Object.entries(element).find(([name]) => name.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = fiberProperty?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    const multiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (multiplier) return multiplier;
  }
  return Infinity;
}
