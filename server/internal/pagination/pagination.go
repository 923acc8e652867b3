// Package pagination reads one page of an ordered query by offset.
package pagination

import "gorm.io/gorm"

// DefaultLimit is the page size of a request that gives none.
const DefaultLimit = 50

// Request selects up to Limit rows after the first Offset.
type Request struct {
	Offset int
	Limit  int
}

// NewRequest returns the Request for optional query parameters.
func NewRequest(offset, limit *int) Request {
	request := Request{Limit: DefaultLimit}
	if offset != nil {
		request.Offset = *offset
	}
	if limit != nil {
		request.Limit = *limit
	}
	return request
}

// LimitQuery restricts query to the page and one extra row, which shows whether another page follows.
func (r Request) LimitQuery(query *gorm.DB) *gorm.DB {
	return query.Offset(r.Offset).Limit(r.Limit + 1)
}

// Page is the result of a Request.
type Page[Item any] struct {
	Items []Item
	// NextOffset is nil on the last page.
	NextOffset *int
}

// NewPage returns the page of items, which are the rows of a [Request.LimitQuery].
func NewPage[Item any](items []Item, request Request) Page[Item] {
	if len(items) <= request.Limit {
		return Page[Item]{Items: items}
	}
	return Page[Item]{Items: items[:request.Limit], NextOffset: new(request.Offset + request.Limit)}
}

// FindPage returns the requested page of an ordered query.
func FindPage[Item any](query *gorm.DB, request Request) (Page[Item], error) {
	var items []Item
	if err := request.LimitQuery(query).Find(&items).Error; err != nil {
		return Page[Item]{}, err
	}
	return NewPage(items, request), nil
}
