import { listCategoryShares } from './categories';

test('shares are sorted by amount and add up to 100', () => {
  const shares = listCategoryShares([
    { category: 'gift', amount: 33_30 },
    { category: 'trip', amount: 33_40 },
    { category: 'other', amount: 33_30 },
  ]);

  expect(shares.map(({ category, percent }) => [category, percent])).toEqual([
    ['trip', 34],
    ['gift', 33],
    ['other', 33],
  ]);
});

test('a category with nothing spent has no share', () => {
  expect(listCategoryShares([{ category: 'gift', amount: 0 }])).toEqual([]);
});
