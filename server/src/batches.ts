import { setImmediate as nextTurn } from 'node:timers/promises';

/** Splits a list into runs of at most `size`. */
export function inBatches<Item>(items: Item[], size: number): Item[][] {
  const count = Math.ceil(items.length / size);
  return Array.from({ length: count }, (_, index) => items.slice(index * size, (index + 1) * size));
}

/**
 * Serves the calls of one turn of the event loop together, so batches grow with the load and a lone
 * call waits for nothing. `run` starts after all of its calls were made, so none gets an older answer.
 */
export function gathered<Item, Batch>(
  run: (items: Item[]) => Promise<Batch>,
): (item: Item) => Promise<Batch> {
  let open: { items: Item[]; batch: Promise<Batch> } | undefined;

  async function runNextTurn(items: Item[]): Promise<Batch> {
    await nextTurn();
    open = undefined;
    return run(items);
  }

  return item => {
    if (!open) {
      const items: Item[] = [];
      open = { items, batch: runNextTurn(items) };
    }
    open.items.push(item);
    return open.batch;
  };
}
