import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PrintFlow } from '../../hooks/print/usePrintFlow';
import { Button } from '../Button';
import type { PrintSheetName } from './PrintSheet';

interface PrintActionsProps {
    flow: PrintFlow;
    onOpenSheet: (name: PrintSheetName) => void;
}

function PrimaryAction({ flow, onOpenSheet }: PrintActionsProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { batch, printer, progress, controls } = flow;

    if (controls.isActive) {
        return (
            <Button
                label={t('print.actions.pause')}
                icon="pause"
                isLoading={controls.status === 'stopping'}
                onPress={() => void controls.pauseJob()}
            />
        );
    }
    if (progress.nextLabelIndex > batch.quantity) {
        return <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
    }
    if (!printer.identity) {
        return <Button label={t('print.printer.choose')} icon="bluetooth" onPress={() => onOpenSheet('printer')} />;
    }
    if (progress.printedCount === 0) {
        return (
            <Button
                label={t('print.actions.start', { count: batch.unclaimedCount })}
                icon="print-outline"
                onPress={controls.startOrResume}
            />
        );
    }
    return (
        <Button
            label={t('print.actions.resume', { labelIndex: progress.nextLabelIndex })}
            onPress={controls.startOrResume}
        />
    );
}

function SecondaryAction({ flow: { progress, controls }, onOpenSheet }: PrintActionsProps) {
    const { t } = useTranslation();
    const isReprint = progress.unfinishedJob?.isReprint;

    if (controls.isActive || isReprint) {
        return (
            <Button
                label={t(isReprint ? 'print.actions.cancelReprint' : 'print.actions.cancelPrinting')}
                variant="secondary"
                isCompact
                onPress={() => void controls.cancelJob()}
            />
        );
    }
    if (progress.printedCount === 0) {
        return null;
    }
    return (
        <Button
            label={t('print.correction.title')}
            variant="secondary"
            isCompact
            onPress={() => onOpenSheet('correction')}
        />
    );
}

export function PrintActions(props: PrintActionsProps) {
    return (
        <>
            <PrimaryAction {...props} />
            <SecondaryAction {...props} />
        </>
    );
}
