import { readUnsentProgress, saveUnsentProgress, sendUnsentProgress } from '../../printing/unsentProgress';

describe('unsent print progress', () => {
    it('keeps the counts of batches that are saved concurrently', async () => {
        await Promise.all([saveUnsentProgress('first', 4), saveUnsentProgress('second', 9)]);

        expect(await readUnsentProgress()).toEqual({ first: 4, second: 9 });
    });

    it('sends only the latest count, once', async () => {
        const sendCount = jest.fn();
        await saveUnsentProgress('batch', 4);
        await saveUnsentProgress('batch', 5);

        await sendUnsentProgress(sendCount);
        await sendUnsentProgress(sendCount);

        expect(sendCount.mock.calls).toEqual([['batch', 5]]);
    });

    it('keeps a count whose request failed', async () => {
        await saveUnsentProgress('batch', 4);

        await expect(sendUnsentProgress(() => Promise.reject(new Error('offline')))).rejects.toThrow('offline');

        expect(await readUnsentProgress()).toEqual({ batch: 4 });
    });

    it('keeps a count that was saved while an earlier one was being sent', async () => {
        await saveUnsentProgress('batch', 4);

        await sendUnsentProgress(() => saveUnsentProgress('batch', 5));

        expect(await readUnsentProgress()).toEqual({ batch: 5 });
    });
});
