import type { codes as english } from "../en/codes";
import type { WelshStrings } from "../welshStrings";

export const codes: WelshStrings<typeof english> = {
  title: "Codau ymddygiad",
  introduction:
    "Sut bynnag y byddwch yn crwydro’r arfordir: cynlluniwch ymlaen llaw, cadwch bellter, arafwch a thawelwch.",
  empty: {
    title: "Dim codau ar hyn o bryd",
    message: "Byddant yn ymddangos yma pan gaiff y canllaw ei ddiweddaru nesaf.",
  },
  principles: "Tair egwyddor",
  disturbance: {
    title: "Arwyddion o darfu",
    advice: "Os gwelwch un o’r rhain, stopiwch, ac yna symudwch i ffwrdd yn dawel.",
  },
  relatedZones: "Parthau cysylltiedig",
  zoneCount_zero: "Dim parthau",
  zoneCount_one: "{{count}} parth",
  zoneCount_two: "{{count}} barth",
  zoneCount_few: "{{count}} pharth",
  zoneCount_many: "{{count}} pharth",
  zoneCount_other: "{{count}} parth",
  call: {
    title: "Pwy i’w ffonio",
    summary: "Gwylwyr y Glannau, achub anifeiliaid, yr heddlu a llygredd",
    dial: "Ffonio {{phoneNumber}}",
    emergency: {
      title: "Rhywun mewn perygl",
      advice:
        "Gofynnwch am Wylwyr y Glannau, neu defnyddiwch sianel VHF 16. Ffoniwch hefyd os gwelwch ffrwydryn posibl: gadewch lonydd iddo a symudwch i ffwrdd.",
    },
    position: {
      title: "Eich lleoliad, i’w ddarllen yn uchel",
      gridReference: "Cyfeirnod grid",
      coordinates: "Lledred a hydred",
      locality: "Y lle agosaf",
      accuracy: "GPS ±{{accuracyM}} m · {{date}}, {{time}}",
      stale: "Dyma eich lleoliad hysbys diwethaf. Efallai eich bod wedi symud ers hynny.",
      waiting: "Yn chwilio am eich lleoliad. Peidiwch ag aros amdano mewn argyfwng.",
      unavailable:
        "Ni all Glannau weld eich lleoliad. Disgrifiwch y tirnod agosaf pan fyddwch yn ffonio.",
      allow: "Troi lleoliad ymlaen",
    },
    groups: {
      injuredAnimal: {
        title: "Anifail yn sownd neu wedi’i anafu",
        advice:
          "Cadwch bobl a chŵn draw, a dilynwch gyngor yr achubwr. Mae’n arferol gweld morlo bach ar ei ben ei hun: peidiwch byth â’i roi yn y môr.",
      },
      deadAnimal: {
        title: "Anifail marw",
        advice: "Peidiwch â chyffwrdd ag ef, a chadwch gŵn draw.",
      },
      incident: {
        title: "Troseddau bywyd gwyllt a llygredd",
        advice: "Dywedwch beth welsoch chi, ble a phryd.",
      },
      wrecks: {
        title: "Llongddrylliadau a darganfyddiadau",
        advice: "Rhaid rhoi gwybod am ddeunydd a godwyd o longddrylliad o fewn 28 diwrnod.",
      },
    },
    contacts: {
      marineRescue: {
        situation: "Morlo, dolffin, morfil neu grwban môr",
        name: "British Divers Marine Life Rescue, 24\u00A0awr",
      },
      rspca: { situation: "Aderyn sâl neu wedi’i anafu", name: "RSPCA" },
      strandings: {
        situation: "Mamal morol neu grwban môr marw",
        name: "Cetacean Strandings Investigation Programme",
      },
      deadBirds: {
        situation: "Adar gwyllt marw",
        name: "Llinell gymorth Defra, sy’n cynnwys Cymru",
      },
      police: {
        situation: "Trosedd bywyd gwyllt, tarfu neu gamddefnydd o ddrôn",
        name: "Yr heddlu",
      },
      pollution: { situation: "Llygredd", name: "Cyfoeth Naturiol Cymru" },
      receiverOfWreck: {
        situation: "Deunydd a godwyd o longddrylliad",
        name: "Derbynnydd Llongddrylliadau, Llun–Gwener 09:00–17:00",
      },
      cadw: { situation: "Llongddrylliad hanesyddol neu warchodedig", name: "Cadw" },
    },
  },
};
