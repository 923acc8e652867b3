package apitest

import (
	"fmt"
	"net/url"

	"github.com/google/uuid"
)

// requestBuilders has one entry for each operation ID in openapi.yaml.
var requestBuilders = map[string]func(s *Scenario) Request{
	"getHealth": buildEmptyRequest,

	"requestSignInCode": func(*Scenario) Request { return Request{Body: Object{"email": generateEmail()}} },
	"verifySignInCode": func(s *Scenario) Request {
		email := generateEmail()
		return Request{Body: Object{"email": email, "code": s.RequestCode(email)}}
	},
	"refreshSession": buildEmptyRequest,
	"deleteSession":  func(s *Scenario) Request { return Request{Client: s.CreateSession(s.User.Email).Client} },

	"getMe": buildEmptyRequest,
	"updateMe": func(s *Scenario) Request {
		return Request{Body: Object{
			"displayName": "Alex", "country": "UK", "skill": "club", "openToPlay": true,
			"homeVenueId": s.VenueID, "areaLat": Sheffield.Lat, "areaLng": Sheffield.Lng,
		}}
	},
	"deleteMe": func(s *Scenario) Request { return Request{Client: s.CreateUser("Sam").Client} },
	"putSettings": func(s *Scenario) Request {
		return Request{Body: Object{"voiceEnabled": true, "speechRate": 1, "units": "km", "language": "en", "updatedAt": s.clock.Now()}}
	},
	"acceptCommunityRules": buildEmptyRequest,
	"putPushToken":         func(*Scenario) Request { return Request{Body: Object{"token": uuid.New()}} },

	"putMatches":        func(s *Scenario) Request { return Request{Body: Object{"matches": []any{NewMatch(5, s.clock.Now())}}} },
	"putBreaks":         buildBreakUpload,
	"getChanges":        func(*Scenario) Request { return Request{Query: url.Values{"cursor": {"0"}}} },
	"listActiveMatches": buildEmptyRequest,
	"putActiveMatch": func(s *Scenario) Request {
		return Request{PathID: uuid.NewString(), Body: NewActiveMatch(s.clock.Now())}
	},
	"deleteActiveMatch": func(*Scenario) Request { return Request{PathID: uuid.NewString()} },

	"searchVenues": buildSearchRequest,
	"createVenue":  func(*Scenario) Request { return Request{Body: newSampleVenue()} },
	"getVenue":     buildVenueRequest,
	"updateVenue":  func(s *Scenario) Request { return Request{PathID: s.VenueID.String(), Body: newSampleVenue()} },
	"completeVenue": func(s *Scenario) Request {
		return Request{PathID: s.InsertVenue(Sheffield).String(), Body: Object{"tables": 8, "phone": "0114 496 0000"}}
	},
	"confirmVenue":     func(s *Scenario) Request { return Request{PathID: s.InsertVenue(Sheffield).String()} },
	"listVenueInvites": buildVenueRequest,
	"listVenuePlayers": buildVenueRequest,
	"getBreakBoard":    buildVenueRequest,

	"searchPlayers":      buildSearchRequest,
	"getPlayer":          func(s *Scenario) Request { return Request{Client: s.Peer.Client, PathID: s.User.ID.String()} },
	"listContacts":       buildEmptyRequest,
	"listBlockedPlayers": buildEmptyRequest,
	"blockPlayer":        buildNewPlayerRequest,
	"unblockPlayer":      buildNewPlayerRequest,
	"createReport": func(s *Scenario) Request {
		return Request{Body: Object{"subjectType": "venue", "subjectId": s.InsertVenue(Sheffield), "reason": "incorrect", "comment": "Closed."}}
	},

	"createInvite": func(s *Scenario) Request {
		input := s.NewOpenInviteInput(s.VenueID)
		input.Message = new("Best of five?")
		return Request{Body: input}
	},
	"acceptInvite":  buildInviteAnswer,
	"declineInvite": buildInviteAnswer,
	"cancelInvite": func(s *Scenario) Request {
		return Request{PathID: s.User.CreateInvite(s.NewDirectInviteInput(s.Peer)).ID.String()}
	},

	"sendMessage": func(s *Scenario) Request { return Request{Body: NewMessageInput(s.Peer, "See you at seven.")} },
	"getThread": func(s *Scenario) Request {
		return Request{PathID: s.Peer.ID.String(), Query: url.Values{"limit": {"50"}}}
	},
	"markThreadRead": func(s *Scenario) Request {
		return Request{PathID: s.Peer.SendMessage(s.User, "Table 4.").FromID.String()}
	},
	"getInbox":          buildEmptyRequest,
	"listConversations": func(*Scenario) Request { return Request{Query: url.Values{"offset": {"0"}}} },
	"listInboxEvents":   buildEmptyRequest,

	"getSharedMatch":      buildSharedResultRequest,
	"declineSharedResult": buildSharedResultRequest,
}

func buildEmptyRequest(*Scenario) Request {
	return Request{}
}

func buildVenueRequest(s *Scenario) Request {
	return Request{PathID: s.VenueID.String()}
}

func buildNewPlayerRequest(s *Scenario) Request {
	return Request{PathID: s.CreateUser("Sam").ID.String()}
}

func buildSearchRequest(*Scenario) Request {
	return Request{Query: url.Values{
		"lat": {fmt.Sprint(Sheffield.Lat)}, "lng": {fmt.Sprint(Sheffield.Lng)},
		"radius": {"25"}, "offset": {"0"}, "limit": {"50"},
	}}
}

func buildBreakUpload(s *Scenario) Request {
	upload := NewBreak(34, s.clock.Now())
	upload.VenueID, upload.BallCounts = &s.VenueID, []int{5, 0, 0, 1, 1, 1, 2}
	return Request{Body: Object{"breaks": []any{upload}}}
}

func buildInviteAnswer(s *Scenario) Request {
	return Request{PathID: s.Peer.CreateInvite(s.NewDirectInviteInput(s.User)).ID.String()}
}

func buildSharedResultRequest(s *Scenario) Request {
	s.Peer.UploadMatchAgainst(s.User, s.clock.Now())
	return Request{PathID: s.User.GetInbox().SharedResults[0].ID.String()}
}

func newSampleVenue() Object {
	return Object{
		"name": "The Cue Room", "address": "1 Baize Street", "country": "UK",
		"lat": Sheffield.Lat, "lng": Sheffield.Lng, "allowDuplicate": true,
	}
}
