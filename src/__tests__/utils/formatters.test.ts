import { formatMobile, formatNumber, formatRupees, formatSignedNumber, getInitials } from '../../utils/formatters';

it('groups digits in lakhs', () => {
    expect(formatNumber(1234567)).toBe('12,34,567');
});

it('groups a mobile with a non-breaking space', () => {
    expect(formatMobile('9876543210')).toBe('98765\u00A043210');
});

it.each([
    [50, '+50'],
    [-1000, '−1,000']
])('formats %i with its sign', (value, expected) => {
    expect(formatSignedNumber(value)).toBe(expected);
});

it.each([
    [125000, '₹1,250'],
    [1250, '₹12.50'],
    [5, '₹0.05']
])('formats %i paise', (paise, expected) => {
    expect(formatRupees(paise)).toBe(expected);
});

it.each([
    ['ravi kumar', 'RK'],
    ['Venkata Subrahmanyam Reddy', 'VR'],
    ['Ravi', 'R'],
    ['रवि कुमार', 'रक'],
    ['', '']
])('returns the initials of %j', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
});
