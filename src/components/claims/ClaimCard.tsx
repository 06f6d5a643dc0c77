import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Settlement } from '../../hooks/claims/useClaims';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { AdminClaim } from '../../services/schema.gen';
import { formatNumber, formatRupees } from '../../utils/formatters';
import { Button } from '../Button';
import { EqualColumns } from '../EqualColumns';
import { Card } from '../Card';
import { ClaimStatusPill } from '../history/ClaimStatusPill';
import { IconLine } from '../mechanics/IconLine';
import { MechanicRow } from '../mechanics/MechanicRow';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { listClaimWarnings } from './claimWarnings';

interface ClaimCardProps {
    claim: AdminClaim;
    onSettle: (settlement: Settlement) => void;
}

export function ClaimCard({ claim, onSettle }: ClaimCardProps) {
    const { t } = useTranslation();
    const { formatAge } = useDateFormatter();
    const { mechanic, upiId } = claim;
    const isOpen = claim.status === 'open';

    return (
        <Card>
            <MechanicRow
                mechanic={mechanic}
                subtitle={[mechanic.shopName, isOpen && formatAge(claim.createdAt)].filter(Boolean).join('\n')}
                trailing={<ClaimAmount claim={claim} />}
                isFlush
            />
            {upiId ? (
                <IconLine icon="wallet-outline" text={upiId} />
            ) : (
                // Deleting an account erases the UPI id of its claims, so their destination is unknown.
                mechanic.status !== 'deleted' && <IconLine icon="storefront-outline" text={t('claims.collection')} />
            )}
            {isOpen ? <OpenClaimActions claim={claim} onSettle={onSettle} /> : <ClaimOutcome claim={claim} />}
        </Card>
    );
}

function ClaimAmount({ claim: { points, amountPaise } }: { claim: AdminClaim }) {
    const { t } = useTranslation();
    return (
        <View style={styles.amount}>
            <Text variant="figure" isTabular>
                {amountPaise ? formatRupees(amountPaise) : formatNumber(points)}
            </Text>
            <Text variant="caption" color="textMuted">
                {t(amountPaise ? 'common.points' : 'home.pointsUnit', { count: points })}
            </Text>
        </View>
    );
}

function OpenClaimActions({ claim, onSettle }: ClaimCardProps) {
    const { t } = useTranslation();
    const warnings = listClaimWarnings(claim, t);

    return (
        <>
            {warnings.length > 0 && (
                <View style={styles.pills}>
                    {warnings.map(({ tone, icon, label }) => (
                        <StatusPill key={label} tone={tone} icon={icon} label={label} />
                    ))}
                </View>
            )}
            <EqualColumns>
                <Button
                    label={t('claims.reject.action')}
                    variant="secondary"
                    isCompact
                    onPress={() => onSettle({ claim, action: 'reject' })}
                />
                <Button label={t('claims.pay.action')} isCompact onPress={() => onSettle({ claim, action: 'pay' })} />
            </EqualColumns>
        </>
    );
}

function ClaimOutcome({ claim: { status, settledAt, note, reason } }: { claim: AdminClaim }) {
    const { formatDateTime } = useDateFormatter();
    const comment = note ?? reason;

    return (
        <>
            {comment ? <IconLine icon="document-text-outline" text={comment} /> : null}
            <View style={styles.pills}>
                <ClaimStatusPill status={status} />
                <Text variant="detail" color="textMuted">
                    {settledAt && formatDateTime(settledAt)}
                </Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    amount: { alignItems: 'flex-end' },
    pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm }
});
