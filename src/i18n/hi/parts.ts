import type * as en from '../en/parts';
import type { Translation } from '../translation';

export const parts: Translation<typeof en.parts> = {};
