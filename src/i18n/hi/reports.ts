import type * as en from '../en/reports';
import type { Translation } from '../translation';

export const reports: Translation<typeof en.reports> = {
    title: 'रिपोर्ट',
    presets: {
        last7Days: '7 दिन',
        last30Days: '30 दिन',
        last365Days: '1 साल',
        thisMonth: 'इस महीने',
        lastMonth: 'पिछले महीने'
    },
    from: 'इस तारीख से',
    to: 'इस तारीख तक',
    maxLength: 'एक रिपोर्ट ज़्यादा से ज़्यादा {{dayCount}} दिन की होती है।',
    pointsIssued: 'दिए गए पॉइंट',
    pointsRedeemed: 'रिडीम हुए पॉइंट',
    change: { versusPrevious: 'पिछली अवधि से', flat: 'पिछली अवधि जितने', noPrevious: 'पिछली अवधि में 0' },
    pointsOutstanding: 'बकाया पॉइंट',
    outstandingCaption: 'आज तक पेमेंट बाकी',
    outstandingWorth: 'आज तक {{amount}}',
    newMechanics: 'नए मैकेनिक',
    newMechanicsCaption: 'इन तारीखों में जुड़े',
    scanCount_one: '{{count, number}} स्कैन',
    scanCount_other: '{{count, number}} स्कैन',
    chart: {
        title: 'रोज़ के स्कैन',
        total: 'कुल {{scanCount, number}}',
        weekly: 'हर पट्टी उस हफ़्ते का रोज़ाना औसत दिखाती है।',
        earlier: 'पिछली तारीखें',
        later: 'अगली तारीखें'
    },
    noScansTitle: 'इन तारीखों में कोई स्कैन नहीं',
    noScansMessage: 'चार्ट और टॉप पार्ट देखने के लिए ज़्यादा दिन चुनें।',
    topParts: 'टॉप पार्ट',
    scansUnit: 'स्कैन',
    topMechanics: 'टॉप मैकेनिक',
    pointsUnit: 'पॉइंट',
    export: {
        title: 'Excel में एक्सपोर्ट करें',
        message: '{{range}} का हिसाब, चार शीट में',
        scans: { title: 'स्कैन', detail: 'किसने, कब, कौन-सा पार्ट स्कैन किया' },
        claims: { title: 'क्लेम', detail: 'पॉइंट, रकम और स्टेटस' },
        adjustments: { title: 'बोनस और बदलाव', detail: 'पॉइंट और उनकी वजह' },
        mechanics: { title: 'मैकेनिक', detail: 'शुरुआती से आखिरी बैलेंस तक' },
        download: 'डाउनलोड करें',
        opened: 'डाउनलोड आपके ब्राउज़र में खुल रहा है',
        noBrowser: 'डाउनलोड किसी ब्राउज़र में नहीं खुल पाया। ब्राउज़र इंस्टॉल या चालू करके फिर कोशिश करें।'
    }
};
