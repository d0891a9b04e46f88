export const tides = {
  title: "Tides",
  types: { high: "High water", low: "Low water" },
  shortTypes: { high: "High", low: "Low" },
  now: "Now",
  rising: "{{time}}, rising",
  falling: "{{time}}, falling",
  approximate: "approx.",
  range: "tidal range",
  curve: "Curve of the day’s tide. High and low waters are listed below.",
  sunrise: "Sunrise: {{time}}",
  sunset: "Sunset: {{time}}",
  phases: {
    springs: {
      name: "Spring tides",
      description: "The biggest tides of the fortnight, with the strongest currents.",
    },
    neaps: {
      name: "Neap tides",
      description: "The smallest tides of the fortnight. Less of the shore is uncovered.",
    },
    increasing: { name: "Towards springs", description: "The tides are getting bigger each day." },
    decreasing: { name: "Towards neaps", description: "The tides are getting smaller each day." },
  },
  disclaimer: "Predictions only. Not for navigation.",
  notes: {
    title: "Reading the tides",
    slackTitle: "High water is not slack water",
    slack:
      "Currents can still run hard at high and low water, above all in sounds and off headlands.",
    datumTitle: "Times and heights",
    datum:
      "Times are local time in Wales. Heights are in metres above Chart Datum. Wind and air pressure can change both.",
    curveTitle: "The curve",
    curve:
      "Slide a finger along it for the approximate height at any time. Shading marks the night.",
    credit: "Data: {{attribution}}",
  },
  elsewhere: {
    choice: "Elsewhere in Wales",
    title: "Not available here yet",
    message: "Tide times cover Pembrokeshire only. Check a local tide table before you set out.",
    ports: "Pembrokeshire tides",
  },
  noRows: {
    title: "No tide times for this day",
    message: "Go online so that the guide can update itself, or check a local tide table.",
    action: "Go to a day with tide times",
  },
  noPorts: "No tide times yet",
  summary: {
    title: "Tides: {{port}}",
    note: "Times vary along the coast. Not for navigation.",
  },
};
