package push

import "pinion/internal/model"

var englishTranslation = translation{
	pointUnitSingular: "point",
	pointUnitPlural:   "points",
	templates: map[model.NotificationType]messageTemplate{
		model.NotificationRegistrationSubmitted: {
			title: "New registration",
			body:  "{name} is waiting for your approval.",
		},
		model.NotificationRegistrationApproved: {
			title: "Account approved",
			body:  "Welcome to Pinion. Scan a part to earn your first points.",
		},
		model.NotificationRegistrationRejected: {
			title: "Registration not approved",
			body:  "Your distributor did not approve your registration.",
		},
		model.NotificationAccountSuspended: {
			title: "Account suspended",
			body:  "You cannot scan or redeem for now. Talk to your distributor.",
		},
		model.NotificationAccountReactivated: {
			title: "Account active again",
			body:  "You can scan and redeem again.",
		},
		model.NotificationPINReset: {
			title: "PIN reset",
			body:  "A new PIN was set for your account.",
		},
		model.NotificationSignInLocked: {
			title: "Sign-in locked",
			body:  "A wrong PIN was entered too many times. If that was not you, change your PIN.",
		},
		model.NotificationClaimCreated: {
			title: "New claim",
			body:  "{name} wants to redeem {points}.",
		},
		model.NotificationClaimPaid: {
			title: "Claim paid",
			body:  "Your claim for {points} has been paid.",
		},
		model.NotificationClaimRejected: {
			title: "Claim rejected",
			body:  "{points} went back to your wallet.",
		},
		model.NotificationReferralBonus: {
			title: "Referral bonus",
			body:  "{name} made a first scan. You earned {points}.",
		},
		model.NotificationPointsAdjusted: {
			title: "Balance adjusted",
			body:  "Your distributor changed your balance by {signedPoints}.",
		},
		model.NotificationFraudAlertRaised: {
			title: "Fraud alert",
			body:  "A scan by {name} needs your review.",
		},
	},
}
