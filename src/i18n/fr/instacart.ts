import type { instacart as english } from '../en/instacart';
import type { Translation } from '../translation';

export const instacart: Translation<typeof english> = {
  title: 'Acheter sur Instacart',
  matchedCount: '{{matched}} sur {{total}} trouvés',
  forItem: 'Pour : {{name}}',
  package: 'paquet',
  noPrice: 'Prix sur Instacart',
  noMatch: 'Aucun produit',
  sentByName: 'Envoyé par son nom',
  skipped: 'Ignoré',
  changeLabel: 'Modifier {{name}}',
  skipLabel: 'Ignorer {{name}}',
  restore: 'Remettre',
  restoreLabel: 'Remettre {{name}}',
  total_one: 'Total estimé · {{count}} article',
  total_other: 'Total estimé · {{count}} articles',
  unpriced_one: 'Hors {{count}} dont le prix est sur Instacart',
  unpriced_other: 'Hors {{count}} dont les prix sont sur Instacart',
  open: 'Ouvrir dans Instacart',
  affiliate:
    'Les prix sont estimés. Punnet peut toucher une commission d’affiliation. Vous payez le même prix.',
  unreachable: 'Impossible de joindre Instacart',
  empty: {
    title: 'Plus rien à acheter',
    message: 'Tout est coché sur cette liste. Ajoutez un article ou rachetez-en un.',
  },
  sheet: {
    subtitle: 'Choisissez le produit à commander.',
    search: 'Rechercher d’autres produits',
    packages: 'Paquets',
    empty: 'Aucun produit trouvé. Essayez un autre mot ou envoyez l’article par son nom.',
    byName: 'Envoyer par son nom',
    byNameHint: 'Instacart proposera un produit.',
  },
  checkOff: {
    title: 'Commande passée ?',
    subtitle: 'Cochez ce que vous avez commandé pour qu’il compte dans Progrès.',
    confirm_one: 'Cocher {{count}} article',
    confirm_other: 'Cocher {{count}} articles',
    later: 'Pas encore',
    done_one: '{{count}} article coché',
    done_other: '{{count}} articles cochés',
  },
};
