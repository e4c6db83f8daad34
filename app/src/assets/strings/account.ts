export default {
  welcome: {
    tagline: 'Know when your child arrives, leaves or needs you.',
    signIn: 'Sign in',
    signUp: 'Sign up',
    server: 'Server address',
    serverHint: 'From whoever runs your server, such as tracker.example.org',
    serverProblem: 'must be an https:// address',
    name: 'Your name',
    nameHint: 'Shown to the people you share a tracker with.',
    email: 'Email',
    password: 'Password',
    passwordHint: 'At least {{min}} characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    forgot: 'Forgot your password? Whoever runs the server can reset it.',
  },
  settings: {
    title: 'Settings',
    changeName: 'Change name',
    changePassword: 'Change password',
    units: 'Units',
    kmh: 'km/h',
    mph: 'mph',
    join: 'Join a shared tracker',
    version: 'Version {{version}}',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutBody:
      'This device will get no alerts, not even an SOS, until you sign in again.',
    deleteAccount: 'Delete account',
  },
  delivery: {
    ok: 'Alerts can reach this device now',
    connecting: 'Connecting…',
    late: 'Alerts may reach this device late',
    blocked: 'Alerts cannot ring on this device now',
    permission: {
      granted: 'Notifications are allowed.',
      unasked: 'Notifications are not turned on yet.',
      denied: 'Notifications are blocked.',
      unsupported: 'This browser cannot show notifications.',
    },
    serviceStopped:
      'The background connection did not start, so alerts stop when you leave the app.',
    openSettings: 'System settings',
    browserSettings:
      "Allow notifications in your browser's settings for this site.",
    onlyOpenIos:
      'On iPhone, alerts arrive only while this app is open. That includes SOS.',
    onlyOpenWeb:
      'In a browser, alerts arrive only while this tab is open. That includes SOS.',
    test: 'Send a test alert',
    testArrived:
      'The test alert came through the server and reached this device.',
    testUnseen:
      'The test alert reached this device, but notifications are off.',
    testLost: 'The test alert did not arrive. Alerts may be delayed or missed.',
  },
  account: {
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordNote:
      'Your other devices will be signed out, and get no alerts until they sign in again.',
    passwordChanged: 'Password changed',
    deleteWarning:
      'This deletes your account and every tracker you own, with its history, geofences and alerts, for everyone it is shared with. It cannot be undone.',
    deleteForGood: 'Delete for good',
  },
} as const;
