import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../BottomSheet';
import { CallDistributorButton } from '../CallDistributorButton';
import { Notice } from '../Notice';

export function ForgotPinSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation();
    return (
        <BottomSheet
            title={t('auth.forgotPin')}
            message={t('auth.forgotPinMessage')}
            footer={<CallDistributorButton variant="primary" />}
            onClose={onClose}
        >
            <Notice tone="neutral" message={t('auth.forgotPinAdmin')} />
        </BottomSheet>
    );
}
