import axe from 'axe-core';
import {expect, test} from 'vitest';
import {SMALL_PHONE} from './support/browser';
import {busyFamily, tour} from './support/tour';
import {setUpWorld} from './support/world';

const world = setUpWorld();

async function findings(check, options?) {
  const phone = await world.open({viewport: SMALL_PHONE, ...options});
  const found = [];
  await tour(phone, await busyFamily(world), async screen => {
    found.push(...(await check(phone)).map(finding => `${screen}: ${finding}`));
  });
  return found;
}

async function seriousViolations({page}) {
  await Promise.all(page.frames().map(frame => frame.evaluate(axe.source)));
  const {violations} = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id} ${html.slice(0, 200)}`),
    );
}

/** Browsers do not scale this app's text as phones do, so each text's size is raised by hand. */
const cutOffAt =
  scale =>
  ({page}) =>
    page.evaluate(factor => {
      const texts = [
        ...document.querySelectorAll('[dir=auto]:not([aria-hidden], input)'),
      ].filter(each => each.offsetParent);
      const sizes = texts.map(each => [
        each.style.fontSize,
        parseFloat(getComputedStyle(each).fontSize),
      ]);
      texts.forEach(
        (each, i) => (each.style.fontSize = `${sizes[i][1] * factor}px`),
      );
      const cutOff = texts.filter(each => {
        const {left, right} = each.getBoundingClientRect();
        return (
          left < 0 ||
          right > innerWidth ||
          each.scrollWidth > each.clientWidth + 1 ||
          each.scrollHeight > each.clientHeight + 4
        );
      });
      texts.forEach((each, i) => (each.style.fontSize = sizes[i][0]));
      return cutOff.map(each => each.textContent);
    }, scale);

const smallTargets = ({page}) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        '[role=button], [role=tab], [role=radio], [role=checkbox], [role=slider], select, input:not([role=switch])',
      ),
    ]
      .filter(
        each =>
          each.offsetParent &&
          Math.min(each.offsetWidth, each.offsetHeight) < 44,
      )
      .map(each => each.ariaLabel ?? each.textContent),
  );

const titlesAtTheEdge = ({page}) =>
  page.evaluate(() =>
    [...document.querySelectorAll('h1')]
      .filter(each => {
        const {top} = each.getBoundingClientRect();
        // One that is above the edge has been scrolled away.
        return each.offsetParent && top >= 0 && top < 4;
      })
      .map(each => each.textContent),
  );

test('axe finds nothing serious on any screen', async () => {
  expect(await findings(seriousViolations)).toEqual([]);
}, 180_000);

test('at 320 points every target suits a thumb, and nothing is cut off, with large text too', async () => {
  const check = async phone => [
    ...(await smallTargets(phone)),
    ...(await titlesAtTheEdge(phone)),
    ...(await cutOffAt(1)(phone)),
    ...(await cutOffAt(1.4)(phone)),
  ];
  expect(await findings(check)).toEqual([]);
}, 180_000);
