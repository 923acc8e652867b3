package api

// mapSlice never returns nil, so an empty list is [] in JSON.
func mapSlice[Input, Output any](inputs []Input, convert func(Input) Output) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = convert(input)
	}
	return outputs
}

func getValueOrZero[Value any](optional *Value) (value Value) {
	if optional != nil {
		value = *optional
	}
	return value
}
