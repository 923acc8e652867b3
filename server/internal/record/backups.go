package record

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/account"
	"framecall/server/internal/apperror"
)

// maxBackupsPerUser bounds the backups that reinstalled apps leave behind.
const maxBackupsPerUser = 10

// ActiveMatch is a match in progress.
type ActiveMatch struct {
	ID uuid.UUID `json:"id"`
	MatchBase
	VoiceEnabled bool      `json:"voiceEnabled"`
	UpdatedAt    time.Time `json:"updatedAt"`
}

// Backup is the latest copy of one device's match in progress.
type Backup struct {
	OwnerID  uuid.UUID   `gorm:"primaryKey"`
	DeviceID uuid.UUID   `gorm:"primaryKey"`
	Match    ActiveMatch `gorm:"serializer:json"`
	// MatchID and UpdatedAt repeat fields of Match for use in queries.
	MatchID    uuid.UUID
	UpdatedAt  time.Time `gorm:"autoUpdateTime:false"`
	ReceivedAt time.Time
}

// TableName implements GORM's Tabler interface.
func (Backup) TableName() string { return "active_match_backups" }

// PutBackup stores a device's match in progress. It ignores a match that is
// already saved or deleted, and an older state of the match that it holds.
func (s *Service) PutBackup(ctx context.Context, ownerID, deviceID uuid.UUID, match ActiveMatch) error {
	if match.BestOf%2 == 0 {
		return apperror.NewInvalidField("bestOf", "bestOf must be odd")
	}
	backup := Backup{
		OwnerID: ownerID, DeviceID: deviceID, Match: match,
		MatchID: match.ID, UpdatedAt: match.UpdatedAt, ReceivedAt: s.clock.Now(),
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.Lock(tx, ownerID); err != nil {
			return err
		}
		var savedCount int64
		if err := selectOwned(tx, ownerID, []uuid.UUID{match.ID}).Model(&MatchRecord{}).Count(&savedCount).Error; err != nil {
			return err
		}
		if savedCount > 0 {
			return nil
		}
		return upsertBackup(tx, backup)
	})
	if err != nil {
		return fmt.Errorf("put backup: %w", err)
	}
	return nil
}

// ListBackups returns the owner's backups, newest first.
func (s *Service) ListBackups(ctx context.Context, ownerID uuid.UUID) ([]Backup, error) {
	var backups []Backup
	if err := selectBackups(s.db.WithContext(ctx), ownerID).Order("updated_at DESC").Find(&backups).Error; err != nil {
		return nil, fmt.Errorf("list backups: %w", err)
	}
	return backups, nil
}

// DeleteBackup removes a device's backup, if it has one.
func (s *Service) DeleteBackup(ctx context.Context, ownerID, deviceID uuid.UUID) error {
	if err := selectBackups(s.db.WithContext(ctx), ownerID).Delete(&Backup{}, "device_id = ?", deviceID).Error; err != nil {
		return fmt.Errorf("delete backup: %w", err)
	}
	return nil
}

func upsertBackup(tx *gorm.DB, backup Backup) error {
	isCurrent := gorm.Expr("active_match_backups.match_id <> excluded.match_id OR active_match_backups.updated_at <= excluded.updated_at")
	onConflict := clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isCurrent}}}
	if err := tx.Clauses(onConflict).Create(&backup).Error; err != nil {
		return err
	}
	excessDeviceIDs := selectBackups(tx, backup.OwnerID).Select("device_id").Order("received_at DESC").Offset(maxBackupsPerUser)
	return selectBackups(tx, backup.OwnerID).Delete(&Backup{}, "device_id IN (?)", excessDeviceIDs).Error
}

func deleteBackupsOfMatches(tx *gorm.DB, ownerID uuid.UUID, matchIDs []uuid.UUID) error {
	if err := selectBackups(tx, ownerID).Delete(&Backup{}, "match_id IN ?", matchIDs).Error; err != nil {
		return fmt.Errorf("delete backups of saved matches: %w", err)
	}
	return nil
}

func selectBackups(db *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return db.Model(&Backup{}).Where("owner_id = ?", ownerID)
}
