import type { PushMessage, PushService } from '../../src/platform/pushService';
import { createEmitter } from './emitter';

export function createFakePushService(pushToken: string | null) {
    const messages = createEmitter<PushMessage>();
    const receivedMessages: PushMessage[] = [];
    const service: PushService = { register: async () => pushToken, onMessage: messages.subscribe };

    return {
        ...service,
        pushToken,
        receivedMessages,
        emitMessage(message: PushMessage) {
            receivedMessages.push(message);
            messages.emit(message);
        }
    };
}
