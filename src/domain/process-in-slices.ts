const SLICE_ITEM_COUNT = 1000;

/** Lets input and rendering run between two slices of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Awaited between slices with the completed fraction, from 0 to 1. It cancels by throwing. */
export type ProgressReporter = (completedRatio: number) => Promise<void>;

export async function processInSlices<Item>(
  items: readonly Item[],
  processSlice: (slice: Item[]) => void,
  reportProgress: ProgressReporter = yieldToEventLoop,
): Promise<void> {
  for (let index = 0; index < items.length; index += SLICE_ITEM_COUNT) {
    await reportProgress(index / items.length);
    processSlice(items.slice(index, index + SLICE_ITEM_COUNT));
  }
}

/** Returns a reporter for a stage that covers `fromRatio` to `toRatio` of the whole task. */
export function createStageReporter(
  reportProgress: ProgressReporter,
  fromRatio: number,
  toRatio: number,
): ProgressReporter {
  return (completedRatio) => reportProgress(fromRatio + completedRatio * (toRatio - fromRatio));
}

export function forEachInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  reportProgress: ProgressReporter,
): Promise<void> {
  let index = 0;
  return processInSlices(
    items,
    (slice) => slice.forEach((item) => visitItem(item, index++)),
    reportProgress,
  );
}
