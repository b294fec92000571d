export const media = {
  title: 'Photos and videos',
  add: 'Add photos or videos',
  retry: 'Retry sending',
  unsentCount_one: '{{count}} file to send',
  unsentCount_other: '{{count}} files to send',
  kinds: { photo: 'Photo', video: 'Video', certificate: 'Pedigree certificate' },
  itemLabels: {
    photo: 'Photo {{position}} of {{total}}',
    video: 'Video {{position}} of {{total}}',
  },
  sources: { library: 'Choose from the library', photo: 'Take a photo', video: 'Record a video' },
  statuses: {
    held: 'Will be sent with the outing',
    queued: 'Waiting its turn',
    offline: 'Waiting for a signal',
    sending: 'Sending… {{percent}}%',
    failed: 'Sending failed. It is kept on this device.',
  },
  remove: {
    photo: 'Remove the photo',
    video: 'Remove the video',
    certificate: 'Remove the certificate',
  },
  removeQuestions: {
    photo: 'Remove this photo?',
    video: 'Remove this video?',
    certificate: 'Remove this certificate?',
  },
  removeWarning: 'It will be deleted from your logbook for good.',
  permission: {
    title: 'Access is turned off',
    message: 'To add pictures, allow the camera and photos for this app in your phone’s settings.',
    openSettings: 'Open settings',
  },
  pickErrors: {
    busy: 'The previous files are still being prepared.',
    camera_unavailable: 'No camera is available.',
    unreadable: 'This file could not be read.',
    storage: 'Not enough space on this device.',
  },
  viewer: {
    previous: 'Previous',
    next: 'Next',
    cannotPlay:
      'This video cannot be played on this device. Download it to open it in another app.',
    download: 'Download the video',
  },
  dogPhoto: { add: 'Add a photo', change: 'Change the photo' },
  certificate: {
    attach: 'Attach the certificate',
    attachHint: 'A PDF that only you can see',
    openHint: 'Open the PDF · only you see it',
    replace: 'Replace the PDF',
  },
};
