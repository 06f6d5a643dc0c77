import { ClaimFailure } from '../../components/redeem/ClaimFailure';
import { ClaimReceipt } from '../../components/redeem/ClaimReceipt';
import { ConfirmClaimSheet } from '../../components/redeem/ConfirmClaimSheet';
import { RedeemEligibility } from '../../components/redeem/RedeemEligibility';
import { RedeemForm } from '../../components/redeem/RedeemForm';
import { useClaimFlow } from '../../hooks/redeem/useClaimFlow';
import type { StackScreenProps } from '../../navigation/routes';

export function RedeemScreen({ navigation }: StackScreenProps<'Redeem'>) {
    const { step, editClaim, reviewClaim, submitClaim } = useClaimFlow();

    function openClaims() {
        navigation.navigate('MechanicTabs', { screen: 'History', params: { type: 'claims' } }, { pop: true });
    }

    if (step.name === 'sent') {
        return <ClaimReceipt claim={step.claim} onDone={navigation.goBack} onOpenClaims={openClaims} />;
    }
    if (step.name === 'failed') {
        return (
            <ClaimFailure
                points={step.draft.points}
                error={step.error}
                onRetry={() => submitClaim(step.draft)}
                onEdit={() => editClaim(step.draft)}
                onOpenClaims={openClaims}
            />
        );
    }
    return (
        <>
            <RedeemEligibility onOpenClaims={openClaims}>
                {(terms) => (
                    <RedeemForm
                        {...terms}
                        initialPoints={step.draft?.points}
                        onSubmit={reviewClaim}
                        onOpenClaims={openClaims}
                    />
                )}
            </RedeemEligibility>
            {step.name === 'confirming' && (
                <ConfirmClaimSheet
                    {...step.draft}
                    onConfirm={() => submitClaim(step.draft)}
                    onClose={() => editClaim(step.draft)}
                />
            )}
        </>
    );
}
