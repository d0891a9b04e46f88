export const codes = {
  title: "Codes of conduct",
  introduction:
    "However you explore the coast: plan ahead, keep your distance, and reduce speed and sound.",
  empty: {
    title: "No codes at the moment",
    message: "They will appear here when the guide next updates.",
  },
  principles: "Three principles",
  disturbance: {
    title: "Signs of disturbance",
    advice: "If you see any of these, stop, then move quietly away.",
  },
  relatedZones: "Related zones",
  zoneCount_one: "{{count}} zone",
  zoneCount_other: "{{count}} zones",
  call: {
    title: "Who to call",
    summary: "Coastguard, animal rescue, police and pollution",
    dial: "Call {{phoneNumber}}",
    emergency: {
      title: "Someone in danger",
      advice:
        "Ask for the Coastguard, or use VHF channel 16. Call about a possible explosive too: leave it and move away.",
    },
    position: {
      title: "Your position, to read out",
      gridReference: "Grid reference",
      coordinates: "Latitude and longitude",
      locality: "Nearest named place",
      accuracy: "GPS ±{{accuracyM}} m · {{date}}, {{time}}",
      stale: "This is your last known position. You may have moved since.",
      waiting: "Finding your position. Don’t wait for it in an emergency.",
      unavailable: "Glannau can’t see your position. Describe the nearest landmark when you call.",
      allow: "Turn on location",
    },
    groups: {
      injuredAnimal: {
        title: "Stranded or injured animal",
        advice:
          "Keep people and dogs back, and follow the rescuer’s advice. A seal pup on its own is normal: never put it in the sea.",
      },
      deadAnimal: { title: "Dead animal", advice: "Don’t touch it, and keep dogs away." },
      incident: {
        title: "Wildlife crime and pollution",
        advice: "Say what you saw, where and when.",
      },
      wrecks: {
        title: "Wrecks and finds",
        advice: "Recovered wreck material must be reported within 28 days.",
      },
    },
    contacts: {
      marineRescue: {
        situation: "Seal, dolphin, whale or turtle",
        name: "British Divers Marine Life Rescue, 24\u00A0hours",
      },
      rspca: { situation: "Sick or injured bird", name: "RSPCA" },
      strandings: {
        situation: "Dead marine mammal or turtle",
        name: "Cetacean Strandings Investigation Programme",
      },
      deadBirds: { situation: "Dead wild birds", name: "Defra helpline, which covers Wales" },
      police: { situation: "Wildlife crime, disturbance or drone misuse", name: "Police" },
      pollution: { situation: "Pollution", name: "Natural Resources Wales" },
      receiverOfWreck: {
        situation: "Recovered wreck material",
        name: "Receiver of Wreck, weekdays 09:00 to 17:00",
      },
      cadw: { situation: "Historic or protected wreck", name: "Cadw" },
    },
  },
};
