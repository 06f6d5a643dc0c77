import type * as en from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof en.auth> = {
    tagline: 'हर असली पार्ट पर कमाई',
    signIn: 'साइन इन करें',
    newMechanic: 'नए मैकेनिक हैं?',
    register: 'रजिस्टर करें',
    forgotPin: 'पिन भूल गए?',
    forgotPinMessage: 'अपने डिस्ट्रीब्यूटर से नया पिन बनवाएँ। आपके पॉइंट वॉलेट में ही रहेंगे।',
    forgotPinAdmin: 'अगर आप डिस्ट्रीब्यूटर हैं, तो आपका Pinion सर्वर चलाने वाला आपका पिन बदल सकता है।',
    signOutReason: {
        revoked: 'आपका पिन बदला है या साइन इन का समय खत्म हो गया है। दोबारा साइन इन करें।',
        accountDeleted: 'आपका अकाउंट हटा दिया गया है।'
    },
    mechanic: {
        title: 'मैकेनिक के तौर पर जुड़ें',
        message: 'जो पार्ट लगाएँ, उसे स्कैन करें और पॉइंट कमाएँ।',
        mobileHint: 'इसी नंबर से आप साइन इन करेंगे।',
        shopName: 'दुकान का नाम',
        submit: 'रजिस्टर करें'
    },
    admin: {
        title: 'अपनी डिस्ट्रीब्यूटरशिप शुरू करें',
        message: 'इस पहले अकाउंट से लेबल छपेंगे, मैकेनिक मंज़ूर होंगे और क्लेम का पेमेंट होगा।',
        mobileHint: 'इसी नंबर से आप साइन इन करेंगे। यह मैकेनिकों को नहीं दिखता।',
        shopName: 'फ़र्म का नाम',
        submit: 'अकाउंट बनाएँ'
    },
    referralCode: 'रेफ़रल कोड (ज़रूरी नहीं)',
    choosePin: '6 अंकों का पिन चुनें',
    repeatPin: 'वही पिन दोबारा डालें',
    awaitingTitle: 'मंज़ूरी का इंतज़ार',
    awaitingMessage: 'डिस्ट्रीब्यूटर हर नए मैकेनिक की जाँच करते हैं। आप ऐप बंद करके बाद में साइन इन कर सकते हैं।',
    steps: {
        registered: 'रजिस्ट्रेशन भेज दिया',
        review: 'डिस्ट्रीब्यूटर की मंज़ूरी',
        reviewDetail: 'पहले उनकी कॉल आ सकती है',
        earn: 'पार्ट स्कैन करें और कमाएँ'
    },
    checkAgain: 'फिर से देखें',
    stillPending: 'अभी मंज़ूरी नहीं मिली। {{time}} पर देखा गया।',
    backToSignIn: 'साइन इन पर वापस',
    rejectedHeading: 'मंज़ूरी नहीं मिली',
    rejectedMessage: 'अगर यह गलती है तो डिस्ट्रीब्यूटर से बात करें। वे अब भी मंज़ूरी दे सकते हैं।',
    rejectedTitle: 'आपका रजिस्ट्रेशन नामंज़ूर हुआ'
};
