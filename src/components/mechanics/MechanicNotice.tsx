import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Mechanic } from '../../services/schema.gen';
import { Notice } from '../Notice';

/** What the admin should know about an account that is not active. */
export function MechanicNotice({ mechanic }: { mechanic: Mechanic }) {
    const { t } = useTranslation();
    const { status, rejectReason, suspendReason } = mechanic;
    const title = t(`mechanics.status.${status}`);

    switch (status) {
        case 'active':
            return null;
        case 'pending':
            return <ReturningNotice mechanic={mechanic} />;
        case 'rejected':
            return (
                <>
                    <Notice tone="neutral" title={title} message={rejectReason ?? ''} />
                    <ReturningNotice mechanic={mechanic} />
                </>
            );
        case 'suspended':
            return <Notice tone="danger" title={title} message={suspendReason ?? t('mechanics.notice.suspended')} />;
        case 'deleted':
            return <Notice tone="neutral" message={t('mechanics.notice.deleted')} />;
    }
}

function ReturningNotice({ mechanic: { isReturning, earlierSuspendedAt } }: { mechanic: Mechanic }) {
    const { t } = useTranslation();
    const { formatDate } = useDateFormatter();

    if (earlierSuspendedAt) {
        return (
            <Notice
                tone="danger"
                title={t('mechanics.notice.earlierSuspensionTitle')}
                message={t('mechanics.notice.earlierSuspension', { date: formatDate(earlierSuspendedAt) })}
            />
        );
    }
    return isReturning ? <Notice tone="neutral" message={t('mechanics.notice.returning')} /> : null;
}
