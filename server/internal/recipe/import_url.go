package recipe

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/net/html/charset"

	"punnet/server/internal/account"
	"punnet/server/internal/platform/safehttp"
	"punnet/server/internal/recipe/extract"
)

// pageImageTimeout keeps an import, whose page may take 10 s, within the app's timeout of 15 s.
const pageImageTimeout = 3 * time.Second

var (
	explicitURL   = regexp.MustCompile(`(?i)\bhttps?://[^\s<>"“”«»]+`)
	schemelessURL = regexp.MustCompile(`^[\pL\d-]+(?:\.[\pL\d-]+)+(?::\d+)?(?:[/?#]\S*)?$`)
)

// ImportURL saves the recipe of the page that text links to. After an error nothing is saved.
func (s *Service) ImportURL(ctx context.Context, user account.User, id uuid.UUID, text string) (Import, error) {
	address, err := parseSharedURL(text)
	if err != nil {
		return Import{}, err
	}
	return s.runImportOnce(ctx, user, id, func() error {
		draft, pageURL, err := s.fetchDraft(ctx, address)
		if err != nil {
			return err
		}
		record, err := s.newRecord(user, id, SourceURL, draft)
		if err != nil {
			return err
		}
		record.SourceURL = new(pageURL.String())
		if record.ImageID, err = s.copyPageImage(ctx, user, pageURL, draft.ImageURL); err != nil {
			s.Logger.InfoContext(ctx, "recipe saved without its page's image", "error", err)
		}
		return insertRecord(s.Database.WithContext(ctx), record)
	})
}

// parseSharedURL accepts an address without a scheme, or inside the sentence that another app shares.
func parseSharedURL(text string) (*url.URL, error) {
	text = strings.TrimSpace(text)
	if schemelessURL.MatchString(text) {
		text = "https://" + text
	}
	rawURL := strings.TrimRight(explicitURL.FindString(text), ".,;!?")
	if !strings.Contains(rawURL, "(") {
		rawURL = strings.TrimRight(rawURL, ")")
	}
	address, err := url.Parse(rawURL)
	if err != nil || address.Hostname() == "" {
		return nil, ErrInvalidURL
	}
	address.Host, address.User = strings.ToLower(address.Host), nil
	return address, nil
}

// fetchDraft also returns the page's address after redirects.
func (s *Service) fetchDraft(ctx context.Context, address *url.URL) (extract.Draft, *url.URL, error) {
	response, err := s.Fetcher.Fetch(ctx, address, "text/html,application/xhtml+xml,*/*;q=0.8")
	if errors.Is(err, safehttp.ErrBodyTooLarge) {
		return extract.Draft{}, nil, ErrPageTooLarge
	}
	if err != nil {
		return extract.Draft{}, nil, errors.Join(ErrPageUnavailable, err)
	}
	decoder, err := charset.NewReader(bytes.NewReader(response.Body), response.ContentType)
	if err != nil {
		return extract.Draft{}, nil, ErrNoRecipeOnPage
	}
	page, err := io.ReadAll(decoder)
	if err != nil {
		return extract.Draft{}, nil, errors.Join(ErrPageUnavailable, err)
	}
	draft, err := extract.ParsePage(page)
	if err != nil {
		return extract.Draft{}, nil, ErrNoRecipeOnPage
	}
	return draft, response.URL, nil
}

// copyPageImage stores the page's image, so that the app never requests a third party's address.
func (s *Service) copyPageImage(ctx context.Context, user account.User, pageURL *url.URL, imageURL string) (*uuid.UUID, error) {
	if imageURL == "" {
		return nil, nil
	}
	address, err := pageURL.Parse(strings.TrimSpace(imageURL))
	if err != nil {
		return nil, errors.New("image address is not a valid URL")
	}
	ctx, cancel := context.WithTimeout(ctx, pageImageTimeout)
	defer cancel()
	response, err := s.Fetcher.Fetch(ctx, address, "image/webp,image/jpeg,image/png")
	if err != nil {
		return nil, err
	}
	image, err := validateImage(response.Body)
	if err != nil {
		return nil, err
	}
	imageID, err := s.storeImage(ctx, user, image)
	if err != nil {
		return nil, err
	}
	return &imageID, nil
}
