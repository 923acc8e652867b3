package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

const maxIdleConnections = 64

// Object is a JSON object.
type Object = map[string]any

// Client sends requests to a server under test. It is safe for concurrent use.
// A body is encoded as JSON, except that a []byte is sent as it is.
type Client struct {
	// URL is the server's base URL.
	URL string
	// Token is the bearer token, or empty.
	Token string

	tb         testing.TB
	header     http.Header
	httpClient *http.Client
}

func newClient(tb testing.TB) *Client {
	httpClient := &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnections}, Timeout: waitTimeout}
	tb.Cleanup(httpClient.CloseIdleConnections)
	return &Client{tb: tb, header: http.Header{"Content-Type": {"application/json"}}, httpClient: httpClient}
}

// WithURL returns a copy of c that sends to another server.
func (c *Client) WithURL(baseURL string) *Client {
	result := *c
	result.URL = baseURL
	return &result
}

// WithToken returns a copy of c that sends token.
func (c *Client) WithToken(token string) *Client {
	result := *c
	result.Token = token
	return &result
}

// WithHeader returns a copy of c that sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	result := *c
	result.header = c.header.Clone()
	result.header.Set(name, value)
	return &result
}

// Get calls Do with the GET method.
func (c *Client) Get(path string) *Response {
	c.tb.Helper()
	return c.Do(http.MethodGet, path, nil)
}

// Post calls Do with the POST method.
func (c *Client) Post(path string, body any) *Response {
	c.tb.Helper()
	return c.Do(http.MethodPost, path, body)
}

// Put calls Do with the PUT method.
func (c *Client) Put(path string, body any) *Response {
	c.tb.Helper()
	return c.Do(http.MethodPut, path, body)
}

// Patch calls Do with the PATCH method.
func (c *Client) Patch(path string, body any) *Response {
	c.tb.Helper()
	return c.Do(http.MethodPatch, path, body)
}

// Delete calls Do with the DELETE method.
func (c *Client) Delete(path string) *Response {
	c.tb.Helper()
	return c.Do(http.MethodDelete, path, nil)
}

// Do sends a request. It marks the test as failed if no response arrives, or if
// the response does not match openapi.yaml.
func (c *Client) Do(method, path string, body any) *Response {
	c.tb.Helper()
	response, err := c.Send(method, path, body)
	if !assert.NoError(c.tb, err) {
		return &Response{tb: c.tb}
	}
	assert.NoError(c.tb, response.validateAgainstSchema(), "response to %s %s", method, path)
	return response
}

// Send sends a request without any check, for fault tests and timed code.
func (c *Client) Send(method, path string, body any) (*Response, error) {
	content, isEncoded := body.([]byte)
	if body != nil && !isEncoded {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return nil, fmt.Errorf("encode request body: %w", err)
		}
	}
	request, err := http.NewRequestWithContext(c.tb.Context(), method, c.URL+path, bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("build request: %w", err)
	}
	request.Header = c.header.Clone()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("send request: %w", err)
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	if err != nil {
		return nil, fmt.Errorf("read response: %w", err)
	}
	return &Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, tb: c.tb, request: request}, nil
}
