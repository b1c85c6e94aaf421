export const alerts = {
  locked: {
    title: "Hear when it is worth going",
    message: "Swell, visibility and beach alerts and the morning digest come with the annual plan.",
    lapsed: "Your plan has ended, so nothing is being sent. Your alert settings are kept.",
    upgrade: "See the annual plan",
  },
  swellThresholdM: {
    label: "Swell alert",
    detail: "When waves reach your threshold in the next 24 hours",
    value: "Threshold",
    lower: "Lower the swell threshold",
    raise: "Raise the swell threshold",
  },
  visMinM: {
    label: "Visibility alert",
    detail: "When the estimate reaches your minimum in the next 24 hours",
    value: "Minimum",
    lower: "Lower the visibility minimum",
    raise: "Raise the visibility minimum",
  },
  beach: { label: "Beach window alert", detail: "When tomorrow has a good window" },
  sent: "Sent {{age}}.",
  quietHours:
    "Each alert comes at most once a day for a spot. Alerts wait between {{from}} and {{until}}.",
  digest: {
    label: "Morning digest",
    detail: "The day's best of your favourite activities",
    time: "Digest time",
  },
  spots: {
    title: "Spots to watch",
    everyActivity: "Every activity",
    needed: {
      swell: "Choose a surf spot or the home coast, or the swell alert stays silent.",
      visibility: "Choose a dive spot or the home coast, or the visibility alert stays silent.",
      beach: "Choose a beach or the home coast, or the beach alert stays silent.",
      digest: "Choose the home coast or a spot for a favourite, or the digest stays silent.",
    },
  },
  delivery: "For now, alerts arrive when you open the app, not while it is closed.",
  permission: {
    denied: "Notifications are off for this app, so no alert can reach you.",
    openSettings: "Open settings",
    deniedInBrowser:
      "Notifications are off for this app. Allow them in the browser's site settings.",
    checkAgain: "Check again",
  },
  sync: {
    notSynced: "Not synced. {{cause}}",
    unchanged: "{{cause}} Nothing was changed.",
    retry: "Retry",
    storage: "The alerts could not be read or saved on this device.",
    moved: "Your alerts were restored on another device, so they are off on this one.",
  },
  erase: {
    label: "Delete alert data",
    detail: "Removes your alert settings and history from the server",
    title: "Delete alert data?",
    message:
      "The server forgets your alert settings, watched spots and sent alerts, and all alerts turn off. Your spots and plan stay on this device.",
    confirm: "Delete",
    done: "Alert data deleted.",
  },
  channel: "Alerts",
} as const;
