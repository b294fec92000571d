export const privacy = {
  title: 'Privacy and contact',
  summary: 'Nothing is public unless you choose so. No advertising, no tracking.',
  stored: {
    title: 'What is stored',
    text: 'Your e-mail address, name, handle, language and time zone, a one-way hash of your password, and what you enter: dogs, outings, care, breeding, results, teams, comments, photos and videos. It is used only to run your logbook, and kept until you delete it.',
  },
  visibility: {
    title: 'Who sees what',
    text: 'Chip and tattoo numbers, certificates, results, care, breeding, private notes and your e-mail address are never shown to another hunter. An outing is private until you open it to your team, your followers or everyone, and you can hide its place and its bag. The operator of this service can read what is reported, and take it down.',
  },
  location: {
    title: 'Your position',
    text: 'If you allow it, your approximate position is sent with a place search to list nearby communes first. It is not stored. Photos and videos are stored without their location, device details or file name.',
  },
  recipients: {
    title: 'Other services',
    text: 'Open-Meteo gets the date of an outing and its place to about one kilometre, without your name, to return the weather. Notifications go through Expo, then Apple or Google. E-mails go through the operator’s mail provider, and files are kept by its hosting provider.',
  },
  device: {
    title: 'On this phone',
    text: 'The app keeps a copy of what you last saw, so that it opens without a signal. Signing out removes that copy. Unsent drafts stay until they are sent or you discard them.',
  },
  rights: {
    title: 'Your rights',
    text: 'You can correct any record, export everything, and delete your account with all its records and files from Settings, in the app or in a browser. For any other request, write to the address below. You can also complain to your data protection authority: in France, the CNIL.',
  },
};
