name: {en: Mozzarella, fr: Mozzarella}
food: mozzarella
foods: [burrata, ricotta, queso-fresco, paneer]
evidenceCategories: [fresh cheese]
summary:
  en: Lighter than aged cheese, but eaten in bigger pieces.
  fr: Plus légère qu’un fromage affiné, mais on en met plus.
drivers:
  en: Fresh cheeses keep more of their water, so a kilo takes less milk than cheddar. That milk is still about four fifths of the footprint.
  fr: 'Les fromages frais gardent plus d’eau : un kilo demande moins de lait qu’un emmental. Ce lait fait tout de même environ quatre cinquièmes de l’empreinte.'
serving:
  grams: 60
  label: {en: serving, fr: portion}
comparison: [feta, ricotta, mozzarella, cottage-cheese, tofu]
widerImpacts:
  - kind: waste
    title: {en: A short life once opened, fr: Vite périmée une fois ouverte}
    detail:
      en: Fresh cheese sours within days, taking all the milk that made it to the bin.
      fr: Un fromage frais tourne en quelques jours, et tout le lait qu’il a demandé est perdu.
  - kind: animal_welfare
    title: {en: Unwanted male calves, fr: Des veaux mâles sans débouché}
    detail:
      en: Buffalo dairies have little market for male calves, and investigators have found them neglected.
      fr: Les élevages de bufflonnes ont peu de débouchés pour les mâles, et des enquêtes en ont trouvé à l’abandon.
actions:
  - icon: portion
    title: {en: Tear it small, fr: Effilochez-la finement}
    detail:
      en: One ball covers a whole pizza or salad when it is drained and torn.
      fr: Égouttée et effilochée, une boule couvre toute une pizza ou une salade.
  - icon: swap
    title: {en: Layer with cottage cheese, fr: Du cottage dans les lasagnes}
    detail:
      en: It melts into lasagne and bakes with about half the footprint of ricotta.
      fr: Il fond dans les gratins avec environ moitié moins d’empreinte que la ricotta.
    contains: [dairy]
  - icon: swap
    title: {en: Use tofu like paneer, fr: Le tofu façon paneer}
    detail:
      en: Firm tofu holds its shape in a curry and crumbles like ricotta.
      fr: Le tofu ferme se tient dans un curry et s’émiette comme la ricotta.
    contains: [soy]
  - icon: store
    title: {en: Keep it in its liquid, fr: Gardez-la dans son jus}
    detail:
      en: Half a ball lasts a couple of days covered in its brine.
      fr: Une demi-boule tient deux jours, couverte de sa saumure.
  - icon: freeze
    title: {en: Freeze it for baking, fr: Congelez-la pour les gratins}
    detail:
      en: The texture changes, but you won’t notice once it has melted.
      fr: Sa texture change, mais cela ne se voit plus une fois fondue.
certifications: [organic, certified-humane]
