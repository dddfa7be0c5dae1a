export interface GroupCommitOptions<Item, Result> {
  concurrency: number;
  /** A group closes once the sizes of its items reach this, which keeps its transaction short. */
  maxSize: number;
  sizeOf(item: Item): number;
  /** Commits the items together and gives each one's result, or the error that refuses it, in order. */
  commit(items: Item[]): Promise<(Result | Error)[]>;
}

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Items that arrive while a commit is under way share the next one, and with it one sync to disk. */
export function groupCommit<Item, Result>(
  options: GroupCommitOptions<Item, Result>,
): (item: Item) => Promise<Result> {
  const waiting: Waiting<Item, Result>[] = [];
  let workers = 0;

  const takeGroup = (): Waiting<Item, Result>[] => {
    let size = 0;
    const last = waiting.findIndex(({ item }) => (size += options.sizeOf(item)) >= options.maxSize);
    return waiting.splice(0, last < 0 ? waiting.length : last + 1);
  };

  const work = async (): Promise<void> => {
    while (waiting.length > 0) {
      const group = takeGroup();
      try {
        const results = await options.commit(group.map(({ item }) => item));
        results.forEach((result, index) =>
          result instanceof Error ? group[index]?.reject(result) : group[index]?.resolve(result),
        );
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    workers--;
  };

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (workers >= options.concurrency) return;
      workers++;
      setImmediate(work);
    });
}
