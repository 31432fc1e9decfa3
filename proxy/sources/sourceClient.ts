import { setMaxListeners } from 'node:events';
import { create as createAxiosInstance, isAxiosError, isCancel } from 'axios';
import type { BaseLogger } from 'pino';

/** A full locator page is about 7 MB. */
const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;

export interface SourceOptions {
  /** The source's full endpoint URL. */
  url: string;
  logger: Pick<BaseLogger, 'info' | 'warn'>;
  requestTimeoutMs?: number;
}

/** A source failure. Its message holds no URL, query or response text, so it is safe to log. */
export class SourceError extends Error {
  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

/** Returns a description of a failure that is safe to log. */
export function describeFailure(error: unknown): string {
  return error instanceof SourceError ? error.message : 'Response could not be processed';
}

function toSourceError(error: unknown): SourceError {
  if (isCancel(error)) return new SourceError('Request timed out or was canceled');
  if (!isAxiosError(error)) return new SourceError('Response is not valid JSON');
  const status = error.response?.status;
  return new SourceError(`Request failed: status=${status ?? 'none'}, code=${error.code ?? 'none'}`, status);
}

/** Sends GET requests to one federal endpoint. */
export class SourceClient {
  private readonly closeController = new AbortController();
  private readonly http = createAxiosInstance({
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 0,
    responseType: 'text',
    validateStatus: (status) => status === 200,
  });

  constructor(
    private readonly url: string,
    private readonly timeoutMs: number,
  ) {
    // Each request in progress adds one listener.
    setMaxListeners(0, this.closeController.signal);
  }

  /** Returns the parsed body or throws a `SourceError`. The timeout covers the whole response. */
  async fetchJson(params: Record<string, string | number>): Promise<unknown> {
    const closeSignal = this.closeController.signal;
    if (closeSignal.aborted) throw new SourceError('Source is closed');

    const requestController = new AbortController();
    const abortRequest = () => requestController.abort();
    const timer = setTimeout(abortRequest, this.timeoutMs);
    closeSignal.addEventListener('abort', abortRequest);
    try {
      const response = await this.http.get<string>(this.url, { params, signal: requestController.signal });
      return JSON.parse(response.data);
    } catch (error) {
      throw toSourceError(error);
    } finally {
      clearTimeout(timer);
      closeSignal.removeEventListener('abort', abortRequest);
    }
  }

  /** Cancels the requests in progress and rejects later ones. */
  close(): void {
    this.closeController.abort();
  }
}
