import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { CallDistributorButton } from '../CallDistributorButton';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

export function SuspendedNotice() {
    return (
        <Notice tone="danger" {...useSuspensionText()}>
            <CallDistributorButton isCompact />
        </Notice>
    );
}

/** Replaces a screen that a suspended mechanic cannot use. */
export function SuspendedView({ screenTitle }: { screenTitle: string }) {
    const text = useSuspensionText();
    useAnnouncement(text.title);
    return (
        <Screen title={screenTitle}>
            <ScrollContent>
                <EmptyState icon="lock-closed-outline" tone="danger" {...text}>
                    <CallDistributorButton variant="primary" />
                </EmptyState>
            </ScrollContent>
        </Screen>
    );
}

function useSuspensionText() {
    const { t } = useTranslation();
    const { suspendReason: reason } = useCurrentUser();
    const reasonLine = reason ? `\n${t('home.suspended.reason', { reason })}` : '';
    return { title: t('home.suspended.title'), message: t('home.suspended.message') + reasonLine };
}
