import { fireEvent, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import { InMemoryApi } from '../../dev/InMemoryApi';
import { renderComponent } from '../../dev/jest/render';
import { api as rtkApi } from '../api';
import { usePagedQuery } from '.';

jest.mock('../api/generated', () => {
  const generated = jest.requireActual('../api/generated');
  generated.generatedApi.injectEndpoints({
    endpoints: (build) => ({
      listLetters: build.query({
        query: (params) => ({ url: '/letters', params }),
        providesTags: ['matching'],
      }),
      removeLetter: build.mutation({
        query: () => ({ url: '/letters', method: 'DELETE' }),
        invalidatesTags: ['visits'],
      }),
    }),
  });
  return generated;
});

function Letters() {
  const { data, loadMore, hasMore } = usePagedQuery(rtkApi.endpoints.listLetters, {});
  const [removeLetter] = rtkApi.useRemoveLetterMutation();
  return (
    <>
      <Text>{data?.items.join('')}</Text>
      {hasMore && <Button title="More" onPress={loadMore} />}
      <Button title="Remove" onPress={() => removeLetter()} />
    </>
  );
}

async function renderTwoPages() {
  const api = new InMemoryApi();
  const letters = ['a', 'b', 'c', 'd'];
  api.on('GET /letters', ({ query }) => {
    const remaining = letters.filter((letter) => letter > (query.cursor ?? ''));
    return { items: remaining.slice(0, 2), nextCursor: remaining.length > 2 ? remaining[1] : null };
  });
  api.on('DELETE /letters', () => letters.shift());
  await renderComponent(<Letters />, { api });
  fireEvent.press(await screen.findByText('More'));
}

describe('usePagedQuery', () => {
  it('appends pages until nextCursor is null', async () => {
    await renderTwoPages();

    expect(await screen.findByText('abcd')).toBeOnTheScreen();
    expect(screen.queryByText('More')).toBeNull();
  });

  it('reloads every loaded page after a mutation of a dependent tag', async () => {
    await renderTwoPages();
    await screen.findByText('abcd');

    fireEvent.press(screen.getByText('Remove'));

    expect(await screen.findByText('bcd')).toBeOnTheScreen();
  });
});
