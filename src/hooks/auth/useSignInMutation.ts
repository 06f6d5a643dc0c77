import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { useSessionStore } from '../../contexts/SessionContext';
import { createSession } from '../../services/auth.service';
import { requestPushToken } from '../../services/pushToken';
import type { LoginRequest } from '../../services/schema.gen';

export type Credentials = Pick<LoginRequest, 'mobile' | 'pin'>;

export function useSignInMutation() {
    const api = useApiClient();
    const { pushService } = useDependencies();
    const { language } = useLanguage();
    const { startSession } = useSessionStore();

    return useMutation({
        mutationFn: async (credentials: Credentials) => {
            const pushToken = await requestPushToken(pushService);
            await startSession(await createSession(api, { ...credentials, pushToken, language }));
        }
    });
}
