import type * as en from '../en/leaderboard';
import type { Translation } from '../translation';

export const leaderboard: Translation<typeof en.leaderboard> = {
    periods: { month: 'इस महीने', all: 'अब तक' },
    you: 'आप',
    leading: 'आप सबसे आगे हैं',
    pointsToNextRank_one: '#{{rank, number}} के लिए {{count, number}} पॉइंट और',
    pointsToNextRank_other: '#{{rank, number}} के लिए {{count, number}} पॉइंट और',
    unranked: 'रैंक पाने के लिए पार्ट स्कैन करें',
    suspended: 'सस्पेंड रहने तक रैंक नहीं',
    rules: 'सबसे ज़्यादा पॉइंट कमाने वाले 50 मैकेनिक। बराबरी पर पहले पहुँचने वाला आगे रहता है। रिडीम करने से रैंक नहीं घटती।',
    emptyTitle: { month: 'इस महीने अभी कोई पॉइंट नहीं', all: 'अभी कोई पॉइंट नहीं' },
    emptyMessage: 'जो सबसे पहले पार्ट स्कैन करेगा, वही नंबर एक बनेगा।'
};
