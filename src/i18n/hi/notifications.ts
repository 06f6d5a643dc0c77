import type * as en from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof en.notifications> = {
    title: 'नोटिफ़िकेशन',
    titleWithCount: 'नोटिफ़िकेशन, {{count, number}} बिना पढ़े',
    new: 'नया',
    emptyTitle: 'अभी कोई नोटिफ़िकेशन नहीं',
    emptyMessage: {
        admin: 'नए रजिस्ट्रेशन, क्लेम और फ़्रॉड अलर्ट यहाँ दिखेंगे।',
        mechanic: 'पेमेंट, बोनस और आपके अकाउंट की जानकारी यहाँ दिखेगी।'
    },
    backToHome: 'होम पर जाएँ',
    alertBody: {
        repeat_claim: '{{name}} ने पहले से स्कैन हुआ लेबल स्कैन किया।',
        unknown_code: '{{name}} ने अनजान कोड स्कैन किया।',
        voided_code: '{{name}} ने रद्द लेबल स्कैन किया।',
        rapid_scans: '{{name}} ने कुछ ही मिनट में बहुत सारे लेबल स्कैन किए।'
    },
    type: {
        registration_submitted: { title: 'नया रजिस्ट्रेशन', body: '{{name}} ने मंज़ूरी माँगी।' },
        registration_approved: { title: 'अकाउंट मंज़ूर हुआ', body: 'Pinion में आपका स्वागत है। पार्ट स्कैन करें और पॉइंट कमाएँ।' },
        account_suspended: { title: 'अकाउंट सस्पेंड हुआ', body: 'अभी आप स्कैन या रिडीम नहीं कर सकते। डिस्ट्रीब्यूटर से बात करें।' },
        account_reactivated: { title: 'अकाउंट फिर चालू हुआ', body: 'अब आप फिर से स्कैन और रिडीम कर सकते हैं।' },
        pin_reset: { title: 'पिन रीसेट हुआ', body: 'आपके अकाउंट का नया पिन सेट किया गया है।' },
        sign_in_locked: {
            title: 'साइन इन लॉक हुआ',
            body: 'कई बार गलत पिन डाला गया। अगर यह आपने नहीं किया, तो अपना पिन बदलें।'
        },
        claim_created: { title: 'नया क्लेम', body: '{{name}} ने {{points}} क्लेम किए।' },
        claim_paid: { title: 'क्लेम का पेमेंट हुआ', body: 'आपके {{points}} के क्लेम का पेमेंट हो गया।' },
        claim_rejected: { title: 'क्लेम नामंज़ूर हुआ', body: '{{points}} आपके वॉलेट में वापस आ गए हैं।' },
        referral_bonus: { title: 'रेफ़रल बोनस', body: '{{name}} ने पहला स्कैन किया। आपको {{points}} मिले।' },
        points_adjusted: {
            title: 'बैलेंस बदला गया',
            body: 'डिस्ट्रीब्यूटर ने {{points}} जोड़े।',
            debitBody: 'डिस्ट्रीब्यूटर ने {{points}} काटे।'
        },
        fraud_alert_raised: { title: 'फ़्रॉड अलर्ट', body: '{{name}} के स्कैन की जाँच करें।' }
    }
};
