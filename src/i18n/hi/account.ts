import type * as en from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof en.account> = {
    accountSection: 'आपका अकाउंट',
    appSection: 'ऐप',
    language: 'भाषा',
    theme: 'थीम',
    themes: { system: 'फ़ोन जैसी', light: 'लाइट', dark: 'डार्क' },
    version: 'Pinion {{version}}',
    signOut: 'साइन आउट करें',
    signOutTitle: 'साइन आउट करें?',
    signOutMessage: 'दोबारा साइन इन करने के लिए मोबाइल नंबर और पिन लगेगा।',
    signOutConfirm: 'हाँ, साइन आउट करें',
    editProfile: 'प्रोफ़ाइल बदलें',
    profileSaved: 'प्रोफ़ाइल सेव हो गई',
    mobileNote: 'आप {{mobile}} से साइन इन करते हैं। यह नंबर बदलवाना हो तो डिस्ट्रीब्यूटर से कहें।',
    changePin: 'पिन बदलें',
    currentPin: 'अभी वाला पिन',
    newPin: 'नया पिन',
    repeatNewPin: 'नया पिन दोबारा डालें',
    saveNewPin: 'नया पिन सेव करें',
    changePinNote: 'यह अकाउंट किसी और फ़ोन में खुला होगा तो वहाँ से साइन आउट हो जाएगा।',
    pinChanged: 'पिन बदल गया',
    confirmWithPin: 'अपना Pinion पिन डालकर पक्का करें',
    upi: {
        title: 'UPI आईडी',
        introduction: 'नए क्लेम का पेमेंट इस आईडी पर आएगा। पहले किए गए क्लेम नहीं बदलेंगे।',
        label: 'आपकी UPI आईडी',
        hint: 'डिस्ट्रीब्यूटर से खुद पैसे लेने हों तो खाली छोड़ दें।',
        invalid: 'UPI आईडी name@bank जैसी होती है। इसे अपने पेमेंट ऐप से कॉपी करें।',
        pinWarning: 'यहाँ अपने बैंक का UPI पिन कभी न डालें। पैसे पाने के लिए उसकी ज़रूरत नहीं होती।',
        saved: 'UPI आईडी सेव हो गई',
        removed: 'अब आप पैसे डिस्ट्रीब्यूटर से खुद लेंगे'
    },
    deletion: {
        title: 'अकाउंट हटाएँ',
        forfeit_one: 'आपका {{count, number}} पॉइंट चला जाएगा',
        forfeit_other: 'आपके {{count, number}} पॉइंट चले जाएँगे',
        forfeitWithValue_one: 'आपका {{count, number}} पॉइंट ({{amount}}) चला जाएगा',
        forfeitWithValue_other: 'आपके {{count, number}} पॉइंट ({{amount}}) चले जाएँगे',
        erased: 'आपका नाम, मोबाइल नंबर, दुकान, शहर और UPI आईडी मिट जाएँगे और रैंक खत्म हो जाएगी। इसे वापस नहीं लाया जा सकता।',
        keptTitle: 'डिस्ट्रीब्यूटर के पास क्या रहेगा',
        kept: 'आपके स्कैन और पेमेंट, बिना नाम के, और आपके मोबाइल नंबर से बना एक गुप्त कोड। यह नंबर दोबारा जुड़ा तो इस पर दूसरा रेफ़रल बोनस नहीं मिलेगा और पुराना सस्पेंशन दिखेगा।',
        submit: 'मेरा अकाउंट हटाएँ',
        openClaims_one: 'आपका एक क्लेम बाकी है',
        openClaims_other: 'आपके {{count, number}} क्लेम बाकी हैं',
        openClaimsMessage: 'डिस्ट्रीब्यूटर हर क्लेम का पेमेंट कर दें या उसे नामंज़ूर कर दें, उसके बाद आप अकाउंट हटा सकेंगे।',
        seeClaims: 'मेरे क्लेम देखें'
    }
};
