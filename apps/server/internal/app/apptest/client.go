package apptest

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/problem"
)

// Client sends requests to the server at URL.
type Client struct {
	URL string
}

// RawBody is a request body that is sent as it is.
type RawBody struct {
	ContentType string
	Data        []byte
}

// Response is a response that was read in full.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Send is like TrySend, and ends the test when no response arrives.
func (c Client) Send(t testing.TB, method, path, accessToken string, body any) Response {
	t.Helper()
	response, err := c.TrySend(t.Context(), method, path, accessToken, body)
	if err != nil {
		t.Fatalf("%s %s: %v", method, path, err)
	}
	return response
}

// TrySend sends one request. accessToken may be empty; body is nil, a RawBody, or a value to encode as JSON.
func (c Client) TrySend(ctx context.Context, method, path, accessToken string, body any) (Response, error) {
	rawBody, isRaw := body.(RawBody)
	if !isRaw && body != nil {
		data, err := json.Marshal(body)
		if err != nil {
			return Response{}, err
		}
		rawBody = RawBody{ContentType: "application/json", Data: data}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.URL+path, bytes.NewReader(rawBody.Data))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", rawBody.ContentType)
	if accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}, err
}

// ExpectStatus ends the test unless the response has the expected status. It returns r.
func (r Response) ExpectStatus(t testing.TB, expected int) Response {
	t.Helper()
	if r.Status != expected {
		t.Fatalf("status = %d, expected %d; body: %s", r.Status, expected, r.Body)
	}
	return r
}

// ExpectProblem ends the test unless the response is a problem document with the expected code.
func (r Response) ExpectProblem(t testing.TB, expected problem.Code) {
	t.Helper()
	var actual api.Problem
	r.ExpectStatus(t, expected.Status()).Decode(t, &actual)
	if actual.Code != string(expected) {
		t.Fatalf("problem code = %q, expected %q; body: %s", actual.Code, expected, r.Body)
	}
}

// Decode unmarshals the JSON body into value.
func (r Response) Decode(t testing.TB, value any) {
	t.Helper()
	if err := json.Unmarshal(r.Body, value); err != nil {
		t.Fatalf("decode body %q: %v", r.Body, err)
	}
}
