import { useTranslation } from 'react-i18next';

import type { PrintJobControls } from '../../hooks/print/usePrintJob';
import type { PrintJob } from '../../printing/printJob';
import { isConnectionError } from '../../services/apiError';
import { Notice } from '../Notice';
import { PrinterErrorNotice } from './PrinterErrorNotice';

interface JobNoticesProps {
    job: PrintJob;
    controls: PrintJobControls;
}

/** `error` is null for a job that was restored from storage. */
function StopNotice({ error, hasProgress }: { error: unknown; hasProgress: boolean }) {
    const { t } = useTranslation();
    if (!error) {
        return <Notice tone="danger" title={t('print.progress.interrupted')} message={t('print.progress.saved')} />;
    }
    if (isConnectionError(error)) {
        return (
            <Notice
                tone="danger"
                title={t('print.progress.offlineTitle')}
                message={t('print.progress.offlineMessage')}
                isAnnounced
            />
        );
    }
    return <PrinterErrorNotice error={error} note={hasProgress ? t('print.progress.saved') : undefined} />;
}

/** Tells the admin why a job stopped, and what to check so that no label is lost or used twice. */
export function JobNotices({ job, controls }: JobNoticesProps) {
    const { t } = useTranslation();
    const { reportsStatus, unconfirmedLabelIndex, completedLabelIndex } = job;

    if (controls.isActive) {
        return reportsStatus === false && <Notice tone="neutral" message={t('print.progress.watchPaper')} />;
    }
    const checkKey = job.isReprint ? 'print.progress.checkLastReprint' : 'print.progress.checkLastLabel';
    const checks = [
        reportsStatus === false &&
            completedLabelIndex >= job.firstLabelIndex &&
            t(checkKey, { labelIndex: completedLabelIndex }),
        unconfirmedLabelIndex !== null && t('print.progress.discardLabel', { labelIndex: unconfirmedLabelIndex })
    ].filter(Boolean);

    return (
        <>
            {controls.status === 'stopped' && (
                <StopNotice error={controls.error} hasProgress={completedLabelIndex > 0} />
            )}
            {checks.length > 0 && <Notice tone="warning" message={checks.join('\n\n')} />}
        </>
    );
}
