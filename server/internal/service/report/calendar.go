package report

import (
	"time"

	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/service/settings"
)

// closingDelay is how long after its end a period counts as closed. A transaction takes its timestamp before it
// commits, so an entry of 23:59:59 can appear after midnight. The delay exceeds every request timeout, and any
// plausible difference between the clocks of two instances.
const closingDelay = time.Hour

// DateRange is an inclusive range of dates in the distributor's time zone. A date is held as midnight UTC.
type DateRange struct {
	From time.Time
	To   time.Time
}

func (r DateRange) checkOrder() error {
	if r.To.Before(r.From) {
		return apperror.NewInvalidField("to", api.FieldErrorCodeReversedRange,
			"to %s is before from %s", r.To.Format(time.DateOnly), r.From.Format(time.DateOnly))
	}
	return nil
}

func (r DateRange) countDays() int {
	const secondsPerDay = 24 * 60 * 60
	return int((r.To.Unix()-r.From.Unix())/secondsPerDay) + 1
}

// getPrevious returns the range of equal length that ends the day before r starts.
func (r DateRange) getPrevious() DateRange {
	return DateRange{From: r.From.AddDate(0, 0, -r.countDays()), To: r.From.AddDate(0, 0, -1)}
}

// interval holds the instants from Start up to, but excluding, End. As a query argument, it binds @Start and @End.
type interval struct {
	Start time.Time
	End   time.Time
}

func (i interval) overlaps(other interval) bool {
	return i.Start.Before(other.End) && other.Start.Before(i.End)
}

// calendar converts between dates and instants, at the time of one request.
type calendar struct {
	location    *time.Location
	currentTime time.Time
}

func (s *Service) loadCalendar(db *gorm.DB) (calendar, error) {
	values, err := settings.Load(db)
	if err != nil {
		return calendar{}, err
	}
	return calendar{location: values.Location, currentTime: s.now()}, nil
}

func (c calendar) getToday() time.Time {
	year, month, day := c.currentTime.In(c.location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func (c calendar) getDayStart(date time.Time) time.Time {
	start := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, c.location)
	if start.Day() != date.Day() {
		// Daylight saving time skips this midnight, so the day starts at the transition.
		_, start = start.ZoneBounds()
	}
	return start
}

func (c calendar) getInterval(dates DateRange) interval {
	return interval{Start: c.getDayStart(dates.From), End: c.getDayStart(dates.To.AddDate(0, 0, 1))}
}

// isClosed reports whether period can receive no further ledger entries.
func (c calendar) isClosed(period interval) bool {
	return !c.currentTime.Before(period.End.Add(closingDelay))
}
