import type * as en from '../en/fraudAlerts';
import type { Translation } from '../translation';

export const fraudAlerts: Translation<typeof en.fraudAlerts> = {
    title: 'फ़्रॉड अलर्ट',
    search: 'मैकेनिक या छोटा कोड',
    status: { open: 'बाकी', actioned: 'कार्रवाई हुई', dismissed: 'खारिज' },
    type: {
        all: 'सभी',
        repeat_claim: 'दोबारा स्कैन',
        unknown_code: 'अनजान कोड',
        voided_code: 'रद्द कोड',
        rapid_scans: 'लगातार स्कैन'
    },
    explanation: {
        repeat_claim: 'दो मैकेनिकों ने एक ही लेबल स्कैन किया। असली खरीदार अक्सर दूसरा होता है, इसलिए दोनों से पूछें।',
        unknown_code: 'यह कोड आपका नहीं है। यह नकली पार्ट, कंपनी का अपना QR या तुक्का हो सकता है।',
        voided_code: 'आपका रद्द किया हुआ लेबल स्कैन हुआ। कोई पॉइंट नहीं दिया गया।',
        rapid_scans: '10 मिनट में 20 से ज़्यादा स्कैन हुए और पॉइंट मिल गए। जाँच लें कि ये पार्ट सच में बिके हैं।'
    },
    occurrences_one: '{{count, number}} बार',
    occurrences_other: '{{count, number}} बार',
    scannedFirst: 'पॉइंट इन्हें मिले',
    scannedLater: 'बाद में स्कैन किया, पॉइंट नहीं मिले',
    isSuspended: 'सस्पेंड',
    lastPayload: 'आखिरी बार डाला गया कोड',
    dismiss: 'खारिज करें',
    dismissed: 'अलर्ट खारिज कर दिया',
    suspend: 'सस्पेंड करें',
    suspendMechanic: 'मैकेनिक को सस्पेंड करें',
    suspendTitle: '{{name}} को सस्पेंड करें?',
    suspendWhichTitle: 'किसे सस्पेंड करना है?',
    suspendMessage: 'उनके पॉइंट बने रहेंगे, पर आपके दोबारा चालू करने तक वे स्कैन या रिडीम नहीं कर पाएँगे।',
    mechanic: 'मैकेनिक',
    mechanicRequired: 'एक मैकेनिक चुनें।',
    reasonHint: 'यह मैकेनिक को दिखेगा।',
    suspended: 'मैकेनिक को सस्पेंड कर दिया',
    emptyTitle: 'कोई अलर्ट नहीं',
    emptyTypeTitle: 'इस तरह का कोई अलर्ट नहीं',
    emptyMessage: {
        open: 'जिस स्कैन पर शक होगा, वह जाँच के लिए यहाँ दिखेगा।',
        actioned: 'जिन अलर्ट पर मैकेनिक सस्पेंड हुआ, वे यहाँ दिखेंगे।',
        dismissed: 'आपके खारिज किए अलर्ट यहाँ दिखेंगे।'
    }
};
