package catalog

import (
	"bytes"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"path"
	"strings"
	"sync"

	"go.yaml.in/yaml/v3"

	"punnet/server/internal/locale"
)

//go:embed data
var embeddedFiles embed.FS

var loadEmbedded = sync.OnceValue(func() *Catalog {
	dataFiles, err := fs.Sub(embeddedFiles, "data")
	if err != nil {
		panic(fmt.Errorf("open embedded catalog: %w", err))
	}
	embedded, err := LoadFS(dataFiles)
	if err != nil {
		panic(fmt.Errorf("load embedded catalog: %w", err))
	}
	return embedded
})

// Load returns the embedded catalog, which is parsed on the first call. It
// panics if the embedded files are malformed, which the package's tests rule out.
func Load() *Catalog {
	return loadEmbedded()
}

type foodRecord struct {
	Food      `yaml:",inline"`
	FamilyID  string `yaml:"family"`
	SwapSetID string `yaml:"swaps"`
}

type swapSetRecord struct {
	ID      string `yaml:"id"`
	Options []struct {
		TargetID string      `yaml:"to"`
		Ratio    float64     `yaml:"ratio"`
		Tip      locale.Text `yaml:"tip"`
		Dishes   []Dish      `yaml:"dishes"`
	} `yaml:"options"`
}

// LoadFS reads a catalog from the directories foods, families and swaps of
// files. It reports every duplicate id and unresolved reference.
func LoadFS(files fs.FS) (*Catalog, error) {
	loaded := &Catalog{foodsByID: map[string]*Food{}, foodsByCategoryTag: map[string]*Food{}}
	var records []*foodRecord
	foodsErr := readRecords(files, "foods", func(group Group, record *foodRecord) error {
		record.Group = group
		records = append(records, record)
		return loaded.addFood(&record.Food)
	})
	families := map[string]*Family{}
	familiesErr := readRecords(files, "families", func(_ Group, family *Family) error {
		return insertUnique(families, family.ID, family)
	})
	swapSets := map[string][]Swap{}
	swapsErr := readRecords(files, "swaps", func(_ Group, record *swapSetRecord) error {
		swaps, err := loaded.resolveSwaps(record)
		return errors.Join(err, insertUnique(swapSets, record.ID, swaps))
	})

	errs := []error{foodsErr, familiesErr, swapsErr}
	for _, record := range records {
		record.Family, record.Swaps = families[record.FamilyID], swapSets[record.SwapSetID]
		if record.Family == nil {
			errs = append(errs, fmt.Errorf("food %q: unknown family %q", record.ID, record.FamilyID))
		}
		if record.SwapSetID != "" && record.Swaps == nil {
			errs = append(errs, fmt.Errorf("food %q: unknown swap set %q", record.ID, record.SwapSetID))
		}
	}
	if err := errors.Join(errs...); err != nil {
		return nil, err
	}
	loaded.names = newNameIndex(loaded.foods)
	return loaded, nil
}

// readRecords calls visit for each record of each <group>.yaml file in directory.
func readRecords[Record any](files fs.FS, directory string, visit func(Group, *Record) error) error {
	filePaths, err := fs.Glob(files, directory+"/*.yaml")
	if err != nil {
		return fmt.Errorf("list %s: %w", directory, err)
	}
	var errs []error
	for _, filePath := range filePaths {
		content, err := fs.ReadFile(files, filePath)
		if err != nil {
			return fmt.Errorf("read %s: %w", filePath, err)
		}
		var records []Record
		decoder := yaml.NewDecoder(bytes.NewReader(content))
		decoder.KnownFields(true)
		if err := decoder.Decode(&records); err != nil {
			return fmt.Errorf("parse %s: %w", filePath, err)
		}
		group := Group(strings.TrimSuffix(path.Base(filePath), ".yaml"))
		for index := range records {
			if err := visit(group, &records[index]); err != nil {
				errs = append(errs, fmt.Errorf("%s: %w", filePath, err))
			}
		}
	}
	return errors.Join(errs...)
}

func insertUnique[Value any](values map[string]Value, key string, value Value) error {
	if _, exists := values[key]; exists {
		return fmt.Errorf("duplicate key %q", key)
	}
	values[key] = value
	return nil
}

func (c *Catalog) addFood(food *Food) error {
	if len(food.EnglishNames) == 0 || len(food.FrenchNames) == 0 {
		return fmt.Errorf("food %q: en and fr each need at least one name", food.ID)
	}
	c.foods = append(c.foods, food)
	errs := []error{insertUnique(c.foodsByID, food.ID, food)}
	for _, tag := range food.CategoryTags {
		errs = append(errs, insertUnique(c.foodsByCategoryTag, tag, food))
	}
	return errors.Join(errs...)
}

func (c *Catalog) resolveSwaps(record *swapSetRecord) ([]Swap, error) {
	swaps := make([]Swap, 0, len(record.Options))
	for _, option := range record.Options {
		target := c.foodsByID[option.TargetID]
		if target == nil {
			return nil, fmt.Errorf("swap set %q: unknown target %q", record.ID, option.TargetID)
		}
		swaps = append(swaps, Swap{Target: target, Ratio: option.Ratio, Tip: option.Tip, Dishes: option.Dishes})
	}
	return swaps, nil
}
