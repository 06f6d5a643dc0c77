import { usePreventRemove } from '@react-navigation/native';

import { playHaptic } from '../../utils/haptics';

/** Keeps the screen open until a write that moves points has an outcome to show. The request timeout bounds the delay. */
export function usePendingWriteGuard(isPending: boolean): void {
    usePreventRemove(isPending, () => playHaptic('warning'));
}
