import type { trips as english } from "../en/trips";
import type { WelshStrings } from "../welshStrings";

export const trips: WelshStrings<typeof english> = {
  title: "Taith",
  start: "Cychwyn taith",
  resume: "Yn ôl i’ch taith",
  resumeWalk: "Yn ôl i’ch taith gerdded",
  report: "Adrodd",
  whoToCall: "Pwy i’w ffonio",
  end: "Gorffen y daith",
  minimise: "Gadael y sgrin hon a pharhau â’r daith",
  recentre: "Dilyn fy lleoliad",
  mapLabel: "Map o’ch lleoliad a’r parthau gerllaw",
  startSheet: {
    title: "Ar y dŵr",
    warnings: "Rhybudd tua munud cyn pob parth ar eich cwrs, gyda sain a dirgryniad.",
    locked: "Mae’n gweithio gyda’r sgrin ar glo a heb signal. Trowch sain eich ffôn ymlaen.",
    expiry: "Daw taith i ben ohoni’i hun ar ôl {{hours}} awr.",
    notForNavigation: "Ffiniau dangosol. Nid ar gyfer mordwyo.",
    confirm: "Cychwyn y daith",
    blocked: "Ni all y daith gychwyn eto",
  },
  alertsOff: {
    message: "Mae rhybuddion parthau wedi’u diffodd, felly ni chewch eich rhybuddio.",
    action: "Troi rhybuddion ymlaen",
  },
  endDialog: {
    title: "Gorffen y daith hon?",
    message: "Ni chewch eich rhybuddio mwyach cyn cyrraedd parth.",
  },
  figures: {
    speed: "Cyflymder",
    duration: "Amser",
    accuracy: "GPS",
    unknown: "anhysbys",
  },
  units: {
    knots: { symbol: "kn", name: "milltir forol yr awr" },
    metres: { symbol: "m", name: "metr" },
  },
  status: {
    waiting: {
      title: "Yn chwilio am eich lleoliad…",
      message: "Mae hyn gyflymaf yn yr awyr agored.",
    },
    lost: {
      title: "Wedi colli’r signal GPS",
      message: "Ni fydd rhybuddion nes iddo ddod yn ôl. Cadwch lygad barcud.",
    },
    stationary: {
      title: "Dim parth yma",
      message: "Pan fyddwch yn symud, bydd y parth nesaf i’w weld yma.",
    },
    clear: {
      title: "Dim parth yn union o’ch blaen",
      message: "Cadwch lygad barcud: gall bywyd gwyllt fod yn unrhyw le.",
    },
    lastFix: "Lleoliad diwethaf: {{time}}",
  },
  notifications: {
    ongoing: {
      title: "Taith ar y gweill",
      body: "Mae Glannau yn defnyddio GPS i’ch rhybuddio cyn cyrraedd parth.",
    },
    gpsLost: {
      title: "Wedi colli’r signal GPS",
      body: "Ni fydd rhybuddion nes iddo ddod yn ôl. Agorwch Glannau i wirio eich taith.",
    },
    expired: {
      title: "Mae eich taith wedi dod i ben",
      body: "Daw teithiau i ben ar ôl {{hours}} awr i arbed y batri. Cychwynnwch un arall os ydych allan o hyd.",
    },
  },
  empty: {
    title: "Dim taith ar y gweill",
    message: "Cychwynnwch un i gael rhybudd cyn cyrraedd parth, hyd yn oed gyda’r sgrin ar glo.",
  },
};
