import { generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { verifyIdToken } from './idToken';

const CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'our-client',
  sub: '42',
  email: 'owner@example.com',
  exp: Date.parse('2100-01-01') / 1000,
};
let keyPair;

beforeAll(async () => {
  keyPair = await generateKeyPair('RS256');
});

function signToken(claims, alg = 'RS256', key = keyPair.privateKey) {
  return new SignJWT({ ...CLAIMS, ...claims })
    .setProtectedHeader({ alg })
    .sign(key);
}

function verifyToken(idToken) {
  return verifyIdToken(idToken, async () => keyPair.publicKey, CLAIMS.aud);
}

it.each(['https://accounts.google.com', 'accounts.google.com'])(
  'accepts the issuer %s',
  async iss => {
    expect(await verifyToken(await signToken({ iss }))).toEqual({
      id: '42',
      email: 'owner@example.com',
    });
  },
);

it.each([
  ['another issuer', () => signToken({ iss: 'https://example.com' })],
  ['a token without sub', () => signToken({ sub: undefined })],
  ['a token without exp', () => signToken({ exp: undefined })],
  [
    'another signing key',
    async () =>
      signToken({}, 'RS256', (await generateKeyPair('RS256')).privateKey),
  ],
  ['the algorithm HS256', () => signToken({}, 'HS256', new Uint8Array(32))],
  ['an unsigned token', () => new UnsecuredJWT(CLAIMS).encode()],
  ['text that is not a JWT', () => 'not-a-token'],
  ['an empty string', () => ''],
])('rejects %s', async (_, createToken) => {
  expect(await verifyToken(await createToken())).toBeNull();
});
