import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { CodeStatus } from '../../services/schema.gen';
import { StatusPill } from '../StatusPill';

const statusTones: Record<CodeStatus, Tone> = { unclaimed: 'primary', claimed: 'success', voided: 'danger' };

export function CodeStatusPill({ status }: { status: CodeStatus }) {
    const { t } = useTranslation();
    return <StatusPill tone={statusTones[status]} label={t(`batches.codeStatus.${status}`)} />;
}
