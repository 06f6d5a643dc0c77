import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { FirstSteps } from '../../services/schema.gen';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';

const steps = [
    { flag: 'hasSupportPhone', name: 'supportPhone', icon: 'call-outline', screen: 'Settings' },
    { flag: 'hasBatch', name: 'batch', icon: 'qr-code-outline', screen: 'NewBatch' },
    { flag: 'hasMechanic', name: 'mechanic', icon: 'person-add-outline', screen: 'AddMechanic' }
] as const;

/** Renders nothing once every step is done. */
export function FirstStepsCard({ firstSteps }: { firstSteps: FirstSteps }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    if (steps.every(({ flag }) => firstSteps[flag])) {
        return null;
    }
    return (
        <>
            <SectionHeader title={t('adminHome.firstSteps.title')} />
            <Card>
                {steps.map(({ flag, name, icon, screen }) =>
                    firstSteps[flag] ? (
                        <ListRow
                            key={name}
                            isFlush
                            leading={<IconCircle icon="checkmark" tone="success" />}
                            title={t(`adminHome.firstSteps.${name}.done`)}
                            titleColor="textMuted"
                        />
                    ) : (
                        <ListRow
                            key={name}
                            isFlush
                            leading={<IconCircle icon={icon} />}
                            title={t(`adminHome.firstSteps.${name}.title`)}
                            subtitle={t(`adminHome.firstSteps.${name}.detail`)}
                            hasChevron
                            onPress={() => navigation.navigate(screen)}
                        />
                    )
                )}
            </Card>
        </>
    );
}
