package apitest

import (
	"fmt"
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/geo"
	"framecall/server/internal/realtime/realtimetest"
	"framecall/server/internal/record"
)

// Sheffield is the position of venues and players whose position does not matter.
var Sheffield = geo.Point{Lat: 53.3811, Lng: -1.4701}

// PlayerSearchPath searches within 10 km of [Sheffield].
var PlayerSearchPath = fmt.Sprintf("/players?lat=%v&lng=%v&radius=10", Sheffield.Lat, Sheffield.Lng)

// InsertVenue stores a venue called "The Cue Room" that no user added, and returns its ID.
func (d *Deployment) InsertVenue(position geo.Point) uuid.UUID {
	d.tb.Helper()
	id := uuid.New()
	row := Object{"id": id, "name": "The Cue Room", "country": "UK", "lat": position.Lat, "lng": position.Lng}
	require.NoError(d.tb, d.DB.Table("venues").Create(row).Error)
	return id
}

// GetBody returns the body of a successful GET request.
func GetBody[Body any](user *User, path string) Body {
	user.tb.Helper()
	return Decode[Body](user.Get(path).RequireStatus(http.StatusOK))
}

// NewMessageInput returns the body of POST /messages, with a new ID.
func NewMessageInput(recipient *User, body string) openapi.MessageInput {
	return openapi.MessageInput{ID: uuid.New(), ToID: recipient.ID, Body: body}
}

// NewDirectInviteInput returns the body of POST /invites for a game in one hour.
func (d *Deployment) NewDirectInviteInput(recipient *User) openapi.InviteInput {
	return openapi.InviteInput{ID: uuid.New(), ToID: &recipient.ID, Start: d.clock.Now().Add(time.Hour)}
}

// NewOpenInviteInput returns the body of POST /invites for a window from one to two hours ahead.
func (d *Deployment) NewOpenInviteInput(venueID uuid.UUID) openapi.InviteInput {
	start := d.clock.Now().Add(time.Hour)
	return openapi.InviteInput{ID: uuid.New(), VenueID: &venueID, Start: start, End: new(start.Add(time.Hour))}
}

// UpdateProfile changes the given profile fields and keeps the others.
func (u *User) UpdateProfile(changes Object) {
	u.tb.Helper()
	profile := GetBody[Object](u, "/me")
	maps.Copy(profile, changes)
	u.Put("/me", profile).RequireStatus(http.StatusOK)
}

// SendMessage sends a message that the server must accept.
func (u *User) SendMessage(recipient *User, body string) openapi.Message {
	u.tb.Helper()
	return Decode[openapi.Message](u.Post("/messages", NewMessageInput(recipient, body)).RequireStatus(http.StatusCreated))
}

// CreateInvite creates an invite that the server must accept.
func (u *User) CreateInvite(input openapi.InviteInput) openapi.Invite {
	u.tb.Helper()
	return Decode[openapi.Invite](u.Post("/invites", input).RequireStatus(http.StatusCreated))
}

// AnswerInvite posts the action "accept", "decline" or "cancel".
func (u *User) AnswerInvite(inviteID uuid.UUID, action string) *Response {
	u.tb.Helper()
	return u.Post("/invites/"+inviteID.String()+"/"+action, nil)
}

// UploadMatchAgainst saves a 2-1 win against opponent, and returns the match.
func (u *User) UploadMatchAgainst(opponent *User, endedAt time.Time) record.MatchRecord {
	u.tb.Helper()
	match := NewMatch(3, endedAt)
	match.Match.OpponentUserID = &opponent.ID
	u.UploadMatches(match)
	return match
}

// BlockPlayer blocks another user.
func (u *User) BlockPlayer(other *User) {
	u.tb.Helper()
	u.Put("/blocks/"+other.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

// RegisterPushToken registers a device token for the user's session.
func (u *User) RegisterPushToken(token string) {
	u.tb.Helper()
	u.Put("/me/push-token", Object{"token": token}).RequireStatus(http.StatusNoContent)
}

// SendReport reports a subject for abuse.
func (u *User) SendReport(subjectType string, subjectID uuid.UUID) *Response {
	u.tb.Helper()
	return u.Post("/reports", Object{"subjectType": subjectType, "subjectId": subjectID, "reason": "abuse"})
}

// ConnectSocket opens an authenticated WebSocket.
func (c *Client) ConnectSocket() *realtimetest.Socket {
	c.tb.Helper()
	return realtimetest.Connect(c.tb, c.URL, c.Token)
}

// GetInbox returns the body of GET /inbox.
func (u *User) GetInbox() openapi.Inbox {
	u.tb.Helper()
	return GetBody[openapi.Inbox](u, "/inbox")
}

// GetThread returns the first page of the thread with peer.
func (u *User) GetThread(peer *User) openapi.ThreadPage {
	u.tb.Helper()
	return GetBody[openapi.ThreadPage](u, "/threads/"+peer.ID.String())
}

// MarkThreadRead marks the messages from peer as read.
func (u *User) MarkThreadRead(peer *User) {
	u.tb.Helper()
	u.Post("/threads/"+peer.ID.String()+"/read", nil).RequireStatus(http.StatusNoContent)
}

// ListConversations returns the first page of conversations.
func (u *User) ListConversations() []openapi.Conversation {
	u.tb.Helper()
	return GetBody[openapi.ConversationPage](u, "/inbox/conversations").Conversations
}

// ListInboxEvents returns the events that need the user's attention.
func (u *User) ListInboxEvents() []openapi.InboxEvent {
	u.tb.Helper()
	return GetBody[openapi.InboxEventList](u, "/inbox/events").Events
}

// ListContacts returns the user's contacts.
func (u *User) ListContacts() []openapi.PlayerReference {
	u.tb.Helper()
	return GetBody[openapi.PlayerReferenceList](u, "/contacts").Players
}

// ListVenueInvites returns a venue's open invites.
func (u *User) ListVenueInvites(venueID uuid.UUID) []openapi.Invite {
	u.tb.Helper()
	return GetBody[openapi.InviteList](u, "/venues/"+venueID.String()+"/invites").Invites
}

// SearchPlayers returns the first page of players within 10 km of [Sheffield].
func (u *User) SearchPlayers() []openapi.Player {
	u.tb.Helper()
	return GetBody[openapi.PlayerPage](u, PlayerSearchPath).Players
}
