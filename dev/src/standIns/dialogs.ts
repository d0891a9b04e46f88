import type { DialogService } from "@/services/dialogs";

export const standInDialogs: DialogService = {
  requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  openSystemSettings: async () =>
    window.alert("A phone opens its settings here. Change the permissions in the panel."),
};
