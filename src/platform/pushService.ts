export interface PushMessage {
    title: string;
    body: string;
}

export interface PushService {
    /** Resolves to this installation's push token, or to null when push is unavailable. */
    register: () => Promise<string | null>;
    /** Returns the function that unsubscribes `handler`. */
    onMessage: (handler: (message: PushMessage) => void) => () => void;
}

/** Pinion is connected to no push provider, so a phone has no push token. docs/notifications.md shows how to add one. */
export const devicePushService: PushService = {
    register: () => Promise.resolve(null),
    onMessage: () => () => undefined
};
