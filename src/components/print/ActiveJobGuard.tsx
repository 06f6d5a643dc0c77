import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ConfirmSheet';

interface ActiveJobGuardProps {
    jobId: string;
    onPause: () => Promise<void>;
}

/** While mounted, keeps the screen awake and asks before the admin leaves it. */
export function ActiveJobGuard({ jobId, onPause }: ActiveJobGuardProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction>();
    useKeepAwake(jobId, { suppressDeactivateWarnings: true });
    usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

    if (!blockedAction) {
        return null;
    }
    return (
        <ConfirmSheet
            title={t('print.leave.title')}
            message={t('print.leave.message')}
            confirmLabel={t('print.leave.confirm')}
            cancelLabel={t('print.leave.cancel')}
            onConfirm={() => onPause().then(() => navigation.dispatch(blockedAction))}
            onClose={() => setBlockedAction(undefined)}
        />
    );
}
