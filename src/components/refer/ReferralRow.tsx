import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tone } from '../../constants/theme';
import type { Referral, ReferralProgress } from '../../services/schema.gen';
import { formatSignedNumber } from '../../utils/formatters';
import { formatMechanicName } from '../../utils/mechanicName';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

const appearances: Record<ReferralProgress, { icon: IconName; tone: Tone }> = {
    awaiting_approval: { icon: 'hourglass-outline', tone: 'warning' },
    awaiting_first_scan: { icon: 'scan-outline', tone: 'primary' },
    bonus_paid: { icon: 'checkmark', tone: 'success' },
    not_eligible: { icon: 'remove', tone: 'neutral' }
};

export function ReferralRow({ referral: { name, progress, bonusPoints } }: { referral: Referral }) {
    const { t } = useTranslation();
    return (
        <View accessible>
            <ListRow
                leading={<IconCircle {...appearances[progress]} />}
                title={formatMechanicName(name, t)}
                subtitle={t(`refer.progress.${progress}`)}
                trailing={
                    bonusPoints !== undefined && (
                        <Text variant="bodyStrong" color="success" isTabular>
                            {formatSignedNumber(bonusPoints)}
                        </Text>
                    )
                }
            />
        </View>
    );
}
