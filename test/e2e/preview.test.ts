import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { launchChromium } from '../../dev/chromium';
import { DEV_SERVER_URLS } from '../../dev/servers/addresses';

let serverProcess, urls, browser, page;

beforeAll(async () => {
  serverProcess = fork(require.resolve('./servePreview'), {
    execArgv: ['--import', 'tsx'],
  });
  [urls] = await once(serverProcess, 'message');
  browser = await launchChromium();
});

afterAll(async () => {
  await browser?.close();
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

beforeEach(async () => {
  page = await browser.newPage({ locale: 'en-IN' });
  page.setDefaultTimeout(90_000);
  // The preview calls the ports of `npm run dev`, and this test's servers listen on free ones.
  for (const [name, devUrl] of Object.entries(DEV_SERVER_URLS)) {
    await page.route(`${devUrl}/**`, route =>
      route.continue({
        url: route.request().url().replace(devUrl, urls[name]),
      }),
    );
  }
  await page.goto(urls.preview);
});

afterEach(() => page.close());

function findText(text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

async function pressInOrder(...texts) {
  for (const text of texts) {
    await findText(text).click();
  }
}

it('drills from the demo Balance Sheet down to the statement of a party', async () => {
  await pressInOrder(
    'Try demo',
    'Balance Sheet',
    'Sundry Creditors',
    'Bhoomi Earthing Supplies',
  );

  expect(
    await page
      .getByRole('button', { name: /· Purchase/ })
      .first()
      .innerText(),
  ).toMatch(/₹[\d,.]+ Cr/);
});

it('shares a demo report as a PDF', async () => {
  await pressInOrder('Try demo', 'Trial Balance');

  await page.getByLabel('Share', { exact: true }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressInOrder('Share PDF'),
  ]);

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

it('signs in, downloads a company and finds that it matches Tally', async () => {
  await pressInOrder(
    'Sign in with account',
    /^asha@/,
    /Asha Trading/,
    /^Synced/,
  );

  expect(await findText(/Tally$/).innerText()).toBe('Matches Tally');
});
