package notification

import (
	"github.com/google/uuid"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/realtime"
)

// Outbox collects what one RunTransaction call announces. Each Notify method also publishes every topic that its cause
// changes, for the mechanic and for the admin.
type Outbox struct {
	notifications []*model.Notification
	events        []realtime.Event
}

// NotifyRegistrationSubmitted tells the admin that mechanic awaits approval.
func (o *Outbox) NotifyRegistrationSubmitted(mechanic model.User) {
	notification := model.Notification{Type: model.NotificationRegistrationSubmitted, MechanicID: &mechanic.ID}
	o.notifyAdmin(notification, api.TopicMechanics)
	o.publishToReferrer(mechanic)
}

// NotifyRegistrationApproved tells mechanic that the account is active.
func (o *Outbox) NotifyRegistrationApproved(mechanic model.User) {
	o.notifyStatusChange(mechanic.ID, model.Notification{Type: model.NotificationRegistrationApproved})
	o.publishToReferrer(mechanic)
}

// NotifyRegistrationRejected sends mechanic.RejectReason to mechanic, by push only.
func (o *Outbox) NotifyRegistrationRejected(mechanic model.User) {
	notification := model.Notification{Type: model.NotificationRegistrationRejected, Note: mechanic.RejectReason}
	o.notifyStatusChange(mechanic.ID, notification)
	o.publishToReferrer(mechanic)
}

// NotifyAccountSuspended tells the mechanic of the suspension.
func (o *Outbox) NotifyAccountSuspended(mechanicID uuid.UUID) {
	o.notifyStatusChange(mechanicID, model.Notification{Type: model.NotificationAccountSuspended})
}

// NotifyAccountReactivated tells the mechanic that the suspension has ended.
func (o *Outbox) NotifyAccountReactivated(mechanicID uuid.UUID) {
	o.notifyStatusChange(mechanicID, model.Notification{Type: model.NotificationAccountReactivated})
}

// NotifyPINReset tells the user that someone else set a new PIN.
func (o *Outbox) NotifyPINReset(userID uuid.UUID) {
	o.notifyUser(userID, model.Notification{Type: model.NotificationPINReset})
}

// NotifySignInLocked tells the user that wrong PINs have locked sign-in.
func (o *Outbox) NotifySignInLocked(userID uuid.UUID) {
	o.notifyUser(userID, model.Notification{Type: model.NotificationSignInLocked})
}

// NotifyClaimCreated tells the admin that claim is open.
func (o *Outbox) NotifyClaimCreated(claim model.Claim) {
	o.notifyAdmin(model.Notification{
		Type:       model.NotificationClaimCreated,
		MechanicID: &claim.UserID,
		ClaimID:    &claim.ID,
		Points:     &claim.Points,
	}, api.TopicClaims, api.TopicMechanics)
	o.PublishToUser(claim.UserID, api.TopicWallet)
}

// NotifyClaimSettled tells the claimant of the payment or rejection. claim must have its settled Status and Note.
func (o *Outbox) NotifyClaimSettled(claim model.Claim) {
	notificationType := model.NotificationClaimRejected
	if claim.Status == model.ClaimPaid {
		notificationType = model.NotificationClaimPaid
	}
	notification := model.Notification{Type: notificationType, ClaimID: &claim.ID, Points: &claim.Points, Note: claim.Note}
	o.notifyUser(claim.UserID, notification, api.TopicWallet)
	o.PublishToAdmin(api.TopicClaims, api.TopicMechanics)
}

// NotifyReferralBonus tells the referrer of the bonus for the referred mechanic's first scan.
func (o *Outbox) NotifyReferralBonus(referrerID, referredID uuid.UUID, points int) {
	notification := model.Notification{Type: model.NotificationReferralBonus, MechanicID: &referredID, Points: &points}
	o.notifyUser(referrerID, notification, api.TopicWallet, api.TopicReferrals)
}

// NotifyPointsAdjusted tells the mechanic of a credit, or of a debit if points is negative.
func (o *Outbox) NotifyPointsAdjusted(mechanicID uuid.UUID, points int, reason string) {
	notification := model.Notification{Type: model.NotificationPointsAdjusted, Points: &points, Note: &reason}
	o.notifyUser(mechanicID, notification, api.TopicWallet)
	o.PublishToAdmin(api.TopicMechanics)
}

// NotifyFraudAlertRaised tells the admin of a new alert about the mechanic.
func (o *Outbox) NotifyFraudAlertRaised(alertID, mechanicID uuid.UUID) {
	o.notifyAdmin(model.Notification{
		Type:         model.NotificationFraudAlertRaised,
		MechanicID:   &mechanicID,
		FraudAlertID: &alertID,
	}, api.TopicFraudAlerts)
}

// PublishToUser makes the user's open apps refetch topics.
func (o *Outbox) PublishToUser(userID uuid.UUID, topics ...api.Topic) {
	o.events = append(o.events, realtime.Event{Audience: realtime.NewUserAudience(userID), Topics: topics})
}

// PublishToAdmin makes the admin's open apps refetch topics.
func (o *Outbox) PublishToAdmin(topics ...api.Topic) {
	o.events = append(o.events, realtime.Event{Audience: realtime.AudienceAdmin, Topics: topics})
}

// PublishToAll makes every open app refetch topics.
func (o *Outbox) PublishToAll(topics ...api.Topic) {
	o.events = append(o.events, realtime.Event{Audience: realtime.AudienceAll, Topics: topics})
}

// PublishTokenRevocation closes the user's WebSocket connections whose session token is no longer valid.
func (o *Outbox) PublishTokenRevocation(userID uuid.UUID) {
	o.events = append(o.events, realtime.Event{Audience: realtime.NewUserAudience(userID), IsTokenRevocation: true})
}

func (o *Outbox) notifyUser(userID uuid.UUID, notification model.Notification, topics ...api.Topic) {
	notification.UserID = userID
	o.notifications = append(o.notifications, &notification)
	o.PublishToUser(userID, append(topics, api.TopicNotifications)...)
}

// notifyAdmin leaves UserID unset, for storeNotification to resolve.
func (o *Outbox) notifyAdmin(notification model.Notification, topics ...api.Topic) {
	o.notifications = append(o.notifications, &notification)
	o.PublishToAdmin(append(topics, api.TopicNotifications)...)
}

func (o *Outbox) notifyStatusChange(mechanicID uuid.UUID, notification model.Notification) {
	o.notifyUser(mechanicID, notification, api.TopicAccount)
	o.PublishToAdmin(api.TopicMechanics)
}

func (o *Outbox) publishToReferrer(mechanic model.User) {
	if mechanic.ReferredBy != nil {
		o.PublishToUser(*mechanic.ReferredBy, api.TopicReferrals)
	}
}
