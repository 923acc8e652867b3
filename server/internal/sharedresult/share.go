package sharedresult

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/player"
	"framecall/server/internal/realtime"
	"framecall/server/internal/record"
)

// ShareMatches is the [record.MatchHook]. It closes the results whose copies
// are among matches, and offers each other match against a contact, once.
func (s *Service) ShareMatches(tx *gorm.DB, ownerID uuid.UUID, matches []*record.MatchRecord) (func(context.Context), error) {
	originals, err := confirmCopies(tx, ownerID, matches)
	if err != nil {
		return nil, err
	}
	shareable, err := filterAgainstContacts(tx, ownerID, originals)
	if err != nil {
		return nil, err
	}
	latestIDByRecipient, err := s.createResults(tx, ownerID, shareable)
	if err != nil {
		return nil, err
	}

	// One event per recipient, so that a backlog of offline saves is one notification.
	batch := s.notifier.NewBatch(tx)
	for recipientID, resultID := range latestIDByRecipient {
		event := realtime.Event{Type: realtime.EventSharedResult, ID: resultID, FromID: ownerID}
		if err := batch.Add(recipientID, event); err != nil {
			return nil, err
		}
	}
	return batch.Send, nil
}

// confirmCopies closes the owner's results that have the ID of a match, and returns the other matches.
func confirmCopies(tx *gorm.DB, ownerID uuid.UUID, matches []*record.MatchRecord) ([]*record.MatchRecord, error) {
	var matchIDs []uuid.UUID
	for _, match := range matches {
		matchIDs = append(matchIDs, match.ID)
	}
	copyIDs, err := closeResults(tx, ownerID, matchIDs)
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(slices.Clone(matches), func(match *record.MatchRecord) bool {
		return slices.Contains(copyIDs, match.ID)
	}), nil
}

func filterAgainstContacts(tx *gorm.DB, ownerID uuid.UUID, matches []*record.MatchRecord) ([]*record.MatchRecord, error) {
	matchesByOpponent := make(map[uuid.UUID][]*record.MatchRecord)
	for _, match := range matches {
		if opponentID := match.Match.OpponentUserID; opponentID != nil {
			matchesByOpponent[*opponentID] = append(matchesByOpponent[*opponentID], match)
		}
	}
	if len(matchesByOpponent) == 0 {
		return nil, nil
	}

	contactIDs, err := player.FilterContacts(tx, ownerID, slices.Collect(maps.Keys(matchesByOpponent)))
	if err != nil {
		return nil, err
	}
	var shareable []*record.MatchRecord
	for _, contactID := range contactIDs {
		shareable = append(shareable, matchesByOpponent[contactID]...)
	}
	return shareable, nil
}

// createResults skips each match that was shared before, and returns the ID of each recipient's last new result.
func (s *Service) createResults(tx *gorm.DB, ownerID uuid.UUID, matches []*record.MatchRecord) (map[uuid.UUID]uuid.UUID, error) {
	latestIDByRecipient := make(map[uuid.UUID]uuid.UUID)
	for _, match := range matches {
		result := Result{
			ID:        uuid.New(),
			FromID:    ownerID,
			ToID:      *match.Match.OpponentUserID,
			MatchID:   match.ID,
			Snapshot:  match.Match,
			CreatedAt: s.clock.Now(),
		}
		insertion := tx.Omit(clause.Associations).Clauses(clause.OnConflict{DoNothing: true}).Create(&result)
		if insertion.Error != nil {
			return nil, fmt.Errorf("create shared result: %w", insertion.Error)
		}
		if insertion.RowsAffected > 0 {
			latestIDByRecipient[result.ToID] = result.ID
		}
	}
	return latestIDByRecipient, nil
}
