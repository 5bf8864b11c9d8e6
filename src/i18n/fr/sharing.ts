import type { sharing as english } from '../en/sharing';
import type { Translation } from '../translation';

export const sharing: Translation<typeof english> = {
  title: 'Les courses à plusieurs',
  subtitle: 'Invitez quelqu’un sur « {{listName}} ».',
  invite: {
    label: 'Code d’invitation',
    codeLabel: 'Code d’invitation {{code}}',
    validity: 'Usage unique · Valable 7 jours',
    copy: 'Copier',
    copied: 'Copié',
    send: 'Inviter',
    message:
      'Rejoignez ma liste « {{listName}} » sur Punnet : {{link}}\n\nOu saisissez le code {{code}} dans Listes → Rejoindre. Il sert une fois, pendant 7 jours.',
    instructions: 'Le code se saisit dans Listes → Rejoindre.',
    full: 'Cette liste est complète : elle compte {{count}} membres.',
  },
  members: {
    title: 'Membres',
    count: '{{current}} sur {{max}}',
    you: '{{name}} (vous)',
    unnamed: 'Membre',
    owner: 'Propriétaire',
    partner: 'Partenaire',
    started: 'A créé cette liste',
    joined: 'Depuis le {{date}}',
    remove: 'Retirer {{name}}',
    removeTitle: 'Retirer {{name}} ?',
    removeMessage:
      'Cette personne ne verra plus la liste. Ses ajouts et ses achats sont conservés.',
    removeConfirm: 'Retirer',
  },
  name: {
    label: 'Votre nom',
    placeholder: 'Prénom ou surnom',
    hint: 'Les membres de vos listes le voient à côté de vos ajouts et de vos achats.',
    required: 'Saisissez un nom pour que l’on vous reconnaisse.',
    tooLong: 'Votre nom doit tenir en {{max}} caractères.',
    submit: 'Continuer',
  },
  join: {
    title: 'Rejoindre une liste',
    subtitle: 'Saisissez le code de l’invitation, ou collez le message entier.',
    linkTitle: 'On vous invite',
    linkMessage: 'Préparez et faites vos courses ensemble. Chacun voit aussitôt les changements.',
    placeholder: '8 lettres et chiffres',
    paste: 'Coller l’invitation',
    invalid: 'Un code d’invitation compte 8 lettres et chiffres.',
    submit: 'Rejoindre la liste',
    joined: 'Vous avez rejoint « {{listName}} ».',
  },
};
