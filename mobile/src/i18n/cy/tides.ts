import type { tides as english } from "../en/tides";
import type { WelshStrings } from "../welshStrings";

export const tides: WelshStrings<typeof english> = {
  title: "Llanw a thrai",
  types: { high: "Penllanw", low: "Distyll" },
  shortTypes: { high: "Penllanw", low: "Distyll" },
  now: "Nawr",
  rising: "{{time}}, yn codi",
  falling: "{{time}}, yn gostwng",
  approximate: "yn fras",
  range: "amrediad y llanw",
  curve: "Cromlin llanw’r diwrnod. Rhestrir pob penllanw a distyll isod.",
  sunrise: "Codiad haul: {{time}}",
  sunset: "Machlud: {{time}}",
  phases: {
    springs: {
      name: "Llanw mawr",
      description: "Llanw mwyaf y pythefnos, gyda’r ceryntau cryfaf.",
    },
    neaps: {
      name: "Llanw bach",
      description: "Llanw lleiaf y pythefnos. Daw llai o’r lan i’r golwg.",
    },
    increasing: { name: "Tua’r llanw mawr", description: "Mae’r llanw’n mynd yn fwy bob dydd." },
    decreasing: { name: "Tua’r llanw bach", description: "Mae’r llanw’n mynd yn llai bob dydd." },
  },
  disclaimer: "Rhagfynegiadau yn unig. Nid ar gyfer mordwyo.",
  notes: {
    title: "Deall y llanw",
    slackTitle: "Nid yw penllanw’n golygu dŵr llonydd",
    slack:
      "Gall y cerrynt redeg yn gryf adeg penllanw a distyll, yn enwedig mewn swntiau ac oddi ar bentiroedd.",
    datumTitle: "Amseroedd ac uchderau",
    datum:
      "Amser lleol Cymru a ddangosir. Mae’r uchderau mewn metrau uwchlaw Datwm y Siart. Gall gwynt a gwasgedd aer newid y ddau.",
    curveTitle: "Y gromlin",
    curve:
      "Llithrwch fys ar ei hyd i weld yr uchder yn fras ar unrhyw adeg. Mae’r cysgod yn dangos y nos.",
    credit: "Data: {{attribution}}",
  },
  elsewhere: {
    choice: "Gweddill Cymru",
    title: "Ddim ar gael yma eto",
    message:
      "Dim ond amseroedd llanw Sir Benfro sydd ar gael. Edrychwch ar dabl llanw lleol cyn cychwyn.",
    ports: "Llanw Sir Benfro",
  },
  noRows: {
    title: "Dim amseroedd llanw i’r diwrnod hwn",
    message: "Ewch ar-lein i ddiweddaru’r canllaw, neu edrychwch ar dabl llanw lleol.",
    action: "Gweld diwrnod sydd ar gael",
  },
  noPorts: "Dim amseroedd llanw eto",
  summary: {
    title: "Llanw: {{port}}",
    note: "Mae’r amseroedd yn amrywio ar hyd yr arfordir. Nid ar gyfer mordwyo.",
  },
};
