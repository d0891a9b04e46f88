export const basemap = {
  credit: "© OpenStreetMap contributors",
  shortCredit: "© OpenStreetMap",
  preparing: "Preparing the offline map…",
  preparationFailed: "We couldn’t prepare the offline map. Check that your phone has free space.",
  userPosition: "Your position",
  cluster: "Group of {{markerCount}}. Zoom in",
};
