import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiClient } from '../../contexts/ApiContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useSessionStore } from '../../contexts/SessionContext';
import { refreshSession } from '../../services/auth.service';
import { requestPushToken } from '../../services/pushToken';
import { useIsForeground } from '../useIsForeground';

/** Renews the 30-day token and the push token whenever the app opens. After a failure the current token stays valid. */
export function useSessionRenewal(): void {
    const api = useApiClient();
    const { pushService } = useDependencies();
    const { replaceSession } = useSessionStore();
    const isForeground = useIsForeground();

    const { mutate: renewSession } = useMutation({
        mutationFn: () =>
            replaceSession(async () => refreshSession(api, { pushToken: await requestPushToken(pushService) }))
    });

    useEffect(() => {
        if (isForeground) {
            renewSession();
        }
    }, [isForeground, renewSession]);
}
