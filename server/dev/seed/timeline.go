package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"
)

const (
	openingHour = 9
	closingHour = 20
)

type step struct {
	time time.Time
	run  func(ctx context.Context) error
}

// timeline runs steps in chronological order on a simulated clock.
type timeline struct {
	endTime     time.Time
	currentTime time.Time
	random      *rand.Rand
	steps       []step
}

func (t *timeline) getCurrentTime() time.Time {
	return t.currentTime
}

// addStep ignores a step after endTime. Steps with equal times run in the order of addition.
func (t *timeline) addStep(stepTime time.Time, run func(ctx context.Context) error) {
	if !stepTime.After(t.endTime) {
		t.steps = append(t.steps, step{time: stepTime, run: run})
	}
}

func (t *timeline) runSteps(ctx context.Context) error {
	slices.SortStableFunc(t.steps, func(a, b step) int { return a.time.Compare(b.time) })
	for _, nextStep := range t.steps {
		t.currentTime = nextStep.time
		if err := nextStep.run(ctx); err != nil {
			return fmt.Errorf("run step at %s: %w", nextStep.time.Format(time.RFC3339), err)
		}
	}
	return nil
}

// getTime returns the start of hour on the local date daysAgo days before endTime.
func (t *timeline) getTime(daysAgo, hour int) time.Time {
	year, month, day := t.endTime.Date()
	return time.Date(year, month, day-daysAgo, hour, 0, 0, 0, t.endTime.Location())
}

// pickBusinessTime returns a random time within the business hours of the date daysAgo days before endTime.
func (t *timeline) pickBusinessTime(daysAgo int) time.Time {
	return t.pickTimeBetween(t.getTime(daysAgo, openingHour), t.getTime(daysAgo, closingHour))
}

// pickElapsedTime is pickBusinessTime, except that the result is never after endTime, even before opening.
func (t *timeline) pickElapsedTime(daysAgo int) time.Time {
	if businessTime := t.pickBusinessTime(daysAgo); businessTime.Before(t.endTime) {
		return businessTime
	}
	return t.pickTimeBetween(t.getTime(0, min(openingHour, t.endTime.Hour())), t.endTime)
}

func (t *timeline) pickTimeBetween(start, end time.Time) time.Time {
	return start.Add(time.Duration(t.random.Float64() * float64(end.Sub(start)))).Truncate(time.Second)
}
