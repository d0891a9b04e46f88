export const settings = {
  language: "Language",
  alerts: "Alerts",
  offline: "Offline guide",
  yourData: "Your data",
  contact: {
    title: "Contact details",
    notSaved: "Not saved",
    explanation:
      "Save these once and every report is filled in for you. They stay on this phone until you send a report.",
    name: "Name",
    email: "Email address",
    nameError: "Enter your name",
    emailError: "Enter an email address, like name@example.org",
    saved: "Contact details saved",
    remove: "Remove saved details",
    removed: "Contact details removed",
    discardTitle: "Leave without saving?",
    discardMessage: "Your changes to these details will be lost.",
    discard: "Leave",
  },
  clearData: {
    action: "Clear data",
    title: "Clear all data on this phone?",
    message:
      "This removes your reports, contact details, settings and downloads. Reports already sent stay with the records centres.",
    unsentWarning_one: "{{count}} unsent report will be lost.",
    unsentWarning_other: "{{count}} unsent reports will be lost.",
  },
};
