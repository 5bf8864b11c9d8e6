package main

import (
	"errors"
	"fmt"
	"os"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"punnet/server/internal/instacart/price"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "import-prices FILE",
		Short: "Import typical prices from a CSV file with the columns barcode, region and price",
		Args:  cobra.ExactArgs(1),
		RunE:  importPrices,
	})
}

func importPrices(command *cobra.Command, arguments []string) error {
	file, err := os.Open(arguments[0])
	if err != nil {
		return err
	}
	prices, err := price.ParseCSV(file)
	if err = errors.Join(err, file.Close()); err != nil {
		return fmt.Errorf("no price was imported:\n%w", err)
	}
	return runWithDatabase(command.Context(), func(database *gorm.DB) error {
		if err := price.Save(command.Context(), database, prices); err != nil {
			return err
		}
		_, err := fmt.Fprintf(command.OutOrStdout(), "Imported %d prices.\n", len(prices))
		return err
	})
}
