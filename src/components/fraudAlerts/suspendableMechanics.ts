import type { FraudAlert, MechanicSummary } from '../../services/schema.gen';

export function listSuspendableMechanics({ firstClaimant, mechanic }: FraudAlert): MechanicSummary[] {
    const mechanics = firstClaimant ? [firstClaimant, mechanic] : [mechanic];
    return mechanics.filter(({ status }) => status === 'active');
}
