export const trips = {
  title: "Trip",
  start: "Start a trip",
  resume: "Back to your trip",
  resumeWalk: "Back to your walk",
  report: "Report",
  whoToCall: "Who to call",
  end: "End trip",
  minimise: "Leave this screen and keep the trip running",
  recentre: "Follow my position",
  mapLabel: "Map of your position and the zones nearby",
  startSheet: {
    title: "On the water",
    warnings: "A warning about a minute before each zone on your course, with sound and vibration.",
    locked: "Works with the screen locked and no signal. Take your phone off silent.",
    expiry: "A trip ends by itself after {{hours}} hours.",
    notForNavigation: "Boundaries are indicative. Not for navigation.",
    confirm: "Start trip",
    blocked: "The trip can’t start yet",
  },
  alertsOff: {
    message: "Zone alerts are switched off, so you won’t be warned.",
    action: "Turn on alerts",
  },
  endDialog: {
    title: "End this trip?",
    message: "You’ll no longer be warned before you reach a zone.",
  },
  figures: {
    speed: "Speed",
    duration: "Trip time",
    accuracy: "GPS",
    unknown: "unknown",
  },
  units: {
    knots: { symbol: "kn", name: "knots" },
    metres: { symbol: "m", name: "metres" },
  },
  status: {
    waiting: { title: "Finding your position…", message: "This is quickest under open sky." },
    lost: {
      title: "GPS signal lost",
      message: "There are no zone warnings until it’s back. Keep a lookout.",
    },
    stationary: { title: "No zone here", message: "Once you’re moving, the next zone shows here." },
    clear: { title: "No zone just ahead", message: "Keep a lookout: wildlife can be anywhere." },
    lastFix: "Last position: {{time}}",
  },
  notifications: {
    ongoing: { title: "Trip in progress", body: "Glannau is using GPS to warn you before zones." },
    gpsLost: {
      title: "GPS signal lost",
      body: "There are no zone warnings until it’s back. Open Glannau to check your trip.",
    },
    expired: {
      title: "Your trip has ended",
      body: "Trips end after {{hours}} hours to save your battery. Start another if you’re still out.",
    },
  },
  empty: {
    title: "No trip running",
    message: "Start one to be warned before you reach a zone, even with the screen locked.",
  },
};
