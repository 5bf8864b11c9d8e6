import type { errors as english } from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof english> = {
  offline: 'Connexion requise',
  timeout: 'Cela a pris trop de temps. Réessayez.',
  server: 'Un problème est survenu de notre côté. Réessayez.',
  malformed: 'Génération impossible, réessayez',
  notFound: 'Nous ne l’avons pas trouvé.',
  unexpected: 'Un problème est survenu. Réessayez.',
  changeRejected_one: 'Une modification n’a pas été enregistrée. {{reason}}',
  changeRejected_other: '{{count}} modifications n’ont pas été enregistrées. {{reason}}',
  namedChangeRejected: '« {{name}} » n’a pas été enregistré. {{reason}}',
  storageFailed:
    'Ce téléphone n’a pas pu enregistrer vos modifications. Gardez Punnet ouvert jusqu’au retour du réseau.',
  crash: {
    title: 'Un problème est survenu',
    message: 'Vos listes sont en sécurité. Réessayez.',
    retry: 'Réessayer',
  },
  unknownRoute: {
    title: 'Ce lien ne mène nulle part',
    message: 'Il est peut-être incomplet ou périmé.',
    action: 'Voir vos listes',
  },
};
