export const EMERGENCY_NUMBER = "999";

/** Each `id` is a key under `codes.call.groups` or `codes.call.contacts`. */
export const CONTACT_GROUPS = [
  {
    id: "injuredAnimal",
    contacts: [
      { id: "marineRescue", phoneNumber: "01825 765546" },
      { id: "rspca", phoneNumber: "0300 1234 999" },
    ],
  },
  {
    id: "deadAnimal",
    contacts: [
      { id: "strandings", phoneNumber: "0800 652 0333" },
      { id: "deadBirds", phoneNumber: "03459 33 55 77" },
    ],
  },
  {
    id: "incident",
    contacts: [
      { id: "police", phoneNumber: "101" },
      { id: "pollution", phoneNumber: "0300 065 3000" },
    ],
  },
  {
    id: "wrecks",
    contacts: [
      { id: "receiverOfWreck", phoneNumber: "020 3817 2575" },
      { id: "cadw", phoneNumber: "03000 256000" },
    ],
  },
] as const;

export type Contact = (typeof CONTACT_GROUPS)[number]["contacts"][number];
