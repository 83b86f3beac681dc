import type { AxisSpan } from './axis-span';

export type ColumnPosition = { columnIndex: number; columnCount: number };

/**
 * Puts each span, in start order, into the first column that is free at its start.
 * Spans that are connected through overlaps form a cluster and share one column count.
 */
export function assignColumns<Span extends AxisSpan>(
  spans: readonly Span[],
): (Span & ColumnPosition)[] {
  return splitIntoClusters(spans).flatMap((cluster) => {
    const columnEndsMin: number[] = [];
    const placedSpans = cluster.map((span) => {
      const freeIndex = columnEndsMin.findIndex((endMin) => endMin <= span.startMin);
      const columnIndex = freeIndex === -1 ? columnEndsMin.length : freeIndex;
      columnEndsMin[columnIndex] = span.endMin;
      return { ...span, columnIndex };
    });
    return placedSpans.map((span) => ({ ...span, columnCount: columnEndsMin.length }));
  });
}

function splitIntoClusters<Span extends AxisSpan>(spans: readonly Span[]): Span[][] {
  const clusters: Span[][] = [];
  let clusterEndMin = -Infinity;
  for (const span of spans) {
    if (span.startMin >= clusterEndMin) clusters.push([]);
    clusters.at(-1)?.push(span);
    clusterEndMin = Math.max(clusterEndMin, span.endMin);
  }
  return clusters;
}
