import type * as en from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof en.common> = {
    back: 'वापस',
    cancel: 'रहने दें',
    close: 'बंद करें',
    done: 'हो गया',
    save: 'सेव करें',
    change: 'बदलें',
    retry: 'फिर कोशिश करें',
    copy: 'कॉपी करें',
    copied: 'कॉपी हो गया',
    seeAll: 'सब देखें',
    search: 'खोजें',
    closeSearch: 'खोज बंद करें',
    clearSearch: 'खोज हटाएँ',
    openSettings: 'सेटिंग खोलें',
    pickDate: 'तारीख चुनें',
    optional: '{{label}} (ज़रूरी नहीं)',
    notSet: 'सेट नहीं है',
    loading: 'लोड हो रहा है',
    loadFailed: 'लोड नहीं हो पाया',
    noConnection: 'कनेक्शन नहीं है',
    nextPageFailed: 'आगे की लिस्ट लोड नहीं हो पाई।',
    noResultsTitle: 'कुछ नहीं मिला',
    noResultsMessage: '“{{searchQuery}}” से कुछ नहीं मिला। स्पेलिंग जाँचें या कम शब्द लिखें।',
    offline: 'ऑफ़लाइन',
    offlineWithAge: 'ऑफ़लाइन · {{age}} अपडेट हुआ',
    discardTitle: 'लिखा हुआ हटा दें?',
    discardMessage: 'यह अभी सेव नहीं हुआ है।',
    discard: 'हटा दें',
    keepEditing: 'लिखना जारी रखें',
    crashTitle: 'कुछ गड़बड़ हो गई',
    crashMessage: 'सारे पॉइंट सर्वर पर सुरक्षित हैं। आगे बढ़ने के लिए दोबारा शुरू करें।',
    restart: 'दोबारा शुरू करें',
    callDistributor: 'डिस्ट्रीब्यूटर को कॉल करें',
    callFailed: 'कॉल नहीं लगी। नंबर {{phoneNumber}} है।',
    points_one: '{{count, number}} पॉइंट',
    points_other: '{{count, number}} पॉइंट',
    name: 'पूरा नाम',
    mobile: 'मोबाइल नंबर',
    mobilePlaceholder: '10 अंकों का नंबर',
    pin: '6 अंकों का पिन',
    shopName: 'दुकान का नाम',
    city: 'शहर',
    reason: 'वजह',
    deletedAccount: 'हटाया गया अकाउंट'
};

export const tabs: Translation<typeof en.tabs> = {
    home: 'होम',
    history: 'हिस्ट्री',
    leaderboard: 'लीडरबोर्ड',
    profile: 'प्रोफ़ाइल',
    batches: 'बैच',
    mechanics: 'मैकेनिक',
    claims: 'क्लेम',
    more: 'और',
    waitingCount: '{{count, number}} बाकी'
};

export const time: Translation<typeof en.time> = {
    today: 'आज',
    yesterday: 'कल',
    justNow: 'अभी',
    minutesAgo: '{{count}} मिनट पहले',
    hoursAgo_one: '{{count}} घंटा पहले',
    hoursAgo_other: '{{count}} घंटे पहले',
    daysAgo_one: '{{count}} दिन पहले',
    daysAgo_other: '{{count}} दिन पहले'
};
