import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  offline: 'Il faut une connexion pour modifier un réglage.',
  version: 'Punnet {{version}}',
  signIn: { continueWith: 'ou continuer avec' },
  profile: {
    addName: 'Ajoutez votre nom',
    editLabel: '{{name}}, {{email}}. Modifier votre nom',
    sheetTitle: 'Votre nom',
  },
  preferences: 'Préférences',
  region: {
    title: 'Région',
    detected: 'Détectée sur votre téléphone',
    search: 'Rechercher un pays',
    hint: 'Votre région détermine les labels, marques, saisons et produits.',
    selected: '{{name}}, sélectionné',
    emptyTitle: 'Aucun pays de ce nom',
    emptyMessage: 'Vérifiez l’orthographe ou essayez les premières lettres.',
  },
  units: { title: 'Unités', metric: 'Métrique', imperial: 'Impérial' },
  language: 'Langue',
  theme: { title: 'Thème', system: 'Auto', light: 'Clair', dark: 'Sombre' },
  exclusions: {
    title: 'Ne jamais proposer',
    none: 'Régime, allergies et échanges masqués',
    introduction:
      'Les échanges, les options plus légères et les recettes les laissent de côté. Sur une liste partagée, les choix de chacun s’appliquent.',
    labelsTitle: 'Vérifiez toujours l’étiquette.',
    labelsMessage: 'Nous nous fions à la composition habituelle, qui varie selon les marques.',
  },
  hiddenSwaps: {
    title: 'Échanges masqués',
    empty: 'Un échange marqué « Pas pour nous » attend ici, au cas où vous changeriez d’avis.',
    insteadOf: 'Remplace : {{name}}',
    restore: 'Rétablir',
    restoreLabel: 'Rétablir {{name}}',
  },
  about: {
    title: 'À propos des éco-scores',
    scale: 'Kg de CO₂e estimés pour chaque kg d’aliment.',
  },
  account: 'Compte',
  export: { title: 'Exporter mes données', subtitle: 'Toutes vos données, dans un fichier JSON' },
  signOut: {
    title: 'Se déconnecter',
    confirmTitle: 'Se déconnecter maintenant ?',
    unsent_one: '{{count}} modification n’a pas encore été envoyée. Elle sera perdue.',
    unsent_other: '{{count}} modifications n’ont pas encore été envoyées. Elles seront perdues.',
    confirm: 'Me déconnecter quand même',
  },
  deletion: {
    title: 'Supprimer le compte',
    subtitle: 'Efface tout ce qui vous appartient',
    confirmTitle: 'Supprimer votre compte ?',
    message:
      'Vos listes, scans, guides, recettes, photos et progrès seront définitivement supprimés. Cette action est irréversible.',
    sharedLists_one: 'Cette liste partagée disparaîtra pour tous ses membres.',
    sharedLists_other: 'Ces {{count}} listes partagées disparaîtront pour tous leurs membres.',
    purchases:
      'Vos achats sur les listes des autres restent dans leurs totaux, sans votre nom. Vos proches gardent leurs propres achats.',
    confirm: 'Supprimer mon compte',
    keep: 'Garder mon compte',
  },
  method: {
    title: 'Notre méthode',
    formula: 'Poids × empreinte par kg',
    introduction:
      'Nous associons chaque article à un aliment, calculons son poids et le multiplions par un chiffre publié.',
    sourceTitle: 'D’où viennent les chiffres',
    source:
      'AGRIBALYSE est la base publique française des cycles de vie des aliments. Nous ramenons ses chiffres au kg d’aliment tel que vous l’achetez, peau et coquille comprises. Le CO₂e compte tous les gaz à effet de serre, y compris le méthane.',
    stagesTitle: 'Ce qu’ils comprennent',
    stages: {
      ingredients: 'Culture, élevage ou pêche, alimentation animale, engrais et défrichement.',
      manufacturing: 'Mouture, torréfaction, fabrication du fromage et autres transformations.',
      packaging: 'La fabrication de l’emballage habituel de cet aliment.',
      sourcing: 'Le transport jusqu’au magasin et le stockage sur place.',
    },
    score:
      'Le score d’un aliment dépend de ses kg de CO₂e par kg. Celui d’une liste est son total divisé par son poids : une grosse économie peut donc laisser la lettre inchangée.',
    swaps:
      'L’aliment proposé en échange joue le même rôle dans un repas et économise au moins 20 % pour la quantité nécessaire. Il compte dans Progrès une fois acheté.',
    driving: 'L’équivalent en voiture repose sur un modèle à essence, à 0,193 kg CO₂e par km.',
    limitsTitle: 'Ce qu’ils ne disent pas',
    limits: {
      averages: {
        title: 'Ce sont des moyennes françaises',
        detail:
          'Chaque chiffre décrit un type d’aliment du marché français, en agriculture conventionnelle. Il ne distingue ni les marques, ni les fermes, ni les origines.',
      },
      home: {
        title: 'Ils s’arrêtent à la caisse',
        detail: 'Votre trajet, votre réfrigérateur et la cuisson ne sont pas comptés.',
      },
      proxies: {
        title: 'Certains chiffres sont empruntés',
        detail:
          'Quand un aliment n’a pas le sien, nous prenons celui d’un aliment proche et le nommons sur l’article. L’ADEME signale que les œufs sont sous-estimés dans cette version.',
      },
      amounts: {
        title: 'Les quantités sont parfois supposées',
        detail: 'Sans quantité, nous comptons un paquet habituel et nous l’indiquons.',
      },
      unknown: {
        title: 'Nous ne devinons pas',
        detail:
          'Les produits ménagers et les articles inconnus affichent « Non estimé » et restent hors des totaux.',
      },
      carbon: {
        title: 'Le carbone ne fait pas tout',
        detail:
          'Le score laisse de côté l’eau, la biodiversité et les conditions de travail. Les guides en parlent.',
      },
    },
  },
  credits: {
    title: 'Crédits et licences',
    entries: {
      agribalyse: {
        title: 'Empreintes',
        notice:
          'Source : ADEME, AGRIBALYSE v3.2, mise à jour le 21 août 2025. L’ADEME ne cautionne pas Punnet.',
      },
      openFoodFacts: {
        title: 'Produits',
        notice:
          'Contient des données d’Open Food Facts, disponibles sous la licence Open Database License.',
      },
      usda: {
        title: 'Portions',
        notice:
          'De nombreuses densités et masses unitaires viennent de la National Nutrient Database for Standard Reference du ministère américain de l’Agriculture. Les autres sont nos propres estimations.',
      },
      guides: {
        title: 'Guides',
        notice:
          'Chaque information sur une marque renvoie à la page qui l’a publiée, et qui reste la propriété de son éditeur. Les conseils et les résumés des labels ont été rédigés pour Punnet avec un modèle de langage ; le site de chaque label donne son cahier des charges complet.',
      },
      illustrations: {
        title: 'Illustrations et icônes',
        notice:
          'Fluent Emoji © Microsoft Corporation. Ionicons © Ionic. Tous deux sous licence MIT :',
      },
      fonts: {
        title: 'Polices',
        notice:
          'Inter © The Inter Project Authors. Space Grotesk © The Space Grotesk Project Authors. Toutes deux sous licence SIL Open Font License.',
      },
    },
  },
};
