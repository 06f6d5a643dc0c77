import type * as en from '../en/mechanics';
import type { Translation } from '../translation';

export const mechanics: Translation<typeof en.mechanics> = {
    mechanic: 'मैकेनिक',
    search: 'नाम, मोबाइल, दुकान या शहर',
    status: { pending: 'पेंडिंग', active: 'चालू', rejected: 'नामंज़ूर', suspended: 'सस्पेंड', deleted: 'हटाया गया' },
    sections: { history: 'हिस्ट्री', claims: 'क्लेम', alerts: 'अलर्ट', manage: 'अकाउंट' },
    empty: {
        pending: { title: 'कोई इंतज़ार में नहीं', message: 'ऐप में रजिस्टर करने वाले मैकेनिक आपकी मंज़ूरी के लिए यहाँ दिखेंगे।' },
        active: { title: 'अभी कोई मैकेनिक नहीं', message: 'मैकेनिक को खुद जोड़ें, या उनसे ऐप में रजिस्टर करने को कहें।' },
        rejected: { title: 'कोई नामंज़ूर नहीं', message: 'नामंज़ूर किए गए रजिस्ट्रेशन यहाँ रहते हैं। आप उन्हें बाद में मंज़ूर कर सकते हैं।' },
        suspended: { title: 'कोई सस्पेंड नहीं', message: 'सस्पेंड किए गए मैकेनिक दोबारा चालू होने तक यहाँ रहते हैं।' },
        history: { title: 'अभी कोई स्कैन नहीं', message: 'स्कैन, बोनस और आपके जोड़े या घटाए पॉइंट यहाँ दिखेंगे।' },
        claims: { title: 'अभी कोई क्लेम नहीं', message: 'इस मैकेनिक ने अभी तक पॉइंट रिडीम नहीं किए हैं।' },
        alerts: { title: 'कोई अलर्ट नहीं', message: 'इस मैकेनिक के किसी स्कैन पर फ़्रॉड अलर्ट नहीं आया है।' }
    },
    call: '{{name}} को कॉल करें',
    referredByName: '{{name}} ने रेफ़र किया',
    alertCount_one: '{{count, number}} अलर्ट',
    alertCount_other: '{{count, number}} अलर्ट',
    balance: 'वॉलेट बैलेंस',
    monthPoints: 'इस महीने',
    scanCount: 'कुल स्कैन',
    facts: { status: 'स्टेटस', registered: 'रजिस्टर किया', referrer: 'किसने रेफ़र किया', referralCode: 'रेफ़रल कोड' },
    notice: {
        returning: 'इस नंबर का पुराना अकाउंट हटाया गया था। इस पर दोबारा रेफ़रल बोनस नहीं मिलेगा।',
        earlierSuspensionTitle: 'पहले सस्पेंड हो चुका है',
        earlierSuspension: 'इस नंबर का पुराना अकाउंट {{date}} को सस्पेंड हुआ था और बाद में हटा दिया गया।',
        suspended: 'साइन इन कर सकते हैं, पर स्कैन या रिडीम नहीं।',
        deleted: 'इस मैकेनिक ने अपना अकाउंट हटा दिया है। हिस्ट्री निजी जानकारी के बिना रखी गई है।'
    },
    reasonHint: 'यह मैकेनिक को दिखेगा।',
    approve: 'मंज़ूर करें',
    approved: '{{name}} को मंज़ूरी मिल गई',
    add: {
        title: 'मैकेनिक जोड़ें',
        pinHint: 'यह पिन मैकेनिक को बता दें। वे तुरंत साइन इन कर सकते हैं और बाद में इसे बदल सकते हैं।',
        success: '{{name}} अब साइन इन कर सकते हैं'
    },
    reject: {
        action: 'नामंज़ूर करें',
        title: '{{name}} को नामंज़ूर करें?',
        message: 'वे साइन इन नहीं कर पाएँगे। आप बाद में भी मंज़ूर कर सकते हैं।',
        placeholder: 'जैसे: दुकान का पता नहीं चला',
        submit: 'रजिस्ट्रेशन नामंज़ूर करें',
        success: '{{name}} का रजिस्ट्रेशन नामंज़ूर हुआ'
    },
    suspend: {
        action: 'सस्पेंड करें',
        title: '{{name}} को सस्पेंड करें?',
        message: 'उनके पॉइंट बने रहेंगे, पर दोबारा चालू होने तक वे स्कैन या रिडीम नहीं कर पाएँगे।',
        placeholder: 'जैसे: बिना बिके माल के लेबल स्कैन किए',
        submit: 'मैकेनिक को सस्पेंड करें',
        success: '{{name}} का अकाउंट सस्पेंड हुआ'
    },
    reactivate: {
        action: 'दोबारा चालू करें',
        title: '{{name}} का अकाउंट चालू करें?',
        message: 'वे तुरंत फिर से स्कैन और रिडीम कर पाएँगे। वॉलेट बैलेंस: {{balance}}।',
        submit: 'अकाउंट चालू करें',
        success: '{{name}} का अकाउंट फिर से चालू है'
    },
    resetPin: {
        action: 'पिन रीसेट करें',
        message: '{{name}} हर फ़ोन से साइन आउट हो जाएँगे, और गलत पिन से लगा लॉक खुल जाएगा।',
        newPin: 'नया पिन',
        hint: 'खुद {{mobile}} पर कॉल करके बताएँ, ताकि पिन सही आदमी को मिले।',
        submit: 'नया पिन सेट करें',
        success: '{{name}} नए पिन से साइन इन कर सकते हैं'
    },
    correctMobile: {
        action: 'मोबाइल नंबर ठीक करें',
        message: '{{name}} अब इस नंबर से साइन इन करेंगे। पिन और पॉइंट वही रहेंगे।',
        success: 'मोबाइल नंबर अब {{mobile}} है'
    },
    adjustPoints: {
        action: 'पॉइंट जोड़ें या घटाएँ',
        message: 'सिर्फ़ बैलेंस बदलेगा। महीने के पॉइंट, लगातार महीने और रैंक वही रहेंगे।',
        points: 'पॉइंट',
        currentBalance: 'अभी बैलेंस {{balance, number}} है।',
        balanceChange: 'बैलेंस {{balance, number}} से {{newBalance, number}} हो जाएगा।',
        maxDebit: 'आप ज़्यादा से ज़्यादा {{balance, number}} घटा सकते हैं।',
        credit: { label: 'जोड़ें', placeholder: 'जैसे: पुराना बैलेंस', submit: 'पॉइंट जोड़ें', submitPoints: '{{points}} जोड़ें' },
        debit: {
            label: 'घटाएँ',
            placeholder: 'जैसे: बिना बिके माल के लेबल',
            submit: 'पॉइंट घटाएँ',
            submitPoints: '{{points}} घटाएँ'
        },
        success: 'बैलेंस अब {{balance, number}} है'
    }
};
