import type * as en from '../en/adminHome';
import type { Translation } from '../translation';

export const adminHome: Translation<typeof en.adminHome> = {};
