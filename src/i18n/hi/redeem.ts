import type * as en from '../en/redeem';
import type { Translation } from '../translation';

export const redeem: Translation<typeof en.redeem> = {
    title: 'पॉइंट रिडीम करें',
    amount: 'कितने पॉइंट रिडीम करने हैं',
    limits: 'कम से कम {{minRedeem, number}}, ज़्यादा से ज़्यादा {{balance, number}}',
    amountInvalid: 'पॉइंट पूरी संख्या में लिखें।',
    amountTooSmall: 'कम से कम {{minRedeem, number}} पॉइंट डालें।',
    amountTooLarge: 'वॉलेट में सिर्फ़ {{balance, number}} पॉइंट हैं।',
    all: 'सारे',
    payToUpi: 'UPI पर पेमेंट',
    payToUpiWithAmount: 'UPI पर {{amount}} पाएँ',
    collectInPerson: 'खुद जाकर लें',
    collectInPersonWithAmount: '{{amount}} खुद जाकर लें',
    fromDistributor: 'अपने डिस्ट्रीब्यूटर से',
    addUpi: 'UPI जोड़ें',
    upi: 'UPI',
    payment: 'पेमेंट',
    status: 'स्टेटस',
    youReceive: 'आपको मिलेंगे',
    thisClaim: 'यह क्लेम',
    remainingBalance: 'वॉलेट में बचेंगे',
    holdNote: 'पेमेंट होने तक ये पॉइंट रोककर रखे जाते हैं। क्लेम नामंज़ूर हुआ तो ये आपको वापस मिल जाएँगे।',
    submit_one: '{{count, number}} पॉइंट रिडीम करें',
    submit_other: '{{count, number}} पॉइंट रिडीम करें',
    confirmTitle_one: '{{count, number}} पॉइंट रिडीम करें?',
    confirmTitle_other: '{{count, number}} पॉइंट रिडीम करें?',
    confirmMessage: 'पॉइंट अभी वॉलेट से कट जाएँगे। आपकी रैंक नहीं बदलेगी।',
    confirm: 'क्लेम भेजें',
    openClaims_one: '{{count, number}} क्लेम बाकी',
    openClaims_other: '{{count, number}} क्लेम बाकी',
    awaitingPayment_one: '{{count, number}} पॉइंट का पेमेंट होना है',
    awaitingPayment_other: '{{count, number}} पॉइंट का पेमेंट होना है',
    belowMinimumTitle: 'अभी पॉइंट कम हैं',
    belowMinimumMessage_one: 'वॉलेट में {{count, number}} पॉइंट होने पर आप रिडीम कर सकेंगे।',
    belowMinimumMessage_other: 'वॉलेट में {{count, number}} पॉइंट होने पर आप रिडीम कर सकेंगे।',
    pointsToMinimum_one: 'रिडीम के लिए {{count, number}} पॉइंट और चाहिए',
    pointsToMinimum_other: 'रिडीम के लिए {{count, number}} पॉइंट और चाहिए',
    pointsToAmount_one: '{{amount}} पाने के लिए {{count, number}} पॉइंट और चाहिए',
    pointsToAmount_other: '{{amount}} पाने के लिए {{count, number}} पॉइंट और चाहिए',
    progress: '{{minRedeem, number}} में से {{balance, number}} पॉइंट',
    sent: {
        title: 'क्लेम भेज दिया',
        message_one: 'इस क्लेम के लिए {{count, number}} पॉइंट रोका गया है। पेमेंट होने पर आपको सूचना मिलेगी।',
        message_other: 'इस क्लेम के लिए {{count, number}} पॉइंट रोके गए हैं। पेमेंट होने पर आपको सूचना मिलेगी।'
    },
    failures: {
        unconfirmed: {
            title: 'अभी पक्का नहीं हुआ',
            message:
                'जवाब नहीं आया, इसलिए पता नहीं कि {{points}} का क्लेम पहुँचा या नहीं। जानने के लिए फिर कोशिश करें। पॉइंट दो बार नहीं कटेंगे।'
        },
        offline: {
            title: 'आप ऑफ़लाइन हैं',
            message: '{{points}} का क्लेम नहीं भेजा गया और कोई पॉइंट नहीं कटा। इंटरनेट आने पर फिर कोशिश करें।'
        },
        refused: { title: 'क्लेम नहीं हो पाया', message: '{{cause}} कोई पॉइंट नहीं कटा।' }
    },
    minimumRaised: 'डिस्ट्रीब्यूटर ने रिडीम की कम से कम सीमा बढ़ा दी है।',
    myClaims: 'मेरे क्लेम',
    checkClaims: 'मेरे क्लेम देखें',
    backToAmount: 'रिडीम पर वापस जाएँ'
};
