// Package knowledge holds the embedded topics, certifications, brand evidence and seasons of the guides.
package knowledge

import (
	"cmp"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"path"
	"slices"
	"strings"
	"sync"

	"github.com/goccy/go-yaml"

	"punnet/server/internal/catalog"
)

//go:embed data
var embeddedFiles embed.FS

// Base is an immutable knowledge base. It is safe for concurrent use.
type Base struct {
	// Topics is in alphabetical order of id.
	Topics         []*Topic
	Certifications []Certification
	// Concerns and Positives are newest first, with the notes of one report adjacent.
	Concerns  []BrandNote
	Positives []BrandNote
	// Seasons holds months by food id and region.
	Seasons map[string]map[string][]int

	topicByFoodID   map[string]*Topic
	topicByFamilyID map[string]*Topic
	topicByName     map[string]*Topic
}

// Load returns the embedded knowledge base, which is parsed on the first call.
var Load = sync.OnceValues(func() (*Base, error) {
	files, err := fs.Sub(embeddedFiles, "data")
	if err != nil {
		return nil, err
	}
	return LoadFS(files)
})

// LoadFS reads a knowledge base. It drops each brand note that has no http(s) source.
func LoadFS(files fs.FS) (*Base, error) {
	base := &Base{topicByFoodID: map[string]*Topic{}, topicByFamilyID: map[string]*Topic{}, topicByName: map[string]*Topic{}}
	err := errors.Join(
		decodeFile(files, "certifications.yaml", &base.Certifications),
		decodeFile(files, "brands/concerns.yaml", &base.Concerns),
		decodeFile(files, "brands/positives.yaml", &base.Positives),
		decodeFile(files, "seasons.yaml", &base.Seasons),
		base.loadTopics(files),
	)
	if err != nil {
		return nil, err
	}
	base.Concerns, base.Positives = prepareBrandNotes(base.Concerns), prepareBrandNotes(base.Positives)
	return base, nil
}

func (b *Base) loadTopics(files fs.FS) error {
	fileNames, err := fs.Glob(files, "topics/*.yaml")
	for _, fileName := range fileNames {
		topic := &Topic{ID: strings.TrimSuffix(path.Base(fileName), ".yaml")}
		err = errors.Join(err, decodeFile(files, fileName, topic), b.addTopic(topic))
	}
	slices.SortFunc(b.Topics, func(first, second *Topic) int { return cmp.Compare(first.ID, second.ID) })
	return err
}

func (b *Base) addTopic(topic *Topic) error {
	b.Topics = append(b.Topics, topic)
	var names []string
	for _, name := range append([]string{topic.Name.EN, topic.Name.FR, cmp.Or(topic.BritishName, topic.Name.EN)}, topic.Aliases...) {
		names = append(names, catalog.NormalizeName(name))
	}
	return errors.Join(
		indexTopic(b.topicByFoodID, append([]string{topic.TypicalFoodID}, topic.FoodIDs...), topic),
		indexTopic(b.topicByFamilyID, topic.FamilyIDs, topic),
		indexTopic(b.topicByName, names, topic),
	)
}

func indexTopic(index map[string]*Topic, keys []string, topic *Topic) error {
	for _, key := range keys {
		if other := index[key]; other != nil && other != topic {
			return fmt.Errorf("topics %s and %s both claim %q", other.ID, topic.ID, key)
		}
		index[key] = topic
	}
	return nil
}

func decodeFile(files fs.FS, fileName string, target any) error {
	content, err := fs.ReadFile(files, fileName)
	if err == nil {
		err = yaml.UnmarshalWithOptions(content, target, yaml.Strict())
	}
	if err != nil {
		return fmt.Errorf("load guide data %s: %w", fileName, err)
	}
	return nil
}

func prepareBrandNotes(notes []BrandNote) []BrandNote {
	var sourcedNotes []BrandNote
	for _, note := range notes {
		note.Sources = slices.DeleteFunc(note.Sources, func(source Source) bool { return !isWebURL(source.URL) })
		if len(note.Sources) > 0 {
			sourcedNotes = append(sourcedNotes, note)
		}
	}
	slices.SortFunc(sourcedNotes, func(a, b BrandNote) int {
		return cmp.Or(cmp.Compare(b.Year, a.Year), cmp.Compare(a.Sources[0].URL, b.Sources[0].URL), cmp.Compare(a.Brand, b.Brand))
	})
	return sourcedNotes
}

func isWebURL(text string) bool {
	parsedURL, err := url.Parse(text)
	return err == nil && parsedURL.Host != "" && (parsedURL.Scheme == "http" || parsedURL.Scheme == "https")
}
