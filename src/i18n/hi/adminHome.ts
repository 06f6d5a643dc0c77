import type * as en from '../en/adminHome';
import type { Translation } from '../translation';

export const adminHome: Translation<typeof en.adminHome> = {
    waitingTitle: 'आपके बाकी काम',
    nothingWaiting: 'कुछ बाकी नहीं',
    pendingRegistrations: 'नए रजिस्ट्रेशन',
    oldestRegistration: 'सबसे पुराना: {{age}}',
    openClaims: 'बाकी क्लेम',
    pointsToPay_one: '{{count, number}} पॉइंट का पेमेंट',
    pointsToPay_other: '{{count, number}} पॉइंट का पेमेंट',
    openFraudAlerts: 'बाकी फ़्रॉड अलर्ट',
    newAlertsToday: 'आज के: {{count, number}}',
    noNewAlertsToday: 'आज कोई नया नहीं',
    shortcuts: { title: 'शॉर्टकट', newBatch: 'नया बैच', verify: 'पार्ट जाँचें', reports: 'रिपोर्ट', parts: 'पार्ट' },
    firstSteps: {
        title: 'यहाँ से शुरू करें',
        supportPhone: { title: 'सपोर्ट फ़ोन डालें', detail: 'ताकि मैकेनिक आपको कॉल कर सकें', done: 'सपोर्ट फ़ोन डल गया' },
        batch: { title: 'पहला बैच बनाएँ', detail: 'एक पार्ट के लिए QR लेबल', done: 'पहला बैच बन गया' },
        mechanic: { title: 'पहला मैकेनिक जोड़ें', detail: 'या उनसे रजिस्टर करने को कहें', done: 'पहला मैकेनिक जुड़ गया' }
    },
    todayScans: {
        title: 'आज के स्कैन',
        search: 'मैकेनिक, पार्ट या कोड',
        emptyTitle: 'आज अभी कोई स्कैन नहीं',
        emptyMessage: 'मैकेनिक आज जो भी लेबल स्कैन करेंगे, वह यहाँ दिखेगा।',
        openReports: 'पिछले दिन देखें',
        code: 'कोड',
        points: 'पॉइंट',
        time: 'स्कैन का समय'
    }
};
