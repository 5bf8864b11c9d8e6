package httpapi

// mapSlice converts each element. Its result is never nil, so it encodes as [].
func mapSlice[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

// convertStrings converts between string types, such as a feature's enum and the generated one.
func convertStrings[To, From ~string](values []From) []To {
	return mapSlice(values, func(value From) To { return To(value) })
}

// getValueOrZero dereferences an optional field.
func getValueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}
