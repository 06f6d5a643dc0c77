import type * as en from '../en/mechanics';
import type { Translation } from '../translation';

export const mechanics: Translation<typeof en.mechanics> = {};
