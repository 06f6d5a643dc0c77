import type * as en from '../en/redeem';
import type { Translation } from '../translation';

export const redeem: Translation<typeof en.redeem> = {};
