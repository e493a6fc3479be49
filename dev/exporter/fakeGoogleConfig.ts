import type { GoogleConfig } from '../../exporter/src/dependencies';

/** Returns the exporter's settings for the fake Google server at `url`. */
export function createFakeGoogleConfig(url: string): GoogleConfig {
  return {
    clientId: 'lekhapal-dev-exporter',
    clientSecret: 'unused',
    authorizationUrl: `${url}/o/oauth2/v2/auth`,
    tokenUrl: `${url}/token`,
    driveUrl: url,
    sheetsUrl: url,
  };
}

/** Does what a user does in the browser: picks the account `email` on the fake's sign-in page. */
export function approveSignIn(
  authorizationUrl: string,
  email: string,
): Promise<string> {
  return fetch(
    `${authorizationUrl}&login_hint=${encodeURIComponent(email)}`,
  ).then(response => response.text());
}
