import { createContext, useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from '../constants/theme';
import { useStoredPreference } from '../hooks/useStoredPreference';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

export const themePreferences = ['system', 'light', 'dark'] as const;

type ThemePreference = (typeof themePreferences)[number];

interface Theme {
    colors: ThemeColors;
    isDark: boolean;
    preference: ThemePreference;
    setPreference: (preference: ThemePreference) => void;
}

const ThemeContext = createContext<Theme | undefined>(undefined);

export function ThemeProvider({ children }: PropsWithChildren) {
    const { setNativeColorScheme } = useDependencies();
    const systemScheme = useColorScheme();
    const { isLoaded, value: preference = 'system', setValue } = useStoredPreference('theme', themePreferences);
    const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

    useEffect(() => {
        setNativeColorScheme(preference === 'system' ? 'unspecified' : preference);
    }, [preference, setNativeColorScheme]);

    const theme = useMemo(
        () => ({ colors: isDark ? darkColors : lightColors, isDark, preference, setPreference: setValue }),
        [isDark, preference, setValue]
    );
    return isLoaded ? <ThemeContext value={theme}>{children}</ThemeContext> : null;
}

export function useTheme(): Theme {
    return useRequiredContext(ThemeContext, 'ThemeContext');
}
