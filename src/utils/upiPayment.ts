import { PAISE_PER_RUPEE } from './formatters';

export interface UpiPayment {
    upiId: string;
    payeeName: string;
    /** Without it, the payer's app asks for the amount. */
    amountPaise?: number;
}

/** The `upi://pay` link that UPI apps read from a QR code. */
export function formatUpiPaymentUri({ upiId, payeeName, amountPaise }: UpiPayment): string {
    // "@" is valid in a query, and payment QR codes conventionally leave it unescaped.
    const payeeAddress = encodeURIComponent(upiId).replace('%40', '@');
    const amountParameter = amountPaise ? `&am=${(amountPaise / PAISE_PER_RUPEE).toFixed(2)}` : '';
    return `upi://pay?pa=${payeeAddress}&pn=${encodeURIComponent(payeeName)}${amountParameter}&cu=INR`;
}
