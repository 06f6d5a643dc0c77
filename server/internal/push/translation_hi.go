package push

import "pinion/internal/model"

var hindiTranslation = translation{
	pointUnitSingular: "पॉइंट",
	pointUnitPlural:   "पॉइंट",
	templates: map[model.NotificationType]messageTemplate{
		model.NotificationRegistrationSubmitted: {
			title: "नया रजिस्ट्रेशन",
			body:  "{name} को आपकी मंज़ूरी का इंतज़ार है।",
		},
		model.NotificationRegistrationApproved: {
			title: "अकाउंट मंज़ूर हुआ",
			body:  "Pinion में आपका स्वागत है। पार्ट स्कैन करें और पॉइंट कमाएँ।",
		},
		model.NotificationRegistrationRejected: {
			title: "रजिस्ट्रेशन नामंज़ूर हुआ",
			body:  "डिस्ट्रीब्यूटर ने आपका रजिस्ट्रेशन मंज़ूर नहीं किया।",
		},
		model.NotificationAccountSuspended: {
			title: "अकाउंट सस्पेंड हुआ",
			body:  "अभी आप स्कैन या रिडीम नहीं कर सकते। डिस्ट्रीब्यूटर से बात करें।",
		},
		model.NotificationAccountReactivated: {
			title: "अकाउंट फिर चालू हुआ",
			body:  "अब आप फिर से स्कैन और रिडीम कर सकते हैं।",
		},
		model.NotificationPINReset: {
			title: "पिन रीसेट हुआ",
			body:  "आपके अकाउंट का नया पिन सेट किया गया है।",
		},
		model.NotificationSignInLocked: {
			title: "साइन इन लॉक हुआ",
			body:  "कई बार गलत पिन डाला गया। अगर यह आपने नहीं किया, तो अपना पिन बदलें।",
		},
		model.NotificationClaimCreated: {
			title: "नया क्लेम",
			body:  "{name} ने {points} का क्लेम किया है।",
		},
		model.NotificationClaimPaid: {
			title: "क्लेम का पेमेंट हुआ",
			body:  "आपके {points} के क्लेम का पेमेंट हो गया है।",
		},
		model.NotificationClaimRejected: {
			title: "क्लेम नामंज़ूर हुआ",
			body:  "{points} आपके वॉलेट में वापस आ गए हैं।",
		},
		model.NotificationReferralBonus: {
			title: "रेफ़रल बोनस",
			body:  "{name} ने पहला स्कैन किया। आपको {points} मिले।",
		},
		model.NotificationPointsAdjusted: {
			title: "बैलेंस बदला गया",
			body:  "डिस्ट्रीब्यूटर ने आपके बैलेंस में {signedPoints} का बदलाव किया।",
		},
		model.NotificationFraudAlertRaised: {
			title: "फ़्रॉड अलर्ट",
			body:  "{name} के स्कैन की जाँच करें।",
		},
	},
}
