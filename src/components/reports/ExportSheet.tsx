import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import { useRangeFormatter } from '../../hooks/reports/useRangeFormatter';
import { useExportLinkMutation } from '../../hooks/reports/useReports';
import type { DateRange, ExportLink } from '../../services/schema.gen';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

const worksheets = [
    { name: 'scans', icon: 'qr-code-outline' },
    { name: 'claims', icon: 'wallet-outline' },
    { name: 'adjustments', icon: 'swap-vertical-outline' },
    { name: 'mechanics', icon: 'people-outline' }
] as const;

export function ExportSheet({ range, onClose }: { range: DateRange; onClose: () => void }) {
    const { t } = useTranslation();
    const { apiBaseUrl, openUrl } = useDependencies();
    const { showSuccess, showError } = useToast();
    const formatRange = useRangeFormatter();
    const linkMutation = useExportLinkMutation();

    function openLink({ path }: ExportLink) {
        openUrl(apiBaseUrl + path).then(
            () => {
                showSuccess(t('reports.export.opened'));
                onClose();
            },
            () => showError(t('reports.export.noBrowser'))
        );
    }

    const footer = (
        <>
            <ErrorNotice error={linkMutation.error} />
            <Button
                label={t('reports.export.download')}
                icon="download-outline"
                isLoading={linkMutation.isPending}
                onPress={() => linkMutation.mutate(range, { onSuccess: openLink })}
            />
        </>
    );

    return (
        <BottomSheet
            title={t('reports.export.title')}
            message={t('reports.export.message', { range: formatRange(range) })}
            footer={footer}
            onClose={onClose}
        >
            <RowGroup>
                {worksheets.map(({ name, icon }) => (
                    <ListRow
                        key={name}
                        leading={<IconCircle icon={icon} size={40} />}
                        title={t(`reports.export.${name}.title`)}
                        subtitle={t(`reports.export.${name}.detail`)}
                    />
                ))}
            </RowGroup>
        </BottomSheet>
    );
}
