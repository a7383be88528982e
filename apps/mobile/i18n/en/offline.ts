export default {
  banner: "Offline. Showing data from {{when}}.",
  yesterday: "yesterday, {{time}}",
  live: "Live",
  updated: "Updated {{when}}",
  needsServer: "This needs the server, which cannot be reached. Try again when you are back online.",
  nothingKept: "Not on this phone yet",
  nothingKeptHint: "It loads by itself when the connection is back.",
  signOutTitle: "Sign out with unsent work?",
  signOutMessage_one:
    "{{count}} entry has not reached the server. It stays on this phone, and is sent when you sign in here again.",
  signOutMessage_other:
    "{{count}} entries have not reached the server. They stay on this phone, and are sent when you sign in here again.",
  staySignedIn: "Stay signed in",
} as const;
