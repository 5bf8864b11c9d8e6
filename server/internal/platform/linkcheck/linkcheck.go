// Package linkcheck finds the links that no longer open.
package linkcheck

import (
	"context"
	"net/http"
	"slices"

	"golang.org/x/sync/errgroup"
)

const maxConcurrentRequests = 8

// Problem is a link that did not answer with a success.
type Problem struct {
	URL    string
	Reason string
	// IsDead is false where the site refused the checker, so that only a browser can tell.
	IsDead bool
}

var refusalStatuses = []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusTooManyRequests}

// FindProblems requests each of urls, following redirects, and returns the problems in the order of urls.
func FindProblems(ctx context.Context, client *http.Client, urls []string) []Problem {
	problems := make([]Problem, len(urls))
	var requests errgroup.Group
	requests.SetLimit(maxConcurrentRequests)
	for index, url := range urls {
		requests.Go(func() error {
			problems[index] = checkURL(ctx, client, url)
			return nil
		})
	}
	_ = requests.Wait()
	return slices.DeleteFunc(problems, func(problem Problem) bool { return problem == Problem{} })
}

// checkURL returns the zero Problem for a link that opens.
func checkURL(ctx context.Context, client *http.Client, url string) Problem {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	if err != nil {
		return Problem{URL: url, Reason: err.Error(), IsDead: true}
	}
	request.Header.Set("User-Agent", "Punnet link checker")
	response, err := client.Do(request)
	if err != nil {
		return Problem{URL: url, Reason: err.Error(), IsDead: true}
	}
	_ = response.Body.Close()
	if response.StatusCode < http.StatusBadRequest {
		return Problem{}
	}
	return Problem{URL: url, Reason: response.Status, IsDead: !slices.Contains(refusalStatuses, response.StatusCode)}
}
