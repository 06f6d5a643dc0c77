import type * as en from '../en/verify';
import type { Translation } from '../translation';

export const verify: Translation<typeof en.verify> = {
    title: 'पार्ट जाँचें',
    hint: 'कैमरा QR लेबल या बारकोड पर रखें',
    submit: 'जाँचें',
    another: 'दूसरा पार्ट जाँचें',
    failed: 'जाँच नहीं हो पाई',
    laterAttempts: 'बाद की कोशिशें',
    none: 'कोई नहीं',
    attemptCount_one: 'एक बार कोशिश की',
    attemptCount_other: '{{count, number}} बार कोशिश की',
    genuine: { title: 'असली' },
    contested: {
        title: 'कॉपी हो सकता है',
        message: 'कोड असली है, पर बाद में किसी और ने भी इसे क्लेम करने की कोशिश की।'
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
            subtitle: 'आपने लिखा {{shortCode}}',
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
