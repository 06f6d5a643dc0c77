import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { FontLoader } from './components/FontLoader';
import { ToastHost } from './components/ToastHost';
import { ApiProvider } from './contexts/ApiContext';
import { DependenciesContext } from './contexts/DependenciesContext';
import { LanguageProvider } from './contexts/LanguageContext';
import { QueryProvider } from './contexts/QueryProvider';
import { SessionProvider } from './contexts/SessionContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppDependencies } from './platform/dependencies';

export function App({ dependencies }: { dependencies: AppDependencies }) {
    return (
        <DependenciesContext value={dependencies}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <LanguageProvider>
                        <ThemeProvider>
                            <ToastProvider>
                                <SessionProvider>
                                    <ApiProvider>
                                        <FontLoader>
                                            <QueryProvider>
                                                <ErrorBoundary>
                                                    <RootNavigator />
                                                </ErrorBoundary>
                                            </QueryProvider>
                                            <ToastHost />
                                        </FontLoader>
                                    </ApiProvider>
                                </SessionProvider>
                            </ToastProvider>
                        </ThemeProvider>
                    </LanguageProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </DependenciesContext>
    );
}
