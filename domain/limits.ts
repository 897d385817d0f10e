export const LIMITS = {
  nameLength: 120,
  noteLength: 500,
  barcodeLength: 256,
  barcodesPerProduct: 50,
  salesInBatch: 50,
  saleLines: 2_000,
  paymentLines: 20,
  sheetLines: 2_000,
  /** 999,999,999.99 in minor units. */
  amount: 99_999_999_999,
  /** 1,000,000 in thousandths. */
  quantity: 1_000_000_000,
  pageSize: 1_000,
  importRows: 200_000,
  importBytes: 25 * 1024 * 1024,
  labelsPerJob: 5_000,
  reportYears: 20,
} as const;
