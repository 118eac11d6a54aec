/** The privacy notice, for the server's page and for Settings. */
export const PRIVACY_NOTICE: readonly { title: string; text: string }[] = [
  {
    title: 'Without an account',
    text: 'Your entries, goals, plans and photos stay on your device. There are no ads, no analytics and no tracking, and your data is never sold or shared.',
  },
  {
    title: 'With an account',
    text: 'Our server keeps your e-mail address and a copy of the records and photos that you back up. They are used only to sign you in and to restore your data to your own devices.',
  },
  {
    title: 'Photos',
    text: 'Location and camera details are removed before a photo is saved. A photo in the backup opens only through a short-lived link issued to your account.',
  },
  {
    title: 'Generated plans',
    text: 'Your answers go to our server, where our own language model helps to make the plan. They are not stored, logged or sent to an outside AI service. If you report a plan, we keep it with the answers in it and your comment, but not your account, network address or the day, so leave out anything that identifies you.',
  },
  {
    title: 'Taking your data with you',
    text: 'Download my data, in Settings, gives you every record and photo in one zip file.',
  },
  {
    title: 'Deleting it',
    text: 'Delete account, in Settings or on the server’s /delete-account page, removes your account, records and photos at once. Your address goes as soon as we have mailed the confirmation, which we try for up to an hour. For 30 days the server keeps only fingerprints of your expired sign-ins, linked to nobody, so that your other devices can be told why they were signed out.',
  },
];
