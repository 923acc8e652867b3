package importer

import (
	"fmt"
	"strings"
)

// Outcome is what an import did with a record.
type Outcome string

// The outcomes of a record.
const (
	Added     Outcome = "added"
	Updated   Outcome = "updated"
	Unchanged Outcome = "unchanged"
	Skipped   Outcome = "skipped"
)

// Result is the outcome of one record.
type Result struct {
	Locator string
	Name    string
	Outcome Outcome
	// Reason is set for Updated and Skipped.
	Reason string
}

// Report holds one Result per record, in file order.
type Report []Result

func newResult(record Record, outcome Outcome, reason string) Result {
	return Result{Locator: record.Locator, Name: record.Details.Name, Outcome: outcome, Reason: reason}
}

func (r Result) String() string {
	line := fmt.Sprintf("%s: %s %q", r.Locator, r.Outcome, r.Name)
	if r.Reason == "" {
		return line
	}
	return line + ": " + r.Reason
}

// Count returns the number of records with outcome.
func (r Report) Count(outcome Outcome) int {
	recordCount := 0
	for _, result := range r {
		if result.Outcome == outcome {
			recordCount++
		}
	}
	return recordCount
}

// String lists the added, updated and skipped records, then the totals.
func (r Report) String() string {
	var lines []string
	for _, result := range r {
		if result.Outcome != Unchanged {
			lines = append(lines, result.String())
		}
	}
	totals := fmt.Sprintf("%d added, %d updated, %d unchanged, %d skipped",
		r.Count(Added), r.Count(Updated), r.Count(Unchanged), r.Count(Skipped))
	return strings.Join(append(lines, totals), "\n")
}
