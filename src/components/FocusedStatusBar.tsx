import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Navigators keep inactive screens mounted, so only the focused screen may set the status bar style. */
export function FocusedStatusBar({ isOnDark }: { isOnDark: boolean }) {
    return useIsFocused() ? <StatusBar style={isOnDark ? 'light' : 'dark'} /> : null;
}
