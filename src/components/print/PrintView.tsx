import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { usePrintFlow } from '../../hooks/print/usePrintFlow';
import type { PrintSetup } from '../../hooks/print/usePrintSetupQuery';
import type { Batch } from '../../services/schema.gen';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { ActiveJobGuard } from './ActiveJobGuard';
import { LabelPreview } from './LabelPreview';
import { PrintActions } from './PrintActions';
import { PrinterSettings } from './PrinterSettings';
import { PrintOptions } from './PrintOptions';
import { PrintSheet, type PrintSheetName } from './PrintSheet';
import { ProgressCard } from './ProgressCard';

const MIN_PREVIEW_FIRST_HEIGHT = 780;

interface PrintViewProps {
    batch: Batch;
    setup: PrintSetup;
    dataUpdatedAt: number;
}

export function PrintView({ batch, setup, dataUpdatedAt }: PrintViewProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { height, fontScale } = useWindowDimensions();
    const [sheetName, setSheetName] = useState<PrintSheetName>();
    const flow = usePrintFlow(batch, setup);
    const { printer, progress, controls } = flow;

    function changePrinter() {
        // A connected printer does not advertise, so the search would miss it.
        printer.closeSession();
        setSheetName('printer');
    }

    if (batch.unclaimedCount === 0 && !controls.isActive) {
        return (
            <Screen title={t('print.title')} dataUpdatedAt={dataUpdatedAt}>
                <ScrollContent>
                    <EmptyState icon="print-outline" title={t('print.emptyTitle')} message={t('print.emptyMessage')}>
                        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
                    </EmptyState>
                </ScrollContent>
            </Screen>
        );
    }

    // The progress card comes first when it would otherwise need scrolling: with a failure, or in a short window.
    const isProgressFirst = controls.status === 'stopped' || height / fontScale < MIN_PREVIEW_FIRST_HEIGHT;
    const progressCard = <ProgressCard batch={batch} progress={progress} controls={controls} />;
    return (
        <Screen
            title={t('print.title')}
            dataUpdatedAt={dataUpdatedAt}
            footer={<PrintActions flow={flow} onOpenSheet={setSheetName} />}
        >
            {/* The key returns the scroll position to the top whenever a job starts or ends. */}
            <ScrollContent key={String(controls.isActive)}>
                {isProgressFirst && progressCard}
                <LabelPreview renderLabel={flow.renderLabel} label={flow.previewLabel} />
                <PrinterSettings printer={printer} isLocked={controls.isActive} onChangePrinter={changePrinter} />
                {!isProgressFirst && progressCard}
                {!controls.isActive && (
                    <PrintOptions
                        isFastModeOn={printer.mode === 'fast'}
                        canReprint={progress.printedCount > 0}
                        onOpenSheet={setSheetName}
                    />
                )}
            </ScrollContent>
            {controls.isActive && progress.job && (
                <ActiveJobGuard jobId={progress.job.id} onPause={controls.pauseJob} />
            )}
            {sheetName && <PrintSheet name={sheetName} flow={flow} onClose={() => setSheetName(undefined)} />}
        </Screen>
    );
}
