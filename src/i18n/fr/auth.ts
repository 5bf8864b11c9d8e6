import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  appName: 'Punnet',
  tagline: 'Des courses à l’empreinte plus légère.',
  hero: { avocado: 'Avocat', carrots: 'Carottes' },
  email: {
    label: 'Votre e-mail',
    invalid: 'Saisissez une adresse e-mail, comme nom@example.com.',
    submit: 'Recevoir un code',
    hint: 'Pas de mot de passe : vous recevrez un code à 6 chiffres.',
  },
  pendingInvite: 'Connectez-vous pour rejoindre la liste partagée avec vous.',
  code: {
    title: 'Consultez vos e-mails',
    sentTo: 'Nous avons envoyé un code à 6 chiffres à',
    label: 'Code à 6 chiffres',
    hint: 'Il est valable 10 minutes.',
    incomplete: 'Saisissez les 6 chiffres reçus par e-mail.',
    paste: 'Coller le code',
    nothingToPaste: 'Copiez d’abord le code reçu par e-mail.',
    submit: 'Se connecter',
    resend: 'Renvoyer un code',
    resendIn: 'Renvoyer un code dans {{seconds}} s',
    resent: 'Un nouveau code est en route.',
  },
};
