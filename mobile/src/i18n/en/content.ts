export const content = {
  lastUpdated: "Guide updated {{date}}",
  lastChecked: "Last checked: {{date}}, {{time}}",
  neverChecked: "Updates arrive by themselves when you’re online.",
  tides: {
    title: "Tide tables",
    until: "On this phone until {{date}}",
    expired: "Ended on {{date}}. New tables arrive with the next update to the guide.",
    none: "None on this phone yet",
  },
  download: {
    title: "Download for offline use",
    pictures_one: "{{count}} picture",
    pictures_other: "{{count}} pictures",
    start: "Download",
    progress: "Downloaded {{completedCount}} of {{totalCount}}",
    cancel: "Cancel the download",
    offline:
      "You’re offline. Connect to download these pictures. The rest of the guide still works.",
    failed: "The download didn’t finish. Check your connection and free space, then try again.",
    completeTitle: "Ready for offline use",
    complete: "Nothing to download. The whole guide is on this phone.",
  },
};
