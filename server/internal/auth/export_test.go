package auth

// RequestsPerIP lets a test approach the limit without sending a thousand emails.
var RequestsPerIP = requestsPerIP
