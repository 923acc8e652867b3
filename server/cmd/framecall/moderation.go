package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"framecall/server/internal/clock"
	"framecall/server/internal/config"
	"framecall/server/internal/database"
	"framecall/server/internal/moderation"
	"framecall/server/internal/realtime"
)

// moderationAction changes the report, content or user with the given ID.
type moderationAction func(service *moderation.Service, ctx context.Context, id uuid.UUID) error

func newModerationCommands() []*cobra.Command {
	return []*cobra.Command{
		{
			Use:   "list-reports",
			Short: "Print the users' reports, oldest first",
			Args:  cobra.NoArgs,
			RunE:  listReports,
		},
		{
			Use:   "dismiss-report REPORT_ID",
			Short: "Delete a report and keep its subject",
			Args:  cobra.ExactArgs(1),
			RunE: func(command *cobra.Command, args []string) error {
				return runModerationAction(command, (*moderation.Service).DismissReport, args[0], "Dismissed report")
			},
		},
		{
			Use:   "remove-content {message|invite|venue} ID",
			Short: "Delete a message, an invite or a venue, with its reports",
			Args:  cobra.ExactArgs(2),
			RunE:  removeContent,
		},
		{
			Use:   "suspend-user USER_ID",
			Short: "Sign a user out, refuse their sign-in and hide their content",
			Args:  cobra.ExactArgs(1),
			RunE: func(command *cobra.Command, args []string) error {
				return runModerationAction(command, (*moderation.Service).SuspendUser, args[0], "Suspended user")
			},
		},
		{
			Use:   "reinstate-user USER_ID",
			Short: "End a user's suspension",
			Args:  cobra.ExactArgs(1),
			RunE: func(command *cobra.Command, args []string) error {
				return runModerationAction(command, (*moderation.Service).ReinstateUser, args[0], "Reinstated user")
			},
		},
	}
}

func listReports(command *cobra.Command, _ []string) error {
	return runWithModerationService(command, func(service *moderation.Service) error {
		reports, err := service.ListReports(command.Context())
		if err != nil {
			return err
		}
		for _, report := range reports {
			printUserReport(command.OutOrStdout(), report)
		}
		fmt.Fprintf(command.OutOrStdout(), "Reports: %d\n", len(reports))
		return nil
	})
}

// printUserReport quotes users' text, so that it cannot send control characters to the terminal.
func printUserReport(output io.Writer, report moderation.Report) {
	fmt.Fprintf(output, "Report %s\n", report.ID)
	fmt.Fprintf(output, "  Time:     %s\n", report.CreatedAt.Format(time.RFC3339))
	fmt.Fprintf(output, "  Reporter: %s\n", report.ReporterID)
	fmt.Fprintf(output, "  Reason:   %s %q\n", report.Reason, report.Comment)
	fmt.Fprintf(output, "  Subject:  %s %s\n", report.SubjectType, report.SubjectID)
	if report.AuthorID != nil {
		fmt.Fprintf(output, "  Author:   %s\n", report.AuthorID)
	}
	fmt.Fprintf(output, "  Content:  %q\n\n", report.Content)
}

func removeContent(command *cobra.Command, args []string) error {
	contentType, idText := args[0], args[1]
	action := func(service *moderation.Service, ctx context.Context, id uuid.UUID) error {
		return service.RemoveContent(ctx, moderation.SubjectType(contentType), id)
	}
	return runModerationAction(command, action, idText, "Removed "+contentType)
}

func runModerationAction(command *cobra.Command, action moderationAction, idText, confirmation string) error {
	id, err := uuid.Parse(idText)
	if err != nil {
		return fmt.Errorf("parse ID %q: %w", idText, err)
	}
	return runWithModerationService(command, func(service *moderation.Service) error {
		if err := action(service, command.Context(), id); err != nil {
			return err
		}
		fmt.Fprintln(command.OutOrStdout(), confirmation, id)
		return nil
	})
}

// runWithModerationService connects to Redis too, so that a suspension closes the user's sockets on every replica.
func runWithModerationService(command *cobra.Command, run func(*moderation.Service) error) error {
	settings, err := config.LoadStores()
	if err != nil {
		return err
	}
	db, err := database.Open(command.Context(), settings.Database)
	if err != nil {
		return err
	}
	defer database.Close(db)
	redisClient, err := database.OpenRedis(settings.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()

	hub := realtime.NewHub(redisClient, settings.RedisNamespace, slog.Default())
	return run(moderation.NewService(db, clock.System{}, hub))
}
