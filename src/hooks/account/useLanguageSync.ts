import { useEffect, useEffectEvent } from 'react';

import { useLanguage } from '../../contexts/LanguageContext';
import { useCurrentUser } from '../useCurrentUser';
import { useUpdateProfileMutation } from './useAccountMutations';

/** Tells the server which language to use for push messages, at start-up and when the user changes it. */
export function useLanguageSync(): void {
    const { language } = useLanguage();
    const user = useCurrentUser();
    const updateProfileMutation = useUpdateProfileMutation();

    // Not reactive to `user.language`: two phones with different languages would overwrite each other forever.
    const sendLanguage = useEffectEvent(() => {
        if (user.language !== language) {
            updateProfileMutation.mutate({ language });
        }
    });

    useEffect(() => sendLanguage(), [language]);
}
