import type { privacy as english } from "../en/privacy";
import type { WelshStrings } from "../welshStrings";

export const privacy: WelshStrings<typeof english> = {
  title: "Hysbysiad preifatrwydd",
  summary: {
    noAccounts: "Dim cyfrifon",
    noAdverts: "Dim hysbysebion",
    noTracking: "Dim olrhain",
  },
  location: {
    title: "Eich lleoliad",
    body: `Caiff rhybuddion parthau a theithiau eu cyfrifo ar y ffôn hwn. **Nid yw eich trywydd byth yn cael ei anfon atom.**

Dim ond mewn adroddiad rydych yn ei gyflwyno y mae eich union leoliad yn cyrraedd ein gweinydd. I restru cofnodion diweddar gerllaw, mae’r ap yn anfon eich lleoliad wedi’i dalgrynnu i tua 1 km. Nid ydym yn ei gadw na’i gofnodi.

Pan fyddwch ar-lein, daw’r map sylfaen gan Apple neu Google, a gallant weld pa ardal rydych yn edrych arni. I ddefnyddio’r map sydd ar y ffôn hwn yn lle hynny, dewiswch **Map yr arfordir** o dan Haenau’r map.`,
  },
  reports: {
    title: "Eich adroddiadau",
    body: `Mae adroddiad yn cynnwys yr hyn a welsoch, ble a phryd, eich nodiadau a’ch lluniau, eich enw a’ch cyfeiriad e-bost. Caiff manylion cudd, fel y camera a’i leoliad, eu tynnu o’r lluniau.

Mae ein gweinydd yn ei gadw ar gyfer y ganolfan cofnodion amgylcheddol leol neu, yn achos archaeoleg, ar gyfer Comisiwn Brenhinol Henebion Cymru. Gallant anfon e-bost atoch amdano.

Gallant gyhoeddi’r cofnod a’i luniau, gyda’ch enw, o dan drwydded Creative Commons Priodoliad (CC BY). **Ni chaiff eich cyfeiriad e-bost ei gyhoeddi.** Maent yn gweld yr union leoliad, ond yn achos rhywogaeth sensitif, dim ond sgwâr grid sydd yn y ffeil rydym yn ei pharatoi i’w chyhoeddi.`,
  },
  choices: {
    title: "Eich dewisiadau",
    body: `- Newidiwch y caniatâd lleoliad a hysbysiadau yng ngosodiadau eich ffôn unrhyw bryd.
- Gallwch olygu neu ddileu adroddiad nes iddo gael ei anfon. Wedi hynny, dim ond y copi ar y ffôn hwn sy’n cael ei ddileu.
- Mae **Clirio data**, yn y Gosodiadau, yn dileu eich data o’r ffôn hwn. Gall y data aros yng nghopïau wrth gefn eich ffôn.
- I gael dileu eich enw a’ch cyfeiriad e-bost o adroddiad a anfonwyd, cysylltwch â’r sefydliad a enwir arno.`,
  },
};
