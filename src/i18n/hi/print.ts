import type * as en from '../en/print';
import type { Translation } from '../translation';

export const print: Translation<typeof en.print> = {
    title: 'लेबल प्रिंट करें',
    paperWidth: '{{widthMm}} mm',
    previewDescription: 'लेबल {{labelIndex}} का प्रीव्यू, कोड {{shortCode}}',
    emptyTitle: 'प्रिंट करने को कुछ नहीं',
    emptyMessage: 'इस बैच के सभी कोड स्कैन या रद्द हो चुके हैं।',
    printer: {
        none: 'अभी कोई प्रिंटर नहीं',
        noneHint: 'अपना ब्लूटूथ प्रिंटर चालू करें',
        connected: 'जुड़ा है',
        connecting: 'जुड़ रहा है…',
        notConnected: 'जुड़ा नहीं है',
        choose: 'प्रिंटर चुनें',
        searching: 'प्रिंटर खोज रहे हैं…',
        searchAgain: 'फिर खोजें',
        printers: 'प्रिंटर',
        otherDevices: 'आसपास के दूसरे डिवाइस',
        noneFoundTitle: 'कोई प्रिंटर नहीं मिला',
        noneFoundMessage:
            'प्रिंटर चालू करें, पास रखें और दूसरे फ़ोन से हटा दें। उसमें Bluetooth Low Energy (BLE) होना ज़रूरी है: सिर्फ़ Classic Bluetooth वाले प्रिंटर यहाँ नहीं दिखते।'
    },
    status: {
        starting: 'तैयारी',
        printing: 'प्रिंट जारी',
        stopping: 'रुक रहा है',
        paused: 'रोका गया',
        stopped: 'रुक गया',
        finished: 'पूरा हुआ'
    },
    progress: {
        printed: '{{totalCount, number}} में से {{completedCount, number}} प्रिंट',
        reprinted: '{{totalCount, number}} में से {{completedCount, number}} दोबारा प्रिंट',
        currentLabel: 'लेबल {{labelIndex}}',
        underOneMinute: 'एक मिनट से कम बाकी',
        minutesLeft: 'लगभग {{minutes}} मिनट बाकी',
        hoursLeft: 'लगभग {{hours}} घं. {{minutes}} मिनट बाकी',
        skipsCodes: 'स्कैन या रद्द हो चुके कोड प्रिंट नहीं होंगे।',
        saved: 'अब तक की गिनती सेव है।',
        interrupted: 'प्रिंट बीच में रुक गया था',
        offlineTitle: 'आगे के लेबल लोड नहीं हुए',
        offlineMessage: 'अपना इंटरनेट कनेक्शन देखें। अब तक की गिनती इस फ़ोन में सेव है।',
        discardLabel: 'लेबल {{labelIndex}} थोड़ा भी निकले तो उसे फेंक दें। वह दोबारा प्रिंट होगा।',
        watchPaper: 'यह प्रिंटर रोल खत्म होने की सूचना नहीं देता। कागज़ खत्म होने से पहले प्रिंट रोकें।',
        checkLastLabel: 'यह प्रिंटर नहीं बताता कि क्या प्रिंट हुआ। आखिरी सही लेबल #{{labelIndex}} न हो तो “दूसरा लेबल चुनें” दबाएँ।',
        checkLastReprint: 'यह प्रिंटर नहीं बताता कि क्या प्रिंट हुआ। देख लें कि लेबल #{{labelIndex}} तक निकले हैं।'
    },
    actions: {
        start_one: '{{count, number}} लेबल प्रिंट करें',
        start_other: '{{count, number}} लेबल प्रिंट करें',
        resume: 'लेबल {{labelIndex}} से जारी रखें',
        pause: 'रोकें',
        cancelPrinting: 'प्रिंट बंद करें',
        cancelReprint: 'दोबारा प्रिंट बंद करें',
        openBluetoothSettings: 'ब्लूटूथ सेटिंग खोलें',
        openLocationSettings: 'लोकेशन सेटिंग खोलें'
    },
    problems: {
        bluetooth_off: { title: 'ब्लूटूथ बंद है', message: 'प्रिंटर से जुड़ने के लिए इसे चालू करें, फिर कोशिश करें।' },
        bluetooth_unsupported: {
            title: 'इस फ़ोन से प्रिंट नहीं होगा',
            message: 'प्रिंट के लिए फ़ोन में Bluetooth Low Energy चाहिए। किसी दूसरे फ़ोन पर साइन इन करें।'
        },
        permission_denied: {
            title: 'ब्लूटूथ की इजाज़त दें',
            message:
                'Pinion को यह सिर्फ़ प्रिंटर से जुड़ने के लिए चाहिए। सेटिंग में इसका नाम ब्लूटूथ या आस-पास के डिवाइस है, और पुराने फ़ोन में लोकेशन।'
        },
        location_off: {
            title: 'लोकेशन बंद है',
            message: 'यह फ़ोन लोकेशन चालू होने पर ही प्रिंटर खोजता है। Pinion आपकी लोकेशन कभी नहीं देखता।'
        },
        scan_failed: { title: 'खोज शुरू नहीं हुई', message: 'ब्लूटूथ बंद करके चालू करें, फिर खोजें।' },
        unsupported_printer: {
            title: 'इस डिवाइस पर प्रिंट नहीं हो सकता',
            message: 'ESC/POS वाला थर्मल रसीद प्रिंटर चुनें। यह उसके डिब्बे या मैनुअल पर लिखा होता है।'
        },
        connection_failed: {
            title: 'प्रिंटर से जुड़ नहीं पाए',
            message: 'देखें कि वह चालू है, पास है और किसी दूसरे फ़ोन से नहीं जुड़ा है।'
        },
        disconnected: { title: 'प्रिंटर से कनेक्शन टूट गया', message: 'उसे चालू करें और पास रखें।' },
        no_response: { title: 'प्रिंटर जवाब नहीं दे रहा', message: 'कागज़ और ढक्कन देखें, फिर उसे बंद करके चालू करें।' },
        paper_out: { title: 'प्रिंटर में कागज़ खत्म है', message: 'नया रोल डालें और ढक्कन बंद करें।' }
    },
    leave: {
        title: 'प्रिंट रोककर बाहर जाएँ?',
        message: 'अभी वाला लेबल पहले पूरा होगा। आप कभी भी अगले लेबल से जारी रख सकते हैं।',
        confirm: 'रोकें और बाहर जाएँ',
        cancel: 'प्रिंट जारी रखें'
    },
    correction: {
        title: 'दूसरा लेबल चुनें',
        message: 'आखिरी लेबल देखें जो ठीक से प्रिंट हुआ। उसका नंबर कोड के पास, # के बाद लिखा है।',
        field: 'आखिरी सही लेबल',
        hint: 'कोई लेबल न निकला हो तो 0 डालें।',
        repeats_one: 'लेबल {{firstLabelIndex}} दोबारा प्रिंट होगा। उसकी पुरानी कॉपी फेंक दें।',
        repeats_other: 'लेबल {{firstLabelIndex}} से {{lastLabelIndex}} दोबारा प्रिंट होंगे। उनकी पुरानी कॉपी फेंक दें।',
        skips_one: 'लेबल {{firstLabelIndex}} प्रिंट हुआ माना जाएगा और नहीं निकलेगा।',
        skips_other: 'लेबल {{firstLabelIndex}} से {{lastLabelIndex}} प्रिंट हुए माने जाएँगे और नहीं निकलेंगे।'
    },
    reprint: {
        title: 'लेबल दोबारा प्रिंट करें',
        hint: 'खराब लेबल बदलने के लिए',
        firstLabel: 'इस लेबल से',
        lastLabel: 'इस लेबल तक',
        reversedRange: 'यह पहले लेबल से कम नहीं हो सकता।',
        warningTitle: 'पुरानी कॉपी फाड़ दें',
        warningMessage:
            'हर कोड पर पॉइंट एक ही बार मिलते हैं। दो पार्ट पर एक ही लेबल हुआ तो दूसरे मैकेनिक को पॉइंट नहीं मिलेंगे और उन पर फ़्रॉड अलर्ट बनेगा।',
        submit: 'दोबारा प्रिंट करें'
    },
    testLabel: {
        title: 'टेस्ट लेबल निकालें',
        hint: 'इसमें असली कोड नहीं होता',
        message: 'कागज़ की चौड़ाई और छपाई जाँच लें। इस लेबल पर पॉइंट नहीं मिलते।',
        print: 'टेस्ट लेबल प्रिंट करें',
        sent: 'टेस्ट लेबल प्रिंटर को भेज दिया'
    },
    fastMode: {
        title: 'फ़ास्ट मोड',
        hint: '3 गुना तक तेज़',
        on: 'चालू',
        off: 'बंद',
        message: 'कुछ प्रिंटर फ़ास्ट मोड में लेबल बिगाड़ देते हैं, इसलिए पहले इस प्रिंटर पर टेस्ट लेबल जाँचें।',
        questionTitle: 'क्या आपका लेबल तस्वीर जैसा है?',
        questionMessage: 'QR कोड बीच में, चौकोर और लगभग 3 सेमी चौड़ा होना चाहिए।',
        approve: 'हाँ, फ़ास्ट मोड चालू करें',
        reject: 'नहीं, बंद रहने दें',
        turnOffTitle: 'फ़ास्ट मोड बंद करें?',
        turnOffMessage: 'सामान्य मोड धीमा है, पर ज़्यादा प्रिंटर पर सही चलता है।',
        turnOff: 'मोड बंद करें'
    }
};
