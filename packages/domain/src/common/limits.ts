const MB = 1024 * 1024;

export const LIMITS = {
  jsonBytes: MB,
  fileBytes: 10 * MB,
  unpackedBytes: 100 * MB,
  photoPixels: 50_000_000,
  importRows: 20_000,
  importColumns: 200,
  lines: 500,
  tasks: 500,
  name: 200,
  note: 5000,
  quantity: 1e6,
  unitPrice: 1e9,
  total: 1e12,
  sizeMm: 10_000,
  days: 366,
  pageSize: 200,
} as const;
