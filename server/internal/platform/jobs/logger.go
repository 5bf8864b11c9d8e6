package jobs

import (
	"fmt"
	"log/slog"
)

// logger sends asynq's log lines to slog.
type logger struct{}

func (logger) Debug(values ...any) { slog.Debug(fmt.Sprint(values...)) }
func (logger) Info(values ...any)  { slog.Info(fmt.Sprint(values...)) }
func (logger) Warn(values ...any)  { slog.Warn(fmt.Sprint(values...)) }
func (logger) Error(values ...any) { slog.Error(fmt.Sprint(values...)) }
func (logger) Fatal(values ...any) { panic(fmt.Sprint(values...)) }
