export interface GroupedItem<Item> {
  item: Item;
  groupLabel: string;
  isFirst: boolean;
  isLast: boolean;
}

/** Flatten labelled groups, so that a `plain` QueryList virtualizes each row by itself. */
export function flattenGroups<Item>(groups: [string, Item[]][]): GroupedItem<Item>[] {
  return groups.flatMap(([groupLabel, items]) =>
    items.map((item, index) => ({
      item,
      groupLabel,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );
}
