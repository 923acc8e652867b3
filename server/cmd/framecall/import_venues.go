package main

import (
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"framecall/server/internal/clock"
	"framecall/server/internal/database"
	"framecall/server/internal/importer"
)

func newImportVenuesCommand() *cobra.Command {
	var options importer.Options
	command := &cobra.Command{
		Use:   "import-venues FILE",
		Short: "Add and update venues from a CSV, Overpass JSON or GeoJSON file",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return importVenues(command, arguments[0], options)
		},
	}
	command.Flags().BoolVar(&options.DryRun, "dry-run", false, "print the report without saving anything")
	return command
}

func importVenues(command *cobra.Command, filePath string, options importer.Options) error {
	content, err := os.ReadFile(filePath)
	if err != nil {
		return err
	}
	records, err := importer.Parse(content)
	if err != nil {
		return fmt.Errorf("read %s: %w", filePath, err)
	}

	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)

	report, err := importer.Import(command.Context(), db, clock.System{}, records, options)
	if err != nil {
		return fmt.Errorf("import %s: %w", filePath, err)
	}
	fmt.Fprintln(command.OutOrStdout(), report)
	if options.DryRun {
		fmt.Fprintln(command.OutOrStdout(), "Dry run: nothing was saved.")
	}
	return nil
}
