import { addDays } from '@skingrade/core';
import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { pointsOf } from './points';
import { ScoreLine } from './ScoreLine';

const from = '2027-01-04';
const checkIns = (irritations) =>
  Object.entries(irritations).map(([offset, irritation]) => ({ date: addDays(from, +offset), irritation }));

test('a missed day is a gap, never a zero', () => {
  expect(pointsOf(checkIns({ 1: 2, 2: 3, 5: 1 }), 'irritation', { from, until: addDays(from, 29) })).toEqual([
    { day: 1, value: 2, gapAfter: false },
    { day: 2, value: 3, gapAfter: true },
    { day: 5, value: 1, gapAfter: false },
  ]);
});

test('over a year each point is a week’s mean', () => {
  expect(pointsOf(checkIns({ 0: 1, 6: 4, 7: 0 }), 'irritation', { from, until: addDays(from, 363) })).toEqual(
    [
      { day: 3, value: 2.5, gapAfter: false },
      { day: 10, value: 0, gapAfter: false },
    ],
  );
});

test('the library draws each point where its day and score belong', () => {
  jest.useFakeTimers();
  const points = [
    { day: 1, value: 0, gapAfter: false },
    { day: 2, value: 5, gapAfter: false },
    { day: 6, value: 1, gapAfter: false },
  ];
  render(<ScoreLine points={points} color="black" width={100} xOf={(day) => day * 10} />);
  const lines = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d.trim());
  expect(lines).toContain('M10 90 L20 10 L60 74');
});
