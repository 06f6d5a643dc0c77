import type * as en from '../en/camera';
import type { Translation } from '../translation';

export const camera: Translation<typeof en.camera> = {};
