export const notices = {
  title: "Habitat notices",
  label: "Habitat notice",
  until: "Until {{date}}",
  empty: {
    title: "No current notices",
    message: "Earlier notices have ended. New ones will appear on Home.",
  },
};
