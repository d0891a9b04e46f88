import { screen } from "expo-router/testing-library";

import { renderApp } from "../support/renderApp";
import { installTestServices } from "../support/services";

it("shows the not-found screen for an unknown route", async () => {
  installTestServices();

  await renderApp("/no-such-page");

  expect(screen.getByRole("heading", { name: "We can’t find that page" })).toBeOnTheScreen();
});
