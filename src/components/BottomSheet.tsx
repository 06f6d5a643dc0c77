import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { IconButton } from './IconButton';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

/** An Android dialog gains window focus shortly after it is shown. */
const WINDOW_FOCUS_DELAY_MS = 100;

interface BottomSheetProps extends PropsWithChildren {
    title: string;
    message?: string;
    footer?: ReactNode;
    onClose: () => void;
    /** Focus a field here: with `autoFocus`, Android opens no keyboard in a modal. */
    onShow?: () => void;
    /** Defaults to `onClose`. */
    onBackdropPress?: () => void;
}

/** A modal sheet that is open while it is mounted. */
export function BottomSheet({
    title,
    message,
    footer,
    onClose,
    onShow,
    onBackdropPress = onClose,
    children
}: BottomSheetProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onClose}
            onShow={onShow && (() => setTimeout(onShow, WINDOW_FOCUS_DELAY_MS))}
        >
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-insets.bottom}
                style={[styles.container, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
            >
                <Pressable accessible={false} aria-hidden onPress={onBackdropPress} style={styles.backdrop} />
                <SheetPanel footer={footer}>
                    <View style={styles.header}>
                        <Text variant="figure" role="heading" style={styles.title}>
                            {title}
                        </Text>
                        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                    </View>
                    {message ? <Text color="textMuted">{message}</Text> : null}
                    {children}
                </SheetPanel>
            </KeyboardAvoidingView>
            {/* A modal is a separate native window that covers the root's toast. */}
            <ToastHost />
        </Modal>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    backdrop: { flexGrow: 1, minHeight: spacing.sm },
    header: { flexDirection: 'row', marginTop: -spacing.md, marginBottom: -spacing.md, marginRight: -spacing.sm },
    title: { flex: 1, paddingVertical: 10 }
});
