import type { Batch } from '../../src/services/schema.gen';
import { brakePadBatch } from '../api/fixtures/catalog';
import { replyWithPages } from '../api/replies';
import type { Replies } from '../api/routes';
import { createSampleCode } from './sampleLabels';

/** Replies of the in-memory API for one batch, by default of ten unprinted and unclaimed codes. */
export function createPrintReplies(fields: Partial<Batch> = {}) {
    const { quantity = 10 } = fields;
    const batch: Batch = {
        ...brakePadBatch,
        quantity,
        printedCount: 0,
        unclaimedCount: quantity,
        claimedCount: 0,
        voidedCount: 0,
        ...fields
    };
    const codes = Array.from({ length: quantity }, (_value, index) => createSampleCode(index + 1));
    return {
        'GET /batches': replyWithPages([batch]),
        'GET /batches/{id}': batch,
        'GET /batches/{id}/codes': (request) =>
            replyWithPages(codes.slice(Number(request.query.fromLabelIndex ?? 1) - 1))(request)
    } satisfies Partial<Replies>;
}
