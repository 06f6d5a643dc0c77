import type { StackParamList, StackScreenProps } from '../../navigation/routes';
import type { Notification } from '../../services/schema.gen';

type Navigation = StackScreenProps<'Notifications'>['navigation'];

/** Navigates to the screen that shows what a notification is about. */
export function openSubject(navigation: Navigation, { type, parameters: { mechanicId } }: Notification): void {
    function openMechanic(section?: StackParamList['MechanicDetail']['section']) {
        if (mechanicId) {
            navigation.navigate('MechanicDetail', { mechanicId, section });
        }
    }

    switch (type) {
        case 'registration_submitted':
            return openMechanic();
        case 'claim_created':
            return openMechanic('claims');
        case 'fraud_alert_raised':
            return openMechanic('alerts');
        case 'registration_approved':
        case 'account_suspended':
        case 'account_reactivated':
            return navigation.popTo('MechanicTabs', { screen: 'Home' });
        case 'claim_paid':
        case 'claim_rejected':
            return navigation.popTo('MechanicTabs', { screen: 'History', params: { type: 'claims' } });
        case 'referral_bonus':
        case 'points_adjusted':
            return navigation.popTo('MechanicTabs', { screen: 'History', params: { type: 'scans' } });
        case 'pin_reset':
        case 'sign_in_locked':
            return navigation.navigate('ChangePin');
    }
}
