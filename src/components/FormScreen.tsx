import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../constants/theme';
import type { FormSubmission } from '../hooks/useValidatedForm';
import { DiscardGuard } from './DiscardGuard';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps extends PropsWithChildren {
    title: string;
    headerActions?: ReactNode;
    form: FormSubmission;
    submitLabel: string;
    isDestructive?: boolean;
    dataUpdatedAt?: number;
}

/** A full-screen form whose focused field and submit button stay above the keyboard. */
export function FormScreen({
    title,
    headerActions,
    form,
    submitLabel,
    isDestructive,
    dataUpdatedAt,
    children
}: FormScreenProps) {
    const [footerHeight, setFooterHeight] = useState(0);
    const footer = (
        <ScreenFooter isAboveKeyboard onHeightChange={setFooterHeight}>
            <SubmitButton form={form} label={submitLabel} isDestructive={isDestructive} />
        </ScreenFooter>
    );

    return (
        <ScreenFrame dataUpdatedAt={dataUpdatedAt} footer={footer}>
            <ScreenHeader title={title} actions={headerActions} />
            <KeyboardAwareScrollView
                bottomOffset={footerHeight + spacing.xxl}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                {children}
            </KeyboardAwareScrollView>
            <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.xs }
});
