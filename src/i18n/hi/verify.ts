import type * as en from '../en/verify';
import type { Translation } from '../translation';

export const verify: Translation<typeof en.verify> = {
    title: 'पार्ट जाँचें',
    hint: 'कैमरा QR लेबल या बारकोड पर रखें',
    submit: 'जाँचें',
    another: 'दूसरा पार्ट जाँचें',
    failed: 'जाँच नहीं हो पाई',
    status: 'स्टेटस',
    laterAttempts: 'बाद की कोशिशें',
    none: 'कोई नहीं',
    mechanicCount_one: '{{count, number}} मैकेनिक',
    mechanicCount_other: '{{count, number}} मैकेनिक',
    genuine: { title: 'असली' },
    contested: {
        title: 'असली, पर दोबारा स्कैन हुआ',
        message: 'बाद में दूसरों ने भी यह कोड क्लेम करना चाहा, इसलिए यह लेबल कॉपी हो सकता है।'
    },
    voided: {
        title: 'रद्द लेबल',
        message: 'यह कोड आपने बनाया था, फिर रद्द कर दिया। पूछें कि पार्ट कहाँ से आया।'
    },
    notRecognised: {
        title: 'पहचान में नहीं आया',
        qr: {
            subtitle: 'यह आपका कोड नहीं है।',
            message: 'पार्ट नकली हो सकता है, या यह कंपनी का अपना QR कोड हो सकता है। डिब्बे पर अपना लेबल ढूँढें।'
        },
        shortCode: {
            subtitle: 'किसी लेबल का कोड {{shortCode}} नहीं है।',
            message: 'इसे लेबल से मिलाएँ। अगर हर अक्षर सही है, तो लेबल आपका नहीं है।'
        }
    },
    knownPart: {
        title: 'पार्ट मिला: {{name}}',
        message: 'बारकोड कॉपी हो सकता है, इसलिए इससे पार्ट असली साबित नहीं होता। उसके लिए अपना QR लेबल स्कैन करें।',
        open: 'पार्ट खोलें'
    },
    unknownBarcode: {
        title: 'अनजान बारकोड',
        message: 'यह बारकोड आपके किसी पार्ट का नहीं है।',
        add: 'नया पार्ट जोड़ें'
    }
};
