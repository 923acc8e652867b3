package apitest

import "sync"

// CountStatuses calls send from requestCount goroutines at once, and returns the
// number of responses with each status.
func CountStatuses(requestCount int, send func(index int) *Response) map[int]int {
	var mutex sync.Mutex
	var group sync.WaitGroup
	countsByStatus := map[int]int{}
	for index := range requestCount {
		group.Go(func() {
			status := send(index).Status
			mutex.Lock()
			defer mutex.Unlock()
			countsByStatus[status]++
		})
	}
	group.Wait()
	return countsByStatus
}
