import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { verifyCode, type VerifyInput } from '../../services/verify.service';

/** A read, run as a mutation: every result is current, and no token enters the query cache. */
export function useVerifyMutation() {
    const api = useApiClient();
    return useMutation({ mutationFn: (input: VerifyInput) => verifyCode(api, input) });
}
