import { useState } from 'react';

import type { Page } from '@/domain/files/file-text';

interface PagedItems<Item> {
  items: Item[];
  isComplete: boolean;
}

function readPage<Item>(pages: Iterator<Page<Item[]>>): PagedItems<Item> {
  const { done, value: page } = pages.next();
  if (done) return { items: [], isComplete: true };
  // Without a new item, the list would not ask for another page.
  return page.value.length > 0 ? { items: page.value, isComplete: page.isLast } : readPage(pages);
}

/** The items of the pages read so far. `createPages` is called once, on mounting. */
export function usePages<Item>(
  createPages: () => Iterator<Page<Item[]>>,
): PagedItems<Item> & { loadNextPage: () => void } {
  const [{ pages, items, isComplete }, setState] = useState(() => {
    const iterator = createPages();
    return { pages: iterator, ...readPage(iterator) };
  });

  function loadNextPage(): void {
    if (isComplete) return;
    const page = readPage(pages);
    setState((current) => ({ ...current, ...page, items: current.items.concat(page.items) }));
  }

  return { items, isComplete, loadNextPage };
}
