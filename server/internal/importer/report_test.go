package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/importer"
)

func TestReportListsChangesAndSkippedRecordsBeforeTotals(t *testing.T) {
	report := importer.Report{
		{Locator: "line 2", Name: "Ace", Outcome: importer.Added},
		{Locator: "line 3", Name: "Regal", Outcome: importer.Updated, Reason: "changed phone"},
		{Locator: "line 4", Name: "Plaza", Outcome: importer.Unchanged},
		{Locator: "line 5", Name: "Oracle", Outcome: importer.Skipped, Reason: "coordinates are missing"},
	}

	expected := `line 2: added "Ace"
line 3: updated "Regal": changed phone
line 5: skipped "Oracle": coordinates are missing
1 added, 1 updated, 1 unchanged, 1 skipped`
	assert.Equal(t, expected, report.String())
}
