import axios, { type AxiosInstance } from 'axios';
import { throwClassifiedError } from './apiError';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sent in the Authorization header. */
    bearerToken?: string;
  }
}

/** Returns a JSON client whose requests reject with an `ApiError`. React Native has no default timeout. */
export function createHttpClient(
  baseUrl: string,
  timeoutMs: number,
): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    // Google expects an array as a repeated parameter, without brackets.
    paramsSerializer: { indexes: null },
  });
  client.interceptors.request.use(config => {
    if (config.bearerToken !== undefined) {
      config.headers.setAuthorization(`Bearer ${config.bearerToken}`);
    }
    return config;
  });
  client.interceptors.response.use(null, throwClassifiedError);
  return client;
}
