import { buildAxis } from './chart-axis';

test.each([
  [[500_00, 2480_50], { start: 0, step: 1000_00, sectionCount: 3 }],
  [[-120_00, 500_00], { start: -200_00, step: 200_00, sectionCount: 4 }],
  [[0, 0], { start: 0, step: 10_00, sectionCount: 1 }],
])('the axis for %j covers every amount in round steps', (amounts, expectedAxis) => {
  expect(buildAxis(amounts)).toEqual(expectedAxis);
});
