export interface GroupCommitOptions<Item, Result> {
  concurrency: number;
  /** A group closes once the sizes of its items reach this, which keeps its transaction short. */
  maxSize: number;
  sizeOf(item: Item): number;
  /** An item that no commit has taken by then is refused with `tooLate`, so a stalled database cannot fill the memory. */
  maxWaitMs: number;
  tooLate: Error;
  /** Items with one key are committed in the order in which they came. */
  keyOf(item: Item): string;
  /** Commits the items together and gives each one's result, or the error that refuses it, in order. */
  commit(items: Item[]): Promise<(Result | Error)[]>;
  /** Whether a commit that threw this was surely rolled back, and might pass without one of its items. */
  mayBeOneItemsFault(error: unknown): boolean;
}

interface Waiting<Item, Result> {
  item: Item;
  key: string;
  deadline: NodeJS.Timeout;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Items that arrive while a commit is under way share the next one, and with it one sync to disk. */
export function groupCommit<Item, Result>(
  options: GroupCommitOptions<Item, Result>,
): (item: Item) => Promise<Result> {
  type Group = Waiting<Item, Result>[];
  const waiting = new Set<Waiting<Item, Result>>();
  const busyKeys = new Set<string>();
  let workers = 0;

  const takeGroup = (): Group => {
    const group: Group = [];
    let size = 0;
    for (const entry of waiting) {
      if (size >= options.maxSize) break;
      if (busyKeys.has(entry.key)) continue;
      size += options.sizeOf(entry.item);
      group.push(entry);
      waiting.delete(entry);
      clearTimeout(entry.deadline);
    }
    return group;
  };

  /** Halves a group that fails until the item at fault stands alone. */
  const settle = async (group: Group): Promise<void> => {
    try {
      const results = await options.commit(group.map(({ item }) => item));
      results.forEach((result, index) =>
        result instanceof Error ? group[index]?.reject(result) : group[index]?.resolve(result),
      );
    } catch (error) {
      if (group.length === 1 || !options.mayBeOneItemsFault(error)) {
        return group.forEach(({ reject }) => reject(error));
      }
      await settle(group.slice(0, group.length >> 1));
      await settle(group.slice(group.length >> 1));
    }
  };

  const work = async (): Promise<void> => {
    for (let group = takeGroup(); group.length > 0; group = takeGroup()) {
      for (const { key } of group) busyKeys.add(key);
      await settle(group);
      for (const { key } of group) busyKeys.delete(key);
    }
    workers--;
  };

  return (item) =>
    new Promise((resolve, reject) => {
      const deadline = setTimeout(() => {
        waiting.delete(entry);
        reject(options.tooLate);
      }, options.maxWaitMs);
      const entry = { item, key: options.keyOf(item), deadline, resolve, reject };
      waiting.add(entry);
      if (workers >= options.concurrency) return;
      workers++;
      setImmediate(work);
    });
}
