// Apart from what does the work, so that the server starts without loading any of it.
export const IMPORT_KINDS = [
    'users',
    'customers',
    'products',
    'boundaries',
    'harvest-plans',
    'orders',
    'payments',
    'receipts',
    'credit',
] as const;
export const EXPORT_KINDS = [
    'users',
    'customers',
    'products',
    'harvest-plans',
    'orders',
    'receipts',
    'credit',
] as const;

export type ImportKind = (typeof IMPORT_KINDS)[number];
export type ExportKind = (typeof EXPORT_KINDS)[number];
