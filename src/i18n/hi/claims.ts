import type * as en from '../en/claims';
import type { Translation } from '../translation';

export const claims: Translation<typeof en.claims> = {};
