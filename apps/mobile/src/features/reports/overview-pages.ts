import type { Schemas } from '@/api/types';

type Overview = Schemas['Overview'];

/** Append the columns of `page` to `overview`. A child whom `overview` lacks gets empty cells there. */
export function appendOverviewPage(overview: Overview, page: Overview): Overview {
  const cellsByChildId = new Map(overview.children.map(({ id, cells }) => [id, cells]));
  const emptyCells = overview.dues.map(() => null);
  return {
    nextCursor: page.nextCursor,
    dues: [...overview.dues, ...page.dues],
    children: page.children.map((row) => ({
      ...row,
      cells: [...(cellsByChildId.get(row.id) ?? emptyCells), ...row.cells],
    })),
  };
}
