export interface TransferProgress {
  ringName: string;
  /** 0-based. */
  ringIndex: number;
  ringCount: number;
}

/** Called before each ring of a backup, restore or import. The work resumes when it resolves. */
export type ProgressHandler = (progress: TransferProgress) => Promise<void>;

/** Runs `processRing` for one ring at a time, reporting each to `onProgress`. */
export async function mapRingsWithProgress<Item extends {name: string}, Result>(
  rings: Item[],
  onProgress: ProgressHandler,
  processRing: (ring: Item, ringIndex: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [ringIndex, ring] of rings.entries()) {
    await onProgress({ringName: ring.name, ringIndex, ringCount: rings.length});
    results.push(await processRing(ring, ringIndex));
  }
  return results;
}
