package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"framecall/server/internal/realtime"
)

const gatewayTimeout = 5 * time.Second

var errTokenUnregistered = errors.New("the push gateway reports the token as unregistered")

// Payload is the body of a post to PUSH_DELIVERY_URL. It holds no name or text.
type Payload struct {
	Token string         `json:"token"`
	Event realtime.Event `json:"event"`
}

// gateway is the operator's service that forwards payloads to devices.
type gateway struct {
	url    string
	client *http.Client
}

func newGateway(url string) gateway {
	return gateway{url: url, client: &http.Client{
		Timeout: gatewayTimeout,
		// Device tokens go to the configured address only.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

func (g gateway) postPayload(ctx context.Context, payload Payload) error {
	body, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode push payload: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.url, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build push request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := g.client.Do(request)
	if err != nil {
		// The outer *url.Error repeats the URL, which may hold a secret.
		return fmt.Errorf("post to PUSH_DELIVERY_URL: %w", errors.Unwrap(err))
	}
	defer func() { _ = response.Body.Close() }()

	switch {
	case response.StatusCode == http.StatusGone:
		return errTokenUnregistered
	case response.StatusCode >= http.StatusMultipleChoices:
		return fmt.Errorf("PUSH_DELIVERY_URL responded with status %d", response.StatusCode)
	default:
		return nil
	}
}
