export const push = {
  title: {
    swell: "Swell alert",
    visibility: "Dive visibility alert",
    beach: "Beach window on {{day}}",
    digest: "Best on {{day}}: {{activity}}",
    digestPoor: "Not worth it on {{day}}",
  },
  line: {
    swell: "{{site}}: from {{time}}, up to {{height}}.",
    unsafe: "{{hazard}}, from {{time}}.",
    visibility: "{{site}}: about {{range}} from {{time}}.",
    beach: "{{site}}: good {{window}}.",
    digest: "{{site}}: {{grade}}, score {{score}}, around {{time}}.",
    digestPoor: "{{activity}} at {{site}} comes closest, with {{score}}. {{reason}}.",
    more_one: "And {{count}} more spot.",
    more_other: "And {{count}} more spots.",
  },
} as const;
