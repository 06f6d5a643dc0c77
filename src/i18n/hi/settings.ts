import type * as en from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof en.settings> = {
    title: 'सेटिंग',
    menu: {
        verify: 'पार्ट जाँचें',
        verifyDetail: 'लेबल या बारकोड की जाँच',
        alertsDetail: 'शक वाले स्कैन',
        openAlerts: '{{count, number}} देखने बाकी',
        reports: 'रिपोर्ट',
        reportsDetail: 'आँकड़े और Excel एक्सपोर्ट',
        parts: 'पार्ट',
        partsDetail: 'जोड़ें, बदलें या इंपोर्ट करें',
        settingsDetail: 'पॉइंट की कीमत, बोनस, फ़ोन'
    },
    businessSection: 'फ़र्म',
    pointsSection: 'पॉइंट',
    saved: 'सेटिंग सेव हो गई',
    distributorName: { title: 'डिस्ट्रीब्यूटर का नाम', message: 'मैकेनिकों को ऐप और इनवाइट में यही नाम दिखता है।', label: 'नाम' },
    supportPhone: {
        title: 'सपोर्ट फ़ोन',
        message: 'मदद के लिए मैकेनिक इसी नंबर पर कॉल करेंगे। यह आपके साइन इन नंबर से अलग होना चाहिए।',
        label: 'फ़ोन नंबर'
    },
    timeZone: {
        title: 'टाइम ज़ोन',
        message: 'दिन और महीने इसी ज़ोन की आधी रात को बदलते हैं। पहले पॉइंट मिलते ही यह लॉक हो जाता है।',
        locked: 'टाइम ज़ोन लॉक है, क्योंकि इसके दिनों और महीनों में पॉइंट गिने जा चुके हैं।'
    },
    paisePerPoint: {
        title: 'एक पॉइंट की कीमत',
        message: 'इससे हर वॉलेट की कीमत तय होती है। पुराने क्लेम की रकम नहीं बदलती। सिर्फ़ पॉइंट दिखाने हों तो खाली छोड़ दें।',
        label: 'रुपये प्रति पॉइंट'
    },
    pointValueInvalid: 'रुपये 1 या 0.25 की तरह लिखें, ज़्यादा से ज़्यादा {{max}}।',
    minRedeem: { title: 'कम से कम रिडीम', message: 'मैकेनिक इससे कम पॉइंट का क्लेम नहीं कर सकता।', label: 'पॉइंट' },
    referralBonus: {
        title: 'रेफ़रल बोनस',
        message: 'मैकेनिक को यह एक बार मिलता है, जब उनका जोड़ा हुआ साथी पहला स्कैन करता है।',
        label: 'पॉइंट'
    }
};
