export const storefront = {
  share: 'Share',
  shareCourse: 'Share course',
  link: {
    label: 'Public link',
    copy: 'Copy link',
    copied: 'Link copied',
    send: 'Send link',
    open: 'Open page',
    qrCode: 'QR code of the link',
    scan: 'Anyone can scan it and sign up, with no invite.',
  },
  off: {
    title: 'Public pages are off',
    forAdmin:
      'Switch them on to sell from a link. Anyone can then see all your published courses and their free previews, and sign up as a participant. You can switch them off in Settings.',
    forTrainer:
      'Ask an admin to switch on public pages in Settings. This course then gets a link that anyone can open.',
    switchOn: 'Switch on public pages',
  },
  settings: {
    title: 'Sell from a link',
    switch: 'Public pages',
    detail:
      'Anyone can see your published courses, trainers’ names and free previews, and sign up as a participant without an invite. Search engines may list the pages.',
    catalogue: 'Your catalogue',
  },
  enrol: {
    title: 'Enrol',
    signUp: 'Create your account',
    signIn: 'Sign in to continue',
    toCheckout: 'Continue to checkout',
    enrolFree: 'Enrol for free',
    signedInAs: 'You are signed in as {{name}}.',
    joins:
      'You continue with the same account at {{institution}}, which then sees your name and contacts.',
    notYou: 'Not you? Sign out',
    full: 'This course is full',
    closed: 'Sales have closed',
    haveSeat: 'If you already have a seat, you will find it in your courses.',
    toCourses: 'Go to my courses',
    onStaff: 'You are on the staff here',
    onStaffDetail: 'Staff do not enrol. An admin can name you as a trainer of this course.',
    toHome: 'Go to Home',
    gone: 'This course is not on sale',
    goneDetail: 'Ask whoever sent you the link for a new one.',
  },
} as const;
