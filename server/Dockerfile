FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /framecall ./cmd/framecall

FROM scratch
# TLS connections to the SMTP relay and the push gateway need the CA certificates.
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /framecall /framecall
USER 65532:65532
EXPOSE 8080
ENTRYPOINT ["/framecall"]
CMD ["serve"]
