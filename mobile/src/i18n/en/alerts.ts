export const alerts = {
  notNow: "Not now",
  dismiss: "Dismiss this message",
  additionalZone: "Also: {{type}}. {{action}}",
  channels: {
    zoneAlerts: "Zone alerts",
    tripStatus: "Trip status",
    notices: "Habitat notices",
  },
  locationOff: {
    title: "Location is off",
    message: "Turn on location for Glannau in your phone’s settings to see your position.",
  },
  alwaysExplainer: {
    title: "Alerts with the app closed",
    message:
      "Glannau uses your location to alert you to zones, even when the app is closed or not in use. The check happens on your phone. Next, choose “Always” or “Allow all the time”. Continued GPS use drains your battery.",
    confirm: "Continue",
  },
  problems: {
    servicesOff: {
      title: "Alerts are off",
      summary: "Turn on your phone’s location.",
      message: "Location is switched off on this phone. The map still shows every zone.",
      action: "Turn on location",
      instructions:
        "Turn on “Location” in your phone’s settings. On an iPhone it’s under “Privacy & Security”.",
    },
    locationDenied: {
      title: "Alerts are off",
      summary: "Allow location to get them.",
      message:
        "Glannau needs your location to tell when you enter a zone. The map still shows every zone.",
      action: "Allow location",
      instructions: "In your phone’s settings, open “Location” for Glannau and allow it.",
    },
    approximateOnly: {
      title: "Alerts need precise location",
      summary: "They’re off until you allow it.",
      message:
        "An approximate location can be kilometres out, so alerts are off until you allow a precise one.",
      action: "Allow precise location",
      instructions:
        "In your phone’s settings, open “Location” for Glannau and turn on “Precise location”.",
    },
    notificationsRefused: {
      title: "Notifications are off",
      summary: "Allow them to get alerts.",
      message: "Zone alerts, trip warnings and habitat notices can’t sound until you allow them.",
      action: "Allow notifications",
      instructions: "In your phone’s settings, open “Notifications” for Glannau and allow them.",
    },
    whileUsingOnly: {
      title: "Background alerts are off",
      summary: "Allow location all the time.",
      message:
        "You get alerts only while Glannau is open or a trip is running. Allow location all the time to get them with the app closed.",
      action: "Allow all the time",
      instructions:
        "In your phone’s settings, open “Location” for Glannau and choose “Always” or “Allow all the time”.",
    },
    pushFailed: {
      title: "Habitat notifications are off",
      summary: "Tap to try again.",
      message:
        "We couldn’t set up notifications for habitat notices on this phone. Zone alerts aren’t affected.",
      action: "Try again",
      instructions:
        "That still didn’t work. In your phone’s settings, check that Glannau may send notifications and use mobile data.",
    },
  },
  settings: {
    title: "Zone alerts",
    subtitle: "When you enter a zone that’s in season",
    waitingForPermission: "Waiting for permission",
    delayNote:
      "With the app closed, alerts may be minutes late and may not arrive at sea. On the water, start a trip from the map.",
    lastCheck: "Position last checked",
    neverChecked: "Not yet",
    zoneTypes: "Choose your alerts",
  },
};
