import { calculateDraggedSpan, createLongPressDrag, getEdgeScrollSpeed } from './drag';

function dragBy(mode, origin, deltaMin) {
  return calculateDraggedSpan({ mode, origin, anchorMin: 620 }, 620 + deltaMin);
}

const OFF_GRID_SPAN = { startMin: 603, endMin: 647 };

test('moving snaps the start and keeps the duration', () => {
  expect(dragBy('move', OFF_GRID_SPAN, 31)).toEqual({ startMin: 635, endMin: 679 });
});

test('a resting finger does not snap an entry that is off the grid', () => {
  expect(dragBy('move', OFF_GRID_SPAN, 2)).toEqual(OFF_GRID_SPAN);
});

test('resizing snaps only the dragged end', () => {
  expect(dragBy('resizeEnd', OFF_GRID_SPAN, 14)).toEqual({ startMin: 603, endMin: 660 });
});

test('resizing past the other end leaves 5 minutes', () => {
  expect(dragBy('resizeStart', OFF_GRID_SPAN, 200)).toEqual({ startMin: 642, endMin: 647 });
});

test('creating upwards ends at the pressed time', () => {
  expect(dragBy('create', { startMin: 620, endMin: 650 }, -60)).toEqual({
    startMin: 560,
    endMin: 620,
  });
});

test.each([
  [0.75, 'move'],
  [0.25, 'create'],
  [-0.1, 'create'],
])(
  'with a block in the second of two columns, a press at xRatio %d begins a %s',
  (xRatio, expectedMode) => {
    const target = {
      ...OFF_GRID_SPAN,
      columnIndex: 1,
      columnCount: 2,
      entryId: 'entry',
      entrySpan: OFF_GRID_SPAN,
    };

    expect(createLongPressDrag([target], xRatio, 620).mode).toBe(expectedMode);
  },
);

test.each([
  ['towards the top edge scrolls up', 10, 250, -1],
  ['towards the bottom edge scrolls down', 490, 250, 1],
  ['in the middle does not scroll', 300, 250, 0],
  ['that rests beside an edge does not scroll', 490, 490, 0],
])('a drag %s', (_description, pointerY, initialPointerY, expectedSign) => {
  expect(Math.sign(getEdgeScrollSpeed(pointerY, initialPointerY, 500))).toBe(expectedSign);
});
