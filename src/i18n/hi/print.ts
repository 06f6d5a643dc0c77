import type * as en from '../en/print';
import type { Translation } from '../translation';

export const print: Translation<typeof en.print> = {};
