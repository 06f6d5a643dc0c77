import type { PushService } from '../platform/pushService';

/** Push is optional, so a failed registration counts as having no token. */
export async function requestPushToken(pushService: PushService): Promise<string | undefined> {
    return (await pushService.register().catch(() => null)) ?? undefined;
}
