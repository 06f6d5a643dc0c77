import type { TFunction } from 'i18next';

/** The API returns an empty name for a deleted account. */
export function formatMechanicName(name: string | undefined, t: TFunction): string {
    return name || t('common.deletedAccount');
}
