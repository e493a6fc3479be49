import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { approveSignIn } from '../../dev/exporter/fakeGoogleConfig';
import { TEST_USER } from '../fakes/signIn';
import { setUpExporter } from './setUpExporter';

const fixture = setUpExporter();

function countBrowserOpenings() {
  return fixture.exporterDependencies.openBrowser.mock.calls.length;
}

function sendRedirect(authorizationUrl, query) {
  const { searchParams } = new URL(authorizationUrl);
  return fetch(
    `${searchParams.get('redirect_uri')}/?${new URLSearchParams({ state: searchParams.get('state'), ...query })}`,
  );
}

it('asks only for drive.file, with PKCE and a loopback redirect', async () => {
  await fixture.exportBooks();

  const [[url]] = fixture.exporterDependencies.openBrowser.mock.calls;
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    scope: 'https://www.googleapis.com/auth/drive.file',
    code_challenge_method: 'S256',
    redirect_uri: expect.stringMatching(/^http:\/\/127\.0\.0\.1:\d+$/),
  });
});

it('stores the token in a file that only the user can read', async () => {
  await fixture.exportBooks();

  const { mode } = await stat(join(fixture.directory, 'google-token.json'));
  expect(mode.toString(8)).toMatch(/600$/);
});

it('signs in once for several runs', async () => {
  await fixture.exportBooks();
  await fixture.exportBooks();

  expect(countBrowserOpenings()).toBe(1);
});

it('signs in again after access is revoked', async () => {
  await fixture.exportBooks();
  fixture.google.issuer.revokeGrants(TEST_USER.id);

  await fixture.exportBooks();

  expect(countBrowserOpenings()).toBe(2);
});

it('signs in again with --sign-in', async () => {
  await fixture.exportBooks();

  await fixture.exportBooks(['--sign-in']);

  expect(countBrowserOpenings()).toBe(2);
});

it('keeps the sign-in while offline', async () => {
  await fixture.exportBooks();
  fixture.google.setInterceptor(() => 'disconnect');

  expect(await fixture.runCommand()).toMatchObject({
    exitCode: 4,
    errorOutput: expect.stringContaining('internet connection'),
  });
  expect(countBrowserOpenings()).toBe(1);
});

it('ends, even with --watch, when the user refuses access', async () => {
  const openBrowser = url => sendRedirect(url, { error: 'access_denied' });

  expect(await fixture.runCommand(['--watch'], { openBrowser })).toMatchObject({
    exitCode: 5,
    errorOutput: expect.stringContaining('not allowed'),
  });
});

it('ignores a redirect that carries another state', async () => {
  const openBrowser = async url => {
    await sendRedirect(url, { state: 'other', code: 'wrong' });
    await approveSignIn(url, TEST_USER.email);
  };

  const { exitCode } = await fixture.runCommand([], { openBrowser });

  expect(exitCode).toBe(0);
});

it('names the missing settings when it has no OAuth client', async () => {
  const google = {
    ...fixture.exporterDependencies.google,
    clientId: undefined,
  };

  const { errorOutput } = await fixture.runCommand([], { google });

  expect(errorOutput).toContain('EXPORTER_GOOGLE_CLIENT_ID');
});
