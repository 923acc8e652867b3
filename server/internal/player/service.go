package player

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/clock"
	"framecall/server/internal/geo"
	"framecall/server/internal/pagination"
	"framecall/server/internal/venue"
)

const summaryColumns = `users.id, users.display_name, users.skill,
	(SELECT max(points) FROM breaks WHERE owner_id = users.id AND NOT deleted) AS best_break`

var areaColumns = geo.Columns{Lat: "users.area_lat", Lng: "users.area_lng"}

// Summary is a player in a list.
type Summary struct {
	ID          uuid.UUID
	DisplayName string
	Skill       string
	BestBreak   *int
}

// Detail is a player's public page.
type Detail struct {
	Summary
	Country       string
	OpenToPlay    bool
	HomeVenueID   *uuid.UUID
	HomeVenueName string
	MatchCount    int
	WinCount      int
	LossCount     int
}

// Service reads players as another user sees them.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock) *Service {
	return &Service{db: db, clock: clk}
}

// Search lists the other players who are open to play, and whose home venue or area lies in circle.
func (s *Service) Search(
	ctx context.Context, viewerID uuid.UUID, circle geo.Circle, request pagination.Request,
) (pagination.Page[Summary], error) {
	// With the venue IDs as an array, PostgreSQL combines the area and home venue
	// indexes. With IN and a subquery, it scans every user.
	query := s.selectVisible(ctx, viewerID).Where("users.open_to_play AND users.id <> ?", viewerID).
		Where("(? OR users.home_venue_id = ANY (ARRAY(SELECT id FROM venues WHERE ?)))",
			areaColumns.Within(circle), venue.PositionColumns.Within(circle))
	return findSummaries(query, request)
}

// ListByHomeVenue lists the players whose home venue is venueID.
func (s *Service) ListByHomeVenue(
	ctx context.Context, viewerID, venueID uuid.UUID, request pagination.Request,
) (pagination.Page[Summary], error) {
	return findSummaries(s.selectVisible(ctx, viewerID).Where("users.home_venue_id = ?", venueID), request)
}

// GetDetail returns a player's public statistics. An abandoned match is neither a win nor a loss.
func (s *Service) GetDetail(ctx context.Context, viewerID, playerID uuid.UUID) (Detail, error) {
	var detail Detail
	err := s.selectVisible(ctx, viewerID).
		Select(summaryColumns+`, users.country, users.open_to_play, users.home_venue_id,
			venues.name AS home_venue_name, results.match_count, results.win_count, results.loss_count`).
		Joins("LEFT JOIN venues ON venues.id = users.home_venue_id").
		Joins(`CROSS JOIN LATERAL (
			SELECT count(*) AS match_count,
				count(*) FILTER (WHERE status = 'finished' AND frames_owner > frames_opponent) AS win_count,
				count(*) FILTER (WHERE status = 'finished' AND frames_owner < frames_opponent) AS loss_count
			FROM matches WHERE owner_id = users.id AND NOT deleted) AS results`).
		Take(&detail, "users.id = ?", playerID).Error
	return detail, translateLookupError(err)
}

// ListContacts lists the players with whom the user has exchanged a message or an invite.
func (s *Service) ListContacts(ctx context.Context, userID uuid.UUID) ([]Reference, error) {
	var contacts []Reference
	query := selectContacts(s.db.WithContext(ctx), userID).Select("users.id, users.display_name")
	if err := query.Order(OrderByName).Find(&contacts).Error; err != nil {
		return nil, fmt.Errorf("list contacts: %w", err)
	}
	return contacts, nil
}

// FilterContacts returns those of candidateIDs that are the user's contacts.
func FilterContacts(db *gorm.DB, userID uuid.UUID, candidateIDs []uuid.UUID) ([]uuid.UUID, error) {
	var contactIDs []uuid.UUID
	if err := selectContacts(db, userID).Where("users.id IN ?", candidateIDs).Pluck("id", &contactIDs).Error; err != nil {
		return nil, fmt.Errorf("filter contacts: %w", err)
	}
	return contactIDs, nil
}

func selectContacts(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&Reference{}).Where(IsVisibleTo(userID, "users")).
		Where("users.id IN (SELECT contact_id FROM contacts WHERE user_id = ?)", userID)
}

func (s *Service) selectVisible(ctx context.Context, viewerID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Table("users").Where(IsVisibleTo(viewerID, "users"))
}

func findSummaries(query *gorm.DB, request pagination.Request) (pagination.Page[Summary], error) {
	page, err := pagination.FindPage[Summary](query.Select(summaryColumns).Order(OrderByName), request)
	if err != nil {
		return page, fmt.Errorf("list players: %w", err)
	}
	return page, nil
}
