import { useTranslation } from 'react-i18next';

import type { MechanicSection } from '../../navigation/routes';
import type { Mechanic, Wallet } from '../../services/schema.gen';
import { formatCountLabel } from '../../utils/countLabel';
import { ScrollContent } from '../ScrollContent';
import { SegmentedControl } from '../SegmentedControl';
import { MechanicAlertList, MechanicClaimList, MechanicHistoryList } from './MechanicActivityLists';
import { MechanicFacts } from './MechanicFacts';
import { MechanicMenu } from './MechanicMenu';
import { MechanicNotice } from './MechanicNotice';
import { MechanicProfileCard } from './MechanicProfileCard';
import { canBeApproved } from './RegistrationActions';
import type { MechanicAction } from './sheets/MechanicActionSheet';

const activityLists = { history: MechanicHistoryList, claims: MechanicClaimList, alerts: MechanicAlertList };

interface MechanicSectionsProps {
    mechanic: Mechanic;
    wallet: Wallet | undefined;
    section: MechanicSection;
    onSelectSection: (section: MechanicSection) => void;
    onSelectAction: (action: MechanicAction) => void;
    onRefresh: () => Promise<unknown>;
}

/** The scrolling content of a mechanic's detail. A mechanic who was never approved has no activity, so no sections. */
export function MechanicSections({
    mechanic,
    wallet,
    section,
    onSelectSection,
    onSelectAction,
    onRefresh
}: MechanicSectionsProps) {
    const { t } = useTranslation();
    const menu = <MechanicMenu status={mechanic.status} onSelect={onSelectAction} />;
    const profile = (
        <>
            <MechanicProfileCard mechanic={mechanic} wallet={wallet} />
            <MechanicNotice mechanic={mechanic} />
        </>
    );

    if (canBeApproved(mechanic.status)) {
        return (
            <ScrollContent onRefresh={onRefresh}>
                {profile}
                <MechanicFacts mechanic={mechanic} />
                {menu}
            </ScrollContent>
        );
    }

    const sectionOptions: { value: MechanicSection; label: string }[] = [
        { value: 'history', label: t('mechanics.sections.history') },
        { value: 'claims', label: formatCountLabel(t('mechanics.sections.claims'), wallet?.openClaimCount) },
        { value: 'alerts', label: formatCountLabel(t('mechanics.sections.alerts'), mechanic.openAlertCount) },
        { value: 'manage', label: t('mechanics.sections.manage') }
    ];
    const header = (
        <>
            {profile}
            <SegmentedControl options={sectionOptions} selectedValue={section} onSelect={onSelectSection} />
        </>
    );

    if (section === 'manage') {
        return (
            <ScrollContent onRefresh={onRefresh}>
                {header}
                {menu}
                <MechanicFacts mechanic={mechanic} />
            </ScrollContent>
        );
    }
    const ActivityList = activityLists[section];
    return <ActivityList mechanicId={mechanic.id} header={header} onRefresh={onRefresh} />;
}
