package httpapi

import (
	"punnet/server/internal/footprint"
	"punnet/server/internal/httpapi/generated"
)

// toNullable returns nil for the zero value, which encodes as null.
func toNullable[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

func toAPIImpacts(impacts []footprint.Impact) []generated.Impact {
	return mapSlice(impacts, func(impact footprint.Impact) generated.Impact {
		return generated.Impact{Category: generated.ImpactCategory(impact.Category), Share: impact.Share, Note: impact.Note}
	})
}
