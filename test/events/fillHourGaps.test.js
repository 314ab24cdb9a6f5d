import {fillHourGaps} from '../../tools/events/fillHourGaps';

const getCounts = (firstHour, secondHour) =>
  fillHourGaps([
    {hour: firstHour, count: 5},
    {hour: secondHour, count: 7},
  ]).map(bar => bar.count);

it('adds an empty bar for each hour of a short break', () => {
  expect(
    getCounts('2026-05-01T14:00:00+05:30', '2026-05-01T17:00:00+05:30'),
  ).toEqual([5, 0, 0, 7]);
});

it('adds no bars for the night between two days', () => {
  expect(getCounts('2026-05-01T22:00:00Z', '2026-05-02T09:00:00Z')).toEqual([
    5, 7,
  ]);
});
