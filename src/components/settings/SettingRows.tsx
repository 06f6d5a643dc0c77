import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settings } from '../../services/schema.gen';
import { formatMobile, formatRupees } from '../../utils/formatters';
import type { IconName } from '../Icon';
import { MenuRow } from '../MenuRow';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import type { TextSettingName } from './textSettings';
import { TextSettingSheet } from './TextSettingSheet';
import { TimeZoneSheet } from './TimeZoneSheet';

type SettingName = TextSettingName | 'timeZone';

export function SettingRows({ settings }: { settings: Settings }) {
    const { t } = useTranslation();
    const [editedName, setEditedName] = useState<SettingName>();
    const { distributorName, supportPhone, timeZone, isTimeZoneLocked, paisePerPoint, minRedeem, referralBonus } =
        settings;
    const closeSheet = () => setEditedName(undefined);

    function renderRow(name: SettingName, icon: IconName, value: string | undefined) {
        return (
            <MenuRow
                icon={icon}
                title={t(`settings.${name}.title`)}
                subtitle={value ?? t('common.notSet')}
                onPress={() => setEditedName(name)}
            />
        );
    }

    return (
        <>
            <SectionHeader title={t('settings.businessSection')} />
            <RowGroup>
                {renderRow('distributorName', 'storefront-outline', distributorName)}
                {renderRow('supportPhone', 'call-outline', supportPhone && formatMobile(supportPhone))}
                {renderRow('timeZone', isTimeZoneLocked ? 'lock-closed-outline' : 'time-outline', timeZone)}
            </RowGroup>
            <SectionHeader title={t('settings.pointsSection')} />
            <RowGroup>
                {renderRow('paisePerPoint', 'cash-outline', paisePerPoint ? formatRupees(paisePerPoint) : undefined)}
                {renderRow('minRedeem', 'gift-outline', t('common.points', { count: minRedeem }))}
                {renderRow('referralBonus', 'person-add-outline', t('common.points', { count: referralBonus }))}
            </RowGroup>
            {editedName === 'timeZone' && <TimeZoneSheet settings={settings} onClose={closeSheet} />}
            {editedName && editedName !== 'timeZone' && (
                <TextSettingSheet name={editedName} settings={settings} onClose={closeSheet} />
            )}
        </>
    );
}
