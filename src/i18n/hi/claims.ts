import type * as en from '../en/claims';
import type { Translation } from '../translation';

export const claims: Translation<typeof en.claims> = {
    empty: {
        open: { title: 'कोई पेमेंट बाकी नहीं', message: 'मैकेनिक जब पॉइंट रिडीम करेंगे, तो क्लेम यहाँ दिखेगा।' },
        paid: { title: 'अभी कोई पेमेंट नहीं हुआ', message: 'जिन क्लेम का पेमेंट हो गया, वे आपके नोट के साथ यहाँ रहेंगे।' },
        rejected: { title: 'कोई क्लेम नामंज़ूर नहीं', message: 'नामंज़ूर किए गए क्लेम आपकी बताई वजह के साथ यहाँ रहेंगे।' }
    },
    upiId: 'UPI आईडी',
    copyUpiId: 'UPI आईडी {{upiId}} कॉपी करें',
    alreadySettled: 'इस क्लेम का पेमेंट पहले ही दर्ज है या यह नामंज़ूर हो चुका है। अब पेमेंट न करें।',
    collection: 'खुद आकर लेंगे',
    qr: { show: 'QR दिखाएँ', hide: 'QR छिपाएँ', label: 'UPI पेमेंट का QR', hint: 'दूसरे फ़ोन के UPI ऐप से स्कैन करें।' },
    warnings: {
        title: 'पेमेंट से पहले जाँच लें',
        suspended: 'यह मैकेनिक सस्पेंड है।',
        openAlerts_one: '{{count, number}} फ़्रॉड अलर्ट बाकी है।',
        openAlerts_other: '{{count, number}} फ़्रॉड अलर्ट बाकी हैं।',
        upiChangeLabel: 'UPI आईडी बदली',
        upiChange: 'पिछले 7 दिनों में UPI आईडी बदली है।',
        pinChangeLabel: 'पिन बदला',
        pinChange: 'पिछले 7 दिनों में पिन बदला है।'
    },
    pay: {
        action: 'पेमेंट दर्ज करें',
        title: '{{name}} को {{amount}} का पेमेंट',
        checking: 'जाँच रहे हैं कि यह क्लेम अभी बाकी है…',
        uncheckedTitle: 'अभी पेमेंट न करें',
        unchecked: 'सर्वर से पक्का नहीं हुआ कि यह क्लेम अभी बाकी है। अपना कनेक्शन जाँचें।',
        upiMessage: 'पहले UPI से पेमेंट करें, फिर यहाँ दर्ज करें।',
        collectionMessage: 'पहले हाथ में पेमेंट दें, फिर यहाँ दर्ज करें।',
        note: 'नोट',
        upiPlaceholder: 'जैसे: UPI रेफ़रेंस नंबर',
        collectionPlaceholder: 'जैसे: काउंटर पर नकद दिया',
        success: '{{name}} का पेमेंट दर्ज हो गया'
    },
    reject: {
        action: 'नामंज़ूर करें',
        title: '{{points}} का क्लेम नामंज़ूर करें?',
        message: 'पॉइंट {{name}} के वॉलेट में वापस चले जाएँगे।',
        placeholder: 'जैसे: UPI आईडी काम नहीं कर रही',
        submit: 'क्लेम नामंज़ूर करें',
        success: '{{name}} को {{points}} वापस मिल गए'
    }
};
