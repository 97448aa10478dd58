import { day } from '../../testing/routine';
import { startMarks } from './start-marks';

test('every start has its mark, and starts too close for a pin each share one', () => {
  const starts = [0, 0, 2, 3].map((offset, index) => ({ date: day(offset), name: 'ABCD'[index] }));
  expect(startMarks(starts, { from: day(0), until: day(29) })).toEqual([
    { pin: '1', dates: [day(0), day(2)], starts: starts.slice(0, 3) },
    { pin: '2', dates: [day(3)], starts: starts.slice(3) },
  ]);
});
