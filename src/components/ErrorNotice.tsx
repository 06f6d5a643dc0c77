import { useErrorDescriber } from '../hooks/useErrorDescriber';
import { Notice } from './Notice';

/** Explains a failed write beside its button. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }) {
    const describeError = useErrorDescriber();
    if (!error) {
        return null;
    }
    return <Notice tone="danger" message={describeError(error)} isAnnounced />;
}
