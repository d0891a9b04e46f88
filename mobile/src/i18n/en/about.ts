export const about = {
  title: "About Glannau",
  version: "Version {{version}}",
  body: `Glannau is Welsh for “shores”. It helps you plan a day on the coast of Wales, enjoy its wildlife and leave it undisturbed.

## Before you rely on it
- Zone outlines and walking routes are indicative. Signs, charts and local staff come first.
- Maps and tide times are not for navigation.
- Alerts can be late, and habitat notices can take hours to arrive.
- Pictures marked as illustrations are computer-made drawings, not photographs.
- The Welsh and the species text have not yet been reviewed by specialists.

## Data credits
**Coastline and offline map.** © [OpenStreetMap contributors](https://www.openstreetmap.org/copyright), under the Open Database Licence 1.0. Zone outlines and routes are drawn on this coastline.

**Tides.** Predicted from the [Neaps tide database](https://github.com/openwatersio/tide-database), which modifies [TICON-4](https://doi.org/10.17882/109129) (Hart-Davis, Dettmering and Seitz, 2025), under [CC BY 4.0](https://creativecommons.org/licenses/by/4.0/).

**Species.** Scientific names and taxon keys follow the UK Species Inventory. Sensitive species follow the NBN Atlas list for Wales.

**Historic sites.** Facts and record numbers come from [Coflein](https://coflein.gov.uk), Cadw and other public sources.

**Codes of conduct.** Based on the Pembrokeshire and Ceredigion marine codes and other public guidance. Their publishers have not endorsed this app.

**Fonts, icons and 360° viewer.** Fraunces and Figtree (SIL Open Font Licence), Material Design Icons (Apache 2.0) and Pannellum (MIT).`,
};
