import type { Mechanic } from '../../../services/schema.gen';

export interface MechanicSheetProps {
    mechanic: Mechanic;
    onClose: () => void;
}
