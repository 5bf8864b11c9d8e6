// Command punnet runs the API server, the worker and the operator's tools.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

var rootCommand = &cobra.Command{
	Use:               "punnet",
	Short:             "Punnet's server and operator tools",
	SilenceUsage:      true,
	CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// The first signal asks for a graceful stop; a second one then ends the process.
	context.AfterFunc(ctx, stop)
	if rootCommand.ExecuteContext(ctx) != nil {
		os.Exit(1)
	}
}
