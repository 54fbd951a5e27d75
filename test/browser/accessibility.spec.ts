import AxeBuilder from '@axe-core/playwright';

import {expect, test} from './fixtures';
import {tourEverything} from './tours';

/** Runs in the page: text that is cut off, out of reach or written over other text. */
const lostText = () => {
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const texts = [...root.querySelectorAll('[dir=auto]')].filter(text => text.textContent.trim() && text.checkVisibility());
  const boxOf = text => text.getBoundingClientRect();
  const frameOf = (element, axis) => (getComputedStyle(element)[axis] === 'visible' ? frameOf(element.parentElement, axis) : element);
  const isCut = (text, axis, start, end) => {
    const frame = frameOf(text.parentElement, axis);
    return getComputedStyle(frame)[axis] === 'hidden' && (boxOf(text)[start] < boxOf(frame)[start] - 1 || boxOf(text)[end] > boxOf(frame)[end] + 1);
  };
  const overlap = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 && Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
  // A toast is meant to lie over the page.
  const laidOut = texts
    .filter(text => !text.closest('[data-testid^=toast]'))
    .map(text => ({text, box: boxOf(text), frame: frameOf(text.parentElement, 'overflowY')}));
  const isCovered = one => laidOut.some(other => other !== one && other.frame === one.frame && overlap(one.box, other.box));
  return laidOut
    .filter(one => isCut(one.text, 'overflowX', 'left', 'right') || isCut(one.text, 'overflowY', 'top', 'bottom') || isCovered(one))
    .map(({text}) => text.textContent);
};

/** Runs in the page, and does to its text what a phone's text-size setting does. Returns how to undo it. */
const doubleText = () => {
  const texts = [...document.querySelectorAll('[dir=auto]')].map(text => [
    text,
    ...['fontSize', 'lineHeight'].map(name => `${2 * parseFloat(getComputedStyle(text)[name])}px`),
  ]);
  for (const [text, fontSize, lineHeight] of texts) Object.assign(text.style, {fontSize, lineHeight});
  return () => texts.forEach(([text]) => Object.assign(text.style, {fontSize: '', lineHeight: ''}));
};

const OTHER_SHAPES = {
  phone: [
    {width: 320, height: 568},
    {width: 667, height: 375},
  ],
  desktop: [
    {width: 820, height: 1180},
    {width: 844, height: 390},
  ],
};

tourEverything('axe finds nothing, and no text is lost at any width or at 200%', async (page, scene) => {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations'], rules: {'target-size': {enabled: true}}})
    .analyze();
  expect
    .soft(
      violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
      scene,
    )
    .toEqual([]);

  const expectWhole = when =>
    expect
      .configure({soft: true, timeout: 3000})
      .poll(() => page.evaluate(lostText), `${scene} ${when}`)
      .toEqual([]);
  const largeText = await page.evaluateHandle(doubleText);
  await expectWhole('with text at 200%');
  await largeText.evaluate(undo => undo());
  for (const shape of [...OTHER_SHAPES[test.info().project.name], page.viewportSize()]) {
    await page.setViewportSize(shape);
    await page.evaluate(() => new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn))));
    await expectWhole(`at ${shape.width}×${shape.height}`);
  }
});
