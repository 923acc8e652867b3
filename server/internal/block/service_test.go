package block_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

func listBlocked(user *apitest.User) []openapi.PlayerReference {
	return apitest.GetBody[openapi.PlayerReferenceList](user, "/blocks").Players
}

func TestBlockStopsMessagesAndInvitesInBothDirections(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	alex.BlockPlayer(jo)

	for sender, recipient := range map[*apitest.User]*apitest.User{alex: jo, jo: alex} {
		sender.Post("/messages", apitest.NewMessageInput(recipient, "Hello")).RequireError(http.StatusForbidden, openapi.ErrorCodePlayerUnavailable)
		sender.Post("/invites", server.NewDirectInviteInput(recipient)).RequireError(http.StatusForbidden, openapi.ErrorCodePlayerUnavailable)
	}
}

func TestBlockStopsEitherPlayerAcceptingTheOthersOpenInvite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	venueID := server.InsertVenue(apitest.Sheffield)

	alex.BlockPlayer(jo)

	for author, other := range map[*apitest.User]*apitest.User{alex: jo, jo: alex} {
		invite := author.CreateInvite(server.NewOpenInviteInput(venueID))
		other.AnswerInvite(invite.ID, "accept").RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
}

func TestBlockIsListedOnceAndOnlyForTheBlocker(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	alex.BlockPlayer(jo)
	alex.BlockPlayer(jo)

	assert.Equal(t, []openapi.PlayerReference{{ID: jo.ID, DisplayName: "Jo"}}, listBlocked(alex))
	assert.Empty(t, listBlocked(jo))
}

func TestUnblockingAllowsMessagesAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	alex.BlockPlayer(jo)

	alex.Delete("/blocks/" + jo.ID.String()).RequireStatus(http.StatusNoContent)

	jo.Post("/messages", apitest.NewMessageInput(alex, "Hello")).RequireStatus(http.StatusCreated)
}

func TestBlockedPlayerCannotRemoveTheBlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	alex.BlockPlayer(jo)

	jo.Delete("/blocks/" + alex.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Len(t, listBlocked(alex), 1)
}

func TestBlockNeedsAnotherExistingUser(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")

	alex.Put("/blocks/"+alex.ID.String(), nil).RequireError(http.StatusBadRequest, openapi.ErrorCodeSelfNotAllowed)
	alex.Put("/blocks/"+uuid.NewString(), nil).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}
