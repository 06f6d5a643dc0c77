import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { useSessionStore } from '../../contexts/SessionContext';
import { registerAccount } from '../../services/auth.service';
import { requestPushToken } from '../../services/pushToken';
import type { RegisterRequest } from '../../services/schema.gen';
import { getDeviceTimeZone } from '../../utils/deviceTimeZone';

/** Resolves to the new user. The first account receives a token and is signed in at once. */
export function useRegisterMutation() {
    const api = useApiClient();
    const { pushService } = useDependencies();
    const { language } = useLanguage();
    const { startSession } = useSessionStore();

    return useMutation({
        mutationFn: async (request: RegisterRequest) => {
            const pushToken = await requestPushToken(pushService);
            const timeZone = getDeviceTimeZone();
            const { user, sessionToken } = await registerAccount(api, { ...request, pushToken, timeZone, language });
            if (sessionToken) {
                await startSession({ user, sessionToken });
            }
            return user;
        },
        meta: { invalidates: ['distributor'] }
    });
}
