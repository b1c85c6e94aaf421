export const common = {
  activity: { surf: "Surf", beach: "Beach", dive: "Dive", fish: "Fish" },
  homeCoast: "Home coast",
  sampleWeather: "Sample weather, not a forecast",
} as const;
