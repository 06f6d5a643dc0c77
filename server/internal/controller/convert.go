package controller

import (
	"pinion/internal/api"
	"pinion/internal/model"
)

// dereference returns the zero value for nil.
func dereference[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// convertOptional returns nil for nil.
func convertOptional[T, U any](value *T, convert func(T) U) *U {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

func convertMechanicSummary(mechanic model.User) api.MechanicSummary {
	return api.MechanicSummary{
		ID:       mechanic.ID,
		Name:     mechanic.Name,
		Status:   api.UserStatus(mechanic.Status),
		ShopName: mechanic.ShopName,
		City:     mechanic.City,
	}
}
