import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useUpdateSettingsMutation } from '../../hooks/settings/useSettings';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import type { Settings } from '../../services/schema.gen';
import { getDeviceTimeZone } from '../../utils/deviceTimeZone';
import { BottomSheet } from '../BottomSheet';
import { OptionSheet } from '../OptionSheet';

/** Offered besides the current zone and the phone's. Hermes cannot list all zones. */
const REGIONAL_TIME_ZONES = ['Asia/Kolkata', 'Asia/Kathmandu', 'Asia/Dhaka', 'Asia/Colombo', 'Asia/Dubai'];

export function TimeZoneSheet({ settings, onClose }: { settings: Settings; onClose: () => void }) {
    const { t } = useTranslation();
    const { showSuccess, showError } = useToast();
    const describeError = useErrorDescriber();
    const updateMutation = useUpdateSettingsMutation();
    const deviceTimeZone = getDeviceTimeZone() ?? settings.timeZone;
    const timeZones = [...new Set([settings.timeZone, deviceTimeZone, ...REGIONAL_TIME_ZONES])];

    function saveTimeZone(timeZone: string) {
        updateMutation.mutateAsync({ timeZone }).then(
            () => showSuccess(t('settings.saved')),
            (error) => showError(describeError(error))
        );
    }

    if (settings.isTimeZoneLocked) {
        return (
            <BottomSheet
                title={t('settings.timeZone.title')}
                message={t('settings.timeZone.locked')}
                onClose={onClose}
            />
        );
    }
    return (
        <OptionSheet
            title={t('settings.timeZone.title')}
            message={t('settings.timeZone.message')}
            options={timeZones.map((value) => ({ value, label: value }))}
            selectedValue={settings.timeZone}
            onSelect={saveTimeZone}
            onClose={onClose}
        />
    );
}
