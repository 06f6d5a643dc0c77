import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the back button, the back gesture or Android Back discards a form's input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction>();
    usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

    if (!blockedAction) {
        return null;
    }
    return (
        <ConfirmSheet
            title={t('common.discardTitle')}
            message={t('common.discardMessage')}
            confirmLabel={t('common.discard')}
            cancelLabel={t('common.keepEditing')}
            isDestructive
            onConfirm={() => {
                setBlockedAction(undefined);
                navigation.dispatch(blockedAction);
            }}
            onClose={() => setBlockedAction(undefined)}
        />
    );
}
