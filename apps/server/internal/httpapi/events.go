package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"
)

const (
	// heartbeatInterval is below the 60 s idle timeout of common proxies.
	heartbeatInterval = 25 * time.Second
	eventWriteTimeout = 10 * time.Second
	// maxStreamDuration makes a phone authenticate again, so a revoked session stops receiving events.
	maxStreamDuration = 15 * time.Minute
)

// streamSyncEvents implements GET /sync/events, for the authenticated user.
func (h *Handlers) streamSyncEvents(w http.ResponseWriter, r *http.Request) {
	changed, unsubscribe, err := h.SyncHub.Subscribe(getCaller(r.Context()).identity)
	if err != nil {
		writeError(w, r, err)
		return
	}
	defer unsubscribe()
	ctx, cancel := context.WithTimeout(r.Context(), maxStreamDuration)
	defer cancel()

	w.Header().Set("Content-Type", "text/event-stream")
	// nginx buffers a response unless it is told not to.
	w.Header().Set("X-Accel-Buffering", "no")
	for err == nil {
		select {
		case <-changed:
			err = writeEvent(w, "changed")
		case <-time.After(heartbeatInterval):
			err = writeEvent(w, "heartbeat")
		case <-ctx.Done():
			return
		case <-h.SyncHub.Done():
			return
		}
	}
}

// writeEvent sets a deadline per write, in place of the server's WriteTimeout for the whole response.
func writeEvent(w http.ResponseWriter, name string) error {
	controller := http.NewResponseController(w)
	if err := controller.SetWriteDeadline(time.Now().Add(eventWriteTimeout)); err != nil {
		return err
	}
	// Clients drop an event that has no data.
	if _, err := fmt.Fprintf(w, "event: %s\ndata: {}\n\n", name); err != nil {
		return err
	}
	if err := controller.Flush(); err != nil {
		return err
	}
	// A deadline that passes between events would fail the write that ends the response.
	return controller.SetWriteDeadline(time.Time{})
}
