import { useTranslation } from 'react-i18next';

import { formatMobile } from '../../utils/formatters';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';

export function ApprovalSteps({ mobile }: { mobile: string }) {
    const { t } = useTranslation();
    return (
        <>
            <ListRow
                isFlush
                leading={<IconCircle icon="checkmark" tone="success" />}
                title={t('auth.steps.registered')}
                subtitle={formatMobile(mobile)}
            />
            <ListRow
                isFlush
                leading={<IconCircle icon="hourglass-outline" tone="warning" />}
                title={t('auth.steps.review')}
                subtitle={t('auth.steps.reviewDetail')}
            />
            <ListRow
                isFlush
                leading={<IconCircle icon="scan-outline" tone="neutral" />}
                title={t('auth.steps.earn')}
                titleColor="textMuted"
            />
        </>
    );
}
