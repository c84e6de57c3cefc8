import { appendOverviewPage } from './overview-pages';

const FIRST_PAGE = {
  nextCursor: 'next',
  dues: ['trip'],
  children: [{ id: 'jan', cells: ['paid'] }],
};

test("a page's cells are appended to the same child's row", () => {
  const page = { nextCursor: null, dues: ['gift'], children: [{ id: 'jan', cells: ['open'] }] };

  expect(appendOverviewPage(FIRST_PAGE, page)).toEqual({
    nextCursor: null,
    dues: ['trip', 'gift'],
    children: [{ id: 'jan', cells: ['paid', 'open'] }],
  });
});

test('a child added between two pages has empty cells for the earlier dues', () => {
  const page = { nextCursor: null, dues: ['gift'], children: [{ id: 'ola', cells: ['open'] }] };

  expect(appendOverviewPage(FIRST_PAGE, page).children).toEqual([
    { id: 'ola', cells: [null, 'open'] },
  ]);
});
