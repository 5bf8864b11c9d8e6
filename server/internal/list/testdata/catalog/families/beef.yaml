# The figures in this catalog are round numbers for tests, not data.
- id: test
