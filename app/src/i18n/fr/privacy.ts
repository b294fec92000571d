import type { privacy as english } from '../en/privacy.ts';

export const privacy: typeof english = {
  title: 'Confidentialité et contact',
  summary: 'Rien n’est public sans que vous le décidiez. Ni publicité, ni pistage.',
  stored: {
    title: 'Ce qui est conservé',
    text: 'Votre adresse e-mail, votre nom, votre pseudo, votre langue et votre fuseau horaire, une empreinte irréversible de votre mot de passe, et ce que vous saisissez : chiens, sorties, soins, élevage, résultats, équipes, commentaires, photos et vidéos. Ces données ne servent qu’à tenir votre carnet, et sont conservées jusqu’à ce que vous les supprimiez.',
  },
  visibility: {
    title: 'Qui voit quoi',
    text: 'Les numéros de puce et de tatouage, les certificats, les résultats, les soins, l’élevage, les notes privées et votre adresse e-mail ne sont jamais montrés à un autre chasseur. Une sortie reste privée tant que vous ne l’ouvrez pas à votre équipe, à vos abonnés ou à tous, et vous pouvez en masquer le lieu et le tableau. L’exploitant du service peut lire ce qui est signalé, et le retirer.',
  },
  location: {
    title: 'Votre position',
    text: 'Si vous l’autorisez, votre position approximative accompagne une recherche de lieu pour proposer d’abord les communes proches. Elle n’est pas conservée. Les photos et les vidéos sont enregistrées sans localisation, sans données de l’appareil et sans nom de fichier.',
  },
  recipients: {
    title: 'Services tiers',
    text: 'Open-Meteo reçoit la date d’une sortie et son lieu à un kilomètre près, sans votre nom, pour fournir la météo. Les notifications passent par Expo, puis par Apple ou Google. Les e-mails passent par la messagerie de l’exploitant, et les fichiers sont conservés chez son hébergeur.',
  },
  device: {
    title: 'Sur ce téléphone',
    text: 'L’application garde une copie de ce que vous avez consulté, pour s’ouvrir sans réseau. La déconnexion efface cette copie. Les brouillons restent jusqu’à leur envoi ou leur abandon.',
  },
  rights: {
    title: 'Vos droits',
    text: 'Vous pouvez corriger chaque fiche, tout exporter, et supprimer votre compte avec toutes ses données et ses fichiers depuis les réglages, dans l’application ou dans un navigateur. Pour toute autre demande, écrivez à l’adresse ci-dessous. Vous pouvez aussi saisir votre autorité de protection des données : en France, la CNIL.',
  },
};
