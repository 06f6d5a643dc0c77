import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../contexts/DependenciesContext';
import { PrinterError, type PrinterErrorCode } from '../../platform/printerTransport';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';

interface PrinterErrorNoticeProps {
    error: unknown;
    /** A sentence that follows the remedy. */
    note?: string;
}

/** Explains a printer failure, with a link to the phone setting that fixes it. Renders nothing for a null `error`. */
export function PrinterErrorNotice({ error, note = '' }: PrinterErrorNoticeProps) {
    const { t } = useTranslation();
    const { systemSettings } = useDependencies();

    if (!(error instanceof PrinterError)) {
        return <ErrorNotice error={error} />;
    }
    const settingsLinks: Partial<Record<PrinterErrorCode, { label: string; open: () => Promise<void> }>> = {
        bluetooth_off: { label: t('print.actions.openBluetoothSettings'), open: systemSettings.openBluetoothSettings },
        location_off: { label: t('print.actions.openLocationSettings'), open: systemSettings.openLocationSettings },
        permission_denied: { label: t('common.openSettings'), open: systemSettings.openAppSettings }
    };
    const link = settingsLinks[error.code];

    return (
        <Notice
            tone="danger"
            title={t(`print.problems.${error.code}.title`)}
            message={`${t(`print.problems.${error.code}.message`)} ${note}`.trim()}
            isAnnounced
        >
            {link && <Button label={link.label} variant="secondary" isCompact onPress={() => void link.open()} />}
        </Notice>
    );
}
