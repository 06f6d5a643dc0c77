import { useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { createIdempotencyKeys } from '../services/idempotencyKeys';

/** The keys last as long as the calling form or scanner is mounted. */
export function useIdempotencyKeys() {
    const { generateId } = useDependencies();
    const [idempotencyKeys] = useState(() => createIdempotencyKeys(generateId));
    return idempotencyKeys;
}
