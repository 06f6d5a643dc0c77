import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import { hasErrorCode } from '../../services/apiError';
import { useSignInMutation, type Credentials } from './useSignInMutation';

/** Tries to sign a pending account in on every push message, on return to the foreground, and on `checkApproval`. */
export function useApprovalCheck(credentials: Credentials) {
    const { pushService } = useDependencies();
    const { mutate: signIn, isPending, error, submittedAt } = useSignInMutation();

    const checkAutomatically = useEffectEvent(() => {
        // Once the admin has reset the PIN, each further check would count towards the sign-in lock.
        if (!hasErrorCode(error, 'invalid_credentials')) {
            signIn(credentials);
        }
    });

    useEffect(() => pushService.onMessage(() => checkAutomatically()), [pushService]);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                checkAutomatically();
            }
        });
        return () => subscription.remove();
    }, []);

    return { checkApproval: () => signIn(credentials), isChecking: isPending, error, checkedAt: submittedAt };
}
