import type { guides as english } from '../en/guides';
import type { Translation } from '../translation';

export const guides: Translation<typeof english> = {
  offline: 'Vos guides restent lisibles.',
  entry: {
    title: 'Qu’achetez-vous ?',
    region: 'Conseils, labels et marques · {{region}}',
    label: 'Aliment ou produit',
    generate: 'Créer',
    missing: 'Saisissez d’abord un produit, comme « café ».',
  },
  topics: {
    all: 'Tous les sujets',
    hint: 'Il en manque un ? Saisissez n’importe quel aliment.',
    fromLists: 'D’après vos listes',
    others: 'Autres sujets',
  },
  saved: {
    title: 'Guides enregistrés',
    count_one: '{{count}} guide',
    count_other: '{{count}} guides',
    search: 'Rechercher dans vos guides',
    noFigure: 'Pas de chiffre CO₂',
    emptyTitle: 'Sachez quoi choisir',
    emptyMessage: 'Créez un guide : il reste ici, à portée de main en rayon, même sans réseau.',
    noMatchTitle: 'Aucun guide ne correspond',
    noMatchMessage: 'Essayez un autre mot ou créez un nouveau guide ci-dessus.',
  },
  unknown: {
    title: 'Pas encore de guide pour « {{query}} »',
    message: 'Essayez un nom plus simple, comme « thé » ou « shampoing ».',
    nearest: 'Vous cherchiez peut-être',
    browse: 'Parcourir les guides',
  },
  guide: {
    title: 'Guide',
    regenerate: 'Actualiser le guide',
    regenerated: 'Votre guide est à jour.',
    otherRegion: 'Votre région a changé : {{region}}.',
    update: 'Mettre à jour',
    delete: 'Supprimer le guide',
    deleteTitle: 'Supprimer ce guide ?',
    deleteMessage: 'Vous pourrez le recréer à tout moment.',
    generated: 'Créé le {{date}}.',
  },
  hero: {
    perKg: 'CO₂e par kg',
    perServing: 'CO₂e par {{serving}}',
    noFigure: 'Nos données couvrent l’alimentation : ce guide n’a donc pas de chiffre CO₂.',
  },
  footprint: {
    title: 'Ce qui compose son empreinte',
    basis: '{{name}}, en moyenne. Source : ADEME, AGRIBALYSE 3.2.',
    proxyBasis: 'Estimé d’après un aliment proche : {{name}}. Source : ADEME, AGRIBALYSE 3.2.',
  },
  actions: 'Ce que vous pouvez faire',
  widerImpacts: 'Au-delà du carbone',
  comparison: {
    title: 'Comparaison',
    add: 'Ajouter {{name}} à une liste',
    added: '{{name}} : ajouté à {{list}}',
  },
  season: {
    title: 'Sa saison',
    inSeason: 'De saison',
    outOfSeason: 'Pas ce mois-ci',
    hint: '{{region}} : mois habituels de la production nationale. Ils varient selon les régions.',
  },
  labels: {
    title: 'Les labels à repérer',
    verifies: 'Ce qu’il garantit',
    doesNotVerify: 'Ce qu’il ne garantit pas',
    website: 'Voir son site',
  },
  brands: {
    title: 'Marques',
    none: 'Nous n’avons aucune information sourcée sur les marques de ce produit dans votre région. Cela ne plaide ni pour ni contre elles.',
    concerns: {
      title: 'Problèmes signalés',
      none: 'Nous n’avons aucun signalement sourcé pour votre région. Cela ne veut pas dire qu’il n’en existe pas.',
    },
    positives: {
      title: 'Marques avec de bonnes options',
      none: 'Nous n’avons pas encore d’exemple sourcé pour votre région. Fiez-vous aux labels.',
    },
    undated: 'Sans date',
    showFindings_one: 'Lire son autre constat',
    showFindings_other: 'Lire ses {{count}} autres constats',
    showMore_one: 'Voir {{count}} autre source',
    showMore_other: 'Voir {{count}} autres sources',
    disclaimer:
      'La situation a pu évoluer depuis, et l’absence d’une marque n’est ni bon ni mauvais signe. Touchez une source pour la lire.',
  },
};
