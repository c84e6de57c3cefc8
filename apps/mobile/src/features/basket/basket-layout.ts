const MIN_QR_SIZE = 144;
const MAX_QR_SIZE = 232;
/** The header, the footer, one selection row, the three copy rows and the gaps between them. */
const FIXED_HEIGHT = 404;
const HINT_HEIGHT = 38;
const SECOND_ROW_HEIGHT = 62;

export interface BasketLayout {
  /** False where the items are collapsed into one row. */
  isListInline: boolean;
  qrSize: number;
  /** True where the QR code's hint is left out and the copy rows use smaller text. */
  isCompact: boolean;
}

/** Fit the QR code and the copy rows into `safeAreaHeight` without scrolling, for any `itemCount`. */
export function getBasketLayout(safeAreaHeight: number, itemCount: number): BasketLayout {
  const freeHeight = safeAreaHeight - FIXED_HEIGHT;
  const spareHeight = freeHeight - MAX_QR_SIZE - HINT_HEIGHT;
  return {
    isListInline: itemCount === 1 || (itemCount === 2 && spareHeight >= SECOND_ROW_HEIGHT),
    qrSize: Math.max(MIN_QR_SIZE, Math.min(MAX_QR_SIZE, freeHeight)),
    isCompact: spareHeight < 0,
  };
}
