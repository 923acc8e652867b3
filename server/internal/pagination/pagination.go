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

// Page is the result of a Request.
type Page[Item any] struct {
	Items []Item
	// NextOffset is nil on the last page.
	NextOffset *int
}

// FindPage runs query with one extra row, which shows whether another page follows.
func FindPage[Item any](query *gorm.DB, request Request) (Page[Item], error) {
	var items []Item
	if err := query.Offset(request.Offset).Limit(request.Limit + 1).Find(&items).Error; err != nil {
		return Page[Item]{}, err
	}
	if len(items) <= request.Limit {
		return Page[Item]{Items: items}, nil
	}
	return Page[Item]{Items: items[:request.Limit], NextOffset: new(request.Offset + request.Limit)}, nil
}
