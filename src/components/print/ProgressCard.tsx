import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import type { PrintJobControls, PrintStatus } from '../../hooks/print/usePrintJob';
import type { PrintProgress } from '../../hooks/print/usePrintProgress';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Batch } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { JobNotices } from './JobNotices';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;

const STATUS_TONES: Record<Exclude<PrintStatus, 'idle'>, Tone> = {
    starting: 'primary',
    printing: 'primary',
    stopping: 'warning',
    paused: 'warning',
    stopped: 'danger',
    finished: 'success'
};

interface ProgressCardProps {
    batch: Batch;
    progress: PrintProgress;
    controls: PrintJobControls;
}

function formatRemainingTime(t: TFunction, durationMs: number): string {
    if (durationMs < MS_PER_MINUTE) {
        return t('print.progress.underOneMinute');
    }
    const totalMinutes = Math.round(durationMs / MS_PER_MINUTE);
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    return hours > 0 ? t('print.progress.hoursLeft', { hours, minutes }) : t('print.progress.minutesLeft', { minutes });
}

function describeProgress(t: TFunction, { batch, progress, controls }: ProgressCardProps): string | undefined {
    const { job, printedCount } = progress;
    const { isActive, currentLabel, meanLabelDurationMs } = controls;
    if (job && isActive && currentLabel) {
        const remainingCount = job.lastLabelIndex - job.completedLabelIndex;
        return joinDetails(
            t('print.progress.currentLabel', { labelIndex: currentLabel.labelIndex }),
            meanLabelDurationMs !== null && formatRemainingTime(t, remainingCount * meanLabelDurationMs)
        );
    }
    if (!job && printedCount < batch.quantity && batch.unclaimedCount < batch.quantity) {
        return t('print.progress.skipsCodes');
    }
    return undefined;
}

export function ProgressCard({ batch, progress, controls }: ProgressCardProps) {
    const { t } = useTranslation();
    const { job, printedCount } = progress;
    const counts = job?.isReprint
        ? {
              completedCount: job.completedLabelIndex - job.firstLabelIndex + 1,
              totalCount: job.lastLabelIndex - job.firstLabelIndex + 1
          }
        : { completedCount: printedCount, totalCount: batch.quantity };
    const title = t(job?.isReprint ? 'print.progress.reprinted' : 'print.progress.printed', counts);
    const status = controls.status === 'idle' && printedCount === batch.quantity ? 'finished' : controls.status;
    const description = describeProgress(t, { batch, progress, controls });
    useAnnouncement(controls.status === 'finished' || controls.status === 'paused' ? title : undefined);

    return (
        <Card>
            <View style={styles.header}>
                <Text variant="figure" role="heading" isTabular style={styles.title}>
                    {title}
                </Text>
                {status !== 'idle' && <StatusPill label={t(`print.status.${status}`)} tone={STATUS_TONES[status]} />}
            </View>
            <ProgressBar
                value={counts.completedCount}
                max={counts.totalCount}
                label={title}
                color={status === 'finished' ? 'success' : 'primary'}
            />
            {description ? (
                <Text variant="detail" color="textMuted" isTabular>
                    {description}
                </Text>
            ) : null}
            {job && <JobNotices job={job} controls={controls} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 }
});
