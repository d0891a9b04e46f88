export const map = {
  label: "Map of the Welsh coast and its zones",
  indicative: "Boundaries are indicative, and not for navigation.",
  linkedPoint: "The place you chose",
  zoneNotFound: "We can’t find that zone",
  chooser: "More than one zone here",
  markers: { route: "Safari route: {{name}}", report: "My report: {{name}}" },
  date: {
    title: "Plan for a day",
    today: "Today, {{date}}",
    change: "{{date}}. Change the planning date",
    reset: "Back to today",
  },
  layers: {
    title: "Map layers",
    zones: "Zones",
    zonesLegend:
      "Zones are filled in season, and a faint outline out of season. All are indicative.",
    archaeology: "Archaeology",
    geology: "Geology & Industry",
    routes: "Safari routes",
    reports: "My reports",
  },
  baseMap: {
    title: "Base map",
    automatic: {
      name: "Automatic",
      description: "Your phone’s map online, and the coast map offline.",
    },
    bundled: { name: "Coast map", description: "Names in Welsh and English. Needs no signal." },
  },
  inView: {
    title: "Zones in view",
    hiddenZones: "Some zones are turned off in Map layers, and aren’t listed here.",
    empty: {
      title: "No zones to show here",
      message: "The codes of conduct still apply all along the coast.",
      action: "Show the whole coast",
    },
  },
  locate: {
    label: "Show my position",
    waiting: "Finding your position…",
    farAway: "You’re away from the Welsh coast, so here is all of it.",
  },
};
