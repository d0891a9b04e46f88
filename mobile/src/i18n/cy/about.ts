import type { about as english } from "../en/about";
import type { WelshStrings } from "../welshStrings";

export const about: WelshStrings<typeof english> = {
  title: "Ynghylch Glannau",
  version: "Fersiwn {{version}}",
  body: `Mae Glannau’n eich helpu i gynllunio diwrnod ar arfordir Cymru, a mwynhau ei fywyd gwyllt heb darfu arno.

## Cyn i chi ddibynnu arno
- Dangosol yw ffiniau’r parthau a’r llwybrau cerdded. Arwyddion, siartiau a staff lleol sy’n dod gyntaf.
- Nid yw’r mapiau nac amseroedd y llanw ar gyfer mordwyo.
- Gall rhybuddion fod yn hwyr, a gall bwletinau cynefin gymryd oriau i gyrraedd.
- Lluniau a wnaed ar gyfrifiadur yw’r darluniau, nid ffotograffau.
- Nid yw arbenigwyr wedi adolygu’r Gymraeg na thestun y rhywogaethau eto.

## Cydnabyddiaeth data
**Yr arfordir a’r map all-lein.** © [Cyfranwyr OpenStreetMap](https://www.openstreetmap.org/copyright), o dan yr Open Database Licence 1.0. Lluniwyd ffiniau’r parthau a’r llwybrau ar yr arfordir hwn.

**Llanw a thrai.** Rhagfynegwyd o [gronfa ddata llanw Neaps](https://github.com/openwatersio/tide-database), sy’n addasu [TICON-4](https://doi.org/10.17882/109129) (Hart-Davis, Dettmering a Seitz, 2025), o dan [CC BY 4.0](https://creativecommons.org/licenses/by/4.0/).

**Rhywogaethau.** Mae’r enwau gwyddonol a’r allweddi tacson yn dilyn Rhestr Rhywogaethau’r DU. Mae’r rhywogaethau sensitif yn dilyn rhestr Atlas NBN ar gyfer Cymru.

**Safleoedd hanesyddol.** Daw’r ffeithiau a rhifau’r cofnodion o wefan [Coflein](https://coflein.gov.uk), Cadw a ffynonellau cyhoeddus eraill.

**Codau ymddygiad.** Yn seiliedig ar godau morol Sir Benfro a Cheredigion a chanllawiau cyhoeddus eraill. Nid yw eu cyhoeddwyr wedi cymeradwyo’r ap hwn.

**Ffontiau, eiconau a’r syllwr 360°.** Fraunces a Figtree (SIL Open Font Licence), Material Design Icons (Apache 2.0) a Pannellum (MIT).`,
};
