import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { HeroTitle } from '../HeroTitle';
import { NotificationBell } from '../notifications/NotificationBell';

const UPDATE_INTERVAL_MS = 60_000;

export function HomeGreeting({ name }: { name: string }) {
    const { t } = useTranslation();
    const hour = new Date(useCurrentTime(UPDATE_INTERVAL_MS)).getHours();
    return <HeroTitle caption={t(`home.greeting.${getDayPeriod(hour)}`)} title={name} action={<NotificationBell />} />;
}

function getDayPeriod(hour: number) {
    if (hour < 12) {
        return 'morning';
    }
    return hour < 17 ? 'afternoon' : 'evening';
}
