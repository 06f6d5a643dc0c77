import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Printer } from '../../hooks/print/usePrinter';
import { PAPER_WIDTHS_MM } from '../../printing/paper';
import { joinDetails } from '../../utils/formatters';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SegmentedControl } from '../SegmentedControl';
import { TextLink } from '../TextLink';

interface PrinterSettingsProps {
    printer: Printer;
    /** True while a job is using these settings. */
    isLocked: boolean;
    onChangePrinter: () => void;
}

export function PrinterSettings({ printer, isLocked, onChangePrinter }: PrinterSettingsProps) {
    const { t } = useTranslation();
    const { identity, isConnected, mode } = printer;
    const disconnectedState = isLocked ? 'connecting' : 'notConnected';
    const details = joinDetails(
        t(`print.printer.${isConnected ? 'connected' : disconnectedState}`),
        mode === 'fast' && t('print.fastMode.title')
    );

    return (
        <>
            <View aria-hidden={isLocked} style={isLocked && styles.locked}>
                <SegmentedControl
                    options={PAPER_WIDTHS_MM.map((widthMm) => ({
                        value: widthMm,
                        label: t('print.paperWidth', { widthMm })
                    }))}
                    selectedValue={printer.paperWidthMm}
                    onSelect={printer.setPaperWidth}
                />
            </View>
            <RowGroup>
                <ListRow
                    leading={<IconCircle icon="print-outline" tone={isConnected ? 'success' : 'primary'} />}
                    title={identity?.name ?? t('print.printer.none')}
                    subtitle={identity ? details : t('print.printer.noneHint')}
                    trailing={
                        identity && !isLocked && <TextLink label={t('common.change')} onPress={onChangePrinter} />
                    }
                />
            </RowGroup>
        </>
    );
}

const styles = StyleSheet.create({
    locked: { opacity: 0.45, pointerEvents: 'none' }
});
