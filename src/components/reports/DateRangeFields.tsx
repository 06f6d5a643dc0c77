import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { DateRange } from '../../services/schema.gen';
import { countDaysBetween, type LocalDate } from '../../utils/localDate';
import { MAX_REPORT_DAY_COUNT, setRangeBound } from '../../utils/reportPeriod';
import { EqualColumns } from '../EqualColumns';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Text } from '../Text';

const bounds = ['from', 'to'] as const;

interface DateRangeFieldsProps {
    range: DateRange;
    onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, onChange }: DateRangeFieldsProps) {
    const { t } = useTranslation();
    const { DatePicker } = useDependencies();
    const { formatLocalDate, getToday } = useDateFormatter();
    const [editedBound, setEditedBound] = useState<keyof DateRange>();
    const isAtMaxLength = countDaysBetween(range.from, range.to) + 1 === MAX_REPORT_DAY_COUNT;

    function selectDate(bound: keyof DateRange, date: LocalDate) {
        setEditedBound(undefined);
        onChange(setRangeBound(range, bound, date));
    }

    return (
        <>
            <EqualColumns>
                {bounds.map((bound) => (
                    <Card key={bound} onPress={() => setEditedBound(bound)} style={styles.field}>
                        <View style={styles.text}>
                            <Text variant="caption" color="textMuted">
                                {t(`reports.${bound}`)}
                            </Text>
                            <Text variant="label">{formatLocalDate(range[bound], { year: 'numeric' })}</Text>
                        </View>
                        <Icon name="calendar-outline" size={20} color="primary" />
                    </Card>
                ))}
            </EqualColumns>
            {isAtMaxLength && (
                <Notice
                    tone="neutral"
                    message={t('reports.maxLength', { dayCount: MAX_REPORT_DAY_COUNT })}
                    isAnnounced
                />
            )}
            {editedBound && (
                <DatePicker
                    value={range[editedBound]}
                    maximumDate={getToday()}
                    onSelect={(date) => selectDate(editedBound, date)}
                    onDismiss={() => setEditedBound(undefined)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    field: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: 6,
        paddingRight: spacing.md,
        borderRadius: radii.input
    },
    text: { flex: 1 }
});
