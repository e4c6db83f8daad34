import {chromium} from 'playwright-core';
import {ensureChromium} from '../../scripts/chromium.mjs';

export const PHONE = {width: 390, height: 844};
export const SMALL_PHONE = {width: 320, height: 568};
export const ZONE = 'Europe/Helsinki';

export const launchBrowser = () =>
  chromium.launch({
    executablePath: ensureChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
    ],
  });

/** Headless Chromium shows no notifications, so the page's are kept where a test can read and tap them. */
function recordNotifications(permission) {
  window.notifications = [];
  window.Notification = class {
    static permission = permission;
    static requestPermission = async () => permission;
    constructor(title, options) {
      Object.assign(this, {title, ...options, closed: false});
      if (permission === 'granted') {
        window.notifications.push(this);
      }
    }
    close() {
      this.closed = true;
    }
  };
}

/** One person's phone: a touch screen with a browser session of its own. */
export async function openPhone(
  browser,
  url,
  {viewport = PHONE, permission = 'granted', ...options} = {},
) {
  const context = await browser.newContext({
    viewport,
    hasTouch: true,
    timezoneId: ZONE,
    locale: 'en-GB',
    ...options,
  });
  context.setDefaultTimeout(20_000);
  // Under tsx, functions sent to the page call this helper of the compiler's.
  await context.addInitScript('window.__name = named => named');
  await context.addInitScript(recordNotifications, permission);
  const page = await context.newPage();
  const faults = [];
  const requests = [];
  page.on('pageerror', error => faults.push(error.stack));
  page.on('dialog', dialog =>
    faults.push(`A script opened a dialog: ${dialog.message()}`),
  );
  // React logs a crash that it caught. Failed requests are expected: there are no tiles.
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !/^Failed to load resource/.test(message.text())
    ) {
      faults.push(message.text());
    }
  });
  context.on('request', request => requests.push(request.url()));
  await page.goto(url);

  // Screens beneath the top one stay in the page, hidden.
  const shown = locator => locator.filter({visible: true});
  const exact = name =>
    typeof name === 'string' ? {name, exact: true} : {name};
  const control = (role, name) => shown(page.getByRole(role, exact(name)));
  const phone = {
    page,
    context,
    faults,
    requests,
    taps: 0,
    control,
    button: name => control('button', name),
    field: label => shown(page.getByLabel(label, {exact: true})),
    text: text =>
      shown(page.getByText(text, {exact: typeof text === 'string'})),
    see: text => phone.text(text).first().waitFor(),
    seeNo: text => phone.text(text).first().waitFor({state: 'detached'}),
    mapFrame: () => shown(page.locator('iframe')),
    map: () => phone.mapFrame().contentFrame(),
    async tap(target) {
      phone.taps += 1;
      await (
        typeof target === 'string' || target instanceof RegExp
          ? phone.button(target)
          : target
      )
        .first()
        .tap();
    },
    async type(label, text) {
      await phone.tap(phone.field(label));
      await phone.field(label).fill(text);
    },
    tab: name => phone.tap(control('tab', name)),
    /** Taps the confirming button of the question on screen. */
    confirm: name =>
      phone.tap(page.getByRole('dialog').getByRole('button', exact(name))),
    notifications: () =>
      page.evaluate(() =>
        window.notifications.map(
          ({title, body, tag, silent, closed, requireInteraction}) => ({
            title,
            body,
            tag,
            silent,
            closed,
            requireInteraction,
          }),
        ),
      ),
    tapNotification: () =>
      page.evaluate(() => window.notifications.at(-1).onclick()),
    /** Resolves once the app has loaded all that it asks for when its stream opens. */
    async signIn(email, password) {
      await phone.field('Email').fill(email);
      await phone.field('Password').fill(password);
      const isLive = page.waitForResponse(response =>
        response.url().includes('pinned=true'),
      );
      await phone.tap('Sign in');
      await isLive;
    },
  };
  return phone;
}
