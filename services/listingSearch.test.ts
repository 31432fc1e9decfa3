import * as fc from 'fast-check';
import { createListingSearch } from './listingSearch';
import { postSearch } from './searchClient';
import { createListings, createSearchResponse } from '@/tests/support/builders';

jest.mock('./searchClient');

const QUERY = { path: 'urgent' };

function createPageResult(ids, overrides) {
  return { kind: 'success', response: createSearchResponse(createListings(ids), overrides) };
}

function getIds(search) {
  return search.getState().listings.map(({ id }) => id);
}

function getRequestedPages() {
  return postSearch.mock.calls.map(([, request]) => request.page);
}

async function loadSearch(firstResult) {
  postSearch.mockReset().mockResolvedValueOnce(firstResult);
  const search = createListingSearch('', QUERY);
  await search.loadFirstPage();
  return search;
}

it('stays idle without a query', async () => {
  const search = createListingSearch('', null);
  await search.loadFirstPage();

  expect(search.getState().status).toBe('idle');
});

it('requests the next page once when it is asked twice', async () => {
  const search = await loadSearch(createPageResult(['a'], { hasMore: true }));
  postSearch.mockResolvedValue(createPageResult(['b'], { page: 2 }));
  await Promise.all([search.loadNextPage(), search.loadNextPage()]);

  expect(getRequestedPages()).toEqual([1, 2]);
});

it.each([true, false])('reloads from page 1 when partial changes from %s', async (partial) => {
  const search = await loadSearch(createPageResult(['a'], { hasMore: true, partial }));
  postSearch
    .mockResolvedValueOnce(createPageResult(['c'], { page: 2, partial: !partial }))
    .mockResolvedValueOnce(createPageResult(['b', 'a'], { partial: !partial }));
  await search.loadNextPage();

  expect(getRequestedPages()).toEqual([1, 2, 1]);
  expect(getIds(search)).toEqual(['b', 'a']);
  expect(search.getState().partial).toBe(!partial);
});

it('appends a partial page when page 1 is still complete', async () => {
  const firstResult = createPageResult(['a'], { hasMore: true });
  const search = await loadSearch(firstResult);
  postSearch
    .mockResolvedValueOnce(createPageResult(['b'], { page: 2, partial: true }))
    .mockResolvedValueOnce(firstResult);
  await search.loadNextPage();

  expect(getIds(search)).toEqual(['a', 'b']);
  expect(search.getState().partial).toBe(true);
});

it('ignores a next page that arrives after a reload', async () => {
  const search = await loadSearch(createPageResult(['a'], { hasMore: true }));
  let resolveNextPage;
  postSearch
    .mockReturnValueOnce(new Promise((resolve) => (resolveNextPage = resolve)))
    .mockResolvedValueOnce(createPageResult(['b']));
  const nextPageLoad = search.loadNextPage();
  await search.loadFirstPage();
  resolveNextPage(createPageResult(['c'], { page: 2 }));
  await nextPageLoad;

  expect(getIds(search)).toEqual(['b']);
});

it('lists each id once and in order, for overlapping pages and any failures between them', async () => {
  const pageArbitrary = fc.record({
    ids: fc.uniqueArray(fc.stringMatching(/^[a-h]$/), { minLength: 1 }),
    failures: fc.array(fc.constantFrom('unreachable', 'rateLimited'), { maxLength: 2 }),
  });
  const property = fc.asyncProperty(fc.array(pageArbitrary), async (nextPages) => {
    const search = await loadSearch(createPageResult(['a'], { hasMore: true }));
    const expectedPages = [1];
    for (const [index, { ids, failures }] of nextPages.entries()) {
      const page = index + 2;
      for (const result of [
        ...failures.map((kind) => ({ kind })),
        createPageResult(ids, { page, hasMore: true }),
      ]) {
        postSearch.mockResolvedValueOnce(result);
        expectedPages.push(page);
        await search.loadNextPage();
      }
    }

    expect(getIds(search)).toEqual([...new Set(['a', ...nextPages.flatMap(({ ids }) => ids)])]);
    expect(getRequestedPages()).toEqual(expectedPages);
  });
  await fc.assert(property, { seed: 988 });
});
