import type { alerts as english } from "../en/alerts";
import type { WelshStrings } from "../welshStrings";

// Phones have no Welsh interface, so the names of system settings are quoted in English.
export const alerts: WelshStrings<typeof english> = {
  notNow: "Nid nawr",
  dismiss: "Cau’r neges hon",
  additionalZone: "Hefyd: {{type}}. {{action}}",
  channels: {
    zoneAlerts: "Rhybuddion parthau",
    tripStatus: "Statws y daith",
    notices: "Bwletinau cynefin",
  },
  locationOff: {
    title: "Lleoliad wedi’i ddiffodd",
    message:
      "Trowch leoliad ymlaen ar gyfer Glannau yng ngosodiadau eich ffôn i weld ble rydych chi.",
  },
  alwaysExplainer: {
    title: "Rhybuddion pan fydd yr ap ar gau",
    message:
      "Mae Glannau yn defnyddio eich lleoliad i’ch rhybuddio am barthau, hyd yn oed pan fydd yr ap ar gau neu’n segur. Ar eich ffôn y mae’r gwirio’n digwydd. Nesaf, dewiswch “Always” neu “Allow all the time”. Gall defnyddio GPS yn barhaus wagio’r batri.",
    confirm: "Parhau",
  },
  problems: {
    servicesOff: {
      title: "Rhybuddion wedi’u diffodd",
      summary: "Trowch leoliad eich ffôn ymlaen.",
      message: "Mae lleoliad wedi’i ddiffodd ar y ffôn hwn. Mae’r map yn dal i ddangos pob parth.",
      action: "Troi lleoliad ymlaen",
      instructions:
        "Trowch “Location” ymlaen yng ngosodiadau eich ffôn. Ar iPhone, mae o dan “Privacy & Security”.",
    },
    locationDenied: {
      title: "Rhybuddion wedi’u diffodd",
      summary: "Caniatewch leoliad i’w cael.",
      message:
        "Mae angen eich lleoliad ar Glannau i wybod pan fyddwch yn cyrraedd parth. Mae’r map yn dal i ddangos pob parth.",
      action: "Caniatáu lleoliad",
      instructions: "Yng ngosodiadau eich ffôn, agorwch “Location” ar gyfer Glannau a’i ganiatáu.",
    },
    approximateOnly: {
      title: "Mae angen lleoliad manwl",
      summary: "Dim rhybuddion nes i chi ei ganiatáu.",
      message:
        "Gall lleoliad bras fod gilometrau o’i le, felly ni chewch rybuddion nes i chi ganiatáu un manwl.",
      action: "Caniatáu lleoliad manwl",
      instructions:
        "Yng ngosodiadau eich ffôn, agorwch “Location” ar gyfer Glannau a throi “Precise location” ymlaen.",
    },
    notificationsRefused: {
      title: "Hysbysiadau wedi’u diffodd",
      summary: "Caniatewch nhw i gael rhybuddion.",
      message:
        "Ni all rhybuddion parthau, rhybuddion taith na bwletinau cynefin seinio nes i chi eu caniatáu.",
      action: "Caniatáu hysbysiadau",
      instructions:
        "Yng ngosodiadau eich ffôn, agorwch “Notifications” ar gyfer Glannau a’u caniatáu.",
    },
    whileUsingOnly: {
      title: "Dim rhybuddion yn y cefndir",
      summary: "Caniatewch leoliad bob amser.",
      message:
        "Dim ond pan fydd Glannau ar agor, neu yn ystod taith, y cewch rybuddion. Caniatewch leoliad bob amser i’w cael pan fydd yr ap ar gau.",
      action: "Caniatáu bob amser",
      instructions:
        "Yng ngosodiadau eich ffôn, agorwch “Location” ar gyfer Glannau a dewis “Always” neu “Allow all the time”.",
    },
    pushFailed: {
      title: "Dim hysbysiadau am fwletinau",
      summary: "Tapiwch i geisio eto.",
      message:
        "Nid oedd modd gosod hysbysiadau am fwletinau cynefin ar y ffôn hwn. Nid yw hyn yn effeithio ar rybuddion parthau.",
      action: "Ceisio eto",
      instructions:
        "Methodd hynny eto. Yng ngosodiadau eich ffôn, gwiriwch fod Glannau yn cael anfon hysbysiadau a defnyddio data symudol.",
    },
  },
  settings: {
    title: "Rhybuddion parthau",
    subtitle: "Pan fyddwch yn cyrraedd parth sydd yn ei dymor",
    waitingForPermission: "Yn aros am ganiatâd",
    delayNote:
      "Pan fydd yr ap ar gau, gall rhybuddion fod funudau’n hwyr, ac efallai na ddônt o gwbl ar y môr. Ar y dŵr, cychwynnwch daith o’r map.",
    lastCheck: "Gwiriad lleoliad diwethaf",
    neverChecked: "Ddim eto",
    zoneTypes: "Dewiswch eich rhybuddion",
  },
};
