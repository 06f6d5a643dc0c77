import { useTranslation } from 'react-i18next';

import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { MenuRow } from '../MenuRow';
import { RowGroup } from '../RowGroup';
import { StatusPill } from '../StatusPill';
import type { PrintSheetName } from './PrintSheet';

interface PrintOptionsProps {
    isFastModeOn: boolean;
    canReprint: boolean;
    onOpenSheet: (name: PrintSheetName) => void;
}

export function PrintOptions({ isFastModeOn, canReprint, onOpenSheet }: PrintOptionsProps) {
    const { t } = useTranslation();
    return (
        <RowGroup>
            {canReprint && (
                <MenuRow
                    icon="copy-outline"
                    title={t('print.reprint.title')}
                    subtitle={t('print.reprint.hint')}
                    onPress={() => onOpenSheet('reprint')}
                />
            )}
            <MenuRow
                icon="receipt-outline"
                title={t('print.testLabel.title')}
                subtitle={t('print.testLabel.hint')}
                onPress={() => onOpenSheet('testLabel')}
            />
            <ListRow
                leading={<IconCircle icon="flash-outline" size={40} />}
                title={t('print.fastMode.title')}
                subtitle={t('print.fastMode.hint')}
                trailing={
                    <StatusPill
                        label={t(isFastModeOn ? 'print.fastMode.on' : 'print.fastMode.off')}
                        tone={isFastModeOn ? 'success' : 'neutral'}
                    />
                }
                hasChevron
                onPress={() => onOpenSheet('fastMode')}
            />
        </RowGroup>
    );
}
