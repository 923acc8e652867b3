package player

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

const (
	breakBoardSize   = 10
	breakBoardMonths = 12
)

// BreakBoardEntry is one player's best break at a venue.
type BreakBoardEntry struct {
	Player Reference `gorm:"embedded"`
	Points int
	Date   time.Time
}

// GetBreakBoard lists the best recent break of each player whose home venue is
// venueID, from the matches scored there. Of equal breaks, the earlier ranks higher.
func (s *Service) GetBreakBoard(ctx context.Context, viewerID, venueID uuid.UUID) ([]BreakBoardEntry, error) {
	firstDate := s.clock.Now().AddDate(0, -breakBoardMonths, 0).Format(time.DateOnly)
	var entries []BreakBoardEntry
	// With a subquery for the match, PostgreSQL reads a player's breaks from the
	// highest down and stops at the first one at this venue. A join reads them all.
	err := s.selectVisible(ctx, viewerID).
		Select("users.id, users.display_name, best.points, best.date").
		Joins(`CROSS JOIN LATERAL (
			SELECT breaks.points, breaks.date FROM breaks
			WHERE breaks.owner_id = users.id AND NOT breaks.deleted AND breaks.date >= ?
				AND (SELECT venue_id FROM matches WHERE owner_id = breaks.owner_id AND id = breaks.match_id) = ?
			ORDER BY breaks.points DESC, breaks.date LIMIT 1) AS best`, firstDate, venueID).
		Where("users.home_venue_id = ?", venueID).
		Order("best.points DESC, best.date").Order(OrderByName).Limit(breakBoardSize).
		Find(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("load break board: %w", err)
	}
	return entries, nil
}
