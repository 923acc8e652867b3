package moderation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/apperror"
	"framecall/server/internal/database"
	"framecall/server/internal/invite"
	"framecall/server/internal/ratelimit"
)

var reportLimit = ratelimit.Rule{Name: "reports", Code: "report_limit_reached", Limit: 20, Window: 24 * time.Hour}

// SubjectType is the kind of thing that a report is about.
type SubjectType string

// The subject types. The reports table has a column "<type>_id" for each.
const (
	SubjectPlayer  SubjectType = "player"
	SubjectMessage SubjectType = "message"
	SubjectInvite  SubjectType = "invite"
	SubjectVenue   SubjectType = "venue"
)

// ReportInput is what a user submits.
type ReportInput struct {
	SubjectType SubjectType
	SubjectID   uuid.UUID
	Reason      string
	Comment     string
}

// Report is a stored report with the current state of its subject.
type Report struct {
	ReportInput
	ID         uuid.UUID
	ReporterID uuid.UUID
	CreatedAt  time.Time
	// AuthorID is nil for a venue that was imported, or whose author is deleted.
	AuthorID *uuid.UUID
	// Content is the player's name, the message's or invite's text, or the venue's name, address and phone.
	Content string
}

// CreateReport stores a report, or updates the reporter's earlier one on the
// same subject. Blocks do not apply, so a user can block first and report later.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, input ReportInput) error {
	now := s.clock.Now()
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := requireReadable(tx, reporterID, input); err != nil {
			return err
		}
		if err := ratelimit.Consume(tx, reportLimit, reporterID.String(), now); err != nil {
			return err
		}

		subjectColumn := string(input.SubjectType) + "_id"
		err := tx.Table("reports").Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "reporter_id"}, {Name: "subject_type"}, {Name: "subject_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"reason", "comment"}),
		}).Create(map[string]any{
			"reporter_id":  reporterID,
			"subject_type": input.SubjectType,
			subjectColumn:  input.SubjectID,
			"reason":       input.Reason,
			"comment":      strings.TrimSpace(input.Comment),
			"created_at":   now,
		}).Error
		if err != nil {
			return fmt.Errorf("create report: %w", err)
		}
		return nil
	})
}

// ListReports returns every report, oldest first.
func (s *Service) ListReports(ctx context.Context) ([]Report, error) {
	var reports []Report
	err := s.db.WithContext(ctx).
		Select(`reports.*,
			coalesce(users.id, messages.from_id, invites.from_id, venues.added_by) AS author_id,
			coalesce(users.display_name, messages.body, invites.message,
				concat_ws(', ', venues.name, nullif(venues.address, ''), venues.phone)) AS content`).
		Joins("LEFT JOIN users ON users.id = reports.player_id").
		Joins("LEFT JOIN messages ON messages.id = reports.message_id").
		Joins("LEFT JOIN invites ON invites.id = reports.invite_id").
		Joins("LEFT JOIN venues ON venues.id = reports.venue_id").
		Order("reports.created_at, reports.id").Find(&reports).Error
	if err != nil {
		return nil, fmt.Errorf("list reports: %w", err)
	}
	return reports, nil
}

// DismissReport deletes a report and leaves its subject as it is.
func (s *Service) DismissReport(ctx context.Context, reportID uuid.UUID) error {
	return database.RequireAffectedRow(s.db.WithContext(ctx).Delete(&Report{}, "id = ?", reportID), "report", reportID)
}

// requireReadable keeps a user from showing other players' private text to the operator.
func requireReadable(tx *gorm.DB, reporterID uuid.UUID, input ReportInput) error {
	var readable *gorm.DB
	switch input.SubjectType {
	case SubjectPlayer:
		readable = tx.Table("users")
	case SubjectMessage:
		readable = tx.Table("messages").Where("? IN (from_id, to_id)", reporterID)
	case SubjectInvite:
		readable = tx.Table("invites").Where(invite.IsReadableBy(reporterID))
	case SubjectVenue:
		readable = tx.Table("venues")
	default:
		return apperror.NewInvalidField("subjectType", "subjectType must be player, message, invite or venue")
	}
	var ids []uuid.UUID
	return database.RequireAffectedRow(readable.Where("id = ?", input.SubjectID).Pluck("id", &ids), string(input.SubjectType), input.SubjectID)
}
