export const privacy = {
  title: "Privacy notice",
  summary: {
    noAccounts: "No accounts",
    noAdverts: "No adverts",
    noTracking: "No tracking",
  },
  location: {
    title: "Your location",
    body: `Zone alerts and trips are worked out on this phone. **Your track is never sent to us.**

Your exact position reaches our server only in a report that you submit. To list recent records near you, the app sends your position rounded to about 1 km. We don’t store or log it.

When you are online, the base map comes from Apple or Google, who can see which area you look at. To use the map stored on this phone instead, choose **Coast map** under Map layers.`,
  },
  reports: {
    title: "Your reports",
    body: `A report holds what you saw, where and when, your notes and photos, your name and your email address. Hidden details, such as the camera and its position, are removed from photos.

Our server keeps it for the local environmental records centre or, for archaeology, for the Royal Commission on the Ancient and Historical Monuments of Wales. They may email you about it.

They may publish the record and its photos, with your name, under the Creative Commons Attribution licence (CC BY). **Your email address is not published.** They see the exact position, but for a sensitive species the file we prepare for publication gives only a grid square.`,
  },
  choices: {
    title: "Your choices",
    body: `- Change location and notification access in your phone’s settings at any time.
- Edit or delete a report until it is sent. Deleting a sent report removes only the copy on this phone.
- **Clear data**, in Settings, removes your data from this phone. Your phone’s own backups may keep a copy.
- To have your name and email address erased from a sent report, contact the organisation named on it.`,
  },
};
