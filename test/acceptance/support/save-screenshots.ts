const MAX_SCREENSHOT_HEIGHT = 2600;

function measureScrollOverflow() {
  const scrollers = [...document.querySelectorAll('div:not([aria-hidden=true] *)')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

/** react-native-web has no font scale, so this doubles each text's size through an animation. */
function doubleTextSize() {
  const elements = [...document.querySelectorAll('[dir=auto], input, textarea')].filter(
    (element) => !element.closest('[role=tab]'),
  );
  const keyframes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * 2)`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * 2)`,
    };
  });
  return elements.map((element, index) =>
    element.animate([keyframes[index]], { fill: 'forwards' }),
  );
}

async function saveWholeScreen(page, path) {
  const viewport = page.viewportSize();
  const height = Math.min(
    viewport.height + (await page.evaluate(measureScrollOverflow)),
    MAX_SCREENSHOT_HEIGHT,
  );
  await page.setViewportSize({ ...viewport, height });
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}

/** Saves the screen at its full scroll height, at normal and at 200% text size. */
export async function saveScreenshots(page, basePath) {
  await saveWholeScreen(page, `${basePath}.png`);
  const animations = await page.evaluateHandle(doubleTextSize);
  await saveWholeScreen(page, `${basePath}.large.png`);
  await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
