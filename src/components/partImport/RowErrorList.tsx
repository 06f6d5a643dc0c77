import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { RowError } from '../../services/schema.gen';
import { joinDetails } from '../../utils/formatters';
import { maxLengths } from '../../utils/validation';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

interface RowErrorListProps {
    rowErrors: RowError[];
    /** Includes the errors that the server left out of `rowErrors`. */
    totalCount: number;
}

/** One card for each cause, with its fix and the rows that it affects. */
export function RowErrorList({ rowErrors, totalCount }: RowErrorListProps) {
    const { t } = useTranslation();
    const causes = [...new Set(rowErrors.map(({ code }) => code))];
    const omittedCount = totalCount - rowErrors.length;

    return (
        <>
            <Notice
                tone="danger"
                title={t('parts.import.nothingImported')}
                message={t('parts.import.fixRows', { count: totalCount })}
                isAnnounced
            />
            {causes.map((cause) => (
                <RowGroup key={cause}>
                    <View style={styles.cause}>
                        <Text variant="bodyStrong" role="heading">
                            {t(`parts.import.rowError.${cause}.cause`)}
                        </Text>
                        <Text variant="detail" color="textMuted">
                            {t(`parts.import.rowError.${cause}.fix`, maxLengths)}
                        </Text>
                    </View>
                    {rowErrors
                        .filter(({ code }) => code === cause)
                        .map((rowError) => (
                            <AffectedCell key={`${rowError.rowNumber}:${rowError.field}`} rowError={rowError} />
                        ))}
                </RowGroup>
            ))}
            {omittedCount > 0 && (
                <Text variant="detail" color="textMuted" align="center">
                    {t('parts.import.andMore', { omittedCount })}
                </Text>
            )}
        </>
    );
}

function AffectedCell({ rowError: { rowNumber, field, value } }: { rowError: RowError }) {
    const { t } = useTranslation();
    return (
        <View accessible style={styles.cell}>
            <Text variant="label" color="danger">
                {joinDetails(t('parts.import.row', { rowNumber }), field && t(`parts.import.column.${field}`))}
            </Text>
            <Text variant="detail" align="right" numberOfLines={2} style={styles.value}>
                {value}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    cause: { gap: 2, paddingVertical: spacing.md },
    cell: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, paddingVertical: spacing.md },
    value: { flexGrow: 1 }
});
