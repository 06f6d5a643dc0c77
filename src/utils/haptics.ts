import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const hapticEffects = {
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
    error: () => notificationAsync(NotificationFeedbackType.Error),
    selection: () => selectionAsync()
};

export function playHaptic(effect: keyof typeof hapticEffects): void {
    void hapticEffects[effect]();
}
