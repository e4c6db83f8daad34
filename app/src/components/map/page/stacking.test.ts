import {LABEL_HEIGHT, stackLabels} from './stacking';

const at = (x, y) => ({x, y, width: 100});

test('labels that are apart stay on their pins', () => {
  expect(stackLabels([at(0, 0), at(100, 0), at(0, LABEL_HEIGHT)])).toEqual([
    0, 0, 0,
  ]);
});

test('four labels stack in one place, and a fifth finds no room', () => {
  expect(stackLabels(Array(5).fill(at(0, 0)))).toEqual([0, 1, 2, 3, null]);
});

test("a lifted label passes over another pin's label", () => {
  expect(stackLabels([at(0, 0), at(0, -LABEL_HEIGHT), at(10, 0)])).toEqual([
    0, 0, 2,
  ]);
});
