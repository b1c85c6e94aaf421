export const spots = {
  first: "Add your first spot",
  firstLead: "Verdicts are for your home coast until you add the places you really go to.",
  add: "Add spot",
  edit: "Edit spot",
  editNamed: "Edit {{name}}",
  full: "You have {{max}} spots, which is the most. Delete one to add another.",
  gone: "This spot has been deleted. Go back to see your spots.",
  summary: "{{region}} · faces {{point}}",
  field: {
    name: "Name",
    activity: "Activity",
    facing: "Facing direction (°)",
    maxTide: "Accessible tide maximum (m)",
  },
  problem: {
    name: {
      empty: "Give the spot a name.",
      tooLong: "Use at most {{maxLength}} characters.",
      taken: "You already have a spot of this name for this activity.",
    },
    facing: {
      empty: "Enter the direction that the shore faces.",
      invalid: "Use whole degrees from 0 to 359.",
    },
    maxTide: {
      empty: "A beach needs its accessible tide maximum.",
      invalid: "Use metres from {{min}} to {{max}}, such as 1.2.",
    },
  },
  facing: {
    meaning: "Looking out to sea: 0 is north, 90 east, 180 south, 270 west.",
    suggested: "Suggested from the coastline.",
    looking: "Looking up the coastline…",
    far: "No suggestion: the nearest open shore is {{km}} km away.",
    unknown: "No suggestion: the coastline could not be looked up.",
    use: "Use the suggested {{degrees}}°",
  },
  maxTide: {
    meaning: "The highest tide at which you can still use the beach.",
    range: "Tides here usually run from {{low}} m to {{high}} m.",
  },
  delete: {
    action: "Delete",
    named: "Delete {{name}}",
    title: "Delete {{name}}?",
    message: "Its forecast and its alerts go with it. This cannot be undone.",
    confirm: "Delete spot",
  },
} as const;
