import { HttpStatusCode, isAxiosError } from 'axios';
import { sendRequest } from './httpClient';
import { searchResponseSchema, type SearchResponse } from '@/domain/listing';
import type { SearchRequest } from '@/domain/searchRequest';

export type SearchFailure = 'unreachable' | 'rateLimited';

export type SearchResult = { kind: 'success'; response: SearchResponse } | { kind: SearchFailure };

/** Never rejects. A body that is not a search response, such as a captive portal's page, is `unreachable`. */
export async function postSearch(proxyUrl: string, request: SearchRequest): Promise<SearchResult> {
  try {
    const body = await sendRequest({ method: 'POST', baseURL: proxyUrl, url: '/search', data: request });
    return { kind: 'success', response: searchResponseSchema.parse(body) };
  } catch (error) {
    const isRateLimited = isAxiosError(error) && error.response?.status === HttpStatusCode.TooManyRequests;
    return { kind: isRateLimited ? 'rateLimited' : 'unreachable' };
  }
}
