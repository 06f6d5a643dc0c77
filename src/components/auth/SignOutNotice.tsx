import { useTranslation } from 'react-i18next';

import { useSessionState } from '../../contexts/SessionContext';
import { Notice } from '../Notice';

/** Explains why the previous session ended, unless the user simply signed out. */
export function SignOutNotice() {
    const { t } = useTranslation();
    const state = useSessionState();
    const reason = state.status === 'signedOut' ? state.reason : undefined;

    if (reason === undefined || reason === 'requested') {
        return null;
    }
    return (
        <Notice
            tone={reason === 'revoked' ? 'warning' : 'success'}
            message={t(`auth.signOutReason.${reason}`)}
            isAnnounced
        />
    );
}
