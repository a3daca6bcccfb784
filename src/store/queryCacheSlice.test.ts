import {
  MAX_CACHE_AGE_MS,
  MAX_CACHE_ENTRY_COUNT,
  MAX_CACHE_JSON_LENGTH,
  queryCached,
  queryCacheSlice,
} from './queryCacheSlice';

function cacheAll(entries) {
  return entries
    .map(([key, data, updatedAt = 0]) => queryCached({ key, data, updatedAt }))
    .reduce(queryCacheSlice.reducer, undefined)
    .entries.map((entry) => entry.key);
}

describe('queryCacheSlice', () => {
  it('evicts the oldest entry past the entry limit', () => {
    const keys = cacheAll(
      Array.from({ length: MAX_CACHE_ENTRY_COUNT + 1 }, (_, index) => [`key-${index}`, []]),
    );

    expect(keys).toHaveLength(MAX_CACHE_ENTRY_COUNT);
    expect(keys).not.toContain('key-0');
  });

  it('evicts the oldest entry past the size limit', () => {
    const data = 'x'.repeat(MAX_CACHE_JSON_LENGTH * 0.6);

    expect(
      cacheAll([
        ['old', data],
        ['new', data],
      ]),
    ).toEqual(['new']);
  });

  it('evicts an entry past the age limit when a newer response arrives', () => {
    expect(
      cacheAll([
        ['expired', [], 0],
        ['recent', [], 1],
        ['new', [], MAX_CACHE_AGE_MS + 1],
      ]),
    ).toEqual(['new', 'recent']);
  });

  it('keeps the other entries when one response exceeds the size limit', () => {
    expect(
      cacheAll([
        ['small', []],
        ['oversized', 'x'.repeat(MAX_CACHE_JSON_LENGTH)],
      ]),
    ).toEqual(['small']);
  });
});
