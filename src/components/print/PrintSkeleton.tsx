import { radii, sizes } from '../../constants/theme';
import { ListSkeleton } from '../ListSkeleton';
import { Skeleton } from '../Skeleton';
import { PREVIEW_HEIGHT } from './LabelPreview';

export function PrintSkeleton() {
    return (
        <>
            <Skeleton height={PREVIEW_HEIGHT} radius={radii.card} />
            <Skeleton height={sizes.touchTarget} radius={radii.input} />
            <ListSkeleton itemCount={2} />
        </>
    );
}
