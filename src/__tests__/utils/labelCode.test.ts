import { parseQrPayload } from '../../utils/labelCode';

it('returns the token of a Pinion payload', () => {
    expect(parseQrPayload('MLQ1:ABCDEFGH234567XY')).toBe('ABCDEFGH234567XY');
});

it.each(['https://example.com', 'MLQ1:', 'MLQ1:SHORT', 'MLQ2:ABCDEFGH234567XY', 'ABCDEFGH234567XY'])(
    'returns no token for %j',
    (payload) => {
        expect(parseQrPayload(payload)).toBeUndefined();
    }
);
