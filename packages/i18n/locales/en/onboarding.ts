export const onboarding = {
  step: "Step {{step}} of {{steps}}",
  continue: "Continue",
  welcome: {
    title: "Is it worth going to the sea?",
    lead: "A plain go or no-go from tide, waves, wind, weather and water. If not now, it says when.",
    surf: "Height, period and wind at your break",
    beach: "When the tide uncovers the sand",
    dive: "How far you are likely to see",
    fish: "Moving tide, moon and water temperature",
    caution: "Forecasts can be wrong. Not for navigation or safety decisions.",
    start: "Get started",
  },
  home: {
    title: "Where is home?",
    lead: "Verdicts are for the coast nearest your home. An approximate location is enough.",
    coverage:
      "The app covers {{regions}} coastal regions around the world, and never follows where you go.",
  },
  favourites: {
    title: "What do you go for?",
    lead: "Each favourite gets a card on Today. Every activity keeps its own tab.",
  },
  units: {
    title: "Which units?",
    lead: "You can change all of this later in Settings.",
    finish: "Finish",
  },
} as const;
