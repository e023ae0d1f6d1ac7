package recordsync

import "sync"

// Subscription receives the events of one user.
type Subscription struct {
	// Changed holds at most one signal, so a slow subscriber never blocks a push.
	Changed chan struct{}
	// Revoked is closed when the account is deleted.
	Revoked chan struct{}
	userID  string
}

// Notifier delivers events to the subscriptions of each user. It is safe for concurrent use.
type Notifier struct {
	mutex               sync.Mutex
	subscriptionsByUser map[string]map[*Subscription]struct{}
}

// NewNotifier returns a Notifier without subscriptions.
func NewNotifier() *Notifier {
	return &Notifier{subscriptionsByUser: map[string]map[*Subscription]struct{}{}}
}

// Subscribe starts a subscription, which the caller must pass to Unsubscribe.
func (notifier *Notifier) Subscribe(userID string) *Subscription {
	notifier.mutex.Lock()
	defer notifier.mutex.Unlock()
	subscription := &Subscription{Changed: make(chan struct{}, 1), Revoked: make(chan struct{}), userID: userID}
	if notifier.subscriptionsByUser[userID] == nil {
		notifier.subscriptionsByUser[userID] = map[*Subscription]struct{}{}
	}
	notifier.subscriptionsByUser[userID][subscription] = struct{}{}
	return subscription
}

// Unsubscribe ends a subscription.
func (notifier *Notifier) Unsubscribe(subscription *Subscription) {
	notifier.mutex.Lock()
	defer notifier.mutex.Unlock()
	subscriptions := notifier.subscriptionsByUser[subscription.userID]
	delete(subscriptions, subscription)
	if len(subscriptions) == 0 {
		delete(notifier.subscriptionsByUser, subscription.userID)
	}
}

// NotifyChange signals Changed on every subscription of the user.
func (notifier *Notifier) NotifyChange(userID string) {
	notifier.mutex.Lock()
	defer notifier.mutex.Unlock()
	for subscription := range notifier.subscriptionsByUser[userID] {
		select {
		case subscription.Changed <- struct{}{}:
		default:
		}
	}
}

// RevokeSubscriptions closes Revoked on every subscription of the user.
func (notifier *Notifier) RevokeSubscriptions(userID string) {
	notifier.mutex.Lock()
	defer notifier.mutex.Unlock()
	for subscription := range notifier.subscriptionsByUser[userID] {
		close(subscription.Revoked)
	}
	delete(notifier.subscriptionsByUser, userID)
}
