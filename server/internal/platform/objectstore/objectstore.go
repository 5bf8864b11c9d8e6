// Package objectstore keeps private objects in an S3-compatible bucket.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/aws/retry"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

const (
	requestTimeout = 10 * time.Second
	maxRetryDelay  = 300 * time.Millisecond
)

// ErrNotFound reports that the bucket has no object with the requested key.
var ErrNotFound = errors.New("object not found")

// Config locates the bucket. An empty Endpoint selects Amazon S3.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Store reads and writes the objects of one bucket.
type Store struct {
	client *s3.Client
	bucket *string
}

// New creates a store. It connects on first use.
func New(config Config) *Store {
	options := s3.Options{
		Region:      config.Region,
		Credentials: credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		HTTPClient:  awshttp.NewBuildableClient().WithTimeout(requestTimeout),
		Retryer:     retry.AddWithMaxBackoffDelay(retry.NewStandard(), maxRetryDelay),
		// Several S3-compatible stores reject the SDK's default CRC32 checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if config.Endpoint != "" {
		options.BaseEndpoint = &config.Endpoint
		options.UsePathStyle = true
	}
	return &Store{client: s3.New(options), bucket: &config.Bucket}
}

// PutObject creates or replaces the object at key.
func (s *Store) PutObject(ctx context.Context, key, contentType string, content []byte) error {
	input := &s3.PutObjectInput{Bucket: s.bucket, Key: &key, ContentType: &contentType, Body: bytes.NewReader(content)}
	if _, err := s.client.PutObject(ctx, input); err != nil {
		return fmt.Errorf("put object %q: %w", key, err)
	}
	return nil
}

// GetObject returns the content of the object at key, or ErrNotFound.
func (s *Store) GetObject(ctx context.Context, key string) ([]byte, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get object %q: %w", key, err)
	}
	defer func() { _ = output.Body.Close() }()
	content, err := io.ReadAll(output.Body)
	if err != nil {
		return nil, fmt.Errorf("read object %q: %w", key, err)
	}
	return content, nil
}

// DeleteObject removes the object at key. A missing object is not an error.
func (s *Store) DeleteObject(ctx context.Context, key string) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete object %q: %w", key, err)
	}
	return nil
}
