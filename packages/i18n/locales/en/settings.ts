export const settings = {
  home: { title: "Home", location: "Home location", coordinates: "{{lat}}, {{lon}}" },
  favourites: { label: "Favourite activities", none: "Choose at least one activity." },
  units: {
    height: "Height",
    temp: "Temperature",
    wind: "Wind",
    name: {
      ft: "Feet (ft)",
      m: "Metres (m)",
      F: "Fahrenheit (°F)",
      C: "Celsius (°C)",
      kn: "Knots (kn)",
      kmh: "km/h",
    },
  },
  preferences: "Preferences",
  subscription: {
    title: "Subscription",
    manage: "Manage subscription",
  },
  privacy: {
    title: "Privacy",
    usage: "Usage reporting",
    usageDetail: "Notes which screens you open",
    crash: "Crash reporting",
    crashDetail: "Notes the kind of error, and the screen",
    footnote:
      "Reports stay in a small log on this device, with no location or identifier. Switching one off also erases its entries.",
  },
  log: {
    title: "Usage and crash log",
    empty: "Nothing is logged. Entries appear here while reporting is on.",
    usage: "Opened {{screen}}",
    crash: "{{error}} on {{screen}}",
    clear: "Clear the log",
    timePattern: "ddd D MMM, HH:mm",
  },
  credits: {
    title: "Data credits",
    coast: { label: "Coastline", detail: "© OpenStreetMap contributors, under the ODbL" },
    tides: {
      label: "Tides",
      detail:
        "Harmonic constants from NOAA (public domain) and TICON-4 (CC BY 4.0), through the Neaps tide database",
    },
    weather: {
      label: "Waves, wind, weather and water",
      detail: "The model run and any buoy behind a verdict are named at the foot of Today",
    },
  },
} as const;
