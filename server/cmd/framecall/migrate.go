package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"framecall/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			db, err := openDatabase(command.Context())
			if err != nil {
				return err
			}
			defer database.Close(db)

			appliedCount, err := database.Migrate(command.Context(), db)
			if err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "Migrations applied: %d\n", appliedCount)
			return nil
		},
	}
}
