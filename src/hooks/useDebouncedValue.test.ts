import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

describe('useDebouncedValue', () => {
  it('changes only after the value has been stable for delayMs', () => {
    const { result, rerender } = renderHook((text) => useDebouncedValue(text, 300), {
      initialProps: '',
    });

    const values = ['1', '14', '14'].map((text) => {
      rerender(text);
      act(() => jest.advanceTimersByTime(200));
      return result.current;
    });

    expect(values).toEqual(['', '', '14']);
  });
});
