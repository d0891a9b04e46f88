import { beforeEach, expect, it } from "vitest";

import { notices } from "../../src/notices/tables";
import { setUpTestServer } from "../support/testServer";

const NOTICE = {
  titleEn: "Early seal pups",
  titleCy: "Morloi bach cynnar",
  bodyEn: "Do not land.",
  bodyCy: "Peidiwch â glanio.",
  expiresAt: "2027-08-31T23:00:00.000Z",
};

let now: Date;
const api = setUpTestServer({ getNow: () => now });

beforeEach(async () => {
  now = new Date("2027-08-01T09:00:00Z");
  await api.clearTables(notices);
});

async function postNotice(overrides = {}) {
  const headers = await api.createEditorHeaders();
  return api.server.inject({
    method: "POST",
    url: "/editor/notices",
    headers,
    payload: { ...NOTICE, ...overrides },
  });
}

async function deleteNotice(id) {
  return api.server.inject({
    method: "DELETE",
    url: `/editor/notices/${id}`,
    headers: await api.createEditorHeaders(),
  });
}

async function listNotices() {
  return (await api.server.inject("/notices")).json().notices;
}

it("lists a posted notice in both languages", async () => {
  const { id } = (await postNotice()).json();

  expect(await listNotices()).toEqual([{ ...NOTICE, id, publishedAt: "2027-08-01T09:00:00.000Z" }]);
});

it("omits a notice once it expires", async () => {
  await postNotice();
  now = new Date(NOTICE.expiresAt);

  expect(await listNotices()).toEqual([]);
});

it("omits a withdrawn notice, and keeps the others", async () => {
  const withdrawnNotice = (await postNotice()).json();
  const currentNotice = (await postNotice()).json();

  await deleteNotice(withdrawnNotice.id);

  expect(await listNotices()).toEqual([currentNotice]);
});

it("answers 404 to the withdrawal of an unknown notice", async () => {
  expect((await deleteNotice(crypto.randomUUID())).statusCode).toBe(404);
});

it.each([
  ["expiresAt", { expiresAt: "2027-07-31T23:00:00Z" }],
  ["zoneId", { zoneId: "atlantis" }],
  ["titleEn", { titleEn: " ", titleCy: "" }],
  ["bodyCy", { bodyCy: "a".repeat(1001) }],
])("refuses an invalid %s", async (field, overrides) => {
  expect(Object.keys((await postNotice(overrides)).json().fields)).toEqual([field]);
});

it.each([
  ["POST", "/editor/notices"],
  ["DELETE", "/editor/notices/0d9f6f0e-6a0b-4a53-9a55-0c1f6a7c2b11"],
])("refuses %s %s without a token", async (method, url) => {
  expect((await api.server.inject({ method, url })).statusCode).toBe(401);
});
