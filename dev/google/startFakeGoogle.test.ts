import { createHash } from 'node:crypto';
import { SPREADSHEET_MIME_TYPE } from '@lekhapal/workbook';
import { TEST_USER } from '../../test/fakes/signIn';
import { setUpFakeGoogle } from '../../test/setUpFakeGoogle';
import { SCOPES } from './scopes';

const CLIENT_ID = 'exporter';
const fixture = setUpFakeGoogle({ quotas: { perUser: 3, perProject: 4 } });

function sendRequest(path, body, grant = {}) {
  const accessToken = fixture.google.issuer.issueAccessToken({
    userId: TEST_USER.id,
    clientId: CLIENT_ID,
    scopes: [SCOPES.driveFile],
    ...grant,
  });
  return fetch(fixture.google.url + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
    },
    body: body && JSON.stringify(body),
  });
}

function buildUpdateCells(range, text) {
  const rows = [{ values: [{ userEnteredValue: { stringValue: text } }] }];
  return { updateCells: { range, rows, fields: 'userEnteredValue' } };
}

describe('spreadsheets.batchUpdate', () => {
  const sheets = {
    Data: [
      ['a', 'b'],
      ['c', 'd'],
    ],
  };

  function sendBatchUpdate(requests, grant) {
    fixture.createFile({ id: 'file', creatorClientId: CLIENT_ID, sheets });
    return sendRequest(
      '/v4/spreadsheets/file:batchUpdate',
      { requests },
      grant,
    );
  }

  it('clears the part of the range that the rows do not cover', async () => {
    await sendBatchUpdate([buildUpdateCells({ sheetId: 0 }, '=1+1')]);

    expect(fixture.google.files.getSheets('file')).toEqual({
      Data: [['=1+1']],
    });
  });

  it('deletes the cells outside a shrunk grid', async () => {
    const properties = { gridProperties: { rowCount: 1, columnCount: 1 } };
    const fields = 'gridProperties(rowCount,columnCount)';

    await sendBatchUpdate([{ updateSheetProperties: { properties, fields } }]);

    expect(fixture.google.files.getSheets('file')).toEqual({ Data: [['a']] });
  });

  it('applies no request of a batch if one fails', async () => {
    await sendBatchUpdate([
      buildUpdateCells({ sheetId: 0 }, 'x'),
      { deleteSheet: { sheetId: 99 } },
    ]);

    expect(fixture.google.files.getSheets('file')).toEqual(sheets);
  });

  it.each([
    ['exceeds grid limits', buildUpdateCells({ startRowIndex: 1000 }, 'x')],
    ['maximum of 50000 characters', buildUpdateCells({}, 'x'.repeat(50_001))],
    [
      'limit of 10000000 cells',
      { addSheet: { properties: { gridProperties: { rowCount: 400_000 } } } },
    ],
    ['already exists', { addSheet: { properties: { title: 'DATA' } } }],
    ['remove all the sheets', { deleteSheet: { sheetId: 0 } }],
  ])('responds with the error "%s"', async (message, request) => {
    const response = await sendBatchUpdate([request]);

    expect((await response.json()).error).toMatchObject({
      code: 400,
      message: expect.stringContaining(message),
    });
  });

  it('refuses a read-only scope', async () => {
    const response = await sendBatchUpdate([{ addSheet: {} }], {
      scopes: [SCOPES.spreadsheetsReadonly],
    });

    expect(response.status).toBe(403);
  });
});

it('lists for drive.file only the files that the client created', async () => {
  fixture.createFile({ name: 'By hand' });
  await sendRequest('/drive/v3/files', {
    name: 'Exported',
    mimeType: SPREADSHEET_MIME_TYPE,
  });

  const response = await sendRequest('/drive/v3/files?fields=files(name)');

  expect(await response.json()).toEqual({ files: [{ name: 'Exported' }] });
});

describe('quotas', () => {
  beforeEach(() => {
    fixture.createFile({ id: 'file', creatorClientId: CLIENT_ID }).readerIds = [
      'a',
      'b',
    ];
  });

  async function getReadStatuses(userIds) {
    const statuses = [];
    for (const userId of userIds) {
      const response = await sendRequest('/v4/spreadsheets/file', undefined, {
        userId,
      });
      statuses.push(response.status);
    }
    return statuses;
  }

  it('limits one user', async () => {
    expect(await getReadStatuses(['a', 'a', 'a', 'a'])).toEqual([
      200, 200, 200, 429,
    ]);
  });

  it('limits all users together', async () => {
    expect(await getReadStatuses(['a', 'a', 'b', 'b', 'b'])).toEqual([
      200, 200, 200, 200, 429,
    ]);
  });

  it('refills after a minute', async () => {
    await getReadStatuses(['a', 'a', 'a']);
    fixture.timestamp += 60_000;

    expect(await getReadStatuses(['a'])).toEqual([200]);
  });
});

describe('OAuth', () => {
  const CODE_VERIFIER = 'code-verifier';
  const client = { client_id: CLIENT_ID, redirect_uri: 'http://127.0.0.1:1' };

  async function requestTokens(form) {
    const response = await fetch(`${fixture.google.url}/token`, {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...form }),
    });
    return response.json();
  }

  async function authorizeClient(codeVerifier = CODE_VERIFIER) {
    const query = new URLSearchParams({
      ...client,
      response_type: 'code',
      scope: SCOPES.driveFile,
      code_challenge: createHash('sha256')
        .update(CODE_VERIFIER)
        .digest('base64url'),
      code_challenge_method: 'S256',
      login_hint: TEST_USER.email,
    });
    const response = await fetch(
      `${fixture.google.url}/o/oauth2/v2/auth?${query}`,
      { redirect: 'manual' },
    );
    return requestTokens({
      grant_type: 'authorization_code',
      code: new URL(response.headers.get('location')).searchParams.get('code'),
      code_verifier: codeVerifier,
    });
  }

  function refreshTokens(tokens) {
    return requestTokens({
      grant_type: 'refresh_token',
      refresh_token: tokens.refresh_token,
    });
  }

  it('exchanges a refresh token for an access token of the same user', async () => {
    const tokens = await refreshTokens(await authorizeClient());

    expect(
      fixture.google.issuer.findAccessGrant(tokens.access_token),
    ).toMatchObject({ userId: TEST_USER.id });
  });

  it('refuses a wrong code_verifier', async () => {
    expect(await authorizeClient('wrong')).toMatchObject({
      error: 'invalid_grant',
    });
  });

  it('refuses a revoked refresh token', async () => {
    const tokens = await authorizeClient();
    fixture.google.issuer.revokeGrants(TEST_USER.id);

    expect(await refreshTokens(tokens)).toMatchObject({
      error: 'invalid_grant',
    });
  });
});
