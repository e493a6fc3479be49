import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import Mustache from 'mustache';
import type { GoogleState } from './googleState';
import { type Grant, TOKEN_LIFETIME_SECONDS } from './tokenIssuer';

export const JWKS_PATH = '/oauth2/v3/certs';

const LOOPBACK_URI = /^http:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?(\/|$)/;
const CHOOSER_PAGE = `<!doctype html>
<title>Fake Google</title>
<h1>Choose a test account</h1>
{{#users}}<p><a href="{{requestUrl}}&login_hint={{email}}">{{name}} ({{email}})</a></p>{{/users}}`;

type OauthParameters = Record<string, string | undefined>;

interface Authorization {
  grant: Grant;
  redirectUri: string;
  codeChallenge: string;
}

/** The flow for desktop apps: a loopback redirect with PKCE, then refresh tokens. */
export function registerOauthRoutes(
  app: FastifyInstance,
  { issuer, users }: GoogleState,
): void {
  const authorizationsByCode = new Map<string | undefined, Authorization>();

  /** A code is valid once. */
  function redeemCode(form: OauthParameters): Grant | undefined {
    const authorization = authorizationsByCode.get(form.code);
    authorizationsByCode.delete(form.code);
    const codeChallenge = createHash('sha256')
      .update(form.code_verifier ?? '')
      .digest('base64url');
    return authorization?.codeChallenge === codeChallenge &&
      authorization.redirectUri === form.redirect_uri
      ? authorization.grant
      : undefined;
  }

  app.get(JWKS_PATH, () => issuer.getPublicKeys());

  app.get<{ Querystring: OauthParameters }>(
    '/o/oauth2/v2/auth',
    async ({ query, url: requestUrl }, reply) => {
      const { client_id: clientId, scope, state } = query;
      const { redirect_uri: redirectUri = '', code_challenge: codeChallenge } =
        query;
      if (
        !clientId ||
        !scope ||
        !codeChallenge ||
        !LOOPBACK_URI.test(redirectUri) ||
        query.response_type !== 'code' ||
        query.code_challenge_method !== 'S256'
      ) {
        return reply.code(400).send({ error: 'invalid_request' });
      }
      const user = users.find(({ email }) => email === query.login_hint);
      if (user === undefined) {
        return reply
          .type('text/html; charset=utf-8')
          .send(Mustache.render(CHOOSER_PAGE, { users, requestUrl }));
      }
      const code = randomUUID();
      const grant = { userId: user.id, clientId, scopes: scope.split(' ') };
      authorizationsByCode.set(code, { grant, redirectUri, codeChallenge });
      const response = { code, scope, ...(state && { state }) };
      return reply.redirect(`${redirectUri}?${new URLSearchParams(response)}`);
    },
  );

  app.post<{ Body: OauthParameters }>(
    '/token',
    { config: { operation: 'oauth.token' } },
    async ({ body: form }, reply) => {
      const isRefresh = form.grant_type === 'refresh_token';
      const grant = isRefresh
        ? issuer.findRefreshGrant(form.refresh_token ?? '')
        : redeemCode(form);
      if (grant === undefined || grant.clientId !== form.client_id) {
        return reply.code(400).send({
          error: 'invalid_grant',
          error_description: 'Token has been expired or revoked.',
        });
      }
      return {
        access_token: issuer.issueAccessToken(grant),
        expires_in: TOKEN_LIFETIME_SECONDS,
        scope: grant.scopes.join(' '),
        token_type: 'Bearer',
        ...(!isRefresh && { refresh_token: issuer.issueRefreshToken(grant) }),
      };
    },
  );
}
