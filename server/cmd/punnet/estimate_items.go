package main

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"

	"github.com/spf13/cobra"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// estimateRow is one line of output. An absent value is null.
type estimateRow struct {
	Name       string           `json:"name"`
	Quantity   *float64         `json:"quantity"`
	Unit       *quantity.Unit   `json:"unit"`
	FoodID     *string          `json:"foodId"`
	Group      *catalog.Group   `json:"group"`
	MassKg     *float64         `json:"massKg"`
	CO2Kg      *float64         `json:"co2Kg"`
	TotalCO2Kg *float64         `json:"totalCo2Kg"`
	Grade      *footprint.Grade `json:"grade"`
}

func init() {
	rootCommand.AddCommand(newEstimateItemsCommand())
}

func newEstimateItemsCommand() *cobra.Command {
	var localeTag string
	var isRecipe bool
	command := &cobra.Command{
		Use:     "estimate-items",
		Short:   "Estimate each line of standard input, and print one JSON line for it",
		Example: `  echo "beef mince 0.5 kg" | punnet estimate-items --locale en-GB`,
		Args:    cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			estimateText := footprint.EstimateText
			if isRecipe {
				estimateText = footprint.EstimateIngredientText
			}
			foods, userLocale := catalog.Load(), locale.Parse(localeTag)
			return writeEstimates(command.InOrStdin(), command.OutOrStdout(), func(text string) footprint.Estimate {
				return estimateText(foods, text, userLocale)
			})
		},
	}
	command.Flags().StringVar(&localeTag, "locale", "en-US", "BCP 47 tag that decides regional names and units")
	command.Flags().BoolVar(&isRecipe, "recipe", false, "read the lines as recipe ingredients instead of list items")
	return command
}

func writeEstimates(input io.Reader, output io.Writer, estimateText func(string) footprint.Estimate) error {
	encoder := json.NewEncoder(output)
	encoder.SetEscapeHTML(false)
	scanner := bufio.NewScanner(input)
	lineNumber := 1
	for ; scanner.Scan(); lineNumber++ {
		if err := encoder.Encode(newEstimateRow(estimateText(scanner.Text()))); err != nil {
			return fmt.Errorf("write the estimate of line %d: %w", lineNumber, err)
		}
	}
	if err := scanner.Err(); err != nil {
		return fmt.Errorf("read line %d (at most %d bytes): %w", lineNumber, bufio.MaxScanTokenSize, err)
	}
	return nil
}

func newEstimateRow(estimate footprint.Estimate) estimateRow {
	row := estimateRow{Name: estimate.Name}
	if estimate.Amount.Quantity > 0 {
		row.Quantity = &estimate.Amount.Quantity
	}
	if estimate.Amount.Unit != quantity.NoUnit {
		row.Unit = &estimate.Amount.Unit
	}
	if food := estimate.Food; food != nil {
		row.FoodID, row.Group = &food.ID, &food.Group
	}
	if figures := estimate.Figures; figures != nil {
		row.MassKg, row.CO2Kg, row.TotalCO2Kg, row.Grade = &figures.MassKg, &figures.CO2Kg, &figures.TotalCO2Kg, &figures.Grade
	}
	return row
}
