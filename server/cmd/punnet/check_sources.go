package main

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/spf13/cobra"

	"punnet/server/internal/guide/knowledge"
	"punnet/server/internal/platform/linkcheck"
)

const sourceRequestTimeout = 20 * time.Second

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "check-sources [URL...]",
		Short: "Report the dead links among the guides' sources, or among the given URLs",
		RunE: func(command *cobra.Command, urls []string) error {
			if len(urls) == 0 {
				base, err := knowledge.Load()
				if err != nil {
					return err
				}
				urls = base.ListURLs()
			}
			return reportDeadLinks(command.Context(), command.OutOrStdout(), urls)
		},
	})
}

// reportDeadLinks prints one tab-separated line per problem, and returns an error if any link is dead.
func reportDeadLinks(ctx context.Context, output io.Writer, urls []string) error {
	deadCount := 0
	for _, problem := range linkcheck.FindProblems(ctx, &http.Client{Timeout: sourceRequestTimeout}, urls) {
		verdict := "refused"
		if problem.IsDead {
			verdict = "dead"
			deadCount++
		}
		if _, err := fmt.Fprintf(output, "%s\t%s\t%s\n", verdict, problem.URL, problem.Reason); err != nil {
			return err
		}
	}
	if deadCount > 0 {
		return fmt.Errorf("%d of %d links are dead", deadCount, len(urls))
	}
	_, err := fmt.Fprintf(output, "No dead link among %d.\n", len(urls))
	return err
}
