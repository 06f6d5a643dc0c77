import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useSession, useSessionState } from '../contexts/SessionContext';
import { useTheme } from '../contexts/ThemeContext';
import { useLanguageSync } from '../hooks/account/useLanguageSync';
import { useSessionRenewal } from '../hooks/auth/useSessionRenewal';
import { useLiveUpdates } from '../hooks/notifications/useLiveUpdates';
import { AdminNavigator } from './AdminNavigator';
import { AuthNavigator } from './AuthNavigator';
import { MechanicNavigator } from './MechanicNavigator';

export function RootNavigator() {
    const { colors, isDark } = useTheme();
    const { status } = useSessionState();
    const queryClient = useQueryClient();
    const theme = { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } };

    // A screen stays mounted under later ones, so returning to it does not trigger a refetch on mount.
    function refetchStaleQueries() {
        void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    }

    return (
        <NavigationContainer theme={theme} onStateChange={refetchStaleQueries}>
            {status === 'signedIn' ? <SignedInNavigator /> : <AuthNavigator />}
        </NavigationContainer>
    );
}

function SignedInNavigator() {
    const { user } = useSession();
    useSessionRenewal();
    useLanguageSync();
    useLiveUpdates();
    return user.role === 'admin' ? <AdminNavigator /> : <MechanicNavigator />;
}
