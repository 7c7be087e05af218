FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags="-s -w" -o /output/server ./cmd/server && mkdir /output/media

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/server /server
COPY --from=build --chown=nonroot:nonroot /output/media /var/lib/cumbre/media
# Collecting less often raises push throughput, and the soft limit keeps the heap from growing with it.
ENV GOGC=400 GOMEMLIMIT=150MiB MEDIA_DIRECTORY=/var/lib/cumbre/media
VOLUME /var/lib/cumbre/media
EXPOSE 8080
ENTRYPOINT ["/server"]
