# The illustration of a step, by the first entry whose pattern its text matches.
- { pattern: 'simmer|\bboil|\bstew|mijot|bouill|ébullition', illustration: pot-of-food }
- { pattern: '\bfry|saut[eé]|\bsear\b|\bbrown the|frying pan|skillet|revenir|poêle|\bdore[rz]', illustration: cooking }
- { pattern: '\boven|\bbake|\broast|\bgrill|au four|le four|enfourn', illustration: fire }
- { pattern: '\bserve|\bgarnish|servir|servez|dresse[rz]', illustration: fork-and-knife-with-plate }
- { pattern: '\bchop\b|\bslice\b|\bdice\b|\bcut\b|\bpeel\b|coupe[rz]|mince[rz]|pluche[rz]|hache[rz]', illustration: kitchen-knife }
- { pattern: '\bchill\b|fridge|refrigerat|\brest\b|réfrigérateur|reposer|au frais', illustration: hourglass-not-done }
- { pattern: '\bwhisk|\bmix|\bbeat\b|\bfold\b|\bcombine|\btoss\b|mélange|fouette|batt(re|ez)', illustration: bowl-with-spoon }
- { pattern: '^', illustration: shallow-pan-of-food }
