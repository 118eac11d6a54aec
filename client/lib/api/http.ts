// Metro loads a named import at its first use, but a default import at once.
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { ApiError } from './apiError';

export interface Call extends Omit<AxiosRequestConfig, 'method' | 'url'> {
  token?: string;
}

/** Makes one call to our server and returns the reply's body, or throws an `ApiError`. */
export type Http = <Reply>(method: string, url: string, call?: Call) => Promise<Reply>;

const TIMEOUT_MS = 30_000;

export function createHttp(baseURL: string | null): Http {
  return async <Reply>(method: string, url: string, { token, ...config }: Call = {}) => {
    if (baseURL === null) throw new ApiError(0, 'no_server', 'This build has no server');
    try {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const server = create({ baseURL, timeout: TIMEOUT_MS });
      const reply = await server.request<Reply>({ method, url, headers, ...config });
      // A hotel's sign-in page can answer any call with a 200, which must not pass for success.
      if (String(reply.headers['content-type']).includes('text/html')) {
        throw new ApiError(0, 'unreachable', 'Something else answered for the server');
      }
      return reply.data;
    } catch (error) {
      if (!isAxiosError<{ error?: { code: string; message: string } }>(error)) throw error;
      const { code = error.code ?? 'failed', message = error.message } =
        error.response?.data?.error ?? {};
      throw new ApiError(error.response?.status ?? 0, code, message);
    }
  };
}
