import type * as en from '../en/refer';
import type { Translation } from '../translation';

export const refer: Translation<typeof en.refer> = {};
