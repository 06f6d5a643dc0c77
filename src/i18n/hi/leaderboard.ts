import type * as en from '../en/leaderboard';
import type { Translation } from '../translation';

export const leaderboard: Translation<typeof en.leaderboard> = {};
