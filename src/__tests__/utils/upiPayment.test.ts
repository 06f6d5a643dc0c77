import { formatUpiPaymentUri } from '../../utils/upiPayment';

const payee = { upiId: 'anil@examplebank', payeeName: 'Anil' };

it.each([
    [5, '0.05'],
    [125_000, '1250.00'],
    [61_728_350, '617283.50']
])('writes %d paise as %s rupees', (amountPaise, expectedAmount) => {
    expect(formatUpiPaymentUri({ ...payee, amountPaise })).toBe(
        `upi://pay?pa=anil@examplebank&pn=Anil&am=${expectedAmount}&cu=INR`
    );
});

it('omits an unknown amount', () => {
    expect(formatUpiPaymentUri(payee)).toBe('upi://pay?pa=anil@examplebank&pn=Anil&cu=INR');
});

it('keeps a name that looks like query parameters inside its own parameter', () => {
    const payeeName = 'अनिल & Sons&am=9999#';

    const { searchParams } = new URL(formatUpiPaymentUri({ ...payee, payeeName, amountPaise: 100 }));

    expect(searchParams.get('pn')).toBe(payeeName);
    expect(searchParams.getAll('am')).toEqual(['1.00']);
});
