import type * as en from '../en/batches';
import type { Translation } from '../translation';

export const batches: Translation<typeof en.batches> = {};
