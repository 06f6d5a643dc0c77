import { RefreshControl } from 'react-native';

import type { ColorToken } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useAsyncAction } from './useAsyncAction';

/** Pull to refresh whose spinner follows the gesture alone, not background refetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined, tintColor: ColorToken = 'primary') {
    const { colors } = useTheme();
    const { runAction, isRunning } = useAsyncAction(() => onRefresh?.());

    if (!onRefresh) {
        return undefined;
    }
    return (
        <RefreshControl
            refreshing={isRunning}
            onRefresh={runAction}
            tintColor={colors[tintColor]}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
        />
    );
}
