package schema

import (
	"bytes"
	"encoding/json"
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"framecall/server/internal/apperror"
)

// requiredShotFields lists the payload of each kind of shot that has one.
var requiredShotFields = map[string][]string{
	"pot":          {"value"},
	"foul":         {"value"},
	"editTable":    {"redsLeft", "lowestColour", "remainingOverride"},
	"enteredBreak": {"points", "redsLeft", "lowestColour"},
	"respotBlack":  {"firstPlayer"},
	"endFrame":     {"winner"},
}

// shotKey identifies a shot that has only a kind and possibly a value.
type shotKey struct {
	kind     string
	value    float64
	hasValue bool
}

// shotEncoder validates decoded shots and encodes them again for storage. A batch
// holds about 40,000 shots but few distinct ones, so the results are cached.
type shotEncoder struct {
	frameSchema *openapi3.Schema
	// cache maps a shotKey to the shot's JSON.
	cache sync.Map
}

func newShotEncoder(document *Document) *shotEncoder {
	return &shotEncoder{frameSchema: document.Components.Schemas["FrameShots"].Value.Items.Value}
}

// encodeFrame returns the JSON of one frame's shots. field is the frame's path, for errors.
func (e *shotEncoder) encodeFrame(frame any, field string) (json.RawMessage, *apperror.Error) {
	shots, isArray := frame.([]any)
	if maxItems := *e.frameSchema.MaxItems; !isArray || uint64(len(shots)) > maxItems {
		return nil, newFieldError(field, fmt.Sprintf("an array of at most %d shots is required", maxItems))
	}
	encodedShots := make([][]byte, len(shots))
	for index, shot := range shots {
		var err error
		if encodedShots[index], err = e.encodeShot(shot); err != nil {
			member, reason := findCause(err)
			return nil, newFieldError(strings.TrimSuffix(fmt.Sprintf("%s.%d.%s", field, index, member), "."), reason)
		}
	}
	return fmt.Appendf(nil, "[%s]", bytes.Join(encodedShots, []byte(","))), nil
}

func (e *shotEncoder) encodeShot(shot any) ([]byte, error) {
	members, _ := shot.(map[string]any)
	var key shotKey
	key.kind, _ = members["kind"].(string)
	key.value, key.hasValue = members["value"].(float64)
	isCacheable := len(members) == 1 || (len(members) == 2 && key.hasValue)
	if encoded, isCached := e.cache.Load(key); isCacheable && isCached {
		return encoded.([]byte), nil
	}

	if err := e.frameSchema.Items.Value.VisitJSON(shot); err != nil {
		return nil, err
	}
	for _, field := range requiredShotFields[key.kind] {
		if _, isPresent := members[field]; !isPresent {
			return nil, fmt.Errorf("property %q is required when kind is %q", field, key.kind)
		}
	}
	encoded, err := json.Marshal(shot)
	if err == nil && isCacheable {
		e.cache.Store(key, encoded)
	}
	return encoded, err
}
