import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '../contexts/ApiContext';
import { useSession } from '../contexts/SessionContext';
import { fetchCurrentUser } from '../services/account.service';
import type { User } from '../services/schema.gen';

/** The signed-in user as last loaded, or as of sign-in until the first response. */
export function useCurrentUser(): User {
    const api = useApiClient();
    const session = useSession();
    return useQuery({ queryKey: ['me'], queryFn: () => fetchCurrentUser(api) }).data ?? session.user;
}
