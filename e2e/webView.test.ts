import {afterAll, beforeAll, expect, test} from 'vitest';
import {MAP_PAGE} from '../app/src/components/map/page.generated';
import {CENTRE} from '../server/test/support/client';
import {launchBrowser, PHONE} from './support/browser';
import {eventually} from './support/world';

// The phones' copy of the map's page, under its own security policy, spoken to
// as react-native-webview does on each platform.

let browser;
beforeAll(async () => (browser = await launchBrowser()));
afterAll(() => browser.close());

test.each([
  ['Android', 'document'],
  ['iOS', 'window'],
])(
  'on %s, the inlined page draws a scene and reports a tap',
  async (_platform, receiver) => {
    const page = await browser.newPage({viewport: PHONE, hasTouch: true});
    const heard = [];
    const requests = [];
    await page.exposeFunction('toApp', json => heard.push(JSON.parse(json)));
    await page.addInitScript(
      'window.ReactNativeWebView = {postMessage: json => window.toApp(json)}',
    );
    await page.route('**', route => {
      requests.push(route.request().url());
      return route.fulfill({contentType: 'text/html', body: MAP_PAGE});
    });
    await page.goto('http://127.0.0.1/');
    await eventually(() => heard).toContainEqual({type: 'ready'});

    const name = '<img src=x onerror=alert(1)>';
    const scene = {
      markers: [{id: 'mia', ...CENTRE, color: '#7B3FA0', name, canPress: true}],
      focus: {
        key: 'first',
        circles: [{centerLat: CENTRE.lat, centerLng: CENTRE.lng, radiusM: 0}],
      },
    };
    await page.evaluate(
      ([target, data]) =>
        window[target].dispatchEvent(new MessageEvent('message', {data})),
      [receiver, JSON.stringify(scene)],
    );
    await page.getByRole('button', {name}).tap();

    await eventually(() => heard).toContainEqual({
      type: 'markerPressed',
      id: 'mia',
    });
    expect(requests).toEqual(['http://127.0.0.1/']);
  },
);
