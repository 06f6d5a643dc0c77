import type * as en from '../en/refer';
import type { Translation } from '../translation';

export const refer: Translation<typeof en.refer> = {
    title: 'मैकेनिक को रेफ़र करें',
    headline_one: 'हर नया मैकेनिक जोड़ने पर {{count, number}} पॉइंट कमाएँ',
    headline_other: 'हर नया मैकेनिक जोड़ने पर {{count, number}} पॉइंट कमाएँ',
    headlineWithoutBonus: 'किसी मैकेनिक को Pinion से जोड़ें',
    yourCode: 'आपका रेफ़रल कोड',
    copyCode: 'कोड कॉपी करें',
    share: 'कोड शेयर करें',
    shareFailed: 'शेयर नहीं हो पाया। अपना कोड कॉपी करके खुद भेजें।',
    invite: 'मुझे Pinion ऐप पर {{distributorName}} के हर असली पार्ट पर पॉइंट मिलते हैं। आप भी Pinion इंस्टॉल करें और मेरे रेफ़रल कोड से रजिस्टर करें: {{referralCode}}',
    myDistributor: 'अपने डिस्ट्रीब्यूटर',
    suspended: 'अकाउंट सस्पेंड रहने तक कोई आपके कोड से रजिस्टर नहीं कर सकता।',
    howItWorks: 'बोनस कैसे मिलता है',
    steps: {
        register: 'वे आपके कोड से रजिस्टर करते हैं।',
        approve: 'डिस्ट्रीब्यूटर उन्हें मंज़ूरी देते हैं।',
        earn: 'उनके पहले स्कैन पर आपको {{points}} मिलते हैं।'
    },
    referrals: 'आपके जोड़े मैकेनिक',
    totals: { referredCount: 'रजिस्टर हुए', bonusPaidCount: 'बोनस मिले', totalBonusPoints: 'पॉइंट कमाए' },
    progress: {
        awaiting_approval: 'मंज़ूरी बाकी है',
        awaiting_first_scan: 'पहला स्कैन बाकी है',
        bonus_paid: 'बोनस मिल गया',
        not_eligible: 'इन पर बोनस नहीं मिलेगा'
    },
    emptyTitle: 'अभी कोई नहीं जुड़ा',
    emptyMessage: 'आपके कोड से रजिस्टर करने वाले मैकेनिक यहाँ दिखेंगे।'
};
