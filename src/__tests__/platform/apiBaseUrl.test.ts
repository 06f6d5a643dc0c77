import { parseApiBaseUrl } from '../../platform/apiBaseUrl';

it.each([
    ['https://pinion.example.com', 'https://pinion.example.com'],
    [' https://pinion.example.com/ ', 'https://pinion.example.com'],
    ['https://example.com:8443/pinion/', 'https://example.com:8443/pinion']
])('accepts "%s"', (value, expected) => {
    expect(parseApiBaseUrl(value)).toBe(expected);
});

it.each([undefined, '', 'http://pinion.example.com', 'pinion.example.com', 'https://', 'https://example.com?key=1'])(
    'refuses %p and names the setting',
    (value) => {
        expect(() => parseApiBaseUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
    }
);
