export const place = {
  axis: { lat: "Latitude", lon: "Longitude" },
  problem: {
    lat: {
      empty: "Enter a latitude.",
      unreadable: "Write the latitude like -33.9, 33.9 S or 33° 54′ S.",
      outOfRange: "Latitude runs from -90 to 90. Are the two the wrong way round?",
      wrongLetter: "Latitude is N or S. Are the two the wrong way round?",
      signAndLetter: "Use a minus sign or a letter, not both.",
      sixtyOrMore: "Minutes and seconds must be under 60.",
      ambiguous: "This reads in two ways. Add N or S, or put a semicolon between a pair.",
    },
    lon: {
      empty: "Enter a longitude.",
      unreadable: "Write the longitude like -118.5, 118.5 W or 118° 30′ W.",
      outOfRange: "Longitude runs from -180 to 180.",
      wrongLetter: "Longitude is E or W. Are the two the wrong way round?",
      signAndLetter: "Use a minus sign or a letter, not both.",
      sixtyOrMore: "Minutes and seconds must be under 60.",
      ambiguous: "This reads in two ways. Add E or W, or put a semicolon between a pair.",
    },
  },
} as const;
