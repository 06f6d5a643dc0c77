package testdb

import (
	"sync"
	"time"
)

// StartTime is the creation time of every fixture and the initial time of a Clock: noon in Asia/Kolkata.
var StartTime = time.Date(2026, time.March, 10, 6, 30, 0, 0, time.UTC)

// Clock is a clock that moves only when a test moves it. Pass its Now method to a service.
type Clock struct {
	mutex       sync.Mutex
	currentTime time.Time
}

// NewClock returns a clock at StartTime.
func NewClock() *Clock {
	return &Clock{currentTime: StartTime}
}

// Now returns the clock's time, in UTC.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.currentTime
}

// Set moves the clock to newTime.
func (c *Clock) Set(newTime time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.currentTime = newTime.UTC()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.currentTime = c.currentTime.Add(duration)
}
