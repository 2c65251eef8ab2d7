const KILOBYTE = 1024;

export const MAX_BATCH_RECORDS = 500;
/** A batch ends with the record that takes it past this size. */
export const MAX_BATCH_BYTES = 512 * KILOBYTE;

/** Of a record's fields as JSON. A completed plan, the largest kind, is usually under 5 kB. */
export const MAX_RECORD_LENGTH = 128 * KILOBYTE;
export const MAX_RECORD_DEPTH = 16;

/** Ten years of daily use take about 20 MB. */
export const MAX_ACCOUNT_LENGTH = 256 * KILOBYTE * KILOBYTE;
