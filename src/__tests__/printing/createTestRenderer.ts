import { loadNodeLabelFont } from '../../../dev/printer/nodeLabelFont';
import { createLabelRenderer } from '../../printing/label/labelRenderer';
import type { PaperWidthMm } from '../../printing/paper';

export async function createTestRenderer(name = 'Front brake pad set', paperWidthMm: PaperWidthMm = 58) {
    return createLabelRenderer(await loadNodeLabelFont(), { name, sku: 'BP-2041' }, paperWidthMm);
}
