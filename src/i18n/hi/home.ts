import type * as en from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof en.home> = {
    greeting: { morning: 'सुप्रभात', afternoon: 'नमस्ते', evening: 'नमस्ते' },
    balance: 'वॉलेट बैलेंस',
    balanceUnavailable: 'अभी लोड नहीं हुआ',
    pointsUnit_one: 'पॉइंट',
    pointsUnit_other: 'पॉइंट',
    worth: 'कीमत {{amount}}',
    heldPoints: '{{points}} का पेमेंट बाकी',
    thisMonth: 'इस महीने',
    streak: 'लगातार',
    months_one: '{{count}} महीना',
    months_other: '{{count}} महीने',
    rank: 'रैंक',
    redeem: 'रिडीम',
    refer: 'रेफ़र',
    recentActivity: 'हाल के लेन-देन',
    howToEarn: 'पॉइंट कैसे कमाएँ',
    steps: {
        find: { title: 'लेबल ढूँढें', detail: 'पार्ट के डिब्बे पर QR वाला स्टिकर।' },
        scan: { title: 'उसे स्कैन करें', detail: 'पॉइंट तुरंत वॉलेट में आ जाएँगे।' },
        redeem: { title: 'पॉइंट रिडीम करें', detail: 'पेमेंट UPI से या खुद जाकर लें।' }
    },
    suspended: {
        title: 'अकाउंट सस्पेंड है',
        message: 'जब तक डिस्ट्रीब्यूटर अकाउंट दोबारा चालू नहीं करते, आप स्कैन या रिडीम नहीं कर सकते।',
        reason: 'वजह: {{reason}}'
    }
};
