import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

export function DestinationRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { upiId } = useCurrentUser();

    return (
        <RowGroup>
            <ListRow
                leading={<IconCircle icon={upiId ? 'wallet-outline' : 'storefront-outline'} />}
                title={t(upiId ? 'redeem.payToUpi' : 'redeem.collectInPerson')}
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
