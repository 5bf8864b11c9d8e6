version: '2'
linters:
  default: standard
  enable: [bodyclose, copyloopvar, errorlint, gocognit, intrange, nilerr, revive, unconvert, usestdlibvars]
  settings:
    gocognit:
      min-complexity: 25
  exclusions:
    generated: strict
formatters:
  enable: [gofmt]
