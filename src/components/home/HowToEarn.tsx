import { useTranslation } from 'react-i18next';

import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';

const steps = [
    { name: 'find', icon: 'cube-outline' },
    { name: 'scan', icon: 'qr-code-outline' },
    { name: 'redeem', icon: 'gift-outline' }
] as const;

export function HowToEarn() {
    const { t } = useTranslation();
    return (
        <>
            <SectionHeader title={t('home.howToEarn')} />
            <RowGroup>
                {steps.map(({ name, icon }) => (
                    <ListRow
                        key={name}
                        leading={<IconCircle icon={icon} />}
                        title={t(`home.steps.${name}.title`)}
                        subtitle={t(`home.steps.${name}.detail`)}
                    />
                ))}
            </RowGroup>
        </>
    );
}
