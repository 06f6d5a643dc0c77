import { AdjustPointsSheet } from './AdjustPointsSheet';
import { CorrectMobileSheet } from './CorrectMobileSheet';
import type { MechanicSheetProps } from './mechanicSheetProps';
import { ReactivateMechanicSheet } from './ReactivateMechanicSheet';
import { RejectMechanicSheet } from './RejectMechanicSheet';
import { ResetPinSheet } from './ResetPinSheet';
import { SuspendMechanicSheet } from './SuspendMechanicSheet';

const sheetsByAction = {
    adjustPoints: AdjustPointsSheet,
    correctMobile: CorrectMobileSheet,
    reactivate: ReactivateMechanicSheet,
    reject: RejectMechanicSheet,
    resetPin: ResetPinSheet,
    suspend: SuspendMechanicSheet
};

export type MechanicAction = keyof typeof sheetsByAction;

export function MechanicActionSheet({ action, ...sheetProps }: MechanicSheetProps & { action: MechanicAction }) {
    const Sheet = sheetsByAction[action];
    return <Sheet {...sheetProps} />;
}
