export const shell = {
  screen: { today: "Today", Spots: "Spots", Alerts: "Alerts", Settings: "Settings" },
  back: "Back",
  cancel: "Cancel",
  dismiss: "Dismiss",
  refresh: "Refresh",
  tryAgain: "Try again",
  saveFailed: "That change was not saved. Free some storage on this device and try again.",
  save: "Save",
  leave: {
    title: "Discard your changes?",
    message: "What you entered here has not been saved.",
    discard: "Discard",
    stay: "Keep editing",
  },
  server: {
    timeout: "The server took too long to answer.",
    offline: "No connection to the server.",
    refused: "The server refused the request ({{status}}).",
    garbled: "The server's answer could not be read.",
  },
  unreadable: {
    title: "Saved data needs attention",
    damaged: "The data saved as “{{name}}” is damaged.",
    newer: "The data saved as “{{name}}” comes from a newer version. Update the app to keep it.",
    inaccessible: "This device did not let the app read the data saved as “{{name}}”.",
    choice: "Nothing has been changed. You can go on without this part, and keep the rest.",
    setAside: "Go on without it",
  },
  crash: {
    title: "Something went wrong",
    message: "Your home, spots and settings are safe.",
  },
} as const;
