- id: beef
  options:
    - {to: ground-chicken, ratio: 1}
    - {to: dry-lentils, ratio: 0.5}
- id: chicken
  options:
    - {to: dry-lentils, ratio: 0.5}
