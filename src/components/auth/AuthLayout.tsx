import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { useIsOffline } from '../../contexts/ApiContext';
import { FocusedStatusBar } from '../FocusedStatusBar';
import { Gradient } from '../Gradient';
import { OfflineBanner } from '../OfflineBanner';
import { LanguageButton } from './LanguageButton';

/** Room under the focused field for the next field or the submit button. */
const KEYBOARD_CLEARANCE = 2 * sizes.control;

interface AuthLayoutProps extends PropsWithChildren {
    /** The control or logo opposite the language button. */
    topLeft?: ReactNode;
}

/** The gradient page of the signed-out screens. */
export function AuthLayout({ topLeft, children }: AuthLayoutProps) {
    const insets = useSafeAreaInsets();
    const isOffline = useIsOffline();

    return (
        <Gradient style={[styles.page, { paddingTop: insets.top }]}>
            <FocusedStatusBar isOnDark />
            {isOffline && <OfflineBanner />}
            <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom + spacing.sm }]}
            >
                <View style={styles.topBar}>
                    <View>{topLeft}</View>
                    <LanguageButton />
                </View>
                <View style={styles.content}>{children}</View>
            </KeyboardAwareScrollView>
        </Gradient>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    scrollContent: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
    topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', zIndex: 1 },
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md }
});
