import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { components } from './schema';

/** The API's named shapes, such as `Schemas['User']`. */
export type Schemas = components['schemas'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedData<Item> = InfiniteData<Page<Item>, string | undefined>;

/** An infinite query whose `data` is the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;
