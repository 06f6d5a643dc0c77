import type * as en from '../en/verify';
import type { Translation } from '../translation';

export const verify: Translation<typeof en.verify> = {};
