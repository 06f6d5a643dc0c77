import type * as en from '../en/scan';
import type { Translation } from '../translation';

export const scan: Translation<typeof en.scan> = {
    title: 'पार्ट स्कैन करें',
    hint: 'कैमरा लेबल के QR कोड पर रखें',
    submitCode: 'पॉइंट लें',
    guessingLimit: 'दस गलत कोड के बाद लिखना एक दिन तक बंद रहता है।',
    earnedPoints_one: '+{{count, number}} पॉइंट',
    earnedPoints_other: '+{{count, number}} पॉइंट',
    announcement_one: '{{partName}} पर {{count, number}} पॉइंट मिला। नया बैलेंस: {{balance, number}}।',
    announcement_other: '{{partName}} पर {{count, number}} पॉइंट मिले। नया बैलेंस: {{balance, number}}।',
    genuinePart: 'असली पार्ट',
    newBalance: 'नया बैलेंस',
    countdown: '{{remainingSeconds}} सेकंड में होम पर वापस',
    scanAnother: 'दूसरा स्कैन करें',
    failures: {
        already_claimed: {
            title: 'पहले ही स्कैन हो चुका है',
            message: 'यह लेबल {{date}} को किसी और ने स्कैन किया था। डिब्बा सीलबंद था तो डिस्ट्रीब्यूटर को बताएँ।'
        },
        already_yours: {
            title: 'यह पहले से आपका है',
            message: 'इस लेबल के पॉइंट आपको {{date}} को {{time}} पर मिल चुके हैं। हर लेबल एक ही बार चलता है।'
        },
        unknown: {
            title: 'अनजान कोड',
            message: 'यह लेबल आपके डिस्ट्रीब्यूटर का नहीं है, इसलिए इस पर पॉइंट नहीं हैं। उनसे पार्ट की जाँच कराएँ।'
        },
        foreign: {
            title: 'अनजान कोड',
            message: 'यह QR कोड Pinion का लेबल नहीं है। कैमरा डिस्ट्रीब्यूटर के स्टिकर के पास लाएँ और दूसरे कोड ढक दें।'
        },
        voided: {
            title: 'कोड रद्द हो चुका है',
            message: 'डिस्ट्रीब्यूटर ने यह लेबल रद्द कर दिया है, इसलिए इस पर पॉइंट नहीं हैं। उनसे इस पार्ट के बारे में पूछें।'
        },
        short_code_blocked: { title: 'कोड लिखना अभी बंद है', message: '{{cause}}' },
        offline: {
            title: 'आप ऑफ़लाइन हैं',
            message: 'यह स्कैन न भेजा गया, न सेव हुआ। लेबल सँभालकर रखें और इंटरनेट आने पर फिर कोशिश करें।'
        },
        unconfirmed: {
            title: 'अभी पक्का नहीं हुआ',
            message:
                'जवाब नहीं आया, इसलिए पता नहीं कि यह स्कैन गिना गया या नहीं। जानने के लिए फिर कोशिश करें। यह दो बार नहीं गिना जाएगा।'
        },
        other: { title: 'स्कैन नहीं गिना गया', message: '{{cause}} लेबल सँभालकर रखें।' }
    }
};
