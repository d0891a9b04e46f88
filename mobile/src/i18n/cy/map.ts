import type { map as english } from "../en/map";
import type { WelshStrings } from "../welshStrings";

export const map: WelshStrings<typeof english> = {
  label: "Map o arfordir Cymru a’i barthau",
  indicative: "Ffiniau dangosol, nid ar gyfer mordwyo.",
  linkedPoint: "Y lle a ddewisoch",
  zoneNotFound: "Ni allwn ddod o hyd i’r parth hwnnw",
  chooser: "Mwy nag un parth yma",
  markers: { route: "Llwybr saffari: {{name}}", report: "Fy adroddiad: {{name}}" },
  date: {
    title: "Cynllunio diwrnod",
    today: "Heddiw, {{date}}",
    change: "{{date}}. Newid y dyddiad cynllunio",
    reset: "Yn ôl i heddiw",
  },
  layers: {
    title: "Haenau’r map",
    zones: "Parthau",
    zonesLegend:
      "Mae parthau wedi’u lliwio yn eu tymor, ac yn amlinell wan fel arall. Mae pob un yn ddangosol.",
    archaeology: "Archaeoleg",
    geology: "Daeareg a diwydiant",
    routes: "Llwybrau saffari",
    reports: "Fy adroddiadau",
  },
  baseMap: {
    title: "Map sylfaen",
    automatic: {
      name: "Awtomatig",
      description: "Map eich ffôn ar-\u2060lein, a map yr arfordir all-\u2060lein.",
    },
    bundled: {
      name: "Map yr arfordir",
      description: "Enwau Cymraeg a Saesneg. Nid oes angen signal.",
    },
  },
  inView: {
    title: "Parthau yn y golwg",
    hiddenZones:
      "Mae rhai parthau wedi’u diffodd yn Haenau’r map, ac nid ydynt wedi’u rhestru yma.",
    empty: {
      title: "Dim parthau i’w dangos yma",
      message: "Mae’r codau ymddygiad yn dal yn berthnasol ar hyd yr arfordir.",
      action: "Gweld yr arfordir cyfan",
    },
  },
  locate: {
    label: "Dangos fy lleoliad",
    waiting: "Yn chwilio am eich lleoliad…",
    farAway: "Rydych ymhell o arfordir Cymru, felly dyma’r arfordir cyfan.",
  },
};
