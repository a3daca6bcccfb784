import { RefusalError } from './Router';

/** Answers 404 when `items` has no such `id`. */
export function getById<Item extends { id: string }>(items: Item[], id: string | undefined): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (item === undefined) {
    throw new RefusalError(404, { code: 'not_found', message: 'That request was not found.' });
  }
  return item;
}
