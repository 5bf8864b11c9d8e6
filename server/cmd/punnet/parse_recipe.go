package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"punnet/server/internal/locale"
	"punnet/server/internal/platform/ocr"
	"punnet/server/internal/platform/picture"
	"punnet/server/internal/platform/safehttp"
	"punnet/server/internal/recipe/extract"
)

func init() {
	rootCommand.AddCommand(newParseRecipeCommand())
}

func newParseRecipeCommand() *cobra.Command {
	var localeTag string
	command := &cobra.Command{
		Use:   "parse-recipe FILE...",
		Short: "Print the recipe in each UTF-8 HTML file or image as a JSON line",
		Args:  cobra.MinimumNArgs(1),
		RunE: func(command *cobra.Command, paths []string) error {
			encoder := json.NewEncoder(command.OutOrStdout())
			encoder.SetEscapeHTML(false)
			for _, path := range paths {
				draft, err := parseRecipeFile(command.Context(), path, locale.Parse(localeTag).Language)
				if err := encoder.Encode(formatParseResult(draft, err)); err != nil {
					return fmt.Errorf("write result for %s: %w", path, err)
				}
			}
			return nil
		},
	}
	command.Flags().StringVar(&localeTag, "locale", "en-US", "language of the text in images, as a BCP 47 tag")
	return command
}

func formatParseResult(draft extract.Draft, err error) map[string]any {
	if err != nil {
		return map[string]any{"error": err.Error()}
	}
	return map[string]any{"title": draft.Title, "ingredientLines": draft.IngredientLines, "steps": append([]string{}, draft.Steps...)}
}

func parseRecipeFile(ctx context.Context, path string, language locale.Language) (extract.Draft, error) {
	if info, err := os.Stat(path); err == nil && info.Size() > safehttp.MaxBodyBytes {
		return extract.Draft{}, errors.New("file exceeds the limit of 10 MB")
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return extract.Draft{}, err
	}
	if strings.HasPrefix(http.DetectContentType(content), "image/") {
		return parseRecipePhoto(ctx, content, language)
	}
	return extract.ParsePage(content)
}

func parseRecipePhoto(ctx context.Context, content []byte, language locale.Language) (extract.Draft, error) {
	photo, err := picture.Decode(content)
	if err != nil {
		return extract.Draft{}, err
	}
	config, err := env.ParseAs[ocr.VisionConfig]()
	if err != nil {
		return extract.Draft{}, err
	}
	reader, err := ocr.NewReader(ctx, config)
	if err != nil {
		return extract.Draft{}, err
	}
	transcript, err := reader.ReadText(ctx, photo, language)
	if err != nil {
		return extract.Draft{}, err
	}
	return extract.ParseTranscript(transcript)
}
