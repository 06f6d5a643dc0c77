import { useEffect, useState } from 'react';
import { Text } from 'react-native';

import { createEmitter } from '../fakes/emitter';
import { PreviewDialog } from './PreviewDialog';

const systemActions = createEmitter<string>();

/** Describes an action that only a phone can perform. */
export async function showSystemAction(description: string): Promise<void> {
    systemActions.emit(description);
}

export function SystemActionDialog() {
    const [description, setDescription] = useState<string | null>(null);
    useEffect(() => systemActions.subscribe(setDescription), []);

    if (description === null) {
        return null;
    }
    return (
        <PreviewDialog title="On a phone, this opens" onClose={() => setDescription(null)}>
            <Text selectable>{description}</Text>
        </PreviewDialog>
    );
}
