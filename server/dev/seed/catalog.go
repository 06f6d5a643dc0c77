package seed

import (
	"context"
	"slices"
	"time"

	"pinion/internal/model"
	"pinion/internal/service/catalog"
)

const (
	codesPerSalesWeight = 50
	// restockThreshold is the number of unclaimed codes of a part at which its next batch is printed.
	restockThreshold = 10
)

// stockItem is a part with its printed, unclaimed codes, oldest first.
type stockItem struct {
	demoPart
	part  model.Part
	codes []model.Code
}

// scheduleCatalog creates the parts, and one batch in each state that restocking does not produce.
func (s *seeder) scheduleCatalog() {
	items := make([]*stockItem, len(demoParts))
	for index, part := range demoParts {
		item := &stockItem{demoPart: part}
		items[index] = item
		for range part.salesWeight {
			s.inventory = append(s.inventory, item)
		}
		creationTime := s.getTime(historyDayCount, openingHour).Add(time.Duration(index) * time.Minute)
		s.addStep(creationTime, func(ctx context.Context) error { return s.createPart(ctx, item) })
	}

	s.addStep(s.pickBusinessTime(20), func(ctx context.Context) error { return s.createVoidedBatch(ctx, items[5]) })
	s.addStep(s.pickBusinessTime(2), func(ctx context.Context) error { return s.createPartlyPrintedBatch(ctx, items[0]) })
	s.addStep(s.pickBusinessTime(1), func(ctx context.Context) error {
		_, err := s.createBatch(ctx, items[4], catalog.BatchInput{Name: "Clutch plates, new stock", Quantity: 10}, 0)
		return err
	})
}

func (s *seeder) createPart(ctx context.Context, item *stockItem) (err error) {
	input := catalog.PartInput{Name: item.name, SKU: item.sku, Barcode: item.barcode}
	if item.part, err = s.services.Catalog.CreatePart(ctx, input); err != nil || item.salesWeight == 0 {
		return err
	}
	return s.restockItem(ctx, item)
}

func (s *seeder) createVoidedBatch(ctx context.Context, item *stockItem) error {
	codes, err := s.createBatch(ctx, item, catalog.BatchInput{Name: "Carton lost in transit", Quantity: 40}, 40)
	if err != nil {
		return err
	}
	_, err = s.services.Catalog.VoidBatch(ctx, codes[0].BatchID)
	return err
}

func (s *seeder) createPartlyPrintedBatch(ctx context.Context, item *stockItem) error {
	const printedCount = 80
	input := catalog.BatchInput{Name: "Brake pads, Pune dealers", Quantity: 120}
	codes, err := s.createBatch(ctx, item, input, printedCount)
	if err != nil {
		return err
	}
	item.codes = slices.Concat(codes[1:printedCount], item.codes)
	_, err = s.services.Catalog.VoidCode(ctx, codes[0].ID)
	return err
}

// createBatch completes input from item, and returns the new codes in label order.
func (s *seeder) createBatch(
	ctx context.Context, item *stockItem, input catalog.BatchInput, printedCount int,
) ([]model.Code, error) {
	input.PartID, input.PointsEach = item.part.ID, item.pointsEach
	batch, err := s.services.Catalog.CreateBatch(ctx, input)
	if err != nil {
		return nil, err
	}
	if _, err := s.services.Catalog.SavePrintProgress(ctx, batch.ID, printedCount, false); err != nil {
		return nil, err
	}
	var codes []model.Code
	err = s.db.WithContext(ctx).Order("label_index").Find(&codes, "batch_id = ?", batch.ID).Error
	return codes, err
}

func (s *seeder) restockItem(ctx context.Context, item *stockItem) error {
	quantity := item.salesWeight * codesPerSalesWeight
	codes, err := s.createBatch(ctx, item, catalog.BatchInput{Quantity: quantity}, quantity)
	item.codes = append(item.codes, codes...)
	return err
}

// takeCode removes and returns the oldest unclaimed code of a random part.
func (s *seeder) takeCode(ctx context.Context) (model.Code, error) {
	item := s.inventory[s.random.IntN(len(s.inventory))]
	if len(item.codes) <= restockThreshold {
		if err := s.restockItem(ctx, item); err != nil {
			return model.Code{}, err
		}
	}
	code := item.codes[0]
	item.codes = item.codes[1:]
	return code, nil
}
