export const onboarding = {
  tagline: "Discover the coast of Wales",
  chooseLanguage: "Choose your language",
  title: "Give wildlife room",
  introduction:
    "With your location, Glannau can tell you when you reach a place where seals pup, seabirds nest or other rules apply.",
  alerts: {
    title: "Alerts, even when the app is closed",
    body: "These use your location in the background, and need notifications.",
  },
  privacy: {
    title: "Your track stays on this phone",
    body: "Your exact position is shared only in a report that you send.",
  },
  batteryTitle: "Mind your battery",
  always: "Always (alerts)",
  whileUsing: "While using",
  notNow: "Not now",
};
