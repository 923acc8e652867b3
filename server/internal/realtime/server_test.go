package realtime_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/apitest"
	"framecall/server/internal/realtime"
	"framecall/server/internal/realtime/realtimetest"
)

func TestMessageSentThroughOneProcessReachesASocketOnAnother(t *testing.T) {
	t.Parallel()
	first := apitest.StartProcess(t)
	second := first.StartReplica()
	realtimetest.WaitForSubscribers(t, first.Config.RedisNamespace, 2)
	alex, jo := first.CreateUser("Alex"), second.CreateUser("Jo")
	socket := jo.ConnectSocket()

	sent := alex.SendMessage(jo, "Hello")

	assert.Equal(t, sent.ID, socket.ReadEvent().ID)
}

func TestSignOutAndAccountDeletionCloseTheSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, path := range []string{"/auth/session", "/me"} {
		alex := server.CreateUser("Alex")
		socket := alex.ConnectSocket()

		alex.Delete(path).RequireStatus(http.StatusNoContent)

		assert.Equal(t, realtime.CloseSessionEnded, socket.ReadCloseCode(), path)
	}
}

func TestSocketOnTheSendersReplicaWorksWithoutRedis(t *testing.T) {
	t.Parallel()
	proxy := apitest.NewProxy(t)
	server := apitest.NewServer(t, proxy.InterceptRedis)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	proxy.Stop()
	defer proxy.Resume()
	socket := jo.ConnectSocket()

	sent := alex.SendMessage(jo, "Hello")

	assert.Equal(t, sent.ID, socket.ReadEvent().ID)
}

// cluster is two replicas behind a Redis proxy. Alex uses one, and Jo has a socket on the other.
type cluster struct {
	proxy     *apitest.Proxy
	namespace string
	alex, jo  *apitest.User
	socket    *realtimetest.Socket
}

func startCluster(t *testing.T) cluster {
	t.Helper()
	proxy := apitest.NewProxy(t)
	server := apitest.NewServer(t, proxy.InterceptRedis)
	alex, jo := server.CreateUser("Alex"), server.StartReplica().CreateUser("Jo")
	realtimetest.WaitForSubscribers(t, server.Config.RedisNamespace, 2)
	return cluster{proxy: proxy, namespace: server.Config.RedisNamespace, alex: alex, jo: jo, socket: jo.ConnectSocket()}
}

func (c cluster) runDuringRedisOutage(t *testing.T, action func()) {
	t.Helper()
	c.proxy.Stop()
	realtimetest.WaitForSubscribers(t, c.namespace, 0)
	action()
	c.proxy.Resume()
	realtimetest.WaitForSubscribers(t, c.namespace, 2)
}

func TestSocketRefetchesAMessageSentDuringARedisOutage(t *testing.T) {
	t.Parallel()
	c := startCluster(t)

	c.runDuringRedisOutage(t, func() { c.alex.SendMessage(c.jo, "Hello") })

	c.socket.WaitForReady()
	assert.Equal(t, 1, c.jo.GetInbox().UnreadCount)
}

func TestEventsCrossReplicasAgainAfterARedisOutage(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	c.runDuringRedisOutage(t, func() {})

	sent := c.alex.SendMessage(c.jo, "Hello")

	assert.Equal(t, sent.ID, c.socket.ReadEvent().ID)
}

func TestSignOutDuringARedisOutageStillClosesTheSocket(t *testing.T) {
	t.Parallel()
	c := startCluster(t)

	c.runDuringRedisOutage(t, func() { c.jo.WithURL(c.alex.URL).Delete("/auth/session").RequireStatus(http.StatusNoContent) })

	assert.Equal(t, realtime.CloseSessionEnded, c.socket.ReadCloseCode())
}
