import type accounts from '../../dev/accounts.json';
import type { Replies } from '../../dev/api/routes';
import type { AppDriver } from './appDriver';

export type AccountName = Exclude<keyof typeof accounts, 'pending' | 'rejected'>;

/** One state of one screen. Each file in scenarios/ exports `scenarios`. */
export interface Scenario {
    name: string;
    /** The demo account that is signed in. Without one, the app starts signed out. */
    account?: AccountName;
    /** Replaces the dev server's reply on these routes. */
    replies?: Partial<Replies>;
    /** Answers every route from the in-memory API, in place of the demo data. */
    usesFixtures?: boolean;
    /** Runs again for each size and theme, for a state that ends by itself or depends on the scroll position. */
    isTransient?: boolean;
    /** Leads from the app's first screen to the state. */
    run?: (app: AppDriver) => Promise<unknown>;
}
