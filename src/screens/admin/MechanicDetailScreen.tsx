import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '../../components/ListSkeleton';
import { CallMechanicButton } from '../../components/mechanics/CallMechanicButton';
import { MechanicSections } from '../../components/mechanics/MechanicSections';
import { canBeApproved, RegistrationActions } from '../../components/mechanics/RegistrationActions';
import { MechanicActionSheet, type MechanicAction } from '../../components/mechanics/sheets/MechanicActionSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes } from '../../constants/theme';
import { useMechanicQuery, useMechanicWalletQuery } from '../../hooks/mechanics/useMechanicQueries';
import type { StackScreenProps } from '../../navigation/routes';

export function MechanicDetailScreen({ navigation, route }: StackScreenProps<'MechanicDetail'>) {
    const { t } = useTranslation();
    const { mechanicId, section = 'history' } = route.params;
    const query = useMechanicQuery(mechanicId);
    const walletQuery = useMechanicWalletQuery(mechanicId);
    const [action, setAction] = useState<MechanicAction>();
    const mechanic = query.data;

    return (
        <Screen
            title={t('mechanics.mechanic')}
            headerActions={mechanic && mechanic.status !== 'deleted' && <CallMechanicButton mechanic={mechanic} />}
            footer={
                mechanic &&
                canBeApproved(mechanic.status) && (
                    <RegistrationActions mechanic={mechanic} onReject={() => setAction('reject')} />
                )
            }
            dataUpdatedAt={query.dataUpdatedAt}
        >
            <QueryView query={query} skeleton={<DetailSkeleton />}>
                {(loadedMechanic) => (
                    <MechanicSections
                        mechanic={loadedMechanic}
                        wallet={walletQuery.data}
                        section={section}
                        onSelectSection={(selectedSection) => navigation.setParams({ section: selectedSection })}
                        onSelectAction={setAction}
                        onRefresh={() => Promise.all([query.refetch(), walletQuery.refetch()])}
                    />
                )}
            </QueryView>
            {mechanic && action && (
                <MechanicActionSheet action={action} mechanic={mechanic} onClose={() => setAction(undefined)} />
            )}
        </Screen>
    );
}

function DetailSkeleton() {
    return (
        <ScrollContent>
            <Skeleton height={172} radius={radii.card} />
            <Skeleton height={sizes.touchTarget} radius={radii.input} />
            <ListSkeleton itemCount={4} />
        </ScrollContent>
    );
}
