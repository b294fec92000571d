import { privacy } from './privacy.ts';
import { timeZones } from './time-zones.ts';

export const accounts = {
  appName: 'Kennel Log',
  tagline: 'Your hounds and your days out,\nwith or without a signal.',
  fields: {
    email: 'E-mail',
    newEmail: 'New e-mail',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHint: 'At least 10 characters.',
    code: '6-digit code',
    displayName: 'Display name',
    displayNameHint: 'Shown to your teammates, and on what you publish.',
    handle: 'Handle',
    handleHint:
      'Others find and invite you by it. 3 to 20 letters or digits, no accents or spaces.',
  },
  signIn: {
    title: 'Open your logbook',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    createAccount: 'Create an account',
    sessionEnded:
      'You were signed out. Any unsent outing is still on this phone, and will be sent when you sign in again.',
  },
  signUp: {
    title: 'Start your logbook',
    submit: 'Sign up',
    haveAccount: 'I already have an account',
  },
  unavailable: {
    title: 'Sign-in unavailable',
    message: 'The service cannot be reached. The app keeps trying.',
  },
  code: { send: 'Send the code', resend: 'Send a new code', resent: 'New code sent' },
  reset: {
    title: 'Forgotten password',
    intro: 'Enter the address of your account. You will get a code to choose a new password.',
    codeSent: 'If {{email}} has an account, a code is on its way. It is valid for 15 minutes.',
    submit: 'Save and sign in',
  },
  onboarding: {
    title: 'Welcome',
    intro: 'What should other hunters call you? Nothing you log is public unless you choose so.',
    submit: 'Continue',
  },
  confirmation: {
    notice: 'Is {{email}} your address? Confirm it with the code we sent.',
    title: 'Confirm your address',
    intro: 'Enter the code sent to {{email}}. A code is valid for 15 minutes.',
    submit: 'Confirm',
    wrongAddress: 'This is not my address',
    done: 'Address confirmed',
  },
  profile: { title: 'Name and handle' },
  emailChange: {
    title: 'Change e-mail',
    intro: 'Your address stays {{email}} until you enter the code sent to the new one.',
  },
  passwordChange: {
    title: 'Change password',
    intro: 'Your other phones and browsers will be signed out.',
    done: 'Password changed',
  },
  settings: {
    preferences: 'Preferences',
    about: 'About',
    language: 'Language',
    deviceLanguage: 'Auto',
    timeZone: 'Time zone',
    timeZoneHint: 'It decides which day is today, and when your 08:00 reminders arrive.',
    deviceTimeZone: 'This phone’s time zone',
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    message: 'Your logbook stays in your account. You will need a signal to sign in again.',
    uploads_one: '{{count}} file is still waiting to be sent from this phone.',
    uploads_other: '{{count}} files are still waiting to be sent from this phone.',
    drafts_one:
      '{{count}} outing has not been sent. It stays on this phone only, until you sign in here again.',
    drafts_other:
      '{{count}} outings have not been sent. They stay on this phone only, until you sign in here again.',
  },
  deletion: {
    title: 'Delete the account',
    warningTitle: 'This cannot be undone',
    warning:
      'Your dogs, outings, care, breeding, results, photos, videos and comments are erased for good.',
    consequences:
      'Your teammates keep their outings, where your dogs become “deleted dog”. A team you run passes to its longest-standing member.',
    exportFirst: 'Export my logbook first',
    submit: 'Delete my account',
    question: 'Delete your account for good?',
    done: 'Account deleted',
  },
  contact: 'Write to us',
  noMailApp: 'No mail app is set up',
  privacy,
  timeZones,
  credits: {
    title: 'Credits',
    weather: 'Weather data, CC BY 4.0',
    climate: 'Seasonal averages, from the 1991–2020 normals',
    communes: 'Communes and départements, Licence Ouverte',
    coordinates: 'Positions of the communes, CC BY 4.0',
    font: 'Title typeface, SIL Open Font License 1.1',
    pdfFont: 'Text typeface of the PDFs, SIL Open Font License 1.1',
    pdfEmoji: 'Emoji of the PDFs, SIL Open Font License 1.1',
    icons: 'Icons by Pictogrammers, Apache License 2.0',
  },
  otherTab: {
    title: 'Open in another tab',
    message: 'Your logbook works in one tab at a time. Your drafts come with you.',
    useHere: 'Use here',
  },
  notFound: { message: 'This link leads nowhere in the app.', home: 'Go to the pack' },
  crash: {
    title: 'Something went wrong',
    message: 'Your logbook and your drafts are kept. Restart the app to carry on.',
    restart: 'Restart',
  },
};
