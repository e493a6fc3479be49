import type { AuthApi, Licence, NewSession } from '../platform/authApi';
import { createHttpClient } from './httpClient';

const TIMEOUT_MS = 15_000;

export function createAuthApi(licenceServerUrl: string): AuthApi {
  const client = createHttpClient(licenceServerUrl, TIMEOUT_MS);
  return {
    async createSession(idToken) {
      const response = await client.post<NewSession>('/auth/session', {
        idToken,
      });
      return response.data;
    },
    async getLicence(sessionToken) {
      const response = await client.get<Licence>('/licence', {
        bearerToken: sessionToken,
      });
      return response.data;
    },
    async deleteSession(sessionToken) {
      await client.delete('/auth/session', { bearerToken: sessionToken });
    },
  };
}
