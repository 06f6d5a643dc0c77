import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface QueryViewProps<Data> {
    query: UseQueryResult<Data>;
    skeleton?: ReactNode;
    children: (data: Data) => ReactNode;
}

/** Renders a query's data whenever there is any, even after a failed refetch; otherwise its error or skeleton. */
export function QueryView<Data>({ query, skeleton = <ListSkeleton />, children }: QueryViewProps<Data>) {
    if (query.data !== undefined) {
        return children(query.data);
    }
    if (query.error) {
        return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    }
    return skeleton;
}
