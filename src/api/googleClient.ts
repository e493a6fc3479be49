import type { SignInProvider } from '../platform/signIn';
import { ApiError, isApiError } from './apiError';
import { createHttpClient } from './httpClient';
import { type RequestPolicy, retryTemporaryFailures } from './requestPolicy';

export interface GoogleClient {
  getJson<Body>(path: string, parameters: object): Promise<Body>;
}

/** Google compresses a response only for a user agent that contains `gzip`. */
const USER_AGENT = 'Lekhapal (gzip)';

/** Renews a rejected access token once, and retries temporary failures as `policy` allows. */
export function createGoogleClient(
  baseUrl: string,
  signIn: SignInProvider,
  policy: RequestPolicy,
): GoogleClient {
  const client = createHttpClient(baseUrl, policy.timeoutMs);

  async function sendRequest<Body>(
    path: string,
    parameters: object,
  ): Promise<Body> {
    const accessToken = await signIn.getAccessToken().catch(() => {
      // Google Play services needs the network to renew an expired token.
      throw new ApiError('offline');
    });
    if (accessToken === null) {
      throw new ApiError('unauthenticated');
    }
    try {
      const response = await client.get<Body>(path, {
        params: parameters,
        bearerToken: accessToken,
        headers: { 'User-Agent': USER_AGENT },
      });
      return response.data;
    } catch (error) {
      if (isApiError(error, 'unauthenticated')) {
        await signIn.clearAccessToken(accessToken);
      }
      throw error;
    }
  }

  async function sendWithTokenRenewal<Body>(
    path: string,
    parameters: object,
  ): Promise<Body> {
    try {
      return await sendRequest(path, parameters);
    } catch (error) {
      if (isApiError(error, 'unauthenticated')) {
        return sendRequest(path, parameters);
      }
      throw error;
    }
  }

  return {
    getJson: (path, parameters) =>
      retryTemporaryFailures(policy, () =>
        sendWithTokenRenewal(path, parameters),
      ),
  };
}
