import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { neverRespond } from '../../../dev/api/replies';
import { createQueryClient, invalidateResources } from '../../services/queryClient';

it('restarts a first fetch that began before the invalidation', async () => {
    const queryClient = createQueryClient();
    const queryFn = jest.fn().mockImplementationOnce(neverRespond).mockResolvedValue({ balance: 600 });
    const unsubscribe = new QueryObserver(queryClient, { queryKey: ['wallet'], queryFn }).subscribe(jest.fn());

    invalidateResources(queryClient, ['wallet']);

    await waitFor(() => expect(queryClient.getQueryData(['wallet'])).toEqual({ balance: 600 }));
    unsubscribe();
});
