import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { ClaimDraft } from '../../hooks/redeem/useClaimFlow';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatNumber } from '../../utils/formatters';
import { parseIfValid, parseWholeNumber } from '../../utils/validation';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { FormScreen } from '../FormScreen';
import { AmountField } from './AmountField';
import { ClaimSummary } from './ClaimSummary';
import { DestinationRow } from './DestinationRow';
import { OpenClaimsRow } from './OpenClaimsRow';
import type { RedemptionTerms } from './RedeemEligibility';

const PRESET_MULTIPLES = [1, 2, 4];

interface RedeemFormProps extends RedemptionTerms {
    initialPoints: number | undefined;
    onSubmit: (draft: ClaimDraft) => void;
    onOpenClaims: () => void;
}

export function RedeemForm({
    wallet,
    distributor,
    dataUpdatedAt,
    initialPoints,
    onSubmit,
    onOpenClaims
}: RedeemFormProps) {
    const { t } = useTranslation();
    const { balance } = wallet;
    const { minRedeem, paisePerPoint } = distributor;

    const pointsSchema = v.pipe(
        v.string(),
        v.transform(parseWholeNumber),
        v.number(t('redeem.amountInvalid')),
        v.minValue(minRedeem, t('redeem.amountTooSmall', { minRedeem })),
        v.maxValue(balance, t('redeem.amountTooLarge', { balance }))
    );
    const form = useValidatedForm({
        schema: v.object({ points: pointsSchema }),
        defaultValues: { points: formatNumber(initialPoints ?? minRedeem) },
        onSubmit: ({ points }) => onSubmit({ points, remainingBalance: balance - points })
    });
    const validPoints = parseIfValid(pointsSchema, useWatch({ control: form.control, name: 'points' }));

    const presets = PRESET_MULTIPLES.map((multiple) => multiple * minRedeem)
        .filter((value) => value < balance)
        .map((value) => ({ value, label: formatNumber(value) }));

    return (
        <FormScreen
            title={t('redeem.title')}
            form={form}
            submitLabel={validPoints ? t('redeem.submit', { count: validPoints }) : t('redeem.title')}
            dataUpdatedAt={dataUpdatedAt}
        >
            <Card>
                <AmountField form={form} hint={t('redeem.limits', { minRedeem, balance })} />
                <ChipGroup
                    layout="wrap"
                    options={[...presets, { value: balance, label: t('redeem.all') }]}
                    selectedValue={validPoints}
                    onSelect={(points) => form.setValue('points', formatNumber(points), { shouldValidate: true })}
                />
            </Card>
            <DestinationRow amountPaise={validPoints && paisePerPoint && validPoints * paisePerPoint} />
            <ClaimSummary balance={balance} points={validPoints} />
            <OpenClaimsRow wallet={wallet} onPress={onOpenClaims} />
        </FormScreen>
    );
}
