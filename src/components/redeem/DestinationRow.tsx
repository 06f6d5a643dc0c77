import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatRupees } from '../../utils/formatters';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

/** `amountPaise` is undefined when points have no rupee value, or the amount is invalid. */
export function DestinationRow({ amountPaise }: { amountPaise: number | undefined }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { upiId } = useCurrentUser();
    const titleKey = upiId ? 'redeem.payToUpi' : 'redeem.collectInPerson';

    return (
        <RowGroup>
            <ListRow
                leading={<IconCircle icon={upiId ? 'wallet-outline' : 'storefront-outline'} />}
                title={amountPaise ? t(`${titleKey}WithAmount`, { amount: formatRupees(amountPaise) }) : t(titleKey)}
                subtitle={upiId ?? t('redeem.fromDistributor')}
                trailing={
                    <Text variant="label" color="primary">
                        {t(upiId ? 'common.change' : 'redeem.addUpi')}
                    </Text>
                }
                onPress={() => navigation.navigate('Upi')}
            />
        </RowGroup>
    );
}
