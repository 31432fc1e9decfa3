import { create as createAxiosInstance, type AxiosRequestConfig } from 'axios';

/** Leaves time to render the error state within the 10 s that a user waits at most. */
export const REQUEST_TIMEOUT_MS = 9800;

const client = createAxiosInstance({ timeout: REQUEST_TIMEOUT_MS, headers: { 'Cache-Control': 'no-store' } });

/**
 * Sends a request and returns the response body. The abort deadline also covers a response that
 * arrives too slowly, which axios's timeout does not on every adapter.
 */
export async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
  const abortController = new AbortController();
  const deadlineTimer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await client.request<unknown>({ ...config, signal: abortController.signal });
    return response.data;
  } finally {
    clearTimeout(deadlineTimer);
  }
}
