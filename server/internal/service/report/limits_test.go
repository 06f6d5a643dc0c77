package report

// SetMaxSheetRowCount lets a test reach the row limit with a few rows.
func (s *Service) SetMaxSheetRowCount(rowCount int) {
	s.maxSheetRowCount = rowCount
}
