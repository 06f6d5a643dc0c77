import type * as en from '../en/history';
import type { Translation } from '../translation';

export const history: Translation<typeof en.history> = {
    types: { scans: 'स्कैन', claims: 'क्लेम' },
    empty: {
        scans: { title: 'अभी कोई स्कैन नहीं', message: 'जो पार्ट लगाएँ उसका लेबल स्कैन करें। उसके पॉइंट यहाँ दिखेंगे।' },
        claims: { title: 'अभी कोई क्लेम नहीं', message: 'पॉइंट रिडीम करने के बाद पेमेंट की जानकारी यहाँ दिखेगी।' }
    },
    referralBonus: 'रेफ़रल बोनस',
    pointsAdded: 'पॉइंट जोड़े गए',
    pointsDeducted: 'पॉइंट काटे गए',
    adjustedByDistributor: 'डिस्ट्रीब्यूटर ने बदलाव किया',
    claim: 'क्लेम',
    claimForAmount: '{{amount}} का क्लेम',
    claimStatus: { open: 'बाकी', paid: 'पेमेंट हुआ', rejected: 'नामंज़ूर' },
    awaitingUpiPayment: 'पेमेंट {{upiId}} पर होगा',
    awaitingCollection: 'पेमेंट डिस्ट्रीब्यूटर से लेना है',
    paidOn: '{{date}} को पेमेंट हुआ',
    paidToUpiOn: '{{date}} को {{upiId}} पर पेमेंट हुआ',
    returnedOn: '{{date}} को पॉइंट वापस मिले'
};
