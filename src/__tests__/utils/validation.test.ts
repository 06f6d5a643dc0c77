import { parse, safeParse } from 'valibot';

import { createWholeNumberSchema, mobileSchema, parsePaise } from '../../utils/validation';

describe('mobileSchema', () => {
    it.each([
        '9876543210',
        '98765 43210',
        '+91 98765-43210',
        '919876543210',
        '09876543210',
        '(987) 654-3210',
        '९८७६५४३२१०',
        '\u202A+91 98765 43210\u202C'
    ])('reads %j', (text) => {
        expect(parse(mobileSchema, text)).toBe('9876543210');
    });

    it('keeps a ten-digit number that starts with 91', () => {
        expect(parse(mobileSchema, '9198765432')).toBe('9198765432');
    });

    it.each(['', '987654321', '98765432101', '+1 9876543210', '98765o3210'])('refuses %j', (text) => {
        expect(safeParse(mobileSchema, text).issues[0].message).toBe('Enter a 10-digit mobile number.');
    });
});

describe('createWholeNumberSchema', () => {
    const schema = createWholeNumberSchema(1, 5000);

    it.each(['1000', '1,000', ' 1 000 ', '१०००'])('reads %j', (text) => {
        expect(parse(schema, text)).toBe(1000);
    });

    it.each(['', '0', '5001', '1.5', '-3', '1e3'])('refuses %j and names the range', (text) => {
        expect(safeParse(schema, text).issues[0].message).toBe('Enter a whole number from 1 to 5,000.');
    });
});

describe('parsePaise', () => {
    it.each([
        ['1', 100],
        ['0.25', 25],
        ['.5', 50],
        ['₹ 2.50', 250],
        ['0.29', 29],
        ['', 0]
    ])('reads %j as %i paise', (text, expected) => {
        expect(parsePaise(text)).toBe(expected);
    });

    it.each(['0,50', '0.125', '-1', 'one'])('refuses %j', (text) => {
        expect(parsePaise(text)).toBeUndefined();
    });
});
